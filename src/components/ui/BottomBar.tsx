import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../theme';
import { OverlayBackground } from './OverlayBackground';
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
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <OverlayBackground />
      <View style={[styles.content, isNarrow && styles.narrow]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.separator },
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
