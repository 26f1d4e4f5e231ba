import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { fromUint8Array } from '../../../src/lib/bytes/byteString';
import { compressGzip, decode, findFormat, fromHex } from './samples';

const SEED = 20270110;

describe('decompression', () => {
  const numbersText = Array.from(
    { length: 20_000 },
    (_, index) => index,
  ).join();

  it('joins gzip members wherever the chunks divide them', () => {
    const inputs = Array.from({ length: 64 }, (_, index) =>
      'x'.repeat(970 + index),
    );

    const outputs = inputs.map(
      (input) => decode(compressGzip(input, 0) + compressGzip('y')).content,
    );

    expect(outputs).toEqual(inputs.map((input) => `${input}y`));
  });

  it.each([
    ['gzip', gzipSync],
    ['zlib', deflateSync],
  ])('restores %s data wherever the chunks divide it', (_name, compress) => {
    const inputs = Array.from({ length: 48 }, (_, index) =>
      'x'.repeat(990 + index),
    );

    const outputs = inputs.map(
      (input) => decode(fromUint8Array(compress(input, { level: 0 }))).content,
    );

    expect(outputs).toEqual(inputs);
  });

  it('restores any bytes from Brotli', () => {
    const format = findFormat('Brotli');

    fc.assert(
      fc.property(fc.uint8Array({ size: 'large' }), (array) => {
        const input = Buffer.concat([Buffer.from('text'), array]);
        const bytes = fromUint8Array(brotliCompressSync(input));
        expect(decode(bytes, { format }).content).toBe(fromUint8Array(input));
      }),
      { seed: SEED },
    );
  });

  it('decompresses zstd whose header declares a window of 2 GB', () => {
    const bytes = fromHex('28b52ffd 00 a8 110000 6869');

    expect(decode(bytes).content).toBe('hi');
  });

  it('decompresses the start of a partly loaded value', () => {
    const start = compressGzip(numbersText).slice(0, 20_000);

    const { content } = decode(start, { isPartial: true });

    expect(content.slice(0, 10_000)).toBe(numbersText.slice(0, 10_000));
  });
});
