import { type ByteString, decodeUtf8 } from '../bytes/byteString';
import {
  type EditableText,
  toEditableText,
  tryParseEditableText,
} from '../bytes/escapedText';
import { AppError } from '../errors';
import { formatJson, minifyJson } from '../json/formatJson';
import { restoreWhitespace } from '../json/restoreWhitespace';
import { findJsonError, type JsonError } from '../json/validateJson';
import { runTask } from '../task';
import type { DocumentValue } from './DocumentValue';
import {
  MAX_EDITABLE_BYTE_COUNT,
  MAX_LIVE_VALIDATED_LENGTH,
} from './stringLimits';

/**
 * `text`: a string, as stored. `formattedText`: a string of JSON, shown
 * indented but saved with its own whitespace. `json`: a JSON key, whose whitespace the server does not keep.
 */
export type DraftMode = 'text' | 'formattedText' | 'json';

export interface DocumentDraft {
  /** The value that the edit started from. */
  base: DocumentValue;
  /** The JSON whose whitespace a `formattedText` draft is saved with. */
  unformatted: ByteString;
  text: EditableText;
  /** What a save writes. Undefined while `text` is invalid or not yet validated. */
  bytes?: ByteString;
  jsonError?: JsonError;
  /** False if a save would write nothing new. */
  isChanged: boolean;
}

type DraftOrigin = Pick<DocumentDraft, 'base' | 'unformatted'>;

export function createDraftOrigin(base: DocumentValue): DraftOrigin {
  return { base, unformatted: base.bytes };
}

/** Returns undefined if the text for `bytes` is too long for a text field. */
export function tryCreateDraftText(
  bytes: ByteString,
): EditableText | undefined {
  if (bytes.length > MAX_EDITABLE_BYTE_COUNT) return undefined;
  const draftText = toEditableText(bytes, { isMultiline: true });
  return draftText.text.length > MAX_EDITABLE_BYTE_COUNT
    ? undefined
    : draftText;
}

/** Like `createDraft`, but leaves long JSON unparsed, and so without `bytes`. */
export function createTypedDraft(
  { base, unformatted }: DraftOrigin,
  text: EditableText,
  mode: DraftMode,
): DocumentDraft {
  return mode !== 'text' && text.text.length > MAX_LIVE_VALIDATED_LENGTH
    ? { base, unformatted, text, isChanged: true }
    : createDraft({ base, unformatted }, text, mode);
}

export function createDraft(
  { base, unformatted }: DraftOrigin,
  text: EditableText,
  mode: DraftMode,
): DocumentDraft {
  const draft = { base, unformatted, text, isChanged: true };
  let bytes = tryParseEditableText(text);
  if (bytes === undefined) return draft;
  const jsonError =
    mode === 'text' ? undefined : findJsonError(decodeUtf8(bytes));
  if (jsonError) return { ...draft, jsonError };

  if (mode === 'json') bytes = runTask(minifyJson(bytes));
  if (mode === 'formattedText' && isValidJson(unformatted)) {
    bytes = restoreWhitespace(unformatted, bytes);
  }
  return { ...draft, bytes, isChanged: bytes !== base.bytes };
}

/**
 * Returns the validated `draft` indented, or as it would be saved. What a save
 * writes stays the same. Throws `value.invalidDraft`, `value.formatTooLarge`
 * or `value.draftTooLarge`.
 */
export function reformatDraft(
  draft: DocumentDraft,
  isFormatted: boolean,
  mode: DraftMode,
): DocumentDraft {
  const { base, bytes, text } = draft;
  if (bytes === undefined || !isValidJson(bytes)) {
    if (mode === 'text') return createDraft(draft, text, mode);
    throw new AppError('value.invalidDraft', 'The draft is not valid JSON');
  }
  const newText = tryCreateDraftText(
    isFormatted ? runTask(formatJson(bytes)) : bytes,
  );
  if (newText === undefined) {
    throw new AppError(
      'value.draftTooLarge',
      `The reformatted draft exceeds ${MAX_EDITABLE_BYTE_COUNT} characters`,
    );
  }
  return createDraft({ base, unformatted: bytes }, newText, mode);
}

function isValidJson(bytes: ByteString): boolean {
  return findJsonError(bytes) === undefined;
}
