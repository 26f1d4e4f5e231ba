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

  function collectChunk(chunk: Uint8Array): void {
    const keptChunk = chunk.subarray(
      0,
      MAX_DECOMPRESSED_BYTE_COUNT - byteCount,
    );
    chunks.push(fromUint8Array(keptChunk));
    byteCount += keptChunk.length;
    isTruncated ||= keptChunk.length < chunk.length;
  }

  const stream =
    compression === 'gzip'
      ? new Gunzip(collectChunk)
      : new Unzlib(collectChunk);
  try {
    for (let start = 0; start < bytes.length && !isTruncated;) {
      const end = start + INPUT_CHUNK_BYTE_COUNT;
      const isFinal = !isPartial && end >= bytes.length;
      stream.push(toUint8Array(asBytes(bytes.slice(start, end))), isFinal);
      start = end;
      yield;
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
