import {
  type SentinelGroup,
  startSentinelGroup,
} from '../../../dev/server/startSentinelGroup';
import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { runCommand } from '../../../src/lib/resp/CommandRunner';
import {
  createTestSession,
  openTestSession,
} from '../../support/openTestSession';

const KEY = asBytes('k');
let group: SentinelGroup;

beforeEach(async () => {
  group = await startSentinelGroup();
});
afterEach(() => group.stop());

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
