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

/**
 * `text`: a string, as stored. `formattedText`: a string of JSON, shown
 * indented. `json`: a JSON key, whose whitespace the server does not keep.
 */
export type DraftMode = 'text' | 'formattedText' | 'json';

export interface DocumentDraft {
  /** The value that the edit started from. */
  base: DocumentValue;
  text: EditableText;
  /** What a save writes. Undefined while `text` is invalid. */
  bytes?: ByteString;
  jsonError?: JsonError;
  /** False if a save would write nothing new. */
  isChanged: boolean;
}

export function toDraftText(bytes: ByteString): EditableText {
  return toEditableText(bytes, { isMultiline: true });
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
 * that way. Throws `value.invalidDraft` or `value.formatTooLarge`.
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
  return createDraft(base, toDraftText(bytes), mode);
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
