import type { ByteString } from '../bytes/byteString';
import type {
  CommandExecutor,
  ServerNode,
} from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import { groupBy } from '../groupBy';
import { parseInfo, parseInfoAttributes } from '../server/parseInfo';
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
  const replies = await node.runBatch([
    ['INFO', 'memory'],
    ['INFO', 'keyspace'],
  ]);
  const info = parseInfo(
    replies.filter((reply) => typeof reply === 'string').join('\n'),
  );
  const memory = info.get('memory');
  const byteLimit = Number(memory?.get('maxmemory'));
  const usedByteCount =
    Number(memory?.get('used_memory')) -
    Number(memory?.get('mem_not_counted_for_evict') ?? 0);
  if (byteLimit === 0) return { status: 'fits' };
  const freeByteCount = Math.max(0, byteLimit - usedByteCount);
  if (Number.isNaN(freeByteCount)) return { status: 'unknown' };
  if (requiredByteCount < freeByteCount) return { status: 'fits' };

  const policy = memory?.get('maxmemory_policy') ?? '';
  const hasExpiringKeys = [...(info.get('keyspace')?.values() ?? [])].some(
    (database) => Number(parseInfoAttributes(database).get('expires')) > 0,
  );
  const canEvict =
    policy.startsWith('allkeys') ||
    (policy.startsWith('volatile') && hasExpiringKeys);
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
  const groups = groupBy(sizes, ({ key }) =>
    formatEndpoint(executor.locateKey(key)),
  );
  const rooms = await Promise.all(
    [...groups.values()].map((group) => {
      // The server holds a request in its buffer while it builds the value.
      const bufferByteCount = group.reduce(
        (max, { byteCount }) => Math.max(max, byteCount),
        0,
      );
      return checkNodeRoom(
        executor.forNode(executor.locateKey(group[0].key)),
        sumKeySizes(group) + bufferByteCount,
      );
    }),
  );
  const getRank = ({ status }: ServerRoom) =>
    STATUSES_BY_SEVERITY.indexOf(status);
  rooms.sort((first, second) => getRank(first) - getRank(second));
  return rooms[0] ?? { status: 'fits' };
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
