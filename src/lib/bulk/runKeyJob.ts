import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import { type ErrorInfo, toErrorInfo } from '../errors';
import type { KeyChange } from '../keys/KeyChange';
import { runTaskInSlices, type Task } from '../task';
import {
  getProcessedCount,
  isSuccessful,
  type JobOptions,
  type JobReport,
  type JobStatus,
} from './JobReport';
import { type KeyFailure, KeyTally } from './KeyTally';
import { type TtlOptions, TtlWriter } from './TtlWriter';
import { unlinkKeys } from './unlinkKeys';

const KEY_BATCH_SIZE = 500;
/** After a larger job, other screens reload instead of applying each key's change. */
const MAX_ANNOUNCED_KEY_COUNT = 5000;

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

function getKeyChange(
  action: KeyAction,
  keys: readonly ByteString[],
  report: KeyJobReport,
): KeyChange {
  if (keys.length > MAX_ANNOUNCED_KEY_COUNT) return { kind: 'unknown' };
  if (action.kind === 'ttl') return { kind: 'written', keys };
  return isSuccessful(report) ? { kind: 'removed', keys } : { kind: 'unknown' };
}

/**
 * Applies `action` to exactly `keys`, which are distinct, on all primaries
 * concurrently and with one batch in flight on each. Never rejects and never
 * resends an unanswered write. A failed cluster node stops only its own keys.
 */
export async function runKeyJob(
  session: Session,
  action: KeyAction,
  keys: readonly ByteString[],
  { isCancelled, onProgress }: JobOptions<KeyJobReport> = {},
): Promise<KeyJobReport> {
  const executor = session.jobs;
  const tally = new KeyTally();
  const ttlWriter =
    action.kind === 'ttl' ? new TtlWriter(executor, action, tally) : undefined;
  let stopCause: ErrorInfo | undefined;

  const createReport = (status: JobStatus): KeyJobReport => ({
    status,
    totalCount: keys.length,
    counts: { ...tally.counts },
    failures: [...tally.failures],
    unreachableNodes: [...tally.nodeFailures.keys()],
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
  ) => {
    for (let offset = 0; offset < nodeKeys.length; offset += KEY_BATCH_SIZE) {
      if (stopCause || tally.nodeFailures.has(address)) return;
      if (isCancelled?.()) return;
      const batch = nodeKeys.slice(offset, offset + KEY_BATCH_SIZE);
      if (ttlWriter) await ttlWriter.writeBatch(batch);
      else await unlinkKeys(executor, batch, tally);
      throttle.schedule();
    }
  };

  try {
    const keysByAddress = await runTaskInSlices(groupByNode(executor, keys));
    await Promise.all(
      [...keysByAddress].map(([address, nodeKeys]) =>
        runOnNode(address, nodeKeys).catch(stopJob),
      ),
    );
  } catch (error) {
    stopJob(error);
  }
  throttle.cancel();

  const error = stopCause ?? [...tally.nodeFailures.values()][0];
  const isComplete = getProcessedCount(tally.counts) === keys.length;
  const report = error
    ? { ...createReport('failed'), error }
    : createReport(isComplete ? 'finished' : 'cancelled');
  session.keyChanges.emit(getKeyChange(action, keys, report));
  return report;
}
