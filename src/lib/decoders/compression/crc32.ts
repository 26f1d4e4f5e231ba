import type { Task } from '../../task';
import { visitChunks } from './OutputBuffer';

/** Reversed polynomials: gzip's (RFC 1952), and Castagnoli's, which Snappy uses. */
export const CRC32 = 0xedb88320;
export const CRC32C = 0x82f63b78;

const tableByPolynomial = new Map<number, Int32Array>();

function createTable(polynomial: number): Int32Array {
  const table = Int32Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < 8; bit++) {
      remainder = (remainder >>> 1) ^ (remainder & 1 ? polynomial : 0);
    }
    return remainder;
  });
  tableByPolynomial.set(polynomial, table);
  return table;
}

function updateCrc(table: Int32Array, crc: number, chunk: Uint8Array): number {
  let remainder = crc;
  for (let index = 0, { length } = chunk; index < length; index++) {
    const byte = (remainder ^ (chunk[index] ?? 0)) & 0xff;
    remainder = (remainder >>> 8) ^ (table[byte] ?? 0);
  }
  return remainder;
}

export function* computeCrc(
  polynomial: number,
  array: Uint8Array,
): Task<number> {
  const table = tableByPolynomial.get(polynomial) ?? createTable(polynomial);
  let crc = -1;
  yield* visitChunks(array, (chunk) => (crc = updateCrc(table, crc, chunk)));
  return ~crc >>> 0;
}
