import type { Task } from '../../task';
import type { ByteCursor } from '../ByteCursor';
import { throwTooLarge } from '../DecodeError';
import { MAX_NODE_COUNT, MAX_TREE_DEPTH, STEP_BYTE_COUNT } from '../limits';
import type { ValueNode } from './ValueNode';

/** Reads a scalar at once, or returns the `Subtree` that reads a container. */
export type NodeReader = () => ValueNode | Subtree;

/**
 * Reads one container. `yield` evaluates to the next value of the input, as
 * read by the format's `NodeReader` or by the one that is yielded.
 */
export type Subtree<Result = ValueNode> = Generator<
  NodeReader | undefined,
  Result,
  ValueNode
>;

/**
 * Runs a recursive format's reader on an explicit stack. It bounds the depth
 * and the node count and yields to the UI, so that no reader has to.
 */
export function* readTree(
  cursor: ByteCursor,
  readNode: NodeReader,
  readRoot = readNode,
): Task<ValueNode> {
  const stack: Subtree[] = [];
  let yieldOffset = cursor.offset + STEP_BYTE_COUNT;
  let read = readRoot;

  for (let nodeCount = 1; nodeCount <= MAX_NODE_COUNT; nodeCount++) {
    const result = read();
    let step: ReturnType<Subtree['next']>;
    if ('kind' in result) {
      const parent = stack[stack.length - 1];
      if (!parent) return result;
      step = parent.next(result);
    } else {
      if (stack.push(result) > MAX_TREE_DEPTH) {
        throwTooLarge('depth', MAX_TREE_DEPTH);
      }
      step = result.next();
    }
    while (step.done) {
      stack.pop();
      const parent = stack[stack.length - 1];
      if (!parent) return step.value;
      step = parent.next(step.value);
    }
    read = step.value ?? readNode;
    if (cursor.offset >= yieldOffset) {
      yieldOffset = cursor.offset + STEP_BYTE_COUNT;
      yield;
    }
  }
  return throwTooLarge('value count', MAX_NODE_COUNT);
}
