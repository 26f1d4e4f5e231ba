import * as fc from 'fast-check';
import { asBytes, encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { matchesGlob } from '../../../src/lib/scan/matchesGlob';
import {
  escapeGlob,
  formatPrefixPattern,
  getExactName,
  parsePattern,
} from '../../../src/lib/scan/pattern';
import { setUpServer } from '../../support/setUpServer';

const PROPERTY_OPTIONS = { seed: 6379, numRuns: 1000 };
const createText = (alphabet: string, maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...alphabet), maxLength }).map(asBytes);
const specialBytes = createText('a: \\*?[]^-xn0\n\x00\xc3\xa9\xff', 8);

describe('parsePattern', () => {
  test.each([
    ['keeps wildcards', 'user:*:[ab]?', 'user:*:[ab]?'],
    ['drops outer whitespace', ' user:* \r\n', 'user:*'],
    [
      'keeps 400,000 inner spaces',
      `a${' '.repeat(400_000)}b`,
      `a${' '.repeat(400_000)}b`,
    ],
    ['gives no bytes for blank text', '  ', ''],
    ['encodes text as UTF-8', 'Zürich*', encodeUtf8('Zürich*')],
    ['reads byte escapes', '\\x00\\xFF\\n*', '\x00\xff\n*'],
    ['reads an escaped asterisk byte as a literal', 'a\\x2a', 'a\\*'],
    ['keeps glob escapes', 'a\\[1\\]\\\\n', 'a\\[1\\]\\\\n'],
    [
      'reads any other backslash as a literal',
      'App\\Models\\',
      'App\\\\Models\\\\',
    ],
  ])('%s', (_fact, text, expectedPattern) => {
    expect(parsePattern(text)).toBe(expectedPattern);
  });
});

test('a prefix pattern escapes glob characters', () => {
  expect(formatPrefixPattern(asBytes('a[1]:'))).toBe('a\\[1\\]:*');
});

test('a prefix pattern parses back to the exact bytes of any prefix', async () => {
  await fc.assert(
    fc.property(specialBytes, (prefix) => {
      expect(parsePattern(formatPrefixPattern(prefix))).toBe(
        `${escapeGlob(prefix)}*`,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the exact name of an escaped name is that name', async () => {
  await fc.assert(
    fc.property(specialBytes, (name) => {
      expect(getExactName(escapeGlob(name))).toBe(name);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['a*', 'a?', 'a[b]', 'a\\\\*'])('%s has no exact name', (pattern) => {
  expect(getExactName(asBytes(pattern))).toBeUndefined();
});

describe('matchesGlob', () => {
  const server = setUpServer();

  test.each([
    ['[a-\xe9]', '1', true],
    ['[a-\xe9]', 'z', false],
    ['**', '', false],
    ['*', '', true],
  ])('of %j and %j is %s', (pattern, name, isMatch) => {
    expect(matchesGlob(asBytes(pattern), asBytes(name))).toBe(isMatch);
  });

  test('agrees with the server on random patterns', async () => {
    const samples = await fc.sample(
      createText('ab-]^\\*\x01', 4),
      PROPERTY_OPTIONS,
    );
    const names = [...new Set([asBytes(''), ...samples])].sort();
    await server.runAll(names.map((name) => ['SET', name, 'x']));

    await fc.assert(
      fc.asyncProperty(createText('ab*?[]^-\\', 6), async (pattern) => {
        const [, keys] = (await server.run(
          'SCAN',
          0,
          'MATCH',
          pattern,
          'COUNT',
          10_000,
        )) as string[][];
        expect(names.filter((name) => matchesGlob(pattern, name))).toEqual(
          keys.sort(),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
