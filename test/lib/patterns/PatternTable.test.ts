import { createHash } from 'node:crypto';
import * as fc from 'fast-check';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { createClassifier } from '../../../src/lib/patterns/PatternRules';
import { PatternTable } from '../../../src/lib/patterns/PatternTable';
import { matchesGlob } from '../../../src/lib/scan/matchesGlob';

const getDigest = (index: number) =>
  createHash('sha256').update(String(index)).digest();
const getHex = (index: number) => getDigest(index).toString('hex');
const getUuid = (index: number) =>
  getHex(index).replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
const getDate = (index: number) => new Date(index * 9e7).toISOString();
const getWord = (index: number) =>
  [...getDigest(index).subarray(0, 7)]
    .map((byte) => String.fromCharCode(103 + (byte % 20)))
    .join('');

function createNames(count: number, createName: (index: number) => string) {
  return Array.from({ length: count }, (_, index) => createName(index));
}

function createTable(names: string[], separators: string[] = []) {
  const table = new PatternTable(separators.map(asBytes));
  for (const name of names) {
    table.addKey({ key: asBytes(name), type: 'string', byteCount: 10 });
  }
  table.mergeVariableSegments();
  return table;
}

function countByPattern(names: string[], separators?: string[]) {
  const { largest } = createTable(names, separators).createReport();
  return Object.fromEntries(
    largest.map(({ glob, keyCount }) => [glob, keyCount]),
  );
}

/** The number of objects, array elements and map entries reachable from `value`. */
function countRetainedValues(value: unknown): number {
  if (typeof value !== 'object' || value === null) return 1;
  const children = value instanceof Map ? [...value] : Object.values(value);
  return children.reduce((sum, child) => sum + countRetainedValues(child), 1);
}

test.each([
  ['numeric IDs', 'user:*:recs:v2', (i) => `user:${i}:recs:v2`],
  ['hex IDs', 'session:*', (i) => `session:${getHex(i).slice(0, 12)}`],
  ['UUIDs', 'order:*:lines', (i) => `order:${getUuid(i)}:lines`],
  ['dates', 'stats:*:views', (i) => `stats:${getDate(i)}:views`],
  ['free text', 'user:*:profile', (i) => `user:${getWord(i)}:profile`],
  ['free text first', '*:profile', (i) => `${getWord(i)}:profile`],
  ['free text last', 'search:*', (i) => `search:${getWord(i)} shoes`],
  ['emails', 'reset:*:code', (i) => `reset:${getWord(i)}@example.com:code`],
  ['IP addresses', 'rate:*', (i) => `rate:10.0.${i % 256}.${i >> 8}`],
  ['tokens', 'token:*', (i) => `token:${getDigest(i).toString('base64')}`],
  ['hash tags', '{user:*}:cart', (i) => `{user:${getWord(i)}}:cart`],
  ['numbered words', '{tenant*}:jobs', (i) => `{tenant${i}}:jobs`],
  ['binary IDs', 'rate:*:hits', (i) => `rate:\x00${asLatin1(i)}\xff:hits`],
  ['double colons', 'Shop::Cart::*', (i) => `Shop::Cart::${i}`],
  ['dots', 'app.*.flag', (i) => `app.${getWord(i)}.flag`],
  ['underscores', 'sess_*', (i) => `sess_${getHex(i)}`],
  ['no separator', '*', getHex],
  ['only a UUID', '*', getUuid],
  ['only a word', '*', getWord],
  ['glob characters', 'a\\[x\\]:*', (i) => `a[x]:${i}`],
  ['2 KB each', 'blob:*', (i) => `blob:${getHex(i).repeat(32)}`],
])('names with %s form the pattern %s', (_kind, glob, createName) => {
  expect(countByPattern(createNames(2000, createName))).toEqual({
    [glob]: 2000,
  });
});

function asLatin1(index: number): string {
  return getDigest(index).toString('latin1', 0, 8);
}

test('patterns that differ after the ID stay apart', () => {
  const names = createNames(
    60,
    (index) => `user:${getWord(index >> 1)}:${index % 2 ? 'recs' : 'profile'}`,
  );

  expect(countByPattern(names)).toEqual({
    'user:*:profile': 30,
    'user:*:recs': 30,
  });
});

test('a word among IDs is a pattern of its own', () => {
  const names = createNames(100, (index) => `session:${getHex(index)}`);

  expect(countByPattern([...names, 'session:config'])).toEqual({
    'session:*': 100,
    'session:config': 1,
  });
});

test('40 prefixes of one application stay apart', () => {
  const names = createNames(4000, (index) => `${getWord(index % 40)}:${index}`);

  expect(Object.keys(countByPattern(names))).toHaveLength(40);
});

test('a frequent value stays apart from many rare ones', () => {
  const names = createNames(4000, (index) =>
    index % 2 ? `cache:${index}` : `${getWord(index)}:${index}`,
  );

  expect(countByPattern(names)).toEqual({ 'cache:*': 2000, '*:*': 2000 });
});

test('a separator of the connection divides segments', () => {
  const names = createNames(100, (index) => `app:${getWord(index)}~~cart`);

  expect(countByPattern(names, ['~~'])).toEqual({ 'app:*~~cart': 100 });
});

test('retains no more for 200,000 names than for 20,000', () => {
  const createName = (index: number) => `${getWord(index)}:key:${index}`;

  const [small, large] = [20_000, 200_000].map((count) =>
    countRetainedValues(createTable(createNames(count, createName))),
  );

  expect(large).toBe(small);
});

test('the rules give each pattern exactly the names that it counted', () => {
  const segment = fc.oneof(
    fc.constantFrom('a', 'b', 'u1', '', 'x*', '\xff'),
    fc.nat(20).map(getWord),
    fc.nat(5000).map(getWord),
    fc.nat().map(String),
  );
  const name = fc
    .array(fc.tuple(segment, fc.constantFrom(':', ':', ':', '.', '')), {
      minLength: 1,
      maxLength: 3,
    })
    .map((parts) => parts.flat().join(''));

  for (let seed = 0; seed < 20; seed++) {
    const names = fc.sample(name, { seed, numRuns: 200 * (seed + 1) });
    const { largest, rules } = createTable(names).createReport();
    const globs = names.map(asBytes).map(createClassifier(rules));

    expect(
      largest.map(({ glob }) => globs.filter((other) => other === glob).length),
    ).toEqual(largest.map(({ keyCount }) => keyCount));
    expect(
      names.filter((key, i) => key && !matchesGlob(globs[i], asBytes(key))),
    ).toEqual([]);
  }
});
