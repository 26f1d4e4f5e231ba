import { type Ref, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EditableText } from '../../../lib/bytes/escapedText';
import { spacing } from '../../../theme';
import { Text } from '../../ui';
import { CodeEditor, type CodeEditorHandle } from '../../value/CodeEditor';
import { EscapeToggle } from '../../value/EscapeToggle';

interface DocumentEditorProps {
  ref: Ref<CodeEditorHandle>;
  text: EditableText;
  onChange: (text: EditableText) => void;
  isJson: boolean;
  /** Offers the escaped form also for text that does not need it. */
  canEscape: boolean;
  errorLineNumber?: number;
  hint?: string;
  isReadOnly: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

export function DocumentEditor({
  text,
  onChange,
  isJson,
  canEscape,
  hint,
  ...editorProps
}: DocumentEditorProps) {
  const { t } = useTranslation('value');
  const { onFocusChange } = editorProps;
  // An input that unmounts while focused reports no blur.
  useEffect(() => () => onFocusChange(false), [onFocusChange]);

  return (
    <View>
      <CodeEditor
        {...editorProps}
        label={t('label')}
        placeholder={t('empty')}
        text={text.text}
        onChangeText={(typedText) => onChange({ ...text, text: typedText })}
        isJson={isJson && !text.isEscaped}
      />
      {(canEscape || text.isEscaped) && (
        <View style={styles.footer}>
          <Text variant="caption" color="secondaryText" style={styles.hint}>
            {text.isEscaped
              ? t('escaping.hint')
              : (hint ?? t('escaping.plainHint'))}
          </Text>
          <EscapeToggle value={text} onChange={onChange} isMultiline />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { flex: 1, paddingLeft: spacing.xs, paddingVertical: spacing.xs },
});
