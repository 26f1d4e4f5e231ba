import * as fc from 'fast-check';
import { fixPunctuation } from '../../../src/lib/bulk/fixPunctuation';
import {
  MAX_BATCH_LENGTH,
  MAX_BATCH_LINE_COUNT,
  MAX_LISTED_LINE_ERROR_COUNT,
  parseBatch,
} from '../../../src/lib/bulk/parseBatch';
import { parseCommandCatalog } from '../../../src/lib/cli/commandCatalog';
import { AppError } from '../../../src/lib/errors';
import { runTask } from '../../../src/lib/task';

const catalog = parseCommandCatalog([
  ['del', -2, [], 1, -1, 1],
  ['sadd', -3, [], 1, 1, 1],
]);
const parseText = (text: string) => runTask(parseBatch(text, catalog));
const matchErrorCode = (code: string) => expect.objectContaining({ code });

test('skips blank and comment lines, and keeps the line numbers', () => {
  expect(
    parseText('# note\n\n  GET a\n   # "open\nSET b "c d"\n'),
  ).toMatchObject({
    lines: [
      { lineNumber: 3, args: ['GET', 'a'] },
      { lineNumber: 5, args: ['SET', 'b', 'c d'] },
    ],
  });
});

test.each([
  ['CRLF', 'GET a\r\nGET b\r\n'],
  ['CR', 'GET a\rGET b'],
  ['a byte order mark', '\ufeffGET a\nGET b'],
])('text with %s parses like clean text', (_name, text) => {
  expect(parseText(text)).toEqual(parseText('GET a\nGET b'));
});

test.each([
  ['SET a "open', 'cli.unterminatedQuote'],
  ['SUBSCRIBE news', 'cli.subscribeRefused'],
  ['BLPOP queue 0', 'cli.blocksForever'],
  ['MULTI', 'bulk.openTransaction'],
  ['DEL tmp:1 # keep session', 'bulk.trailingComment'],
  ['DEL a #old session', 'bulk.trailingComment'],
  ['DEL a #old', 'bulk.trailingComment'],
  ['SADD tags sale #old', 'bulk.trailingComment'],
  ['DEL tmp:1 // keep session', 'bulk.trailingComment'],
])('the line %s makes the whole batch invalid', (line, code) => {
  expect(parseText(`SET a 1\n${line}\nSET b 2`)).toMatchObject({
    kind: 'invalid',
    lineErrors: [{ lineNumber: 2, error: { code } }],
  });
});

test.each([
  'RPUSH l "#" a',
  'SADD tags #sale',
  'SADD tags #sale #new',
  'SORT l GET # GET name:*',
])('reads the # in %s as an argument', (line) => {
  expect(parseText(line).kind).toBe('valid');
});

test('blocking timeouts may total 30 seconds', () => {
  expect(parseText('BLPOP a 20\nWAIT 0 10000').kind).toBe('valid');
});

test('names the line that takes the blocking timeouts past 30 seconds', () => {
  expect(parseText('BLPOP a 20\nBLPOP b 11\nGET c')).toMatchObject({
    lineErrors: [{ lineNumber: 2, error: { code: 'bulk.blocksTooLong' } }],
  });
});

test('counts every invalid line and lists the first', () => {
  expect(parseText('GET "a\n'.repeat(40))).toMatchObject({
    errorCount: 40,
    lineErrors: { length: MAX_LISTED_LINE_ERROR_COUNT },
  });
});

test('text without a command is an error', () => {
  expect(() => parseText('\n# note\n')).toThrow(
    matchErrorCode('bulk.emptyBatch'),
  );
});

test('accepts the most lines that the limit allows', () => {
  expect(parseText('PING\n'.repeat(MAX_BATCH_LINE_COUNT)).kind).toBe('valid');
});

test.each([
  ['a command', 'PING'],
  ['a blank line and a command', '\nPING'],
])('refuses %s past the line limit', (_name, excessText) => {
  expect(() =>
    parseText('PING\n'.repeat(MAX_BATCH_LINE_COUNT) + excessText),
  ).toThrow(matchErrorCode('bulk.tooManyLines'));
});

test('refuses text past the length limit', () => {
  expect(() => parseText('x'.repeat(MAX_BATCH_LENGTH + 1))).toThrow(
    matchErrorCode('bulk.batchTooLong'),
  );
});

test('fixing punctuation leaves other lines as they are', () => {
  expect(runTask(fixPunctuation('SET a “x”\nSET b "it’s"'))).toBe(
    'SET a "x"\nSET b "it’s"',
  );
});

test('any text gives a result or an AppError', async () => {
  const parseSafely = async (text: string) => parseText(text);
  const fragment = fc.constantFrom(...'"\'\\# \n\r\0é“x', 'BLPOP ', 'MULTI');

  await fc.assert(
    fc.asyncProperty(fc.array(fragment), (fragments) =>
      parseSafely(fragments.join('')).then(
        (batch) => !JSON.stringify(batch).includes('common.unexpected'),
        (error) => error instanceof AppError,
      ),
    ),
    { seed: 6, numRuns: 500 },
  );
});
