import * as v from 'valibot';
import { MATCH_ALL, parsePattern } from '../scan/pattern';
import { getConnectionDocumentKey } from '../storage/connectionDocuments';
import type { DocumentFormat, DocumentStore } from '../storage/DocumentStore';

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

export function loadRecentPatterns(
  documents: DocumentStore,
  connectionId: string,
): string[] {
  return documents.load(getRecentPatternsFormat(connectionId)) ?? [];
}

export function saveRecentPattern(
  documents: DocumentStore,
  connectionId: string,
  text: string,
): void {
  const patterns = loadRecentPatterns(documents, connectionId);
  const newPatterns = addRecentPattern(patterns, text);
  if (newPatterns === patterns) return;
  documents.save(getRecentPatternsFormat(connectionId), newPatterns);
}

export function clearRecentPatterns(
  documents: DocumentStore,
  connectionId: string,
): void {
  documents.save(getRecentPatternsFormat(connectionId), []);
}
