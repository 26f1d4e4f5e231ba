import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HighlightedInput } from '../../../components/HighlightedInput';
import { createOutline } from '../../../components/ui/inputStyles';
import { SyntaxText } from '../../../components/SyntaxText';
import { Text } from '../../../components/ui';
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
const VERTICAL_PADDING = (TOUCH_TARGET - typography.data.lineHeight) / 2;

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
    <Text
      aria-label={t(labelKey, { dbIndex })}
      variant="data"
      color={isInTransaction ? 'accentText' : 'secondaryText'}
      style={styles.prompt}
    >
      {`db${dbIndex}${isInTransaction ? '(TX)' : ''}›`}
    </Text>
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
  const { isLargeText } = useLayout();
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
      <Prompt {...prompt} />
      <ScrollView keyboardShouldPersistTaps="always" style={styles.scrollView}>
        <HighlightedInput
          ref={editor.inputRef}
          {...editor.inputProps}
          aria-label={t('command')}
          placeholder={t(isLargeText ? 'command' : 'placeholder')}
          returnKeyType="go"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.text}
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
  prompt: { paddingLeft: spacing.md, paddingVertical: VERTICAL_PADDING },
  scrollView: {
    flex: 1,
    maxHeight:
      MAX_VISIBLE_LINE_COUNT * typography.data.lineHeight +
      2 * VERTICAL_PADDING,
  },
  text: {
    ...typography.data,
    includeFontPadding: false,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
}));
