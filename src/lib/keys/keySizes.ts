import type { ByteString } from '../bytes/byteString';
import { splitIntoChunks } from '../splitIntoChunks';

/** A cache at its limit evicts for every write, so one up to this size is no reason to ask. */
export const MAX_ORDINARY_BYTE_COUNT = 64 * 1024;
const BATCH_LIMITS = { count: 500, byteCount: 512 * 1024 };

export interface KeySize {
  key: ByteString;
  /** The memory that the key takes on the server, as MEMORY USAGE gives it, or an estimate. */
  byteCount: number;
}

export function sumKeySizes(sizes: readonly KeySize[]): number {
  return sizes.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** False if `sizes` are too small to be worth the round trip of `checkHeadroom`. */
export function isLargeWrite(sizes: readonly KeySize[]): boolean {
  return sumKeySizes(sizes) > MAX_ORDINARY_BYTE_COUNT;
}

/** Splits `sizes` into requests that are bounded in keys and bytes. A large key is alone in its batch. */
export function splitIntoBatches<Size extends KeySize>(
  sizes: readonly Size[],
): Size[][] {
  const smallSizes = sizes.filter((size) => !isLargeWrite([size]));
  const largeSizes = sizes.filter((size) => isLargeWrite([size]));
  return [
    ...splitIntoChunks(smallSizes, BATCH_LIMITS, ({ byteCount }) => byteCount),
    ...largeSizes.map((size) => [size]),
  ];
}
