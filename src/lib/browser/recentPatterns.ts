import * as v from 'valibot';
import { MATCH_ALL, parsePattern } from '../scan/pattern';
import { getConnectionDocumentKey } from '../storage/connectionDocuments';
import type { DocumentFormat } from '../storage/DocumentStore';

export const MAX_RECENT_PATTERN_COUNT = 10;

/** The document holds pattern texts, newest first. */
export function getRecentPatternsFormat(
  connectionId: string,
): DocumentFormat<string[]> {
  return {
    key: getConnectionDocumentKey('recentPatterns', connectionId),
    version: 1,
    schema: v.array(v.string()),
  };
}

/** Returns `patterns` itself if `text` matches every key. */
export function addRecentPattern(patterns: string[], text: string): string[] {
  const pattern = parsePattern(text);
  if (pattern === '' || pattern === MATCH_ALL) return patterns;
  const others = patterns.filter((other) => parsePattern(other) !== pattern);
  return [text, ...others].slice(0, MAX_RECENT_PATTERN_COUNT);
}
