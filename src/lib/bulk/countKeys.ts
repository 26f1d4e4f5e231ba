import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import { AppError } from '../errors';
import { scanKeyspace, type ScanProgress } from '../scan/scanKeyspace';

/** The most key names that one run holds in memory. */
export const MAX_BULK_KEY_COUNT = 500_000;

export interface KeyCount {
  /** The distinct matches. A job changes exactly these. */
  keys: readonly ByteString[];
  /** True if the scan stopped at the key limit. */
  hasMore: boolean;
  /** `host:port` of each primary whose keys are not counted. */
  unreachableNodes: string[];
}

interface CountOptions {
  pattern: ByteString;
  keyLimit?: number;
  signal?: AbortSignal;
  /** Throttled, and never called after the count has ended. */
  onProgress?: (progress: ScanProgress) => void;
}

/** Resolves with undefined if `signal` aborts. Rejects an empty pattern, which never stands for `*`. */
export async function countKeys(
  executor: CommandExecutor,
  { pattern, keyLimit = MAX_BULK_KEY_COUNT, signal, onProgress }: CountOptions,
): Promise<KeyCount | undefined> {
  if (pattern === '') {
    throw new AppError('bulk.emptyPattern', 'pattern is empty');
  }
  const keys: ByteString[] = [];
  const seenKeys = new Set<ByteString>();
  let latestProgress: ScanProgress;
  const throttle = createThrottle(
    () => onProgress?.({ ...latestProgress, matchCount: keys.length }),
    PROGRESS_INTERVAL_MS,
  );

  const { outcome, unreachableNodes } = await scanKeyspace(executor, {
    pattern,
    keyLimit,
    signal,
    onBatch: (scannedKeys, progress) => {
      for (const { key } of scannedKeys) {
        if (seenKeys.has(key)) continue;
        seenKeys.add(key);
        keys.push(key);
      }
      latestProgress = progress;
      throttle.schedule();
    },
  }).finally(throttle.cancel);

  if (outcome === 'cancelled') return undefined;
  return {
    // Immer does not traverse a frozen array.
    keys: Object.freeze(keys),
    hasMore: outcome === 'limitReached',
    unreachableNodes,
  };
}
