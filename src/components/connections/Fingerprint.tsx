import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { Text } from '../ui';

export function Fingerprint({
  label,
  value,
}: {
  label: string;
  value: string;
}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text selectable variant="data" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  value: {
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
}));
