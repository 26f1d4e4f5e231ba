import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { spacing, useLayout } from '../../../theme';
import type { HealthDescription } from '../describeHealth';

export function HealthLine({ icon, color, text }: HealthDescription) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} size={14} color={color} />
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={3}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

export function HealthFigures({ figures }: HealthDescription) {
  const { isCompact } = useLayout();
  return (
    <View style={isCompact ? styles.figureRow : styles.figureColumn}>
      {figures.map((figure) => (
        <Text key={figure} variant="caption" color="secondaryText">
          {figure}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 5 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  figureColumn: { alignItems: 'flex-end', gap: 2 },
});
