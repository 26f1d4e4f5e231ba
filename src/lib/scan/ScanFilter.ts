import type { ByteString } from '../bytes/byteString';
import { createClassifier, type PatternRules } from '../patterns/PatternRules';
import { matchesGlob } from './matchesGlob';
import { MATCH_ALL } from './pattern';

/** The keys that a scan covers. It is plain data, so it can be a route parameter or Redux state. */
export interface ScanFilter {
  pattern: ByteString;
  /** A type name as TYPE returns it. */
  type?: string;
  /** If set, `pattern` is a row of an analysis, and its matches that are not in that row are left out. */
  rules?: PatternRules;
}

export function isUnfiltered({ pattern, type, rules }: ScanFilter): boolean {
  return pattern === MATCH_ALL && type === undefined && rules === undefined;
}

/** The returned function applies the part of `filter` that the server cannot. */
export function createRuleCheck({
  pattern,
  rules,
}: ScanFilter): (name: ByteString) => boolean {
  if (rules === undefined) return () => true;
  const classifyName = createClassifier(rules);
  const { scope } = rules;
  return (name) =>
    (scope === undefined || matchesGlob(scope, name)) &&
    classifyName(name) === pattern;
}
