import type { ByteString } from '../bytes/byteString';
import { JSON_TYPE } from '../keys/keyType';
import type { KnownKeyType } from '../values/keyTypes';

export interface StreamGroup {
  name: ByteString;
  lastId: string;
  /** Undefined before Redis 7, and after some deletions. */
  entriesRead?: number;
  consumers: ByteString[];
}

export interface StreamState {
  lastId: string;
  /** Both are undefined before Redis 7. */
  entriesAdded?: number;
  maxDeletedId?: string;
  groups: StreamGroup[];
}

export interface PendingEntry {
  group: ByteString;
  id: string;
  consumer: ByteString;
  deliveredAt: number;
  deliveryCount: number;
}

/**
 * A small key, or one of the consecutive parts of a large key. Its properties
 * are written in this order. Times are milliseconds since the epoch.
 */
export interface KeyPart {
  key: ByteString;
  type: KnownKeyType;
  /** Each is `[field, value]`, `[score, member]`, `[id, field, value, ...]` or `[value]`. */
  rows: ByteString[][];
  fieldExpiries?: [field: ByteString, expiresAt: number][];
  stream?: StreamState;
  pending?: PendingEntry[];
  /** Only in the last part. */
  expiresAt?: number;
  hasMore?: boolean;
  /** Ends a key whose earlier parts are void, because the rest could not be read. */
  isIncomplete?: boolean;
}

/** The command whose reply is the sum of `getLength` over the parts of a key. */
export const LENGTH_COMMAND_NAMES: Record<KnownKeyType, string> = {
  string: 'STRLEN',
  [JSON_TYPE]: 'EXISTS',
  hash: 'HLEN',
  list: 'LLEN',
  set: 'SCARD',
  zset: 'ZCARD',
  stream: 'XLEN',
};

export function getLength({ type, rows }: KeyPart): number {
  return type === 'string' ? (rows[0]?.[0]?.length ?? 0) : rows.length;
}

const KEY_OVERHEAD_BYTE_COUNT = 100;
const PENDING_ENTRY_BYTE_COUNT = 200;
/** Allocators round a size up by at most this factor. */
const ALLOCATION_FACTOR = 1.25;
/** The default limits of the compact encodings. */
const COMPACT_LIMITS = { rowCount: 128, byteCount: 64 };
const COMPACT_ROW_BYTE_COUNT = 4;
const ROW_BYTE_COUNTS: Partial<Record<KnownKeyType, number>> = {
  hash: 64,
  set: 48,
  zset: 104,
};

/** An upper estimate of the memory that `part` takes on a server. */
export function estimateMemory(part: KeyPart): number {
  const { key, type, rows, pending = [] } = part;
  let byteCount = key.length;
  let isCompact = !part.hasMore && rows.length <= COMPACT_LIMITS.rowCount;
  for (const row of rows) {
    for (const { length } of row) {
      byteCount += length;
      if (length > COMPACT_LIMITS.byteCount) isCompact = false;
    }
  }
  const rowByteCount = isCompact ? undefined : ROW_BYTE_COUNTS[type];
  return Math.ceil(
    KEY_OVERHEAD_BYTE_COUNT +
      byteCount * ALLOCATION_FACTOR +
      rows.length * (rowByteCount ?? COMPACT_ROW_BYTE_COUNT) +
      pending.length * PENDING_ENTRY_BYTE_COUNT,
  );
}

/** Converts a PTTL reply, by the device's clock, since the clocks of two servers can differ. */
export function toExpiresAt(ttlMs: number): number | undefined {
  return ttlMs < 0 ? undefined : Date.now() + ttlMs;
}
