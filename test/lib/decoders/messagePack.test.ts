import { encode } from '@msgpack/msgpack';
import * as fc from 'fast-check';
import { fromUint8Array } from '../../../src/lib/bytes/byteString';
import { describeValue, findFormat, fromHex } from './samples';

const SEED = 20270110;

describe('MessagePack', () => {
  it.each([
    ['the largest integer', 'cf ffffffffffffffff', '18446744073709551615'],
    ['the smallest integer', 'd3 8000000000000000', '-9223372036854775808'],
    ['binary, apart from a string', '92 c401 61 a1 61', '[b"a", "a"]'],
    ['a string of invalid UTF-8', 'a2 ff22', '"\\xff\\""'],
    ['duplicate keys', '83 02 c0 01 c2 01 c3', '{2: null, 1: false, 1: true}'],
    ['an array as a key', '81 91 a2 c3 a9 01', '{["é"]: 1}'],
    ['a 32-bit float', 'ca 3dcccccd', '0.1'],
    ['NaN', 'cb 7ff8000000000000', 'NaN'],
    ['an extension', 'd4 05 ab', 'b"\\xab" /* extension 5 */'],
    [
      'nanoseconds',
      'd7 ff 00000004 00000001',
      '1970-01-01T00:00:01.000000001Z',
    ],
    [
      'a timestamp beyond Date',
      'c7 0c ff 00000001 7fffffffffffffff',
      '9223372036854775807 s + 1 ns',
    ],
  ])('keeps %s', (_name, hex, expectedText) => {
    const format = findFormat('MessagePack');

    expect(describeValue(fromHex(hex), { format })).toBe(
      `MessagePack: ${expectedText}`,
    );
  });

  it('reads whatever the reference library writes', () => {
    fc.assert(
      fc.property(fc.json(), (json) => {
        const value = [JSON.parse(json)];
        const text = describeValue(fromUint8Array(encode(value)));
        expect(JSON.parse(text.replace('MessagePack: ', ''))).toEqual(value);
      }),
      { seed: SEED },
    );
  });

  it('never throws on arbitrary bytes', () => {
    const format = findFormat('MessagePack');

    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 12 }), (array) => {
        expect(describeValue(fromUint8Array(array), { format })).toMatch(/: /);
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });
});
