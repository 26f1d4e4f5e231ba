import type { Task } from '../../task';
import type { ByteCursor } from '../ByteCursor';
import { STEP_BYTE_COUNT } from '../limits';
import type { OutputBuffer } from './OutputBuffer';

/** LZ4 and zstd share these 16 magic numbers for frames of metadata. */
const SKIPPABLE_MAGIC = 0x184d2a50;

/** Reads each frame that starts with `magic`, up to the end of the input. */
export function* readFrames(
  cursor: ByteCursor,
  magic: number,
  readFrame: () => Task<void>,
): Task<void> {
  do {
    const start = cursor.offset;
    const frameMagic = cursor.readUintLE(4);
    if (frameMagic === magic) yield* readFrame();
    else if (frameMagic >>> 4 === SKIPPABLE_MAGIC >>> 4) {
      cursor.skip(cursor.readUintLE(4));
    } else cursor.throwCorrupt('Expected the start of a frame', start);
    yield;
  } while (!cursor.isAtEnd);
}

/** Compares the next four bytes, little-endian, with `checksum`. */
export function expectChecksum(cursor: ByteCursor, checksum: number): void {
  const start = cursor.offset;
  if (cursor.readUintLE(4) !== checksum) {
    cursor.throwCorrupt('Checksum mismatch', start);
  }
}

export function expectSize(
  cursor: ByteCursor,
  actualSize: number,
  declaredSize: number | undefined,
): void {
  if (declaredSize === undefined || actualSize === declaredSize) return;
  cursor.throwCorrupt(
    `The content has ${actualSize} bytes, but ${declaredSize} are declared`,
  );
}

/** Calls `readElement` until the input reaches `end`, which it must meet exactly. */
export function* readElements(
  cursor: ByteCursor,
  end: number,
  readElement: () => void,
): Task<void> {
  while (cursor.offset < end) {
    const stepEnd = Math.min(end, cursor.offset + STEP_BYTE_COUNT);
    while (cursor.offset < stepEnd) readElement();
    yield;
  }
  if (cursor.offset > end)
    cursor.throwCorrupt('A block overruns its size', end);
}

export function copyLiteral(
  cursor: ByteCursor,
  output: OutputBuffer,
  length: number,
): void {
  output.appendRange(cursor.bytes, cursor.skip(length), length);
}

/** A match may reach back to `windowStart` in the output. */
export function copyMatch(
  cursor: ByteCursor,
  output: OutputBuffer,
  windowStart: number,
  distance: number,
  length: number,
): void {
  if (distance === 0 || distance > output.length - windowStart) {
    cursor.throwCorrupt(`Invalid match distance ${distance}`);
  }
  output.appendMatch(distance, length);
}
