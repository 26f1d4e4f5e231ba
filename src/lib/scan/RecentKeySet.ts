import type { ByteString } from '../bytes/byteString';

export const RECENT_KEY_CAPACITY = 50_000;
/** A longer name counts as several toward `capacity`. */
const NAME_BYTE_COUNT = 128;

/**
 * Remembers about the last `capacity` keys, and at most twice as many. SCAN
 * repeats keys when the hash table shrinks, and then those of the buckets that
 * it has just visited, so this detects repeats in constant memory.
 */
export class RecentKeySet {
  private currentKeys = new Set<ByteString>();
  private previousKeys = new Set<ByteString>();
  private usedCapacity = 0;

  constructor(private readonly capacity = RECENT_KEY_CAPACITY) {}

  /** Returns false if `key` is already present. */
  add(key: ByteString): boolean {
    if (this.currentKeys.has(key) || this.previousKeys.has(key)) return false;
    if (this.usedCapacity >= this.capacity) {
      this.previousKeys = this.currentKeys;
      this.currentKeys = new Set();
      this.usedCapacity = 0;
    }
    this.currentKeys.add(key);
    this.usedCapacity += Math.max(1, key.length / NAME_BYTE_COUNT);
    return true;
  }
}
