import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Card, Stat, Text } from '../../../components/ui';
import type { ChartPoint } from '../../../lib/server/metricHistory';
import { type ColorName, spacing } from '../../../theme';
import { formatFigure, formatTime } from '../formatFigure';
import { MetricChart } from './MetricChart';

const AXIS_MAX_FONT_SCALE = 1.4;

interface MetricCardProps {
  label: string;
  value: string;
  /** Shown beside the figure. */
  aside?: ReactNode;
  /** Shown between the figure and the chart. */
  children?: ReactNode;
  /** The chart ends at the present. */
  isLive: boolean;
  points: ChartPoint[];
  formatValue: (value: number) => string;
  color: ColorName;
  chartHeight: number;
  /** Labels the chart's upper guide line. */
  showsPeak?: boolean;
  style?: StyleProp<ViewStyle>;
}

function TimeAxis({
  points,
  isLive,
}: Pick<MetricCardProps, 'points' | 'isLive'>) {
  const { t } = useTranslation('server');
  const startMs = points[0]?.atMs ?? 0;
  const endMs = points.at(-1)?.atMs ?? 0;
  const labels = [
    formatTime(startMs),
    formatTime((startMs + endMs) / 2),
    isLive ? t('metrics.now') : formatTime(endMs),
  ];
  return (
    <View aria-hidden style={styles.axis}>
      {(['left', 'center', 'right'] as const).map((align, index) => (
        <Text
          key={align}
          variant="caption"
          color="secondaryText"
          align={align}
          maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
          style={styles.axisLabel}
        >
          {labels[index]}
        </Text>
      ))}
    </View>
  );
}

/** A figure above its chart. While the chart is touched, the figure is that of the touched point. */
export function MetricCard({
  label,
  value,
  aside,
  children,
  isLive,
  points,
  formatValue,
  color,
  chartHeight,
  showsPeak = false,
  style,
}: MetricCardProps) {
  const { t } = useTranslation('server');
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint>();
  const values = points.flatMap((point) => point.value ?? []);
  const hasValues = values.length > 0;
  const peak = hasValues ? Math.max(...values) : undefined;
  const minimum = hasValues ? Math.min(...values) : undefined;
  const figure = selectedPoint
    ? {
        value: formatFigure(selectedPoint.value ?? undefined, formatValue),
        label: t(
          selectedPoint.isPartial
            ? 'metrics.partialPointTime'
            : 'metrics.pointTime',
          { time: formatTime(selectedPoint.atMs) },
        ),
      }
    : { value, label };

  return (
    <Card style={style}>
      <View style={styles.header}>
        <View style={styles.figure}>
          <Stat {...figure} />
        </View>
        {aside}
      </View>
      {children}
      <View style={styles.chart}>
        {showsPeak && (
          <Text variant="caption" color="secondaryText" style={styles.peak}>
            {t('metrics.peak', { value: formatFigure(peak, formatValue) })}
          </Text>
        )}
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
        <TimeAxis points={points} isLive={isLive} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
  chart: { marginTop: 'auto', gap: spacing.xs },
  peak: { marginBottom: -spacing.sm },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
});
