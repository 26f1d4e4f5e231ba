import * as fc from 'fast-check';
import { MAX_JSON_DEPTH } from '../../../src/lib/json/JsonParser';
import {
  findJsonError,
  validateJson,
} from '../../../src/lib/json/validateJson';
import { nearJsonText, PROPERTY_OPTIONS } from './jsonArbitraries';

function isAcceptedByJsonParse(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

it('accepts exactly what JSON.parse accepts', async () => {
  await fc.assert(
    fc.property(
      nearJsonText,
      (text) =>
        (findJsonError(text) === undefined) === isAcceptedByJsonParse(text),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 20_000 },
  );
});

it.each([
  ['', 'expectedValue', 1, 1],
  ['{"b":1', 'expectedCommaOrBrace', 1, 7],
  ['{"b":1\n\n', 'expectedCommaOrBrace', 1, 7],
  ['{\r\n  "a": 1.50\r\n  "b": 3\r\n}', 'expectedCommaOrBrace', 3, 3],
  ['[1 2]', 'expectedCommaOrBracket', 1, 4],
  ['{a:1}', 'expectedProperty', 1, 2],
  ['{"a" 1}', 'expectedColon', 1, 6],
  ['{} x', 'expectedEnd', 1, 4],
  ['[1,\n]', 'trailingComma', 1, 3],
  ['["a\n]', 'unterminatedString', 1, 4],
  ['"a\tb"', 'controlCharacter', 1, 3],
  ['"a\\x"', 'invalidEscape', 1, 3],
  ['[01]', 'invalidNumber', 1, 2],
  ["{'a':1}", 'singleQuote', 1, 2],
  ['{“a”:1}', 'curlyQuote', 1, 2],
  ['{"a”:1}', 'curlyQuote', 1, 4],
  ['{"a”: "b"}', 'curlyQuote', 1, 4],
  ['["😀" x]', 'expectedCommaOrBracket', 1, 6],
])('reports %j as %s at line %i, column %i', (text, reason, line, column) => {
  expect(findJsonError(text)).toEqual({ reason, line, column });
});

it('accepts curly quotes inside a string', () => {
  expect(findJsonError('["“a”, b"]')).toBeUndefined();
});

it('accepts nesting up to the depth limit', () => {
  const text = '['.repeat(MAX_JSON_DEPTH) + ']'.repeat(MAX_JSON_DEPTH);

  expect(findJsonError(text)).toBeUndefined();
});

it('refuses deeper nesting at the first bracket past the limit', () => {
  expect(findJsonError('['.repeat(1_000_000))).toEqual({
    reason: 'tooDeep',
    line: 1,
    column: MAX_JSON_DEPTH + 1,
  });
});

it('yields many times inside one long string', () => {
  const yieldCount = [...validateJson(`"${'x'.repeat(1_000_000)}"`)].length;

  expect(yieldCount).toBeGreaterThan(100);
});
