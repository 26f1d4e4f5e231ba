import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HighlightedInput } from '../../../components/HighlightedInput';
import { createOutline } from '../../../components/ui/inputStyles';
import { SyntaxText } from '../../../components/SyntaxText';
import { MAX_FONT_SCALE, Text } from '../../../components/ui/Text';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import { highlightCommand } from '../../../lib/cli/highlight';
import type { CliPrompt } from '../../../store/cliSlice';
import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  typography,
  useLayout,
} from '../../../theme';
import type { CommandEditor } from '../hooks/useCommandEditor';

const MAX_VISIBLE_LINE_COUNT = 5;
const MAX_LARGE_TEXT_LINE_COUNT = 3;

interface CommandInputProps {
  editor: CommandEditor;
  prompt: CliPrompt;
  catalog: CommandCatalog;
  isInvalid: boolean;
  onSubmit: () => void;
}

function Prompt({ dbIndex, queuedCount }: CliPrompt) {
  const { t } = useTranslation('cli');
  const styles = useStyles();
  const isInTransaction = queuedCount !== undefined;
  const labelKey = isInTransaction ? 'transactionPromptLabel' : 'promptLabel';
  return (
    <View style={styles.prompt}>
      <Text
        aria-label={t(labelKey, { dbIndex })}
        variant="data"
        color={isInTransaction ? 'accentText' : 'secondaryText'}
      >
        {`db${dbIndex}${isInTransaction ? '(TX)' : ''}›`}
      </Text>
    </View>
  );
}

/** It is multiline because a single-line field joins pasted lines. */
export function CommandInput({
  editor,
  prompt,
  catalog,
  isInvalid,
  onSubmit,
}: CommandInputProps) {
  const { t } = useTranslation('cli');
  const styles = useStyles();
  const { isLargeText, fontScale } = useLayout();
  const lineHeight =
    typography.data.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  // One line is as tall as the Run button.
  const padding = (TOUCH_TARGET - lineHeight) / 2;
  const maxLineCount = isLargeText
    ? MAX_LARGE_TEXT_LINE_COUNT
    : MAX_VISIBLE_LINE_COUNT;
  const [isFocused, setIsFocused] = useState(false);
  const spans = highlightCommand(editor.line, catalog);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        isInvalid && styles.invalidBox,
      ]}
    >
      {/* Large text needs the width, and the header and the bar say the same. */}
      {!isLargeText && <Prompt {...prompt} />}
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={[
          styles.scrollView,
          { maxHeight: maxLineCount * lineHeight + 2 * padding },
        ]}
      >
        <HighlightedInput
          ref={editor.inputRef}
          {...editor.inputProps}
          aria-label={t('command')}
          placeholder={t('placeholder')}
          returnKeyType="go"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.text, { paddingTop: padding, paddingBottom: padding }]}
        >
          {editor.line !== '' && <SyntaxText spans={spans} />}
        </HighlightedInput>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
  focusedBox: createOutline(colors.accentStroke),
  invalidBox: createOutline(colors.dangerText),
  prompt: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
  scrollView: { flex: 1 },
  text: {
    ...typography.data,
    includeFontPadding: false,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
}));
