import { type ByteString, encodeUtf8 } from '../bytes/byteString';
import { tryParseEditableText } from '../bytes/escapedText';
import { tokenizeCommandLine } from '../cli/tokenizeCommandLine';
import type { PatternRules } from '../patterns/PatternRules';
import { matchesGlob } from '../scan/matchesGlob';
import { getExactName, MATCH_ALL, parsePattern } from '../scan/pattern';
import { createRuleCheck, type ScanFilter } from '../scan/ScanFilter';

export interface KeyQuery extends ScanFilter {
  /** The pattern as typed. */
  text: string;
  /** Set if the pattern has no wildcard, in which case nothing is scanned. */
  exactName?: ByteString;
  /** The names to look up directly. */
  lookupNames: ByteString[];
}

/** A name as valkey-cli or a log prints it: in quotes, perhaps after an index such as `3)`. */
const QUOTED_NAME = /^\s*(?:\d+\)\s+)?["'`“‘](.*)["'`”’]\s*$/;

/** Returns the names that `text` stands for if it was pasted, as it is or with its quotes and escapes resolved. */
function listPastedNames(text: string): ByteString[] {
  const quotedName = QUOTED_NAME.exec(text)?.[1];
  const names = [
    encodeUtf8(text),
    encodeUtf8(text.trim()),
    tryParseEditableText({ text: text.trim(), isEscaped: true }),
  ];
  if (quotedName !== undefined) {
    const [token] = tokenizeCommandLine(`"${quotedName}"`);
    names.push(encodeUtf8(quotedName), token?.fault ? undefined : token?.bytes);
  }
  return names.filter((name) => name !== undefined);
}

/** Blank `text` matches every key. */
export function createKeyQuery(
  text: string,
  type?: string,
  rules?: PatternRules,
): KeyQuery {
  const pattern = parsePattern(text);
  if (pattern === '') {
    return { text: MATCH_ALL, pattern: MATCH_ALL, type, lookupNames: [] };
  }
  if (rules || pattern === MATCH_ALL) {
    return { text, pattern, type, rules, lookupNames: [] };
  }
  // A name such as `a[1]` does not match itself as a pattern, and SCAN may be denied.
  const exactName = getExactName(pattern);
  const names = [...(exactName ? [exactName] : []), ...listPastedNames(text)];
  return { text, pattern, type, exactName, lookupNames: [...new Set(names)] };
}

export function matchesQueryName(query: KeyQuery, name: ByteString): boolean {
  return (
    query.lookupNames.includes(name) ||
    (matchesGlob(query.pattern, name) && createRuleCheck(query)(name))
  );
}
