import type { Task } from '../task';
import { Fingerprint, Hash64 } from './Fingerprint';
import { estimateMemory, getLength, type KeyPart } from './KeyPart';

/** What is kept of a key after its parts have been read. Its size does not grow with a large key. */
export interface KeyOutline extends Pick<
  KeyPart,
  'key' | 'type' | 'expiresAt' | 'isIncomplete'
> {
  length: number;
  memoryByteCount: number;
  expiringFieldCount: number;
  /** When the last of those fields expires, or 0. */
  lastFieldExpiresAt: number;
  /** Covers a stream's last ID and pending entries. */
  deliveryHash?: Hash64;
  /** Defined if the key has only this part. */
  whole?: KeyPart;
  /** Defined otherwise. */
  fingerprint?: Fingerprint;
}

function* addDeliveries(hash: Hash64, part: KeyPart): Task<Hash64> {
  hash.addBytes(part.stream?.lastId ?? '');
  for (const { group, id, consumer } of part.pending ?? []) {
    hash.addBytes(JSON.stringify([group, id, consumer]));
    yield;
  }
  return hash;
}

/** Adds `part` to the outline of the key's earlier parts, if it has any. */
export function* extendOutline(
  previous: KeyOutline | undefined,
  part: KeyPart,
): Task<KeyOutline> {
  const isWhole = !previous && !part.hasMore;
  const { fieldExpiries = [] } = part;
  return {
    key: part.key,
    type: part.type,
    expiresAt: part.expiresAt,
    isIncomplete: part.isIncomplete,
    length: (previous?.length ?? 0) + getLength(part),
    memoryByteCount: (previous?.memoryByteCount ?? 0) + estimateMemory(part),
    expiringFieldCount:
      (previous?.expiringFieldCount ?? 0) + fieldExpiries.length,
    lastFieldExpiresAt: fieldExpiries.reduce(
      (latest, [, expiresAt]) => Math.max(latest, expiresAt),
      previous?.lastFieldExpiresAt ?? 0,
    ),
    deliveryHash:
      part.type === 'stream'
        ? yield* addDeliveries(previous?.deliveryHash ?? new Hash64(), part)
        : undefined,
    whole: isWhole ? part : undefined,
    fingerprint: isWhole
      ? undefined
      : yield* (previous?.fingerprint ?? new Fingerprint()).add(part),
  };
}

/** Returns text that is equal for two keys with the same type and content. */
export function* getContentId(outline: KeyOutline): Task<string> {
  const { type, length, whole } = outline;
  const fingerprint = whole
    ? yield* new Fingerprint().add(whole)
    : outline.fingerprint;
  return [type, length, fingerprint?.value].join();
}

export function* hasSameContent(
  first: KeyOutline,
  second: KeyOutline,
): Task<boolean> {
  return (yield* getContentId(first)) === (yield* getContentId(second));
}

/** A hash also expires with its last field. */
export function isExpired(outline: KeyOutline): boolean {
  const { expiresAt = Infinity, length, expiringFieldCount } = outline;
  const hasOnlyExpiringFields = length > 0 && expiringFieldCount >= length;
  return (
    expiresAt <= Date.now() ||
    (hasOnlyExpiringFields && outline.lastFieldExpiresAt <= Date.now())
  );
}

/** A TTL is read and written some round trips apart. */
const EXPIRY_TOLERANCE_MS = 60_000;

export function hasSameExpiry(
  { expiresAt: first }: { expiresAt?: number },
  { expiresAt: second }: { expiresAt?: number },
): boolean {
  if (first === undefined || second === undefined) return first === second;
  return Math.abs(first - second) <= EXPIRY_TOLERANCE_MS;
}

/** Of a hash that was read in parts, only the latest expiry is known. */
function hasSameFieldExpiries(first: KeyOutline, second: KeyOutline): boolean {
  if (!first.whole || !second.whole) {
    return hasSameExpiry(
      { expiresAt: first.lastFieldExpiresAt },
      { expiresAt: second.lastFieldExpiresAt },
    );
  }
  const secondExpiries = new Map(second.whole.fieldExpiries);
  return (first.whole.fieldExpiries ?? []).every(([field, expiresAt]) =>
    hasSameExpiry({ expiresAt }, { expiresAt: secondExpiries.get(field) }),
  );
}

/** Compares what `getContentId` leaves out: when fields expire, and a stream's last ID and pending entries. */
export function hasSameState(first: KeyOutline, second: KeyOutline): boolean {
  return (
    first.deliveryHash?.first === second.deliveryHash?.first &&
    first.deliveryHash?.second === second.deliveryHash?.second &&
    hasSameFieldExpiries(first, second)
  );
}
