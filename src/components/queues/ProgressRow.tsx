import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, ProgressBar, Spinner, Text } from '../ui';

interface ProgressRowProps {
  title: string;
  detail: string;
  /** From 0 to 1. Undefined if the total is unknown. */
  fraction?: number;
  stopLabel: string;
  onStop: () => void;
}

export function ProgressRow({
  title,
  detail,
  fraction,
  stopLabel,
  onStop,
}: ProgressRowProps) {
  return (
    <View style={styles.row}>
      {fraction === undefined && <Spinner />}
      <View style={styles.texts}>
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        {fraction !== undefined && (
          <ProgressBar isThin label={title} progress={fraction} />
        )}
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={stopLabel}
        onPress={onStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});
