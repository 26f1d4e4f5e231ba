import { canHoldLoading } from '../../../dev/server/refusals';
import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { readCondition } from '../../../src/lib/connection/serverCondition';
import { stopScript } from '../../../src/lib/connection/stopScript';
import { runCommand } from '../../../src/lib/resp/CommandRunner';
import { ServerError } from '../../../src/lib/resp/reply';
import {
  advanceUntil,
  installFakeTimers,
} from '../../faults/installFakeTimers';
import {
  filterRefusalCases,
  setUpRefusingServer,
} from '../../faults/setUpRefusingServer';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';

const { server, startRefusing, stopRefusing } = setUpRefusingServer();
const KEY = asBytes('k');
const CONDITIONS = filterRefusalCases([
  ['MISCONF', 'persistenceFailed'],
  ['MASTERDOWN', 'primaryDown'],
  ['LOADING', 'loading'],
  ['BUSY', 'busy'],
  ['OOM', 'outOfMemory'],
]);

beforeEach(async () => {
  await server.runAll([
    ['SET', KEY, 'in 0'],
    ['SELECT', 3],
    ['SET', KEY, 'in 3'],
  ]);
  installFakeTimers();
});
afterEach(() => jest.useRealTimers());

const runInSession = (session, ...command) =>
  runCommand(session.main.forKey(KEY), command);
const tryWrite = (session) =>
  runInSession(session, 'SET', 'other', 'v').catch(String);

async function openInCondition(refusal, overrides = {}) {
  await startRefusing(refusal);
  return openTestSession(server, overrides);
}

test.each(CONDITIONS)(
  'a server that answers %s is connected, as %s',
  async (refusal, expectedKind) => {
    const { session } = await openInCondition(refusal);

    // Redis 6 shows MASTERDOWN only to a command that reads a key.
    await runInSession(session, 'GET', KEY).catch(String);

    expect(session.state.status).toBe('connected');
    expect(session.condition.kind).toBe(expectedKind);
  },
);

test.each(CONDITIONS)(
  '%s in an open session becomes the condition %s, without a reconnect',
  async (refusal, expectedKind) => {
    const { session } = await openTestSession(server);
    await startRefusing(refusal);

    await runInSession(session, 'GET', KEY).catch(String);
    await tryWrite(session);

    await waitUntil(() => session.condition?.kind === expectedKind);
    expect(session.state.connectCount).toBe(1);
  },
);

test.each(CONDITIONS)('%s clears by itself', async (refusal) => {
  const { session } = await openInCondition(refusal);
  await runInSession(session, 'GET', KEY).catch(String);

  await stopRefusing();

  await advanceUntil(
    () => !session.condition && session.state.status === 'connected',
  );
  expect(await runInSession(session, 'GET', KEY)).toBe('in 0');
});

test('reads and CONFIG work after a failed snapshot', async () => {
  const { session } = await openInCondition('MISCONF');

  expect(await runInSession(session, 'GET', KEY)).toBe('in 0');
  expect(await runInSession(session, 'CONFIG', 'GET', 'save')).toEqual([
    'save',
    '3600 1',
  ]);
});

const testLoading = canHoldLoading() ? test : test.skip;

testLoading('a server that is loading reports its progress', async () => {
  const { session } = await openInCondition('LOADING');

  await advanceUntil(() => session.condition.progress > 0);

  expect(session.condition.progress).toBeLessThan(1);
});

test('the screens are told to read again once reads work', async () => {
  const { session } = await openInCondition('MASTERDOWN');
  await runInSession(session, 'GET', KEY).catch(String);
  const changes = [];
  session.keyChanges.subscribe((change) => changes.push(change));

  await stopRefusing();
  await advanceUntil(() => !session.condition);

  expect(changes).toEqual([{ kind: 'unknown' }]);
});

test('a healthy server is sent no check', async () => {
  const { session, recorder } = await openTestSession(server);

  await jest.advanceTimersByTimeAsync(10_000);

  expect([session.condition, recorder.commands]).toEqual([undefined, []]);
});

