import { asBytes, type ByteString, encodeUtf8 } from '../bytes/byteString';
import { escapeBytes, unescapeText } from '../bytes/escapedText';

export const MATCH_ALL = asBytes('*');

const GLOB_SPECIAL = /[*?[\]\\]/g;
const OUTER_WHITESPACE = /^[ \t\r\n]+|[ \t\r\n]+$/g;
/** A byte escape, a glob escape, or a backslash that starts neither. */
const BACKSLASH_SEQUENCE = /(\\(?:x[\da-fA-F]{2}|[nrt]))|(\\[*?[\]\\^-])|\\/g;
const GLOB_ESCAPE = /\\([^])/g;

/** Returns the glob that matches only `bytes`. */
export function escapeGlob(bytes: ByteString): ByteString {
  return asBytes(bytes.replace(GLOB_SPECIAL, '\\$&'));
}

/**
 * Turns typed text into the argument of MATCH. Outer whitespace is dropped, so
 * blank text gives empty bytes. `\xHH`, `\n`, `\r` and `\t` stand for one
 * literal byte, glob escapes such as `\*` are kept, and any other backslash is
 * literal.
 */
export function parsePattern(text: string): ByteString {
  const bytes = encodeUtf8(text.replace(OUTER_WHITESPACE, ''));
  return asBytes(
    bytes.replace(
      BACKSLASH_SEQUENCE,
      (_match, byteEscape?: string, globEscape?: string) =>
        byteEscape
          ? escapeGlob(unescapeText(byteEscape))
          : (globEscape ?? '\\\\'),
    ),
  );
}

/** Returns the text that `parsePattern` turns into a glob for all keys that start with `prefix`. */
export function formatPrefixPattern(prefix: ByteString): string {
  const literalText = escapeBytes(prefix)
    .replace(/[*?[\]]/g, '\\$&')
    .replace(/^ /, '\\x20');
  return `${literalText}*`;
}

/** Returns the only name that `pattern` can match, or undefined if it has a wildcard. */
export function getExactName(pattern: ByteString): ByteString | undefined {
  const hasWildcard = /[*?[]/.test(pattern.replace(GLOB_ESCAPE, ''));
  return hasWildcard ? undefined : asBytes(pattern.replace(GLOB_ESCAPE, '$1'));
}
