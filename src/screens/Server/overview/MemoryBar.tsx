import { View } from 'react-native';
import { Text } from '../../../components/ui';
import type { MemoryUsage } from '../../../lib/server/memoryUsage';
import {
  type ColorName,
  createStyles,
  radius,
  spacing,
  useTheme,
} from '../../../theme';
import { listMemoryParts } from './describeMetrics';

const COLOR_BY_PART: Record<keyof MemoryUsage, ColorName> = {
  data: 'string',
  replication: 'hash',
  clients: 'set',
  other: 'inactiveFill',
};

interface MemoryBarProps {
  usage: MemoryUsage;
  /** The bar's full width. Without a limit, the parts fill it. */
  limitBytes?: number;
}

/** Where the memory goes. The legend has every figure, so the bar is decorative. */
export function MemoryBar({ usage, limitBytes = 0 }: MemoryBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const parts = listMemoryParts(usage).map((part) => ({
    ...part,
    backgroundColor: colors[COLOR_BY_PART[part.name]],
  }));
  const usedBytes = parts.reduce((sum, { byteCount }) => sum + byteCount, 0);
  const scaleBytes = Math.max(usedBytes, limitBytes);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.track}>
        {parts.map(({ name, byteCount, backgroundColor }) => (
          <View
            key={name}
            style={[
              styles.segment,
              { width: `${(100 * byteCount) / scaleBytes}%`, backgroundColor },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ name, label, value, backgroundColor }) => (
          <View key={name} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="caption" color="secondaryText">
              {`${label} ${value}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: 10 },
  track: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.controlSurface,
  },
  segment: { minWidth: 2, flexShrink: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
}));
