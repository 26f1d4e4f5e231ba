import type { ByteString } from '../bytes/byteString';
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
import { splitIntoChunks } from '../splitIntoChunks';

/** A cache at its limit evicts for every write, so one up to this size is no reason to ask. */
const MAX_ORDINARY_BYTE_COUNT = 64 * 1024;
const BATCH_LIMITS = { count: 500, byteCount: 512 * 1024 };

export interface KeySize {
  key: ByteString;
  /** The memory that the key takes on the server, as MEMORY USAGE gives it, or an estimate. */
  byteCount: number;
}

export interface MemoryShortage {
  /** `refused` if the server cannot evict: it refuses this write, or those after it. */
  status: 'evicts' | 'refused';
  requiredByteCount: number;
  freeByteCount: number;
}

/** `unknown` if INFO is denied or lacks the figures. */
export type ServerRoom = { status: 'fits' | 'unknown' } | MemoryShortage;

export function sumKeySizes(sizes: readonly KeySize[]): number {
  return sizes.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** False if `sizes` are too small to be worth the round trip of `checkServerRoom`. */
export function isLargeWrite(sizes: readonly KeySize[]): boolean {
  return sumKeySizes(sizes) > MAX_ORDINARY_BYTE_COUNT;
}

const STATUSES_BY_SEVERITY = ['refused', 'evicts', 'unknown', 'fits'] as const;

async function checkNodeRoom(
  node: ServerNode,
  requiredByteCount: number,
): Promise<ServerRoom> {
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
export async function checkServerRoom(
  executor: CommandExecutor,
  sizes: readonly KeySize[],
): Promise<ServerRoom> {
  const rooms = await Promise.all(
    groupByNode(executor, sizes, ({ key }) => key).map(({ node, items }) => {
      // The server holds a request in its buffer while it builds the value.
      const bufferByteCount = items.reduce(
        (max, { byteCount }) => Math.max(max, byteCount),
        0,
      );
      return checkNodeRoom(node, sumKeySizes(items) + bufferByteCount);
    }),
  );
  const getRank = ({ status }: ServerRoom) =>
    STATUSES_BY_SEVERITY.indexOf(status);
  rooms.sort((first, second) => getRank(first) - getRank(second));
  return rooms[0] ?? { status: 'fits' };
}

/** Returns undefined if `sizes` fit, if the server does not say, or if they are too small to check. */
export async function findMemoryShortage(
  executor: CommandExecutor,
  sizes: readonly KeySize[],
): Promise<MemoryShortage | undefined> {
  if (!isLargeWrite(sizes)) return undefined;
  const room = await checkServerRoom(executor, sizes);
  return 'freeByteCount' in room ? room : undefined;
}

/** Splits `sizes` into requests that are bounded in keys and bytes. A large key is alone in its batch. */
export function splitIntoBatches<Size extends KeySize>(
  sizes: readonly Size[],
): Size[][] {
  const smallSizes = sizes.filter((size) => !isLargeWrite([size]));
  const largeSizes = sizes.filter((size) => isLargeWrite([size]));
  return [
    ...splitIntoChunks(smallSizes, BATCH_LIMITS, ({ byteCount }) => byteCount),
    ...largeSizes.map((size) => [size]),
  ];
}
