import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../../theme';

/** May be async. The handler reports its own failures. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'disabled' | 'onPress' | 'onLongPress'
> {
  onPress?: PressHandler;
  onLongPress?: PressHandler;
  isDisabled?: boolean;
  /** `highlight` suits rows and bare icons; `opacity` suits filled controls. */
  feedback?: 'highlight' | 'opacity';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  onPress,
  onLongPress,
  isDisabled = false,
  feedback = 'highlight',
  style,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={onPress && (() => void onPress())}
      onLongPress={onLongPress && (() => void onLongPress())}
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
  disabled: { opacity: 0.42 },
}));
