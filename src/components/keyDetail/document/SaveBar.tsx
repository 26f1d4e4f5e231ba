import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ErrorInfo } from '../../../lib/errors';
import type { JsonError } from '../../../lib/json/validateJson';
import type { DocumentDraft } from '../../../lib/values/documentDraft';
import { spacing } from '../../../theme';
import {
  BottomBar,
  Button,
  ButtonRow,
  ErrorNotice,
  FieldError,
} from '../../ui';
import { describeJsonError } from '../../value/describeJsonError';
import { validateEscapes } from '../../value/EscapeToggle';

interface SaveBarProps {
  draft: DocumentDraft | undefined;
  canWrite: boolean;
  isSaving: boolean;
  saveError: ErrorInfo | undefined;
  onDiscard: () => void;
  onSave: () => unknown;
  /** Defined while the editor is shown. */
  onShowError?: (error: JsonError) => void;
}

/** Errors are shown here, so that they stay in view however long the text is. */
export function SaveBar({
  draft,
  canWrite,
  isSaving,
  saveError,
  onDiscard,
  onSave,
  onShowError,
}: SaveBarProps) {
  const { t } = useTranslation(['common', 'value']);
  const jsonError = draft?.jsonError;
  const draftError = jsonError
    ? describeJsonError(jsonError)
    : draft && validateEscapes(draft.text);
  return (
    <BottomBar>
      {saveError && <ErrorNotice error={saveError} />}
      {draftError && (
        <View style={styles.errorRow}>
          <View style={styles.error}>
            <FieldError message={draftError} />
          </View>
          {jsonError && onShowError && (
            <Button
              variant="link"
              label={t('value:json.goToError')}
              onPress={() => onShowError(jsonError)}
            />
          )}
        </View>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('discard')}
          isDisabled={!draft?.isChanged || isSaving}
          onPress={onDiscard}
        />
        <Button
          label={t('save')}
          isDisabled={!draft?.isChanged || !!draftError || !canWrite}
          isLoading={isSaving}
          onPress={onSave}
        />
      </ButtonRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  error: { flex: 1 },
});
