import type { Endpoint } from '../connection/Connector';
import {
  expectArray,
  expectBytes,
  expectNumber,
  expectOptionalBytes,
  type RespReply,
} from '../resp/reply';
import { resolveHost } from './redirection';

export interface SlotRange {
  first: number;
  last: number;
}

export interface ClusterNode {
  id: string;
  endpoint: Endpoint;
  role: 'primary' | 'replica';
  primaryId?: string;
  /** The node that answered. */
  isMyself: boolean;
  slotRanges: SlotRange[];
  /** The cluster suspects or has agreed that the node is down. */
  isFailing: boolean;
  isLinkUp: boolean;
}

export interface SlotAssignment extends SlotRange {
  primary: Endpoint;
}

const NODE_ADDRESS = /^([^@,]*):(\d+)/;
const SLOT_RANGE = /^(\d+)(?:-(\d+))?$/;

function parseSlotRange(field: string): SlotRange[] {
  const match = SLOT_RANGE.exec(field);
  if (!match) return [];
  return [{ first: Number(match[1]), last: Number(match[2] ?? match[1]) }];
}

/** Parses the reply of CLUSTER NODES, without nodes that are still joining or have no address. */
export function parseClusterNodes(
  text: string,
  dialedHost: string,
): ClusterNode[] {
  return text.split(/\r?\n/).flatMap((line) => {
    const fields = line.split(' ');
    const [id = '', address = '', flagList = '', primaryId] = fields;
    const flags = flagList.split(',');
    const match = NODE_ADDRESS.exec(address);
    if (!match || flags.includes('handshake') || flags.includes('noaddr')) {
      return [];
    }
    return {
      id,
      endpoint: {
        host: resolveHost(match[1] ?? '', dialedHost),
        port: Number(match[2]),
      },
      role: flags.includes('master') ? 'primary' : 'replica',
      primaryId: primaryId === '-' ? undefined : primaryId,
      isMyself: flags.includes('myself'),
      slotRanges: fields.slice(8).flatMap(parseSlotRange),
      isFailing: flags.includes('fail') || flags.includes('fail?'),
      isLinkUp: fields[7] === 'connected',
    };
  });
}

/**
 * Parses the reply of CLUSTER SLOTS. Unlike CLUSTER NODES, it gives each node's
 * preferred endpoint, which may be a host name.
 */
export function parseClusterSlots(
  reply: RespReply | undefined,
  dialedHost: string,
): { assignments: SlotAssignment[]; endpointsById: Map<string, Endpoint> } {
  const endpointsById = new Map<string, Endpoint>();
  const parseNode = (node: RespReply | undefined): Endpoint => {
    const [host, port, id] = expectArray(node);
    const endpoint = {
      host: resolveHost(expectOptionalBytes(host), dialedHost),
      port: expectNumber(port),
    };
    endpointsById.set(expectBytes(id), endpoint);
    return endpoint;
  };
  const assignments = expectArray(reply).map((range) => {
    const [first, last, primary, ...replicas] = expectArray(range);
    replicas.forEach(parseNode);
    return {
      first: expectNumber(first),
      last: expectNumber(last),
      primary: parseNode(primary),
    };
  });
  return { assignments, endpointsById };
}
