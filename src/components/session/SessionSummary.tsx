import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { isProductionGroup } from '../../lib/connection/Connection';
import { formatMilliseconds } from '../../lib/format';
import { selectActiveConnection, selectIsOffline } from '../../store/selectors';
import { spacing, useLayout } from '../../theme';
import { ConnectionAvatar } from '../connections/ConnectionAvatar';
import { Badge, StatusDot, Text } from '../ui';
import { useSessionStatus } from './useSessionStatus';

/** The active connection, with its status, product and round trip time. */
export function SessionSummary() {
  const { t } = useTranslation('shell');
  const connection = useAppSelector(selectActiveConnection);
  const isOffline = useAppSelector(selectIsOffline);
  const { profile, roundTripMs } = useAppSelector((state) => state.session);
  const status = useSessionStatus();
  // Large text needs the avatar's width for the name.
  const { isLargeText } = useLayout();
  if (connection === undefined) return null;

  const statusText = isOffline ? t('status.offline') : status.label;
  const product = profile?.product;
  const productText = product && `${product.name} ${product.version}`;
  const summary =
    status.dot === 'connected' && roundTripMs !== undefined
      ? `${productText ?? statusText} · ${formatMilliseconds(roundTripMs)}`
      : statusText;

  return (
    <View accessible accessibilityHint={statusText} style={styles.summary}>
      {!isLargeText && <ConnectionAvatar connection={connection} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={2} style={styles.shrink}>
            {connection.name}
          </Text>
          {isProductionGroup(connection.group) && (
            <Badge label={t('marks.production')} color="dangerText" />
          )}
        </View>
        <View style={styles.line}>
          <StatusDot status={status.dot} />
          <Text variant="caption" color="secondaryText" style={styles.shrink}>
            {summary}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
});
