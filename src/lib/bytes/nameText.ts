import { asBytes, type ByteString, encodeUtf8 } from './byteString';
import {
  escapeBytes,
  findCharacterBoundary,
  toEditableText,
  truncateBytes,
} from './escapedText';
import { formatHex } from './hex';

const DEFAULT_MAX_BYTE_COUNT = 200;

/** Text that would be taken for the escaped form of another name. */
const ESCAPE_LOOKALIKE = /\\(?:x[\da-f]{2}|[nrt\\])/;
/** Spaces other than U+0020, and marks that have no width. */
const CONFUSABLE_CHARACTERS =
  /[\u00a0\u00ad\u2000-\u200a\u200e\u200f\u202f\u205f\u2060\u3000]/g;
const NEEDS_QUOTES = /^$|^[ "]| $/;
/** Hebrew, Arabic and the other scripts that are written from right to left. */
const RIGHT_TO_LEFT_RUN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+/g;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Writes each UTF-8 byte of `character` as `\xHH`. */
export function escapeCharacter(character: string): string {
  return encodeUtf8(character).replace(
    /[^]/g,
    (byte) => `\\x${formatHex(byte.charCodeAt(0))}`,
  );
}

function escapeName(name: ByteString): string {
  const { text, isEscaped } = toEditableText(name);
  const isAmbiguous =
    ESCAPE_LOOKALIKE.test(text) || text.search(CONFUSABLE_CHARACTERS) >= 0;
  if (!isEscaped && !isAmbiguous) return text;
  return escapeBytes(name).replace(CONFUSABLE_CHARACTERS, escapeCharacter);
}

function shortenName(name: ByteString, maxByteCount: number): string {
  if (name.length <= maxByteCount) return escapeName(name);
  const halfByteCount = Math.floor(maxByteCount / 2);
  const head = truncateBytes(name, halfByteCount);
  const tailOffset = findCharacterBoundary(name, name.length - halfByteCount);
  return `${escapeName(head)}…${escapeName(asBytes(name.slice(tailOffset)))}`;
}

/**
 * One line for the name of a key, channel, group or consumer, such that names
 * that differ look different. An empty name, or one with outer spaces, is
 * quoted. A long one is shortened in its middle, at a cost that does not depend
 * on its length. For Copy, use `toExportText`.
 */
export function formatName(
  name: ByteString,
  maxByteCount = DEFAULT_MAX_BYTE_COUNT,
): string {
  const text = shortenName(name, maxByteCount);
  // Without the marks, a separator and digits after a right-to-left word are drawn before it.
  return (NEEDS_QUOTES.test(text) ? `"${text}"` : text).replace(
    RIGHT_TO_LEFT_RUN,
    `${LEFT_TO_RIGHT_MARK}$&${LEFT_TO_RIGHT_MARK}`,
  );
}
