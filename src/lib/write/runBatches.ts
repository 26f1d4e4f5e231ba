import type { ByteString } from '../bytes/byteString';
import type { ChangeCounts } from '../changes/Change';
import { hasErrorCode } from '../errors';
import type { Writer } from './Writer';

export interface Batch {
  keys: readonly ByteString[];
  /** The most items that it can change. */
  size: number;
  send: () => Promise<Pick<ChangeCounts, 'applied' | 'skipped' | 'failed'>>;
}

export interface BatchOptions {
  /** Stops the job after the batch that is in flight. */
  signal?: AbortSignal;
  onProgress?: (doneCount: number) => void;
}

/**
 * Sends `batches` one after another as a job, and records what became of its
 * `totalCount` items, also if it stops early. Items that no batch of a complete
 * run accounts for were already gone, and count as skipped.
 */
export function runBatches(
  writer: Writer,
  batches: Iterable<Batch>,
  totalCount: number,
  { signal, onProgress }: BatchOptions = {},
): Promise<void> {
  const counts = { applied: 0, skipped: 0, failed: 0, unknown: 0, notRun: 0 };
  const countDone = () => Object.values(counts).reduce((a, b) => a + b);
  const countRemaining = () => Math.max(0, totalCount - countDone());

  const sendBatch = async ({ keys, size, send }: Batch) => {
    try {
      const result = await writer.send(keys, send);
      counts.applied += result.applied ?? 0;
      counts.skipped += result.skipped ?? 0;
      counts.failed += result.failed ?? 0;
    } catch (error) {
      const isUnknown = hasErrorCode(error, 'connection.outcomeUnknown');
      const count = Math.min(size, countRemaining());
      counts[isUnknown ? 'unknown' : 'failed'] += count;
      throw error;
    }
  };

  return writer.session.runJob(signal, async (job) => {
    try {
      for (const batch of batches) {
        await job.waitUntilReady();
        if (signal?.aborted) return;
        await sendBatch(batch);
        onProgress?.(countDone());
      }
      counts.skipped += countRemaining();
    } finally {
      counts.notRun = countRemaining();
      writer.record({ counts });
    }
  });
}
