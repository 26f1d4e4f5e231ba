import {
  getNextScanCount,
  INITIAL_SCAN_COUNT,
  MAX_SCAN_COUNT,
  UNMEASURED_SCAN_COUNT,
} from '../../../src/lib/scan/scanCount';

test.each([
  ['doubles after a call of 2 ms', 5000, 2000, 10_000],
  ['halves after a call of 8 ms', 10_000, 8000, 5000],
  ['grows at most fourfold', 1000, 0, 4000],
  ['stays at the maximum', MAX_SCAN_COUNT, 50, MAX_SCAN_COUNT],
  ['stays at the minimum', 1000, 500_000, INITIAL_SCAN_COUNT],
  ['is moderate without a measurement', 500, undefined, UNMEASURED_SCAN_COUNT],
])('COUNT %s', (_fact, count, durationUs, expectedCount) => {
  expect(getNextScanCount(count, durationUs)).toBe(expectedCount);
});
