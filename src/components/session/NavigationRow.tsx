import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent, ListRow, Text } from '../ui';
import { type ColorName, radius, spacing, TOUCH_TARGET } from '../../theme';

interface NavigationRowProps {
  label: string;
  icon?: IconComponent;
  leading?: ReactNode;
  color?: ColorName;
  isSelected?: boolean;
  onPress: () => void;
}

export function NavigationRow({
  label,
  icon,
  leading,
  color = 'text',
  isSelected,
  onPress,
}: NavigationRowProps) {
  const contentColor = isSelected ? 'accentText' : color;
  return (
    <ListRow
      aria-label={label}
      leading={
        icon ? <Icon icon={icon} size={20} color={contentColor} /> : leading
      }
      title={
        <Text
          weight={isSelected ? 'semibold' : 'medium'}
          color={contentColor}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {label}
        </Text>
      }
      isSelected={isSelected}
      onPress={onPress}
      style={styles.item}
    />
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
});
