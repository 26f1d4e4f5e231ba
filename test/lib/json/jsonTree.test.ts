import * as fc from 'fast-check';
import { asBytes, encodeUtf8 } from '../../../src/lib/bytes/byteString';
import {
  buildJsonTree,
  type JsonNode,
  listTreeRows,
} from '../../../src/lib/json/jsonTree';
import { readScalarBytes } from '../../../src/lib/json/readJsonNode';
import { runTask } from '../../../src/lib/task';
import { jsonDocument, PROPERTY_OPTIONS } from './jsonArbitraries';

const buildTree = (text: string) => runTask(buildJsonTree(text));
const createArrayText = (length: number) =>
  JSON.stringify(Array(length).fill(0));

function serializeNode(text: string, node: JsonNode): string {
  const name = node.nameEnd
    ? `${text.slice(node.nameStart, node.nameEnd)}:`
    : '';
  const children = node.children?.map((child) => serializeNode(text, child));
  return children
    ? `${name}${node.kind}${children.join()}${text[node.end - 1]}`
    : name + text.slice(node.start, node.end);
}

it('holds every token of the document, in order', async () => {
  await fc.assert(
    fc.property(jsonDocument, ({ text, compactText }) => {
      expect(serializeNode(text, buildTree(text))).toBe(compactText);
    }),
    PROPERTY_OPTIONS,
  );
});

it('starts a short document fully expanded', () => {
  const rows = listTreeRows(buildTree('{"a":[1],"a":2}'), new Set());

  expect(rows.map((row) => row.depth)).toEqual([0, 1, 2, 1]);
});

it('hides the children of a collapsed row', () => {
  const tree = buildTree('{"a":[1],"b":2}');
  const [, arrayRow] = listTreeRows(tree, new Set());

  const rows = listTreeRows(tree, new Set([arrayRow.id]));

  expect(rows.map((row) => row.depth)).toEqual([0, 1, 1]);
});

it('groups the elements of a long array into ranges', () => {
  const rows = listTreeRows(buildTree(createArrayText(25_000)), new Set());

  expect(rows.slice(1)).toMatchObject([
    { firstIndex: 0, lastIndex: 9_999 },
    { firstIndex: 10_000, lastIndex: 19_999 },
    { firstIndex: 20_000, lastIndex: 24_999 },
  ]);
});

it('lists the elements of an expanded range with their indexes', () => {
  const tree = buildTree(createArrayText(102));
  const [, , lastRange] = listTreeRows(tree, new Set());

  const rows = listTreeRows(tree, new Set([lastRange.id]));

  expect(rows.slice(3)).toMatchObject([{ index: 100 }, { index: 101 }]);
});

it.each([
  ['resolves the escapes of a string', '"a\\n\\u00e9"', encodeUtf8('a\né')],
  ['keeps the digits of a number', '9007199254740993', '9007199254740993'],
  ['keeps the spelling of an unpaired surrogate', '"\\ud800"', '"\\ud800"'],
])('readScalarBytes %s', (_name, json, expectedBytes) => {
  expect(readScalarBytes(asBytes(json), buildTree(json))).toBe(expectedBytes);
});
