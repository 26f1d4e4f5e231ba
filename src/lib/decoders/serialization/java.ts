import type { ByteString } from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { checkName, DecodeError, throwTooLarge } from '../DecodeError';
import { linkReferences } from '../tree/linkReferences';
import { readTree, type Subtree } from '../tree/readTree';
import {
  addEntry,
  createList,
  createLiteral,
  createMap,
  createNumber,
  createScalar,
  isNull,
  replaceNode,
  type ValueNode,
} from '../tree/ValueNode';
import { type ClassData, createJavaObject } from './javaObjects';
import { encodeCodePoint, formatFloat, formatFloat32 } from './scalars';

const FIRST_HANDLE = 0x7e0000;
const END_BLOCK_DATA = 'x';
const RESET = 'y';
const FLAG = { writeMethod: 1, externalizable: 4, blockData: 8 };
const MAX_HIERARCHY_LENGTH = 64;
/** Modified UTF-8 writes NUL as two bytes, and a surrogate pair as two sequences. */
const MODIFIED_SEQUENCE =
  /\xc0\x80|\xed[\xa0-\xaf][\x80-\xbf]\xed[\xb0-\xbf][\x80-\xbf]/g;

interface ClassDescriptor {
  name: ByteString;
  flags: number;
  fields: { name: ByteString; typeCode: string }[];
  /** From the topmost serializable superclass down, without this class. */
  superclasses: ClassDescriptor[];
}

function toUtf8(modified: ByteString): ByteString {
  return modified.replace(MODIFIED_SEQUENCE, (match) => {
    if (match.length === 2) return '\0';
    const getBits = (index: number) =>
      ((match.charCodeAt(index) & 0x0f) << 6) |
      (match.charCodeAt(index + 1) & 0x3f);
    return encodeCodePoint(0x10000 + (getBits(1) << 10) + getBits(4));
  }) as ByteString;
}

/** Follows chapter 6 of the Java Object Serialization Specification. */
class JavaReader {
  private handles: ValueNode[] = [];
  /** Holds a descriptor only when it is complete, which rules out cyclic inheritance. */
  private readonly descriptors = new Map<ValueNode, ClassDescriptor>();

  constructor(private readonly cursor: ByteCursor) {}

  readonly readNode = (): ValueNode | Subtree => {
    const { cursor } = this;
    while (cursor.accept(RESET)) this.handles = [];
    const tag = cursor.readCharacter();
    switch (tag) {
      case 'p': // TC_NULL
        return createLiteral(null);
      case 'q': // TC_REFERENCE
        return (
          this.handles[cursor.readUint(4) - FIRST_HANDLE] ??
          cursor.throwCorrupt('A handle has no target')
        );
      case 'r': // TC_CLASSDESC
      case '}': // TC_PROXYCLASSDESC
        return this.readDescriptor(tag === '}');
      case 's': // TC_OBJECT
        return this.readObject();
      case 't': // TC_STRING
      case '|': // TC_LONGSTRING
        return this.addHandle(
          createScalar('string', this.readString(tag === 't' ? 2 : 8)),
        );
      case 'u': // TC_ARRAY
        return this.readArray();
      case 'v': // TC_CLASS
        return this.readClass();
      case 'w': // TC_BLOCKDATA
      case 'z': {
        // TC_BLOCKDATALONG
        const data = cursor.readBytes(cursor.readUint(tag === 'w' ? 1 : 4));
        return createScalar('binary', data, 'block data');
      }
      case '~': // TC_ENUM
        return this.readEnum();
      default:
        return cursor.throwUnsupportedTag();
    }
  };

  /** A stream may hold several values. */
  *readContents(): Subtree {
    const first = yield;
    if (this.cursor.isAtEnd) return first;
    const contents = createList(undefined, [first]);
    while (!this.cursor.isAtEnd) contents.children.push(yield);
    return contents;
  }

  private addHandle<Node extends ValueNode>(node: Node): Node {
    this.handles.push(node);
    return node;
  }

  private readString(lengthByteCount = 2): ByteString {
    return toUtf8(this.cursor.readBytes(this.cursor.readUint(lengthByteCount)));
  }

  private getDescriptor(node: ValueNode): ClassDescriptor {
    return (
      this.descriptors.get(node) ??
      this.cursor.throwCorrupt('Expected a class descriptor')
    );
  }

