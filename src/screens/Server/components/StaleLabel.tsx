import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useAnnouncement } from '../../../components/ui';
import { formatDateTime } from '../../../lib/format';
import { spacing } from '../../../theme';

/** Dates figures that are no longer current. The session's banner gives the cause. */
export function StaleLabel({ atMs }: { atMs: number }) {
  const { t } = useTranslation('server');
  const text = t('stale', { time: formatDateTime(atMs) });
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <Icon icon={ClockAlert} size={14} color="accentText" />
      <Text variant="label" color="accentText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
