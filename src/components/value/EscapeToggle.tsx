import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type EditableText,
  parseEditableText,
  toggleEscaping,
} from '../../lib/bytes/escapedText';
import { findParseError } from '../../lib/describeError';
import { createStyles, radius, TOUCH_TARGET } from '../../theme';
import { showToast, Text, Touchable } from '../ui';

/** Returns the message for an invalid escape in `value`. */
export function validateEscapes(value: EditableText): string | undefined {
  if (!value.isEscaped) return undefined;
  return findParseError(() => parseEditableText(value));
}

interface EscapeToggleProps {
  value: EditableText;
  onChange: (value: EditableText) => void;
  isMultiline?: boolean;
}

/** Switches between the plain and the escaped form. The bytes stay the same. */
export function EscapeToggle({
  value,
  onChange,
  isMultiline,
}: EscapeToggleProps) {
  const { t } = useTranslation('value');
  const styles = useStyles();

  function toggleForm() {
    const converted = toggleEscaping(value, { isMultiline });
    if (converted) return onChange(converted);
    showToast({
      message: validateEscapes(value) ?? t('escaping.notPlain'),
      tone: 'info',
    });
  }

  return (
    <Touchable
      role="switch"
      aria-label={t('escaping.toggle')}
      aria-checked={value.isEscaped}
      feedback="opacity"
      onPress={toggleForm}
      style={[styles.target, isMultiline && styles.topTarget]}
    >
      <View style={[styles.pill, value.isEscaped && styles.checkedPill]}>
        <Text
          variant="dataSmall"
          weight="bold"
          color={value.isEscaped ? 'onAccent' : 'secondaryText'}
          maxFontSizeMultiplier={1.3}
        >
          \x
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  topTarget: { alignSelf: 'flex-start' },
  pill: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.badge,
  },
  checkedPill: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
