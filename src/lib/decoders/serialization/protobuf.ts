import { asBytes, type ByteString } from '../../bytes/byteString';
import { isReadableText } from '../../bytes/escapedText';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { DecodeError } from '../DecodeError';
import { readTree, type Subtree } from '../tree/readTree';
import {
  addEntry,
  createMap,
  createNumber,
  createScalar,
  type ValueNode,
} from '../tree/ValueNode';
import { formatFloat, formatFloat32, reverseBytes } from './scalars';

const WIRE_TYPE = {
  varint: 0,
  fixed64: 1,
  sized: 2,
  groupStart: 3,
  groupEnd: 4,
  fixed32: 5,
};
const MAX_FIELD_NUMBER = 2 ** 29 - 1;
/** Each level checks all of its bytes for text, so depth multiplies the work. */
const MAX_MESSAGE_DEPTH = 32;
const MAX_PACKED_BYTE_COUNT = 64;

/** Without a schema the wire type is all that is known, so other readings are annotations. */
export function readProtobuf(bytes: ByteString): Task<ValueNode> {
  const cursor = new ByteCursor(bytes);
  return readTree(cursor, () => readMessage(cursor, bytes.length, 0));
}

/** With `groupNumber`, the message ends at that group's end tag. */
function* readMessage(
  cursor: ByteCursor,
  end: number,
  depth: number,
  groupNumber?: number,
): Subtree {
  const message = createMap();
  while (cursor.offset < end) {
    const start = cursor.offset;
    const tag = cursor.readVarint();
    const fieldNumber = Math.floor(tag / 8);
    const wireType = tag % 8;
    if (fieldNumber < 1 || fieldNumber > MAX_FIELD_NUMBER) {
      cursor.throwCorrupt(`Invalid field number ${fieldNumber}`, start);
    }
    if (wireType === WIRE_TYPE.groupEnd && fieldNumber === groupNumber) {
      return message;
    }
    const child = yield () =>
      wireType === WIRE_TYPE.groupStart
        ? readMessage(cursor, end, depth + 1, fieldNumber)
        : readField(cursor, wireType, depth);
    addEntry(message, createNumber(fieldNumber), child);
  }
  if (groupNumber) cursor.throwCorrupt(`Group ${groupNumber} has no end`);
  return message;
}

function readField(
  cursor: ByteCursor,
  wireType: number,
  depth: number,
): ValueNode | Subtree {
  switch (wireType) {
    case WIRE_TYPE.varint:
      return readVarintField(cursor);
    case WIRE_TYPE.fixed32:
      return readFixedField(cursor, 4);
    case WIRE_TYPE.fixed64:
      return readFixedField(cursor, 8);
    case WIRE_TYPE.sized:
      return readSizedField(cursor, depth);
    default:
      return cursor.throwCorrupt(`Invalid wire type ${wireType}`);
  }
}

/** A `bigint` only where a `number` would round, since it is far slower. */
function readUint64Varint(cursor: ByteCursor): number | bigint {
  const start = cursor.offset;
  const approximation = cursor.readVarint();
  if (Number.isSafeInteger(approximation)) return approximation;
  let value = 0n;
  for (let offset = cursor.offset - 1; offset >= start; offset--) {
    value = (value << 7n) | BigInt(cursor.bytes.charCodeAt(offset) & 0x7f);
  }
  return BigInt.asUintN(64, value);
}

function readVarintField(cursor: ByteCursor): ValueNode {
  const value = readUint64Varint(cursor);
  if (typeof value === 'number') {
    const zigzag = value % 2 === 0 ? value / 2 : -(value + 1) / 2;
    return createNumber(value, value > 0 ? `sint ${zigzag}` : undefined);
  }
  const signed = BigInt.asIntN(64, value);
  const zigzag = (value >> 1n) ^ -(value & 1n);
  return createNumber(value, signed < 0n ? `int ${signed}` : `sint ${zigzag}`);
}

/** An integer read as a float is tiny or huge, so a moderate float is shown first. */
function readFixedField(cursor: ByteCursor, byteCount: 4 | 8): ValueNode {
  const bigEndian = reverseBytes(cursor.readBytes(byteCount));
  const value = new ByteCursor(bigEndian).readFloat(byteCount);
  const integer =
    byteCount === 4
      ? new ByteCursor(bigEndian).readUint(4)
      : new ByteCursor(bigEndian).readUint64();
  const float = byteCount === 4 ? formatFloat32(value) : formatFloat(value);
  return Math.abs(value) > 1e-9 && Math.abs(value) < 1e15
    ? createNumber(float, `fixed${byteCount * 8} ${integer}`)
    : createNumber(integer, `${byteCount === 4 ? 'float' : 'double'} ${float}`);
}

function readSizedField(
  cursor: ByteCursor,
  depth: number,
): ValueNode | Subtree {
  const bytes = cursor.readBytes(cursor.readVarint());
  const isText = isReadableText(bytes);
  // A line feed is also the tag of a first field that is a string.
  const canBeMessage =
    depth < MAX_MESSAGE_DEPTH && (!isText || bytes[0] === '\n');
  if (canBeMessage && isWellFormed(bytes, skipField)) {
    const end = cursor.offset;
    cursor.offset -= bytes.length;
    return readMessage(cursor, end, depth + 1);
  }
  return isText
    ? createScalar('string', bytes)
    : createScalar('binary', bytes, describePacked(bytes));
}

/** True if repeating `read` consumes exactly `bytes`. */
function isWellFormed(
  bytes: ByteString,
  read: (cursor: ByteCursor) => boolean,
): boolean {
  const cursor = new ByteCursor(bytes);
  try {
    while (!cursor.isAtEnd) if (!read(cursor)) return false;
    return true;
  } catch (error) {
    if (error instanceof DecodeError) return false;
    throw error;
  }
}

function skipField(cursor: ByteCursor): boolean {
  const tag = cursor.readVarint();
  if (tag < 8 || tag / 8 > MAX_FIELD_NUMBER) return false;
  const wireType = tag % 8;
  if (wireType === WIRE_TYPE.varint) cursor.readVarint();
  else if (wireType === WIRE_TYPE.sized) cursor.skip(cursor.readVarint());
  else if (wireType === WIRE_TYPE.fixed32) cursor.skip(4);
  else if (wireType === WIRE_TYPE.fixed64) cursor.skip(8);
  else return false;
  return true;
}

function describePacked(bytes: ByteString): ByteString | undefined {
  // No encoder ends a varint with a zero group.
  if (bytes.length > MAX_PACKED_BYTE_COUNT || /[\x80-\xff]\0/.test(bytes)) {
    return undefined;
  }
  const values: (number | bigint)[] = [];
  return isWellFormed(
    bytes,
    (cursor) => values.push(readUint64Varint(cursor)) > 0,
  )
    ? asBytes(`packed ${values.join(', ')}`)
    : undefined;
}
