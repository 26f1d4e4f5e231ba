import type { ByteString } from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { checkName } from '../DecodeError';
import { linkReferences } from '../tree/linkReferences';
import { readTree, type Subtree } from '../tree/readTree';
import {
  addEntry,
  addPair,
  createList,
  createLiteral,
  createMap,
  createNumber,
  createScalar,
  type MapNode,
  type ValueNode,
} from '../tree/ValueNode';
import { applyVariables, createUserDefined, formatRegexp } from './rubyObjects';
import { createBigInteger, formatFloat, reverseBytes } from './scalars';

/** Follows marshal.c and doc/marshal.rdoc in Ruby's source, format 4.8. */
class MarshalReader {
  private readonly symbols: ValueNode[] = [];
  private readonly objects: ValueNode[] = [];

  constructor(private readonly cursor: ByteCursor) {}

  readonly readNode = (): ValueNode | Subtree => {
    const { cursor } = this;
    const tag = cursor.readCharacter();
    switch (tag) {
      case '0':
        return createLiteral(null);
      case 'T':
      case 'F':
        return createLiteral(tag === 'T');
      case 'i':
        return createNumber(this.readInteger());
      case ':': {
        const symbol = createLiteral(`:${this.readSized()}`);
        this.symbols.push(symbol);
        return symbol;
      }
      case ';':
        return this.readLink(this.symbols);
      case '@':
        return this.readLink(this.objects);
      case '"':
        // It is text only if an encoding follows, as an instance variable.
        return this.addObject(createScalar('binary', this.readSized()));
      case 'f': {
        const text = this.readSized().replace('inf', 'Infinity');
        return this.addObject(createNumber(formatFloat(parseFloat(text))));
      }
      case 'l': {
        const sign = cursor.readCharacter() === '-' ? 'negative' : 'positive';
        const magnitude = cursor.readBytes(this.readInteger() * 2);
        return this.addObject(createBigInteger(reverseBytes(magnitude), sign));
      }
      case '/':
        return this.addObject(
          createLiteral(formatRegexp(this.readSized(), cursor.readByte())),
        );
      case 'c':
      case 'm':
      case 'M':
        return this.addObject(createLiteral(this.readSized()));
      case '[':
        return this.readArray();
      case '{':
      case '}':
        return this.readHash(tag === '}');
      case 'o':
      case 'S':
        return this.readObject();
      case 'U':
      case 'd':
        return this.readDumpedObject();
      case 'u':
        return this.readUserDefined(false);
      case 'C':
      case 'e':
        return this.readWithModule();
      case 'I':
        return cursor.accept('u')
          ? this.readUserDefined(true)
          : this.readWithVariables();
      default:
        return cursor.throwUnsupportedTag();
    }
  };

  private readInteger(): number {
    const first = this.cursor.readInt(1);
    if (first > 4) return first - 5;
    if (first < -4) return first + 5;
    const value = this.cursor.readUintLE(Math.abs(first));
    return first < 0 ? value - 256 ** -first : value;
  }

  private readSized(): ByteString {
    return this.cursor.readBytes(this.readInteger());
  }

  private readLink(table: ValueNode[]): ValueNode {
    const index = this.readInteger();
    return (
      table[index] ?? this.cursor.throwCorrupt(`Link ${index} has no target`)
    );
  }

  private addObject<Node extends ValueNode>(node: Node): Node {
    this.objects.push(node);
    return node;
  }

  private getSymbolName({ kind, text }: ValueNode): string {
    return kind === 'literal' && text.startsWith(':')
      ? checkName(text).slice(1)
      : this.cursor.throwCorrupt('Expected a symbol');
  }

  private *readArray(): Subtree {
    const list = this.addObject(createList());
    const length = this.readInteger();
    while (list.children.length < length) list.children.push(yield);
    return list;
  }

  private *readHash(hasDefault: boolean): Subtree {
    const map = this.addObject(createMap());
    const length = this.readInteger();
    while (map.children.length < length) addPair(map, yield, yield);
    if (hasDefault) addEntry(map, createLiteral('(default)'), yield);
    return map;
  }

  private *readVariables(map: MapNode): Subtree<MapNode> {
    const count = this.readInteger();
    for (let index = 0; index < count; index++) {
      addEntry(map, this.getSymbolName(yield), yield);
    }
    return map;
  }

  /** An object's instance variables, or a struct's members. */
  private *readObject(): Subtree {
    const object = this.addObject(createMap());
    object.annotation = this.getSymbolName(yield) as ByteString;
    return yield* this.readVariables(object);
  }

  /** The result of `marshal_dump` or `_dump_data`. */
  private *readDumpedObject(): Subtree {
    const object = this.addObject(createMap(this.getSymbolName(yield)));
    addEntry(object, createLiteral('(data)'), yield);
    return object;
  }

  /** The result of `_dump`. It gets its link index after its variables. */
  private *readUserDefined(hasVariables: boolean): Subtree {
    const className = this.getSymbolName(yield);
    const data = this.readSized();
    const variables = createMap();
    if (hasVariables) yield* this.readVariables(variables);
    return this.addObject(createUserDefined(className, data, variables));
  }

  /** A subclass of a core class, or an object that a module extends. */
  private *readWithModule(): Subtree {
    const name = this.getSymbolName(yield);
    const node = yield;
    const { annotation } = node;
    node.annotation = (
      annotation ? checkName(`${annotation}, ${name}`) : name
    ) as ByteString;
    return node;
  }

  private *readWithVariables(): Subtree {
    const node = yield;
    return applyVariables(node, yield* this.readVariables(createMap()));
  }
}

/** Leaves back-references as shared nodes, for `linkReferences`. */
export function* readMarshalGraph(bytes: ByteString): Task<ValueNode> {
  const cursor = new ByteCursor(bytes);
  cursor.expect('\x04\x08');
  const root = yield* readTree(cursor, new MarshalReader(cursor).readNode);
  cursor.expectEnd();
  return root;
}

export function* readMarshal(bytes: ByteString): Task<ValueNode> {
  return yield* linkReferences(yield* readMarshalGraph(bytes));
}
