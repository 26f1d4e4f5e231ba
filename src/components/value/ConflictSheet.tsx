import Copy from 'lucide-react-native/icons/copy';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../lib/bytes/byteString';
import { toExportText } from '../../lib/bytes/escapedText';
import type { DiffOptions } from '../../lib/diff/diffValues';
import { Button, ButtonRow, SheetLayout } from '../ui';
import { useCopy } from '../useCopy';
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
  const renderCopyButton = (label: string, bytes: ByteString | undefined) =>
    bytes !== undefined && (
      <Button
        variant="link"
        icon={Copy}
        label={label}
        onPress={() => copy(toExportText(bytes))}
      />
    );

  return (
    <SheetLayout
      icon={GitCompareArrows}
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
      <ButtonRow>
        {renderCopyButton(t('conflict.copyRemote'), remoteValue)}
        {renderCopyButton(t('conflict.copyLocal'), localValue)}
      </ButtonRow>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('conflict.useRemote')}
          onPress={() => onDone('remote')}
        />
        <Button
          label={t(isRepeated ? 'conflict.overwrite' : 'conflict.saveLocal')}
          onPress={() => onDone('local')}
        />
      </ButtonRow>
      <Button
        variant="link"
        label={t('conflict.keepEditing')}
        onPress={() => onDone(undefined)}
      />
    </SheetLayout>
  );
}
