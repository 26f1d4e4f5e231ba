import {
  addRecentPattern,
  MAX_RECENT_PATTERN_COUNT,
} from '../../../src/lib/browser/recentPatterns';

test('a repeated pattern moves to the front', () => {
  expect(addRecentPattern(['a:*', 'b:* '], 'b:*')).toEqual(['b:*', 'a:*']);
});

test.each(['*', ' '])('"%s" is not recorded', (text) => {
  expect(addRecentPattern(['a:*'], text)).toEqual(['a:*']);
});

test('the oldest pattern is dropped at the limit', () => {
  const patterns = Array.from(
    { length: MAX_RECENT_PATTERN_COUNT },
    (_, index) => `${index}:*`,
  );

  expect(addRecentPattern(patterns, 'new:*')).toEqual([
    'new:*',
    ...patterns.slice(0, -1),
  ]);
});
