import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryId } from '../../lib/streams/entryId';
import { FormSheet } from './FormSheet';
import { PositionField, tryParsePosition } from './PositionField';

export function JumpSheet({ onClose }: { onClose: (id?: EntryId) => void }) {
  const { t } = useTranslation('streams');
  const [text, setText] = useState('');
  const position = tryParsePosition(text);
  const submitPosition = () => position && onClose(position.id);
  return (
    <FormSheet
      icon={LocateFixed}
      title={t('jump.title')}
      message={t('jump.message')}
      submitLabel={t('jump.submit')}
      canSubmit={position !== undefined}
      onSubmit={submitPosition}
      onCancel={() => onClose()}
    >
      <PositionField
        autoFocus
        label={t('position.label')}
        value={text}
        onChangeText={setText}
        onSubmit={submitPosition}
      />
    </FormSheet>
  );
}
