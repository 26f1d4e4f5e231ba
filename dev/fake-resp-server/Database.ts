import { CommandError } from './replies';

export interface Entry {
  type: 'string' | 'ReJSON-RL' | 'MBbloom--';
  value: string;
  /** Milliseconds since the epoch. */
  expiresAt?: number;
}

/** One numbered database. Every write stores a new entry, so WATCH compares entries by identity. */
export class Database {
  private readonly entries = new Map<string, Readonly<Entry>>();

  get(key: string): Readonly<Entry> | undefined {
    const expiresAt = this.entries.get(key)?.expiresAt ?? Infinity;
    if (expiresAt <= Date.now()) this.entries.delete(key);
    return this.entries.get(key);
  }

  /** Throws WRONGTYPE if `key` holds another type. */
  getValue(key: string, type: Entry['type']): string | null {
    const entry = this.get(key);
    if (entry && entry.type !== type) {
      throw new CommandError(
        'WRONGTYPE Operation against a key holding the wrong kind of value',
      );
    }
    return entry?.value ?? null;
  }

  set(key: string, entry: Entry): void {
    this.entries.set(key, { ...entry });
  }

  delete(key: string): boolean {
    return this.get(key) !== undefined && this.entries.delete(key);
  }

  listKeys(): string[] {
    return [...this.entries.keys()].filter((key) => this.get(key));
  }

  clear(): void {
    this.entries.clear();
  }
}
