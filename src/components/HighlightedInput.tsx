import { StyleSheet } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import type { StyledTextInputProps } from '../services/DeviceServices';
import { useTheme } from '../theme';
import { dataInputProps } from './ui';
import { getSelectionProps } from './ui/inputStyles';
import { MAX_FONT_SCALE } from './ui/Text';

/** A multiline input for code. It grows with its text unless `scrollEnabled`. */
export function HighlightedInput({ style, ...props }: StyledTextInputProps) {
  const { StyledTextInput } = useServices();
  const { colors, colorScheme } = useTheme();
  return (
    <StyledTextInput
      {...dataInputProps}
      multiline
      disableFullscreenUI
      scrollEnabled={false}
      textBreakStrategy="simple"
      keyboardAppearance={colorScheme}
      {...getSelectionProps(colors.accentStroke)}
      placeholderTextColor={colors.secondaryText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The parent shows the focus.
  input: { textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
});
