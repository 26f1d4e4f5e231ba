import { type ByteString, encodeUtf8 } from '../bytes/byteString';
import type { Connection } from '../connection/Connection';
import { escapeRegExp } from '../escapeRegExp';

export function getSeparatorBytes({
  separators,
}: Pick<Connection, 'separators'>): ByteString[] {
  return separators.map(encodeUtf8);
}

/** Returns a regular expression's source that matches the longest of `separators`, and nothing if there is none. */
export function createSeparatorSource(
  separators: readonly ByteString[],
): string {
  const alternatives = [...separators]
    .sort((first, second) => second.length - first.length)
    .map(escapeRegExp);
  return alternatives.join('|') || '(?!)';
}
