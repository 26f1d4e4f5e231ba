import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent, ListRow, Text } from '../ui';
import { radius, spacing, TOUCH_TARGET } from '../../theme';

interface NavigationRowProps {
  label: string;
  icon?: IconComponent;
  leading?: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
}

export function NavigationRow({
  label,
  icon,
  leading,
  isSelected,
  onPress,
}: NavigationRowProps) {
  const contentColor = isSelected ? 'accentText' : 'text';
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
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
});
