import { asBytes, type ByteString } from '../bytes/byteString';
import type { CommandRunner } from '../resp/CommandRunner';
import {
  expectArray,
  expectMap,
  expectNumber,
  type RespReply,
} from '../resp/reply';
import { expectAvailable } from './expectAvailable';

export const RANKED_KEY_COUNT = 20;
export const TRACKING_SECONDS = 5;
const POLL_DELAY_MS = 500;

export interface RankedKey {
  key: ByteString;
  amount: number;
}

/** What HOTKEYS has tracked. A metric that was not tracked is empty. */
export interface HotKeys {
  /** False for a tracking that this call did not start. */
  isOwn: boolean;
  isActive: boolean;
  startMs: number;
  durationMs: number;
  /** In microseconds. */
  byServerTime: RankedKey[];
  byBytes: RankedKey[];
}

function parseRanking(reply: RespReply | undefined): RankedKey[] {
  return [...expectMap(reply ?? [])].map(([key, amount]) => ({
    key: asBytes(key),
    amount: expectNumber(amount),
  }));
}

/** Returns undefined if the server holds no tracking. */
function parseHotKeys(reply: RespReply | undefined): HotKeys | undefined {
  const value = expectAvailable(reply, 'HOTKEYS GET');
  if (value === null) return undefined;
  const fields = expectMap(expectArray(value)[0]);
  return {
    isOwn: false,
    isActive: fields.get('tracking-active') === 1,
    startMs: expectNumber(fields.get('collection-start-time-unix-ms')),
    durationMs: expectNumber(fields.get('collection-duration-ms')),
    byServerTime: parseRanking(fields.get('by-cpu-time-us')),
    byBytes: parseRanking(fields.get('by-net-bytes')),
  };
}

async function fetchHotKeys(node: CommandRunner): Promise<HotKeys | undefined> {
  const [reply] = await node.runBatch([['HOTKEYS', 'GET']]);
  return parseHotKeys(reply);
}

interface TrackingOptions {
  seconds?: number;
  /** The `startMs` of a finished tracking that the user has agreed to discard. */
  discardedStartMs?: number;
}

/**
 * Lets the server rank its keys. It holds one tracking at a time, and a start
 * discards the results of a finished one, so any that exists is returned
 * untouched. HOTKEYS STOP is never sent, since it could end another tracking.
 * Returns undefined if another client has reset this one.
 */
export async function trackHotKeys(
  node: CommandRunner,
  { seconds = TRACKING_SECONDS, discardedStartMs }: TrackingOptions = {},
): Promise<HotKeys | undefined> {
  const existing = await fetchHotKeys(node);
  if (
    existing &&
    (existing.isActive || existing.startMs !== discardedStartMs)
  ) {
    return existing;
  }
  const metrics = ['METRICS', 2, 'CPU', 'NET'];
  const [startReply, trackingReply] = await node.runBatch([
    [
      'HOTKEYS',
      'START',
      ...metrics,
      'COUNT',
      RANKED_KEY_COUNT,
      'DURATION',
      seconds,
    ],
    ['HOTKEYS', 'GET'],
  ]);
  expectAvailable(startReply, 'HOTKEYS START');
  let tracking = parseHotKeys(trackingReply);
  const ownStartMs = tracking?.startMs;
  while (tracking?.isActive && tracking.startMs === ownStartMs) {
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_DELAY_MS));
    tracking = await fetchHotKeys(node);
  }
  if (tracking === undefined || tracking.startMs !== ownStartMs)
    return tracking;
  // The server refuses this if another tracking has started since.
  await node.runBatch([['HOTKEYS', 'RESET']]);
  return { ...tracking, isOwn: true };
}
