import { decodeUtf8 } from '../../bytes/byteString';
import { ByteCursor } from '../ByteCursor';
import { checkName } from '../DecodeError';
import {
  addEntry,
  createList,
  createLiteral,
  createMap,
  createNumber,
  createScalar,
  isMap,
  isNull,
  type MapNode,
  replaceNode,
  type ValueNode,
} from '../tree/ValueNode';
import { formatDate, formatTime } from './scalars';

const ARGUMENTS_KEY = createLiteral('(arguments)');
const ITEMS_KEY = createLiteral('(items)');
const STATE_KEY = createLiteral('(state)');

/** Protocols 0 to 2 use the module names of Python 2. */
const BUILTIN_MODULE = /^(?:builtins|__builtin__)\./;
const RECONSTRUCTOR = /^copy_?reg\._reconstructor$/;

export function createInstance(
  className: string,
  callArguments: ValueNode[],
): MapNode {
  const instance = createMap(className);
  if (callArguments.length > 0) {
    addEntry(instance, ARGUMENTS_KEY, createList(undefined, callArguments));
  }
  return instance;
}

/** The value that a constructor of the standard library would return, or else the call itself. */
export function createCall(
  callable: ValueNode,
  callArguments: ValueNode[],
): ValueNode {
  if (callable.children) {
    return createInstance('call', [callable, ...callArguments]);
  }
  const name = checkName(callable.text);
  const [first, second, third] = callArguments;
  if (RECONSTRUCTOR.test(name) && first) {
    return createInstance(first.text, third && !isNull(third) ? [third] : []);
  }
  const known =
    callArguments.length <= 2 &&
    createKnownValue(name.replace(BUILTIN_MODULE, ''), first, second);
  return known || createInstance(`${name}()`, callArguments);
}

function createKnownValue(
  name: string,
  first: ValueNode | undefined,
  second: ValueNode | undefined,
): ValueNode | undefined {
  switch (name) {
    case 'set':
    case 'frozenset':
      return first?.kind === 'list'
        ? createList(name, first.children?.slice())
        : undefined;
    case 'collections.OrderedDict':
      return first ? undefined : createMap('OrderedDict');
    case '_codecs.encode':
      return first && second?.text === 'latin1' ? toLatin1(first) : undefined;
    case 'bytes':
    case 'bytearray':
      return !first || first.kind === 'binary'
        ? createScalar('binary', first?.text ?? '', name)
        : undefined;
    case 'decimal.Decimal':
      return first?.kind === 'string'
        ? createNumber(first.text, 'Decimal')
        : undefined;
    case 'datetime.date':
    case 'datetime.time':
    case 'datetime.datetime':
      return first && createTemporal(name.slice(9), first, second);
    default:
      return undefined;
  }
}

function toLatin1({ text }: ValueNode): ValueNode | undefined {
  const characters = decodeUtf8(text);
  return /[\u0100-\uffff]/.test(characters)
    ? undefined
    : createScalar('binary', characters);
}

/** The state is 4 bytes of date, 6 bytes of time, or both. */
function createTemporal(
  type: string,
  state: ValueNode,
  timeZone: ValueNode | undefined,
): ValueNode | undefined {
  const dateLength = type === 'time' ? 0 : 4;
  const timeLength = type === 'date' ? 0 : 6;
  if (state.text.length !== dateLength + timeLength) return undefined;
  const cursor = new ByteCursor(state.text);
  // The high bit of the month, or of a lone time's hour, is `fold`.
  const readField = () => cursor.readByte() & 0x7f;
  const isFolded = state.text.charCodeAt(dateLength ? 2 : 0) >= 0x80;
  const parts: string[] = [];
  if (dateLength) {
    parts.push(formatDate(cursor.readUint(2), readField(), readField()));
  }
  if (timeLength) {
    const [hour, minute, second] = [readField(), readField(), readField()];
    parts.push(formatTime(hour, minute, second, cursor.readUint(3) * 1000));
  }
  const annotation = isFolded ? `${type}, fold 1` : type;
  if (!timeZone) return createLiteral(parts.join('T'), annotation);
  const aware = createMap(annotation);
  addEntry(aware, 'value', createLiteral(parts.join('T')));
  addEntry(aware, 'tzinfo', timeZone);
  return aware;
}

/** An instance of a list's subclass, or a deque, gets its items as one entry. */
export function appendItems(target: ValueNode, items: ValueNode[]): void {
  if (isMap(target) && target.keys.at(-1) !== ITEMS_KEY) {
    addEntry(target, ITEMS_KEY, createList());
  }
  const list = isMap(target) ? target.children.at(-1) : target;
  for (const item of items) list?.children?.push(item);
}

/** The state is `__dict__`, or that and the slots, or anything else. Returns the count of copied entries. */
export function applyState(object: ValueNode, state: ValueNode): number {
  if (!isMap(object)) {
    replaceNode(object, createInstance('object', [{ ...object }]));
  }
  const instance = object as MapNode;
  const initialCount = instance.children.length;
  const parts = state.annotation === 'tuple' ? state.children : [state];
  const isAttributes = (part: ValueNode) =>
    isNull(part) || (isMap(part) && !part.annotation);
  if (!parts || parts.length > 2 || !parts.every(isAttributes)) {
    addEntry(instance, STATE_KEY, state);
    return 1;
  }
  for (const part of parts.filter(isMap)) {
    part.children.forEach((child, index) =>
      addEntry(instance, part.keys[index] ?? '', child),
    );
  }
  return instance.children.length - initialCount;
}
