import { useContext } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ServicesContext } from '../../contexts/ServicesContext';
import { createStyles } from '../../theme';
import { acceptTap } from './doubleTap';

/** May be async. The handler reports its own failures. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'disabled' | 'onPress' | 'onLongPress'
> {
  onPress?: PressHandler;
  onLongPress?: PressHandler;
  isDisabled?: boolean;
  /** Acts on both taps of a double tap, as a key of a keyboard does. */
  isRepeatable?: boolean;
  /** A tap gives the selection haptic. Defaults to true for tabs, switches and radio buttons. */
  isSelection?: boolean;
  /** `highlight` suits rows and bare icons, `opacity` filled controls, and `none` backdrops. */
  feedback?: 'highlight' | 'opacity' | 'none';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. A double tap acts once. */
export function Touchable({
  role = 'button',
  onPress,
  onLongPress,
  isDisabled = false,
  isRepeatable = false,
  isSelection = ['tab', 'switch', 'radio'].includes(role),
  feedback = 'highlight',
  style,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  const services = useContext(ServicesContext);

  const handlePress = (event: GestureResponderEvent) => {
    if (!acceptTap(event, isRepeatable)) return;
    if (isSelection) services?.triggerHaptic('selection');
    onPress?.();
  };
  const handleLongPress = () => {
    services?.triggerHaptic('selection');
    onLongPress?.();
  };

  return (
    <Pressable
      {...props}
      role={role}
      disabled={isDisabled}
      onPress={onPress && handlePress}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [
        isDisabled && styles.disabled,
        style,
        pressed && styles[feedback],
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.pressedSurface },
  opacity: { opacity: 0.65 },
  none: {},
  disabled: { opacity: 0.42 },
}));
