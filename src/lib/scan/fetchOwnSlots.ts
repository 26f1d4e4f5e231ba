import type { NodeCursor } from './NodeCursor';

/** CLUSTER NODES lists a node's slots after this many fields. */
const SLOTS_FIELD_INDEX = 8;

/** Returns the node's slots as CLUSTER NODES writes them, or undefined if it does not answer. */
export async function fetchOwnSlots(
  cursor: NodeCursor,
): Promise<string | undefined> {
  if (cursor.isUnreachable) return undefined;
  const [reply] = (await cursor.runBatch([['CLUSTER', 'NODES']])) ?? [];
  if (typeof reply !== 'string') return undefined;
  const ownLine = reply.split(/\r?\n/).find((line) => line.includes('myself'));
  return ownLine?.split(' ').slice(SLOTS_FIELD_INDEX).join(' ');
}

/** A slot that is being imported or exported is written in brackets. */
export function isMigrating(slots: string | undefined): boolean {
  return slots?.includes('[') ?? false;
}
