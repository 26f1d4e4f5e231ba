import { connect } from 'node:net';
import { startSentinelGroup } from '../../../dev/server/startSentinelGroup';
import { waitUntil } from '../../../dev/waitUntil';
import { formatEndpoint } from '../../../src/lib/connection/Connector';
import { needsAttention } from '../../../src/lib/findings/Finding';
import { setUpDisposableCluster } from '../../support/setUpCluster';
import {
  listFindingsWith,
  startReplicatedPair,
  startTestNode,
  watchServer,
} from '../../support/watchServer';

const writeKey = ({ client }) => client.run('SET', 'k', 'x'.repeat(1000));

test('a replica that keeps up is no finding', async () => {
  const { primary } = await startReplicatedPair();
  const { monitor, pollUntil } = await watchServer(primary);

  await pollUntil(
    ({ reading, watchedSinceMs }) => reading.atMs - watchedSinceMs > 1500,
    () => writeKey(primary),
  );

  expect(monitor.status.findings.filter(needsAttention)).toEqual([]);
});

test('a stopped replica is reported with its lag in seconds and bytes', async () => {
  const { primary, replica } = await startReplicatedPair();
  const { waitForFinding } = await watchServer(primary);

  replica.sendSignal('SIGSTOP');

  const finding = await waitForFinding(/^Replica (about )?\d+s behind$/, () =>
    writeKey(primary),
  );
  expect(finding.evidence).toMatch(
    new RegExp(`^${formatEndpoint(replica)} lacks [\\d.]+ KB of writes`),
  );
});

test('a stopped replica of an idle primary is not responding', async () => {
  const { primary, replica } = await startReplicatedPair();
  await primary.client.run('CONFIG', 'SET', 'repl-ping-replica-period', 3600);
  await waitUntil(async () =>
    /offset=(\d+),[^]*master_repl_offset:\1\r/.test(
      await primary.readText('INFO', 'replication'),
    ),
  );
  const { waitForFinding } = await watchServer(primary);

  replica.sendSignal('SIGSTOP');

  const finding = await waitForFinding(/^A replica isn’t responding$/);
  expect(finding.evidence).toContain(formatEndpoint(replica));
});

test('a replica whose primary has sent nothing for 30 seconds names it', async () => {
  const { primary, replica } = await startReplicatedPair();
  const { monitor } = await watchServer(replica);

  const [finding] = listFindingsWith(monitor.status, {
    master_last_io_seconds_ago: '30',
  });

  expect(finding).toMatchObject({
    title: 'The primary is silent',
    evidence: `Its primary, ${formatEndpoint(primary)}, has sent nothing for 30s.`,
  });
});

describe('a backup by SYNC, as valkey-cli --rdb takes it,', () => {
  const hasSyncClient = async ({ readText }) =>
    (await readText('INFO')).includes('connected_slaves:1');

  /** The returned function ends the backup. */
  async function startBackup(node) {
    const socket = connect(node.port, node.host).resume();
    socket.write('SYNC\r\n');
    await waitUntil(() => hasSyncClient(node));
    return async () => {
      socket.destroy();
      await waitUntil(async () => !(await hasSyncClient(node)));
    };
  }

  test('is no replica while it runs', async () => {
    const node = await startTestNode();
    const endBackup = await startBackup(node);

    const { monitor } = await watchServer(node);

    await endBackup();
    const sample = monitor.status.latestSamples.get(formatEndpoint(node));
    expect(sample.replication.replicas).toEqual([]);
  });

  test('is no finding after it ends', async () => {
    const node = await startTestNode();
    const endBackup = await startBackup(node);
    const { monitor } = await watchServer(node);

    await endBackup();

    const { findings } = await monitor.poll();
    expect(findings.filter(needsAttention)).toEqual([]);
  });
});

test('a replica in a full sync is reported', async () => {
  const primary = await startTestNode('rdb-key-save-delay 10000000');
  await writeKey(primary);
  const { waitForFinding } = await watchServer(primary);

  await startTestNode(`replicaof ${primary.host} ${primary.port}`);

  const finding = await waitForFinding(/^A replica is syncing$/);
  await primary.client.run('CLIENT', 'KILL', 'TYPE', 'replica');
  expect(finding.link.target).toEqual({ tab: 'replicas' });
});

test('a replica reports its own full sync', async () => {
  const primary = await startTestNode('rdb-key-save-delay 10000000');
  await writeKey(primary);
  const replica = await startTestNode(
    `replicaof ${primary.host} ${primary.port}`,
  );
  const { waitForFinding } = await watchServer(replica);

  const finding = await waitForFinding(/^This replica is syncing$/);

  await primary.client.run('CLIENT', 'KILL', 'TYPE', 'replica');
  expect(finding.severity).toBe('warning');
});

test('a replica that disconnects is named as lost', async () => {
  const { primary, replica } = await startReplicatedPair();
  const { waitForFinding } = await watchServer(primary);

  await replica.kill();

  const finding = await waitForFinding(/^A replica is lost$/);
  expect(finding.evidence).toContain(formatEndpoint(replica));
});

test('a replica that was lost before the first reading is reported', async () => {
  const { primary, replica } = await startReplicatedPair();
  await replica.kill();

  const { waitForFinding } = await watchServer(primary);

  expect(await waitForFinding(/^No replica is connected$/)).toBeDefined();
});

test('a replica whose primary is gone names it', async () => {
  const { primary, replica } = await startReplicatedPair();
  const { waitForFinding } = await watchServer(replica);

  await primary.kill();

  const finding = await waitForFinding(/^Replica link is down$/);
  expect(finding.evidence).toContain(formatEndpoint(primary));
});

test('a promotion is a failover', async () => {
  const { replica } = await startReplicatedPair();
  const { waitForFinding } = await watchServer(replica);

  await replica.client.run('REPLICAOF', 'NO', 'ONE');

  const finding = await waitForFinding(/^Failover seen /);
  expect(finding.evidence).toMatch(/^Promoted to primary/);
});

describe('with Sentinel', () => {
  let group;
  beforeEach(async () => {
    group = await startSentinelGroup();
  });
  afterEach(() => group.stop());

  test('a failover names both primaries', async () => {
    const { primaryName, primary, replica, sentinels } = group;
    const { waitForFinding } = await watchServer(primary, {
      sentinelEnabled: true,
      sentinelPrimaryName: primaryName,
      sentinelAddresses: sentinels.map(({ host, port }) => ({ host, port })),
    });

    await sentinels[0].client.run('SENTINEL', 'FAILOVER', primaryName);

    expect((await waitForFinding(/^Failover seen /)).evidence).toContain(
      `moved from ${formatEndpoint(primary)} to ${formatEndpoint(replica)}`,
    );
  });
});

describe('in a cluster without replicas', () => {
  const cluster = setUpDisposableCluster({
    config: ['cluster-require-full-coverage yes', 'cluster-node-timeout 1500'],
  });

  test('the shards without a replica are one finding', async () => {
    const { waitForFinding } = await watchServer(cluster);

    const finding = await waitForFinding(/^3 shards have no replica$/);

    expect(finding.evidence).toContain(formatEndpoint(cluster));
  });

  test('the loss of a shard says that the cluster is down, and why', async () => {
    const { monitor, waitForFinding } = await watchServer(cluster);

    await cluster.primaries[2].kill();

    const finding = await waitForFinding(/^The cluster is down$/);
    expect(monitor.status.findings[0]).toBe(finding);
    expect(finding.evidence).toContain(
      `The primary ${formatEndpoint(cluster.primaries[2])} has failed, and no replica has taken over its 5,460 slots.`,
    );
  });
});
