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

/** A name as valkey-cli or a log prints it: in quotes, perhaps after an index such as `3)`. */
const QUOTED_NAME = /^\s*(?:\d+\)\s+)?["'`“‘](.+)["'`”’]\s*$/;

/** Blank `text` matches every key. */
export function createKeyQuery(text: string, type?: string): KeyQuery {
  const pattern = parsePattern(text);
  if (pattern === '') {
    return { text: MATCH_ALL, pattern: MATCH_ALL, type, lookupNames: [] };
  }
  const exactName = getExactName(pattern);
  // A pasted name such as `a[1]` or `App\new` does not match itself as a pattern.
  const quotedName = QUOTED_NAME.exec(text)?.[1];
  const pastedNames = [text, text.trim(), quotedName ?? text]
    .map(encodeUtf8)
    .filter((name) => !matchesGlob(pattern, name));
  const names = exactName ? [exactName, ...pastedNames] : pastedNames;
  return { text, pattern, type, exactName, lookupNames: [...new Set(names)] };
}

export function matchesQueryName(query: KeyQuery, name: ByteString): boolean {
  return query.lookupNames.includes(name) || matchesGlob(query.pattern, name);
}
