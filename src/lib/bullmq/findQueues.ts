import { asBytes, type ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { expectValue, type RespReply, ServerError } from '../resp/reply';
import type { ScanCoverage } from '../scan/NodeCursor';
import { scanKeyspace, type ScanResult } from '../scan/scanKeyspace';
import {
  createMetaCommand,
  getQueueKey,
  parseMeta,
  type QueueId,
  STATE_KEYS,
} from './layout';

export const MAX_QUEUE_COUNT = 1000;

const META_SUFFIX = ':meta';
/** A key's queue is looked for among this many of its leading segments. */
const MAX_SEGMENT_COUNT = 8;
const QUEUE_KEY_SUFFIXES = [
  ...Object.values(STATE_KEYS).map(({ suffix }) => suffix),
  ...['meta', 'events', 'marker', 'id', 'pc', 'repeat', 'limiter'],
  ...['stalled', 'stalled-check', 'logs', 'lock', 'dependencies', 'processed'],
];

export interface QueueSearch extends ScanResult {
  /** In the order of their names. */
  queues: QueueId[];
}

function readMetas(executor: CommandExecutor, candidates: QueueId[]) {
  return executor.runForKeys(
    candidates.map((queue) => ({
      key: getQueueKey(queue, 'meta'),
      commands: [createMetaCommand(queue)],
    })),
  );
}

/** A key that the user may not read, or that has changed its type, is no queue. Any other error is thrown. */
function isQueueMeta(reply: RespReply | undefined): boolean {
  const isForeign =
    reply instanceof ServerError &&
    (reply.prefix === 'WRONGTYPE' || /\bkeys?\b/.test(reply.message));
  return !isForeign && parseMeta(expectValue(reply)) !== undefined;
}

/** Scans for the queues under any prefix. An aborted search returns those found so far. */
export async function findQueues(
  executor: CommandExecutor,
  options: {
    signal?: AbortSignal;
    onProgress?: (coverage: ScanCoverage) => void;
  } = {},
): Promise<QueueSearch> {
  const queues = new Set<QueueId>();
  const controller = new AbortController();
  options.signal?.addEventListener('abort', () => controller.abort());

  const result = await scanKeyspace(executor, {
    pattern: asBytes(`*:*${META_SUFFIX}`),
    type: 'hash',
    signal: controller.signal,
    onProgress: options.onProgress,
    async onBatch(keys) {
      const candidates = keys.map((key) =>
        asBytes(key.slice(0, -META_SUFFIX.length)),
      );
      const replies = await readMetas(executor, candidates);
      candidates.forEach((queue, index) => {
        if (isQueueMeta(replies[index]?.[0])) queues.add(queue);
      });
      if (queues.size > MAX_QUEUE_COUNT) controller.abort();
    },
  });
  return {
    ...result,
    outcome: queues.size > MAX_QUEUE_COUNT ? 'limitReached' : result.outcome,
    queues: [...queues].sort().slice(0, MAX_QUEUE_COUNT),
  };
}

/** Decides without a request, so that opening other keys costs none. `fieldNames` are those of a hash. */
export function mayBelongToQueue(
  key: ByteString,
  fieldNames: readonly string[] = [],
): boolean {
  const segments = key.split(':');
  return (
    segments.length >= 3 &&
    (/^\{?bull/.test(key) ||
      QUEUE_KEY_SUFFIXES.includes(segments.at(-1) ?? '') ||
      ['data', 'opts', 'timestamp'].every((name) => fieldNames.includes(name)))
  );
}

/** Null if `key` belongs to no queue. */
export async function findQueueOfKey(
  executor: CommandExecutor,
  key: ByteString,
): Promise<QueueId | null> {
  const segments = key.split(':').slice(0, -1).slice(0, MAX_SEGMENT_COUNT);
  const candidates = segments
    .map((_, index) => asBytes(segments.slice(0, index + 1).join(':')))
    .slice(1);
  const replies = await readMetas(executor, candidates);
  return candidates.find((_, index) => parseMeta(replies[index]?.[0])) ?? null;
}
