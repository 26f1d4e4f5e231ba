import { asBytes, type ByteString } from '../bytes/byteString';
import type { Command } from '../resp/encodeCommands';
import type { RespReply } from '../resp/reply';

/** `<prefix>:<name>`, which starts each key of a queue. In a cluster it holds a hash tag, so they share a slot. */
export type QueueId = ByteString;

/** The major versions whose layout a retry is tested against. */
export const RETRYABLE_VERSIONS = ['5', '6'];

/** Each state's key, and its type. `paused` holds the waiting jobs of a paused queue before version 6. */
export const STATE_KEYS = {
  failed: { suffix: 'failed', isList: false },
  waiting: { suffix: 'wait', isList: true },
  paused: { suffix: 'paused', isList: true },
  prioritized: { suffix: 'prioritized', isList: false },
  active: { suffix: 'active', isList: true },
  delayed: { suffix: 'delayed', isList: false },
  'waiting-children': { suffix: 'waiting-children', isList: false },
  completed: { suffix: 'completed', isList: false },
} as const;

export type JobState = keyof typeof STATE_KEYS;

export const JOB_STATES = Object.keys(STATE_KEYS) as JobState[];

/** A delayed job's score is its time in ms, followed by this many values that order it within one. */
export const DELAYED_SCORE_FACTOR = 4096;

/** `suffix` is the name of one of the queue's own keys, or a job ID. */
export function getQueueKey(queue: QueueId, suffix: string): ByteString {
  return asBytes(`${queue}:${suffix}`);
}

export function getStateKey(queue: QueueId, state: JobState): ByteString {
  return getQueueKey(queue, STATE_KEYS[state].suffix);
}

/** A prefix can contain colons, and a name cannot. */
export function splitQueueId(queue: QueueId) {
  const index = queue.lastIndexOf(':');
  return {
    prefix: asBytes(queue.slice(0, index)),
    name: asBytes(queue.slice(index + 1)),
  };
}

/** Before version 5, the last item of a list of waiting jobs could be a marker that wakes a worker. */
export function isMarker(item: RespReply | undefined): boolean {
  return typeof item === 'string' && item.startsWith('0:');
}

export function createMetaCommand(queue: QueueId): Command {
  const key = getQueueKey(queue, 'meta');
  return ['HMGET', key, 'version', 'opts.maxLenEvents', 'paused'];
}

export interface QueueMeta {
  /** Such as `bullmq:5.81.6`. Older releases and some ports store none. */
  version?: ByteString;
  isPaused: boolean;
}

/** Undefined unless the reply to `createMetaCommand` is that of a BullMQ queue. */
export function parseMeta(reply: RespReply | undefined): QueueMeta | undefined {
  if (!Array.isArray(reply)) return undefined;
  const [versionReply, maxEventCount, paused] = reply;
  const version = typeof versionReply === 'string' ? versionReply : undefined;
  if (maxEventCount === null && !version?.startsWith('bullmq')) {
    return undefined;
  }
  return { version, isPaused: paused !== null };
}

export function canRetryJobs({ version }: QueueMeta): boolean {
  return RETRYABLE_VERSIONS.some((major) =>
    version?.startsWith(`bullmq:${major}.`),
  );
}
