import { useTranslation } from 'react-i18next';
import type { ErrorInfo } from '../../../lib/errors';
import type { DocumentDraft } from '../../../lib/values/documentDraft';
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
}

/** Errors are shown here, so that they stay in view however long the text is. */
export function SaveBar({
  draft,
  canWrite,
  isSaving,
  saveError,
  onDiscard,
  onSave,
}: SaveBarProps) {
  const { t } = useTranslation();
  const draftError = draft?.jsonError
    ? describeJsonError(draft.jsonError)
    : draft && validateEscapes(draft.text);
  return (
    <BottomBar>
      {saveError && <ErrorNotice error={saveError} />}
      {draftError && <FieldError message={draftError} />}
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
