import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import { AppError } from '../errors';
import {
  KeyMetadataReader,
  type MetadataOptions,
} from '../scan/KeyMetadataReader';
import type { ScanFilter } from '../scan/ScanFilter';
import { scanKeyspace, type ScanProgress } from '../scan/scanKeyspace';
import { MatchSummarizer, type MatchSummary } from './MatchSummary';

/** The most key names, and bytes of them, that one run holds in memory. */
const MAX_BULK_KEY_COUNT = 500_000;
const MAX_BULK_BYTE_COUNT = 48 * 1024 * 1024;
/** The size of further matches of a glob is extrapolated, which saves uploading their names. */
export const MEASURED_KEY_COUNT = 5_000;

export interface KeyCount {
  /** The distinct matches. A job changes exactly these. */
  keys: readonly ByteString[];
  /** True if the scan stopped at a limit. */
  hasMore: boolean;
  /** `host:port` of each primary whose keys are not counted. */
  unreachableNodes: string[];
  /** True if slots moved during the count, which may then have missed keys. */
  isInexact?: boolean;
  summary: MatchSummary;
}

interface CountOptions extends ScanFilter, MetadataOptions {
  keyLimit?: number;
  signal?: AbortSignal;
  /** Throttled, and never called after the count has ended. */
  onProgress?: (progress: ScanProgress) => void;
}

/** Resolves with undefined if `signal` aborts. Rejects an empty pattern, which never stands for `*`. */
export async function countKeys(
  executor: CommandExecutor,
  options: CountOptions,
): Promise<KeyCount | undefined> {
  const { keyLimit = MAX_BULK_KEY_COUNT, onProgress } = options;
  const { pattern, type, rules, signal } = options;
  if (pattern === '') {
    throw new AppError('bulk.emptyPattern', 'pattern is empty');
  }
  const keys = new Set<ByteString>();
  const reader = new KeyMetadataReader(executor, options);
  const summarizer = new MatchSummarizer(options);
  // Any key of an analysis's pattern can be an outlier, so all of them are read.
  const measuredKeyLimit = rules ? Infinity : MEASURED_KEY_COUNT;
  let latestProgress: ScanProgress;
  const throttle = createThrottle(
    () => onProgress?.({ ...latestProgress, matchCount: keys.size }),
    PROGRESS_INTERVAL_MS,
  );

  const result = await scanKeyspace(executor, {
    pattern,
    type,
    rules,
    keyLimit,
    byteLimit: MAX_BULK_BYTE_COUNT,
    signal,
    onBatch: async (names, node) => {
      const newNames = names.filter((name) => !keys.has(name));
      const measuredNames = newNames.slice(
        0,
        Math.max(0, measuredKeyLimit - keys.size),
      );
      for (const name of newNames) keys.add(name);
      for (const scannedKey of await reader.read(measuredNames, node)) {
        summarizer.addKey(scannedKey);
      }
    },
    onExcluded: (key) => summarizer.addExcludedKey(key),
    onProgress: (progress) => {
      latestProgress = progress;
      throttle.schedule();
    },
  }).finally(throttle.cancel);

  if (result.outcome === 'cancelled') return undefined;
  return {
    // Immer does not traverse a frozen array.
    keys: Object.freeze([...keys]),
    hasMore: result.outcome === 'limitReached',
    unreachableNodes: result.unreachableNodes,
    isInexact: result.isInexact,
    summary: summarizer.createSummary(
      Math.max(0, keys.size - measuredKeyLimit),
    ),
  };
}
