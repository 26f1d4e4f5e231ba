import type { ByteString } from '../bytes/byteString';
import { getChildLabel } from '../decoders/tree/formatTree';
import type { ValueNode } from '../decoders/tree/ValueNode';

/** Children beyond this count are grouped into ranges, which bounds the rows of one expansion. */
const MAX_RANGE_LENGTH = 100;

/** A tree of at most this many nodes starts fully expanded. */
const MAX_AUTO_EXPANDED_NODE_COUNT = 200;

interface TreeRowBase {
  /** Made of indexes, so it outlives an edit or a refresh. */
  id: string;
  depth: number;
  isExpanded: boolean;
}

export interface NodeRow extends TreeRowBase {
  kind: 'node';
  node: ValueNode;
  /** Undefined for the root. */
  parent?: NodeRow;
  /** The position among the parent's children. */
  index: number;
}

export interface RangeRow extends TreeRowBase {
  kind: 'range';
  firstIndex: number;
  lastIndex: number;
}

export type TreeRow = NodeRow | RangeRow;

function isSmallTree(root: ValueNode): boolean {
  const nodes = [root];
  for (const { children = [] } of nodes) {
    if (nodes.length + children.length > MAX_AUTO_EXPANDED_NODE_COUNT) {
      return false;
    }
    nodes.push(...children);
  }
  return true;
}

/**
 * Lists the visible rows. `isExpandedById` holds the rows that the user has
 * toggled. The recursion is bounded by `MAX_TREE_DEPTH`.
 */
export function listTreeRows(
  root: ValueNode,
  isExpandedById: ReadonlyMap<string, boolean>,
): TreeRow[] {
  const rows: TreeRow[] = [];
  const isSmall = isSmallTree(root);

  function appendNode(
    node: ValueNode,
    depth: number,
    parent?: NodeRow,
    index = 0,
  ): void {
    const id = parent ? `${parent.id}/${index}` : '';
    const childCount = node.children?.length ?? 0;
    const isExpanded =
      childCount > 0 && (isExpandedById.get(id) ?? (isSmall || !parent));
    const row: NodeRow = {
      kind: 'node',
      id,
      depth,
      isExpanded,
      node,
      parent,
      index,
    };
    rows.push(row);
    if (isExpanded) appendChildren(row, 0, childCount, depth + 1);
  }

  function appendChildren(
    parent: NodeRow,
    startIndex: number,
    endIndex: number,
    depth: number,
  ): void {
    let step = 1;
    while (endIndex - startIndex > step * MAX_RANGE_LENGTH) {
      step *= MAX_RANGE_LENGTH;
    }
    for (let index = startIndex; index < endIndex; index += step) {
      const child = parent.node.children?.[index];
      if (step === 1 && child) {
        appendNode(child, depth, parent, index);
        continue;
      }
      const lastIndex = Math.min(index + step, endIndex) - 1;
      const id = `${parent.id}:${index}:${step}`;
      const isExpanded = isExpandedById.get(id) ?? false;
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

/** The rows from the root's child down to `row`, each with its parent's node. */
export function listSteps(
  row: NodeRow,
): { parent: ValueNode; index: number; node: ValueNode }[] {
  const { parent, index, node } = row;
  return parent
    ? [...listSteps(parent), { parent: parent.node, index, node }]
    : [];
}

export function listPathLabels(row: NodeRow): ByteString[] {
  return listSteps(row).map(({ parent, index }) =>
    getChildLabel(parent, index),
  );
}
