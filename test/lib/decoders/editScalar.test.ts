import { deflateSync, gunzipSync, gzipSync, inflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import {
  asBytes,
  encodeUtf8,
  fromUint8Array,
  toUint8Array,
} from '../../../src/lib/bytes/byteString';
import {
  canEditTree,
  findBrokenChain,
  replaceScalar,
} from '../../../src/lib/decoders/editScalar';
import { runTask } from '../../../src/lib/task';
import { decode, fromHex, readSample } from './samples';

const toText = (text: string) => ({ type: 'string', bytes: encodeUtf8(text) });
const toNumber = (text: string) => ({ type: 'number', text });

function replaceFirstChild(bytes: string, input) {
  const decoding = decode(bytes);
  return runTask(replaceScalar(decoding, decoding.tree.children[0], input));
}

it.each([
  [
    'a value that is serialized twice',
    's:14:"a:1:{i:0;i:1;}";',
    toNumber('10'),
    's:15:"a:1:{i:0;i:10;}";',
  ],
  [
    'a JSON string',
    '[ "a" ,\r\n1.50]',
    toText('"é'),
    encodeUtf8('[ "\\"é" ,\r\n1.50]'),
  ],
  [
    'a JSON number',
    '{"a":1}',
    toNumber(' 9007199254740993 '),
    '{"a":9007199254740993}',
  ],
  ['a JSON null', '[null]', { type: 'boolean', isTrue: true }, '[true]'],
  [
    'a PHP string',
    'a:1:{i:0;s:1:"a";}',
    toText('Zoë'),
    encodeUtf8('a:1:{i:0;s:4:"Zoë";}'),
  ],
  ['a PHP float', 'a:1:{i:0;d:0.5;}', toNumber('3'), 'a:1:{i:0;d:3;}'],
  ['a PHP integer', 'a:1:{i:0;i:-3;}', toNumber('3'), 'a:1:{i:0;i:3;}'],
  ['a session variable', 'id|i:1;n|N;', { type: 'null' }, 'id|N;n|N;'],
  [
    'a MessagePack integer',
    fromHex('92 01 d0 01'),
    toNumber('300'),
    fromHex('92 cd012c d0 01'),
  ],
  [
    'a MessagePack float',
    fromHex('91 ca 3f000000'),
    toNumber('1'),
    fromHex('91 ca 3f800000'),
  ],
  [
    'MessagePack binary',
    fromHex('91 c4 00'),
    toText('a'),
    fromHex('91 c4 01 61'),
  ],
  [
    'a 64-bit integer',
    fromHex('91 01'),
    toNumber('18446744073709551615'),
    fromHex('91 cf ffffffffffffffff'),
  ],
])(
  'replaces %s and keeps every other byte',
  (_name, bytes, input, expected) => {
    expect(replaceFirstChild(bytes, input)).toBe(expected);
  },
);

it.each([
  ['gzip', gzipSync, gunzipSync],
  ['zlib', deflateSync, inflateSync],
])('writes %s that zlib reads back', (_name, compress, decompress) => {
  const tail = Array.from({ length: 20_000 }, (_, index) => index).join();
  const bytes = fromUint8Array(compress(`[1,${tail}]`));

  const edited = replaceFirstChild(bytes, toNumber('2'));

  expect(decompress(toUint8Array(edited)).toString()).toBe(`[2,${tail}]`);
});

it.each([
  ['JSON', '["a",1]'],
  ['PHP', 'a:2:{i:0;s:1:"a";i:1;i:1;}'],
  ['MessagePack', fromHex('92 a1 61 01')],
])('reads back any text that it wrote into %s', (_name, bytes) => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80 }), (text) => {
      const { tree } = decode(replaceFirstChild(bytes, toText(text)));
      expect(tree.children.map((child) => child.text)).toEqual([
        encodeUtf8(text),
        '1',
      ]);
    }),
    { seed: 20270110 },
  );
});

it.each([
  ['invalidNumber', '[1]', toNumber('1,5')],
  ['numberOutOfRange', 'a:1:{i:0;i:1;}', toNumber('9223372036854775808')],
  ['notUtf8', '["a"]', { type: 'string', bytes: '\xff' }],
])('refuses input with %s', (code, bytes, input) => {
  expect(() => replaceFirstChild(bytes, input)).toThrow(
    expect.objectContaining({ code: `value.${code}` }),
  );
});

it.each(['pickle-4-basic', 'zstd-sized'])('leaves %s read-only', (name) => {
  expect(canEditTree(decode(readSample(name)))).toBe(false);
});

it.each([
  ['PHP', 's:1:"a";', 's:1:"ab";'],
  [undefined, 's:1:"a";', 's:2:"ab";'],
  [undefined, 's:1:"ab";', 'anything'],
  [undefined, 'text', '{}'],
])('finds the broken chain %s between %s and %s', (chain, before, after) => {
  expect(runTask(findBrokenChain(asBytes(before), asBytes(after)))).toBe(chain);
});
