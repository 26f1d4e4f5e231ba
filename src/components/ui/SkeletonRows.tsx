import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, radius, spacing } from '../../theme';
import { CARD_PADDING, RowGroup } from './Card';

const LINE_WIDTHS = ['46%', '62%', '38%', '54%'] as const;
const PULSE_DURATION_MS = 900;

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(0.5, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('loading')}
      style={pulseStyle}
    >
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.badge} />
            <View
              style={[
                styles.line,
                { width: LINE_WIDTHS[index % LINE_WIDTHS.length] },
              ]}
            />
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    height: 51,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
  },
  badge: {
    width: 62,
    height: 22,
    borderRadius: radius.badge,
    backgroundColor: colors.separator,
  },
  line: {
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.separator,
  },
}));
