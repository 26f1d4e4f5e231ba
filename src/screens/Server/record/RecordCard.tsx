import i18next from 'i18next';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, markCode, RichText } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { selectIsConnected } from '../../../store/selectors';

export const DEFAULT_RECORD_SECONDS = 5;

export function describeCost(seconds: number, keyName?: ByteString): string {
  if (keyName === undefined) return i18next.t('record:cost', { seconds });
  const key = markCode(formatName(keyName));
  return i18next.t('record:keyCost', { seconds, key });
}

interface RecordCardProps {
  seconds?: number;
  /** The only key whose calls are kept. */
  keyName?: ByteString;
  /** Shown above the button. */
  children?: ReactNode;
  onRecord: () => unknown;
}

/** Says what a recording costs, above the button that starts it. */
export function RecordCard({
  seconds = DEFAULT_RECORD_SECONDS,
  keyName,
  children,
  onRecord,
}: RecordCardProps) {
  const { t } = useTranslation('record');
  const isConnected = useAppSelector(selectIsConnected);
  return (
    <Card>
      <RichText variant="label" weight="regular" color="secondaryText">
        {describeCost(seconds, keyName)}
      </RichText>
      {children}
      <Button
        variant="secondary"
        icon={CircleDot}
        label={t('start')}
        isDisabled={!isConnected}
        onPress={onRecord}
      />
    </Card>
  );
}
