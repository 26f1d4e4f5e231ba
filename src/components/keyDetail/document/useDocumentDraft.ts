import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditableText } from '../../../lib/bytes/escapedText';
import {
  createDraft,
  createTypedDraft,
  type DocumentDraft,
  type DraftMode,
  reformatDraft,
} from '../../../lib/values/documentDraft';
import type { DocumentValue } from '../../../lib/values/DocumentValue';
import { showErrorToast, showToast } from '../../ui';

export type DocumentDraftState = ReturnType<typeof useDocumentDraft>;

/** The text being edited. A changed draft keeps its base when `latestValue` changes. */
export function useDocumentDraft(
  latestValue: DocumentValue,
  isJsonKey: boolean,
) {
  const { t } = useTranslation(['value', 'common']);
  const [storedDraft, setDraft] = useState<
    DocumentDraft & { typedMode?: DraftMode }
  >();
  const [isFormatted, setIsFormatted] = useState(isJsonKey);
  const draft =
    storedDraft?.isChanged || storedDraft?.base === latestValue
      ? storedDraft
      : undefined;
  const base = draft?.base ?? latestValue;

  function getMode(isShownFormatted: boolean): DraftMode {
    if (isJsonKey) return 'json';
    return isShownFormatted ? 'formattedText' : 'text';
  }

  function changeText(text: EditableText, isBaseJson: boolean) {
    const mode = getMode(isFormatted && isBaseJson);
    setDraft({ ...createTypedDraft(base, text, mode), typedMode: mode });
  }

  /** Returns the draft after any validation that typing put off, and shows its error. */
  function validateDraft(): DocumentDraft | undefined {
    if (!draft?.typedMode || draft.bytes !== undefined) return draft;
    const { text, typedMode } = draft;
    const validated = { ...createDraft(base, text, typedMode), typedMode };
    setDraft(validated);
    return validated;
  }

  function changeFormat(shouldFormat: boolean) {
    try {
      setDraft(
        draft?.isChanged
          ? reformatDraft(draft, shouldFormat, getMode(shouldFormat))
          : undefined,
      );
      setIsFormatted(shouldFormat);
    } catch (error) {
      showErrorToast(error);
    }
  }

  /** Undo brings the draft back, as an edit of `undoBase`. */
  function discardDraft(undoBase = base) {
    setDraft(undefined);
    if (!draft) return;
    showToast({
      tone: 'info',
      message: t('editor.discarded'),
      action: {
        label: t('common:undo'),
        onPress: () => setDraft({ ...draft, base: undoBase }),
      },
    });
  }

  return {
    base,
    draft,
    isFormatted,
    /** False once typing may have disturbed the indentation. */
    isIndented: isFormatted && !draft?.typedMode,
    changeText,
    validateDraft,
    changeFormat,
    discardDraft,
    clearDraft: () => setDraft(undefined),
  };
}
