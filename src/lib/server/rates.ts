import { sumKnown } from './metrics';
import type { CounterName, NodeSample } from './NodeSample';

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

/** Returns the hit rate of up to the last minute, given one history for each node. Undefined without a lookup. */
export function getHitRate(
  histories: readonly (readonly NodeSample[])[],
): HitRate | undefined {
  const intervals = histories.map((history) =>
    findInterval(history, HIT_RATE_WINDOW_MS),
  );
  const hitRate = sumRates(intervals, 'hits');
  const lookupRate = sumKnown([hitRate, sumRates(intervals, 'misses')]);
  if (hitRate === undefined || !lookupRate) return undefined;
  return {
    fraction: hitRate / lookupRate,
    seconds: Math.max(...intervals.map((interval) => interval?.seconds ?? 0)),
  };
}
