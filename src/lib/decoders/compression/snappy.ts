import type { ByteString } from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { computeCrc, CRC32C } from './crc32';
import {
  copyLiteral,
  copyMatch,
  expectChecksum,
  expectSize,
  readElements,
} from './frames';
import type { OutputBuffer } from './OutputBuffer';

// Follows format_description.txt and framing_format.txt in Snappy's source.

const COMPRESSED_CHUNK = 0;
const UNCOMPRESSED_CHUNK = 1;
const FIRST_SKIPPABLE_CHUNK = 0x80;
const CHECKSUM_MASK_DELTA = 0xa282ead8;
const XERIAL_MAGIC = '\x82SNAPPY\0';
/** Up to this, a literal's tag holds its length; above, the size of its length. */
const MAX_INLINE_LENGTH = 60;

function* readBlock(
  cursor: ByteCursor,
  end: number,
  output: OutputBuffer,
): Task<void> {
  const start = output.length;
  const size = cursor.readVarint();
  yield* readElements(cursor, end, () => {
    const tag = cursor.readByte();
    const type = tag & 3;
    const length = (tag >> 2) + 1;
    if (type === 0) {
      const sizeOfLength = length - MAX_INLINE_LENGTH;
      const count =
        sizeOfLength > 0 ? cursor.readUintLE(sizeOfLength) + 1 : length;
      copyLiteral(cursor, output, count);
    } else if (type === 1) {
      const distance = ((tag >> 5) << 8) | cursor.readByte();
      copyMatch(cursor, output, start, distance, ((tag >> 2) & 7) + 4);
    } else {
      const distance = cursor.readUintLE(type === 2 ? 2 : 4);
      copyMatch(cursor, output, start, distance, length);
    }
  });
  expectSize(cursor, output.length - start, size);
}

export function decompressSnappyBlock(
  bytes: ByteString,
  output: OutputBuffer,
): Task<void> {
  return readBlock(new ByteCursor(bytes), bytes.length, output);
}

export function* decompressSnappyFrames(
  bytes: ByteString,
  output: OutputBuffer,
): Task<void> {
  const cursor = new ByteCursor(bytes);
  while (!cursor.isAtEnd) {
    yield;
    const type = cursor.readByte();
    if (type > UNCOMPRESSED_CHUNK && type < FIRST_SKIPPABLE_CHUNK) {
      cursor.throwUnsupportedTag();
    }
    const length = cursor.readUintLE(3);
    if (type >= FIRST_SKIPPABLE_CHUNK) {
      cursor.skip(length);
      continue;
    }
    const end = cursor.offset + length;
    const checksumOffset = cursor.skip(4);
    const outputStart = output.length;
    if (type === COMPRESSED_CHUNK) yield* readBlock(cursor, end, output);
    else copyLiteral(cursor, output, length - 4);
    const crc = yield* computeCrc(CRC32C, output.getRange(outputStart));
    const masked = (((crc >>> 15) | (crc << 17)) + CHECKSUM_MASK_DELTA) >>> 0;
    expectChecksum(new ByteCursor(bytes, checksumOffset), masked);
  }
}

/** snappy-java's stream: a header with two version numbers, then sized blocks. */
export function* decompressSnappyJava(
  bytes: ByteString,
  output: OutputBuffer,
): Task<void> {
  const cursor = new ByteCursor(bytes);
  while (!cursor.isAtEnd) {
    if (cursor.accept(XERIAL_MAGIC)) {
      cursor.skip(8);
    } else {
      const length = cursor.readUint(4);
      yield* readBlock(cursor, cursor.offset + length, output);
    }
  }
}
