import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useLayout } from '../../theme';
import { BackgroundGradient } from './BackgroundGradient';
import { FAB_SIZE } from './Fab';

export const NARROW_CONTENT_WIDTH = 640;

/** Room for a bottom bar and a field's error between the caret and the keyboard. */
const FOCUSED_INPUT_OFFSET = 120;

export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { hasPermanentDrawer } = useLayout();
  return (
    <View style={styles.screen}>
      <BackgroundGradient />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, for which the content already pads.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={[
            styles.fill,
            {
              marginTop: insets.top,
              marginLeft: hasPermanentDrawer ? 0 : insets.left,
              marginRight: insets.right,
            },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The `contentContainerStyle` of a list that reaches the bottom of the screen. */
export function useListContentStyle({ hasFab = false } = {}) {
  const insets = useSafeAreaInsets();
  const fabHeight = hasFab ? FAB_SIZE + spacing.xl : 0;
  return {
    paddingHorizontal: spacing.lg,
    paddingBottom: insets.bottom + spacing.lg + fabHeight,
  };
}

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Centers the content at a readable width on wide windows. */
  isNarrow?: boolean;
}

export function ScreenScrollView({
  isNarrow = false,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  const listContentStyle = useListContentStyle();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_INPUT_OFFSET}
      // `Screen` has already made room for the keyboard, so this only scrolls to the caret.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      {...props}
      contentContainerStyle={[
        listContentStyle,
        styles.content,
        isNarrow && styles.narrow,
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  content: { gap: spacing.md },
  narrow: {
    width: '100%',
    maxWidth: NARROW_CONTENT_WIDTH,
    alignSelf: 'center',
  },
});
