import '../../src/translations';
import {
  formatClockTime,
  formatCount,
  formatDuration,
  formatLatency,
  formatMilliseconds,
  formatPercent,
  formatRelativeTime,
  formatSize,
  formatTtl,
} from '../../src/lib/format';

test('a count has thousands separators', () => {
  expect(formatCount(48213)).toBe('48,213');
});

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1024, '1 KB'],
  [1229, '1.2 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [211.7 * 1024 ** 2, '211.7 MB'],
])('%d bytes are %s', (byteCount, expected) => {
  expect(formatSize(byteCount)).toBe(expected);
});

test.each([
  [0, '0s'],
  [59.9, '59s'],
  [123, '2m 03s'],
  [3600, '1h'],
  [18_720, '5h 12m'],
  [273_600, '3d 4h'],
])('%d seconds are %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('a TTL of -1 is "no expiry"', () => {
  expect(formatTtl(-1)).toBe('no expiry');
});

test.each([
  [0.42, '0.4 ms'],
  [24.4, '24 ms'],
  [999.7, '1 s'],
  [1540, '1.5 s'],
])('%d ms are %s', (durationMs, expected) => {
  expect(formatMilliseconds(durationMs)).toBe(expected);
});

test('a latency under a millisecond is in microseconds', () => {
  expect(formatLatency(0.423)).toBe('423 µs');
});

test('a latency under a microsecond is not shown as zero', () => {
  expect(formatLatency(0.0001)).toBe('<1 µs');
});

test('a percentage has the requested fraction digits', () => {
  expect(formatPercent(0.9724, 1)).toBe('97.2%');
});

test.each([
  ['2027-01-10T09:40:30', 'Just now'],
  ['2027-01-10T09:36:00', '5 min ago'],
  ['2027-01-10T07:30:00', '2 h ago'],
  ['2027-01-09T23:00:00', '10 h ago'],
  ['2027-01-09T08:00:00', 'Yesterday'],
  ['2026-12-28T12:00:00', '28 Dec'],
  ['2025-12-28T12:00:00', '28 Dec 2025'],
])('relative to 10 January 2027 at 09:41, %s is %s', (time, expected) => {
  const nowMs = Date.parse('2027-01-10T09:41:00');
  expect(formatRelativeTime(Date.parse(time), nowMs)).toBe(expected);
});

test('a clock time has milliseconds', () => {
  const timestampMs = Date.parse('2027-01-10T09:41:07.012');
  expect(formatClockTime(timestampMs)).toBe('09:41:07.012');
});
