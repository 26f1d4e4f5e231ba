import type { Task } from '../../task';
import { visitChunks } from './OutputBuffer';

// Both hashes follow doc/xxhash_spec.md in xxHash's source, with a seed of 0.

const P32 = [
  0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f, 0x165667b1,
] as const;
const P64 = [
  0x9e3779b185ebca87n,
  0xc2b2ae3d27d4eb4fn,
  0x165667b19e3779f9n,
  0x85ebca77c2b2ae63n,
  0x27d4eb2f165667c5n,
] as const;
const LANE_ROTATIONS = [1, 7, 12, 18];

function createView(array: Uint8Array): DataView {
  return new DataView(array.buffer, array.byteOffset, array.length);
}

function rotate32(value: number, bitCount: number): number {
  return (value << bitCount) | (value >>> (32 - bitCount));
}

export function* computeXxHash32(array: Uint8Array): Task<number> {
  const { imul } = Math;
  const stripeEnd = array.length - (array.length % 16);
  const lanes = Int32Array.of(P32[0] + P32[1], P32[1], 0, -P32[0]);
  yield* visitChunks(array.subarray(0, stripeEnd), (chunk) => {
    const view = createView(chunk);
    for (let offset = 0; offset < chunk.length; offset += 4) {
      const lane = (offset >> 2) & 3;
      const sum =
        (lanes[lane] ?? 0) + imul(view.getInt32(offset, true), P32[1]);
      lanes[lane] = imul(rotate32(sum, 13), P32[0]);
    }
  });

  let hash = array.length + (stripeEnd > 0 ? 0 : P32[4]);
  if (stripeEnd > 0) {
    LANE_ROTATIONS.forEach((bitCount, lane) => {
      hash += rotate32(lanes[lane] ?? 0, bitCount);
    });
  }
  const view = createView(array);
  let offset = stripeEnd;
  for (; offset + 4 <= array.length; offset += 4) {
    hash += imul(view.getInt32(offset, true), P32[2]);
    hash = imul(rotate32(hash, 17), P32[3]);
  }
  for (; offset < array.length; offset++) {
    hash += imul(view.getUint8(offset), P32[4]);
    hash = imul(rotate32(hash, 11), P32[0]);
  }
  hash = imul(hash ^ (hash >>> 15), P32[1]);
  hash = imul(hash ^ (hash >>> 13), P32[2]);
  return (hash ^ (hash >>> 16)) >>> 0;
}

function wrap64(value: bigint): bigint {
  return BigInt.asUintN(64, value);
}

/** Only the low 64 bits of the result count, so the caller wraps it. */
function rotate64(value: bigint, bitCount: bigint): bigint {
  const wrapped = wrap64(value);
  return (wrapped << bitCount) | (wrapped >> (64n - bitCount));
}

function runRound64(lane: bigint, input: bigint): bigint {
  return wrap64(rotate64(lane + input * P64[1], 31n) * P64[0]);
}

export function* computeXxHash64(array: Uint8Array): Task<bigint> {
  const stripeEnd = array.length - (array.length % 32);
  const lanes = [P64[0] + P64[1], P64[1], 0n, wrap64(-P64[0])];
  yield* visitChunks(array.subarray(0, stripeEnd), (chunk) => {
    const view = createView(chunk);
    for (let offset = 0; offset < chunk.length; offset += 8) {
      const lane = (offset >> 3) & 3;
      const input = view.getBigUint64(offset, true);
      lanes[lane] = runRound64(lanes[lane] ?? 0n, input);
    }
  });

  let hash: bigint = stripeEnd > 0 ? 0n : P64[4];
  if (stripeEnd > 0) {
    LANE_ROTATIONS.forEach((bitCount, lane) => {
      hash += rotate64(lanes[lane] ?? 0n, BigInt(bitCount));
    });
    for (const lane of lanes) {
      hash = (hash ^ runRound64(0n, lane)) * P64[0] + P64[3];
    }
  }
  hash += BigInt(array.length);
  const view = createView(array);
  let offset = stripeEnd;
  for (; offset + 8 <= array.length; offset += 8) {
    hash ^= runRound64(0n, view.getBigUint64(offset, true));
    hash = rotate64(hash, 27n) * P64[0] + P64[3];
  }
  for (; offset + 4 <= array.length; offset += 4) {
    hash ^= BigInt(view.getUint32(offset, true)) * P64[0];
    hash = rotate64(hash, 23n) * P64[1] + P64[2];
  }
  for (; offset < array.length; offset++) {
    hash ^= BigInt(view.getUint8(offset)) * P64[4];
    hash = rotate64(hash, 11n) * P64[0];
  }
  hash = wrap64(hash);
  hash = wrap64((hash ^ (hash >> 33n)) * P64[1]);
  hash = wrap64((hash ^ (hash >> 29n)) * P64[2]);
  return hash ^ (hash >> 32n);
}
