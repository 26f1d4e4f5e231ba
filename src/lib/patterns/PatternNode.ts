import { addUsage, type Usage } from '../analysis/usage';
import type { ByteString } from '../bytes/byteString';
import { WILDCARD } from './segmentShape';

/** How many names a pattern keeps. SCAN's order makes them a random sample. */
export const SAMPLE_KEY_COUNT = 20;

export interface PatternCounts {
  keyCountByType: Map<string, number>;
  expiringCount: number;
  persistentCount: number;
  sampleKeys: ByteString[];
}

/** The keys whose names share their leading segments. */
export interface PatternNode extends Usage {
  /** By the separator after the next segment, which is empty at the end of a name. */
  branches?: Map<string, Branch>;
  /** Set where names end. */
  counts?: PatternCounts;
}

/** The values of one segment. */
export interface Branch {
  /** By the segment's shape. */
  children: Map<string, PatternNode>;
  /** If true, each value that has no child belongs to the child `WILDCARD`. */
  isVariable: boolean;
}

export function createCounts(): PatternCounts {
  return {
    keyCountByType: new Map(),
    expiringCount: 0,
    persistentCount: 0,
    sampleKeys: [],
  };
}

export function addTypeCount(
  { keyCountByType }: PatternCounts,
  type: string,
  keyCount: number,
): void {
  keyCountByType.set(type, (keyCountByType.get(type) ?? 0) + keyCount);
}

export function mergeCounts(target: PatternCounts, source: PatternCounts) {
  source.keyCountByType.forEach((keyCount, type) =>
    addTypeCount(target, type, keyCount),
  );
  target.expiringCount += source.expiringCount;
  target.persistentCount += source.persistentCount;
  const missingCount = SAMPLE_KEY_COUNT - target.sampleKeys.length;
  target.sampleKeys.push(...source.sampleKeys.slice(0, missingCount));
}

export function getBranch(node: PatternNode, separator: string): Branch {
  node.branches ??= new Map();
  let branch = node.branches.get(separator);
  if (branch === undefined) {
    branch = { children: new Map(), isVariable: false };
    node.branches.set(separator, branch);
  }
  return branch;
}

/** Returns the key in `branch.children` that `shape` belongs to. */
export function resolveShape(branch: Branch, shape: string): string {
  return branch.isVariable && !branch.children.has(shape) ? WILDCARD : shape;
}

/** Adds the keys of `node` to the child for `shape`. Returns the number of nodes that this removes. */
function mergeChild(branch: Branch, shape: string, node: PatternNode): number {
  const resolvedShape = resolveShape(branch, shape);
  const target = branch.children.get(resolvedShape);
  if (target === undefined) {
    branch.children.set(resolvedShape, node);
    return 0;
  }
  addUsage(target, node.byteCount, node.keyCount);
  if (node.counts) mergeCounts((target.counts ??= createCounts()), node.counts);
  let removedCount = 1;
  node.branches?.forEach(({ children, isVariable }, separator) => {
    const targetBranch = getBranch(target, separator);
    children.forEach((child, childShape) => {
      removedCount += mergeChild(targetBranch, childShape, child);
    });
    // The wildcard of `node` has absorbed keys of every value that it does not list.
    if (isVariable) {
      removedCount += makeVariable(targetBranch, new Set(children.keys()));
    }
  });
  return removedCount;
}

/** Merges all children but `fixedShapes` into the wildcard. Returns the number of nodes that this removes. */
export function makeVariable(
  branch: Branch,
  fixedShapes: ReadonlySet<string>,
): number {
  branch.isVariable = true;
  let removedCount = 0;
  for (const [shape, child] of [...branch.children]) {
    if (shape === WILDCARD || fixedShapes.has(shape)) continue;
    branch.children.delete(shape);
    removedCount += mergeChild(branch, WILDCARD, child);
  }
  return removedCount;
}
