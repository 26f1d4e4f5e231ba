import * as v from 'valibot';
import { getScannedFraction } from '../scan/NodeCursor';
import { getExactName } from '../scan/pattern';
import { getConnectionDocumentKey } from '../storage/connectionDocuments';
import type { DocumentFormat, DocumentStore } from '../storage/DocumentStore';
import type { AnalysisReport } from './analyzeKeyspace';
import { hasSizes } from './KeyStatistics';
import { addUsage, createUsage } from './usage';

export const MAX_SNAPSHOT_COUNT = 20;

const usageEntries = { keyCount: v.number(), byteCount: v.number() };

const snapshotSchema = v.object({
  /** Milliseconds since the epoch. */
  startedAt: v.number(),
  /** From `formatServerAddress`, since a connection can be edited to point to another server. */
  address: v.string(),
  dbIndex: v.number(),
  /** The glob that was analyzed. */
  pattern: v.string(),
  /** The share of the database that the figures describe. Below 1 for a sample. */
  fraction: v.number(),
  hasSizes: v.boolean(),
  total: v.object(usageEntries),
  /** Only those with a variable segment, so that no key's name is stored. */
  patterns: v.array(v.object({ glob: v.string(), ...usageEntries })),
  /** The sum of the rows that are one key each. */
  singleKeys: v.object(usageEntries),
  /** The most that a pattern missing from `patterns` can have had. */
  unlisted: v.object(usageEntries),
});

/** What is kept of an analysis. */
export type AnalysisSnapshot = v.InferOutput<typeof snapshotSchema>;

type Scope = Pick<
  AnalysisSnapshot,
  'startedAt' | 'address' | 'dbIndex' | 'pattern'
>;

/** The document holds the snapshots of all scopes, newest first. */
function getHistoryFormat(
  connectionId: string,
): DocumentFormat<AnalysisSnapshot[]> {
  return {
    key: getConnectionDocumentKey('analyses', connectionId),
    version: 1,
    schema: v.array(snapshotSchema),
  };
}

/** Returns undefined unless the report describes a known share of the whole database. */
export function createSnapshot(
  report: AnalysisReport,
  scope: Scope,
): AnalysisSnapshot | undefined {
  const { status, coverage, total, patterns, refusals } = report;
  const isSample = status === 'limitReached';
  const fraction = isSample ? getScannedFraction(coverage) : 1;
  const isPartial = coverage.unreachableNodes.length > 0 || refusals.type;
  if ((status !== 'finished' && !isSample) || !fraction || isPartial) {
    return undefined;
  }
  const smallest = patterns.largest.at(-1) ?? patterns.other;
  const singleKeys = createUsage();
  const variablePatterns: AnalysisSnapshot['patterns'] = [];
  for (const { glob, keyCount, byteCount } of patterns.largest) {
    if (getExactName(glob) === undefined) {
      variablePatterns.push({ glob, keyCount, byteCount });
    } else {
      addUsage(singleKeys, byteCount, keyCount);
    }
  }
  return {
    ...scope,
    fraction,
    hasSizes: hasSizes(report) || total.keyCount === 0,
    total,
    patterns: variablePatterns,
    singleKeys,
    unlisted: {
      keyCount: patterns.other.keyCount,
      byteCount: patterns.hasUntrackedKeys
        ? patterns.other.byteCount
        : Math.min(patterns.other.byteCount, smallest.byteCount),
    },
  };
}

function isSameScope(first: Scope, second: Scope): boolean {
  return (
    first.address === second.address &&
    first.dbIndex === second.dbIndex &&
    first.pattern === second.pattern
  );
}

/** Drops the snapshot that most closely follows another of its scope, or else the oldest, so that reruns keep last week's. */
function dropOneSnapshot(snapshots: AnalysisSnapshot[]): AnalysisSnapshot[] {
  const gaps = snapshots.map((snapshot, index) => {
    const earlier = snapshots
      .slice(index + 1)
      .find((other) => isSameScope(other, snapshot));
    return earlier && index > 0
      ? snapshot.startedAt - earlier.startedAt
      : Infinity;
  });
  const droppedIndex = gaps.lastIndexOf(Math.min(...gaps));
  return snapshots.filter((_, index) => index !== droppedIndex);
}

/** Returns the earlier snapshots of the same scope, newest first. */
export function saveSnapshot(
  documents: DocumentStore,
  connectionId: string,
  snapshot: AnalysisSnapshot,
): AnalysisSnapshot[] {
  const format = getHistoryFormat(connectionId);
  const history = documents.load(format) ?? [];
  const snapshots = [snapshot, ...history];
  documents.save(
    format,
    history.length < MAX_SNAPSHOT_COUNT
      ? snapshots
      : dropOneSnapshot(snapshots),
  );
  return history.filter((other) => isSameScope(other, snapshot));
}
