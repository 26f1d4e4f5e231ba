import { asBytes, type ByteString, EMPTY_BYTES } from '../../bytes/byteString';

/**
 * `literal` is shown without quotes: a boolean, null, a symbol, an enum case
 * or a date. The `text` of a `reference` is the path of the node it repeats.
 */
export type NodeKind =
  'map' | 'list' | 'string' | 'binary' | 'number' | 'literal' | 'reference';

/** A plain string key is only its bytes, which halves the nodes of a document. */
export type NodeKey = ByteString | ValueNode;

/** What every format decodes to. Order and duplicate keys survive. */
export interface ValueNode {
  kind: NodeKind;
  /** The content of a scalar. A number keeps all of its digits. */
  text: ByteString;
  /** A class name, an encoding or another reading of the same bytes. */
  annotation?: ByteString;
  /** Defined for a map and a list. */
  children?: ValueNode[];
  /** Defined for a map: the key of each child. */
  keys?: NodeKey[];
  /** The range of the reader's input that an edit replaces. */
  start?: number;
  end?: number;
  /** A repeat of this scalar is a reference, as a repeat of a container is. */
  hasIdentity?: boolean;
}

export interface ListNode extends ValueNode {
  children: ValueNode[];
}

export interface MapNode extends ListNode {
  keys: NodeKey[];
}

/** `text` and `annotation` hold one byte per character. */
export function createScalar(
  kind: NodeKind,
  text: string,
  annotation?: string,
): ValueNode {
  return {
    kind,
    text: text as ByteString,
    annotation: annotation as ByteString | undefined,
  };
}

export function createNumber(
  value: number | bigint | string,
  annotation?: string,
): ValueNode {
  return createScalar('number', String(value), annotation);
}

export function createLiteral(
  value: boolean | null | string,
  annotation?: string,
): ValueNode {
  return createScalar('literal', String(value), annotation);
}

export function createList(
  annotation?: string,
  children: ValueNode[] = [],
): ListNode {
  return {
    kind: 'list',
    text: EMPTY_BYTES,
    annotation: annotation as ByteString | undefined,
    children,
  };
}

export function createMap(annotation?: string): MapNode {
  return {
    kind: 'map',
    text: EMPTY_BYTES,
    annotation: annotation as ByteString | undefined,
    children: [],
    keys: [],
  };
}

export function isMap(node: ValueNode): node is MapNode {
  return node.kind === 'map';
}

export function isNull(node: ValueNode): boolean {
  return node.kind === 'literal' && node.text === 'null';
}

export function addEntry(
  map: MapNode,
  key: string | ValueNode,
  child: ValueNode,
): void {
  map.keys.push(typeof key === 'string' ? asBytes(key) : key);
  map.children.push(child);
}

const MAX_INLINE_KEY_LENGTH = 8;

/**
 * Like `addEntry`, for a format in which any value can be a key. A key that
 * does not fit a row becomes a child, beside its value.
 */
export function addPair(map: MapNode, key: ValueNode, child: ValueNode): void {
  if (key.kind === 'string' && !key.annotation) {
    return addEntry(map, key.text, child);
  }
  // A copy, since the reader may still add to the original.
  if (!key.children) return addEntry(map, { ...key }, child);
  if (
    key.kind === 'list' &&
    key.children.length <= MAX_INLINE_KEY_LENGTH &&
    key.children.every((item) => !item.children && item.text.length <= 64)
  ) {
    const items = key.children.map((item) => ({ ...item }));
    return addEntry(map, createList(undefined, items), child);
  }
  const pair = createMap();
  addEntry(pair, 'key', key);
  addEntry(pair, 'value', child);
  addEntry(map, createLiteral(`(entry ${map.keys.length})`), pair);
}

/** `items` alternates between keys and values. */
export function addPairs(map: MapNode, items: readonly ValueNode[]): MapNode {
  items.forEach((key, index) => {
    const value = index % 2 === 0 && items[index + 1];
    if (value) addPair(map, key, value);
  });
  return map;
}

export function findChild(
  node: ValueNode,
  name: string,
): ValueNode | undefined {
  return node.children?.[node.keys?.indexOf(asBytes(name)) ?? -1];
}

/** Gives `node` other content and keeps its identity, which references rely on. */
export function replaceNode(node: ValueNode, content: ValueNode): ValueNode {
  return Object.assign(node, { children: undefined, keys: undefined }, content);
}
