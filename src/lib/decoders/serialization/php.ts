import { asBytes, type ByteString } from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import type { OutputBuffer } from '../compression/OutputBuffer';
import {
  parseFiniteFloat,
  parseInteger,
  parseNumberText,
  type ScalarInput,
} from '../ScalarInput';
import { linkReferences } from '../tree/linkReferences';
import { readTree, type Subtree } from '../tree/readTree';
import {
  addEntry,
  createLiteral,
  createMap,
  createNumber,
  createScalar,
  type MapNode,
  type NodeKey,
  type ValueNode,
} from '../tree/ValueNode';
import { finishArray, toPropertyKey } from './phpArrays';
import { markFloat } from './scalars';

const COUNT = /^\+?\d+$/;
const INTEGER = /^[-+]?\d+$/;
const FLOAT = /^(?:[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?|-?INF|NAN)$/i;
const MAX_INT64 = (1n << 63n) - 1n;

/** Follows ext/standard/var_unserializer.re in PHP's source. */
class PhpReader {
  readonly cursor: ByteCursor;
  hasReferences = false;
  /** Every value but an `R:` takes a slot, which references count from 1. */
  private readonly slots: ValueNode[] = [];
  /** A `Serializable` payload may take slots of its own, which shifts the later ones. */
  private reliableSlotCount = Infinity;

  constructor(bytes: ByteString) {
    this.cursor = new ByteCursor(bytes);
  }

  readonly readNode = (): ValueNode | Subtree => {
    const start = this.cursor.offset;
    const tag = this.cursor.readCharacter();
    const scalar = this.readScalar(tag);
    if (scalar) {
      scalar.start = start;
      scalar.end = this.cursor.offset;
      return this.addSlot(scalar);
    }
    if (!'aOCErR'.includes(tag)) this.cursor.throwUnsupportedTag();
    this.cursor.expect(':');
    switch (tag) {
      case 'a':
        return this.readEntries(createMap());
      case 'O':
        return this.readEntries(createMap(this.readString('":')));
      case 'C':
        return this.readSerializable();
      case 'E':
        return this.addSlot(
          createLiteral(this.readString('";').replace(':', '::')),
        );
      case 'r':
        return this.addSlot(this.readReference());
      default:
        return this.readReference();
    }
  };

  private readScalar(tag: string): ValueNode | undefined {
    if (tag === 'N') {
      this.cursor.expect(';');
      return createLiteral(null);
    }
    if (!'sidb'.includes(tag)) return undefined;
    this.cursor.expect(':');
    if (tag === 's') return createScalar('string', this.readString('";'));
    if (tag === 'i') return createNumber(this.readNumber(INTEGER, ';'));
    if (tag === 'b') return createLiteral(this.readNumber(/^[01]$/, ';') > '0');
    return createNumber(markFloat(this.readNumber(FLOAT, ';')));
  }

  private readNumber(pattern: RegExp, delimiter: string): string {
    const start = this.cursor.offset;
    const text = this.cursor.readUntil(delimiter);
    if (!pattern.test(text)) this.cursor.throwCorrupt('Invalid number', start);
    return text;
  }

  private readCount(delimiter: string): number {
    return Number(this.readNumber(COUNT, delimiter));
  }

  private readString(suffix: string): ByteString {
    const length = this.readCount(':');
    this.cursor.expect('"');
    const bytes = this.cursor.readBytes(length);
    if (!this.cursor.accept(suffix)) {
      this.cursor.throwCorrupt(
        `A string does not end after its declared ${length} bytes`,
      );
    }
    return bytes;
  }

  private readKey(): NodeKey {
    if (this.cursor.accept('s:')) return this.readString('";');
    if (!this.cursor.accept('i:')) this.cursor.throwCorrupt('Expected a key');
    return createNumber(this.readNumber(INTEGER, ';'));
  }

  private *readEntries(map: MapNode): Subtree {
    const isObject = map.annotation !== undefined;
    const count = this.readCount(':');
    this.addSlot(map);
    this.cursor.expect('{');
    while (map.children.length < count) {
      const key = this.readKey();
      addEntry(map, isObject ? toPropertyKey(key) : key, yield);
    }
    this.cursor.expect('}');
    return isObject ? map : finishArray(map);
  }

  private readSerializable(): ValueNode {
    const className = this.readString('":');
    const length = this.readCount(':');
    this.cursor.expect('{');
    const payload = this.cursor.readBytes(length);
    this.cursor.expect('}');
    const node = this.addSlot(createScalar('string', payload, className));
    if (/N;|[abdisOC]:[-\d]/.test(payload)) {
      this.reliableSlotCount = Math.min(
        this.reliableSlotCount,
        this.slots.length,
      );
    }
    return node;
  }

  private readReference(): ValueNode {
    const slotNumber = this.readCount(';');
    if (slotNumber > this.reliableSlotCount) {
      return createScalar('reference', `#${slotNumber}`);
    }
    const target =
      this.slots[slotNumber - 1] ??
      this.cursor.throwCorrupt(`Reference ${slotNumber} has no target`);
    target.hasIdentity = true;
    this.hasReferences = true;
    return target;
  }

  private addSlot(node: ValueNode): ValueNode {
    this.slots.push(node);
    return node;
  }
}

function* readDocument(
  bytes: ByteString,
  readRoot?: (cursor: ByteCursor) => Subtree,
): Task<ValueNode> {
  const reader = new PhpReader(bytes);
  const { cursor, readNode } = reader;
  const root = yield* readTree(
    cursor,
    readNode,
    readRoot && (() => readRoot(cursor)),
  );
  cursor.expectEnd();
  return reader.hasReferences ? yield* linkReferences(root) : root;
}

export function readPhp(bytes: ByteString): Task<ValueNode> {
  return readDocument(bytes);
}

/** The `php` handler ends each name with `|`; `php_binary` puts its length first. */
export function readPhpSession(
  bytes: ByteString,
  handler: 'php' | 'php_binary',
): Task<ValueNode> {
  return readDocument(bytes, function* readVariables(cursor): Subtree {
    const variables = createMap();
    while (!cursor.isAtEnd) {
      const name =
        handler === 'php'
          ? cursor.readUntil('|')
          : cursor.readBytes(cursor.readByte());
      addEntry(variables, name, yield);
    }
    return variables;
  });
}

/** Laravel serializes a session, and then its cache serializes that string. */
export function* unwrapPhpString(
  bytes: ByteString,
  output: OutputBuffer,
): Task<void> {
  const { text } = yield* readPhp(bytes);
  output.appendRange(text, 0, text.length);
}

export function* wrapPhpString(content: ByteString): Task<ByteString> {
  yield;
  return encodePhpString(content);
}

function encodePhpString(bytes: ByteString): ByteString {
  return asBytes(`s:${bytes.length}:"${bytes}";`);
}

/** A float stays a float. */
export function encodePhpScalar(
  input: ScalarInput,
  source: ByteString,
): string {
  switch (input.type) {
    case 'string':
      return encodePhpString(input.bytes);
    case 'number': {
      const text = parseNumberText(input.text);
      const wasFloat = source.startsWith('d:');
      const integer = wasFloat ? undefined : parseInteger(text, MAX_INT64);
      if (integer !== undefined) return `i:${integer};`;
      parseFiniteFloat(text);
      return `d:${text};`;
    }
    case 'boolean':
      return input.isTrue ? 'b:1;' : 'b:0;';
    case 'null':
      return 'N;';
  }
}
