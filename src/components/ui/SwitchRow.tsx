import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  ANIMATION_DURATION_MS,
  createStyles,
  radius,
  useLayout,
} from '../../theme';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRANSLATION = 20;
const TRACK_PADDING = 2;

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  onValueChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onValueChange,
  isDisabled,
}: SwitchRowProps) {
  const styles = useStyles();
  // Beside the switch, large text needs the icon's width.
  const { isLargeText } = useLayout();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRANSLATION : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      icon={isLargeText ? undefined : icon}
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRANSLATION + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.switchActiveTrack },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
