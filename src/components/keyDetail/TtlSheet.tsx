import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTtl, type TtlSeconds } from '../../lib/keys/ttl';
import { Button, SheetLayout } from '../ui';
import { TtlField, validateTtl } from './TtlField';

interface TtlSheetProps {
  message: string;
  initialSeconds: TtlSeconds;
  onClose: (ttlSeconds?: TtlSeconds) => void;
}

export function TtlSheet({ message, initialSeconds, onClose }: TtlSheetProps) {
  const { t } = useTranslation(['keyDetail', 'common']);
  const [text, setText] = useState(String(initialSeconds ?? ''));
  const error = validateTtl(text);
  const isRemoval =
    initialSeconds !== null && error === undefined && parseTtl(text) === null;

  const submitTtl = () => {
    if (error === undefined) onClose(parseTtl(text));
  };

  return (
    <SheetLayout
      icon={Timer}
      title={t('ttl.title')}
      message={message}
      buttons={
        <>
          <Button
            label={t('common:cancel')}
            variant="secondary"
            onPress={() => onClose()}
          />
          <Button
            label={t(isRemoval ? 'ttl.remove' : 'ttl.submit')}
            isDisabled={error !== undefined}
            onPress={submitTtl}
          />
        </>
      }
    >
      <TtlField
        value={text}
        onChangeText={setText}
        error={error}
        onSubmit={submitTtl}
      />
    </SheetLayout>
  );
}
