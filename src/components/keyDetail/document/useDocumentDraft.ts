import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditableText } from '../../../lib/bytes/escapedText';
import {
  createDraft,
  createDraftOrigin,
  createTypedDraft,
  type DocumentDraft,
  type DraftMode,
  reformatDraft,
} from '../../../lib/values/documentDraft';
import type { DocumentValue } from '../../../lib/values/DocumentValue';
import { showErrorToast, showToast } from '../../ui';

export type DocumentDraftState = ReturnType<typeof useDocumentDraft>;

type TypedDraft = DocumentDraft & { typedMode?: DraftMode };

/**
 * The text being edited. A changed draft keeps its base when `latestValue`
 * changes. An unchanged one is replaced only by a value that arrives after it.
 */
export function useDocumentDraft(
  latestValue: DocumentValue,
  isJsonKey: boolean,
) {
  const { t } = useTranslation(['value', 'common']);
  const [stored, setStored] = useState<{
    draft?: TypedDraft;
    latestValue: DocumentValue;
  }>();
  const [isFormatted, setIsFormatted] = useState(isJsonKey);
  // Set by the `\x` switch. It outlives a draft, so that a refresh cannot reset it.
  const [prefersEscapes, setPrefersEscapes] = useState(false);
  const draft =
    stored?.draft?.isChanged || stored?.latestValue === latestValue
      ? stored.draft
      : undefined;
  const base = draft?.base ?? latestValue;
  const setDraft = (nextDraft: TypedDraft | undefined) =>
    setStored({ draft: nextDraft, latestValue });

  // Once the editor is gone, its Undo has nowhere to put the draft.
  const hideUndo = useRef<() => void>(undefined);
  useEffect(() => () => hideUndo.current?.(), []);

  function getMode(isShownFormatted: boolean): DraftMode {
    if (isJsonKey) return 'json';
    return isShownFormatted ? 'formattedText' : 'text';
  }

  function changeText(text: EditableText, isBaseJson: boolean) {
    const mode = getMode(isFormatted && isBaseJson);
    const origin = draft ?? createDraftOrigin(base);
    setDraft({ ...createTypedDraft(origin, text, mode), typedMode: mode });
    setPrefersEscapes(text.isEscaped);
  }

  /** Returns the draft after any validation that typing put off, and shows its error. */
  function validateDraft(): DocumentDraft | undefined {
    if (!draft?.typedMode || draft.bytes !== undefined) return draft;
    const { text, typedMode } = draft;
    const validated = { ...createDraft(draft, text, typedMode), typedMode };
    setDraft(validated);
    return validated;
  }

  function changeFormat(shouldFormat: boolean) {
    try {
      const validated = validateDraft();
      setDraft(
        validated?.isChanged
          ? reformatDraft(validated, shouldFormat, getMode(shouldFormat))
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
    hideUndo.current = showToast({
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
    prefersEscapes,
    /** False once typing may have disturbed the indentation. */
    isIndented: isFormatted && !draft?.typedMode,
    changeText,
    validateDraft,
    changeFormat,
    discardDraft,
    clearDraft: () => setDraft(undefined),
  };
}
