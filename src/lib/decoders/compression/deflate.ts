import { Gunzip, Gzip, Unzlib, Zlib } from 'fflate';
import {
  asBytes,
  type ByteString,
  fromUint8Array,
  toUint8Array,
} from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { computeCrc, CRC32 } from './crc32';
import {
  callLibrary,
  OUTPUT_STEP_BYTE_COUNT,
  type OutputBuffer,
  visitChunks,
} from './OutputBuffer';

/** DEFLATE expands by at most 1,032 times, so one step yields about 1 MB at worst. */
const INPUT_CHUNK_BYTE_COUNT = 1024;
const ADLER_MODULUS = 65521;

interface Stream {
  push: (chunk: Uint8Array, isFinal: boolean) => void;
}

function* pushChunks(
  stream: Stream,
  bytes: ByteString,
  chunkByteCount: number,
): Task<void> {
  let start = 0;
  do {
    const end = start + chunkByteCount;
    const chunk = toUint8Array(asBytes(bytes.slice(start, end)));
    callLibrary(start, () => stream.push(chunk, end >= bytes.length));
    start = end;
    yield;
  } while (start < bytes.length);
}

// fflate reads no trailer, and so accepts streams that are corrupt or cut short.
function findTrailer(bytes: ByteString, end: number, length: number) {
  return new ByteCursor(bytes, Math.max(0, end - length));
}

/** Each member of a gzip stream ends with the CRC-32 and the length of its content. */
export function* inflateGzip(
  bytes: ByteString,
  output: OutputBuffer,
): Task<void> {
  const members: { inputEnd: number; outputEnd: number }[] = [];
  const endMember = (inputEnd: number) =>
    members.push({ inputEnd, outputEnd: output.length });
  const stream = new Gunzip((chunk) => output.append(chunk));
  stream.onmember = endMember;
  yield* pushChunks(stream, bytes, INPUT_CHUNK_BYTE_COUNT);
  endMember(bytes.length);

  let start = 0;
  for (const { inputEnd, outputEnd } of members) {
    const content = output.getRange(start).subarray(0, outputEnd - start);
    const trailer = findTrailer(bytes, inputEnd, 8);
    const { offset } = trailer;
    if (
      trailer.readUintLE(4) !== (yield* computeCrc(CRC32, content)) ||
      trailer.readUintLE(4) !== content.length
    ) {
      trailer.throwCorrupt('CRC-32 or length mismatch', offset);
    }
    start = outputEnd;
  }
}

/** A zlib stream ends with the Adler-32 checksum of its content. */
export function* inflateZlib(
  bytes: ByteString,
  output: OutputBuffer,
): Task<void> {
  const stream = new Unzlib((chunk) => output.append(chunk));
  yield* pushChunks(stream, bytes, INPUT_CHUNK_BYTE_COUNT);
  let checksum = 1;
  yield* visitChunks(
    output.getRange(0),
    (chunk) => (checksum = updateAdler32(checksum, chunk)),
  );
  const trailer = findTrailer(bytes, bytes.length, 4);
  const { offset } = trailer;
  if (trailer.readUint(4) !== checksum) {
    trailer.throwCorrupt('Adler-32 mismatch', offset);
  }
}

function updateAdler32(checksum: number, chunk: Uint8Array): number {
  let low = checksum & 0xffff;
  let high = checksum >>> 16;
  for (let index = 0, { length } = chunk; index < length; index++) {
    low += chunk[index] ?? 0;
    high += low;
  }
  return (high % ADLER_MODULUS) * 0x10000 + (low % ADLER_MODULUS);
}

export function* deflateContent(
  container: 'gzip' | 'zlib',
  content: ByteString,
): Task<ByteString> {
  const chunks: string[] = [];
  const addChunk = (chunk: Uint8Array) => chunks.push(fromUint8Array(chunk));
  const stream =
    container === 'gzip'
      ? new Gzip({ mtime: 0 }, addChunk)
      : new Zlib(addChunk);
  yield* pushChunks(stream, content, OUTPUT_STEP_BYTE_COUNT);
  return asBytes(chunks.join(''));
}
