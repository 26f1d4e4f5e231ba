import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { asBytes, type ByteString } from '../../lib/bytes/byteString';
import {
  toEditableText,
  tryParseEditableText,
} from '../../lib/bytes/escapedText';
import { Button, ErrorNotice, SheetLayout } from '../ui';
import { useSheetLock } from '../ui/sheets/useSheetLock';
import { BytesField } from '../value/BytesField';
import { type TransferKind, useKeyTransfer } from './hooks/useKeyTransfer';

interface KeyNameSheetProps {
  kind: TransferKind;
  keyName: ByteString;
  onClose: () => void;
}

/** Asks for the target name of a rename or a duplicate, and runs it. */
export function KeyNameSheet({ kind, keyName, onClose }: KeyNameSheetProps) {
  const { t } = useTranslation(['keyDetail', 'common']);
  const { transferKey, isPending, error } = useKeyTransfer(kind, keyName);
  const initialName = kind === 'rename' ? keyName : asBytes(`${keyName}:copy`);
  const [name, setName] = useState(() => toEditableText(initialName));
  const target = tryParseEditableText(name);
  const canSubmit = !!target && target !== keyName;
  useUnsavedChanges(target !== initialName);
  useSheetLock(isPending);

  const submitName = async () => {
    if (canSubmit && !isPending && (await transferKey(target))) onClose();
  };

  return (
    <SheetLayout
      icon={kind === 'rename' ? Pencil : CopyPlus}
      title={t(`${kind}.title`)}
      message={t(`${kind}.message`)}
      buttons={
        <>
          <Button
            label={t('common:cancel')}
            variant="secondary"
            isDisabled={isPending}
            onPress={onClose}
          />
          <Button
            label={t(`${kind}.submit`)}
            isDisabled={!canSubmit}
            isLoading={isPending}
            onPress={submitName}
          />
        </>
      }
    >
      <BytesField
        label={t('newName.label')}
        value={name}
        onChange={setName}
        error={target === '' ? t('newName.required') : undefined}
        hint={/^\s|\s$/.test(name.text) ? t('newName.outerSpaces') : undefined}
        onSubmit={submitName}
        autoFocus
      />
      {error && <ErrorNotice error={error} />}
    </SheetLayout>
  );
}
