import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, ProgressBar, Text } from '../../../components/ui';
import { type ColorName, spacing } from '../../../theme';

interface RankingRowProps {
  /** The accessibility label of `name`. */
  label: string;
  name: ReactNode;
  leading?: ReactNode;
  detail?: string;
  value: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  color: ColorName;
  onPress?: () => unknown;
}

export function RankingRow({
  label,
  name,
  leading,
  detail,
  value,
  fraction,
  color,
  onPress,
}: RankingRowProps) {
  return (
    <ListRow
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
      leading={leading}
      onPress={onPress}
      title={
        <View style={styles.line}>
          <View style={styles.name}>{name}</View>
          {detail !== undefined && (
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          )}
          <Text
            variant="label"
            weight="semibold"
            align="right"
            style={detail !== undefined && styles.valueColumn}
          >
            {value}
          </Text>
        </View>
      }
      subtitle={
        <View aria-hidden style={styles.bar}>
          <ProgressBar isThin label={label} progress={fraction} color={color} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  valueColumn: { minWidth: 64 },
  bar: { paddingTop: spacing.xs },
});
