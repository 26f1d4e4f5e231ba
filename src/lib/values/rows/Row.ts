import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { asBytes, type ByteString, toUint8Array } from '../../bytes/byteString';
import type { Command } from '../../resp/encodeCommands';
import type { RespReply } from '../../resp/reply';

const KB = 1024;

/** A read stops once it has this many bytes, so that a reply stays below about twice as many. */
export const PART_BYTE_LIMIT = 512 * KB;
/** The largest read that the app makes without asking. */
export const MAX_READ_BYTE_COUNT = 1024 * KB;
/** A larger element is listed as an excerpt. */
export const WHOLE_ROW_BYTE_LIMIT = 32 * KB;
export const EXCERPT_BYTE_COUNT = 256;
/** A digest covers this many bytes at each end of a value, which bounds its time. */
export const DIGEST_END_BYTE_COUNT = 256 * KB;
/** The most elements that one read asks for. */
export const MAX_PART_ROW_COUNT = 1000;
/** A scan returns whole buckets, which hold about this many elements. */
export const BUCKET_SIZE = 8;

export const COUNT_COMMAND_NAMES = {
  hash: 'HLEN',
  list: 'LLEN',
  set: 'SCARD',
  zset: 'ZCARD',
  stream: 'XLEN',
} as const;

export type RowType = keyof typeof COUNT_COMMAND_NAMES;

export function isScanned(type: RowType): boolean {
  return type === 'hash' || type === 'set';
}

/** Stands for the part of an element that was left on the server. */
export interface Excerpt {
  /** Of the whole element, without a field's name, a score or an entry's ID. */
  byteCount: number;
  /** Undefined if the server measured the value without reading it. */
  digest?: string;
  /** Whether the whole element matches the filter; undefined if it is too large to search. */
  isMatch?: boolean;
}

/**
 * One element, as `[field, value]`, `[value]`, `[member]`, `[score, member]` or
 * `[id, field, value, ...]`. The first of several values is never shortened.
 */
export interface Row {
  values: ByteString[];
  excerpt?: Excerpt;
}

export interface RowCursor {
  /** A scan cursor, an index or an entry ID. Undefined at the start. A list counts a negative index from its end. */
  position?: string;
  /** Without scripts: how many elements one read may ask for. */
  maxCount?: number;
}

export interface RowRequest extends RowCursor {
  type: RowType;
  count: number;
  filter?: ByteString;
  isReversed?: boolean;
  wholeByteLimit?: number;
  /** The row with this digest arrives whole, whatever its size. */
  wholeDigest?: string;
  /** How many of the rows are known to be small. They do not count toward `maxCount`. */
  knownCount?: number;
  isLargeReadAllowed?: boolean;
}

export interface RowPart {
  rows: Row[];
  /** Null after the last row. */
  nextCursor: RowCursor | null;
  totalCount: number;
  scannedCount: number;
  /** True if none of the rows is a field with a TTL. */
  hasNoExpiries?: boolean;
  /** Defined if nothing was read, because the smallest possible read is about this large. */
  largeReadByteCount?: number;
}

/** Commands that another batch can include, and the parser of their replies. */
export interface RowRead {
  commands: Command[];
  parseReplies: (replies: RespReply[]) => RowPart;
}

/** A value, or the start of one. */
export interface Content {
  value: ByteString;
  excerpt?: Excerpt;
}

export function countBytes(values: readonly ByteString[]): number {
  return values.reduce((sum, value) => sum + value.length, 0);
}

export function getByteCount({ value, excerpt }: Content): number {
  return excerpt?.byteCount ?? value.length;
}

const digestByContent = new WeakMap<Content, string>();

function computeDigest(value: ByteString): string {
  const size = DIGEST_END_BYTE_COUNT;
  const ends =
    value.length > 2 * size ? value.slice(0, size) + value.slice(-size) : value;
  return bytesToHex(sha1(toUint8Array(asBytes(ends))));
}

/** Equals `getDigest` of `DIGEST_FUNCTION`. */
export function getDigest(content: Content): string | undefined {
  if (content.excerpt) return content.excerpt.digest;
  const digest = digestByContent.get(content) ?? computeDigest(content.value);
  digestByContent.set(content, digest);
  return digest;
}

/** Compares as much as is known of both values: their bytes, their digests, or only their sizes. */
export function isSameContent(first: Content, second: Content): boolean {
  if (!first.excerpt && !second.excerpt) return first.value === second.value;
  if (getByteCount(first) !== getByteCount(second)) return false;
  const isUnread = ({ excerpt }: Content) => excerpt && !excerpt.digest;
  if (isUnread(first) || isUnread(second)) return true;
  return getDigest(first) === getDigest(second);
}
