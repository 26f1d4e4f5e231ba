import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  fetchArgumentDocs,
  parseArgumentDocs,
} from '../../../src/lib/cli/argumentHint';
import { parseCommandCatalog } from '../../../src/lib/cli/commandCatalog';
import {
  applyCompletion,
  getCursorContext,
  listCompletions,
} from '../../../src/lib/cli/completion';
import { highlightCommand } from '../../../src/lib/cli/highlight';
import { matchArguments } from '../../../src/lib/cli/matchArguments';
import type { RespReply } from '../../../src/lib/resp/reply';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

// Redis 6.2 has neither subcommand entries nor COMMAND DOCS, so these replies are written out.
const catalog = parseCommandCatalog([
  ['hgetall', 2, ['readonly'], 1, 1, 1],
  ['hget', 3, ['readonly'], 1, 1, 1],
  ['mset', -3, ['write'], 1, -1, 2],
  [
    'config',
    -2,
    [],
    0,
    0,
    0,
    [],
    [],
    [],
    [
      ['config|get', -3, [], 0, 0, 0],
      ['config|set', -4, [], 0, 0, 0],
    ],
  ],
] as RespReply);

const OPTIONAL = ['flags', ['optional']];
const createValueDoc = (name: string, ...fields: unknown[]) => [
  'name',
  name,
  'type',
  'string',
  ...fields,
];
const createKeywordDoc = (token: string) => [
  'name',
  token,
  'type',
  'pure-token',
  'token',
  token,
];
const docs = parseArgumentDocs([
  'arguments',
  [
    createValueDoc('key'),
    [
      'type',
      'oneof',
      ...OPTIONAL,
      'arguments',
      [createKeywordDoc('NX'), createKeywordDoc('XX')],
    ],
    createValueDoc('seconds', 'token', 'EX', ...OPTIONAL),
    [
      'type',
      'block',
      'flags',
      ['multiple'],
      'arguments',
      [createValueDoc('score'), createValueDoc('member')],
    ],
  ],
] as RespReply);

const keyNames = ['user:1', 'user 2', 'cart:1'].map(asBytes);

const findActiveSyntax = (argumentDocs, text) =>
  argumentDocs[matchArguments(argumentDocs, text.split(' ')).activeIndex]
    .syntax;

function completeLine(line: string, cursor = line.length) {
  return listCompletions(
    getCursorContext({ line, cursor }).args,
    catalog,
    keyNames,
  );
}

test.each([
  ['hg', ['HGET', 'HGETALL']],
  ['config ', ['GET', 'SET']],
  ['CONFIG s', ['SET']],
  ['HGET us', ['user:1', '"user 2"']],
  ['HGET "user ', ['"user 2"']],
  ['HGET user:1 us', []],
  ['MSET a 1 c', ['cart:1']],
  ['', []],
])('completes %j with %j', (line, expected) => {
  expect(completeLine(line).map(({ text }) => text)).toEqual(expected);
});

test('replaces the whole word at the cursor and keeps the rest of the line', () => {
  const edit = { line: 'HGET caXX field', cursor: 7 };
  const [completion] = completeLine(edit.line, edit.cursor);

  expect(applyCompletion(edit, completion)).toEqual({
    line: 'HGET cart:1 field',
    cursor: 12,
  });
});

test('highlights the command, keys, strings and numbers', () => {
  const spans = highlightCommand('mset a "x" b 2', catalog).filter(
    ({ text }) => text !== ' ',
  );

  expect(spans.map(({ kind }) => kind)).toEqual([
    'command',
    'key',
    'string',
    'key',
    'number',
  ]);
});

test('writes the syntax of each argument', () => {
  expect(docs.map(({ syntax }) => syntax).join(' ')).toBe(
    'key [NX|XX] [EX seconds] score member …',
  );
});

test.each([
  ['', 'key'],
  ['nx', 'key'],
  ['k nx', '[NX|XX]'],
  ['k NX EX ', '[EX seconds]'],
  ['k EX 5 ', 'score member …'],
  ['k 1 a 2 nx', 'score member …'],
])('after %j marks %s as the active argument', (text, syntax) => {
  expect(findActiveSyntax(docs, text)).toBe(syntax);
});

test('lists the options that can still precede the active argument', () => {
  expect(matchArguments(docs, ['k', '']).firstPossibleIndex).toBe(1);
});

const REPEATED = ['flags', ['optional', 'multiple']];
const xaddDocs = parseArgumentDocs([
  'arguments',
  [
    createValueDoc('key'),
    [
      'type',
      'block',
      ...OPTIONAL,
      'arguments',
      [
        createKeywordDoc('MAXLEN'),
        [
          'type',
          'oneof',
          ...OPTIONAL,
          'arguments',
          [createKeywordDoc('='), createKeywordDoc('~')],
        ],
        createValueDoc('threshold'),
        createValueDoc('count', 'token', 'LIMIT', ...OPTIONAL),
      ],
    ],
    createValueDoc('id'),
    createValueDoc('field', ...REPEATED),
  ],
] as RespReply);
const evalDocs = parseArgumentDocs([
  'arguments',
  [
    createValueDoc('script'),
    createValueDoc('numkeys'),
    createValueDoc('key', ...REPEATED),
    createValueDoc('arg', ...REPEATED),
  ],
] as RespReply);

test.each([
  's ',
  's MAXLEN 100 ',
  's MAXLEN ~ 100 ',
  's MAXLEN ~ 100 LIMIT 5 ',
])('after XADD %j marks the ID', (text) => {
  expect(findActiveSyntax(xaddDocs, text)).toBe('id');
});

test.each([
  ['x 0 ', '[arg …]'],
  ['x 2 a ', '[key …]'],
  ['x 2 a b ', '[arg …]'],
  ['x 1 a b c ', '[arg …]'],
])('after EVAL %j marks %s', (text, syntax) => {
  expect(findActiveSyntax(evalDocs, text)).toBe(syntax);
});

test('gives no hint if the server denies COMMAND DOCS', async () => {
  const { session } = await openTestSession(
    server,
    await server.createUser('~* +@read'),
  );

  expect(await fetchArgumentDocs(session, 'GET')).toEqual([]);
});
