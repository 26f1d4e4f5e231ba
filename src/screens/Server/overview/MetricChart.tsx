import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import type { ChartPoint } from '../../../lib/server/metricHistory';
import { type ColorName, useTheme } from '../../../theme';

/** The space that the chart keeps around its plot when it has no axis labels. */
const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };
const HEADROOM_FACTOR = 1.1;
const CHART_THEME = { background: 'none', plotBackground: 'none' };

const formatEmptyLabel = () => '';

interface MetricChartProps {
  points: ChartPoint[];
  peak: number;
  color: ColorName;
  height: number;
  accessibilityLabel: string;
  selectedPoint?: ChartPoint;
  /** Called with undefined when the touch ends. */
  onSelect: (point: ChartPoint | undefined) => void;
}

/** An area chart with guide lines at zero and at `peak`. It fills the width of its parent. */
export function MetricChart({
  points,
  peak,
  color,
  height,
  accessibilityLabel,
  selectedPoint,
  onSelect,
}: MetricChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { top, right, bottom, left } = PLOT_INSETS;
  const stroke = colors[color];
  const selectedIndex = points.findIndex(
    ({ atMs }) => atMs === selectedPoint?.atMs,
  );
  const hasValue = (index: number) => typeof points[index]?.value === 'number';
  // A point between two gaps has no line to show it.
  const isIsolated = (index: number) =>
    hasValue(index) && !hasValue(index - 1) && !hasValue(index + 1);

  return (
    <View
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View style={{ position: 'absolute', top: -top, left: -left }}>
          <LineChart
            data={points}
            xKey="atMs"
            series={[{ yKey: 'value', color: stroke, strokeWidth: 2 }]}
            width={width + left + right}
            height={height + top + bottom}
            theme={CHART_THEME}
            area
            areaFill={{ fromOpacity: 0.22, toOpacity: 0.06 }}
            curve="monotone"
            yDomain={[0, Math.max(1, peak * HEADROOM_FACTOR)]}
            yAxisLabelWidth={0}
            labelStrategy="hide"
            formatXLabel={formatEmptyLabel}
            formatYLabel={formatEmptyLabel}
            legend={false}
            referenceLines={[
              { y: 0, color: colors.separator, strokeWidth: 1 },
              {
                y: peak,
                color: stroke,
                opacity: 0.3,
                strokeWidth: 1,
                strokeDasharray: [2, 4],
              },
            ]}
            renderDot={({ x, y, dataIndex }) =>
              isIsolated(dataIndex) && (
                <Circle cx={x} cy={y} r={2.5} fill={stroke} />
              )
            }
            selectedIndex={selectedIndex}
            activeDot={{
              radius: 4,
              fill: stroke,
              stroke: colors.opaqueSurface,
            }}
            crosshair={{ color: colors.secondaryText, strokeWidth: 1 }}
            tooltip={false}
            interaction={{
              mode: 'scrub',
              deselectOnOutsidePress: false,
              onSelect: ({ index }) => onSelect(points[index]),
              onGestureEnd: () => onSelect(undefined),
            }}
            accessibilityLabel={accessibilityLabel}
          />
        </View>
      )}
    </View>
  );
}
