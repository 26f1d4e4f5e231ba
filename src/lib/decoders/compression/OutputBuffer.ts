import {
  asBytes,
  type ByteString,
  fromUint8Array,
} from '../../bytes/byteString';
import type { Task } from '../../task';
import { DecodeError } from '../DecodeError';

/** How much output is produced, checked or converted between yields. */
export const OUTPUT_STEP_BYTE_COUNT = 16 * 1024;

/** Ends a decompressor whose output has reached the limit. */
class OutputLimitError extends Error {}

/** Decompressed bytes. It grows with the actual output, never by a declared size. */
export class OutputBuffer {
  length = 0;
  private array = new Uint8Array(1024);

  constructor(readonly byteLimit: number) {}

  append(chunk: Uint8Array): void {
    const count = this.reserveBytes(chunk.length);
    this.array.set(chunk.subarray(0, count), this.length);
    this.advanceLength(count, chunk.length);
  }

  appendRange(bytes: ByteString, start: number, length: number): void {
    const count = this.reserveBytes(length);
    const { array, length: target } = this;
    for (let index = 0; index < count; index++) {
      array[target + index] = bytes.charCodeAt(start + index);
    }
    this.advanceLength(count, length);
  }

  /** Repeats earlier output. The two ranges may overlap. */
  appendMatch(distance: number, length: number): void {
    const count = this.reserveBytes(length);
    const start = this.length - distance;
    // Each pass doubles the run that can be copied without overlap.
    for (let copied = 0; copied < count;) {
      const run = Math.min(distance + copied, count - copied);
      this.array.copyWithin(this.length + copied, start, start + run);
      copied += run;
    }
    this.advanceLength(count, length);
  }

  /** A view that is valid until the next append. */
  getRange(start: number): Uint8Array {
    return this.array.subarray(start, this.length);
  }

  /** Returns how many of `byteCount` bytes fit the limit. */
  private reserveBytes(byteCount: number): number {
    const end = Math.min(this.length + byteCount, this.byteLimit);
    if (end > this.array.length) {
      const grown = new Uint8Array(
        Math.min(Math.max(end, this.array.length * 2), this.byteLimit),
      );
      grown.set(this.array);
      this.array = grown;
    }
    return end - this.length;
  }

  private advanceLength(count: number, requestedCount: number): void {
    this.length += count;
    if (count < requestedCount) throw new OutputLimitError();
  }
}

/** Passes `array` to `visit` in steps. */
export function* visitChunks(
  array: Uint8Array,
  visit: (chunk: Uint8Array) => void,
): Task<void> {
  for (let start = 0; start < array.length; start += OUTPUT_STEP_BYTE_COUNT) {
    if (start > 0) yield;
    visit(array.subarray(start, start + OUTPUT_STEP_BYTE_COUNT));
  }
}

/** Throws `DecodeError`, or `OutputLimitError` from `output`. */
export type Decompressor = (
  bytes: ByteString,
  output: OutputBuffer,
) => Task<void>;

interface DecompressOptions {
  byteLimit: number;
  /** The input is only the start of the stream, so it may break off. */
  isPartial?: boolean;
}

interface Decompressed {
  bytes: ByteString;
  /** The output was cut at `byteLimit`. */
  isTruncated: boolean;
}

/** Throws `DecodeError`. */
export function* runDecompressor(
  decompressor: Decompressor,
  bytes: ByteString,
  { byteLimit, isPartial = false }: DecompressOptions,
): Task<Decompressed> {
  const output = new OutputBuffer(byteLimit);
  let isTruncated = false;
  try {
    yield* decompressor(bytes, output);
  } catch (error) {
    isTruncated = error instanceof OutputLimitError;
    const isCutShort =
      isPartial && error instanceof DecodeError && output.length > 0;
    if (!isTruncated && !isCutShort) throw error;
  }
  const chunks: string[] = [];
  yield* visitChunks(output.getRange(0), (chunk) =>
    chunks.push(fromUint8Array(chunk)),
  );
  return { bytes: asBytes(chunks.join('')), isTruncated };
}

/** Runs a library's decoder, and reports its failure as a `DecodeError` at `offset`. */
export function callLibrary<Result>(offset: number, run: () => Result): Result {
  try {
    return run();
  } catch (error) {
    if (error instanceof OutputLimitError || !(error instanceof Error)) {
      throw error;
    }
    throw new DecodeError('corrupt', offset, error.message);
  }
}
