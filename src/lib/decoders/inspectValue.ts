import { asBytes, type ByteString } from '../bytes/byteString';
import { findCharacterBoundary, isPlainText } from '../bytes/escapedText';
import { validateJson } from '../json/validateJson';
import type { Task } from '../task';
import { type Compression, detectCompression } from './decompress';
import { convertMessagePackToJson } from './messagePack';

export type ValueView = 'text' | 'tree' | 'hex' | Compression | 'messagePack';

/** What a value appears to be. */
export interface ValueProfile {
  isPlainText: boolean;
  isJson: boolean;
  compression?: Compression;
  /** The value as JSON, if it is MessagePack. */
  messagePackJson?: ByteString;
}

const CHUNK_BYTE_COUNT = 16 * 1024;
const JSON_CONTAINER_START = /^[ \t\r\n]*[[{]/;
/** Text with a few escapes reads better than a hex dump, up to this share of control and non-ASCII bytes. */
const MAX_TEXT_BINARY_SHARE = 0.3;

export function startsLikeJson(bytes: string): boolean {
  return JSON_CONTAINER_START.test(bytes);
}

/** A bare number or word is valid JSON too, but counts as JSON only with `acceptsJsonScalar`. */
export function* inspectValue(
  bytes: ByteString,
  acceptsJsonScalar = false,
): Task<ValueProfile> {
  const isText = yield* checkPlainText(bytes);
  const isJson =
    (acceptsJsonScalar || startsLikeJson(bytes)) &&
    !(yield* validateJson(bytes));
  if (isText || isJson) return { isPlainText: isText, isJson };
  return {
    isPlainText: false,
    isJson: false,
    compression: detectCompression(bytes),
    messagePackJson: yield* convertMessagePackToJson(bytes),
  };
}

function* checkPlainText(bytes: ByteString): Task<boolean> {
  for (let start = 0; start < bytes.length;) {
    const end = findCharacterBoundary(bytes, start + CHUNK_BYTE_COUNT);
    const chunk = asBytes(bytes.slice(start, end));
    if (!isPlainText(chunk, { isMultiline: true })) return false;
    start = end;
    yield;
  }
  return true;
}

export function listValueViews(profile: ValueProfile): ValueView[] {
  const views: ValueView[] = ['text'];
  if (profile.isJson) views.push('tree');
  views.push('hex');
  if (profile.compression) views.push(profile.compression);
  if (profile.messagePackJson) views.push('messagePack');
  return views;
}

export function getLikelyView(
  bytes: ByteString,
  profile: ValueProfile,
): ValueView {
  if (profile.isPlainText || profile.isJson) return 'text';
  if (profile.compression) return profile.compression;
  // Many short byte sequences are also a MessagePack scalar, by chance.
  if (startsLikeJson(profile.messagePackJson ?? '')) {
    return 'messagePack';
  }
  return isMostlyText(bytes) ? 'text' : 'hex';
}

function isMostlyText(bytes: ByteString): boolean {
  const sample = bytes.slice(0, 1024);
  const binaryByteCount = sample.replace(/[\t\n\r\x20-\x7e]/g, '').length;
  return binaryByteCount <= sample.length * MAX_TEXT_BINARY_SHARE;
}
