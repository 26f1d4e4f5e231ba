import { TrafficRecorder } from '../../../dev/server/TrafficRecorder';
import { waitUntil } from '../../../dev/waitUntil';
import { runKeyJob } from '../../../src/lib/bulk/runKeyJob';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { hasCommand } from '../../../src/lib/connection/serverProfile';
import { isDenial } from '../../../src/lib/errors';
import { runCommand } from '../../../src/lib/resp/CommandRunner';
import { ServerError } from '../../../src/lib/resp/reply';
import { MAX_REPLY_BYTES } from '../../../src/lib/resp/RespDecoder';
import { createScriptedNetwork } from '../../fakes/ScriptedTransport';
import {
  advanceUntil,
  installFakeTimers,
} from '../../faults/installFakeTimers';
import { applyWrite } from '../../support/applyWrite';
import { freezeClock } from '../../support/freezeClock';
import {
  createTestSession,
  openTestSession,
} from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { DELETE } from '../bulk/support';

const server = setUpServer();
const KEY = asBytes('k');

beforeEach(() => server.run('SET', KEY, 'v'));
afterEach(async () => {
  jest.useRealTimers();
  // The server may not have freed the test's sockets yet.
  await waitUntil(() =>
    server.run('CONFIG', 'SET', 'maxclients', 100).catch(() => false),
  );
  await server.run('CONFIG', 'SET', 'timeout', 0);
});

const getValue = (executor) => runCommand(executor.forKey(KEY), ['GET', KEY]);

async function listOwnClients(session) {
  const lines = String(await server.run('CLIENT', 'LIST'))
    .trim()
    .split('\n');
  return lines
    .map((line) =>
      Object.fromEntries(line.split(' ').map((field) => field.split('='))),
    )
    .filter(({ name }) => session.isOwnClient(name));
}

const isBlocked = async (session) =>
  (await listOwnClients(session)).some(({ flags }) => flags.includes('b'));

describe('in CLIENT LIST', () => {
  async function openEveryKindOfSocket() {
    const { session } = await openTestSession(server);
    await getValue(session.jobs);
    await runCommand(await session.openClient({ purpose: 'cli' }), ['PING']);
    return session;
  }

  test('each socket is named by its purpose, and told from another session’s', async () => {
    await openTestSession(server);
    const session = await openEveryKindOfSocket();

    const names = (await listOwnClients(session)).map(({ name }) => name);

    expect(names).toEqual([
      expect.stringMatching(/^keyloupe-\w+-main$/),
      expect.stringMatching(/^keyloupe-\w+-job$/),
      expect.stringMatching(/^keyloupe-\w+-cli$/),
    ]);
  });

  test('where the server has them, each has the library name, and all but the CLI’s have NO-TOUCH', async () => {
    const isSupported = await server.run('CLIENT', 'NO-TOUCH', 'OFF').then(
      () => true,
      () => false,
    );
    const session = await openEveryKindOfSocket();

    const clients = await listOwnClients(session);

    expect(
      clients.map((client) => [
        client['lib-name'] === 'keyloupe',
        client.flags.includes('T'),
      ]),
    ).toEqual([
      [isSupported, isSupported],
      [isSupported, isSupported],
      [isSupported, false],
    ]);
  });

  test('a name that an ACL denies is not tried on later sockets', async () => {
    const { session } = await openTestSession(
      server,
      await server.createUser('~* +@all -client'),
    );
    await server.run('ACL', 'LOG', 'RESET');

    await getValue(session.jobs);

    expect(await server.run('ACL', 'LOG')).toEqual([]);
  });
});

describe('a slow read', () => {
  /** BLPOP simulates a reply that takes long to arrive. */
  async function startSlowRead() {
    const { session } = await openTestSession(server);
    installFakeTimers();
    const controller = new AbortController();
    const runner = session.createReader(controller.signal).forKey(KEY);
    const read = runCommand(runner, ['BLPOP', 'list', 0]).catch(
      () => 'abandoned',
    );
    await waitUntil(() => isBlocked(session));
    return { session, controller, read };
  }

  test('delays no later request, and still gets its reply', async () => {
    const { session, read } = await startSlowRead();
    await jest.advanceTimersByTimeAsync(1400);

    const value = await getValue(session.main);
    await server.run('RPUSH', 'list', 'element');

    expect([value, await read]).toEqual(['v', ['list', 'element']]);
  });

  test('is dropped once abandoned, without a reconnect', async () => {
    const { session, controller, read } = await startSlowRead();

    controller.abort();
    await advanceUntil(async () => !(await isBlocked(session)));

    expect([await read, await getValue(session.main)]).toEqual([
      'abandoned',
      'v',
    ]);
    expect(session.state.connectCount).toBe(1);
  });

  test('is kept once abandoned while a write waits behind it', async () => {
    const { session, controller } = await startSlowRead();
    const write = runCommand(session.main.forKey(KEY), ['INCR', 'counter']);

    controller.abort();
    await jest.advanceTimersByTimeAsync(1400);
    await server.run('RPUSH', 'list', 'element');

    expect(await write).toBe(1);
  });

  test('is waited for if the server takes no further socket', async () => {
    const { session } = await startSlowRead();
    await server.run('CONFIG', 'SET', 'maxclients', 2);
    await server.run('CONFIG', 'RESETSTAT');
    await jest.advanceTimersByTimeAsync(1400);

    const value = getValue(session.main);
    await waitUntil(
      async () =>
        !String(await server.run('INFO', 'stats')).includes(
          'rejected_connections:0',
        ),
    );
    await server.run('RPUSH', 'list', 'element');

    expect(await value).toBe('v');
  });
});

