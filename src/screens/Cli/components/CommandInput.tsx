import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { dataInputProps, Text } from '../../../components/ui';
import { MAX_FONT_SCALE } from '../../../components/ui/Text';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import { highlightCommand } from '../../../lib/cli/highlight';
import type { CliPrompt } from '../../../store/cliSlice';
import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  typography,
  useTheme,
} from '../../../theme';
import type { CommandEditor } from '../hooks/useCommandEditor';
import { SyntaxText } from '../../../components/SyntaxText';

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

/**
 * A field with invisible text over a highlighted copy, which also sets its
 * height. It is multiline because a single-line field joins pasted lines.
 */
export function CommandInput({
  editor,
  prompt,
  catalog,
  isInvalid,
  onSubmit,
}: CommandInputProps) {
  const { t } = useTranslation('cli');
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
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
        <View>
          <SyntaxText
            aria-hidden
            // The space gives an empty last line its height.
            spans={[...spans, { text: ' ', kind: 'plain' }]}
            textBreakStrategy="simple"
            style={styles.text}
          />
          <TextInput
            ref={editor.inputRef}
            {...dataInputProps}
            {...editor.inputProps}
            aria-label={t('command')}
            placeholder={t('placeholder')}
            multiline
            scrollEnabled={false}
            disableFullscreenUI
            textBreakStrategy="simple"
            returnKeyType="go"
            submitBehavior="submit"
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.accentStroke}
            selectionColor={colors.accentStroke}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onSubmitEditing={onSubmit}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[StyleSheet.absoluteFill, styles.text, styles.input]}
          />
        </View>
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
  focusedBox: { boxShadow: `inset 0 0 0 1px ${colors.accentStroke}` },
  invalidBox: { boxShadow: `inset 0 0 0 1px ${colors.dangerText}` },
  prompt: { paddingLeft: spacing.md, paddingVertical: VERTICAL_PADDING },
  scrollView: {
    flex: 1,
    maxHeight:
      MAX_VISIBLE_LINE_COUNT * typography.data.lineHeight +
      2 * VERTICAL_PADDING,
  },
  text: {
    ...typography.data,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  input: {
    overflow: 'hidden',
    // Android treats a color of all zeros as unset.
    color: '#ffffff00',
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
