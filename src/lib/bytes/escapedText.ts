import { AppError, hasErrorCode } from '../errors';
import type { Task } from '../task';
import { asBytes, type ByteString, decodeUtf8, encodeUtf8 } from './byteString';
import { formatHex } from './hex';

/** Text for an input field, and how to turn it back into bytes. */
export interface EditableText {
  text: string;
  isEscaped: boolean;
}

export const EMPTY_TEXT: EditableText = { text: '', isEscaped: false };

interface TextOptions {
  /** Leaves line feeds and tabs as they are. */
  isMultiline?: boolean;
}

/** A well-formed multi-byte UTF-8 sequence (RFC 3629, section 4), C1 controls aside. */
const UTF8_SEQUENCE = [
  '\\xc2[\\xa0-\\xbf]',
  '[\\xc3-\\xdf][\\x80-\\xbf]',
  '\\xe0[\\xa0-\\xbf][\\x80-\\xbf]',
  '[\\xe1-\\xec\\xee\\xef][\\x80-\\xbf]{2}',
  '\\xed[\\x80-\\x9f][\\x80-\\xbf]',
  '\\xf0[\\x90-\\xbf][\\x80-\\xbf]{2}',
  '[\\xf1-\\xf3][\\x80-\\xbf]{3}',
  '\\xf4[\\x80-\\x8f][\\x80-\\xbf]{2}',
].join('|');

/** Characters that hide or reorder text: zero-width space, line and paragraph separators, bidirectional controls, BOM. */
const INVISIBLE_SEQUENCE =
  '\\xe2\\x80[\\x8b\\xa8-\\xae]|\\xe2\\x81[\\xa6-\\xa9]|\\xef\\xbb\\xbf';

const READABLE_SEQUENCE = `(?!${INVISIBLE_SEQUENCE})(?:${UTF8_SEQUENCE})`;
const READABLE_SEQUENCES = new RegExp(READABLE_SEQUENCE, 'g');
const SEQUENCE_OR_SPECIAL_BYTE = new RegExp(
  `${READABLE_SEQUENCE}|[^\\x20-\\x5b\\x5d-\\x7e]`,
  'g',
);
const SEQUENCE_OR_UNREADABLE_BYTE = new RegExp(
  `${READABLE_SEQUENCE}|[^\\t\\n\\x20-\\x7e]`,
  'g',
);
const UTF8_SEQUENCES = new RegExp(`${UTF8_SEQUENCE}|\\xc2[\\x80-\\x9f]`, 'g');
const NON_ASCII_BYTE = /[\x80-\xff]/;
const CONTROL_BYTE = /[^\t\n\r\x20-\x7e\x80-\xff]/;
const UNPRINTABLE_BYTE = /[^\x20-\x7e]/;
const UNPRINTABLE_MULTILINE_BYTE = /[^\t\n\x20-\x7e]/;
const ESCAPE_SEQUENCE = /\\(x[\da-fA-F]{2}|[^]?)/g;

const ESCAPE_BY_BYTE: Record<string, string> = {
  '\\': '\\\\',
  '\n': '\\n',
  '\r': '\\r',
  '\t': '\\t',
};
const BYTE_BY_ESCAPE = new Map(
  Object.entries(ESCAPE_BY_BYTE).map(([byte, escape]) => [escape, byte]),
);

/** True if `bytes` is UTF-8 that a text field shows and returns unaltered. */
export function isPlainText(
  bytes: ByteString,
  { isMultiline = false }: TextOptions = {},
): boolean {
  const unprintable = isMultiline
    ? UNPRINTABLE_MULTILINE_BYTE
    : UNPRINTABLE_BYTE;
  return (
    !unprintable.test(bytes) ||
    !unprintable.test(bytes.replace(READABLE_SEQUENCES, ''))
  );
}

export function isUtf8(bytes: ByteString): boolean {
  return (
    !NON_ASCII_BYTE.test(bytes) ||
    !NON_ASCII_BYTE.test(bytes.replace(UTF8_SEQUENCES, ''))
  );
}

/** True if `bytes` is text, though a text field may alter its line ends or invisible characters. */
export function isReadableText(bytes: ByteString): boolean {
  return !CONTROL_BYTE.test(bytes) && isUtf8(bytes);
}

/** Keeps readable UTF-8 and writes every other byte as `\xHH`, `\n`, `\r`, `\t` or `\\`. */
export function escapeBytes(
  bytes: ByteString,
  { isMultiline = false }: TextOptions = {},
): string {
  const escaped = bytes.replace(SEQUENCE_OR_SPECIAL_BYTE, (match) =>
    isMultiline && (match === '\n' || match === '\t')
      ? match
      : escapeMatch(match),
  );
  return decodeUtf8(asBytes(escaped));
}

