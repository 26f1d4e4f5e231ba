import { deflateSync, gzipSync } from 'node:zlib';
import { encode } from '@msgpack/msgpack';
import * as fc from 'fast-check';
import {
  asBytes,
  type ByteString,
  encodeUtf8,
  fromUint8Array,
} from '../../../src/lib/bytes/byteString';
import { decodeValue } from '../../../src/lib/decoders/decodeValue';
import {
  decompress,
  MAX_DECOMPRESSED_BYTE_COUNT,
} from '../../../src/lib/decoders/decompress';
import {
  getLikelyView,
  inspectValue,
} from '../../../src/lib/decoders/inspectValue';
import { convertMessagePackToJson } from '../../../src/lib/decoders/messagePack';
import { findJsonError } from '../../../src/lib/json/validateJson';
import { runTask } from '../../../src/lib/task';

const fromHex = (hex: string) =>
  fromUint8Array(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
const compressGzip = (data: string | Uint8Array) =>
  fromUint8Array(gzipSync(data));

function detectView(bytes: ByteString) {
  return getLikelyView(bytes, runTask(inspectValue(bytes)));
}

function decodeLikelyView(bytes: ByteString) {
  const profile = runTask(inspectValue(bytes));
  return runTask(
    decodeValue(bytes, profile, {
      view: getLikelyView(bytes, profile),
      isFormatted: true,
      isPartial: false,
      hexBytesPerLine: 8,
    }),
  );
}

describe('the likely view', () => {
  it.each([
    ['text', 'text', encodeUtf8('Zürich')],
    ['text', 'text that starts like a zlib header', asBytes('x^2')],
    ['text', 'text with CRLF', asBytes('a line\r\nanother')],
    [
      'text',
      'long text of multi-byte characters',
      encodeUtf8('東'.repeat(20_000)),
    ],
    ['gzip', 'gzip', compressGzip('hello')],
    ['zlib', 'zlib', fromUint8Array(deflateSync('hello'))],
    ['messagePack', 'a MessagePack map', fromUint8Array(encode({ a: 1 }))],
    ['hex', 'one control byte', asBytes('\x01')],
    ['hex', 'other binary', asBytes('\xac\xed\x00\x05')],
  ])('is %s for %s', (expectedView, _name, bytes) => {
    expect(detectView(bytes)).toBe(expectedView);
  });
});

describe('decompression', () => {
  it('formats the JSON inside gzip', () => {
    expect(decodeLikelyView(compressGzip('{"a":1.0}')).bytes).toBe(
      '{\n  "a": 1.0\n}',
    );
  });

  it('decodes the MessagePack inside zlib', () => {
    const bytes = fromUint8Array(deflateSync(encode([1])));

    expect(decodeLikelyView(bytes).bytes).toBe('[\n  1\n]');
  });

  it('joins concatenated gzip members', () => {
    expect(
      decodeLikelyView(asBytes(compressGzip('ab') + compressGzip('c'))).bytes,
    ).toBe('abc');
  });

  const corruptMember = fromUint8Array(
    gzipSync('price=10', { level: 0 }),
  ).replace('10', '99');

  it.each([
    ['only', corruptMember],
    ['first', corruptMember + compressGzip('c')],
  ])('reports gzip data whose %s member has a wrong CRC', (_name, bytes) => {
    expect(() => runTask(decompress(asBytes(bytes), 'gzip', false))).toThrow(
      expect.objectContaining({ code: 'value.corruptCompression' }),
    );
  });

  it('joins gzip members wherever the chunks divide them', () => {
    const inputs = Array.from({ length: 64 }, (_, index) =>
      'x'.repeat(970 + index),
    );

    const outputs = inputs.map((input) => {
      const bytes =
        fromUint8Array(gzipSync(input, { level: 0 })) + compressGzip('y');
      return runTask(decompress(asBytes(bytes), 'gzip', false)).bytes;
    });

    expect(outputs).toEqual(inputs.map((input) => `${input}y`));
  });

  it('reports zlib data with a wrong checksum', () => {
    const bytes = asBytes(
      `${fromUint8Array(deflateSync('hello')).slice(0, -1)}\0`,
    );

    expect(() => runTask(decompress(bytes, 'zlib', false))).toThrow(
      expect.objectContaining({ code: 'value.corruptCompression' }),
    );
  });

  it.each([
    ['gzip', gzipSync],
    ['zlib', deflateSync],
  ] as const)(
    'restores %s data wherever the chunks divide it',
    (compression, compress) => {
      const inputs = Array.from({ length: 48 }, (_, index) =>
        'x'.repeat(990 + index),
      );

      const outputs = inputs.map((input) => {
        const bytes = fromUint8Array(compress(input, { level: 0 }));
        return runTask(decompress(bytes, compression, false)).bytes;
      });

      expect(outputs).toEqual(inputs);
    },
  );

  it('stops at the output limit', () => {
    const bytes = compressGzip(new Uint8Array(MAX_DECOMPRESSED_BYTE_COUNT * 4));

    const output = runTask(decompress(bytes, 'gzip', false));

    expect([output.bytes.length, output.isTruncated]).toEqual([
      MAX_DECOMPRESSED_BYTE_COUNT,
      true,
    ]);
  });

  const numbersText = Array.from(
    { length: 20_000 },
    (_, index) => index,
  ).join();
  const cutStream = asBytes(compressGzip(numbersText).slice(0, 20_000));

  it('decompresses the start of a partly loaded value', () => {
    const output = runTask(decompress(cutStream, 'gzip', true));

    expect(output.bytes.slice(0, 10_000)).toBe(numbersText.slice(0, 10_000));
  });

  it('reports a complete value whose stream ends early', () => {
    expect(() => runTask(decompress(cutStream, 'gzip', false))).toThrow(
      expect.objectContaining({ code: 'value.corruptCompression' }),
    );
  });
});

describe('MessagePack', () => {
  it.each([
    [
      'the largest unsigned integer',
      'cf ffffffffffffffff',
      '18446744073709551615',
    ],
    [
      'the smallest signed integer',
      'd3 8000000000000000',
      '-9223372036854775808',
    ],
    [
      'binary, apart from a string',
      '92 c401 61 a1 61',
      '[{"$binary":"61"},"a"]',
    ],
    ['a string of invalid UTF-8', 'a2 ff22', '"\xff\\""'],
    [
      'key order and duplicates',
      '83 02 c0 01 c2 01 c3',
      '{"2":null,"1":false,"1":true}',
    ],
    ['a 64-bit key', '81 cf ffffffffffffffff 00', '{"18446744073709551615":0}'],
    ['the key "prototype"', '81 a9 70726f746f74797065 01', '{"prototype":1}'],
    ['NaN', 'cb 7ff8000000000000', '{"$float":"NaN"}'],
    ['an extension', 'd4 05 ab', '{"$extension":5,"$binary":"ab"}'],
    [
      'the nanoseconds of a timestamp',
      'd7 ff 00000004 00000001',
      '{"$timestamp":"1970-01-01T00:00:01.000000001Z"}',
    ],
  ])('keeps %s', (_name, hex, expectedJson) => {
    expect(runTask(convertMessagePackToJson(fromHex(hex)))).toBe(expectedJson);
  });

  it.each([
    ['trailing bytes', '01 02'],
    ['an array that claims four billion elements', 'dd ffffffff'],
  ])('rejects %s', (_name, hex) => {
    expect(runTask(convertMessagePackToJson(fromHex(hex)))).toBeUndefined();
  });

  it('turns any bytes into valid JSON or rejects them', async () => {
    await fc.assert(
      fc.property(fc.uint8Array({ maxLength: 6 }), (array) => {
        const json = runTask(convertMessagePackToJson(fromUint8Array(array)));
        expect(findJsonError(json ?? 'null')).toBeUndefined();
      }),
      { seed: 20270110, numRuns: 5000 },
    );
  });
});
