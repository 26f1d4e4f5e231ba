import { expandConnectionSeed } from '../../../dev/AppSeed';
import {
  CONNECT_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
} from '../../../src/lib/connection/ClientPool';
import { HEARTBEAT_INTERVAL_MS } from '../../../src/lib/connection/LinkManager';
import { Session } from '../../../src/lib/connection/Session';
import { MemorySecretStore } from '../../fakes/MemorySecretStore';
import { createScriptedNetwork } from '../../fakes/ScriptedTransport';

const HEALTHY = { replies: () => '+OK\r\n' };
const REFUSING = { connect: 'refuse' };
/** Answers AUTH, PING, INFO, HELLO and COMMAND, then nothing. */
const HALF_OPEN = { replies: Array(5).fill('+OK\r\n') };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSession(...scripts) {
  const { createConnector, transports } = createScriptedNetwork(...scripts);
  const { connection, secrets } = expandConnectionSeed({
    name: 'Scripted',
    host: 'scripted.invalid',
    port: 1,
    password: 'secret',
  });
  const session = new Session({
    getConnection: () => connection,
    getReadOnlyConfirm: () => true,
    dbIndex: 0,
    createConnector,
    secretStore: new MemorySecretStore(secrets),
  });
  return { session, transports };
}

async function openSession(...scripts) {
  const opened = createSession(...scripts);
  await opened.session.connect();
  return opened;
}

test('a stalled connect fails after 10 s', async () => {
  const { session } = createSession({ connect: 'stall' });
  void session.connect();

  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

  expect(session.state.error.code).toBe('connection.connectTimeout');
});

test('a first connect that fails is not retried', async () => {
  const { session, transports } = await openSession(REFUSING);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(session.state.status).toBe('error');
  expect(transports).toHaveLength(1);
});

test('a drop is retried after 1, 2 and 4 s, then becomes an error', async () => {
  const { session, transports } = await openSession(HEALTHY, REFUSING);
  const retryCountBySecond = [];

  transports[0].drop();
  for (let second = 1; second <= 9; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    retryCountBySecond.push(transports.length - 1);
  }

  expect(retryCountBySecond).toEqual([1, 1, 2, 2, 2, 2, 3, 3, 3]);
  expect(session.state.status).toBe('error');
});

test('a rejected password is not retried, even when the network returns', async () => {
  const { session, transports } = await openSession(HEALTHY, {
    replies: ['-WRONGPASS invalid username-password pair\r\n'],
  });

  transports[0].drop();
  await jest.advanceTimersByTimeAsync(60_000);
  session.setOnline(false);
  session.setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(transports).toHaveLength(2);
});

test('no retry is spent while the device is offline', async () => {
  const { session, transports } = await openSession(HEALTHY);

  session.setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(transports.map(({ isClosed }) => isClosed)).toEqual([true]);
});

test('an explicit connect that fails while offline waits for the network', async () => {
  const { session } = createSession(REFUSING, HEALTHY);
  session.setOnline(false);
  await session.connect();
  const statusWhileOffline = session.state.status;

  session.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect([statusWhileOffline, session.state.status]).toEqual([
    'connecting',
    'connected',
  ]);
});

test('a server that was reached while offline is retried after a drop', async () => {
  const { session, transports } = createSession(HEALTHY);
  session.setOnline(false);
  await session.connect();

  transports[0].drop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(session.state).toMatchObject({ status: 'connected', connectCount: 2 });
});

test('reconnects as soon as the network returns', async () => {
  const { session } = await openSession(HEALTHY);
  session.setOnline(false);

  session.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(session.state).toMatchObject({ status: 'connected', connectCount: 2 });
});

test('the heartbeat replaces a half-open socket', async () => {
  const { session } = await openSession(HALF_OPEN, HEALTHY);

  await jest.advanceTimersByTimeAsync(
    HEARTBEAT_INTERVAL_MS + HEARTBEAT_TIMEOUT_MS + 1100,
  );

  expect(session.state.connectCount).toBe(2);
});

test('no heartbeat is sent in the background', async () => {
  const { session, transports } = await openSession(HEALTHY);
  const commandCount = transports[0].commands.length;

  session.setForeground(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(transports[0].commands).toHaveLength(commandCount);
});

test('a return to the foreground checks the socket at once', async () => {
  const { session } = await openSession(HALF_OPEN, HEALTHY);
  session.setForeground(false);

  session.setForeground(true);
  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + 1100);

  expect(session.state.connectCount).toBe(2);
});

test('closing cancels a connect that is under way', async () => {
  const { session, transports } = createSession({ connect: 'stall' });
  void session.connect();
  await jest.advanceTimersByTimeAsync(0);

  session.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(session.state.status).toBe('idle');
  expect(transports.map(({ isClosed }) => isClosed)).toEqual([true]);
});

test('a session that a listener closes as it starts to connect opens no socket', async () => {
  const { session, transports } = createSession(HEALTHY);
  const unsubscribe = session.stateChanges.subscribe(() => {
    unsubscribe();
    session.close();
  });

  await session.connect();

  expect(transports).toEqual([]);
});
