import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import type { Job } from '../connection/JobRunner';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import { type ErrorInfo, toErrorInfo } from '../errors';
import { runTaskInSlices, type Task } from '../task';
import type { Writer } from '../write/Writer';
import {
  getProcessedCount,
  type JobOptions,
  type JobReport,
  type JobStatus,
} from './JobReport';
import { type KeyFailure, KeyOutcomeCounter } from './KeyOutcomeCounter';
import { type TtlOptions, TtlWriter } from './TtlWriter';
import { unlinkKeys } from './unlinkKeys';

const KEY_BATCH_SIZE = 500;

export type KeyAction = { kind: 'delete' } | ({ kind: 'ttl' } & TtlOptions);

export interface KeyJobReport extends JobReport {
  /** The first `MAX_LISTED_FAILURE_COUNT` failed keys. */
  failures: readonly KeyFailure[];
  /** `host:port` of each primary that failed during the job. */
  unreachableNodes: string[];
}

type KeysByAddress = Map<string, readonly ByteString[]>;

function* groupByNode(
  executor: CommandExecutor,
  keys: readonly ByteString[],
): Task<KeysByAddress> {
  const [primary, ...otherPrimaries] = executor.listPrimaries();
  if (primary && otherPrimaries.length === 0) {
    return new Map([[formatEndpoint(primary.endpoint), keys]]);
  }
  const keysByAddress = new Map<string, ByteString[]>();
  let visitedCount = 0;
  for (const key of keys) {
    const address = formatEndpoint(executor.locateKey(key));
    const nodeKeys = keysByAddress.get(address);
    if (nodeKeys) nodeKeys.push(key);
    else keysByAddress.set(address, [key]);
    if (++visitedCount % 100 === 0) yield;
  }
  return keysByAddress;
}

/**
 * Applies `action` to exactly `keys`, which are distinct, on all primaries
 * concurrently and with one batch in flight on each. Never rejects and never
 * resends an unanswered write. A failed cluster node stops only its own keys.
 */
export async function runKeyJob(
  writer: Writer,
  action: KeyAction,
  keys: readonly ByteString[],
  { signal, onProgress }: JobOptions<KeyJobReport> = {},
): Promise<KeyJobReport> {
  const executor = writer.session.jobs;
  const counter = new KeyOutcomeCounter();
  const ttlWriter =
    action.kind === 'ttl' ? new TtlWriter(writer, action, counter) : undefined;
  let stopCause: ErrorInfo | undefined;

  const createReport = (status: JobStatus): KeyJobReport => ({
    status,
    totalCount: keys.length,
    counts: { ...counter.counts },
    failures: [...counter.failures],
    unreachableNodes: [...counter.nodeFailures.keys()],
  });
  const throttle = createThrottle(
    () => onProgress?.(createReport('running')),
    PROGRESS_INTERVAL_MS,
  );
  const stopJob = (error: unknown) => {
    stopCause ??= toErrorInfo(error);
  };
  const runOnNode = async (
    address: string,
    nodeKeys: readonly ByteString[],
    job: Job,
  ) => {
    for (let offset = 0; offset < nodeKeys.length; offset += KEY_BATCH_SIZE) {
      await job.waitUntilReady();
      if (stopCause || counter.nodeFailures.has(address)) return;
      if (signal?.aborted) return;
      const batch = nodeKeys.slice(offset, offset + KEY_BATCH_SIZE);
      if (ttlWriter) await ttlWriter.writeBatch(batch);
      else await unlinkKeys(writer, batch, counter);
      throttle.schedule();
    }
  };

  try {
    const keysByAddress = await runTaskInSlices(groupByNode(executor, keys));
    await writer.session.runJob(signal, (job) =>
      Promise.all(
        [...keysByAddress].map(([address, nodeKeys]) =>
          runOnNode(address, nodeKeys, job).catch(stopJob),
        ),
      ),
    );
  } catch (error) {
    stopJob(error);
  }
  throttle.cancel();

  const error = stopCause ?? [...counter.nodeFailures.values()][0];
  const { succeeded, unchanged, missing, failed, unknown } = counter.counts;
  const notRun = keys.length - getProcessedCount(counter.counts);
  const skipped = unchanged + missing;
  writer.record({
    counts: { applied: succeeded, skipped, failed, unknown, notRun },
  });
  return error
    ? { ...createReport('failed'), error }
    : createReport(notRun === 0 ? 'finished' : 'cancelled');
}
