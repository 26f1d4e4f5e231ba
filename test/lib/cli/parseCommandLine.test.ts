import * as fc from 'fast-check';
import { asBytes, encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { EMPTY_CATALOG } from '../../../src/lib/cli/commandCatalog';
import { highlightCommand } from '../../../src/lib/cli/highlight';
import { normalizePunctuation } from '../../../src/lib/cli/normalizePunctuation';
import {
  MAX_COMMAND_LINE_LENGTH,
  parseCommandLine,
} from '../../../src/lib/cli/parseCommandLine';
import { formatCommandLine } from '../../../src/lib/cli/quoteArgument';
import { AppError, toErrorInfo } from '../../../src/lib/errors';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 3000 };

const anyLine = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'"\'\\ \t\r\nxaF0>$:“’—\u00a0\ud83c', 'redis', '\\x'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 40,
});
const anyBytes = fc.oneof(
  anyLine.map(encodeUtf8),
  fc.uint8Array().map((array) => asBytes(String.fromCharCode(...array))),
);

function parseOrCatch(line: string): unknown {
  try {
    return parseCommandLine(line);
  } catch (error) {
    return error;
  }
}

test.each([
  'GET key',
  '  GET\tkey  ',
  'GET key\r\n',
  '\r\n\r\nGET key\n\n',
  '127.0.0.1:6379> GET key',
  'cache.example.com:6380[3](TX)> GET key',
  '[::1]:6379> GET key',
  'redis> GET key',
  'valkey>GET key',
  'db0> GET key',
  '> GET key',
  '$ GET key',
])('reads %j as GET key', (line) => {
  expect(parseCommandLine(line)).toEqual(['GET', 'key']);
});

test.each(['', '  \r\n', '127.0.0.1:6379> '])(
  'finds no command in %j',
  (line) => {
    expect(parseCommandLine(line)).toEqual([]);
  },
);

test('keeps a line break inside quotes', () => {
  expect(parseCommandLine('SET k "a\nb"')).toEqual(['SET', 'k', 'a\nb']);
});

test.each([
  ['SET k "open', 'cli.unterminatedQuote', 7],
  ["SET k 'open\\'", 'cli.unterminatedQuote', 7],
  ['SET k {"a":1}', 'cli.misplacedQuote', 7],
  ['SET k "a"b', 'cli.misplacedQuote', 7],
  ["SET it's v", 'cli.misplacedQuote', 5],
  ['SET k “two words”', 'cli.curlyQuote', 7],
  ['SET k ‘a’', 'cli.curlyQuote', 7],
  ['SET k "two words”', 'cli.curlyQuote', 7],
  ['SET k {“a”:1}', 'cli.curlyQuote', 7],
  ['LRANGE l 0 –1', 'cli.typographicDash', 12],
  ['DEL a\u00a0b', 'cli.invisibleCharacter', 5],
  ['DEL a\r\nGET b', 'cli.multipleLines', 8],
  ['$ redis-cli GET k', 'cli.shellCommand', 3],
])('rejects %j as %s at column %d', (line, code, column) => {
  expect(toErrorInfo(parseOrCatch(line))).toEqual({ code, params: { column } });
});

test('parses a line once its punctuation is normalized', () => {
  const line = normalizePunctuation('LSET\u00a0l –1 “two words”');

  expect(parseCommandLine(line)).toEqual(['LSET', 'l', '-1', 'two words']);
});

test('parses a line of the maximum length', () => {
  const value = '\\n'.repeat(MAX_COMMAND_LINE_LENGTH / 2 - 4);

  expect(parseCommandLine(`SET k "${value}"`)[2]).toHaveLength(
    value.length / 2,
  );
});

test('rejects a line above the maximum length', () => {
  const line = 'x'.repeat(MAX_COMMAND_LINE_LENGTH + 1);

  expect(parseOrCatch(line)).toMatchObject({ code: 'cli.lineTooLong' });
});

test('gives bytes or an AppError for any line', async () => {
  const isByteList = (result: unknown) =>
    Array.isArray(result) && !/[\u0100-\uffff]/.test(result.join(''));
  await fc.assert(
    fc.property(anyLine, (line) => {
      const result = parseOrCatch(line);
      return isByteList(result) || result instanceof AppError;
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads back any arguments that formatCommandLine wrote', async () => {
  await fc.assert(
    fc.property(fc.array(anyBytes), (args) => {
      expect(parseCommandLine(formatCommandLine(args))).toEqual(args);
    }),
    PROPERTY_OPTIONS,
  );
});

test('highlights any line without changing its text', async () => {
  await fc.assert(
    fc.property(anyLine, (line) => {
      const spans = highlightCommand(line, EMPTY_CATALOG);
      expect(spans.map((span) => span.text).join('')).toBe(line);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['SET k “it’s – fine”', 'SET k "it’s – fine"'],
  ['SET k ‘it’s’', "SET k 'it’s'"],
  ['LSET l –1 "a – b\u00a0“c”"', 'LSET l -1 "a – b\u00a0“c”"'],
  ['LINDEX 2024–2025 –1', 'LINDEX 2024–2025 -1'],
  ['SET k "two words”', 'SET k "two words"'],
  ['SET k {“a”:1}', `SET k '{"a":1}'`],
  ['SET k { “a”: [“b }”] } EX 5', `SET k '{ "a": ["b }"] }' EX 5`],
  ['SET k “{“a”:1}”', `SET k '{"a":1}'`],
  ['SET k “5"x”', 'SET k "5\\"x"'],
  ['SET k ‘{“a”:“b c”}’', 'SET k \'{"a":"b c"}\''],
])('normalizes %s without changing its data', (line, expected) => {
  expect(normalizePunctuation(line)).toBe(expected);
});

test('normalizes a line of the maximum length whose quotes never close', () => {
  const wordCount = Math.floor(MAX_COMMAND_LINE_LENGTH / 3);

  expect(normalizePunctuation('“a '.repeat(wordCount))).toBe(
    '"a '.repeat(wordCount),
  );
});
