import {
  type ClusterOptions,
  type RunningCluster,
  startCluster,
} from '../../dev/server/startCluster';

/** Starts a cluster for the enclosing file or `describe`, and empties it before each test. */
export function setUpCluster(options?: ClusterOptions): RunningCluster {
  const cluster = {} as RunningCluster;
  beforeAll(async () => {
    Object.assign(cluster, await startCluster(options));
  });
  beforeEach(() =>
    Promise.all(cluster.primaries.map(({ client }) => client.run('FLUSHALL'))),
  );
  afterAll(() => cluster.stop());
  return cluster;
}

/** Starts a cluster for each test, for tests that kill a node or move a slot. */
export function setUpDisposableCluster(
  options?: ClusterOptions,
): RunningCluster {
  const cluster = {} as RunningCluster;
  beforeEach(async () => {
    Object.assign(cluster, await startCluster(options));
  });
  afterEach(() => cluster.stop());
  return cluster;
}

/** Returns a key whose slot belongs to `cluster.primaries[primaryIndex]`. */
export function findKeyOn(cluster: RunningCluster, primaryIndex: number) {
  for (let index = 0; ; index++) {
    const key = `key:${index}`;
    if (cluster.getOwner(key) === cluster.primaries[primaryIndex]) return key;
  }
}

/** Starts to migrate the slot of `key` to the next primary. */
export async function startMigration(cluster: RunningCluster, key: string) {
  const source = cluster.getOwner(key);
  const target = cluster.primaries[(cluster.primaries.indexOf(source) + 1) % 3];
  const slot = await source.readText('CLUSTER', 'KEYSLOT', key);
  const sourceId = await source.readText('CLUSTER', 'MYID');
  const targetId = await target.readText('CLUSTER', 'MYID');
  await target.client.run('CLUSTER', 'SETSLOT', slot, 'IMPORTING', sourceId);
  await source.client.run('CLUSTER', 'SETSLOT', slot, 'MIGRATING', targetId);
  return {
    source,
    target,
    moveKey: () =>
      source.client.run('MIGRATE', target.host, target.port, key, 0, 5000),
    async finish() {
      for (const node of [target, source]) {
        await node.client.run('CLUSTER', 'SETSLOT', slot, 'NODE', targetId);
      }
    },
  };
}
