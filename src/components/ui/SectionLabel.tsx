import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  color?: ColorName;
  icon?: IconComponent;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({
  title,
  color = 'secondaryText',
  icon,
  trailing,
  style,
}: SectionLabelProps) {
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color={color}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.3 },
});
