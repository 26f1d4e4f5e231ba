import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../lib/bytes/byteString';
import { toExportText } from '../../lib/bytes/escapedText';
import type { DiffOptions } from '../../lib/diff/diffValues';
import { Button, ButtonRow, SheetLayout } from '../ui';
import { useCopy } from '../useCopy';
import { WriteTarget } from '../write/WriteTarget';
import { ValueChange } from './ValueChange';

export type ConflictChoice = 'local' | 'remote';

interface ConflictSheetProps extends DiffOptions {
  /** Undefined if the value does not exist in that version. */
  localValue: ByteString | undefined;
  remoteValue: ByteString | undefined;
  /** The value changed again after the user chose `local`, which now means an overwrite. */
  isRepeated: boolean;
  onDone: (choice: ConflictChoice | undefined) => void;
}

export function ConflictSheet({
  localValue,
  remoteValue,
  isRepeated,
  onDone,
  ...diffOptions
}: ConflictSheetProps) {
  const { t } = useTranslation('value');
  const copy = useCopy();

  return (
    <SheetLayout
      icon={GitCompareArrows}
      tone={isRepeated ? 'danger' : 'accent'}
      title={t(isRepeated ? 'conflict.repeatedTitle' : 'conflict.title')}
      message={t(isRepeated ? 'conflict.repeatedMessage' : 'conflict.message')}
    >
      <ValueChange
        {...diffOptions}
        before={remoteValue}
        after={localValue}
        beforeLabel={t('conflict.remote')}
        afterLabel={t('conflict.local')}
      />
      <WriteTarget />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('conflict.useRemote')}
          onPress={() => onDone('remote')}
        />
        <Button
          variant={isRepeated ? 'danger' : 'primary'}
          label={t(isRepeated ? 'conflict.overwrite' : 'conflict.saveLocal')}
          onPress={() => onDone('local')}
        />
      </ButtonRow>
      <ButtonRow>
        {remoteValue !== undefined && (
          <Button
            variant="link"
            label={t('conflict.copyRemote')}
            onPress={() => copy(toExportText(remoteValue))}
          />
        )}
        <Button
          variant="link"
          label={t('conflict.keepEditing')}
          onPress={() => onDone(undefined)}
        />
      </ButtonRow>
    </SheetLayout>
  );
}
