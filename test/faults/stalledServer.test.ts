import { waitUntil } from '../../dev/waitUntil';
import { HEARTBEAT_TIMEOUT_MS } from '../../src/lib/connection/ClientPool';
import { HEARTBEAT_INTERVAL_MS } from '../../src/lib/connection/LinkManager';
import { runCommand } from '../../src/lib/resp/CommandRunner';
import { REPLY_TIMEOUT_MS, SILENCE_MS } from '../../src/lib/resp/RespClient';
import { openTestSession } from '../support/openTestSession';
import { setUpServer } from '../support/setUpServer';
import { COUNTER_KEY, incrementCounter, readCounter } from './incrementCounter';
import { installFakeTimers } from './installFakeTimers';

const server = setUpServer();

beforeEach(async () => {
  await server.run('SET', COUNTER_KEY, 0);
  installFakeTimers();
});
afterEach(() => jest.useRealTimers());

/** Starts a check-and-set whose replies are held from `heldCommand` onwards. */
async function startStalledWrite(heldCommand: string) {
  const { session, recorder } = await openTestSession(server);
  recorder.holdReplies(heldCommand);
  const outcome = incrementCounter(session);
  await waitUntil(() => recorder.commandNames.includes(heldCommand));
  return { session, recorder, outcome };
}

test.each([
  ['MULTI', 'connection.replyTimeout', '0'],
  ['EXEC', 'connection.outcomeUnknown', '11'],
])(
  'a stall at %s ends as %s, and the late replies reach nobody',
  async (heldCommand, expectedCode, expectedValue) => {
    const { session, recorder, outcome } = await startStalledWrite(heldCommand);

    await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS + 100);
    recorder.releaseReplies();
    await session.connect();

    expect(await outcome).toBe(expectedCode);
    expect(await readCounter(session)).toBe(expectedValue);
  },
);

test('a caller that waits behind a stalled write learns that it was not sent', async () => {
  const { session } = await startStalledWrite('MULTI');
  const outcome = incrementCounter(session);

  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS + 100);

  expect(await outcome).toBe('connection.notConnected');
});

test('the heartbeat does not end a slow command on another socket', async () => {
  const { session, recorder } = await openTestSession(server);
  const client = await session.openClient();
  recorder.holdReplies();
  const reply = runCommand(client, ['INCR', COUNTER_KEY]).catch(String);

  await jest.advanceTimersByTimeAsync(
    HEARTBEAT_INTERVAL_MS + HEARTBEAT_TIMEOUT_MS + 100,
  );
  recorder.releaseReplies();

  expect(await reply).toBe(1);
});

describe('after the system has suspended the app for an hour', () => {
  /** The clock moves on, and the overdue timers fire before any socket event. */
  async function resumeWithStalledWrite() {
    const stalled = await startStalledWrite('EXEC');
    jest.setSystemTime(Date.now() + 3_600_000);
    await jest.advanceTimersByTimeAsync(SILENCE_MS + 100);
    return stalled;
  }

  test('a reply that arrived meanwhile is still read', async () => {
    const { recorder, outcome } = await resumeWithStalledWrite();

    recorder.releaseReplies();

    expect(await outcome).toBe('saved');
  });

  test('a socket that stays silent is closed within seconds', async () => {
    const { outcome } = await resumeWithStalledWrite();

    await jest.advanceTimersByTimeAsync(3000);

    expect(await outcome).toBe('connection.outcomeUnknown');
  });
});

test('closing a stalled session leaves no socket and no timer', async () => {
  const { session, recorder, outcome } = await startStalledWrite('EXEC');
  await session.openClient();

  session.close();
  await outcome;

  expect(recorder.openSocketCount).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
