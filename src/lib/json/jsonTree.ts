import type { Task } from '../task';
import { parseJson } from './JsonParser';
import type { JsonTokenKind } from './JsonTokenizer';

/** A value, as offsets into the source text. Duplicate names and their order survive. */
export interface JsonNode {
  /** The first token of a container, or the last of a scalar. */
  kind: JsonTokenKind;
  start: number;
  end: number;
  /** The property name with its quotes. Both are 0 outside an object. */
  nameStart: number;
  nameEnd: number;
  /** Defined for objects and arrays. */
  children: JsonNode[] | undefined;
}

/** Children beyond this count are grouped into ranges, which bounds the rows of one expansion. */
const MAX_RANGE_LENGTH = 100;

/** A document of at most this length starts fully expanded. */
const AUTO_EXPAND_LENGTH = 2048;

interface TreeRowBase {
  id: string;
  depth: number;
  isExpanded: boolean;
}

export interface NodeRow extends TreeRowBase {
  kind: 'node';
  node: JsonNode;
  /** The position in an array. Undefined for a property and for the root. */
  index?: number;
}

export interface RangeRow extends TreeRowBase {
  kind: 'range';
  firstIndex: number;
  lastIndex: number;
}

export type TreeRow = NodeRow | RangeRow;

/** Throws `JsonSyntaxError`. */
export function* buildJsonTree(text: string): Task<JsonNode> {
  const roots: JsonNode[] = [];
  const openNodes: JsonNode[] = [];
  let nameStart = 0;
  let nameEnd = 0;
  let firstPartStart: number | undefined;

  yield* parseJson(text, (token, isPropertyName) => {
    const { kind, end } = token;
    if (kind === ',' || kind === ':') return;
    if (kind === '}' || kind === ']') {
      const closedNode = openNodes.pop();
      if (closedNode) closedNode.end = end;
      return;
    }
    const start = firstPartStart ?? token.start;
    firstPartStart = kind === 'stringPart' ? start : undefined;
    if (kind === 'stringPart') return;
    if (isPropertyName) {
      nameStart = start;
      nameEnd = end;
      return;
    }
    const children = kind === '{' || kind === '[' ? [] : undefined;
    const node = { kind, start, end, nameStart, nameEnd, children };
    (openNodes[openNodes.length - 1]?.children ?? roots).push(node);
    if (children) openNodes.push(node);
    nameStart = 0;
    nameEnd = 0;
  });

  const [root] = roots;
  if (!root) throw new Error('parseJson accepted text with no value');
  return root;
}

/**
 * Lists the visible rows. `toggledIds` holds the rows that differ from their
 * initial state. The recursion is bounded by `MAX_JSON_DEPTH`.
 */
export function listTreeRows(
  root: JsonNode,
  toggledIds: ReadonlySet<string>,
): TreeRow[] {
  const rows: TreeRow[] = [];
  const isShortDocument = root.end - root.start <= AUTO_EXPAND_LENGTH;

  function appendNode(node: JsonNode, depth: number, index?: number): void {
    const id = String(node.start);
    const childCount = node.children?.length ?? 0;
    const startsExpanded = isShortDocument || node === root;
    const isExpanded = childCount > 0 && startsExpanded !== toggledIds.has(id);
    rows.push({ kind: 'node', id, depth, isExpanded, node, index });
    if (isExpanded) appendChildren(node, 0, childCount, depth + 1);
  }

  function appendChildren(
    parent: JsonNode,
    startIndex: number,
    endIndex: number,
    depth: number,
  ): void {
    let step = 1;
    while (endIndex - startIndex > step * MAX_RANGE_LENGTH) {
      step *= MAX_RANGE_LENGTH;
    }
    for (let index = startIndex; index < endIndex; index += step) {
      const child = parent.children?.[index];
      if (step === 1 && child) {
        appendNode(child, depth, parent.kind === '[' ? index : undefined);
        continue;
      }
      const lastIndex = Math.min(index + step, endIndex) - 1;
      const id = `${parent.start}:${index}:${step}`;
      const isExpanded = toggledIds.has(id);
      rows.push({
        kind: 'range',
        id,
        depth,
        isExpanded,
        firstIndex: index,
        lastIndex,
      });
      if (isExpanded) appendChildren(parent, index, lastIndex + 1, depth + 1);
    }
  }

  appendNode(root, 0);
  return rows;
}
