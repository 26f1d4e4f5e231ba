import { readdirSync, readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import {
  asBytes,
  encodeUtf8,
  fromUint8Array,
} from '../../../src/lib/bytes/byteString';
import { decodeToText } from '../../../src/lib/decoders/decodeToText';
import { MAX_DECOMPRESSED_BYTE_COUNT } from '../../../src/lib/decoders/limits';
import { runTask } from '../../../src/lib/task';
// Checked against `expected` in manifest.json, or against the source in producers/.
import expectedTextBySample from '../../fixtures/values/decoded.json';
import {
  compressGzip,
  decode,
  describeValue,
  findFormat,
  findSampleFormat,
  fromHex,
  readSample,
  SAMPLE_DIRECTORY,
} from './samples';

const SEED = 20270110;
const sampleNames = readdirSync(SAMPLE_DIRECTORY)
  .filter((name) => name.endsWith('.bin') && !name.includes('32mib'))
  .map((name) => name.replace('.bin', ''));
const compressedNames = sampleNames.filter(
  (name) => !(name in expectedTextBySample),
);
const decodeSample = (name: string, bytes: string = readSample(name)) =>
  decode(bytes, { format: findSampleFormat(name) });

describe('the samples of real producers', () => {
  it.each(Object.entries(expectedTextBySample))('decodes %s', (name, text) => {
    const format = findSampleFormat(name);

    expect(describeValue(readSample(name), { format })).toBe(
      text.replace('<1000 ab>', 'ab'.repeat(1000)),
    );
  });

  it.each(compressedNames)('decompresses %s', (name) => {
    expect(decodeSample(name).content).toBe(
      readFileSync(`${SAMPLE_DIRECTORY}/plain.json`, 'latin1'),
    );
  });

  it.each(['zstd-32mib', 'brotli-32mib'])('cuts %s at the limit', (name) => {
    const { content, isTruncated } = decodeSample(name);

    expect(isTruncated).toBe(true);
    expect(content === '\0'.repeat(MAX_DECOMPRESSED_BYTE_COUNT)).toBe(true);
  });

  // A Rails string has no length, so any end is a valid one.
  it.each(sampleNames.filter((name) => name !== 'rails-7.1-string'))(
    'rejects %s without its last byte',
    (name) => {
      const bytes = readSample(name).slice(0, -1);

      expect(decodeSample(name, bytes).formats).toEqual([]);
    },
  );

  it.each(sampleNames)('never throws on a mutation of %s', (name) => {
    const sample = readSample(name);
    const splice = fc.tuple(
      fc.nat(sample.length),
      fc.nat(2),
      fc.uint8Array({ maxLength: 2 }),
    );
    const format = findSampleFormat(name);

    fc.assert(
      fc.property(fc.array(splice, { maxLength: 3 }), (splices) => {
        const bytes = splices.reduce<string>(
          (text, [index, count, array]) =>
            text.slice(0, index) +
            fromUint8Array(array) +
            text.slice(index + count),
          sample,
        );
        const text = describeValue(bytes, { format, byteLimit: 65_536 });
        expect(text.length).toBeLessThan(1_000_000);
      }),
      { seed: SEED, numRuns: 60 },
    );
  });
});

describe('recognizing a format', () => {
  it.each([
    ['text that starts like a zlib header', 'x^2'],
    ['Cyrillic text with CRLF', encodeUtf8('Привет\r\nмир')],
    ['text that is a valid pickle', 'N.'],
    ['text that is a pickled string but for its quotes', 'Step1\n.'],
    ['text that is a pickled line', 'Visit shop0\n.'],
    ['text with a bar', 'a|b'],
    ['text that starts like JSON', '[INFO] started'],
    ['long text of multi-byte characters', encodeUtf8('東'.repeat(20_000))],
  ])('leaves %s as text', (_name, bytes) => {
    expect(decode(bytes)).toEqual({
      formats: [],
      content: bytes,
      isText: true,
      isTruncated: false,
    });
  });

  it.each([
    ['protobuf that starts like zlib', fromHex('08 1d 12 02 ff 00')],
    ['Brotli', readSample('brotli')],
    ['a 32-bit integer', fromHex('00 00 00 02')],
  ])('reports no format and no failure for %s', (_name, bytes) => {
    const { formats, failure } = decode(bytes);

    expect([formats, failure]).toEqual([[], undefined]);
  });

  it('names each layer of a chain', () => {
    expect(describeValue(compressGzip('a:1:{i:0;i:7;}'))).toBe(
      'gzip › PHP: [7]',
    );
  });

  it('applies a chosen format under the compression', () => {
    const bytes = compressGzip(Uint8Array.of(0x08, 0x00));

    expect(describeValue(bytes, { format: findFormat('Protobuf') })).toBe(
      'gzip › Protobuf: {1: 0}',
    );
  });

  it('finds the text under gzip, also with CRLF', () => {
    expect(decode(compressGzip('Привет\r\nмир')).isText).toBe(true);
  });
});

describe('a value that does not decode', () => {
  it.each([
    ['a wrong string length', 'a:1:{i:0;s:1:"ab";}', 'corruptEncoding', 15],
    ['an unknown tag', '\x04\x08[\x06?', 'unsupportedEncoding', 4],
    [
      'a huge declared length',
      '\x04\x08[\x04\xff\xff\xff\x7f',
      'corruptEncoding',
      8,
    ],
    ['deep nesting', `${'a:1:{i:0;'.repeat(600)}N;`, 'tooLargeEncoding', 0],
    ['a deep pickle', `\x80\x02]${'\x85'.repeat(600)}.`, 'tooLargeEncoding', 0],
  ])('says where %s is', (_name, bytes, code, offset) => {
    expect(decode(bytes).failure).toMatchObject({
      code: `value.${code}`,
      params: { offset },
    });
  });

  it('refuses back-references that repeat a long string too often', () => {
    const text = `X\0\0\x01\0${'a'.repeat(65_536)}q\x01`;

    const { failure } = decode(`\x80\x02(${text}${'h\x01'.repeat(2000)}l.`);

    expect(failure.code).toBe('value.tooLargeEncoding');
  });

  it.each([
    ['gzip', compressGzip('price=10', 0).replace('10', '99')],
    [
      'the first gzip member',
      compressGzip('price=10', 0).replace('10', '99') + compressGzip('c'),
    ],
    ['zlib', `${fromUint8Array(deflateSync('hello')).slice(0, -1)}\0`],
    ['LZ4', readSample('lz4-frame').replace('title', 'tiger')],
    ['Snappy', readSample('snappy-framed').replace('title', 'tiger')],
    ['zstd', `${readSample('zstd-sized').slice(0, -1)}\0`],
  ])('notices a wrong checksum in %s', (_name, bytes) => {
    expect(decode(bytes).failure.code).toBe('value.corruptEncoding');
  });
});

describe('decodeToText', () => {
  it.each([
    ['a compressed tree', compressGzip('a:1:{i:0;s:3:"ada";}'), '["ada"]'],
    ['the escapes of JSON', '["Zo\\u00eb"]', encodeUtf8('["Zoë"]')],
    ['at most the budget', compressGzip('a'.repeat(500)), 'a'.repeat(100)],
  ])('gives %s', (_name, bytes, expectedText) => {
    expect(runTask(decodeToText(asBytes(bytes), 100))).toBe(expectedText);
  });
});
