import type { ByteString } from '../bytes/byteString';
import { isReadableText } from '../bytes/escapedText';
import { createSeparatorSource } from '../scan/separators';
import { WILDCARD } from './segmentShape';

/** The rest of a longer or deeper name is variable. */
const MAX_NAME_LENGTH = 256;
const MAX_SEGMENT_COUNT = 12;

/** These separate segments whatever the connection's separators are. Braces enclose a hash tag. */
const COMMON_SEPARATOR = '[:|{}]';
/** For a name that has none of the others. */
const PUNCTUATION = /([/._ #@=,;-]+)/;

/** IDs that contain separators: UUIDs, and dates with an optional time. */
const COMPOUND_ID =
  /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\d{4}-\d\d-\d\d(?:T\d\d(?::?\d\d){0,2}(?:\.\d+)?(?:Z|\+\d\d:?\d\d)?)?/gi;
/** From the word with the first byte that is not printable to the segment with the last. */
const BINARY_ID = /[^:|/._-]*[^ -~](?:[^]*[^ -~])?[^:|}]*/;
const UNPRINTABLE_BYTE = /[^ -~]/;

function replaceCompoundIds(name: ByteString): string {
  let text = name.slice(0, MAX_NAME_LENGTH);
  if (UNPRINTABLE_BYTE.test(text) && !isReadableText(name)) {
    text = text.replace(BINARY_ID, WILDCARD);
  }
  if (text.includes('-')) text = text.replace(COMPOUND_ID, WILDCARD);
  return name.length > MAX_NAME_LENGTH ? text + WILDCARD : text;
}

/**
 * The returned function splits a name into segments, at even indexes, and the
 * separators between them. Its cost is bounded, however long the name is.
 */
export function createSegmenter(
  separators: readonly ByteString[],
): (name: ByteString) => string[] {
  const sources = [createSeparatorSource(separators), COMMON_SEPARATOR];
  const separator = new RegExp(`((?:${sources.join('|')})+)`);
  return (name) => {
    const text = replaceCompoundIds(name);
    let parts = text.split(separator);
    if (parts.length === 1) parts = text.split(PUNCTUATION);
    return parts.length < 2 * MAX_SEGMENT_COUNT
      ? parts
      : [...parts.slice(0, 2 * MAX_SEGMENT_COUNT - 2), WILDCARD];
  };
}
