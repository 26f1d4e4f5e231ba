import type { ByteString } from '../bytes/byteString';

/** A change that this app made or observed, announced so that other screens stay current. */
export type KeyChange =
  /** The keys were created, restored, edited or given another TTL. */
  | { kind: 'written'; keys: readonly ByteString[] }
  | { kind: 'removed'; keys: readonly ByteString[] }
  | { kind: 'renamed'; from: ByteString; to: ByteString }
  /** Any key may have changed, as after a flush or a CLI write. */
  | { kind: 'unknown' };