  private *readDescriptor(isProxy: boolean): Subtree {
    const { cursor } = this;
    const name = isProxy ? this.readProxyName() : checkName(this.readString());
    const node = this.addHandle(createLiteral(name));
    const fields: ClassDescriptor['fields'] = [];
    let flags = 0;
    if (!isProxy) {
      cursor.skip(8); // serialVersionUID
      flags = cursor.readByte();
      for (let count = cursor.readUint(2); count > 0; count--) {
        const typeCode = cursor.readCharacter();
        fields.push({ typeCode, name: this.readString() });
        if (typeCode === 'L' || typeCode === '[') yield; // The field's class name
      }
    }
    while (!cursor.accept(END_BLOCK_DATA)) yield;
    const superNode = yield;
    const parent = isNull(superNode)
      ? undefined
      : this.getDescriptor(superNode);
    const superclasses = parent ? [...parent.superclasses, parent] : [];
    if (superclasses.length > MAX_HIERARCHY_LENGTH) {
      throwTooLarge('superclass count', MAX_HIERARCHY_LENGTH);
    }
    this.descriptors.set(node, { name, flags, fields, superclasses });
    return node;
  }

  private readProxyName(): ByteString {
    const names: string[] = [];
    const count = this.cursor.readUint(4);
    while (names.length < count) names.push(this.readString());
    return `proxy of ${names.join(', ')}` as ByteString;
  }

  private *readObject(): Subtree {
    const descriptor = this.getDescriptor(yield);
    const object = this.addHandle(createMap());
    const isExternal = (descriptor.flags & FLAG.externalizable) !== 0;
    if (isExternal && !(descriptor.flags & FLAG.blockData)) {
      throw new DecodeError(
        'unsupported',
        this.cursor.offset,
        `Only ${descriptor.name} can read its protocol 1 external data`,
      );
    }
    const hierarchy = isExternal
      ? [descriptor]
      : [...descriptor.superclasses, descriptor];
    const classes: ClassData[] = [];
    for (const { name, flags, fields } of hierarchy) {
      const data: ClassData = { name, fields: createMap(), extras: [] };
      for (const field of fields) {
        addEntry(data.fields, field.name, yield this.getReader(field.typeCode));
      }
      if (isExternal || flags & FLAG.writeMethod) {
        while (!this.cursor.accept(END_BLOCK_DATA)) data.extras.push(yield);
      }
      classes.push(data);
    }
    return replaceNode(object, createJavaObject(descriptor.name, classes));
  }

  private *readArray(): Subtree {
    const typeCode = this.getDescriptor(yield).name.charAt(1);
    const length = this.cursor.readUint(4);
    if (typeCode === 'B') {
      const bytes = this.cursor.readBytes(length);
      return this.addHandle(createScalar('binary', bytes));
    }
    const array = this.addHandle(createList());
    const readElement = this.getReader(typeCode);
    while (array.children.length < length)
      array.children.push(yield readElement);
    return array;
  }

  private *readClass(): Subtree {
    const { name } = this.getDescriptor(yield);
    return this.addHandle(createLiteral(name, 'Class'));
  }

  private *readEnum(): Subtree {
    const { name } = this.getDescriptor(yield);
    const constant = this.addHandle(createLiteral('', name));
    constant.text = (yield).text;
    return constant;
  }

  private getReader(typeCode: string) {
    return typeCode === 'L' || typeCode === '['
      ? this.readNode
      : () => this.readPrimitive(typeCode);
  }

  private readPrimitive(typeCode: string): ValueNode {
    const { cursor } = this;
    switch (typeCode) {
      case 'B':
        return createNumber(cursor.readInt(1));
      case 'S':
        return createNumber(cursor.readInt(2));
      case 'I':
        return createNumber(cursor.readInt(4));
      case 'J':
        return createNumber(cursor.readInt64());
      case 'F':
        return createNumber(formatFloat32(cursor.readFloat(4)));
      case 'D':
        return createNumber(formatFloat(cursor.readFloat(8)));
      case 'Z':
        return createLiteral(cursor.readByte() !== 0);
      case 'C':
        return createScalar('string', encodeCodePoint(cursor.readUint(2)));
      default:
        return cursor.throwCorrupt('Invalid type code');
    }
  }
}

export function* readJava(bytes: ByteString): Task<ValueNode> {
  const cursor = new ByteCursor(bytes);
  cursor.expect('\xac\xed\x00\x05');
  const reader = new JavaReader(cursor);
  return yield* linkReferences(
    yield* readTree(cursor, reader.readNode, () => reader.readContents()),
  );
}
