import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyEdit } from '../../../hooks/useKeyEdit';
import type { WriteRequest } from '../../../hooks/useWriteGuard';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { createOverwrite } from '../../../lib/keys/createOverwrite';
import {
  createCompleteValue,
  type DocumentValue,
  getChangedDocument,
  isPartialValue,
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
  const confirmation: WriteRequest = {
    title: t('editor.confirmTitle'),
    message: t('editor.confirmMessage', {
      key: markCode(toPreviewText(keyName)),
    }),
    confirmLabel: t('common:save'),
  };

  /** `conflictCount` is how often the user has chosen the draft over a newer value. */
  async function saveBytes(
    bytes: ByteString,
    seen: DocumentValue,
    conflictCount: number,
  ): Promise<void> {
    const createSave = (expected: DocumentValue) =>
      createEdit(keyName, expected, bytes);
    const outcome = await runEdit(
      conflictCount > 1
        ? createOverwrite(createSave, seen, getChangedDocument)
        : createSave(seen),
      conflictCount === 0 ? confirmation : null,
    );
    if (outcome.status === 'saved') return finishSave(bytes);
    const current =
      outcome.status === 'failed' && getChangedDocument(outcome.error);
    if (!current) return;

    clearError();
    // The server already holds the draft, as after a save whose reply was lost.
    if (current.bytes === bytes && !isPartialValue(current)) {
      return finishSave(bytes);
    }
    const choice = await resolveConflict({
      mine: bytes,
      theirs: current.bytes,
      isRepeated: conflictCount > 0,
    });
    if (choice === 'mine') await saveBytes(bytes, current, conflictCount + 1);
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
    const draft = draftState.validateDraft();
    if (draft?.bytes === undefined || !draft.isChanged) return;
    Keyboard.dismiss();
    await saveBytes(draft.bytes, draft.base, 0);
  }

  return { saveDraft, isPending, error, clearError };
}
