import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { KeySummary } from '../../../lib/browser/KeySummary';
import { formatTtl } from '../../../lib/format';
import {
  EXPIRY_WARNING_SECONDS,
  getRemainingSeconds,
  TTL_OF_PERSISTENT_KEY,
} from '../../../lib/keys/ttl';
import { type ColorName, spacing } from '../../../theme';

interface LabelProps {
  text: string;
  icon?: IconComponent;
  color?: ColorName;
}

function Label({ text, icon, color = 'secondaryText' }: LabelProps) {
  return (
    <View style={styles.label}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </View>
  );
}

interface CountdownProps {
  expiresAt: number;
  fetchedAt: number;
  /** Called each second from the expiry on. */
  onExpired: () => void;
}

function Countdown({ expiresAt, fetchedAt, onExpired }: CountdownProps) {
  const tickTime = useNow();
  // The last tick can precede the fetch, which would show more than the TTL.
  const seconds = getRemainingSeconds(expiresAt, Math.max(tickTime, fetchedAt));
  const handleExpired = useEffectEvent(onExpired);
  useEffect(() => {
    if (seconds === 0) handleExpired();
  }, [seconds, tickTime]);

  const color = seconds <= EXPIRY_WARNING_SECONDS ? 'dangerText' : undefined;
  return <Label icon={Timer} text={formatTtl(seconds)} color={color} />;
}

interface TtlLabelProps extends Pick<CountdownProps, 'onExpired'> {
  summary: KeySummary;
}

export function TtlLabel({ summary, onExpired }: TtlLabelProps) {
  const { t } = useTranslation('browser');
  const { expiresAt, fetchedAt, error } = summary;
  if (expiresAt === null)
    return <Label text={formatTtl(TTL_OF_PERSISTENT_KEY)} />;
  if (expiresAt !== undefined) {
    return (
      <Countdown
        expiresAt={expiresAt}
        fetchedAt={fetchedAt}
        onExpired={onExpired}
      />
    );
  }
  if (error === undefined) return null;
  return error.code === 'connection.denied' ? (
    <Label icon={Lock} text={t('row.noAccess')} />
  ) : (
    <Label text={t('row.unavailable')} />
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
