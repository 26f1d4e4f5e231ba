import { formatEndpoint } from '../../../src/lib/connection/Connector';
import { flushDatabase } from '../../../src/lib/server/flushDatabase';
import { StatusReader } from '../../../src/lib/server/StatusReader';
import { summarizeNodes } from '../../../src/lib/server/summarizeNodes';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import {
  findKeyOn,
  setUpCluster,
  setUpDisposableCluster,
} from '../../support/setUpCluster';

type Cluster = ReturnType<typeof setUpCluster>;

async function openSeededCluster(cluster: Cluster) {
  await cluster.runAll(
    [0, 1, 2].map((index) => ['SET', findKeyOn(cluster, index), 'v']),
  );
  const { session } = await openTestSession(cluster);
  return { session, reader: new StatusReader(session.main, true) };
}

describe('with replicas', () => {
  const cluster = setUpCluster({ hasReplicas: true });

  test('each primary is listed with its slots, followed by its replica', async () => {
    const { reader } = await openSeededCluster(cluster);

    const nodes = await reader.read();

    const index = nodes.findIndex(
      ({ address }) => address === formatEndpoint(cluster),
    );
    expect(nodes).toHaveLength(6);
    expect(nodes.slice(index, index + 2)).toMatchObject([
      { role: 'primary', slotRanges: [{ first: 0, last: 5461 }] },
      { role: 'replica', address: formatEndpoint(cluster.replicas[0]) },
    ]);
  });

  test('totals count each key once', async () => {
    const { reader } = await openSeededCluster(cluster);

    const { keyspace } = summarizeNodes(await reader.read());

    expect(keyspace).toMatchObject([{ dbIndex: 0, keyCount: 3 }]);
  });

  test('a flush empties every primary', async () => {
    const { session } = await openSeededCluster(cluster);

    await applyWrite(session, flushDatabase);

    const sizes = cluster.primaries.map(({ client }) => client.run('DBSIZE'));
    expect(await Promise.all(sizes)).toEqual([0, 0, 0]);
  });
});

describe('with a stalled primary', () => {
  const cluster = setUpDisposableCluster();
  afterEach(() => cluster.primaries[2].sendSignal('SIGCONT'));

  test('the other primaries give partial totals', async () => {
    const { reader } = await openSeededCluster(cluster);
    await reader.read();
    cluster.primaries[2].sendSignal('SIGSTOP');

    const { keyspace, failedNodes } = summarizeNodes(await reader.read());

    expect(keyspace).toMatchObject([{ keyCount: 2 }]);
    expect(failedNodes).toMatchObject([
      {
        address: formatEndpoint(cluster.primaries[2]),
        error: { code: 'server.nodeTimeout' },
      },
    ]);
  });
});
