import type { ByteString } from '../bytes/byteString';

export const RECENT_KEY_CAPACITY = 50_000;

/**
 * Remembers at least the last `capacity` keys, and at most twice as many. SCAN
 * repeats keys when the hash table shrinks, and then only those of the buckets
 * that it has just visited, so this detects repeats in constant memory.
 */
export class RecentKeySet {
  private currentKeys = new Set<ByteString>();
  private previousKeys = new Set<ByteString>();

  constructor(private readonly capacity = RECENT_KEY_CAPACITY) {}

  has(key: ByteString): boolean {
    return this.currentKeys.has(key) || this.previousKeys.has(key);
  }

  /** Returns false if `key` is already present. */
  add(key: ByteString): boolean {
    if (this.has(key)) return false;
    if (this.currentKeys.size >= this.capacity) {
      this.previousKeys = this.currentKeys;
      this.currentKeys = new Set();
    }
    this.currentKeys.add(key);
    return true;
  }
}
