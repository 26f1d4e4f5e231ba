import type { Task } from '../task';
import { toScoreNumber } from '../values/sortedSetScore';
import type { KeyPart } from './KeyPart';

/** Hermes hashes this many bytes in about 1 ms. */
const STEP_BYTE_COUNT = 8 * 1024;
/** They are not bytes, so no two rows give the same input. */
const VALUE_TERMINATOR = '\u0100';
const ROW_TERMINATOR = '\u0101';

/** Two 32-bit multiplicative hashes. A cryptographic hash takes ten times as long on Hermes. */
export class Hash64 {
  first = 0x811c9dc5;
  second = 0x41c6ce57;

  addBytes(bytes: string): this {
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
    return this;
  }
}

/** The rows of `part`, with each score in one notation, and its expiring fields and consumer groups. */
function listHashedRows(part: KeyPart): string[][] {
  const { type, rows, fieldExpiries = [], stream } = part;
  const elements: string[][] =
    type === 'zset'
      ? rows.map(([score = '', member = '']) => [
          String(toScoreNumber(score)),
          member,
        ])
      : rows;
  const attributes: string[][] = [
    ...fieldExpiries.map(([field]) => [field]),
    ...(stream?.groups ?? []).map(({ name, lastId }) => [name, lastId]),
  ];
  return elements.concat(attributes);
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

  *add(part: KeyPart): Task<this> {
    const { type } = part;
    const isUnordered = type === 'hash' || type === 'set' || type === 'zset';
    let orderedRowCount = isUnordered ? 0 : part.rows.length;
    let stepByteCount = 0;
    for (const row of listHashedRows(part)) {
      const hash = orderedRowCount-- > 0 ? this.orderedHash : new Hash64();
      for (const value of row) {
        for (let start = 0; start < value.length; start += STEP_BYTE_COUNT) {
          const bytes = value.slice(start, start + STEP_BYTE_COUNT);
          hash.addBytes(bytes);
          stepByteCount += bytes.length;
          if (stepByteCount < STEP_BYTE_COUNT) continue;
          stepByteCount = 0;
          yield;
        }
        // The parts of a string can end anywhere.
        if (type !== 'string') hash.addBytes(VALUE_TERMINATOR);
      }
      if (type !== 'string') hash.addBytes(ROW_TERMINATOR);
      if (hash !== this.orderedHash) this.addUnordered(hash);
    }
    return this;
  }

  get value(): string {
    const { first, second } = this.orderedHash;
    return [first, second, this.firstSum, this.secondSum].join();
  }

  private addUnordered({ first, second }: Hash64): void {
    this.firstSum = (this.firstSum + first) | 0;
    this.secondSum = (this.secondSum + second) | 0;
  }
}
