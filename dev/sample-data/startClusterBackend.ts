import { startCluster } from '../server/startCluster';
import { createCheckoutData } from './checkoutData';
import type { Backend } from './sampleBackends';

export async function startClusterBackend(): Promise<Backend> {
  const cluster = await startCluster({ hasReplicas: true });
  await cluster.runAll(createCheckoutData());
  const { host, port, stop } = cluster;
  return {
    description: 'Sample cluster',
    host,
    port,
    connections: [{ name: 'Catalog cluster', group: 'staging', host, port }],
    stop,
  };
}
