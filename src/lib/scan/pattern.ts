import { asBytes, type ByteString, encodeUtf8 } from '../bytes/byteString';
import { escapeBytes, unescapeText } from '../bytes/escapedText';
import { escapeCharacter } from '../bytes/nameText';

export const MATCH_ALL = asBytes('*');

const GLOB_SPECIAL = /[*?[\]\\]/g;
/** A byte escape, a glob escape, or a backslash that starts neither. */
const BACKSLASH_SEQUENCE = /(\\(?:x[\da-fA-F]{2}|[nrt]))|(\\[*?[\]\\^-])|\\/g;
const GLOB_ESCAPE = /\\([^])/g;
const ESCAPED_BYTE = /(\\[^])/;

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
  const bytes = encodeUtf8(text.trim());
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

/** Returns the text that `parsePattern` turns into `pattern`, whose only escapes are those of `escapeGlob`. */
export function formatPattern(pattern: ByteString): string {
  return pattern
    .split(ESCAPED_BYTE)
    .map((part, index) => (index % 2 === 0 ? escapeBytes(asBytes(part)) : part))
    .join('')
    .replace(/^\s|\s$/g, escapeCharacter);
}

/** Returns the text of the pattern for all keys that start with `prefix`. */
export function formatPrefixPattern(prefix: ByteString): string {
  return formatPattern(asBytes(`${escapeGlob(prefix)}*`));
}

/** Returns the only name that `pattern` can match, or undefined if it has a wildcard. */
export function getExactName(pattern: ByteString): ByteString | undefined {
  const hasWildcard = /[*?[]/.test(pattern.replace(GLOB_ESCAPE, ''));
  return hasWildcard ? undefined : asBytes(pattern.replace(GLOB_ESCAPE, '$1'));
}
