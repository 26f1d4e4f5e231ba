import { waitUntil } from '../waitUntil';
import { isReplicaInSync, type RunningNode, startNode } from './startNode';

const FORMATION_TIMEOUT_MS = 45_000;

export interface SentinelGroup {
  primaryName: string;
  primary: RunningNode;
  replica: RunningNode;
  sentinels: [RunningNode, RunningNode];
  stop: () => Promise<void>;
}

/** Starts a primary, its replica and two sentinels on loopback, ready to fail over. */
export async function startSentinelGroup(): Promise<SentinelGroup> {
  const primaryName = 'orders';
  const primary = await startNode({});
  const address = `${primary.host} ${primary.port}`;
  const replica = await startNode({ config: [`replicaof ${address}`] });
  await waitUntil(() => isReplicaInSync(replica), FORMATION_TIMEOUT_MS);

  const startSentinel = async () => {
    const sentinel = await startNode({
      args: ['--sentinel'],
      config: [
        `sentinel monitor ${primaryName} ${address} 1`,
        `sentinel down-after-milliseconds ${primaryName} 2000`,
        `sentinel failover-timeout ${primaryName} 3000`,
      ],
    });
    await waitUntil(async () => {
      const text = await sentinel.readText('SENTINEL', 'REPLICAS', primaryName);
      return text.includes('master-link-status,ok');
    }, FORMATION_TIMEOUT_MS);
    return sentinel;
  };
  const sentinels = await Promise.all([startSentinel(), startSentinel()]);

  return {
    primaryName,
    primary,
    replica,
    sentinels,
    async stop() {
      const nodes = [...sentinels, replica, primary];
      await Promise.all(nodes.map((node) => node.stop()));
    },
  };
}
