import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, markCode, RichText } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';

export const DEFAULT_RECORD_SECONDS = 5;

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
    <Card style={styles.card}>
      <RichText variant="label" weight="regular" color="secondaryText">
        {keyName === undefined
          ? t('cost', { seconds })
          : t('keyCost', { seconds, key: markCode(formatName(keyName)) })}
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

const styles = StyleSheet.create({ card: { gap: spacing.md } });
