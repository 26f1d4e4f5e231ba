import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, ProgressBar, Text } from '../../../components/ui';
import { type ColorName, spacing, useLayout } from '../../../theme';

interface RankingRowProps {
  /** The accessibility label of `name`. */
  label: string;
  name: ReactNode;
  value: string;
  /** Below the name. */
  detail: string;
  /** Below the value. */
  change?: { text: string; color: ColorName };
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  color: ColorName;
  onPress?: () => unknown;
}

export function RankingRow({
  label,
  name,
  value,
  detail,
  change,
  fraction,
  color,
  onPress,
}: RankingRowProps) {
  const { isLargeText } = useLayout();
  return (
    <ListRow
      aria-label={[label, detail, value, change?.text]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      title={
        <View style={!isLargeText && styles.line}>
          <View style={!isLargeText && styles.name}>{name}</View>
          <Text variant="label" weight="semibold">
            {value}
          </Text>
        </View>
      }
      subtitle={
        <>
          <View style={[styles.line, styles.details]}>
            <Text variant="caption" color="secondaryText" style={styles.detail}>
              {detail}
            </Text>
            {change && (
              <Text
                variant="caption"
                weight={
                  change.color === 'secondaryText' ? 'regular' : 'semibold'
                }
                color={change.color}
              >
                {change.text}
              </Text>
            )}
          </View>
          <View aria-hidden style={styles.bar}>
            <ProgressBar label={label} progress={fraction} color={color} />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  details: { flexWrap: 'wrap', justifyContent: 'space-between' },
  detail: { flexShrink: 1 },
  name: { flex: 1 },
  bar: { paddingTop: spacing.xs },
});
