import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { encodeUtf8, fromUint8Array } from '../../../src/lib/bytes/byteString';
import { MAX_DIFFERENCE_COUNT } from '../../../src/lib/diff/Difference';
import { diffValues } from '../../../src/lib/diff/diffValues';
import { runTask } from '../../../src/lib/task';

const compressGzip = (text: string) => fromUint8Array(gzipSync(text));
const formatSide = (spans) =>
  spans
    ?.map((span) => (span.isChanged ? `<${span.text}>` : span.text))
    .join('');

/** Each difference as its location and both sides, with changes in angle brackets. */
function listDifferences(before, after) {
  return runTask(diffValues(before, after)).differences.map(
    ({ location, before, after }) => [
      location && Object.values(location).at(-1),
      formatSide(before),
      formatSide(after),
    ],
  );
}

it('names the path of a plain text that changed', () => {
  const { differences } = runTask(diffValues('EUR', 'USD', { path: ['unit'] }));

  expect(differences).toMatchObject([{ location: { path: 'unit' } }]);
});

it('lists every changed path of a long document', () => {
  const createDocument = (title: string, stock: number) =>
    JSON.stringify({ title, text: 'x'.repeat(5000), items: [{ stock }] });

  expect(
    listDifferences(createDocument('a', 1), createDocument('b', 2)),
  ).toEqual([
    ['title', '<"a">', '<"b">'],
    ['items › 0 › stock', '<1>', '<2>'],
  ]);
});

it.each([
  ['an insertion', '[1,2,3]', '[0,1,2,3]', [['0', undefined, '<0>']]],
  [
    'a removed property',
    '{"a":[1],"b":2}',
    '{"b":2}',
    [['a', '<[1]>', undefined]],
  ],
  ['a changed type', '["1"]', '[1]', [['0', '<"1">', '<1>']]],
  ['a duplicate key', '{"a":1,"a":2}', '{"a":1,"a":3}', [['a', '<2>', '<3>']]],
  ['whitespace alone', '[1,2]', '[1, 2]', [[undefined, '[1,2]', '[1,< >2]']]],
  ['a created value', undefined, 'on', [[undefined, undefined, '<on>']]],
  ['a line', 'a\nb c\nd', 'a\nb x\nd', [[2, 'b <c>', 'b <x>']]],
  ['a final line feed', 'a', 'a\n', [[1, 'a', 'a<\\n>']]],
  ['binary', 'a\x00', 'a\x01', [[undefined, 'a<\\x00>', 'a<\\x01>']]],
  [
    'a word',
    encodeUtf8('é è'),
    encodeUtf8('é ê'),
    [[undefined, 'é <è>', 'é <ê>']],
  ],
  [
    'compressed PHP',
    compressGzip('a:1:{s:3:"qty";i:-3;}'),
    compressGzip('a:1:{s:3:"qty";i:3;}'),
    [['qty', '<-3>', '<3>']],
  ],
  [
    'lost compression',
    compressGzip('[1]'),
    '[1]',
    [['format', '<gzip › JSON>', '<JSON>']],
  ],
])('shows %s', (_name, before, after, expected) => {
  expect(listDifferences(before, after)).toEqual(expected);
});

it('shows distant changes of one long line apart', () => {
  const middle = ' word'.repeat(2000);

  const differences = listDifferences(`a${middle} b`, `x${middle} y`);

  expect(differences.map(([, , after]) => after.match(/<.*>/)[0])).toEqual([
    '<x>',
    '<y>',
  ]);
});

it('shows both ends of a change that is too long to compare by word', () => {
  const [shared, middle] = ['s'.repeat(5000), '-'.repeat(200_000)];

  const [[, , after]] = listDifferences(
    `${shared}a${middle}b${shared}`,
    `${shared}x${middle}y${shared}`,
  );

  expect(after).toMatch(/^…\u2060s+<x-+> …194\.3 KB… <-+y>s+…$/);
});

it('says when it lists only the first differences', () => {
  const createArray = (value: number) =>
    encodeUtf8(JSON.stringify(Array(5000).fill(value)));

  const diff = runTask(diffValues(createArray(1), createArray(2)));

  expect([diff.differences.length, diff.isTruncated]).toEqual([
    MAX_DIFFERENCE_COUNT,
    true,
  ]);
});

it('finds a difference exactly when the versions differ', () => {
  const version = fc.oneof(fc.json({ maxDepth: 2 }), fc.string());
  const padding = fc.constantFrom('', 'é\n'.repeat(1500));

  fc.assert(
    fc.property(version, version, padding, (first, second, shared) => {
      const [before, after] = [first, second].map((text) =>
        encodeUtf8(shared + text + shared),
      );
      expect(listDifferences(before, after).length > 0).toBe(first !== second);
    }),
    { seed: 20270110, numRuns: 300 },
  );
});
