import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ByteString } from '../../lib/bytes/byteString';
import type { ScalarInput } from '../../lib/decoders/ScalarInput';
import type { ValueNode } from '../../lib/decoders/tree/ValueNode';
import { Button } from '../ui';
import { useChangeToast } from '../write/useChangeToast';
import { type CheckedSave, useCheckedSave } from '../write/useCheckedSave';
import { ScalarForm } from './ScalarForm';

interface ScalarSheetProps<Value> {
  path: readonly ByteString[];
  /** Undefined to add a property. */
  node?: ValueNode;
  /** Throws if the format cannot hold `input`. */
  validate: (input: ScalarInput) => unknown;
  /** `name` is that of a new property. */
  createSave: (
    input: ScalarInput,
    name: ByteString,
  ) => CheckedSave<Value> | Promise<CheckedSave<Value>>;
  /** Defined if the scalar is a property that can be removed. */
  removal?: CheckedSave<Value>;
  onClose: () => void;
}

/** Changes one scalar of a tree. It stays open, with its input, until the save is settled. */
export function ScalarSheet<Value>({
  createSave,
  removal,
  onClose,
  ...formProps
}: ScalarSheetProps<Value>) {
  const { t } = useTranslation('value');
  const { runSave, error } = useCheckedSave();
  const showChangeToast = useChangeToast();
  const saving = useAsyncAction(
    async (save: CheckedSave<Value> | Promise<CheckedSave<Value>>) => {
      const outcome = await runSave(await save);
      if (outcome.status === 'applied') {
        const message = save === removal ? 'property.removed' : 'editor.saved';
        showChangeToast(outcome.change, { message: t(message) });
      }
      if (['applied', 'discarded'].includes(outcome.status)) onClose();
    },
  );

  return (
    <ScalarForm
      {...formProps}
      isPending={saving.isPending}
      error={saving.error ?? error}
      onSave={(input, name) => saving.run(createSave(input, name))}
      onCancel={onClose}
    >
      {removal && (
        <Button
          variant="dangerSecondary"
          size="small"
          label={t('property.remove')}
          isDisabled={saving.isPending}
          onPress={() => saving.run(removal)}
        />
      )}
    </ScalarForm>
  );
}
