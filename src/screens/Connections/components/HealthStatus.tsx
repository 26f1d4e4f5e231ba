import { StyleSheet, View } from 'react-native';
import { FirstLineIcon, Text } from '../../../components/ui';
import { useLayout } from '../../../theme';
import type { HealthDescription } from '../describeHealth';

export function HealthLine({ icon, color, text }: HealthDescription) {
  return (
    <View style={styles.line}>
      <FirstLineIcon variant="caption" icon={icon} size={14} color={color} />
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
  const lines =
    isCompact && figures.length > 1 ? [figures.join(' · ')] : figures;
  return (
    <View style={!isCompact && styles.figureColumn}>
      {lines.map((line) => (
        <Text key={line} variant="caption" color="secondaryText">
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 5 },
  text: { flexShrink: 1 },
  figureColumn: { alignItems: 'flex-end', gap: 2 },
});
