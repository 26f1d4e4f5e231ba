import type { LookupCounts } from '../scan/OwnLookups';
import type { CounterName, NodeSample } from './NodeSample';
import { sumKnown } from './sumKnown';

const RATE_WINDOW_MS = 10_000;
const HIT_RATE_WINDOW_MS = 60_000;
/** A shorter interval magnifies single events. */
const MIN_INTERVAL_MS = 1000;
/** A rate over a longer pause in the readings says little about the present. */
const MAX_GAP_MS = 60_000;

/** Two samples of one node, between which its counters were not reset. */
export interface Interval {
  first: NodeSample;
  last: NodeSample;
  seconds: number;
}

function isContinuous(earlier: NodeSample, later: NodeSample): boolean {
  return (
    earlier.runId === later.runId &&
    later.atMs - earlier.atMs <= MAX_GAP_MS &&
    (earlier.counters.commands ?? 0) <= (later.counters.commands ?? 0)
  );
}

/** Returns the latest `windowMs` of `history`, or as much as there is. */
export function findInterval(
  history: readonly NodeSample[],
  windowMs = RATE_WINDOW_MS,
): Interval | undefined {
  const last = history.at(-1);
  if (last === undefined) return undefined;
  let first = last;
  for (const sample of history.slice(0, -1).reverse()) {
    const isLongEnough = last.clockMs - first.clockMs >= MIN_INTERVAL_MS;
    const isOutside = last.clockMs - sample.clockMs > windowMs;
    if ((isLongEnough && isOutside) || !isContinuous(sample, first)) break;
    first = sample;
  }
  const durationMs = last.clockMs - first.clockMs;
  if (durationMs < MIN_INTERVAL_MS) return undefined;
  return { first, last, seconds: durationMs / 1000 };
}

/** Returns the samples of the session that took the last one. */
export function listSessionSamples(
  history: readonly NodeSample[],
): NodeSample[] {
  const sessionId = history.at(-1)?.ownLookups?.sessionId;
  return history.filter(
    ({ ownLookups }) => ownLookups?.sessionId === sessionId,
  );
}

export function getIncrease(
  interval: Interval | undefined,
  counter: CounterName,
): number | undefined {
  const before = interval?.first.counters[counter];
  const after = interval?.last.counters[counter];
  if (before === undefined || after === undefined) return undefined;
  return Math.max(0, after - before);
}

/** Returns the increase per second, summed over one interval for each node. */
export function sumRates(
  intervals: readonly (Interval | undefined)[],
  counter: CounterName,
): number | undefined {
  return sumKnown(
    intervals.map((interval) => {
      const increase = getIncrease(interval, counter);
      if (interval === undefined || increase === undefined) return undefined;
      return increase / interval.seconds;
    }),
  );
}

export interface HitRate {
  /** From 0 to 1. */
  fraction: number;
  seconds: number;
}

/** Returns the lookups of other clients in the last minute of `samples`, which one session took. */
function countForeignLookups(samples: readonly NodeSample[]) {
  const interval = findInterval(samples, HIT_RATE_WINDOW_MS);
  const hitCount = getIncrease(interval, 'hits');
  const missCount = getIncrease(interval, 'misses');
  if (!interval || hitCount === undefined || missCount === undefined) {
    return undefined;
  }
  const getOwnIncrease = (name: keyof LookupCounts) =>
    (interval.last.ownLookups?.[name] ?? 0) -
    (interval.first.ownLookups?.[name] ?? 0);
  const ownHitCount = getOwnIncrease('hitCount');
  const ownMissCount = getOwnIncrease('missCount');
  // A scan's lookups are counted once answered, so those in flight would distort the smaller count of other clients.
  if (ownHitCount + ownMissCount > (hitCount + missCount) / 2) return undefined;
  return {
    hitCount: Math.max(0, hitCount - ownHitCount),
    missCount: Math.max(0, missCount - ownMissCount),
    seconds: interval.seconds,
  };
}

/** Falls back to the samples since the app's latest lookups, if those dominate the last minute. */
function countNodeLookups(history: readonly NodeSample[]) {
  const latest = history.at(-1)?.ownLookups;
  const samples = listSessionSamples(history);
  const laterSamples = samples.filter(
    ({ ownLookups }) =>
      ownLookups?.hitCount === latest?.hitCount &&
      ownLookups?.missCount === latest?.missCount,
  );
  return countForeignLookups(samples) ?? countForeignLookups(laterSamples);
}

/**
 * Returns the hit rate of other clients over up to the last minute, given one
 * history for each node. Undefined without a lookup.
 */
export function getHitRate(
  histories: readonly (readonly NodeSample[])[],
): HitRate | undefined {
  const counts = histories.map(countNodeLookups);
  const sumCountRates = (name: keyof LookupCounts) =>
    sumKnown(counts.map((count) => count && count[name] / count.seconds));
  const hitsPerSecond = sumCountRates('hitCount');
  const lookupsPerSecond = sumKnown([
    hitsPerSecond,
    sumCountRates('missCount'),
  ]);
  if (hitsPerSecond === undefined || !lookupsPerSecond) return undefined;
  return {
    fraction: hitsPerSecond / lookupsPerSecond,
    seconds: Math.max(...counts.map((count) => count?.seconds ?? 0)),
  };
}
