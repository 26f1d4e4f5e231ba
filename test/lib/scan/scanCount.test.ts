import {
  getNextScanCount,
  MAX_SCAN_COUNT,
  MIN_SCAN_COUNT,
  SLOW_REPLY_MS,
} from '../../../src/lib/scan/scanCount';

test.each([
  ['doubles after a prompt reply', 5000, 50, 10_000],
  ['stays at the maximum', MAX_SCAN_COUNT, 50, MAX_SCAN_COUNT],
  ['halves after a slow reply', 20_000, SLOW_REPLY_MS + 1, 10_000],
  ['stays at the minimum', MIN_SCAN_COUNT, SLOW_REPLY_MS + 1, MIN_SCAN_COUNT],
])('COUNT %s', (_fact, count, elapsedMs, expectedCount) => {
  expect(getNextScanCount(count, elapsedMs)).toBe(expectedCount);
});
