import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { findServerBinary } from '../../../dev/server/startServer';
import { openTestCli } from '../../support/openTestCli';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const raw = String.raw;

const ASCII_LINES = [
  'PING',
  'ping "hello world"',
  'SET k v',
  '   set \t spaced    value  ',
  'SET "" ""',
  "SET '' ''",
  'SET "key with spaces" "value with spaces"',
  `SET k '{"a":1,"b":[true,null]}'`,
  raw`SET k "{\"a\":\"b\"}"`,
  raw`SET k 'it\'s'`,
  `SET k "it's"`,
  raw`SET k 'C:\new\table\x41'`,
  raw`SET k C:\new\x41`,
  raw`SET k "a\nb\rc\td\be\af"`,
  raw`SET "\x00\x02" "\xff\xFE\x7f"`,
  raw`SET k "\xZZ \x4 \q \\ \'"`,
  raw`SET k "\\x41"`,
  raw`SET k "ends with \\"`,
  raw`SET k 'two \\ backslashes'`,
  'SET k #not-a-comment;$HOME*',
  'SET k a>b',
  'SET text other NX',
  raw`ECHO "\x07\x08\t\n\r\"\\"`,
  raw`ECHO "\\x07"`,
  'ECHO ""',
  'GET text',
  'GET binary',
  'GET long',
  'GET missing',
  'MGET text missing binary',
  'TYPE list',
  'TTL missing',
  'INCRBY counter 9223372036854775806',
  'DECRBY counter 9007199254740995',
  'INCRBYFLOAT counter 0.5',
  'INCR text',
  'INCR list',
  'GET',
  'NOSUCHCOMMAND a "b c"',
  'HSET hash "f 3" "" f4 4',
  'HGETALL hash',
  'HSCAN hash 0',
  'LRANGE list 0 8',
  'LRANGE list 0 9',
  'LRANGE list 0 -1',
  'LRANGE missing 0 -1',
  'BLPOP missing 0.01',
  'BLPOP list 1',
  'ZADD sorted -inf low +inf high',
  'ZRANGE sorted 0 -1 WITHSCORES',
  'SADD set 3 1 2',
  'XADD stream 20-1 field "a b"',
  'XRANGE stream - +',
  'XREAD COUNT 2 STREAMS stream 0',
  'EVAL "return {1,{2,{},{3,false,{4}}},\'x\'}" 0',
  `EVAL "return {redis.status_reply('FINE'),redis.error_reply('BAD thing')}" 0`,
  'EVAL "return {KEYS[1],ARGV[1]}" 1 k "a\\x00b"',
  'INFO keyspace',
];

const NON_ASCII_LINES = [
  'SET ключ значение',
  'SET "名前" "こんにちは 🌍"',
  raw`SET k "é\xc3\xa9\é"`,
  "SET k 'it’s “quoted”'",
  'SET k it’s',
];

function runReferenceCli(line: string): string {
  const serverBinary = findServerBinary()!;
  const cliName = path.basename(serverBinary).replace('-server', '-cli');
  const output = execFileSync(
    path.join(path.dirname(serverBinary), cliName),
    ['-h', server.host, '-p', String(server.port), '--no-raw'],
    { input: `${line}\n`, encoding: 'utf8' },
  );
  // It prints the duration of a slow command, and reports keep the server's CRLF.
  return output
    .replace(/^\(\d+\.\d+s\)\n/m, '')
    .replace(/\r/g, '')
    .replace(/\n$/, '');
}

async function runOwnCli(line: string): Promise<string> {
  const { runLines } = await openTestCli(server);
  const [text] = await runLines(line);
  return text;
}

/** Runs `line` on freshly seeded data, and returns its output and the serialized data. */
async function observeOutcome(
  line: string,
  run: (line: string) => string | Promise<string>,
) {
  await server.runAll([
    ['FLUSHALL'],
    ['MSET', 'text', 'say "hi"', 'binary', '\x00\x1b\xff', 'counter', 1],
    ['SET', 'long', 'ab"\n'.repeat(3000)],
    ['HSET', 'hash', 'f1', 'v1', 'f2', 'line\nbreak'],
    [
      'RPUSH',
      'list',
      ...Array.from({ length: 105 }, (_, index) => `e${index}`),
    ],
    ['ZADD', 'sorted', 1, 'a', 2.5, 'b'],
    ...Array.from({ length: 11 }, (_, index) => [
      'XADD',
      'stream',
      `${index + 1}-1`,
      'f',
      index,
    ]),
  ]);
  const text = await run(line);
  const keys = ((await server.run('KEYS', '*')) as string[]).sort();
  const values = await server.runAll(keys.map((key) => ['DUMP', key]));
  return { text, keys, values };
}

test.each(ASCII_LINES)(
  'stores and prints like the reference client: %s',
  async (line) => {
    const expected = await observeOutcome(line, runReferenceCli);

    expect(await observeOutcome(line, runOwnCli)).toEqual(expected);
  },
);

test.each(NON_ASCII_LINES)(
  'stores the same bytes as the reference client: %s',
  async (line) => {
    const { keys, values } = await observeOutcome(line, runReferenceCli);

    expect(await observeOutcome(line, runOwnCli)).toMatchObject({
      keys,
      values,
    });
  },
);
