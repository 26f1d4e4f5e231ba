import { View } from 'react-native';
import { type ColorName, createStyles, radius, useTheme } from '../../theme';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  isThin?: boolean;
}

export function ProgressBar({
  label,
  progress,
  color = 'accent',
  isThin = false,
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  // A ratio of 0 / 0 is NaN, which counts as no progress.
  const percent = progress > 0 ? Math.min(progress, 1) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height: isThin ? 3 : 6 }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.controlSurface,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
