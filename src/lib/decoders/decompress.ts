import { Gunzip, Unzlib } from 'fflate';
import {
  asBytes,
  type ByteString,
  fromUint8Array,
  toUint8Array,
} from '../bytes/byteString';
import { AppError, getErrorMessage } from '../errors';
import type { Task } from '../task';

export type Compression = 'gzip' | 'zlib';

export const MAX_DECOMPRESSED_BYTE_COUNT = 16 * 1024 * 1024;

/** DEFLATE expands by at most 1,032 times, so one step yields about 1 MB at worst. */
const INPUT_CHUNK_BYTE_COUNT = 1024;

const ADLER_MODULUS = 65521;

export interface Decompressed {
  bytes: ByteString;
  /** The output was cut at `MAX_DECOMPRESSED_BYTE_COUNT`. */
  isTruncated: boolean;
}

/** Recognizes the headers of RFC 1952 and RFC 1950. */
export function detectCompression(bytes: ByteString): Compression | undefined {
  if (bytes.startsWith('\x1f\x8b\x08')) return 'gzip';
  const method = bytes.charCodeAt(0);
  const flags = bytes.charCodeAt(1);
  const isDeflate = (method & 0x8f) === 0x08;
  const hasDictionary = (flags & 0x20) !== 0;
  const isCheckValid = (method * 256 + flags) % 31 === 0;
  return isDeflate && isCheckValid && !hasDictionary ? 'zlib' : undefined;
}

/** With `isPartial`, the stream may stop early. Throws `value.corruptCompression`. */
export function* decompress(
  bytes: ByteString,
  compression: Compression,
  isPartial: boolean,
): Task<Decompressed> {
  const chunks: string[] = [];
  let byteCount = 0;
  let isTruncated = false;

  const inflater = INFLATER_FACTORIES[compression]((chunk) => {
    const keptChunk = chunk.subarray(
      0,
      MAX_DECOMPRESSED_BYTE_COUNT - byteCount,
    );
    chunks.push(fromUint8Array(keptChunk));
    byteCount += keptChunk.length;
    isTruncated ||= keptChunk.length < chunk.length;
  });
  try {
    for (let start = 0; start < bytes.length && !isTruncated;) {
      const end = start + INPUT_CHUNK_BYTE_COUNT;
      const isFinal = !isPartial && end >= bytes.length;
      inflater.stream.push(
        toUint8Array(asBytes(bytes.slice(start, end))),
        isFinal,
      );
      start = end;
      yield;
    }
    const trailer = new DataView(toUint8Array(asBytes(bytes.slice(-4))).buffer);
    if (!isPartial && !isTruncated && !inflater.matchesTrailer(trailer)) {
      throw new Error('the output does not match the trailer');
    }
  } catch (error) {
    throw new AppError(
      'value.corruptCompression',
      `Invalid ${compression} stream`,
      {
        params: { format: compression },
        detail: getErrorMessage(error),
      },
    );
  }
  return { bytes: asBytes(chunks.join('')), isTruncated };
}

/** fflate reads no trailer, and so accepts some streams that were cut short. */
interface Inflater {
  stream: Gunzip | Unzlib;
  /** Compares the output with the last four bytes of the input. */
  matchesTrailer: (trailer: DataView) => boolean;
}

type ChunkHandler = (chunk: Uint8Array) => void;

/** A gzip stream ends with the length of its last member. */
function createGzipInflater(onChunk: ChunkHandler): Inflater {
  let memberByteCount = 0;
  const stream = new Gunzip((chunk) => {
    memberByteCount += chunk.length;
    onChunk(chunk);
  });
  stream.onmember = () => (memberByteCount = 0);
  return {
    stream,
    matchesTrailer: (trailer) => trailer.getUint32(0, true) === memberByteCount,
  };
}

/** A zlib stream ends with the Adler-32 checksum of its content. */
function createZlibInflater(onChunk: ChunkHandler): Inflater {
  let low = 1;
  let high = 0;
  const stream = new Unzlib((chunk) => {
    chunk.forEach((byte) => {
      low = (low + byte) % ADLER_MODULUS;
      high = (high + low) % ADLER_MODULUS;
    });
    onChunk(chunk);
  });
  return {
    stream,
    matchesTrailer: (trailer) =>
      trailer.getUint16(0) === high && trailer.getUint16(2) === low,
  };
}

const INFLATER_FACTORIES = {
  gzip: createGzipInflater,
  zlib: createZlibInflater,
};
