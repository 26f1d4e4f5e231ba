import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native';
import { useTheme } from '../theme';
import { dataInputProps } from './ui';
import { getSelectionProps } from './ui/inputStyles';
import { MAX_FONT_SCALE } from './ui/Text';

/** Android reads a color of all zeros, such as `transparent`, as unset. */
const INVISIBLE_COLOR = '#ffffff00';

interface HighlightedInputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  /**
   * The highlighted copy of the text, which also sets the height. It wraps as
   * the input does only with the same font, line height and padding as `style`,
   * and with `textBreakStrategy="simple"`.
   */
  children: ReactNode;
  /** Shows the input's own text, for when `children` does not draw it. */
  isTextVisible?: boolean;
}

/**
 * A multiline input that fills its parent, under a highlighted copy of its
 * text. The copy is on top because Android's selection would cover it.
 */
export function HighlightedInput({
  children,
  isTextVisible = false,
  style,
  ...inputProps
}: HighlightedInputProps) {
  const { colors, colorScheme } = useTheme();
  return (
    <>
      <TextInput
        {...dataInputProps}
        multiline
        disableFullscreenUI
        scrollEnabled={false}
        textBreakStrategy="simple"
        keyboardAppearance={colorScheme}
        {...getSelectionProps(colors.accentStroke)}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          { color: isTextVisible ? colors.text : INVISIBLE_COLOR },
          style,
        ]}
      />
      <View aria-hidden style={styles.highlights}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The parent shows the focus.
  input: { textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
  highlights: { pointerEvents: 'none' },
});
