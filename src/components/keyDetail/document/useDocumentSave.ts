import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyEdit } from '../../../hooks/useKeyEdit';
import type { WriteRequest } from '../../../hooks/useWriteGuard';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import {
  createCompleteValue,
  DocumentConflictError,
  type DocumentValue,
} from '../../../lib/values/DocumentValue';
import { createJsonEdit } from '../../../lib/values/jsonValue';
import { createStringEdit } from '../../../lib/values/stringValue';
import { markCode, showToast } from '../../ui';
import { useConflictResolver } from '../../value/useConflictResolver';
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
  const { t } = useTranslation(['value', 'common']);
  const { runEdit, isPending, error, clearError } = useKeyEdit();
  const resolveConflict = useConflictResolver();
  const createEdit = isJsonKey ? createJsonEdit : createStringEdit;

  async function saveBytes(
    bytes: ByteString,
    expected: DocumentValue,
    confirmation: WriteRequest | null,
  ): Promise<void> {
    const outcome = await runEdit(
      createEdit(keyName, expected, bytes),
      confirmation,
    );
    if (outcome.status === 'saved') return finishSave(bytes);
    if (
      outcome.status === 'failed' &&
      outcome.error instanceof DocumentConflictError
    ) {
      await handleConflict(bytes, outcome.error.current);
    }
  }

  async function handleConflict(bytes: ByteString, current: DocumentValue) {
    clearError();
    // The server already holds the draft, as after a save whose reply was lost.
    if (current.bytes === bytes) return finishSave(bytes);
    const choice = await resolveConflict({
      mine: bytes,
      theirs: current.bytes,
    });
    if (choice === 'mine') await saveBytes(bytes, current, null);
    if (choice === 'theirs') {
      setLatestValue(current);
      draftState.discardDraft(current);
    }
  }

  function finishSave(bytes: ByteString) {
    setLatestValue(createCompleteValue(bytes));
    draftState.clearDraft();
    showToast({ message: t('editor.saved') });
  }

  async function saveDraft() {
    const { draft } = draftState;
    if (draft?.bytes === undefined || !draft.isChanged) return;
    Keyboard.dismiss();
    await saveBytes(draft.bytes, draft.base, {
      title: t('editor.confirmTitle'),
      message: t('editor.confirmMessage', {
        key: markCode(toPreviewText(keyName)),
      }),
      confirmLabel: t('common:save'),
    });
  }

  return { saveDraft, isPending, error, clearError };
}
