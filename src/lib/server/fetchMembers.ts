import type { SlotRange } from '../cluster/clusterNodes';
import { fetchClusterLayout } from '../cluster/fetchClusterLayout';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { type Endpoint, isSameEndpoint } from '../connection/Connector';

/** A cluster node, or the only server. */
export interface Member {
  endpoint: Endpoint;
  role: 'primary' | 'replica';
  /** True for the nodes that together hold every key once. */
  isInTotals: boolean;
  slotRanges: SlotRange[];
  /** As the cluster sees it. Absent if no node answers CLUSTER NODES. */
  linkState?: 'connected' | 'disconnected' | 'failing';
}

export function listPrimaryMembers(executor: CommandExecutor): Member[] {
  return executor.listPrimaries().map(({ endpoint }) => ({
    endpoint,
    role: 'primary',
    isInTotals: true,
    slotRanges: [],
  }));
}

/** Returns every node of a cluster, each primary followed by its replicas. */
export async function fetchMembers(
  executor: CommandExecutor,
): Promise<Member[]> {
  const { assignments, nodes } = await Promise.any(
    executor.listPrimaries().map(fetchClusterLayout),
  ).catch(() => ({ assignments: [], nodes: [] }));

  const findNode = (endpoint: Endpoint) =>
    nodes.find((node) => isSameEndpoint(node.endpoint, endpoint));
  const createMember = (endpoint: Endpoint, isInTotals: boolean): Member => {
    const node = findNode(endpoint);
    const linkState = node?.isLinkUp ? 'connected' : 'disconnected';
    return {
      endpoint,
      role: node?.role ?? 'primary',
      isInTotals,
      slotRanges: assignments
        .filter(({ primary }) => isSameEndpoint(primary, endpoint))
        .map(({ first, last }) => ({ first, last })),
      linkState: node && (node.isFailing ? 'failing' : linkState),
    };
  };

  const primaries = executor.listPrimaries().map(({ endpoint }) => endpoint);
  const unlisted = new Set(
    nodes.filter(
      ({ endpoint }) =>
        !primaries.some((primary) => isSameEndpoint(primary, endpoint)),
    ),
  );
  const members = primaries.flatMap((primary) => {
    const primaryId = findNode(primary)?.id;
    const replicas = [...unlisted].filter(
      (node) => node.role === 'replica' && node.primaryId === primaryId,
    );
    for (const replica of replicas) unlisted.delete(replica);
    return [
      createMember(primary, true),
      ...replicas.map(({ endpoint }) => createMember(endpoint, false)),
    ];
  });
  return [
    ...members,
    ...[...unlisted].map(({ endpoint }) => createMember(endpoint, false)),
  ];
}

export function countSlots(slotRanges: readonly SlotRange[]): number {
  return slotRanges.reduce((sum, { first, last }) => sum + last - first + 1, 0);
}

/** Splits the result of `fetchMembers` into each primary with its replicas. */
export function groupByShard<Node extends Member>(
  nodes: readonly Node[],
): [Node, ...Node[]][] {
  const shards: [Node, ...Node[]][] = [];
  for (const node of nodes) {
    const shard = shards.at(-1);
    if (shard && node.role === 'replica') shard.push(node);
    else shards.push([node]);
  }
  return shards;
}
