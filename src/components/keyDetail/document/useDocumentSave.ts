import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import {
  createCompleteValue,
  type DocumentValue,
  getChangedDocument,
  isPartialValue,
} from '../../../lib/values/DocumentValue';
import { createJsonEdit } from '../../../lib/values/jsonValue';
import { createStringEdit } from '../../../lib/values/stringValue';
import { markCode, showToast } from '../../ui';
import { useCheckedSave } from '../../write/useCheckedSave';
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
  const { runSave, isPending, error, clearError } = useCheckedSave();
  const createEdit = isJsonKey ? createJsonEdit : createStringEdit;

  async function saveDraft() {
    const draft = draftState.validateDraft();
    if (draft?.bytes === undefined || !draft.isChanged) return;
    const { bytes } = draft;
    Keyboard.dismiss();
    const outcome = await runSave({
      request: {
        title: t('editor.confirmTitle'),
        message: t('editor.confirmMessage', {
          key: markCode(toPreviewText(keyName)),
        }),
        confirmLabel: t('common:save'),
      },
      expectedValue: draft.base,
      createEdit: (expectedValue) => createEdit(keyName, expectedValue, bytes),
      getRemoteValue: getChangedDocument,
      isSaved: (remoteValue) =>
        remoteValue.bytes === bytes && !isPartialValue(remoteValue),
      localBytes: bytes,
      getRemoteBytes: (remoteValue) => remoteValue.bytes,
    });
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
