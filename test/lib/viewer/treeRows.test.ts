import * as fc from 'fast-check';
import { asBytes, encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { readJson } from '../../../src/lib/decoders/serialization/json';
import { formatTree } from '../../../src/lib/decoders/tree/formatTree';
import { runTask } from '../../../src/lib/task';
import { listTreeRows } from '../../../src/lib/viewer/treeRows';

const buildTree = (text: string) => runTask(readJson(asBytes(text)));
const createArrayText = (length: number) =>
  JSON.stringify(Array(length).fill(0));

it('holds every value of a JSON document', () => {
  fc.assert(
    fc.property(fc.json({ stringUnit: 'binary' }), (json) => {
      const tree = buildTree(encodeUtf8(json));
      const text = runTask(formatTree(tree, { byteLimit: Infinity }));
      expect(text).toBe(encodeUtf8(JSON.stringify(JSON.parse(json), null, 2)));
    }),
    { seed: 20270110 },
  );
});

it.each([
  ['resolves escapes', '"a\\n\\u00e9\\ud83d\\ude00"', encodeUtf8('a\né😀')],
  ['keeps the digits of a number', '9007199254740993', '9007199254740993'],
  ['keeps an unpaired surrogate', '"\\ud800"', '\xed\xa0\x80'],
])('%s', (_name, json, expectedBytes) => {
  expect(buildTree(json).text).toBe(expectedBytes);
});

it('starts a short document fully expanded', () => {
  const rows = listTreeRows(buildTree('{"a":[1],"a":2}'), new Map());

  expect(rows.map((row) => row.depth)).toEqual([0, 1, 2, 1]);
});

it('keeps a row collapsed after an edit', () => {
  const [, arrayRow] = listTreeRows(buildTree('{"a":[1],"b":2}'), new Map());

  const rows = listTreeRows(
    buildTree(' {"a":[1],"b":30}'),
    new Map([[arrayRow.id, false]]),
  );

  expect(rows.map((row) => row.depth)).toEqual([0, 1, 1]);
});

it('groups the elements of a long array into ranges', () => {
  const rows = listTreeRows(buildTree(createArrayText(25_000)), new Map());

  expect(rows.slice(1)).toMatchObject([
    { firstIndex: 0, lastIndex: 9_999 },
    { firstIndex: 10_000, lastIndex: 19_999 },
    { firstIndex: 20_000, lastIndex: 24_999 },
  ]);
});

it('lists the elements of an expanded range with their indexes', () => {
  const tree = buildTree(createArrayText(102));
  const [, , lastRange] = listTreeRows(tree, new Map());

  const rows = listTreeRows(tree, new Map([[lastRange.id, true]]));

  expect(rows.slice(3)).toMatchObject([{ index: 100 }, { index: 101 }]);
});
