import { waitUntil } from '../../../dev/waitUntil';
import { REPLY_TIMEOUT_MS } from '../../../src/lib/resp/RespClient';
import { openTestCli } from '../../support/openTestCli';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

type TestCli = Awaited<ReturnType<typeof openTestCli>>;

async function dropAndReconnect({ session, recorder }: TestCli) {
  recorder.dropSockets();
  await session.connect();
}

const waitForBlockedClients = (count: number) =>
  waitUntil(async () =>
    String(await server.run('INFO', 'clients')).includes(
      `blocked_clients:${count}`,
    ),
  );

const readOnMainSocket = ({ session }: TestCli, key: string) =>
  session.main.listPrimaries()[0].runBatch([['GET', key]]);

afterEach(() => jest.useRealTimers());

test('keeps SELECT and MULTI away from the main socket', async () => {
  await server.run('SET', 'k', 'in db 0');
  const cli = await openTestCli(server);

  await cli.runLines('SELECT 3', 'MULTI');

  expect(await readOnMainSocket(cli, 'k')).toEqual(['in db 0']);
});

test('returns to the selected database after a reconnect', async () => {
  const cli = await openTestCli(server);
  await cli.runLines('SELECT 3', 'SET k three');

  await dropAndReconnect(cli);

  expect(await cli.runLines('GET k')).toEqual(['"three"']);
});

test('signs in as the same user after a reconnect', async () => {
  const { username, password } = await server.createUser('~* +@all');
  const cli = await openTestCli(server);
  await cli.runLines(`AUTH ${username} ${password}`);

  await dropAndReconnect(cli);

  expect(await cli.runLines('ACL WHOAMI')).toEqual([`"${username}"`]);
});

test.each([
  [['SELECT 99'], 0],
  [['MULTI', 'SELECT 2'], 0],
  [['MULTI', 'SELECT 2', 'EXEC'], 2],
  [['MULTI', 'SELECT 2', 'DISCARD'], 0],
  [['SELECT 2', 'RESET'], 0],
  [['SELECT 2', 'QUIT', 'PING'], 2],
])(
  'after %j reports database %d, as the server does',
  async (lines, dbIndex) => {
    const { runner, runLines } = await openTestCli(server);

    await runLines(...lines);

    expect(runner.state.dbIndex).toBe(dbIndex);
    await runLines('DISCARD');
    expect((await runLines('CLIENT INFO'))[0]).toContain(` db=${dbIndex} `);
  },
);

test('ends a transaction that EXEC aborts', async () => {
  const { runner, runLines } = await openTestCli(server);

  await runLines('MULTI', 'GET', 'EXEC');

  expect(runner.state.isInTransaction).toBe(false);
});

test.each([
  ['MULTI', 'transaction'],
  ['WATCH k', 'watch'],
])('reports the state of %s as lost in a drop', async (line, lostState) => {
  const cli = await openTestCli(server);
  const onLost = jest.fn();
  cli.runner.stateLost.subscribe(onLost);
  await cli.runLines(line);

  await dropAndReconnect(cli);

  expect(onLost.mock.calls).toEqual([[lostState]]);
});

test('sends no heartbeat into an open transaction', async () => {
  const { session, runLines } = await openTestCli(server);
  await runLines('MULTI', 'INCR n');

  session.setForeground(false);
  session.setForeground(true);

  expect(await runLines('EXEC')).toEqual(['1) (integer) 1']);
});

test('cancels a blocking command, which then takes no element', async () => {
  const { runner, runLines } = await openTestCli(server);
  const pending = runLines('BLPOP queue 30');
  await waitForBlockedClients(1);

  runner.close();

  expect(await pending).toEqual(['cli.writeCancelled']);
  await waitForBlockedClients(0);
  expect(await runLines('RPUSH queue a', 'LLEN queue')).toEqual([
    '(integer) 1',
    '(integer) 1',
  ]);
});

test('sends nothing if it is cancelled while its socket opens', async () => {
  const { runner, recorder, runLines } = await openTestCli(server, {
    dbIndex: 1,
  });
  recorder.holdReplies();
  const pending = runLines('SET k v');
  await waitUntil(() => recorder.commandNames.includes('SELECT'));

  runner.close();
  recorder.releaseReplies();

  expect(await pending).toEqual(['cli.cancelled']);
  expect(await runLines('EXISTS k')).toEqual(['(integer) 0']);
});

test('abandons a command that has no reply for 30 seconds', async () => {
  const { recorder, runLines } = await openTestCli(server);
  await runLines('PING');
  recorder.holdReplies();
  jest.useFakeTimers();

  const pending = runLines('GET k');
  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS + 100);

  expect(await pending).toEqual(['cli.abandoned']);
});

test('reports an unknown outcome for a write that a drop interrupts, and does not resend it', async () => {
  const cli = await openTestCli(server);
  cli.recorder.holdReplies('INCR');
  const pending = cli.runLines('INCR n');
  await waitUntil(async () => (await server.run('GET', 'n')) === '1');

  await dropAndReconnect(cli);

  expect(await pending).toEqual(['connection.outcomeUnknown']);
  expect(await cli.runLines('GET n')).toEqual(['"1"']);
});

test('pipelines 1,000 commands in two round trips', async () => {
  const { recorder, runLines } = await openTestCli(server);

  const texts = await runLines(...Array<string>(1000).fill('INCR n'));

  expect(texts.at(-1)).toBe('(integer) 1000');
  expect(recorder.roundTripCount).toBe(2);
});

test.each(['MULTI', 'SELECT 1'])(
  'sends no write after a denied %s',
  async (line) => {
    const user = await server.createUser('~* +@all -multi -select');
    const { runLines } = await openTestCli(server, user);

    const texts = await runLines(line, 'SET k v');

    expect(texts).toEqual([expect.stringContaining('NOPERM')]);
    expect(await server.run('EXISTS', 'k')).toBe(0);
  },
);

test('announces a key change after a write and none after a read', async () => {
  const { session, runLines } = await openTestCli(server);
  const onChange = jest.fn();
  session.keyChanges.subscribe(onChange);

  await runLines('GET k');
  await runLines('SET k v');

  expect(onChange.mock.calls).toEqual([[{ kind: 'unknown' }]]);
});
