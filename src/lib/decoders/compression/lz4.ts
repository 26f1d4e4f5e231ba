import { asBytes, type ByteString, toUint8Array } from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { DecodeError } from '../DecodeError';
import {
  copyLiteral,
  copyMatch,
  expectChecksum,
  expectSize,
  readElements,
  readFrames,
} from './frames';
import type { OutputBuffer } from './OutputBuffer';
import { computeXxHash32 } from './xxhash';

// Follows lz4_Block_format.md and lz4_Frame_format.md in LZ4's source.

const FRAME_MAGIC = 0x184d2204;
const FLAG = {
  dictionary: 0x01,
  contentChecksum: 0x04,
  contentSize: 0x08,
  blockChecksum: 0x10,
};
const UNCOMPRESSED_BIT = 0x80000000;
const MIN_MATCH_LENGTH = 4;

/** A length of 15 continues in the following bytes. */
function readLength(cursor: ByteCursor, nibble: number): number {
  let length = nibble;
  if (nibble < 15) return length;
  let byte: number;
  do {
    byte = cursor.readByte();
    length += byte;
  } while (byte === 255);
  return length;
}

function readBlock(
  cursor: ByteCursor,
  end: number,
  output: OutputBuffer,
  windowStart = 0,
): Task<void> {
  return readElements(cursor, end, () => {
    const token = cursor.readByte();
    copyLiteral(cursor, output, readLength(cursor, token >> 4));
    // The last sequence has no match.
    if (cursor.offset >= end) return;
    const distance = cursor.readUintLE(2);
    const length = readLength(cursor, token & 15) + MIN_MATCH_LENGTH;
    copyMatch(cursor, output, windowStart, distance, length);
  });
}

/** The hash of the input from `start` up to the cursor. */
function hashInput(cursor: ByteCursor, start: number): Task<number> {
  const bytes = asBytes(cursor.bytes.slice(start, cursor.offset));
  return computeXxHash32(toUint8Array(bytes));
}

function* readFrame(cursor: ByteCursor, output: OutputBuffer): Task<void> {
  const headerStart = cursor.offset;
  const flags = cursor.readByte();
  cursor.skip(1); // The maximum block size
  const size = flags & FLAG.contentSize ? cursor.readUintLE(8) : undefined;
  if (flags & FLAG.dictionary) {
    throw new DecodeError('unsupported', headerStart, 'Needs a dictionary');
  }
  const headerHash = yield* hashInput(cursor, headerStart);
  if (cursor.readByte() !== ((headerHash >>> 8) & 0xff)) {
    cursor.throwCorrupt('Header checksum mismatch', headerStart);
  }

  const outputStart = output.length;
  for (
    let header = cursor.readUintLE(4);
    header;
    header = cursor.readUintLE(4)
  ) {
    const blockStart = cursor.offset;
    const length = header & ~UNCOMPRESSED_BIT;
    if (header & UNCOMPRESSED_BIT) copyLiteral(cursor, output, length);
    else yield* readBlock(cursor, blockStart + length, output, outputStart);
    if (flags & FLAG.blockChecksum) {
      expectChecksum(cursor, yield* hashInput(cursor, blockStart));
    }
    yield;
  }
  expectSize(cursor, output.length - outputStart, size);
  if (flags & FLAG.contentChecksum) {
    expectChecksum(
      cursor,
      yield* computeXxHash32(output.getRange(outputStart)),
    );
  }
}

export function decompressLz4Frames(
  bytes: ByteString,
  output: OutputBuffer,
): Task<void> {
  const cursor = new ByteCursor(bytes);
  return readFrames(cursor, FRAME_MAGIC, () => readFrame(cursor, output));
}

/** One block after its content size, as python-lz4 writes it. */
export function* decompressLz4Block(
  bytes: ByteString,
  output: OutputBuffer,
  start = 0,
): Task<void> {
  const cursor = new ByteCursor(bytes, start);
  const size = cursor.readUintLE(4);
  yield* readBlock(cursor, bytes.length, output);
  expectSize(cursor, output.length, size);
}

/** phpredis puts a CRC-8 of the content size before it. */
export function decompressPhpredisLz4(
  bytes: ByteString,
  output: OutputBuffer,
): Task<void> {
  let crc = 0xff;
  for (let index = 1; index <= 4; index++) {
    crc ^= bytes.charCodeAt(index);
    for (let bit = 0; bit < 8; bit++) {
      crc = ((crc << 1) ^ (crc & 0x80 ? 0x31 : 0)) & 0xff;
    }
  }
  if (crc !== bytes.charCodeAt(0)) {
    throw new DecodeError('corrupt', 0, 'CRC-8 mismatch');
  }
  return decompressLz4Block(bytes, output, 1);
}
