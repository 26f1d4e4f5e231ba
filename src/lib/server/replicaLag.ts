import type { NodeSample } from './NodeSample';
import { findInterval, type Interval } from './rates';
import type { ReplicaLink } from './replication';

/** A replica acknowledges once a second, so a newer write says nothing about its lag. */
const ACKNOWLEDGMENT_DELAY_MS = 1200;
/** Samples further apart do not date the writes between them. */
const MAX_SAMPLE_DISTANCE_MS = 5000;
/** An estimate reaches back at most this many times the observed duration. */
const MAX_EXTRAPOLATION_FACTOR = 100;

export interface ReplicaLag {
  byteCount: number;
  /** The age of the oldest write that the replica lacks. Undefined until two readings can be compared. */
  seconds?: number;
  /** That write precedes the readings, so `seconds` is extrapolated from the write rate, or only a minimum. */
  precision?: 'estimate' | 'minimum';
}

function getPrimaryOffset({ replication }: NodeSample): number {
  return replication?.offset ?? 0;
}

/** `history` is that of the primary, and `replica` is from its last sample. */
export function measureLag(
  history: readonly NodeSample[],
  { offset }: ReplicaLink,
): ReplicaLag | undefined {
  const last = history.at(-1);
  if (last?.replication?.offset === undefined) return undefined;
  if (offset === undefined) return undefined;
  const byteCount = Math.max(0, last.replication.offset - offset);
  if (byteCount === 0) return { byteCount, seconds: 0 };

  const samples = history.filter(({ runId }) => runId === last.runId);
  const index = samples.findIndex((item) => getPrimaryOffset(item) > offset);
  const [before, after = last] = [samples[index - 1], samples[index]];
  const observedMs = last.clockMs - after.clockMs;
  const gapMs = before ? after.clockMs - before.clockMs : Infinity;
  const isDated = gapMs <= MAX_SAMPLE_DISTANCE_MS;
  if (observedMs < ACKNOWLEDGMENT_DELAY_MS) {
    return { byteCount, seconds: isDated ? 0 : undefined };
  }
  if (isDated) return { byteCount, seconds: observedMs / 1000 };

  const bytesPerMs =
    (getPrimaryOffset(last) - getPrimaryOffset(after)) / observedMs;
  const earlierMs = (getPrimaryOffset(after) - offset) / bytesPerMs;
  return earlierMs <= Math.min(gapMs, MAX_EXTRAPOLATION_FACTOR * observedMs)
    ? {
        byteCount,
        seconds: (observedMs + earlierMs) / 1000,
        precision: 'estimate',
      }
    : { byteCount, seconds: observedMs / 1000, precision: 'minimum' };
}

function getOffsetRate(
  interval: Interval | undefined,
  getOffset: (sample: NodeSample) => number | undefined,
): number | undefined {
  if (interval === undefined) return undefined;
  const [before, after] = [interval.first, interval.last].map(getOffset);
  if (before === undefined || after === undefined) return undefined;
  return after < before ? undefined : (after - before) / interval.seconds;
}

/** The bytes per second that a primary writes to its replication stream. */
export function getWriteRate(
  history: readonly NodeSample[],
): number | undefined {
  return getOffsetRate(
    findInterval(history),
    ({ replication }) => replication?.offset,
  );
}

/** The bytes per second that the replica at `address` acknowledges. */
export function getApplyRate(
  history: readonly NodeSample[],
  address: string,
): number | undefined {
  return getOffsetRate(
    findInterval(history),
    ({ replication }) =>
      replication?.replicas.find((link) => link.address === address)?.offset,
  );
}
