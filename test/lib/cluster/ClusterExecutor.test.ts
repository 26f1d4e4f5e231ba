import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { runCheckAndSet } from '../../../src/lib/keys/checkAndSet';
import { runCommand } from '../../../src/lib/resp/CommandRunner';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import {
  findKeyOn,
  setUpCluster,
  setUpDisposableCluster,
  startMigration,
} from '../../support/setUpCluster';

const getValue = (session, key) =>
  runCommand(session.main.forKey(asBytes(key)), ['GET', key]);

const saveValue = (session, key, value) =>
  applyWrite(session, runCheckAndSet, {
    key: asBytes(key),
    expectedType: 'string',
    reads: [['GET', key]],
    planWrites: () => [['SET', key, value]],
  });

describe('a healthy cluster', () => {
  const cluster = setUpCluster();
  const keys = Array.from({ length: 100 }, (_, index) => `k:\xff${index}`);

  test('is detected from any one node', async () => {
    const { session } = await openTestSession(cluster.primaries[2]);

    const ports = session.main
      .listPrimaries()
      .map((node) => node.endpoint.port);

    expect(session.state.profile).toMatchObject({
      mode: 'cluster',
      databaseCount: 1,
    });
    expect(ports.sort()).toEqual(cluster.primaries.map((n) => n.port).sort());
  });

  test('opens no socket to another node before it is needed', async () => {
    const { recorder } = await openTestSession(cluster);

    expect(recorder.openSocketCount).toBe(1);
  });

  test('routes binary keys without a redirection', async () => {
    await cluster.runAll(keys.map((key) => ['SET', key, key]));
    const { session, recorder } = await openTestSession(cluster);

    const replies = await session.main.runForKeys(
      keys.map((key) => ({ key: asBytes(key), commands: [['GET', key]] })),
    );

    expect(replies).toEqual(keys.map((key) => [key]));
    expect(recorder.commands).toHaveLength(keys.length);
  });

  test('reaches a key with an empty hash tag', async () => {
    const { session } = await openTestSession(cluster);

    await expect(getValue(session, 'a{}{b}')).resolves.toBeNull();
  });

  test('groups only keys of one slot', async () => {
    const { session } = await openTestSession(cluster);

    const groups = session.main.groupBySlot(['{a}1', 'b', '{a}2'].map(asBytes));

    expect(groups).toEqual([['{a}1', '{a}2'], ['b']]);
  });

  test('refuses to connect if the nodes cannot be listed', async () => {
    const user =
      await cluster.primaries[0].client.createUser('~* +@all -cluster');

    await expect(openTestSession(cluster, user)).rejects.toThrow(
      'cluster.topologyUnavailable',
    );
  });
});

describe('a slot migration', () => {
  const cluster = setUpDisposableCluster();

  async function arrangeMigration() {
    await cluster.runAll([['SET', 'k', 'old']]);
    const opened = await openTestSession(cluster);
    const migration = await startMigration(cluster, 'k');
    await migration.moveKey();
    return { ...opened, migration };
  }

  test('a read follows ASK', async () => {
    const { session } = await arrangeMigration();

    await expect(getValue(session, 'k')).resolves.toBe('old');
  });

  test('an edit succeeds on the importing node', async () => {
    const { session, migration } = await arrangeMigration();

    await saveValue(session, 'k', 'new');

    await migration.finish();
    expect(await migration.target.client.run('GET', 'k')).toBe('new');
  });

  test('MOVED updates the route', async () => {
    const { session, migration } = await arrangeMigration();
    await migration.finish();

    await getValue(session, 'k');

    await waitUntil(
      () => session.main.locateKey(asBytes('k')).port === migration.target.port,
    );
    await expect(getValue(session, 'k')).resolves.toBe('old');
  });
});

describe('an unreachable node', () => {
  const cluster = setUpDisposableCluster();

  test('is named, while the other nodes still answer', async () => {
    const { session } = await openTestSession(cluster);
    const keys = [findKeyOn(cluster, 0), findKeyOn(cluster, 1)];
    await cluster.primaries[1].kill();

    const [[reachable], [unreachable]] = await session.main.runForKeys(
      keys.map((key) => ({ key: asBytes(key), commands: [['EXISTS', key]] })),
    );

    expect(reachable).toBe(0);
    expect(unreachable.info).toMatchObject({
      code: 'cluster.nodeUnreachable',
      params: { address: `127.0.0.1:${cluster.primaries[1].port}` },
    });
  });

  test('that MOVED names gives a bounded failure with its address', async () => {
    const key = findKeyOn(cluster, 0);
    const { session } = await openTestSession(cluster);
    const migration = await startMigration(cluster, key);
    await migration.finish();
    await migration.target.kill();

    await expect(getValue(session, key)).rejects.toMatchObject({
      info: { params: { address: `127.0.0.1:${migration.target.port}` } },
    });
  });
});

describe('a killed primary', () => {
  const cluster = setUpDisposableCluster({ hasReplicas: true });

  test('is replaced by its replica, and an unanswered write is not resent', async () => {
    const key = findKeyOn(cluster, 1);
    const { session, recorder } = await openTestSession(cluster);
    await getValue(session, key);
    await cluster.primaries[1].client.run('CLIENT', 'PAUSE', 60_000, 'WRITE');
    const write = runCommand(session.main.forKey(asBytes(key)), ['INCR', key]);
    const outcome = write.catch((error) => error.code);
    await waitUntil(() => recorder.commandNames.includes('INCR'));

    await cluster.primaries[1].kill();

    expect(await outcome).toBe('cluster.nodeLost');
    await waitUntil(
      () =>
        getValue(session, key).then(
          () => true,
          () => false,
        ),
      45_000,
    );
    expect(recorder.commandNames.filter((name) => name === 'INCR')).toEqual([
      'INCR',
    ]);
  }, 120_000);

  test('is survived even if it is the node that was dialed', async () => {
    const key = findKeyOn(cluster, 0);
    await cluster.runAll([['SET', key, 'kept']]);
    const { session } = await openTestSession(cluster);
    await getValue(session, key);

    await cluster.primaries[0].client.run('WAIT', 1, 10_000);
    await cluster.primaries[0].kill();

    await waitUntil(() => getValue(session, key).catch(() => false), 45_000);
    await expect(getValue(session, key)).resolves.toBe('kept');
  }, 120_000);
});
