import { toDisplayText } from '../bytes/escapedText';
import type { CommandRunner } from '../resp/CommandRunner';
import { expectArray, type RespReply } from '../resp/reply';

export const EVENT_THRESHOLD_PARAMETER = 'latency-monitor-threshold';

/** A kind of work that has held up the server, such as `fork`. */
export interface LatencyEvent {
  name: string;
  /** The latest occurrence. */
  atMs: number;
  durationMs: number;
  maxDurationMs: number;
}

export interface LatencyEvents {
  /** Newest first. */
  events: LatencyEvent[];
  /** 0 if the server records no events. Undefined if CONFIG is denied. */
  thresholdMs?: number;
}

function parseEvent(entry: RespReply): LatencyEvent[] {
  const [name, seconds, durationMs, maxDurationMs] = Array.isArray(entry)
    ? entry
    : [];
  if (
    typeof name !== 'string' ||
    typeof seconds !== 'number' ||
    typeof durationMs !== 'number' ||
    typeof maxDurationMs !== 'number'
  ) {
    return [];
  }
  const atMs = seconds * 1000;
  return [{ name: toDisplayText(name), atMs, durationMs, maxDurationMs }];
}

export async function fetchLatencyEvents(
  node: CommandRunner,
): Promise<LatencyEvents> {
  const [latest, threshold] = await node.runBatch([
    ['LATENCY', 'LATEST'],
    ['CONFIG', 'GET', EVENT_THRESHOLD_PARAMETER],
  ]);
  const thresholdMs = Array.isArray(threshold) ? Number(threshold[1]) : NaN;
  return {
    events: expectArray(latest)
      .flatMap(parseEvent)
      .sort((first, second) => second.atMs - first.atMs),
    thresholdMs: Number.isNaN(thresholdMs) ? undefined : thresholdMs,
  };
}
