import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewStyle,
} from 'react-native';
import {
  createStyles,
  fonts,
  radius,
  spacing,
  TOUCH_TARGET,
  typography,
  useTheme,
} from '../../theme';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { createOutline, getSelectionProps } from './inputStyles';
import { RichText } from './RichText';
import { useIsInSheet, useSheetDragLock } from './sheets/useSheetDragLock';
import { MAX_FONT_SCALE, Text } from './Text';

/** Keeps the keyboard from altering what is typed. */
export const dataInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label remains the accessibility label. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Monospace, with no autocorrection. */
  isData?: boolean;
  /** Masked, with a button that reveals it. */
  isSecret?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Called on Enter in a single-line field. */
  onSubmit?: () => unknown;
  containerStyle?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  isData = false,
  isSecret = false,
  leading,
  trailing,
  onSubmit,
  onFocus,
  onBlur,
  containerStyle,
  inputStyle,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // A sheet dismisses the keyboard when it closes. Until then, a rejected value needs the focus.
  const keepsFocus = useIsInSheet() && !!onSubmit && !inputProps.multiline;
  useSheetDragLock(inputProps.multiline ?? false);

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.placeholderText}
          {...getSelectionProps(colors.accentStroke)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          disableFullscreenUI
          secureTextEntry={isSecret && !isRevealed}
          submitBehavior={keepsFocus ? 'submit' : undefined}
          onSubmitEditing={onSubmit && (() => void onSubmit())}
          {...((isData || isSecret) && dataInputProps)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isData && styles.dataInput,
            inputProps.multiline && styles.multilineInput,
            inputProps.editable === false && styles.readOnlyInput,
            inputStyle,
          ]}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hideSecret' : 'showSecret', { label })}
            size={18}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {!!error && <FieldError message={error} />}
      {!error && !!hint && (
        <RichText variant="caption" color="secondaryText">
          {hint}
        </RichText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
  multilineBox: { flexGrow: 1, flexShrink: 1 },
  focusedBox: createOutline(colors.accentStroke),
  invalidBox: createOutline(colors.dangerText),
  leading: { paddingLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  dataInput: { fontFamily: fonts.mono, fontSize: typography.data.fontSize },
  multilineInput: {
    minHeight: 112,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.data.lineHeight,
    textAlignVertical: 'top',
  },
  readOnlyInput: { color: colors.secondaryText },
}));
