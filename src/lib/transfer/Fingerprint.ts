import { toScoreNumber } from '../values/sortedSetScore';
import type { KeyPart } from './KeyPart';

/** Two 32-bit multiplicative hashes. A cryptographic hash takes ten times as long on Hermes. */
class Hash64 {
  first = 0x811c9dc5;
  second = 0x41c6ce57;

  addBytes(bytes: string): void {
    let { first, second } = this;
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes.charCodeAt(index);
      first = Math.imul(first ^ byte, 0x9e3779b1);
      first ^= first >>> 15;
      second = Math.imul(second ^ byte, 0x5f356495);
      second ^= second >>> 13;
    }
    this.first = first;
    this.second = second;
  }

  /** The terminators are not bytes, so no two rows give the same input. */
  addRow(row: readonly string[]): void {
    for (const value of row) {
      this.addBytes(value);
      this.addBytes('\u0100');
    }
    this.addBytes('\u0101');
  }
}

/**
 * Identifies the content of a key, however it is split into parts and in
 * whichever order a server lists it. It covers which fields expire and how far
 * each consumer group has read, but no time and no pending entry.
 */
export class Fingerprint {
  private readonly orderedHash = new Hash64();
  private firstSum = 0;
  private secondSum = 0;

  add({ type, rows, fieldExpiries = [], stream }: KeyPart): this {
    for (const row of rows) {
      const [first = '', second = ''] = row;
      if (type === 'string') this.orderedHash.addBytes(first);
      else if (type === 'hash' || type === 'set') this.addUnordered(row);
      else if (type !== 'zset') this.orderedHash.addRow(row);
      else this.addUnordered([String(toScoreNumber(first)), second]);
    }
    for (const [field] of fieldExpiries) this.addUnordered([field]);
    for (const { name, lastId } of stream?.groups ?? []) {
      this.addUnordered([name, lastId]);
    }
    return this;
  }

  get value(): string {
    const { first, second } = this.orderedHash;
    return [first, second, this.firstSum, this.secondSum].join();
  }

  private addUnordered(row: readonly string[]): void {
    const hash = new Hash64();
    hash.addRow(row);
    this.firstSum = (this.firstSum + hash.first) | 0;
    this.secondSum = (this.secondSum + hash.second) | 0;
  }
}
