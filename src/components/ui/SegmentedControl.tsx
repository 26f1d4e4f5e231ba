import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  useLayout,
} from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
/** Keeps three segments on one line of a phone under the largest text. */
export const SEGMENT_MAX_FONT_SCALE = 1.5;
/** More segments than this take the width of their labels. */
const MAX_EQUAL_SEGMENT_COUNT = 2;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const hasEqualWidths =
    !isCompact && options.length <= MAX_EQUAL_SEGMENT_COUNT;
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            feedback="opacity"
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasEqualWidths && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
                maxFontSizeMultiplier={SEGMENT_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
  target: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: TRACK_PADDING,
  },
  equalTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
  },
  selected: {
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
