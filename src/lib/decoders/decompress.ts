import { Gunzip, Unzlib } from 'fflate';
import {
  asBytes,
  type ByteString,
  fromUint8Array,
  toUint8Array,
} from '../bytes/byteString';
import { AppError, getErrorMessage } from '../errors';
import type { Task } from '../task';
import { updateCrc32 } from './crc32';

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

  const inflater = INFLATER_FACTORIES[compression](bytes, (chunk) => {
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
    if (!isPartial && !isTruncated) inflater.checkEnd();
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

/** fflate reads no trailer, and so accepts streams that are corrupt or cut short. */
interface Inflater {
  stream: Gunzip | Unzlib;
  /** Throws unless the output matches the trailer at the end of the input. */
  checkEnd: () => void;
}

type ChunkHandler = (chunk: Uint8Array) => void;

function readTrailer(input: ByteString, end: number, length: number): DataView {
  return new DataView(
    toUint8Array(asBytes(input.slice(end - length, end))).buffer,
  );
}

/** Each member of a gzip stream ends with the CRC-32 and the length of its content. */
function createGzipInflater(
  input: ByteString,
  onChunk: ChunkHandler,
): Inflater {
  let crc = 0;
  let byteCount = 0;
  const stream = new Gunzip((chunk) => {
    crc = updateCrc32(crc, chunk);
    byteCount += chunk.length;
    onChunk(chunk);
  });
  const endMember = (end: number) => {
    const trailer = readTrailer(input, end, 8);
    if (
      trailer.getUint32(0, true) !== crc ||
      trailer.getUint32(4, true) !== byteCount
    ) {
      throw new Error(`CRC-32 or length mismatch before offset ${end}`);
    }
    crc = 0;
    byteCount = 0;
  };
  stream.onmember = endMember;
  return { stream, checkEnd: () => endMember(input.length) };
}

/** A zlib stream ends with the Adler-32 checksum of its content. */
function createZlibInflater(
  input: ByteString,
  onChunk: ChunkHandler,
): Inflater {
  let low = 1;
  let high = 0;
  const stream = new Unzlib((chunk) => {
    chunk.forEach((byte) => {
      low = (low + byte) % ADLER_MODULUS;
      high = (high + low) % ADLER_MODULUS;
    });
    onChunk(chunk);
  });
  const checkEnd = () => {
    const trailer = readTrailer(input, input.length, 4);
    if (trailer.getUint16(0) !== high || trailer.getUint16(2) !== low) {
      throw new Error('Adler-32 mismatch');
    }
  };
  return { stream, checkEnd };
}

const INFLATER_FACTORIES = {
  gzip: createGzipInflater,
  zlib: createZlibInflater,
};