/**
 * Like `escapeBytes`, but leaves backslashes, tabs and line feeds. For showing
 * JSON, which has its own escapes and in which `\xHH` cannot occur.
 */
export function escapeUnreadableBytes(bytes: ByteString): string {
  return decodeUtf8(
    asBytes(bytes.replace(SEQUENCE_OR_UNREADABLE_BYTE, escapeMatch)),
  );
}

/** Escapes a single byte, and keeps a multi-byte sequence. */
function escapeMatch(match: string): string {
  if (match.length > 1) return match;
  const hex = formatHex(match.charCodeAt(0));
  return ESCAPE_BY_BYTE[match] ?? `\\x${hex}`;
}

/** The inverse of `escapeBytes`. Throws `common.invalidEscape`. */
export function unescapeText(text: string): ByteString {
  const unescaped = encodeUtf8(text).replace(
    ESCAPE_SEQUENCE,
    (match: string, body: string) => {
      if (body.length === 3) {
        return String.fromCharCode(parseInt(body.slice(1), 16));
      }
      const byte = BYTE_BY_ESCAPE.get(match);
      if (byte !== undefined) return byte;
      const sequence = decodeUtf8(asBytes(match));
      throw new AppError(
        'common.invalidEscape',
        `Invalid escape sequence ${sequence}`,
        { params: { sequence } },
      );
    },
  );
  return asBytes(unescaped);
}

export function toEditableText(
  bytes: ByteString,
  options?: TextOptions,
): EditableText {
  return isPlainText(bytes, options)
    ? { text: decodeUtf8(bytes), isEscaped: false }
    : { text: escapeBytes(bytes, options), isEscaped: true };
}

/** The inverse of `toEditableText`. Throws `common.invalidEscape`. */
export function parseEditableText({
  text,
  isEscaped,
}: EditableText): ByteString {
  return isEscaped ? unescapeText(text) : encodeUtf8(text);
}

/** Like `parseEditableText`, but returns undefined for an invalid escape. */
export function tryParseEditableText(
  editableText: EditableText,
): ByteString | undefined {
  try {
    return parseEditableText(editableText);
  } catch (error) {
    if (hasErrorCode(error, 'common.invalidEscape')) return undefined;
    throw error;
  }
}

/**
 * The same bytes in the other form, or undefined if they have no plain form or
 * an escape is invalid.
 */
export function toggleEscaping(
  editableText: EditableText,
  options?: TextOptions,
): EditableText | undefined {
  const bytes = tryParseEditableText(editableText);
  if (bytes === undefined) return undefined;
  if (!editableText.isEscaped) {
    return { text: escapeBytes(bytes, options), isEscaped: true };
  }
  const converted = toEditableText(bytes, options);
  return converted.isEscaped ? undefined : converted;
}

export function toDisplayText(
  bytes: ByteString,
  options?: TextOptions,
): string {
  return toEditableText(bytes, options).text;
}

/** For Copy and Share: the stored text itself. Only what a clipboard cannot hold is escaped. */
export function toExportText(bytes: ByteString): string {
  return isUtf8(bytes) && !bytes.includes('\0')
    ? decodeUtf8(bytes)
    : escapeBytes(bytes, { isMultiline: true });
}

/** The last offset up to `offset` that does not split a UTF-8 sequence. */
export function findCharacterBoundary(
  bytes: ByteString,
  offset: number,
): number {
  if (offset >= bytes.length) return bytes.length;
  const minimumOffset = Math.max(0, offset - 3);
  let boundary = offset;
  while (
    boundary > minimumOffset &&
    (bytes.charCodeAt(boundary) & 0xc0) === 0x80
  ) {
    boundary--;
  }
  return boundary;
}

const CHUNK_BYTE_COUNT = 16 * 1024;

/** True if `check` accepts each chunk of `bytes`. No chunk splits a UTF-8 sequence. */
export function* checkChunks(
  bytes: ByteString,
  check: (chunk: ByteString) => boolean,
): Task<boolean> {
  for (let start = 0; start < bytes.length;) {
    if (start > 0) yield;
    const end = findCharacterBoundary(bytes, start + CHUNK_BYTE_COUNT);
    if (!check(asBytes(bytes.slice(start, end)))) return false;
    start = end;
  }
  return true;
}

/** Cuts `bytes` to at most `maxByteCount` without splitting a UTF-8 sequence. */
export function truncateBytes(
  bytes: ByteString,
  maxByteCount: number,
): ByteString {
  return asBytes(bytes.slice(0, findCharacterBoundary(bytes, maxByteCount)));
}

/** One line for a list row. Its cost does not depend on the length of `bytes`. */
export function toPreviewText(bytes: ByteString, maxByteCount = 200): string {
  const preview = toDisplayText(truncateBytes(bytes, maxByteCount));
  return bytes.length > maxByteCount ? `${preview}…` : preview;
}
