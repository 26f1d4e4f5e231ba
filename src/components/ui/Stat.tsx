import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing, useLayout } from '../../theme';
import { Text } from './Text';

const MIN_CELL_WIDTH = 100;
/** Lets two short figures share a phone's row under the largest text. */
const MAX_CELL_SCALE = 1.5;

const IsInRowContext = createContext(false);

interface StatProps {
  value: string;
  label: string;
  color?: ColorName;
}

/** A figure above its caption. */
export function Stat({ value, label, color }: StatProps) {
  const isInRow = useContext(IsInRowContext);
  const { fontScale, isCompact, isLargeText } = useLayout();
  // Three figures fit a narrow window only at their own widths.
  const minWidth =
    isCompact && !isLargeText
      ? 0
      : MIN_CELL_WIDTH * Math.min(fontScale, MAX_CELL_SCALE);
  return (
    <View
      accessible
      style={[styles.stat, isInRow && { flexGrow: 1, minWidth }]}
    >
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

/** Figures side by side. They wrap instead of being cut off. */
export function StatRow({ children }: { children: ReactNode }) {
  return (
    <IsInRowContext value>
      <View style={styles.row}>{children}</View>
    </IsInRowContext>
  );
}

const styles = StyleSheet.create({
  stat: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    columnGap: spacing.md,
  },
});
