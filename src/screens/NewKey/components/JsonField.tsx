import Braces from 'lucide-react-native/icons/braces';
import { useMemo } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FieldError, SectionLabel } from '../../../components/ui';
import { CodeEditor } from '../../../components/value/CodeEditor';
import { describeJsonError } from '../../../components/value/describeJsonError';
import { formatJson } from '../../../lib/json/formatJson';
import { findJsonError } from '../../../lib/json/validateJson';
import { runTask } from '../../../lib/task';
import { spacing } from '../../../theme';

const PLACEHOLDER = '{ "name": "value" }';

export function JsonField() {
  const { t } = useTranslation('value');
  const { input, meta } = useField<string>('json', { parse: (text) => text });
  const jsonError = useMemo(() => findJsonError(input.value), [input.value]);
  const shownError =
    input.value !== '' || meta.submitFailed ? jsonError : undefined;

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
            onPress={() => input.onChange(runTask(formatJson(input.value)))}
          />
        }
      />
      <View style={styles.editor}>
        <CodeEditor
          isJson
          label={t('label')}
          placeholder={PLACEHOLDER}
          text={input.value}
          onChangeText={input.onChange}
          errorLineNumber={shownError?.line}
        />
        {shownError && <FieldError message={describeJsonError(shownError)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 0, marginTop: -spacing.sm },
  editor: { gap: spacing.sm },
});
