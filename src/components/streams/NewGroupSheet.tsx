import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ByteString, encodeUtf8 } from '../../lib/bytes/byteString';
import { formatName } from '../../lib/bytes/nameText';
import { createGroup } from '../../lib/streams/groupWrites';
import { markCode, TextField } from '../ui';
import { useChangeToast } from '../write/useChangeToast';
import { useWrite } from '../write/useWrite';
import { FormSheet } from './FormSheet';
import { useGroupPositionInput } from './useGroupPositionInput';

interface NewGroupSheetProps {
  keyName: ByteString;
  onClose: () => void;
}

export function NewGroupSheet({ keyName, onClose }: NewGroupSheetProps) {
  const { t } = useTranslation('streams');
  const showChangeToast = useChangeToast();
  const { submitWrite, isPending, error } = useWrite();
  const { position, positionInput } = useGroupPositionInput();
  const [name, setName] = useState('');
  const group = encodeUtf8(name.trim());

  const submitGroup = async () => {
    if (position === undefined) return;
    const outcome = await submitWrite(
      {
        title: t('newGroup.confirmTitle'),
        message: t('newGroup.confirmMessage', {
          group: markCode(formatName(group)),
          stream: markCode(formatName(keyName)),
        }),
        confirmLabel: t('newGroup.submit'),
        changeTitle: t('newGroup.change'),
      },
      (writer) => createGroup(writer, { key: keyName, group }, position),
    );
    if (outcome.status !== 'applied') return;
    onClose();
    showChangeToast(outcome.change, {
      tone: 'success',
      message: t('newGroup.done'),
    });
  };

  return (
    <FormSheet
      icon={Users}
      title={t('newGroup.title')}
      submitLabel={t('newGroup.submit')}
      canSubmit={group !== '' && position !== undefined}
      isWriting={isPending}
      error={error}
      onSubmit={submitGroup}
      onCancel={onClose}
    >
      <TextField
        isData
        autoFocus
        label={t('newGroup.name')}
        value={name}
        onChangeText={setName}
      />
      {positionInput}
    </FormSheet>
  );
}
