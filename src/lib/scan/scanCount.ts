export const INITIAL_SCAN_COUNT = 5_000;
export const MAX_SCAN_COUNT = 20_000;
export const MIN_SCAN_COUNT = 1_000;
/** Well above a mobile link's latency, so only a busy server or a saturated link exceeds it. */
export const SLOW_REPLY_MS = 1_500;

/** Doubles COUNT after a prompt reply and halves it after a slow one. */
export function getNextScanCount(count: number, elapsedMs: number): number {
  return elapsedMs > SLOW_REPLY_MS
    ? Math.max(MIN_SCAN_COUNT, Math.floor(count / 2))
    : Math.min(MAX_SCAN_COUNT, count * 2);
}
