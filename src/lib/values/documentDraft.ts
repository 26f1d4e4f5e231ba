import { type ByteString, decodeUtf8 } from '../bytes/byteString';
import {
  type EditableText,
  toEditableText,
  tryParseEditableText,
} from '../bytes/escapedText';
import { AppError } from '../errors';
import { formatJson, minifyJson } from '../json/formatJson';
import { findJsonError, type JsonError } from '../json/validateJson';
import { runTask } from '../task';
import type { DocumentValue } from './DocumentValue';
import {
  MAX_EDITABLE_BYTE_COUNT,
  MAX_LIVE_VALIDATED_LENGTH,
} from './stringLimits';

/**
 * `text`: a string, as stored. `formattedText`: a string of JSON, shown
 * indented. `json`: a JSON key, whose whitespace the server does not keep.
 */
export type DraftMode = 'text' | 'formattedText' | 'json';

export interface DocumentDraft {
  /** The value that the edit started from. */
  base: DocumentValue;
  text: EditableText;
  /** What a save writes. Undefined while `text` is invalid or not yet validated. */
  bytes?: ByteString;
  jsonError?: JsonError;
  /** False if a save would write nothing new. */
  isChanged: boolean;
}

function toDraftText(bytes: ByteString): EditableText {
  return toEditableText(bytes, { isMultiline: true });
}

/** Returns undefined if the text for `bytes` is too long for a text field. */
export function tryCreateDraftText(
  bytes: ByteString,
): EditableText | undefined {
  if (bytes.length > MAX_EDITABLE_BYTE_COUNT) return undefined;
  const draftText = toDraftText(bytes);
  return draftText.text.length > MAX_EDITABLE_BYTE_COUNT
    ? undefined
    : draftText;
}

/** Like `createDraft`, but leaves long JSON unparsed, and so without `bytes`. */
export function createTypedDraft(
  base: DocumentValue,
  text: EditableText,
  mode: DraftMode,
): DocumentDraft {
  return mode !== 'text' && text.text.length > MAX_LIVE_VALIDATED_LENGTH
    ? { base, text, isChanged: true }
    : createDraft(base, text, mode);
}

export function createDraft(
  base: DocumentValue,
  text: EditableText,
  mode: DraftMode,
): DocumentDraft {
  const typedBytes = tryParseEditableText(text);
  if (typedBytes === undefined) return { base, text, isChanged: true };
  const jsonError =
    mode === 'text' ? undefined : findJsonError(decodeUtf8(typedBytes));
  if (jsonError) return { base, text, jsonError, isChanged: true };

  const bytes = mode === 'json' ? runTask(minifyJson(typedBytes)) : typedBytes;
  const isChanged =
    bytes !== base.bytes &&
    !(mode === 'formattedText' && bytes === formatIfValid(base.bytes));
  return { base, text, bytes, isChanged };
}

/**
 * Returns `draft` indented or not. A string is minified only if it was stored
 * that way. Throws `value.invalidDraft`, `value.formatTooLarge` or
 * `value.draftTooLarge`.
 */
export function reformatDraft(
  draft: DocumentDraft,
  isFormatted: boolean,
  mode: DraftMode,
): DocumentDraft {
  const { base, text } = draft;
  let bytes = tryParseEditableText(text);
  if (bytes === undefined || !isValidJson(bytes)) {
    if (mode === 'text') return createDraft(base, text, mode);
    throw new AppError('value.invalidDraft', 'The draft is not valid JSON');
  }
  if (isFormatted) bytes = runTask(formatJson(bytes));
  else if (isMinified(base.bytes)) bytes = runTask(minifyJson(bytes));
  const newText = tryCreateDraftText(bytes);
  if (newText === undefined) {
    throw new AppError(
      'value.draftTooLarge',
      `The reformatted draft exceeds ${MAX_EDITABLE_BYTE_COUNT} characters`,
    );
  }
  return createDraft(base, newText, mode);
}

function isValidJson(bytes: ByteString): boolean {
  return findJsonError(bytes) === undefined;
}

function formatIfValid(bytes: ByteString): ByteString {
  return isValidJson(bytes) ? runTask(formatJson(bytes)) : bytes;
}

function isMinified(bytes: ByteString): boolean {
  return isValidJson(bytes) && runTask(minifyJson(bytes)) === bytes;
}