test('a reply over the size limit costs its socket, not the session', async () => {
  const network = createScriptedNetwork({
    replies: ([name]) =>
      name === 'SCAN' ? `$${MAX_REPLY_BYTES + 1}\r\n` : '+OK\r\n',
  });
  const { session } = createTestSession(
    server,
    {},
    new TrafficRecorder(network.createConnector),
  );
  await session.connect();

  const scan = runCommand(session.main.forKey(KEY), ['SCAN', 0]);

  await expect(scan).rejects.toMatchObject({
    code: 'connection.replyTooLarge',
  });
  expect(await getValue(session.main)).toEqual({ bytes: 'OK' });
});

test('an idle socket that the server closes is reopened without a change of state', async () => {
  const { session } = await openTestSession(server);
  const [{ id }] = await listOwnClients(session);
  const states = [];
  session.stateChanges.subscribe((state) => states.push(state));

  await server.run('CONFIG', 'SET', 'timeout', 1);
  await waitUntil(async () =>
    (await listOwnClients(session)).some((client) => client.id !== id),
  );

  expect(states).toEqual([]);
});

describe('a close during a read, on an idle socket with a round trip of 200 ms', () => {
  /** BLPOP keeps the read in flight until the socket closes. */
  async function closeDuringRead(delayMs: number) {
    const { session } = await openTestSession(server);
    const reader = session.createReader(new AbortController().signal);
    const clock = freezeClock();
    const advanceClock = (durationMs: number) =>
      clock.mockReturnValue(Date.now() + durationMs);
    const firstRead = getValue(reader);
    advanceClock(200);
    await firstRead;
    advanceClock(5000);
    const [{ id }] = await listOwnClients(session);

    const read = runCommand(reader.forKey(KEY), ['BLPOP', 'list', 0]).catch(
      (error) => error.code,
    );
    await waitUntil(() => isBlocked(session));
    advanceClock(delayMs);
    await server.runAll([
      ['MULTI'],
      ['CLIENT', 'KILL', 'ID', id],
      ['RPUSH', 'list', 'element'],
      ['EXEC'],
    ]);
    return read;
  }

  test('is an idle timeout after 50 ms, so the read is sent again', async () => {
    expect(await closeDuringRead(50)).toEqual(['list', 'element']);
  });

  test('is the read’s fault after 250 ms', async () => {
    expect(await closeDuringRead(250)).toBe('connection.requestDropped');
  });
});

test('a socket that closes in the background is reopened only on return', async () => {
  const { session, recorder } = await openTestSession(server);
  session.setForeground(false);
  await server.run('CLIENT', 'KILL', 'TYPE', 'normal');
  await waitUntil(() => recorder.openSocketCount === 0);

  session.setForeground(true);

  await waitUntil(async () => (await listOwnClients(session)).length === 1);
  expect(session.state.connectCount).toBe(1);
});

test('a server that comes back as a replica is not taken for an idle close', async () => {
  const { session } = await openTestSession(server);

  await server.runAll([
    ['REPLICAOF', server.host, server.port],
    ['CLIENT', 'KILL', 'TYPE', 'normal'],
  ]);
  await waitUntil(() => session.state.connectCount === 2);
  await server.run('REPLICAOF', 'NO', 'ONE');

  expect(session.state.profile.isReplica).toBe(true);
});

test('at the client limit, a deletion reports the refusal and nothing as unknown', async () => {
  const { session } = await openTestSession(server);
  await server.run('CONFIG', 'SET', 'maxclients', 2);

  const report = await applyWrite(session, runKeyJob, DELETE, [KEY]);

  expect(report).toMatchObject({
    error: { code: 'connection.tooManyClients' },
    counts: { succeeded: 0, unknown: 0 },
  });
});

test('the profile knows that a command is missing', async () => {
  const { session } = await openTestSession(server);

  expect(hasCommand(session.state.profile, 'JSON.GET')).toBe(false);
});

test('a command that Upstash does not offer counts as a denial', () => {
  const { info } = new ServerError("ERR Command is not available: 'CONFIG'");

  expect(isDenial(info)).toBe(true);
});
