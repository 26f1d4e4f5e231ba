import { type ByteString, EMPTY_BYTES } from '../../bytes/byteString';
import type { Command } from '../../resp/encodeCommands';
import { splitIntoChunks } from '../../splitIntoChunks';
import { getKeyType } from '../../values/keyTypes';
import { countBytes } from '../../values/rows/Row';
import type { KeyPart, PendingEntry, StreamState } from '../KeyPart';

const COMMAND_LIMITS = { count: 250, byteCount: 256 * 1024 };
const TEMPORARY_GROUP_NAME = 'keyloupe';

export interface WriteTarget {
  /** The key's own name, or its staging name. */
  name: ByteString;
  /** True until a part with content has been written. */
  isNew: boolean;
  /** False before Redis 7, which does not count a stream's entries. */
  hasStreamCounters: boolean;
}

/** Never 0 or less, which would delete the key or field at once. */
export function getRemainingMs(expiresAt: number): number {
  return Math.max(1, expiresAt - Date.now());
}

function listRowWrites(
  { name, isNew }: WriteTarget,
  { type, rows }: KeyPart,
): Command[] {
  if (type === 'stream') return rows.map((row) => ['XADD', name, ...row]);
  const start =
    type === 'string' && !isNew
      ? ['APPEND', name]
      : getKeyType(type).createCommand(name);
  return splitIntoChunks(rows, COMMAND_LIMITS, countBytes).map((chunk) => [
    ...start,
    ...chunk.flat(),
  ]);
}

function listStreamWrites(
  { name, hasStreamCounters }: WriteTarget,
  { lastId, entriesAdded, maxDeletedId, groups }: StreamState,
): Command[] {
  const toOption = (option: string, value: string | number | undefined) =>
    hasStreamCounters && value !== undefined ? [option, value] : [];
  return [
    [
      'XSETID',
      name,
      lastId,
      ...toOption('ENTRIESADDED', entriesAdded),
      ...toOption('MAXDELETEDID', maxDeletedId),
    ],
    ...groups.flatMap((group) => [
      [
        ...['XGROUP', 'CREATE', name, group.name, group.lastId],
        ...toOption('ENTRIESREAD', group.entriesRead),
      ],
      ...group.consumers.map((consumer) => [
        ...['XGROUP', 'CREATECONSUMER', name, group.name],
        consumer,
      ]),
    ]),
  ];
}

/** The server skips an entry that the stream no longer has. */
function createClaim(name: ByteString, entry: PendingEntry): Command {
  return [
    ...['XCLAIM', name, entry.group, entry.consumer, 0, entry.id],
    ...['TIME', entry.deliveredAt, 'RETRYCOUNT', entry.deliveryCount],
    ...['FORCE', 'JUSTID'],
  ];
}

function removeExpiredFields(part: KeyPart): KeyPart {
  if (part.fieldExpiries === undefined) return part;
  const now = Date.now();
  const expiresAtByField = new Map(part.fieldExpiries);
  const isLive = (field = EMPTY_BYTES) =>
    (expiresAtByField.get(field) ?? Infinity) > now;
  return {
    ...part,
    rows: part.rows.filter(([field]) => isLive(field)),
    fieldExpiries: part.fieldExpiries.filter(([field]) => isLive(field)),
  };
}

/** The commands that add `storedPart` to a key, without the key's own TTL. */
export function listPartWrites(
  target: WriteTarget,
  storedPart: KeyPart,
): Command[] {
  const part = removeExpiredFields(storedPart);
  const { name, isNew } = target;
  const { rows, fieldExpiries = [], stream, pending = [] } = part;
  // No other command creates a stream without an entry.
  const emptyStreamWrites =
    stream && isNew && rows.length === 0
      ? [
          ['XGROUP', 'CREATE', name, TEMPORARY_GROUP_NAME, 0, 'MKSTREAM'],
          ['XGROUP', 'DESTROY', name, TEMPORARY_GROUP_NAME],
        ]
      : [];
  return [
    ...listRowWrites(target, part),
    ...fieldExpiries.map(([field, expiresAt]) => [
      ...['HPEXPIRE', name, getRemainingMs(expiresAt)],
      ...['FIELDS', 1, field],
    ]),
    ...emptyStreamWrites,
    ...(stream ? listStreamWrites(target, stream) : []),
    ...pending.map((entry) => createClaim(name, entry)),
  ];
}
