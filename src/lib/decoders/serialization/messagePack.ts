import { encode } from '@msgpack/msgpack';
import {
  type ByteString,
  fromUint8Array,
  toUint8Array,
} from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import {
  parseFiniteFloat,
  parseInteger,
  parseNumberText,
  parseUtf8,
  type ScalarInput,
} from '../ScalarInput';
import { readTree, type Subtree } from '../tree/readTree';
import {
  addPair,
  createList,
  createLiteral,
  createMap,
  createNumber,
  createScalar,
  type ValueNode,
} from '../tree/ValueNode';
import { formatFloat, formatFloat32, formatInstant } from './scalars';

const TIMESTAMP_TYPE = -1;
const FLOAT32_TAG = '\xca';
const FLOAT64_TAG = '\xcb';
const BINARY_TAG = /^[\xc4-\xc6]/;
const MAX_UINT64 = (1n << 64n) - 1n;

/** The library's decoder reports no offsets, which an edit needs, and cannot yield. */
export function* readMessagePack(bytes: ByteString): Task<ValueNode> {
  const cursor = new ByteCursor(bytes);
  const root = yield* readTree(cursor, () => readNode(cursor));
  cursor.expectEnd();
  return root;
}

function readNode(cursor: ByteCursor): ValueNode | Subtree {
  const start = cursor.offset;
  const tag = cursor.readByte();
  const scalar = readScalar(cursor, tag);
  if (scalar) {
    scalar.start = start;
    scalar.end = cursor.offset;
    return scalar;
  }
  if (tag <= 0x8f) return readMap(tag - 0x80);
  if (tag <= 0x9f) return readList(tag - 0x90);
  if (tag >= 0xde) return readMap(cursor.readUint(2 << (tag - 0xde)));
  if (tag >= 0xdc) return readList(cursor.readUint(2 << (tag - 0xdc)));
  if (tag >= 0xd4) return readExtension(cursor, 1 << (tag - 0xd4));
  if (tag >= 0xc7) {
    return readExtension(cursor, cursor.readUint(1 << (tag - 0xc7)));
  }
  return cursor.throwUnsupportedTag();
}

function readScalar(cursor: ByteCursor, tag: number): ValueNode | undefined {
  if (tag <= 0x7f) return createNumber(tag);
  if (tag <= 0x9f) return undefined;
  if (tag <= 0xbf) return createScalar('string', cursor.readBytes(tag - 0xa0));
  if (tag >= 0xe0) return createNumber(tag - 0x100);
  switch (tag) {
    case 0xc0:
      return createLiteral(null);
    case 0xc2:
    case 0xc3:
      return createLiteral(tag === 0xc3);
    case 0xc4:
    case 0xc5:
    case 0xc6:
      return createScalar('binary', readSized(cursor, tag - 0xc4));
    case 0xca:
      return createNumber(formatFloat32(cursor.readFloat(4)));
    case 0xcb:
      return createNumber(formatFloat(cursor.readFloat(8)));
    case 0xcc:
    case 0xcd:
    case 0xce:
      return createNumber(cursor.readUint(1 << (tag - 0xcc)));
    case 0xcf:
      return createNumber(cursor.readUint64());
    case 0xd0:
    case 0xd1:
    case 0xd2:
      return createNumber(cursor.readInt(1 << (tag - 0xd0)));
    case 0xd3:
      return createNumber(cursor.readInt64());
    case 0xd9:
    case 0xda:
    case 0xdb:
      return createScalar('string', readSized(cursor, tag - 0xd9));
    default:
      return undefined;
  }
}

/** Reads a length of 2^`sizeExponent` bytes, and then that many bytes. */
function readSized(cursor: ByteCursor, sizeExponent: number): ByteString {
  return cursor.readBytes(cursor.readUint(1 << sizeExponent));
}

function* readList(length: number): Subtree {
  const list = createList();
  while (list.children.length < length) list.children.push(yield);
  return list;
}

function* readMap(length: number): Subtree {
  const map = createMap();
  while (map.children.length < length) addPair(map, yield, yield);
  return map;
}

function readExtension(cursor: ByteCursor, byteCount: number): ValueNode {
  const type = cursor.readInt(1);
  if (type === TIMESTAMP_TYPE && [4, 8, 12].includes(byteCount)) {
    return createLiteral(readTimestamp(cursor, byteCount));
  }
  const data = cursor.readBytes(byteCount);
  return createScalar('binary', data, `extension ${type}`);
}

function readTimestamp(cursor: ByteCursor, byteCount: number): string {
  if (byteCount === 4) return formatInstant(BigInt(cursor.readUint(4)), 0);
  if (byteCount === 8) {
    const packed = cursor.readUint64();
    return formatInstant(BigInt.asUintN(34, packed), Number(packed >> 34n));
  }
  const nanoseconds = cursor.readUint(4);
  return formatInstant(cursor.readInt64(), nanoseconds);
}

/** Binary stays binary, and a float stays a float. */
export function encodeMessagePackScalar(
  input: ScalarInput,
  source: ByteString,
): ByteString {
  switch (input.type) {
    case 'string': {
      const parse = BINARY_TAG.test(source) ? toUint8Array : parseUtf8;
      return fromUint8Array(encode(parse(input.bytes)));
    }
    case 'number':
      return fromUint8Array(encodeNumber(parseNumberText(input.text), source));
    case 'boolean':
      return fromUint8Array(encode(input.isTrue));
    case 'null':
      return fromUint8Array(encode(null));
  }
}

function encodeNumber(text: string, source: ByteString): Uint8Array {
  const wasFloat = source[0] === FLOAT32_TAG || source[0] === FLOAT64_TAG;
  const integer = wasFloat ? undefined : parseInteger(text, MAX_UINT64);
  if (integer !== undefined) {
    return Number.isSafeInteger(Number(integer))
      ? encode(Number(integer))
      : encode(integer, { useBigInt64: true });
  }
  const value = parseFiniteFloat(text);
  const fitsFloat32 = Number(formatFloat32(Math.fround(value))) === value;
  return encode(value, {
    forceIntegerToFloat: true,
    forceFloat32: source[0] === FLOAT32_TAG && fitsFloat32,
  });
}
