import {
  type SentinelGroup,
  startSentinelGroup,
} from '../../../dev/server/startSentinelGroup';
import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { runCommand } from '../../../src/lib/resp/CommandRunner';
import { runWrite } from '../../../src/lib/write/runWrite';
import {
  advanceUntil,
  installFakeTimers,
} from '../../faults/installFakeTimers';
import { applyWrite } from '../../support/applyWrite';
import {
  createTestSession,
  openTestSession,
} from '../../support/openTestSession';

const KEY = asBytes('k');
let group: SentinelGroup;

beforeEach(async () => {
  group = await startSentinelGroup();
});
afterEach(() => {
  jest.useRealTimers();
  return group.stop();
});

function createSentinelSession(overrides = {}) {
  return createTestSession(group.sentinels[0], {
    sentinelEnabled: true,
    sentinelAddresses: group.sentinels.map(({ host, port }) => ({
      host,
      port,
    })),
    sentinelPrimaryName: group.primaryName,
    ...overrides,
  });
}

async function openSentinelSession(overrides = {}) {
  const opened = createSentinelSession(overrides);
  await opened.session.connect();
  return opened;
}

test('connects to the primary that a sentinel names', async () => {
  const { session } = await openSentinelSession();

  expect(session.main.locateKey(KEY).port).toBe(group.primary.port);
});

test('asks the next sentinel if one is down', async () => {
  await group.sentinels[0].kill();

  const { session } = await openSentinelSession();

  expect(session.state.status).toBe('connected');
});

test('names a primary that no sentinel monitors', async () => {
  const { session } = await openSentinelSession({ sentinelPrimaryName: 'x' });

  expect(session.state.error).toEqual({
    code: 'cluster.unknownPrimary',
    params: { name: 'x' },
  });
});

test('signs in to the sentinel with its own credentials', async () => {
  const { client } = group.sentinels[0];
  const { username, password } = await client.createUser('+@all');
  const { session, secretStore, recorder } = createSentinelSession({
    sentinelUsername: username,
    sentinelSecretRef: 'sentinel',
  });
  await secretStore.set('sentinel', password);

  await session.connect();

  expect(session.state.status).toBe('connected');
  expect(recorder.commands[0]).toEqual(['AUTH', username, password]);
});

test('a sentinel dialed as a server offers its primaries', async () => {
  const { session } = createTestSession(group.sentinels[0]);

  await session.connect();

  expect(session.state.error).toEqual({
    code: 'cluster.isSentinel',
    params: { primaryNames: group.primaryName },
  });
});

test('a direct connection to a replica is labeled as one', async () => {
  const { session } = await openTestSession(group.replica);

  expect(session.state.profile.isReplica).toBe(true);
});

test('a READONLY reply makes the session resolve the primary again', async () => {
  const { session } = await openSentinelSession();
  await group.primary.client.run(
    'REPLICAOF',
    group.replica.host,
    group.replica.port,
  );

  const write = runCommand(session.main.forKey(KEY), ['SET', KEY, 'v']);

  await expect(write).rejects.toMatchObject({ prefix: 'READONLY' });
  expect(session.state.status).toBe('connecting');
});

test('recovers from a killed primary without resending a write', async () => {
  const { session, recorder } = await openSentinelSession();
  group.primary.sendSignal('SIGSTOP');
  const write = runCommand(session.main.forKey(KEY), ['INCR', KEY]);
  const outcome = write.catch((error) => error.code);
  await waitUntil(async () => {
    // The promotion closes the replica's clients.
    const role = await group.replica.readText('ROLE').catch(() => '');
    return role.startsWith('master');
  }, 25_000);

  await group.primary.kill();

  await waitUntil(() => session.state.connectCount === 2, 30_000);
  expect(await outcome).toBe('connection.lost');
  expect(session.main.locateKey(KEY).port).toBe(group.replica.port);
  expect(recorder.commandNames.filter((name) => name === 'INCR')).toHaveLength(
    1,
  );
}, 120_000);

