import { Decompress } from 'fzstd';
import { asBytes, type ByteString, toUint8Array } from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { DecodeError, throwTooLarge } from '../DecodeError';
import { expectChecksum, expectSize, readFrames } from './frames';
import { callLibrary, type OutputBuffer } from './OutputBuffer';
import { computeXxHash64 } from './xxhash';

// fzstd decodes the blocks. It allocates whatever window a header declares and
// checks neither size nor checksum, so the frames (RFC 8878) are read here.

const FRAME_MAGIC = 0xfd2fb528;
const CHECKSUM_FLAG = 0x04;
const SINGLE_SEGMENT_FLAG = 0x20;
const RLE_BLOCK = 1;
const MIN_WINDOW_EXPONENT = 10;
const MAX_BLOCK_BYTE_COUNT = 128 * 1024;
/** fzstd moves its whole window after each block, however small. */
const MAX_MOVED_BYTE_COUNT = 2 ** 33;

function readFrameHeader(cursor: ByteCursor) {
  const start = cursor.offset;
  const flags = cursor.readByte();
  const isSingleSegment = (flags & SINGLE_SEGMENT_FLAG) !== 0;
  const descriptor = isSingleSegment ? undefined : cursor.readByte();
  const dictionaryId = cursor.readUintLE((1 << (flags & 3)) >> 1);
  if (dictionaryId !== 0) {
    const message = `Needs dictionary ${dictionaryId}`;
    throw new DecodeError('unsupported', start, message);
  }
  const sizeFlag = flags >> 6;
  const size =
    sizeFlag > 0 || isSingleSegment
      ? cursor.readUintLE(1 << sizeFlag) + (sizeFlag === 1 ? 256 : 0)
      : undefined;
  const windowSize =
    descriptor === undefined
      ? Infinity
      : 2 ** (MIN_WINDOW_EXPONENT + (descriptor >> 3)) *
        (1 + (descriptor & 7) / 8);
  return { size, windowSize, hasChecksum: (flags & CHECKSUM_FLAG) !== 0 };
}

/** A header with only a window, of at least `windowSize`. */
function createFrameHeader(windowSize: number): string {
  const exponent = Math.ceil(Math.log2(windowSize)) - MIN_WINDOW_EXPONENT;
  return `\x28\xb5\x2f\xfd\0${String.fromCharCode(Math.max(0, exponent) << 3)}`;
}

export function decompressZstd(
  bytes: ByteString,
  output: OutputBuffer,
): Task<void> {
  const cursor = new ByteCursor(bytes);
  let movedByteCount = 0;

  return readFrames(cursor, FRAME_MAGIC, function* readFrame(): Task<void> {
    const { size, hasChecksum, ...header } = readFrameHeader(cursor);
    // No match reaches further back than the output is long.
    const windowSize = Math.min(
      header.windowSize,
      size ?? Infinity,
      Math.max(output.byteLimit, MAX_BLOCK_BYTE_COUNT),
    );
    const outputStart = output.length;
    const stream = new Decompress((chunk) => output.append(chunk));
    let prefix = createFrameHeader(windowSize);

    for (let isLast = false; !isLast; prefix = '') {
      const start = cursor.offset;
      const blockHeader = cursor.readUintLE(3);
      isLast = (blockHeader & 1) === 1;
      const isRle = ((blockHeader >> 1) & 3) === RLE_BLOCK;
      cursor.skip(isRle ? 1 : blockHeader >> 3);
      movedByteCount += windowSize;
      if (movedByteCount > MAX_MOVED_BYTE_COUNT) {
        throwTooLarge('block count times window size', MAX_MOVED_BYTE_COUNT);
      }
      const block = asBytes(prefix + bytes.slice(start, cursor.offset));
      callLibrary(start, () => {
        stream.push(toUint8Array(block), isLast);
      });
      yield;
    }
    expectSize(cursor, output.length - outputStart, size);
    if (hasChecksum) {
      const hash = yield* computeXxHash64(output.getRange(outputStart));
      expectChecksum(cursor, Number(BigInt.asUintN(32, hash)));
    }
  });
}
