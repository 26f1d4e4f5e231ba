import { formatDuration, formatMilliseconds } from '../../lib/format';

/** `400 ms`, `10 s`, `2m 03s`: the time between two readings. */
export function formatInterval(durationMs: number): string {
  if (durationMs >= 60_000) return formatDuration(durationMs / 1000);
  const stepMs = durationMs < 1000 ? 1 : 1000;
  return formatMilliseconds(Math.round(durationMs / stepMs) * stepMs);
}
