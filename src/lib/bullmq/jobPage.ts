import type { ByteString } from '../bytes/byteString';
import type { KeySource } from '../keys/ValueReader';
import { runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import {
  expectArray,
  expectBytesArray,
  expectOptionalBytes,
  type RespReply,
} from '../resp/reply';
import { PAGE_SIZE } from '../values/Collection';
import { type FailureReason, fetchReasons } from './failures';
import {
  getQueueKey,
  getStateKey,
  isMarker,
  type JobState,
  type QueueId,
  STATE_KEYS,
} from './layout';

/** The small fields of a job. Times are in ms since the epoch. */
export interface JobSummary {
  id: ByteString;
  /** Undefined if the job's hash is gone. */
  name?: ByteString;
  attemptCount: number;
  createdAt?: number;
  startedAt?: number;
  finishedAt?: number;
}

export interface JobPageRequest {
  queue: QueueId;
  state: JobState;
  pageIndex: number;
  /** Reads these jobs instead of a page of the state. */
  ids?: ByteString[];
}

export interface JobPage {
  jobs: (JobSummary & { reason?: FailureReason })[];
  hasMore: boolean;
}

/** `attemptsMade` is the older name of `atm`. */
export function createSummaryCommand(queue: QueueId, id: ByteString): Command {
  return [
    ...['HMGET', getQueueKey(queue, id), 'name', 'atm', 'attemptsMade'],
    ...['timestamp', 'processedOn', 'finishedOn'],
  ];
}

export function parseSummary(
  id: ByteString,
  reply: RespReply | undefined,
): JobSummary {
  const [name, ...figures] = expectArray(reply).map(expectOptionalBytes);
  const [attempts, oldAttempts, createdAt, startedAt, finishedAt] = figures.map(
    (figure) => Number(figure) || undefined,
  );
  return {
    id,
    name: name ?? undefined,
    attemptCount: attempts ?? oldAttempts ?? 0,
    createdAt,
    startedAt,
    finishedAt,
  };
}

/** Finished jobs are listed newest first, and the others in the order in which they run. */
async function fetchIds(
  { executor, key }: KeySource,
  { queue, state, pageIndex }: JobPageRequest,
): Promise<ByteString[]> {
  const stateKey = getStateKey(queue, state);
  const first = pageIndex * PAGE_SIZE;
  // One more ID shows whether the page is the last.
  const last = first + PAGE_SIZE;
  const isFinished = state === 'failed' || state === 'completed';
  const { isList } = STATE_KEYS[state];
  const command: Command = isList
    ? ['LRANGE', stateKey, -1 - last, -1 - first]
    : [isFinished ? 'ZREVRANGE' : 'ZRANGE', stateKey, first, last];
  const ids = expectBytesArray(await runCommand(executor.forKey(key), command));
  return isList ? ids.reverse() : ids;
}

export async function fetchJobPage(
  source: KeySource,
  request: JobPageRequest,
): Promise<JobPage> {
  const { queue, state } = request;
  const listedIds = request.ids ?? (await fetchIds(source, request));
  const ids = listedIds.slice(0, PAGE_SIZE).filter((id) => !isMarker(id));
  if (ids.length === 0) return { jobs: [], hasMore: false };

  const [replies, reasons] = await Promise.all([
    source.executor
      .forKey(source.key)
      .runBatch(ids.map((id) => createSummaryCommand(queue, id))),
    // Without scripts, a reason is shown when its job is opened.
    state === 'failed'
      ? fetchReasons(source, queue, ids).catch(() => undefined)
      : undefined,
  ]);
  return {
    jobs: ids.map((id, index) => ({
      ...parseSummary(id, replies[index]),
      reason: reasons?.[index],
    })),
    hasMore: listedIds.length > PAGE_SIZE,
  };
}
