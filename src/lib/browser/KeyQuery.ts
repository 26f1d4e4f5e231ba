import { type ByteString, encodeUtf8 } from '../bytes/byteString';
import { matchesGlob } from '../scan/matchesGlob';
import type { ScanFilter } from '../scan/NodeCursor';
import { getExactName, MATCH_ALL, parsePattern } from '../scan/pattern';

export interface KeyQuery extends ScanFilter {
  /** The pattern as typed. */
  text: string;
  /** Set if the pattern has no wildcard, in which case nothing is scanned. */
  exactName?: ByteString;
  /** The names to look up directly. */
  lookupNames: ByteString[];
}

/** Blank `text` matches every key. */
export function createKeyQuery(text: string, type?: string): KeyQuery {
  const pattern = parsePattern(text);
  if (pattern === '') {
    return { text: MATCH_ALL, pattern: MATCH_ALL, type, lookupNames: [] };
  }
  const exactName = getExactName(pattern);
  // A pasted name such as `a[1]` or `App\new` does not match itself as a pattern.
  const pastedNames = [text, text.trim()]
    .map(encodeUtf8)
    .filter((name) => !matchesGlob(pattern, name));
  const names = exactName ? [exactName, ...pastedNames] : pastedNames;
  return { text, pattern, type, exactName, lookupNames: [...new Set(names)] };
}

export function matchesQueryName(query: KeyQuery, name: ByteString): boolean {
  return query.lookupNames.includes(name) || matchesGlob(query.pattern, name);
}
