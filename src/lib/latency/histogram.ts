import type { RespReply } from '../resp/reply';

/** Ascending pairs of a duration and the calls that took at most that long. Empty buckets are absent. */
export type Histogram = [boundMicroseconds: number, callCount: number][];

/** The server counts every call above this duration in its last bucket. */
export const MAX_HISTOGRAM_MS = 1000;

function listPairs(reply: RespReply | undefined): RespReply[][] {
  const elements = Array.isArray(reply) ? reply : [];
  return elements.flatMap((_element, index) =>
    index % 2 === 0 ? [elements.slice(index, index + 2)] : [],
  );
}

/** Parses the reply of LATENCY HISTOGRAM, by command name. Any other reply gives none. */
export function parseHistograms(
  reply: RespReply | undefined,
): Map<string, Histogram> {
  const histograms = new Map<string, Histogram>();
  for (const [name, fields] of listPairs(reply)) {
    const [, buckets] =
      listPairs(fields).find(([field]) => field === 'histogram_usec') ?? [];
    const histogram = listPairs(buckets).flatMap(([bound, count]): Histogram =>
      typeof bound === 'number' && typeof count === 'number'
        ? [[bound, count]]
        : [],
    );
    if (typeof name === 'string') histograms.set(name, histogram);
  }
  return histograms;
}

function countCallsUpTo(histogram: Histogram, maxBound: number): number {
  return histogram.filter(([bound]) => bound <= maxBound).at(-1)?.[1] ?? 0;
}

/** Returns the upper bound of the bucket that holds the 99th percentile of the calls since `baseline`. */
export function findP99Ms(
  histogram: Histogram,
  baseline: Histogram,
): number | undefined {
  const countNewCalls = (bound: number) =>
    countCallsUpTo(histogram, bound) - countCallsUpTo(baseline, bound);
  const callCount = countNewCalls(Infinity);
  if (callCount <= 0) return undefined;
  const bucket = histogram.find(
    ([bound]) => countNewCalls(bound) * 100 >= callCount * 99,
  );
  return bucket && bucket[0] / 1000;
}
