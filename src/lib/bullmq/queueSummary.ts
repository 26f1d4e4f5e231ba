import type { CommandExecutor } from '../connection/CommandExecutor';
import { AppError, type ErrorInfo, toErrorInfo } from '../errors';
import type { Command } from '../resp/encodeCommands';
import { expectNumber, expectValue, type RespReply } from '../resp/reply';
import type { BacklogHistory, BacklogTrend } from './BacklogHistory';
import {
  createMetaCommand,
  getQueueKey,
  getStateKey,
  isMarker,
  JOB_STATES,
  type JobState,
  parseMeta,
  type QueueId,
  type QueueMeta,
  STATE_KEYS,
} from './layout';

const MARKED_STATES = ['waiting', 'paused'] as const;

export interface QueueStatus extends QueueMeta {
  counts: Record<JobState, number>;
  /** The jobs that only wait for a worker. */
  backlogCount: number;
  /** Undefined until there are two readings. */
  trend?: BacklogTrend;
}

/** Has either `status` or `error`. */
export interface QueueSummary {
  id: QueueId;
  status?: QueueStatus;
  error?: ErrorInfo;
}

function listCommands(queue: QueueId): Command[] {
  return [
    createMetaCommand(queue),
    ...JOB_STATES.map((state) => [
      STATE_KEYS[state].isList ? 'LLEN' : 'ZCARD',
      getStateKey(queue, state),
    ]),
    ...MARKED_STATES.map((state) => ['LINDEX', getStateKey(queue, state), -1]),
  ];
}

function parseStatus([metaReply, ...replies]: RespReply[]): QueueStatus {
  const meta = parseMeta(expectValue(metaReply));
  if (meta === undefined) {
    throw new AppError('queues.queueMissing', 'The queue has no meta hash');
  }
  const counts = Object.fromEntries(
    JOB_STATES.map((state, index) => [state, expectNumber(replies[index])]),
  ) as QueueStatus['counts'];
  MARKED_STATES.forEach((state, index) => {
    const hasMarker = isMarker(replies[JOB_STATES.length + index]);
    if (hasMarker && counts[state] > 0) counts[state]--;
  });
  const backlogCount = counts.waiting + counts.paused + counts.prioritized;
  return { ...meta, counts, backlogCount };
}

/** The IDs of `summaries`, by descending backlog and then by failed jobs. */
export function rankQueues(summaries: readonly QueueSummary[]): QueueId[] {
  const getBacklogCount = ({ status }: QueueSummary) =>
    status?.backlogCount ?? 0;
  const getFailedCount = ({ status }: QueueSummary) =>
    status?.counts.failed ?? 0;
  return [...summaries]
    .sort(
      (a, b) =>
        getBacklogCount(b) - getBacklogCount(a) ||
        getFailedCount(b) - getFailedCount(a),
    )
    .map(({ id }) => id);
}

/** Reads all `queues` in one round trip, and adds their backlogs to `history`. A queue that fails costs only its own figures. */
export async function fetchQueueSummaries(
  executor: CommandExecutor,
  queues: readonly QueueId[],
  history: BacklogHistory,
): Promise<QueueSummary[]> {
  const replies = await executor.runForKeys(
    queues.map((queue) => ({
      key: getQueueKey(queue, 'meta'),
      commands: listCommands(queue),
    })),
  );
  return queues.map((id, index) => {
    try {
      const status = parseStatus(replies[index] ?? []);
      const trend = history.addReading(id, status.backlogCount, Date.now());
      return { id, status: { ...status, trend } };
    } catch (error) {
      return { id, error: toErrorInfo(error) };
    }
  });
}
