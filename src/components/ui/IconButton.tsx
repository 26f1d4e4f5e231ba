import type { StyleProp, ViewStyle } from 'react-native';
import {
  type ColorName,
  createStyles,
  radius,
  TOUCH_TARGET,
} from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  onPress: PressHandler;
  variant?: 'plain' | 'secondary' | 'primary';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  isSelected?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccent' : 'text',
  size = variant === 'plain' ? 22 : 20,
  isDisabled,
  isSelected,
  isRepeatable,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      feedback={variant === 'plain' ? 'highlight' : 'opacity'}
      isDisabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isSelected && styles.selected,
        style,
      ]}
    >
      <Icon icon={icon} size={size} color={isSelected ? 'accentText' : color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  secondary: { backgroundColor: colors.controlSurface },
  primary: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.selectedSurface },
}));
