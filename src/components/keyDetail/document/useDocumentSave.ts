import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ByteString } from '../../../lib/bytes/byteString';
import {
  createCompleteValue,
  type DocumentValue,
} from '../../../lib/values/DocumentValue';
import { showToast } from '../../ui';
import { useCheckedSave } from '../../write/useCheckedSave';
import { createDocumentSave } from './createDocumentSave';
import type { DocumentDraftState } from './useDocumentDraft';

interface DocumentSaveOptions {
  keyName: ByteString;
  isJsonKey: boolean;
  draftState: DocumentDraftState;
  setLatestValue: (value: DocumentValue) => void;
}

export function useDocumentSave({
  keyName,
  isJsonKey,
  draftState,
  setLatestValue,
}: DocumentSaveOptions) {
  const { t } = useTranslation('value');
  const { runSave, isPending, error, clearError } = useCheckedSave();

  async function saveDraft() {
    const draft = draftState.validateDraft();
    if (draft?.bytes === undefined || !draft.isChanged) return;
    const { bytes } = draft;
    Keyboard.dismiss();
    const outcome = await runSave(
      createDocumentSave(keyName, isJsonKey, draft.base, bytes),
    );
    if (outcome.status === 'applied') {
      setLatestValue(createCompleteValue(bytes));
      draftState.clearDraft();
      showToast({ message: t('editor.saved') });
    } else if (outcome.status === 'discarded') {
      setLatestValue(outcome.remoteValue);
      draftState.discardDraft(outcome.remoteValue);
    }
  }

  return { saveDraft, isPending, error, clearError };
}
