import type { ServerNode } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import type { RespReply } from '../resp/reply';
import { parseInfoReplies } from '../server/parseInfo';
import {
  type ClusterNode,
  parseClusterNodes,
  parseClusterSlots,
  type SlotAssignment,
} from './clusterNodes';
import { SLOT_COUNT } from './getSlot';

/** Why a cluster refuses commands for every key. */
export interface ClusterOutage {
  /** `host:port` of each failed primary that no replica has replaced. */
  failedAddresses: string[];
  /** The slots that are assigned to no node. */
  unassignedSlotCount: number;
}

export interface ClusterLayout {
  assignments: SlotAssignment[];
  /** Empty if an ACL denies CLUSTER NODES. */
  nodes: ClusterNode[];
  outage?: ClusterOutage;
}

function readOutage(
  infoReply: RespReply | undefined,
  nodes: ClusterNode[],
): ClusterOutage | undefined {
  const fields = parseInfoReplies(infoReply).get('');
  if (fields?.get('cluster_state') !== 'fail') return undefined;
  return {
    failedAddresses: nodes
      .filter(({ isFailing, slotRanges }) => isFailing && slotRanges.length > 0)
      .map(({ endpoint }) => formatEndpoint(endpoint)),
    unassignedSlotCount:
      SLOT_COUNT - Number(fields.get('cluster_slots_assigned') ?? SLOT_COUNT),
  };
}

/** Returns the cluster as `node` sees it, in one round trip. */
export async function fetchClusterLayout(
  node: ServerNode,
): Promise<ClusterLayout> {
  const [slotsReply, nodesReply, infoReply] = await node.runBatch([
    ['CLUSTER', 'SLOTS'],
    ['CLUSTER', 'NODES'],
    ['CLUSTER', 'INFO'],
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
  return { assignments, nodes, outage: readOutage(infoReply, nodes) };
}
