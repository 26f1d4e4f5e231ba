import { useTranslation } from 'react-i18next';
import type { ErrorInfo } from '../../../lib/errors';
import type { JsonError } from '../../../lib/json/validateJson';
import type { DocumentDraft } from '../../../lib/values/documentDraft';
import {
  BottomBar,
  Button,
  ButtonRow,
  ErrorNotice,
  FieldError,
} from '../../ui';
import { validateEscapes } from '../../value/EscapeToggle';
import { JsonErrorRow } from '../../value/JsonErrorRow';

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
  const { t } = useTranslation();
  const jsonError = draft?.jsonError;
  const escapeError = draft && validateEscapes(draft.text);
  const isValid = !jsonError && !escapeError;
  return (
    <BottomBar>
      {saveError && <ErrorNotice error={saveError} />}
      {jsonError && <JsonErrorRow error={jsonError} onShow={onShowError} />}
      {escapeError && <FieldError message={escapeError} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('discard')}
          isDisabled={!draft?.isChanged || isSaving}
          onPress={onDiscard}
        />
        <Button
          label={t('save')}
          isDisabled={!draft?.isChanged || !isValid || !canWrite}
          isLoading={isSaving}
          onPress={onSave}
        />
      </ButtonRow>
    </BottomBar>
  );
}
