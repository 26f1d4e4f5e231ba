import { encodeUtf8 } from '../../../src/lib/bytes/byteString';
import {
  MAX_STORED_RESPONSE_LENGTH,
  summarizeOutcome,
} from '../../../src/lib/cli/cliEntry';
import { maskArguments } from '../../../src/lib/cli/maskSecrets';
import { parseCommandLine } from '../../../src/lib/cli/parseCommandLine';
import { formatCommandLine } from '../../../src/lib/cli/quoteArgument';
import '../../../src/translations';
import { applyWrite } from '../../support/applyWrite';
import { openTestCli } from '../../support/openTestCli';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer({ config: ['masterauth hunter2'] });

/** Runs the lines, and returns the last one as history stores it. */
async function summarizeLines(lines: string[], knownSecrets: string[] = []) {
  const { catalog, runBatch } = await openTestCli(server);
  const outcome = (await runBatch(lines)).at(-1)!;
  const line = lines.at(-1)!;
  const parsedLine = { line, args: parseCommandLine(line) };
  return summarizeOutcome(parsedLine, outcome, {
    catalog,
    knownSecrets: knownSecrets.map(encodeUtf8),
  });
}

test.each([
  ['AUTH hunter2', 'AUTH ••••••'],
  ['auth ops hunter2', 'auth ops ••••••'],
  ['AUTH two word secret', 'AUTH •••••• •••••• ••••••'],
  ['HELLO 2 AUTH ops hunter2 SETNAME x', 'HELLO 2 AUTH ops •••••• SETNAME x'],
  ['MIGRATE h 1 k 0 9 AUTH hunter2', 'MIGRATE h 1 k 0 9 AUTH ••••••'],
  ['MIGRATE h 1 k 0 9 AUTH2 ops hunter2', 'MIGRATE h 1 k 0 9 AUTH2 ops ••••••'],
  [
    'ACL SETUSER ops on >hunter2 <old #ab ~*',
    'ACL SETUSER ops on >•••••• <•••••• #•••••• ~*',
  ],
  ['CONFIG SET hz 9 RequirePass hunter2', 'CONFIG SET hz 9 RequirePass ••••••'],
  [
    'CONFIG SET tls-client-key-file-pass x',
    'CONFIG SET tls-client-key-file-pass ••••••',
  ],
  ['SENTINEL SET main auth-pass hunter2', 'SENTINEL SET main auth-pass ••••••'],
  [
    'SENTINEL CONFIG SET sentinel-pass x',
    'SENTINEL CONFIG SET sentinel-pass ••••••',
  ],
  [
    'CONFIG SET tls-alt-key-file-pass x',
    'CONFIG SET tls-alt-key-file-pass ••••••',
  ],
  [
    'CLUSTER MIGRATESLOTS SLOTSRANGE 0 1 NODE n AUTH bob hunter2',
    'CLUSTER MIGRATESLOTS SLOTSRANGE 0 1 NODE n AUTH bob ••••••',
  ],
  ['CONFIG GET requirepass hz', 'CONFIG GET requirepass hz'],
  ['SET auth token', 'SET auth token'],
])('masks %s as %s', (line, expected) => {
  expect(formatCommandLine(maskArguments(parseCommandLine(line)))).toBe(
    expected,
  );
});

test.each([
  [['CONFIG GET masterauth']],
  [['CONFIG GET *auth*']],
  [['MULTI', 'CONFIG GET masterauth', 'EXEC']],
  [['AUHT hunter2']],
  [['CONFIG SET requirepas hunter2']],
  [['ACL SETUSER ops hunter2']],
  [['ACL SETUSER ops <hunter2']],
  [['HELLO 2 AUHT ops hunter2']],
  [['MIGRATE 127.0.0.1 1 k 0 9 AUHT hunter2']],
  [['hunter2']],
  [['HELLO ops hunter2']],
  [['MULTI', 'ACL SETUSER ops on hunter2']],
  [['MULTI', 'ACL SETUSER ops on hunter2', 'EXEC']],
  [['MULTI', 'CONFIG SET requirpass hunter2']],
  [['"AUTH hunter2"']],
  [['redis://ops:hunter2@cache.example.com:6379']],
])('stores no password after %j', async (lines) => {
  const text = JSON.stringify(await summarizeLines(lines));

  expect(text).toContain('••••••');
  expect(text).not.toContain('hunter2');
});

test.each(['ACL LIST', 'ACL GETUSER limited', 'ACL GENPASS'])(
  'stores no password hash from %s',
  async (line) => {
    await server.createUser('~* +@read');

    const { response } = await summarizeLines([line]);

    expect(response).toContain('••••••');
    expect(response).not.toMatch(/[\da-f]{64}/);
  },
);

test('masks a known secret inside an argument and inside a reply, although both escape it', async () => {
  const entry = await summarizeLines(
    ['ECHO "url=p\\"ä\\\\ss@host"'],
    ['p"ä\\ss'],
  );

  expect(entry).toMatchObject({
    command: 'ECHO url=••••••@host',
    response: '"url=••••••@host"',
  });
});

test.each([
  [`EVAL "return redis.call('PING')" 0`, `EVAL "return redis.call('PING')" 0`],
  ['ECHO redis', 'ECHO ••••••'],
  ['ECHO redis://ops:redis@host', 'ECHO redis://ops:••••••@host'],
])('with the password redis, stores %s as %s', async (line, expected) => {
  expect((await summarizeLines([line], ['redis'])).command).toBe(expected);
});

test('leaves no part of a known secret where the stored reply is cut', async () => {
  await server.run(
    'SET',
    'k',
    `${'x'.repeat(MAX_STORED_RESPONSE_LENGTH - 5)}hunter2 and more`,
  );

  const { response, isResponseTruncated } = await summarizeLines(
    ['GET k'],
    ['hunter2'],
  );

  expect(isResponseTruncated).toBe(true);
  expect(response.slice(-6)).toBe('xx••••');
});

test('stores no argument of an unknown command that got no reply', async () => {
  const { session, catalog, runner } = await openTestCli(server);
  const line = 'AUHT hunter2';

  const outcome = await applyWrite(session, (writer) => {
    session.close();
    return runner.runCommand(parseCommandLine(line), { catalog, writer });
  });
  const entry = summarizeOutcome(
    { line, args: parseCommandLine(line) },
    outcome,
    { catalog, knownSecrets: [] },
  );

  expect(entry).toMatchObject({ kind: 'failure', command: 'AUHT ••••••' });
});
