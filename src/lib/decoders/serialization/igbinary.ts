import { type ByteString, EMPTY_BYTES } from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { checkName } from '../DecodeError';
import { linkReferences } from '../tree/linkReferences';
import { readTree, type Subtree } from '../tree/readTree';
import {
  addEntry,
  createLiteral,
  createMap,
  createNumber,
  createScalar,
  type MapNode,
  type ValueNode,
} from '../tree/ValueNode';
import { finishArray, toPropertyKey } from './phpArrays';
import { formatFloat } from './scalars';

/** Each is the first of three tags, whose operand has 1, 2 or 4 bytes. */
const SIZED_TAG = {
  reference: 0x01,
  stringId: 0x0e,
  string: 0x11,
  array: 0x14,
  object: 0x17,
  objectWithStringId: 0x1a,
  serializable: 0x1d,
  objectReference: 0x22,
};
const NULL_TAG = 0x00;
const FALSE_TAG = 0x04;
const TRUE_TAG = 0x05;
/** Up to `LAST_INTEGER_TAG`, a positive and a negative tag alternate for 1, 2 and 4 bytes. */
const FIRST_INTEGER_TAG = 0x06;
const LAST_INTEGER_TAG = 0x0b;
const DOUBLE_TAG = 0x0c;
const EMPTY_STRING_TAG = 0x0d;
const POSITIVE_INT64_TAG = 0x20;
const NEGATIVE_INT64_TAG = 0x21;
/** Precedes a value that is a PHP reference (`&`). */
const ALIAS_TAG = 0x25;
const ENUM_CASE_TAG = 0x27;

function isInGroup(tag: number, firstTag: number): boolean {
  return tag >= firstTag && tag < firstTag + 3;
}

/** Follows src/php7/igbinary.c in the extension's source. */
class IgbinaryReader {
  private readonly strings: ByteString[] = [];
  /** Arrays, objects and aliased scalars, in the order of their first byte. */
  private readonly targets: ValueNode[] = [];

  constructor(private readonly cursor: ByteCursor) {}

  readonly readNode = (): ValueNode | Subtree => {
    let tag = this.cursor.readByte();
    const isAlias = tag === ALIAS_TAG;
    if (isAlias) tag = this.cursor.readByte();

    const scalar = this.readScalar(tag);
    if (scalar) return isAlias ? this.addTarget(scalar) : scalar;
    if (isInGroup(tag, SIZED_TAG.array)) {
      return this.readEntries(createMap(), tag);
    }
    if (isInGroup(tag, SIZED_TAG.object)) {
      return this.readObject(this.readNewString(tag - SIZED_TAG.object));
    }
    if (isInGroup(tag, SIZED_TAG.objectWithStringId)) {
      const sizeExponent = tag - SIZED_TAG.objectWithStringId;
      return this.readObject(this.readIndexed(this.strings, sizeExponent));
    }
    for (const firstTag of [SIZED_TAG.reference, SIZED_TAG.objectReference]) {
      if (!isInGroup(tag, firstTag)) continue;
      const target = this.readIndexed(this.targets, tag - firstTag);
      target.hasIdentity ||= isAlias || !target.children;
      return target;
    }
    return this.cursor.throwUnsupportedTag();
  };

  private readScalar(tag: number): ValueNode | undefined {
    const { cursor } = this;
    const bytes = this.readString(tag);
    if (bytes !== undefined) return createScalar('string', bytes);
    if (tag >= FIRST_INTEGER_TAG && tag <= LAST_INTEGER_TAG) {
      const index = tag - FIRST_INTEGER_TAG;
      const magnitude = cursor.readUint(1 << (index >> 1));
      return createNumber(index % 2 === 0 ? magnitude : -magnitude);
    }
    switch (tag) {
      case NULL_TAG:
        return createLiteral(null);
      case FALSE_TAG:
      case TRUE_TAG:
        return createLiteral(tag === TRUE_TAG);
      case DOUBLE_TAG:
        return createNumber(formatFloat(cursor.readFloat(8)));
      case POSITIVE_INT64_TAG:
        return createNumber(cursor.readUint64());
      case NEGATIVE_INT64_TAG:
        return createNumber(-cursor.readUint64());
      default:
        return undefined;
    }
  }

  private readString(tag: number): ByteString | undefined {
    if (isInGroup(tag, SIZED_TAG.stringId)) {
      return this.readIndexed(this.strings, tag - SIZED_TAG.stringId);
    }
    if (isInGroup(tag, SIZED_TAG.string)) {
      return this.readNewString(tag - SIZED_TAG.string);
    }
    return tag === EMPTY_STRING_TAG ? EMPTY_BYTES : undefined;
  }

  private readOperand(sizeExponent: number): number {
    return this.cursor.readUint(1 << sizeExponent);
  }

  private readNewString(sizeExponent: number): ByteString {
    const bytes = this.cursor.readBytes(this.readOperand(sizeExponent));
    this.strings.push(bytes);
    return bytes;
  }

  private readIndexed<Item>(table: Item[], sizeExponent: number): Item {
    const index = this.readOperand(sizeExponent);
    return (
      table[index] ??
      this.cursor.throwCorrupt(`Reference ${index} has no target`)
    );
  }

  private readObject(className: ByteString): ValueNode | Subtree {
    const { cursor } = this;
    const tag = cursor.readByte();
    if (isInGroup(tag, SIZED_TAG.array)) {
      return this.readEntries(createMap(className), tag);
    }
    if (isInGroup(tag, SIZED_TAG.serializable)) {
      const length = this.readOperand(tag - SIZED_TAG.serializable);
      const payload = cursor.readBytes(length);
      return this.addTarget(createScalar('string', payload, className));
    }
    if (tag !== ENUM_CASE_TAG) cursor.throwUnsupportedTag();
    const name =
      this.readString(cursor.readByte()) ?? cursor.throwUnsupportedTag();
    return this.addTarget(createLiteral(checkName(`${className}::${name}`)));
  }

  private *readEntries(map: MapNode, arrayTag: number): Subtree {
    const isObject = map.annotation !== undefined;
    const count = this.readOperand(arrayTag - SIZED_TAG.array);
    this.addTarget(map);
    for (let index = 0; index < count; index++) {
      const tag = this.cursor.readByte();
      // Stands for a property that `__sleep` named but the object lacks.
      if (tag === NULL_TAG) continue;
      const key =
        this.readString(tag) ??
        this.readScalar(tag) ??
        this.cursor.throwUnsupportedTag();
      addEntry(map, isObject ? toPropertyKey(key) : key, yield);
    }
    return isObject ? map : finishArray(map);
  }

  private addTarget(node: ValueNode): ValueNode {
    this.targets.push(node);
    return node;
  }
}

export function* readIgbinary(bytes: ByteString): Task<ValueNode> {
  const cursor = new ByteCursor(bytes);
  const version = cursor.readUint(4);
  if (version !== 1 && version !== 2) {
    cursor.throwCorrupt(`Unknown version ${version}`, 0);
  }
  const root = yield* readTree(cursor, new IgbinaryReader(cursor).readNode);
  cursor.expectEnd();
  return yield* linkReferences(root);
}
