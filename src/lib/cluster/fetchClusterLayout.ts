import type { ServerNode } from '../connection/CommandExecutor';
import {
  type ClusterNode,
  parseClusterNodes,
  parseClusterSlots,
  type SlotAssignment,
} from './clusterNodes';

export interface ClusterLayout {
  assignments: SlotAssignment[];
  /** Empty if an ACL denies CLUSTER NODES. */
  nodes: ClusterNode[];
}

/** Returns the cluster as `node` sees it, in one round trip. */
export async function fetchClusterLayout(
  node: ServerNode,
): Promise<ClusterLayout> {
  const [slotsReply, nodesReply] = await node.runBatch([
    ['CLUSTER', 'SLOTS'],
    ['CLUSTER', 'NODES'],
  ]);
  const { host } = node.endpoint;
  const { assignments, endpointsById } = parseClusterSlots(slotsReply, host);
  const nodes = parseClusterNodes(
    typeof nodesReply === 'string' ? nodesReply : '',
    host,
  ).map((member) => ({
    ...member,
    endpoint: endpointsById.get(member.id) ?? member.endpoint,
  }));
  return { assignments, nodes };
}
