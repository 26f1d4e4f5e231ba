import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing, useLayout } from '../../theme';
import { NARROW_CONTENT_WIDTH } from './Screen';

interface BottomBarProps {
  children: ReactNode;
  /** Aligns the bar's content with a narrow `ScreenScrollView`. */
  isNarrow?: boolean;
}

/** The last child of a `Screen`. It stays above the keyboard. */
export function BottomBar({ children, isNarrow = false }: BottomBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a phone in landscape, the fill reaches under the screen's side insets.
  const sides = useLayout().isWide
    ? { left: 0, right: 0 }
    : { left: -insets.left, right: -insets.right };
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      <View style={[styles.fill, sides]} />
      <View style={[styles.content, isNarrow && styles.narrow]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.barSurface,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  narrow: {
    width: '100%',
    maxWidth: NARROW_CONTENT_WIDTH,
    alignSelf: 'center',
  },
}));
