import type { Task } from '../../task';
import type { ValueNode } from './ValueNode';

const NODES_PER_YIELD = 256;

/** A container that is being visited, and the index of its current child. */
export interface TreePosition {
  readonly parent: ValueNode;
  index: number;
}

interface TreeVisitor {
  /** Returns `skip` to leave out the children of `node`, or `stop` to end the walk. */
  enter?: (
    node: ValueNode,
    ancestors: readonly TreePosition[],
  ) => 'skip' | 'stop' | undefined;
  /** Called after the children of a container. */
  leave?: (node: ValueNode, depth: number) => void;
}

/** Visits `root` depth-first with an explicit stack, so depth costs no recursion. */
export function* walkTree(
  root: ValueNode,
  { enter, leave }: TreeVisitor,
): Task<void> {
  const ancestors: TreePosition[] = [];
  let node: ValueNode | undefined = root;
  for (let count = 1; ; count++) {
    if (node) {
      const action = enter?.(node, ancestors);
      if (action === 'stop') return;
      if (node.children && action !== 'skip') {
        ancestors.push({ parent: node, index: -1 });
      }
    }
    const position = ancestors[ancestors.length - 1];
    if (!position) return;
    node = position.parent.children?.[++position.index];
    if (!node) {
      ancestors.pop();
      leave?.(position.parent, ancestors.length);
    }
    if (count % NODES_PER_YIELD === 0) yield;
  }
}
