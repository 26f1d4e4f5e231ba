/** The first call shows how long the names are. */
export const INITIAL_SCAN_COUNT = 500;
/** Takes about 2 ms on a database of a million keys. */
export const UNMEASURED_SCAN_COUNT = 5_000;
export const MAX_SCAN_COUNT = 20_000;
/** The server time that one call aims at. The slow log's default threshold is 10 ms. */
export const TARGET_SCAN_DURATION_US = 4_000;
const MAX_GROWTH_FACTOR = 4;

/** Returns the COUNT that follows a call with `count` that held the server for `durationUs`. */
export function getNextScanCount(count: number, durationUs?: number): number {
  if (durationUs === undefined) return UNMEASURED_SCAN_COUNT;
  const factor = Math.min(
    MAX_GROWTH_FACTOR,
    TARGET_SCAN_DURATION_US / Math.max(1, durationUs),
  );
  const nextCount = Math.round(count * factor);
  return Math.max(INITIAL_SCAN_COUNT, Math.min(MAX_SCAN_COUNT, nextCount));
}
