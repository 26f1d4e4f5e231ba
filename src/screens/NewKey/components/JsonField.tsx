import Braces from 'lucide-react-native/icons/braces';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, SectionLabel, showErrorToast } from '../../../components/ui';
import {
  CodeEditor,
  type CodeEditorHandle,
} from '../../../components/value/CodeEditor';
import { JsonErrorRow } from '../../../components/value/JsonErrorRow';
import { formatJson } from '../../../lib/json/formatJson';
import { findJsonError } from '../../../lib/json/validateJson';
import { runTask } from '../../../lib/task';
import { spacing } from '../../../theme';

const PLACEHOLDER = '{ "name": "value" }';

interface JsonFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Reports an empty field too. */
  isSubmitted: boolean;
}

export function JsonField({ text, onChangeText, isSubmitted }: JsonFieldProps) {
  const { t } = useTranslation('value');
  const editorRef = useRef<CodeEditorHandle>(null);
  const jsonError = useMemo(() => findJsonError(text), [text]);
  const shownError = text !== '' || isSubmitted ? jsonError : undefined;

  function formatText() {
    try {
      onChangeText(runTask(formatJson(text)));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <View>
      <SectionLabel
        title={t('label')}
        style={styles.label}
        trailing={
          <Button
            variant="link"
            icon={Braces}
            label={t('format')}
            isDisabled={!!jsonError}
            onPress={formatText}
          />
        }
      />
      <View style={styles.editor}>
        <CodeEditor
          ref={editorRef}
          isJson
          label={t('label')}
          placeholder={PLACEHOLDER}
          text={text}
          onChangeText={onChangeText}
          errorLineNumber={shownError?.line}
        />
        {shownError && (
          <JsonErrorRow
            error={shownError}
            onShow={(error) => editorRef.current?.moveCaret(error)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 0, marginTop: -spacing.sm },
  editor: { gap: spacing.sm },
});
