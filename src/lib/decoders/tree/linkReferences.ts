import type { ByteString } from '../../bytes/byteString';
import type { Task } from '../../task';
import { throwTooLarge } from '../DecodeError';
import { MAX_NODE_COUNT, MAX_TREE_BYTE_COUNT, MAX_TREE_DEPTH } from '../limits';
import { getChildLabel, joinPath } from './formatTree';
import { createScalar, type NodeKey, type ValueNode } from './ValueNode';
import { type TreePosition, walkTree } from './walkTree';

function getByteCount(node: NodeKey | undefined = '' as ByteString): number {
  return typeof node === 'string'
    ? node.length
    : node.text.length + (node.annotation?.length ?? 0);
}

/**
 * Turns the graph that back-references make into a tree: each repeat of a
 * container, and so each cycle, becomes a reference to its first occurrence.
 */
export function* linkReferences(root: ValueNode): Task<ValueNode> {
  const positionByNode = new Map<ValueNode, TreePosition | undefined>();
  let nodeCount = 0;
  let byteCount = 0;

  function createReference(target: ValueNode): ValueNode {
    const labels: ByteString[] = [];
    let position = positionByNode.get(target);
    for (; position; position = positionByNode.get(position.parent)) {
      labels.push(getChildLabel(position.parent, position.index));
    }
    const reference = createScalar('reference', joinPath(labels.reverse()));
    byteCount += reference.text.length;
    return reference;
  }

  yield* walkTree(root, {
    enter(node, ancestors) {
      const position = ancestors[ancestors.length - 1];
      byteCount +=
        getByteCount(node) +
        getByteCount(position?.parent.keys?.[position.index]);
      if (byteCount > MAX_TREE_BYTE_COUNT) {
        throwTooLarge('byte count', MAX_TREE_BYTE_COUNT);
      }
      if (++nodeCount > MAX_NODE_COUNT) {
        throwTooLarge('value count', MAX_NODE_COUNT);
      }
      if (ancestors.length > MAX_TREE_DEPTH) {
        throwTooLarge('depth', MAX_TREE_DEPTH);
      }
      if (!node.children?.length && !node.hasIdentity) return undefined;
      if (position?.parent.children && positionByNode.has(node)) {
        position.parent.children[position.index] = createReference(node);
        return 'skip';
      }
      positionByNode.set(node, position && { ...position });
      return undefined;
    },
  });
  return root;
}
