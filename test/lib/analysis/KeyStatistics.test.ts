import { KeyStatistics } from '../../../src/lib/analysis/KeyStatistics';
import {
  LISTED_PREFIX_COUNT,
  MAX_TRACKED_PREFIX_COUNT,
} from '../../../src/lib/analysis/PrefixTable';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { parsePattern } from '../../../src/lib/scan/pattern';

function measureKeys(
  names: Iterable<string>,
  { patternText = '*', replies = ['string', -1, 10] } = {},
) {
  const statistics = new KeyStatistics(parsePattern(patternText));
  for (const name of names) statistics.addKey({ key: asBytes(name), replies });
  return statistics;
}

function* generateDistinctPrefixes(count: number) {
  for (let index = 0; index < count; index++) yield `tenant${index}:key`;
}

/** The number of objects, array elements and map entries reachable from `value`. */
function countRetainedValues(value: unknown): number {
  if (typeof value !== 'object' || value === null) return 1;
  const children = value instanceof Map ? [...value] : Object.values(value);
  return children.reduce((sum, child) => sum + countRetainedValues(child), 1);
}

test.each([
  ['*', 'cache:page:home', 'cache:'],
  ['cache*', 'cache:page:home', 'cache:'],
  ['cache:*', 'cache:page:home', 'cache:page:'],
  ['a\\[1\\]:*', 'a[1]:b:c', 'a[1]:b:'],
  ['*:home', 'cache:page:home', 'cache:'],
])('the pattern %s puts %s under %s', (patternText, name, prefix) => {
  const { prefixes } = measureKeys([name], { patternText }).createReport();

  expect(prefixes.largest).toEqual([{ prefix, keyCount: 1, byteCount: 10 }]);
});

test('a key without a separator has no prefix', () => {
  const { prefixes } = measureKeys(['counter']).createReport();

  expect(prefixes.unprefixed).toEqual({ keyCount: 1, byteCount: 10 });
});

test('keys beyond the prefix table still add up to the total', () => {
  const keyCount = MAX_TRACKED_PREFIX_COUNT + 500;

  const { prefixes } = measureKeys(
    generateDistinctPrefixes(keyCount),
  ).createReport();

  expect(prefixes.hasUntrackedPrefixes).toBe(true);
  expect(prefixes.largest).toHaveLength(LISTED_PREFIX_COUNT);
  expect(prefixes.other.keyCount).toBe(keyCount - LISTED_PREFIX_COUNT);
});

test('retains no more for 1,000,000 keys than for 20,000', () => {
  const small = measureKeys(generateDistinctPrefixes(20_000));
  const large = measureKeys(generateDistinctPrefixes(1_000_000));

  expect(countRetainedValues(large)).toBe(countRetainedValues(small));
});

test.each([
  ['TYPE', ['none', -2, null]],
  ['TTL', ['string', -2, null]],
  ['MEMORY USAGE', ['string', 0, null]],
])('a key that vanished before %s is in no total', (_name, replies) => {
  const report = measureKeys(['a'], { replies }).createReport();

  expect(report.total.keyCount).toBe(0);
});

test('a report keeps its totals while more keys arrive', () => {
  const statistics = measureKeys(['a:1']);
  const report = statistics.createReport();
  const expectedReport = JSON.parse(JSON.stringify(report));

  statistics.addKey({ key: asBytes('a:2'), replies: ['string', 5, 99] });

  expect(report).toEqual(expectedReport);
});
