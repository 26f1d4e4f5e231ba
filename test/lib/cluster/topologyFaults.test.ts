import { startNode } from '../../../dev/server/startNode';
import { startTcpServer } from '../../../dev/server/startTcpServer';
import { waitUntil } from '../../../dev/waitUntil';
import { runKeyJob } from '../../../src/lib/bulk/runKeyJob';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { SLOT_COUNT } from '../../../src/lib/cluster/getSlot';
import { runCommand } from '../../../src/lib/resp/CommandRunner';
import { flushDatabase } from '../../../src/lib/server/flushDatabase';
import {
  advanceUntil,
  installFakeTimers,
} from '../../faults/installFakeTimers';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import {
  findKeyOn,
  setUpDisposableCluster,
  startMigration,
} from '../../support/setUpCluster';
import { countPattern, DELETE, listNames } from '../bulk/support';

afterEach(() => jest.useRealTimers());

describe('during a bulk deletion', () => {
  const cluster = setUpDisposableCluster();
  const keys = listNames('tmp:', 3000);

  async function startDeletion() {
    await cluster.runAll(keys.map((key) => ['SET', key, 1]));
    const { session, recorder } = await openTestSession(cluster);
    await countPattern(session, 'tmp:*');
    recorder.holdReplies('UNLINK');
    const report = applyWrite(session, runKeyJob, DELETE, keys);
    await waitUntil(() => recorder.commandNames.includes('UNLINK'));
    return { session, recorder, report };
  }

  test('the loss of the entered node names only that node, and the others finish', async () => {
    const { session, recorder, report } = await startDeletion();
    const [enteredNode, ...otherNodes] = cluster.primaries;

    await enteredNode.kill();
    recorder.releaseReplies();

    expect((await report).unreachableNodes).toEqual([
      `${enteredNode.host}:${enteredNode.port}`,
    ]);
    expect(
      await Promise.all(otherNodes.map(({ client }) => client.run('DBSIZE'))),
    ).toEqual([0, 0]);
    expect(session.state).toMatchObject({
      status: 'connected',
      connectCount: 1,
    });
  });

  test.each([
    ['going offline', ({ session }) => session.setOnline(false)],
    ['a reset of every socket', ({ recorder }) => recorder.dropSockets()],
  ])(
    '%s is reported as a drop, and names no node',
    async (_name, dropNetwork) => {
      const deletion = await startDeletion();

      dropNetwork(deletion);

      expect(await deletion.report).toMatchObject({
        error: { code: 'connection.outcomeUnknown' },
        unreachableNodes: [],
      });
    },
  );
});

describe('after CLUSTER FAILOVER', () => {
  const cluster = setUpDisposableCluster({ hasReplicas: true });

  test('a flush empties the new primary', async () => {
    await cluster.runAll([['SET', findKeyOn(cluster, 1), 1]]);
    const { session } = await openTestSession(cluster);
    const replica = cluster.replicas[1];
    await replica.client.run('CLUSTER', 'FAILOVER');
    await waitUntil(async () =>
      new RegExp(`:${cluster.primaries[1].port}@\\S+ slave`).test(
        await cluster.primaries[0].readText('CLUSTER', 'NODES'),
      ),
    );

    const { failures } = await applyWrite(session, flushDatabase);

    expect([failures, await replica.client.run('DBSIZE')]).toEqual([[], 0]);
  }, 60_000);
});

test('a one-shard cluster behind a port forward is used at the entered address', async () => {
  const announcedServer = await startTcpServer((socket) => socket.destroy());
  const node = await startNode({
    config: [
      'cluster-enabled yes',
      `cluster-announce-port ${announcedServer.port}`,
    ],
  });
  await node.client.run('CLUSTER', 'ADDSLOTS', ...Array(SLOT_COUNT).keys());
  await waitUntil(() => node.client.run('SET', 'k', 1).catch(() => false));
  const { session } = await openTestSession(node);

  const count = await countPattern(session, '*').finally(() =>
    Promise.all([node.stop(), announcedServer.stop()]),
  );

  expect(count).toMatchObject({ keys: ['k'], unreachableNodes: [] });
});

describe('a cluster that requires every slot', () => {
  const cluster = setUpDisposableCluster({
    config: ['cluster-require-full-coverage yes', 'cluster-node-timeout 1000'],
  });

  test('is reported as down with the lost primary, until that is back', async () => {
    const key = asBytes(findKeyOn(cluster, 0));
    const lostNode = cluster.primaries[2];
    const { session } = await openTestSession(cluster);

    await lostNode.kill();
    await waitUntil(async () => {
      await session.main.forKey(key).runBatch([['GET', key]]);
      return session.condition;
    });
    const { condition } = session;
    await lostNode.restart();
    await waitUntil(() => !session.condition);

    expect(condition).toMatchObject({
      kind: 'clusterDown',
      failedAddresses: [`${lostNode.host}:${lostNode.port}`],
    });
  }, 60_000);
});

describe('a rename within a slot that is migrating', () => {
  const cluster = setUpDisposableCluster();

  async function startRename() {
    await cluster.runAll([['MSET', '{a}old', 1, '{a}new', 2]]);
    const { session, recorder } = await openTestSession(cluster);
    const migration = await startMigration(cluster, '{a}old');
    await migration.moveKey();
    installFakeTimers();
    const rename = { outcome: undefined };
    void runCommand(session.main.forKey(asBytes('{a}old')), [
      'RENAME',
      '{a}old',
      '{a}new',
    ]).then(
      () => (rename.outcome = 'renamed'),
      (error) => (rename.outcome = error.code),
    );
    await waitUntil(() => recorder.commandNames.includes('RENAME'));
    return { migration, rename };
  }

  test('succeeds once both keys have moved', async () => {
    const { migration, rename } = await startRename();
    const { source, target } = migration;

    await source.client.run(
      'MIGRATE',
      target.host,
      target.port,
      '{a}new',
      0,
      5000,
    );
    await advanceUntil(() => rename.outcome);

    expect(rename.outcome).toBe('renamed');
  });

  test('fails with the cause while they stay apart', async () => {
    const { rename } = await startRename();

    await advanceUntil(() => rename.outcome);

    expect(rename.outcome).toBe('cluster.migrating');
  });
});
