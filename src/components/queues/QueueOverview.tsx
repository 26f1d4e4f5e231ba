import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueueStatus } from '../../lib/bullmq/queueSummary';
import { formatCount, formatDuration } from '../../lib/format';
import { spacing } from '../../theme';
import { Badge, Icon, Stat, StatRow, Text } from '../ui';

const TREND_STYLES = {
  growing: { icon: TrendingUp, color: 'dangerText' },
  shrinking: { icon: TrendingDown, color: 'successText' },
  steady: { icon: MoveRight, color: 'secondaryText' },
  measuring: { icon: Hourglass, color: 'secondaryText' },
} as const;

function getTrendName({ trend }: QueueStatus): keyof typeof TREND_STYLES {
  if (trend === undefined) return 'measuring';
  if (trend.change === 0) return 'steady';
  return trend.change > 0 ? 'growing' : 'shrinking';
}

/** A queue's main counts, whether it is paused, and where its backlog is heading. */
export function QueueOverview({ status }: { status: QueueStatus }) {
  const { t } = useTranslation('queues');
  const { counts, backlogCount, trend, isPaused } = status;
  const trendName = getTrendName(status);
  const { icon, color } = TREND_STYLES[trendName];
  return (
    <>
      <StatRow>
        <Stat value={formatCount(backlogCount)} label={t('backlog')} />
        <Stat value={formatCount(counts.active)} label={t('states.active')} />
        <Stat
          value={formatCount(counts.failed)}
          label={t('states.failed')}
          color={counts.failed > 0 ? 'dangerText' : undefined}
        />
      </StatRow>
      <View style={styles.trend}>
        <Icon icon={icon} size={14} color={color} />
        <Text variant="caption" color={color} style={styles.text}>
          {t(`trend.${trendName}`, {
            change: Math.abs(trend?.change ?? 0),
            span: formatDuration((trend?.spanMs ?? 0) / 1000),
          })}
        </Text>
        {isPaused && <Badge label={t('paused')} color="accentText" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  trend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
