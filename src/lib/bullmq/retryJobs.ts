import { formatName } from '../bytes/nameText';
import { AppError } from '../errors';
import { runCommand } from '../resp/CommandRunner';
import { expectBytes, expectBytesArray } from '../resp/reply';
import { type Batch, type BatchOptions, runBatches } from '../write/runBatches';
import type { Writer } from '../write/Writer';
import type { FailedJob } from './failures';
import { getQueueKey, getStateKey, type QueueId } from './layout';
import { RETRY_KEY_SUFFIXES, RETRY_SCRIPT } from './retryScript';

/** As many jobs as the script retries in 2 to 3 ms. */
const BATCH_SIZE = 150;

type QueueRefusal = 'unknownVersion' | 'unknownLayout' | 'retryDenied';
type JobRefusal = 'hasParent' | 'hasChildren' | 'unknownJob';
type JobOutcome = 'retried' | 'skipped' | JobRefusal;

function createRefusalError(refusal: QueueRefusal | JobRefusal): AppError {
  return new AppError(`queues.${refusal}`, `The retry was refused: ${refusal}`);
}

async function sendRetry(
  writer: Writer,
  queue: QueueId,
  jobs: readonly FailedJob[],
): Promise<JobOutcome[]> {
  const keys = [...RETRY_KEY_SUFFIXES, ...jobs.map(({ id }) => id)].map(
    (suffix) => getQueueKey(queue, suffix),
  );
  const runner = writer.session.main.forKey(getQueueKey(queue, 'meta'));
  const reply = await runCommand(runner, [
    ...['EVAL', RETRY_SCRIPT, keys.length, ...keys],
    ...jobs.flatMap(({ id, failedAt }) => [id, failedAt]),
  ]);
  if (Array.isArray(reply)) return expectBytesArray(reply) as JobOutcome[];
  throw createRefusalError(expectBytes(reply) as QueueRefusal);
}

/**
 * Retries `jobs`, which are ordered newest first, from the oldest on and each
 * atomically. A job that has been retried or removed since it was read is
 * skipped. One that is not understood stays failed, and the first such refusal
 * is thrown after all others have been retried.
 */
export async function retryJobs(
  writer: Writer,
  queue: QueueId,
  jobs: readonly FailedJob[],
  options?: BatchOptions,
): Promise<void> {
  let firstRefusal: JobRefusal | undefined;

  const createBatch = (batchJobs: FailedJob[]): Batch => ({
    keys: [
      ...(['failed', 'waiting', 'paused', 'prioritized'] as const).map(
        (state) => getStateKey(queue, state),
      ),
      ...batchJobs.map(({ id }) => getQueueKey(queue, id)),
    ],
    size: batchJobs.length,
    async send() {
      const counts = { applied: 0, skipped: 0, failed: 0 };
      for (const outcome of await sendRetry(writer, queue, batchJobs)) {
        if (outcome === 'retried') counts.applied++;
        else if (outcome === 'skipped') counts.skipped++;
        else {
          counts.failed++;
          firstRefusal ??= outcome;
        }
      }
      return counts;
    },
  });

  function* listBatches(): Generator<Batch> {
    for (let end = jobs.length; end > 0; end -= BATCH_SIZE) {
      const start = Math.max(0, end - BATCH_SIZE);
      yield createBatch(jobs.slice(start, end).reverse());
    }
  }

  const onlyJob = jobs.length === 1 ? jobs[0] : undefined;
  writer.record({
    subject: formatName(onlyJob ? getQueueKey(queue, onlyJob.id) : queue),
  });
  await runBatches(writer, listBatches(), jobs.length, options);
  if (firstRefusal) throw createRefusalError(firstRefusal);
}