describe('a script that never ends', () => {
  const stopBusyScript = (session) =>
    applyWrite(session, stopScript, session.condition.endpoint, 'SCRIPT');

  test.each([0, 3])(
    'is stopped from db %d, whose keys are read afterwards',
    async (dbIndex) => {
      const { session } = await openInCondition('BUSY', { dbIndex });

      await stopBusyScript(session);

      await advanceUntil(() => session.state.connectCount === 2);
      expect(await runInSession(session, 'GET', KEY)).toBe(`in ${dbIndex}`);
    },
  );

  test('is stopped from a session that was already open in db 3', async () => {
    const { session } = await openTestSession(server, { dbIndex: 3 });
    await startRefusing('BUSY');
    await runInSession(session, 'GET', KEY).catch(String);

    await stopBusyScript(session);

    await advanceUntil(() => !session.condition);
    expect(await runInSession(session, 'GET', KEY)).toBe('in 3');
  });

  test('lets no command reach db 0 instead of the database that it kept from being selected', async () => {
    const { session } = await openInCondition('BUSY', { dbIndex: 3 });

    await stopRefusing();

    await expect(runInSession(session, 'GET', KEY)).rejects.toMatchObject({
      code: 'connection.busy',
    });
  });

  test.each([
    [
      'BUSY Redis is busy running a script. You can only call FUNCTION KILL or SHUTDOWN NOSAVE.',
      'FUNCTION',
    ],
    ['BUSY Slow module operation', undefined],
  ])('%j is stopped with %s', (message, killCommand) => {
    const condition = readCondition({ replies: [new ServerError(message)] });

    expect(condition).toEqual({ kind: 'busy', killCommand });
  });
});

describe('a write pause', () => {
  async function startPausedWrite() {
    const opened = await openTestSession(server);
    await startRefusing('PAUSE');
    const write = runInSession(opened.session, 'APPEND', KEY, '!');
    await waitUntil(async () =>
      String(await server.run('CLIENT', 'LIST')).includes('flags=b'),
    );
    return { ...opened, write };
  }

  test('does not hold a read that was sent behind the write', async () => {
    const { session, write } = await startPausedWrite();
    write.catch(String);
    const reader = session.createReader(new AbortController().signal);
    let value;

    void runCommand(reader.forKey(KEY), ['GET', KEY]).then(
      (reply) => (value = reply),
    );
    await advanceUntil(() => value);

    expect(value).toBe('in 0');
  });

  test('that outlasts the write’s timeout costs the write, not the session', async () => {
    const { session, write } = await startPausedWrite();
    let errorCode;
    write.catch((error) => (errorCode = error.code));

    await advanceUntil(() => errorCode);

    expect(errorCode).toBe('connection.replyTimeout');
    expect(session.state).toMatchObject({
      status: 'connected',
      connectCount: 1,
    });
  });

  test('is named while the write waits, which is applied once afterwards', async () => {
    const { session, write } = await startPausedWrite();
    await advanceUntil(() => session.condition?.kind === 'writePause');

    await stopRefusing();

    expect(await write).toBe('in 0!'.length);
  });
});

describe('a server that stops answering', () => {
  afterEach(() => server.process.sendSignal('SIGCONT'));

  async function freezeServer() {
    const opened = await openTestSession(server);
    server.process.sendSignal('SIGSTOP');
    runInSession(opened.session, 'INFO').catch(String);
    await jest.advanceTimersByTimeAsync(3100);
    return opened;
  }

  test('is marked as unresponsive within about three seconds', async () => {
    const { session } = await freezeServer();

    expect(session.condition.kind).toBe('unresponsive');
  });

  test('is unmarked when it answers again', async () => {
    const { session } = await freezeServer();

    server.process.sendSignal('SIGCONT');

    await waitUntil(() => !session.condition);
    expect(session.state.connectCount).toBe(1);
  });
});
