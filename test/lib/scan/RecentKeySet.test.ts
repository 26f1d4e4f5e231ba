import { asBytes } from '../../../src/lib/bytes/byteString';
import { RecentKeySet } from '../../../src/lib/scan/RecentKeySet';

function createFilledSet(capacity: number, names: string): RecentKeySet {
  const set = new RecentKeySet(capacity);
  for (const name of names) set.add(asBytes(name));
  return set;
}

test('recognizes a key within its capacity', () => {
  expect(createFilledSet(2, 'abc').add(asBytes('b'))).toBe(false);
});

test('forgets a key beyond twice its capacity', () => {
  expect(createFilledSet(2, 'abcde').add(asBytes('a'))).toBe(true);
});

test('holds fewer long names', () => {
  const set = new RecentKeySet(100);
  const [first, ...others] = [...'abc'].map((c) => asBytes(c.repeat(20_000)));
  for (const name of [first, ...others]) set.add(name);

  expect(set.add(first)).toBe(true);
});
