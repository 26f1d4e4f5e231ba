import { compareSamples, type KeyDifference } from './compareSamples';
import { countSampleBytes, type KeySample } from './KeySample';

export const MAX_WATCH_EVENT_COUNT = 200;
const MAX_WATCH_BYTE_COUNT = 8 * 1024 * 1024;
const MAX_EVENT_DIFFERENCE_COUNT = 10;

const MIN_SAMPLE_DELAY_MS = 1000;
/** A larger sample is read less often, so that watching takes about this much of the link. */
const SAMPLE_BYTES_PER_SECOND = 50 * 1024;

/** What changed between two readings. */
export interface WatchEvent {
  /** Counts from 1 since the watch started. */
  number: number;
  time: number;
  differences: KeyDifference[];
  /** The differences beyond `differences`. */
  omittedCount: number;
}

export interface WatchHistory {
  sample?: KeySample;
  /** Newest first. The oldest are dropped to bound the memory. */
  events: WatchEvent[];
}

function countEventBytes({ differences }: WatchEvent): number {
  return differences
    .flatMap((item) =>
      item.kind === 'element' ? [item.name, item.before, item.after] : [],
    )
    .reduce((sum, bytes) => sum + (bytes?.length ?? 0), 0);
}

export function addSample(
  { sample: previous, events }: WatchHistory,
  sample: KeySample,
): WatchHistory {
  const differences = previous ? compareSamples(previous, sample) : [];
  if (differences.length === 0) return { sample, events };
  const event = {
    number: (events[0]?.number ?? 0) + 1,
    time: sample.time,
    differences: differences.slice(0, MAX_EVENT_DIFFERENCE_COUNT),
    omittedCount: Math.max(0, differences.length - MAX_EVENT_DIFFERENCE_COUNT),
  };
  let byteCount = 0;
  const keptEvents = [event, ...events]
    .slice(0, MAX_WATCH_EVENT_COUNT)
    .filter(
      (item) => (byteCount += countEventBytes(item)) <= MAX_WATCH_BYTE_COUNT,
    );
  return { sample, events: keptEvents };
}

/** Returns the time from `sample` to the next reading, in whole seconds. */
export function getSampleDelayMs(sample: KeySample | undefined): number {
  const byteCount = countSampleBytes(sample?.value?.elements ?? []);
  return Math.max(
    MIN_SAMPLE_DELAY_MS,
    Math.round(byteCount / SAMPLE_BYTES_PER_SECOND) * 1000,
  );
}
