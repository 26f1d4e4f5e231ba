import { StyleSheet, View } from 'react-native';
import { Card, Stat, StatRow } from '../../../components/ui';
import { formatCount, formatSize } from '../../../lib/format';
import {
  listChartPoints,
  type MetricSample,
} from '../../../lib/server/metricHistory';
import type { NodeSummary } from '../../../lib/server/summarizeNodes';
import { spacing, useLayout } from '../../../theme';
import { describeMetrics } from './describeMetrics';
import { MetricCard } from './MetricCard';
import { PartialBadge } from './PartialBadge';

const LARGE_CHART_HEIGHT = 92;
const SMALL_CHART_HEIGHT = 44;

interface PerformancePanelProps {
  summary: NodeSummary;
  samples: readonly MetricSample[];
  address?: string;
}

export function PerformancePanel({
  summary,
  samples,
  address,
}: PerformancePanelProps) {
  const { isWide, isCompact } = useLayout();
  const figures = describeMetrics(
    summary.metrics,
    summary.answeredNodes.length,
  );
  const isPartial = summary.failedNodes.length > 0;
  const secondaryProps = {
    isPartial,
    chartHeight: isWide ? LARGE_CHART_HEIGHT : SMALL_CHART_HEIGHT,
    style: isCompact ? styles.full : styles.shared,
  };

  return (
    <>
      <View style={styles.charts}>
        <MetricCard
          {...figures.operations}
          hasRange
          isPartial={isPartial}
          points={listChartPoints(samples, 'opsPerSecond', address)}
          formatValue={formatCount}
          color="accentStroke"
          chartHeight={LARGE_CHART_HEIGHT}
          style={isWide && !isCompact ? styles.double : styles.full}
        />
        <MetricCard
          {...figures.memory}
          {...secondaryProps}
          points={listChartPoints(samples, 'usedMemoryBytes', address)}
          formatValue={formatSize}
          color="string"
        />
        <MetricCard
          {...figures.clients}
          {...secondaryProps}
          points={listChartPoints(samples, 'clientCount', address)}
          formatValue={formatCount}
          color="hash"
        />
      </View>
      <Card>
        {isPartial && <PartialBadge />}
        <StatRow>
          <Stat {...figures.hitRate} />
          <Stat {...figures.evicted} />
          <Stat {...figures.uptime} />
        </StatRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  charts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  full: { width: '100%' },
  double: { flex: 2 },
  shared: { flex: 1 },
});
