import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { useConfirmDiscard } from '../../ui/sheets/useConfirmDiscard';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toEditableText } from '../../../lib/bytes/escapedText';
import { describeError } from '../../../lib/describeError';
import { getRemainingSeconds } from '../../../lib/keys/ttl';
import type {
  CollectionElement,
  ElementDraft,
} from '../../../lib/values/Collection';
import { EMPTY_DRAFT } from '../../../lib/values/elementEdits';
import { Button, Notice, SheetLayout } from '../../ui';
import type { ElementContext } from './CollectionView';
import { CurrentElement } from './CurrentElement';
import { ElementActions } from './ElementActions';
import {
  type ElementFormValues,
  isSameDraft,
  parseFormValues,
  toFormValues,
} from './elementForm';
import { ElementInputs } from './ElementInputs';
import { useElementSave } from './useElementSave';

export interface ElementEditorProps<
  Element extends CollectionElement,
> extends ElementContext<Element> {
  /** Undefined to add an element. */
  element?: Element;
  expiresAt?: number;
  hasFieldTtl: boolean;
  onView: (bytes: ByteString) => Promise<void>;
  onClose: () => void;
}

export function ElementEditor<Element extends CollectionElement>({
  element,
  expiresAt,
  hasFieldTtl,
  onView,
  onClose,
  ...context
}: ElementEditorProps<Element>) {
  const { t } = useTranslation(['collections', 'common']);
  const { view } = context;
  const { type } = view.collection;
  const canWrite = useCanWrite();
  const confirmDiscard = useConfirmDiscard();
  const { target, occupant, saveDraft, detachDraft, isPending, error } =
    useElementSave(context, element);

  const [ttlSeconds] = useState(
    () => expiresAt && getRemainingSeconds(expiresAt, Date.now()),
  );
  const createForm = (stored: Element | undefined) => {
    const draft = { ...EMPTY_DRAFT, ...(stored && view.toDraft(stored)) };
    return { draft, values: toFormValues(draft, ttlSeconds) };
  };
  const [initial, setInitial] = useState(() => createForm(element));
  const [values, setValues] = useState(initial.values);
  const [discardedValues, setDiscardedValues] = useState<ElementFormValues>();
  const draft = useMemo(
    () =>
      parseFormValues(view.inputs, values, target ? initial.values.ttl : ''),
    [view, values, target, initial],
  );
  const isDirty = draft
    ? !isSameDraft(draft, initial.draft)
    : values !== initial.values;
  useUnsavedChanges(isDirty);

  const inputs = view.inputs.filter((name) => {
    if (name === 'ttl') return hasFieldTtl;
    return name !== 'listEnd' || target === undefined;
  });

  const canSave = canWrite && !!draft && (!target || isDirty);
  const saveValues = async (
    savedDraft: ElementDraft,
    savedValues: ElementFormValues,
  ) => {
    const outcome = await saveDraft(savedDraft);
    if (outcome.status === 'applied') onClose();
    if (outcome.status !== 'discarded') return;
    const form = createForm(outcome.remoteValue);
    setInitial(form);
    setValues(form.values);
    setDiscardedValues(savedValues);
  };
  const submitDraft = async () => {
    if (canSave) await saveValues(draft, values);
  };
  const saveTreeEdit = async (value: ByteString) => {
    const edited = {
      ...values,
      value: toEditableText(value, { isMultiline: true }),
    };
    setValues(edited);
    if (draft) await saveValues({ ...draft, value }, edited);
  };

  return (
    <SheetLayout
      title={
        target
          ? t(`${type}.editTitle`, { id: target.id })
          : t(`${type}.addTitle`)
      }
      buttons={
        <>
          <Button
            label={t(isDirty || !target ? 'common:cancel' : 'common:close')}
            variant="secondary"
            onPress={async () => {
              if (await confirmDiscard()) onClose();
            }}
          />
          <Button
            label={t('common:save')}
            isDisabled={!canSave}
            isLoading={isPending}
            onPress={submitDraft}
          />
        </>
      }
    >
      {target && (
        <ElementActions
          {...context}
          element={target}
          onView={onView}
          onRemoved={onClose}
        />
      )}
      <ElementInputs
        type={type}
        inputs={inputs}
        values={values}
        onChange={(changes) =>
          setValues((current) => ({ ...current, ...changes }))
        }
        onSubmit={isPending ? undefined : submitDraft}
        tree={
          element && {
            onView,
            onSave: canWrite && !isPending ? saveTreeEdit : undefined,
          }
        }
      />
      {discardedValues && !isDirty && (
        <Notice
          message={t('draftReplaced')}
          action={{
            label: t('common:undo'),
            onPress: () => setValues(discardedValues),
          }}
        />
      )}
      {error && (
        <Notice
          tone="danger"
          {...describeError(error)}
          action={detachDraft && { label: t('addAsNew'), onPress: detachDraft }}
        />
      )}
      <CurrentElement view={view} element={occupant} />
    </SheetLayout>
  );
}
