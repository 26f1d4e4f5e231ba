import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Card, Stat, Text } from '../../../components/ui';
import { formatClockTime, formatDuration } from '../../../lib/format';
import type { ChartPoint } from '../../../lib/server/metricHistory';
import { type ColorName, spacing } from '../../../theme';
import { formatFigure } from '../formatFigure';
import { MetricChart } from './MetricChart';
import { PartialBadge } from './PartialBadge';

interface MetricCardProps {
  label: string;
  value: string;
  isPartial: boolean;
  points: ChartPoint[];
  formatValue: (value: number) => string;
  color: ColorName;
  chartHeight: number;
  /** Adds the peak and the time span. */
  hasRange?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A figure above its chart. While the chart is touched, the figure is that of the touched point. */
export function MetricCard({
  label,
  value,
  isPartial,
  points,
  formatValue,
  color,
  chartHeight,
  hasRange = false,
  style,
}: MetricCardProps) {
  const { t } = useTranslation('server');
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint>();
  const values = points.flatMap((point) => point.value ?? []);
  const hasValues = values.length > 0;
  const peak = hasValues ? Math.max(...values) : undefined;
  const minimum = hasValues ? Math.min(...values) : undefined;
  const spanMs = (points.at(-1)?.atMs ?? 0) - (points[0]?.atMs ?? 0);
  const figure = selectedPoint
    ? {
        value: formatFigure(selectedPoint.value ?? undefined, formatValue),
        label: t(
          selectedPoint.isPartial
            ? 'metrics.partialPointTime'
            : 'metrics.pointTime',
          {
            time: formatClockTime(selectedPoint.atMs),
          },
        ),
      }
    : { value, label };

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.figure}>
          <Stat {...figure} />
          {isPartial && <PartialBadge />}
        </View>
        {hasRange && (
          <View accessible style={styles.range}>
            <Text variant="caption" color="secondaryText" align="right">
              {t('metrics.peak', { value: formatFigure(peak, formatValue) })}
            </Text>
            <Text variant="caption" color="secondaryText" align="right">
              {t('metrics.window', { duration: formatDuration(spanMs / 1000) })}
            </Text>
          </View>
        )}
      </View>
      <MetricChart
        points={points}
        peak={peak ?? 0}
        color={color}
        height={chartHeight}
        accessibilityLabel={t('metrics.chart', {
          label,
          minimum: formatFigure(minimum, formatValue),
          maximum: formatFigure(peak, formatValue),
        })}
        selectedPoint={selectedPoint}
        onSelect={setSelectedPoint}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  header: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1, gap: spacing.xs },
  range: { paddingTop: 10, gap: 2 },
});
