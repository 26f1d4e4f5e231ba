import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { MAX_FONT_SCALE } from '../../../components/ui/Text';
import { typography, useLayout } from '../../../theme';
import type { HealthDescription } from '../describeHealth';

export function HealthLine({ icon, color, text }: HealthDescription) {
  const height =
    typography.caption.lineHeight *
    Math.min(useLayout().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height }]}>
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
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
  figureColumn: { alignItems: 'flex-end', gap: 2 },
});
