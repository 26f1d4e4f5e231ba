import * as fc from 'fast-check';
import { asBytes, encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { formatName } from '../../../src/lib/bytes/nameText';

test.each([
  ['an ordinary name is unchanged', 'user:1', 'user:1'],
  ['a namespace keeps its backslashes', 'App\\Models', 'App\\Models'],
  ['the empty name is quoted', '', '""'],
  ['a trailing space is quoted', 'trail ', '"trail "'],
  ['a name of spaces is quoted', '  ', '"  "'],
  ['a control byte is escaped', 'a\x01', 'a\\x01'],
  ['text that resembles an escape is escaped', 'a\\x01', 'a\\\\x01'],
  ['a no-break space is escaped', 'a\u00a0b', 'a\\xc2\\xa0b'],
  [
    'a right-to-left word keeps its position',
    'user:שלום:7',
    'user:\u200eשלום\u200e:7',
  ],
])('%s', (_fact, name, expectedText) => {
  expect(formatName(encodeUtf8(name))).toBe(expectedText);
});

test('a long name keeps both ends', () => {
  expect(formatName(encodeUtf8(`start${'é'.repeat(500)}end`), 12)).toBe(
    'start…ééend',
  );
});

test('different names have different text', () => {
  const names = fc.sample(
    fc.string({ unit: fc.constantFrom(...' "\\nx0\n\x00'), maxLength: 5 }),
    { seed: 6379, numRuns: 20_000 },
  );
  const texts = names.map((name) => formatName(asBytes(name)));

  expect(new Set(texts).size).toBe(new Set(names).size);
});
