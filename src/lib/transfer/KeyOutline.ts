import { Fingerprint } from './Fingerprint';
import { estimateMemory, getLength, type KeyPart } from './KeyPart';

/** What is kept of a key after its parts have been read. Its size does not grow with a large key. */
export interface KeyOutline extends Pick<
  KeyPart,
  'key' | 'type' | 'expiresAt' | 'isIncomplete'
> {
  length: number;
  memoryByteCount: number;
  expiringFieldCount: number;
  /** Defined if the key has only this part. */
  whole?: KeyPart;
  /** Defined otherwise. */
  fingerprint?: Fingerprint;
}

/** Adds `part` to the outline of the key's earlier parts, if it has any. */
export function extendOutline(
  previous: KeyOutline | undefined,
  part: KeyPart,
): KeyOutline {
  const isWhole = !previous && !part.hasMore;
  return {
    key: part.key,
    type: part.type,
    expiresAt: part.expiresAt,
    isIncomplete: part.isIncomplete,
    length: (previous?.length ?? 0) + getLength(part),
    memoryByteCount: (previous?.memoryByteCount ?? 0) + estimateMemory(part),
    expiringFieldCount:
      (previous?.expiringFieldCount ?? 0) + (part.fieldExpiries?.length ?? 0),
    whole: isWhole ? part : undefined,
    fingerprint: isWhole
      ? undefined
      : (previous?.fingerprint ?? new Fingerprint()).add(part),
  };
}

function getFingerprint({ whole, fingerprint }: KeyOutline) {
  return (whole ? new Fingerprint().add(whole) : fingerprint)?.value;
}

export function hasSameContent(first: KeyOutline, second: KeyOutline): boolean {
  return (
    first.type === second.type &&
    first.length === second.length &&
    getFingerprint(first) === getFingerprint(second)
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
