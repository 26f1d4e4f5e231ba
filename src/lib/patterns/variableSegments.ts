import type { Branch, PatternNode } from './PatternNode';
import { WILDCARD } from './segmentShape';

/** With more values than this, a segment is variable in any position. */
export const MAX_VALUE_COUNT = 500;
/** The same, except for the prefixes that names begin with, of which an application can have many. */
const MAX_INNER_VALUE_COUNT = 64;
/** The same, if the values are used alike. */
const MAX_SIMILAR_VALUE_COUNT = 12;

/** A value keeps its own pattern if it has this many times the median, and a share of the total. */
const DOMINANCE_FACTOR = 10;
const MIN_DOMINANT_SHARES = { keyCount: 0.01, byteCount: 0.05 };

function listLiteralChildren(branch: Branch): [string, PatternNode][] {
  return [...branch.children].filter(([shape]) => shape !== WILDCARD);
}

/** True if the same word follows most of `nodes`, as `profile` follows each user name. */
function hasCommonContinuation(nodes: PatternNode[]): boolean {
  const nodeCountByShape = new Map<string, number>();
  for (const { branches } of nodes) {
    for (const { children } of branches?.values() ?? []) {
      for (const shape of children.keys()) {
        if (shape.includes(WILDCARD)) continue;
        const nodeCount = (nodeCountByShape.get(shape) ?? 0) + 1;
        if (nodeCount > nodes.length / 2) return true;
        nodeCountByShape.set(shape, nodeCount);
      }
    }
  }
  return false;
}

export function hasManyValues(
  branch: Branch,
  { isFirst, isLast }: { isFirst: boolean; isLast: boolean },
): boolean {
  const nodes = listLiteralChildren(branch).map(([, node]) => node);
  if (nodes.length <= MAX_SIMILAR_VALUE_COUNT) return false;
  const isPrefix = isFirst && !isLast;
  if (nodes.length > (isPrefix ? MAX_VALUE_COUNT : MAX_INNER_VALUE_COUNT)) {
    return true;
  }
  // A few words among IDs, such as `session:config`, are not IDs themselves.
  if (branch.children.has(WILDCARD)) return false;
  return isLast
    ? !isFirst && nodes.every(({ keyCount }) => keyCount === 1)
    : hasCommonContinuation(nodes);
}

/** Returns the values that stand out by their keys or their size. */
export function findDominantShapes(branch: Branch): Set<string> {
  const children = listLiteralChildren(branch);
  const shapes = new Set<string>();
  for (const measure of ['keyCount', 'byteCount'] as const) {
    const amounts = children
      .map(([, node]) => node[measure])
      .sort((first, second) => first - second);
    const total = amounts.reduce(
      (sum, amount) => sum + amount,
      branch.children.get(WILDCARD)?.[measure] ?? 0,
    );
    const threshold = Math.max(
      DOMINANCE_FACTOR * (amounts[amounts.length >> 1] ?? 0),
      MIN_DOMINANT_SHARES[measure] * total,
    );
    for (const [shape, node] of children) {
      if (node[measure] > threshold) shapes.add(shape);
    }
  }
  return shapes;
}
