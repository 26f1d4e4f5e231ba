import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ByteString } from '../../../lib/bytes/byteString';
import {
  createCompleteValue,
  type DocumentValue,
} from '../../../lib/values/DocumentValue';
import type { ValueDisplay } from '../../value/useValueDisplay';
import { useChangeToast } from '../../write/useChangeToast';
import { useCheckedSave } from '../../write/useCheckedSave';
import { createDocumentSave } from './createDocumentSave';
import type { DocumentDraftState } from './useDocumentDraft';

interface DocumentSaveOptions {
  keyName: ByteString;
  display: ValueDisplay;
  draftState: DocumentDraftState;
  setLatestValue: (value: DocumentValue) => void;
}

export function useDocumentSave({
  keyName,
  display,
  draftState,
  setLatestValue,
}: DocumentSaveOptions) {
  const { t } = useTranslation('value');
  const { runSave, isPending, error, clearError } = useCheckedSave();
  const showChangeToast = useChangeToast();

  async function saveDraft() {
    const draft = draftState.validateDraft();
    if (draft?.bytes === undefined || !draft.isChanged) return;
    const { bytes } = draft;
    Keyboard.dismiss();
    const outcome = await runSave(
      createDocumentSave(keyName, display, draft.base, bytes),
    );
    if (outcome.status === 'applied') {
      setLatestValue(createCompleteValue(bytes));
      draftState.clearDraft();
      showChangeToast(outcome.change, { message: t('editor.saved') });
    } else if (outcome.status === 'discarded') {
      setLatestValue(outcome.remoteValue);
      draftState.discardDraft(outcome.remoteValue);
    }
  }

  return { saveDraft, isPending, error, clearError };
}
