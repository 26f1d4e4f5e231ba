import type { ScenarioEnvironment } from '../Scenario';

export const CLUSTER_NAME = 'Catalog cluster';

export async function seedCluster({ getCluster }: ScenarioEnvironment) {
  const { host, port } = await getCluster();
  return {
    connections: [{ name: CLUSTER_NAME, group: 'staging', host, port }],
  };
}

/** Leaves a shard without any node, so that no failover repairs it. */
export async function killShard({ getCluster }: ScenarioEnvironment) {
  const { primaries, replicas } = await getCluster();
  await replicas[2]?.kill();
  await primaries[2]?.kill();
}
