import { asBytes } from '../../src/lib/bytes/byteString';
import { getSlot, SLOT_COUNT } from '../../src/lib/cluster/getSlot';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { groupBy } from '../../src/lib/groupBy';
import type { Command } from '../../src/lib/resp/encodeCommands';
import { waitUntil } from '../waitUntil';
import { isReplicaInSync, type RunningNode, startNode } from './startNode';

const PRIMARY_COUNT = 3;
const SLOTS_PER_PRIMARY = Math.ceil(SLOT_COUNT / PRIMARY_COUNT);
const FORMATION_TIMEOUT_MS = 45_000;

export interface ClusterOptions {
  hasReplicas?: boolean;
  config?: string[];
}

/** `host` and `port` are those of the first primary. */
export interface RunningCluster extends Endpoint {
  primaries: RunningNode[];
  /** `replicas[index]` replicates `primaries[index]`. */
  replicas: RunningNode[];
  /** The primary that was given the slot of `key` when the cluster started. */
  getOwner: (key: string) => RunningNode;
  /** Runs each command on the owner of its key. */
  runAll: (commands: readonly Command[]) => Promise<void>;
  stop: () => Promise<void>;
}

function getCommandKey(command: Command): string {
  if (command[0] === 'XREADGROUP') {
    return String(command[command.indexOf('STREAMS') + 1]);
  }
  return String(command[command[0] === 'XGROUP' ? 2 : 1]);
}

/** Without full coverage required, a node's state is `ok` before it has learned the other nodes' slots. */
async function isRoutingEverySlot(node: RunningNode): Promise<boolean> {
  const info = await node.readText('CLUSTER', 'INFO');
  return (
    info.includes('cluster_state:ok') &&
    info.includes(`cluster_slots_ok:${SLOT_COUNT}`)
  );
}

async function formCluster(primaries: RunningNode[], replicas: RunningNode[]) {
  const nodes = [...primaries, ...replicas];
  const waitForEveryNode = (condition: (layout: string) => boolean) =>
    waitUntil(async () => {
      const layouts = nodes.map((node) => node.readText('CLUSTER', 'NODES'));
      return (await Promise.all(layouts)).every(condition);
    }, FORMATION_TIMEOUT_MS);

  for (const [index, { client }] of primaries.entries()) {
    const slots = Array.from(
      { length: SLOTS_PER_PRIMARY },
      (_, offset) => index * SLOTS_PER_PRIMARY + offset,
    ).filter((slot) => slot < SLOT_COUNT);
    await client.run('CLUSTER', 'ADDSLOTS', ...slots);
  }
  for (const [index, { client }] of nodes.entries()) {
    await client.run('CLUSTER', 'SET-CONFIG-EPOCH', index + 1);
  }
  for (const [index, { client }] of nodes.entries()) {
    for (const { host, port } of nodes.slice(0, index)) {
      await client.run('CLUSTER', 'MEET', host, port);
    }
  }
  await waitForEveryNode(
    (layout) => layout.match(/master - .* connected/g)?.length === nodes.length,
  );

  for (const [index, replica] of replicas.entries()) {
    const primaryId = await primaries[index]?.readText('CLUSTER', 'MYID');
    await replica.client.run('CLUSTER', 'REPLICATE', primaryId ?? '');
  }
  await waitForEveryNode(
    (layout) => (layout.match(/slave /g)?.length ?? 0) === replicas.length,
  );
  for (const replica of replicas) {
    await waitUntil(() => isReplicaInSync(replica), FORMATION_TIMEOUT_MS);
  }
  for (const node of nodes) {
    await waitUntil(() => isRoutingEverySlot(node), FORMATION_TIMEOUT_MS);
  }
}

/** Starts three primaries on loopback, each with a replica if `hasReplicas` is true. */
export async function startCluster({
  hasReplicas = false,
  config = [],
}: ClusterOptions = {}): Promise<RunningCluster> {
  const startClusterNode = () =>
    startNode({
      config: [
        'cluster-enabled yes',
        'cluster-require-full-coverage no',
        'cluster-node-timeout 3000',
        // CLUSTER SLOTS lists a replica only after it has received data.
        'repl-ping-replica-period 1',
        ...config,
      ],
    });
  const startNodes = () =>
    Promise.all([startClusterNode(), startClusterNode(), startClusterNode()]);
  const primaries = await startNodes();
  const replicas = hasReplicas ? await startNodes() : [];
  await formCluster(primaries, replicas);

  const [seed] = primaries;
  const getOwner = (key: string) =>
    primaries[Math.floor(getSlot(asBytes(key)) / SLOTS_PER_PRIMARY)] ?? seed;
  return {
    host: seed.host,
    port: seed.port,
    primaries,
    replicas,
    getOwner,
    async runAll(commands) {
      const groups = groupBy(commands, (command) =>
        getOwner(getCommandKey(command)),
      );
      for (const [owner, group] of groups) await owner.client.runAll(group);
    },
    async stop() {
      await Promise.all([...primaries, ...replicas].map((node) => node.stop()));
    },
  };
}
