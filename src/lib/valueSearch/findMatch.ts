import { type ByteString, decodeUtf8 } from '../bytes/byteString';
import { decodeToText } from '../decoders/decodeToText';
import { escapeRegExp } from '../escapeRegExp';
import type { Task } from '../task';

/** A value that decodes to more is searched only this far. */
const MAX_DECODED_BYTE_COUNT = 4 * 1024 * 1024;
const LENGTH_BEFORE = 24;
const LENGTH_AFTER = 60;
/** Line breaks, control characters and bytes that are not UTF-8. */
const UNPRINTABLE_RUN = /[^!-~\u00a1-\ufffc]+/g;

/** The first occurrence in a value, with the text around it. */
export interface MatchContext {
  before: string;
  match: string;
  after: string;
  /** True if it was found only after decompressing or deserializing. */
  isDecoded: boolean;
}

/** The expression matches `text` literally, in any letter case. */
export function createTextExpression(text: string): RegExp {
  return new RegExp(escapeRegExp(text), 'i');
}

function findInText(bytes: ByteString, expression: RegExp, isDecoded: boolean) {
  const text = decodeUtf8(bytes);
  const result = expression.exec(text);
  if (result === null) return undefined;
  const { index, 0: match } = result;
  const endIndex = index + match.length;
  const cutText = (start: number, end: number) =>
    text.slice(Math.max(0, start), end).replace(UNPRINTABLE_RUN, ' ');
  const before = cutText(index - LENGTH_BEFORE, index);
  const after = cutText(endIndex, endIndex + LENGTH_AFTER);
  return {
    before: index > LENGTH_BEFORE ? `…${before}` : before,
    match,
    after: text.length > endIndex + LENGTH_AFTER ? `${after}…` : after,
    isDecoded,
  };
}

/** Searches what the viewer shows of `bytes`, and then `bytes` itself. `truncated` means that there is no match as far as it could be decoded. */
export function* findMatch(
  bytes: ByteString,
  expression: RegExp,
): Task<MatchContext | 'truncated' | undefined> {
  const text = yield* decodeToText(bytes, MAX_DECODED_BYTE_COUNT);
  const isDecoded = text !== bytes;
  const context =
    findInText(text, expression, isDecoded) ??
    (isDecoded ? findInText(bytes, expression, false) : undefined);
  // Truncation stops at a character boundary, up to 3 bytes early.
  const isTruncated = text.length >= MAX_DECODED_BYTE_COUNT - 3;
  return context ?? (isTruncated ? 'truncated' : undefined);
}
