import type {
  CommandExecutor,
  ServerNode,
} from '../connection/CommandExecutor';
import { groupByNode } from '../connection/groupByNode';
import {
  fetchMemoryInfo,
  getCountedBytes,
  getLimitBehavior,
} from '../server/memoryLimit';
import { getNumberField } from '../server/parseInfo';
import {
  isLargeWrite,
  type KeySize,
  MAX_ORDINARY_BYTE_COUNT,
  sumKeySizes,
} from './keySizes';

export interface MemoryShortage {
  /** `refused` if the server cannot evict: it refuses this write, or those after it. */
  status: 'evicts' | 'refused';
  requiredByteCount: number;
  freeByteCount: number;
}

/** `unknown` if INFO is denied or lacks the figures. */
export type Headroom = { status: 'fits' | 'unknown' } | MemoryShortage;

const STATUSES_BY_SEVERITY = ['refused', 'evicts', 'unknown', 'fits'] as const;

async function checkNodeHeadroom(
  node: ServerNode,
  requiredByteCount: number,
): Promise<Headroom> {
  const info = await fetchMemoryInfo(node);
  const maxBytes = getNumberField(info, 'maxmemory');
  if (maxBytes === 0) return { status: 'fits' };
  const countedBytes = getCountedBytes(info);
  if (maxBytes === undefined || countedBytes === undefined) {
    return { status: 'unknown' };
  }
  const freeByteCount = Math.max(0, maxBytes - countedBytes);
  if (requiredByteCount < freeByteCount) return { status: 'fits' };

  const behavior = getLimitBehavior(info);
  const canEvict = behavior === 'evictsAny' || behavior === 'evictsExpiring';
  if (canEvict && requiredByteCount <= MAX_ORDINARY_BYTE_COUNT) {
    return { status: 'fits' };
  }
  const status = canEvict ? 'evicts' : 'refused';
  return { status, requiredByteCount, freeByteCount };
}

/**
 * Finds out, in one round trip, whether each node has memory for its part of
 * `sizes`, and returns the worst answer. A reply counts toward `maxmemory` too,
 * so this also fits a large read.
 */
export async function checkHeadroom(
  executor: CommandExecutor,
  sizes: readonly KeySize[],
): Promise<Headroom> {
  const headrooms = await Promise.all(
    groupByNode(executor, sizes, ({ key }) => key).map(({ node, items }) => {
      // The server holds a request in its buffer while it builds the value.
      const bufferByteCount = items.reduce(
        (max, { byteCount }) => Math.max(max, byteCount),
        0,
      );
      return checkNodeHeadroom(node, sumKeySizes(items) + bufferByteCount);
    }),
  );
  const getRank = ({ status }: Headroom) =>
    STATUSES_BY_SEVERITY.indexOf(status);
  headrooms.sort((first, second) => getRank(first) - getRank(second));
  return headrooms[0] ?? { status: 'fits' };
}

/** Returns undefined if `sizes` fit, if the server does not say, or if they are too small to check. */
export async function findMemoryShortage(
  executor: CommandExecutor,
  sizes: readonly KeySize[],
): Promise<MemoryShortage | undefined> {
  if (!isLargeWrite(sizes)) return undefined;
  const headroom = await checkHeadroom(executor, sizes);
  return 'freeByteCount' in headroom ? headroom : undefined;
}
