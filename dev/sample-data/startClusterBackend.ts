import { type RunningCluster, startCluster } from '../server/startCluster';
import { createCheckoutData } from './checkoutData';
import type { Backend } from './sampleBackends';

export async function startSampleCluster(): Promise<RunningCluster> {
  const cluster = await startCluster({ hasReplicas: true });
  await cluster.runAll(createCheckoutData());
  return cluster;
}

export async function startClusterBackend(): Promise<Backend> {
  const { host, port, stop } = await startSampleCluster();
  return {
    description: 'Sample cluster',
    host,
    port,
    connections: [{ name: 'Catalog cluster', group: 'staging', host, port }],
    stop,
  };
}