describe('a write', () => {
  const setValue = (writer) =>
    writer.send([KEY], () =>
      runCommand(writer.session.main.forKey(KEY), ['SET', KEY, 'v']),
    );
  const tryWrite = (session) => runWrite(session, async () => true, setValue);

  async function openWatchingSession() {
    const opened = await openSentinelSession();
    for (const { readText } of group.sentinels) {
      await waitUntil(async () =>
        /keyloupe.* sub=3/.test(await readText('CLIENT', 'LIST')),
      );
    }
    await waitUntil(() => opened.session.sentinels.isPrimaryCurrent);
    opened.recorder.reset();
    return opened;
  }

  const startFailover = () =>
    group.sentinels[0].client.run('SENTINEL', 'FAILOVER', group.primaryName);

  test('costs no extra round trip', async () => {
    const { session, recorder } = await openWatchingSession();

    await applyWrite(session, setValue);

    expect(recorder.commandNames).toContain('SENTINEL');
    expect(recorder.roundTripCount).toBe(1);
  });

  test('reaches the new primary after a failover that left the old one running', async () => {
    const { session } = await openWatchingSession();
    await startFailover();

    await waitUntil(() => session.state.connectCount === 2);
    await waitUntil(async () => (await tryWrite(session)).status === 'applied');

    expect(session.main.locateKey(KEY).port).toBe(group.replica.port);
  });

  test('is refused while a failover is under way', async () => {
    const { session } = await openWatchingSession();
    // The frozen replica keeps the promotion from finishing.
    group.replica.sendSignal('SIGSTOP');
    await startFailover();
    await waitUntil(() => !session.sentinels.isPrimaryCurrent);

    const outcome = await tryWrite(session);

    expect(outcome).toMatchObject({
      status: 'notApplied',
      error: { code: 'cluster.failingOver' },
    });
    expect(await group.primary.client.run('GET', KEY)).toBeNull();
  });

  test('that leaves before a failover’s announcement arrives has an unknown outcome', async () => {
    const { session, recorder } = await openWatchingSession();
    group.replica.sendSignal('SIGSTOP');
    recorder.holdReplies();
    await startFailover();

    const write = tryWrite(session);
    await waitUntil(() => recorder.commandNames.includes('SET'));
    recorder.releaseReplies();
    const outcome = await write;

    expect(outcome).toMatchObject({
      status: 'unknown',
      error: { info: { params: { context: 'failover' } } },
    });
  });

  test('that reaches the server after a failover has started has an unknown outcome', async () => {
    const { session } = await openWatchingSession();
    group.replica.sendSignal('SIGSTOP');
    const runDelayedWrite = async () => {
      await session.sentinels.checkPrimary();
      await startFailover();
      await waitUntil(() => !session.sentinels.isPrimaryCurrent);
      return runCommand(session.main.forKey(KEY), ['SET', KEY, 'v']);
    };

    const outcome = await runWrite(
      session,
      async () => true,
      (writer) => writer.send([KEY], runDelayedWrite),
    );

    expect(outcome.status).toBe('unknown');
  });

  test('that the user allowed without a sentinel stops once they report a failover', async () => {
    const { session, recorder } = await openWatchingSession();
    const setSentinelRule = async (rule: string) => {
      for (const { client } of group.sentinels) {
        await client.run('ACL', 'SETUSER', 'default', rule);
      }
    };
    jest.spyOn(session, 'confirmUnverifiedPrimary').mockResolvedValue(true);
    await setSentinelRule('-sentinel');
    await session.sentinels.checkPrimary();

    await runWrite(
      session,
      async () => true,
      async (writer) => {
        await setValue(writer);
        await setSentinelRule('+@all');
        group.replica.sendSignal('SIGSTOP');
        await startFailover();
        await waitUntil(
          async () =>
            (await session.sentinels.checkPrimary()) === 'failingOver',
        );
        await setValue(writer);
      },
    );

    expect(recorder.commandNames.filter((name) => name === 'SET')).toEqual([
      'SET',
    ]);
  });

  test.each([
    [true, 'applied', 'v'],
    [false, 'notApplied', null],
  ])(
    'that no sentinel confirms asks the user, and with the answer %s is %s',
    async (answer, expectedStatus, expectedValue) => {
      const { session } = await openWatchingSession();
      jest.spyOn(session, 'confirmUnverifiedPrimary').mockResolvedValue(answer);
      await Promise.all(group.sentinels.map((sentinel) => sentinel.kill()));
      await waitUntil(() => !session.sentinels.isPrimaryCurrent);

      const { status } = await tryWrite(session);

      expect([status, await group.primary.client.run('GET', KEY)]).toEqual([
        expectedStatus,
        expectedValue,
      ]);
    },
  );
});

test('waits for a failover beyond the three retries, and then connects by itself', async () => {
  const { session } = await openSentinelSession();
  const setDownAfter = (delayMs: number) =>
    Promise.all(
      group.sentinels.map(({ client }) =>
        client.run(
          'SENTINEL',
          'SET',
          group.primaryName,
          'down-after-milliseconds',
          delayMs,
        ),
      ),
    );
  await setDownAfter(30_000);
  installFakeTimers();
  let attemptCount = 0;
  session.stateChanges.subscribe(
    ({ error }) =>
      (attemptCount += Number(error?.code === 'cluster.primaryDown')),
  );

  await group.primary.kill();
  await advanceUntil(() => attemptCount > 10);
  const waitingStatus = session.state.status;
  await group.sentinels[0].client.run(
    'SENTINEL',
    'FAILOVER',
    group.primaryName,
  );
  await advanceUntil(() => session.state.status === 'connected');

  expect([waitingStatus, session.main.locateKey(KEY).port]).toEqual([
    'connecting',
    group.replica.port,
  ]);
}, 60_000);
