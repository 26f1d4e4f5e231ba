import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stat, Text } from '../../../components/ui';
import { formatCount, formatDuration, formatSize } from '../../../lib/format';
import {
  type ChartPoint,
  listChartPoints,
  measureChange,
} from '../../../lib/server/metricHistory';
import type { NodeSummary } from '../../../lib/server/summarizeNodes';
import { spacing, useLayout } from '../../../theme';
import type { ShownStatus } from '../components/StatusContent';
import { describeFigures } from './describeMetrics';
import { MemoryBar } from './MemoryBar';
import { MetricCard } from './MetricCard';

const LARGE_CHART_HEIGHT = 72;
const SMALL_CHART_HEIGHT = 36;
/** A smaller change of memory is the noise of buffers. */
const MIN_CHANGE_BYTES = 256 * 1024;

function MemoryChange({ points }: { points: ChartPoint[] }) {
  const { t } = useTranslation('server');
  const change = measureChange(points);
  if (!change || Math.abs(change.amount) < MIN_CHANGE_BYTES) return null;
  const isGrowth = change.amount > 0;
  return (
    <Text
      variant="caption"
      color={isGrowth ? 'dangerText' : 'secondaryText'}
      style={styles.change}
    >
      {t(isGrowth ? 'memory.growth' : 'memory.decline', {
        size: formatSize(Math.abs(change.amount)),
        duration: formatDuration(change.durationMs / 1000),
      })}
    </Text>
  );
}

interface PerformancePanelProps {
  status: ShownStatus;
  summary: NodeSummary;
}

/** The charts of memory, operations and clients, each below its figures. */
export function PerformancePanel({ status, summary }: PerformancePanelProps) {
  const { samples, address, isLive } = status;
  const { isWide, isLargeText } = useLayout();
  const { metrics, memoryUsage } = summary;
  const figures = describeFigures(summary, samples);
  const memoryPoints = listChartPoints(samples, 'usedMemoryBytes', address);
  const columnStyle = isWide && !isLargeText ? styles.column : styles.full;
  const minorChartHeight = isWide ? LARGE_CHART_HEIGHT : SMALL_CHART_HEIGHT;
  const renderAside = (figure: typeof figures.hitRate) => (
    <View style={isLargeText ? styles.full : styles.aside}>
      <Stat {...figure} />
    </View>
  );

  return (
    <View style={styles.charts}>
      <MetricCard
        {...figures.memory}
        isLive={isLive}
        aside={<MemoryChange points={memoryPoints} />}
        points={memoryPoints}
        formatValue={formatSize}
        color="string"
        chartHeight={minorChartHeight}
        style={styles.full}
      >
        {memoryUsage && (
          <MemoryBar usage={memoryUsage} limitBytes={metrics.maxMemoryBytes} />
        )}
      </MetricCard>
      <MetricCard
        {...figures.operations}
        isLive={isLive}
        aside={renderAside(figures.hitRate)}
        points={listChartPoints(samples, 'opsPerSecond', address)}
        formatValue={formatCount}
        color="accentStroke"
        showsPeak
        chartHeight={LARGE_CHART_HEIGHT}
        style={columnStyle}
      />
      <MetricCard
        {...figures.clients}
        isLive={isLive}
        aside={renderAside(figures.uptime)}
        points={listChartPoints(samples, 'clientCount', address)}
        formatValue={formatCount}
        color="hash"
        chartHeight={minorChartHeight}
        style={columnStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  full: { width: '100%' },
  column: { flex: 1 },
  aside: { width: '44%' },
  change: { paddingTop: 6 },
});
