import type { KeyValueStorage } from '../../src/lib/storage/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;

  constructor(initialEntries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(initialEntries));
  }

  get(key: string): string | undefined {
    return this.entries.get(key);
  }

  set(key: string, value: string): void {
    this.entries.set(key, value);
  }

  remove(key: string): void {
    this.entries.delete(key);
  }
}
