import {
  addUsage,
  createUsage,
  insertRanked,
  type Usage,
} from '../analysis/usage';
import type { ByteString } from '../bytes/byteString';
import { createSegmenter } from './createSegmenter';
import {
  addTypeCount,
  type Branch,
  createCounts,
  getBranch,
  makeVariable,
  mergeCounts,
  type PatternCounts,
  type PatternNode,
  resolveShape,
  SAMPLE_KEY_COUNT,
} from './PatternNode';
import { type PatternRules, toGlob } from './PatternRules';
import { getSegmentShape, WILDCARD } from './segmentShape';
import {
  findDominantShapes,
  hasManyValues,
  MAX_VALUE_COUNT,
} from './variableSegments';

const LISTED_PATTERN_COUNT = 50;
/** Beyond it, a key that needs a further node is in no pattern. */
export const MAX_NODE_COUNT = 10_000;
/** From this many nodes on, segments are merged early to free nodes. */
const MERGE_NODE_COUNT = MAX_NODE_COUNT / 2;
/** The total length of a pattern's sample. */
const MAX_SAMPLE_BYTE_COUNT = 4096;

export interface PatternKey {
  key: ByteString;
  type: string;
  byteCount: number;
  /** Undefined if the TTL is unknown. */
  hasTtl?: boolean;
}

export interface PatternUsage
  extends Usage, Omit<PatternCounts, 'keyCountByType'> {
  glob: ByteString;
  /** Most keys first. */
  types: { type: string; keyCount: number }[];
}

export interface PatternReport {
  /** Largest first. */
  largest: PatternUsage[];
  /** The keys of all patterns that `largest` lacks. */
  other: Usage;
  /** True if the node limit kept keys out of every pattern. */
  hasUntrackedKeys: boolean;
  rules: PatternRules;
}

interface Row extends Usage {
  glob: ByteString;
  leaves: PatternCounts[];
}

function toPatternUsage({ leaves, ...row }: Row): PatternUsage {
  const merged = createCounts();
  for (const leaf of leaves) mergeCounts(merged, leaf);
  const { keyCountByType, ...counts } = merged;
  const types = [...keyCountByType]
    .map(([type, keyCount]) => ({ type, keyCount }))
    .sort((first, second) => second.keyCount - first.keyCount);
  return { ...row, ...counts, types };
}

/**
 * Groups names into patterns in one pass and in bounded memory. It is a trie of
 * segments, in which the children of a segment with many values are merged.
 */
export class PatternTable {
  private readonly root: PatternNode = createUsage();
  private readonly splitSegments: (name: ByteString) => string[];
  private readonly untracked = createUsage();
  private nodeCount = 0;
  private keyCountSinceMerge = 0;

  constructor(
    private readonly separators: readonly ByteString[],
    private readonly scope?: ByteString,
  ) {
    this.splitSegments = createSegmenter(separators);
  }

  addKey({ key, type, byteCount, hasTtl }: PatternKey): void {
    // The interval keeps the time linear when merging frees nothing.
    if (
      ++this.keyCountSinceMerge > MERGE_NODE_COUNT &&
      this.nodeCount >= MERGE_NODE_COUNT
    ) {
      this.mergeVariableSegments();
    }
    const leaf = this.addToPath(this.splitSegments(key), byteCount);
    if (leaf === undefined) return addUsage(this.untracked, byteCount);

    const counts = (leaf.counts ??= createCounts());
    addTypeCount(counts, type, 1);
    if (hasTtl === true) counts.expiringCount++;
    if (hasTtl === false) counts.persistentCount++;
    const { length } = counts.sampleKeys;
    if (
      length < SAMPLE_KEY_COUNT &&
      (length + 1) * key.length <= MAX_SAMPLE_BYTE_COUNT
    ) {
      counts.sampleKeys.push(key);
    }
  }

  /** Decides about the segments with too few values to have been merged so far. Call it after the last key. */
  mergeVariableSegments(node = this.root): void {
    this.keyCountSinceMerge = 0;
    const isFirst = node === this.root;
    node.branches?.forEach((branch, separator) => {
      if (hasManyValues(branch, { isFirst, isLast: separator === '' })) {
        this.mergeValues(branch);
      }
      branch.children.forEach((child) => this.mergeVariableSegments(child));
    });
  }

  createReport(): PatternReport {
    const rows = new Map<ByteString, Row>();
    const variablePositions: [string, string[]][] = [];
    const visitNode = (node: PatternNode, template: string) => {
      if (node.counts) {
        const glob = toGlob(template);
        const row = rows.get(glob) ?? { glob, leaves: [], ...createUsage() };
        rows.set(glob, row);
        row.leaves.push(node.counts);
        addUsage(row, node.byteCount, node.keyCount);
      }
      node.branches?.forEach(({ children, isVariable }, separator) => {
        if (isVariable) {
          const position = template + WILDCARD + separator;
          variablePositions.push([position, [...children.keys()]]);
        }
        children.forEach((child, shape) =>
          visitNode(child, template + shape + separator),
        );
      });
    };
    visitNode(this.root, '');

    const ranking: Row[] = [];
    rows.forEach((row) => insertRanked(ranking, row, LISTED_PATTERN_COUNT));
    for (const { glob } of ranking) rows.delete(glob);
    const other = { ...this.untracked };
    rows.forEach((row) => addUsage(other, row.byteCount, row.keyCount));
    return {
      largest: ranking.map(toPatternUsage),
      other,
      hasUntrackedKeys: this.untracked.keyCount > 0,
      rules: {
        separators: this.separators,
        scope: this.scope,
        variablePositions,
      },
    };
  }

  /** Returns the node at which the name ends, or undefined at the node limit. */
  private addToPath(parts: string[], byteCount: number) {
    let node = this.root;
    for (let index = 0; index < parts.length; index += 2) {
      const segment = parts[index] ?? '';
      const branch = getBranch(node, parts[index + 1] ?? '');
      if (!branch.isVariable && branch.children.size > MAX_VALUE_COUNT) {
        this.mergeValues(branch);
      }
      // A shape is its own shape, so a known word needs no examination.
      const child =
        branch.children.get(segment) ??
        this.getChild(branch, getSegmentShape(segment));
      if (child === undefined) return undefined;
      addUsage(child, byteCount);
      node = child;
    }
    return node;
  }

  private getChild(branch: Branch, shape: string): PatternNode | undefined {
    const resolvedShape = resolveShape(branch, shape);
    let child = branch.children.get(resolvedShape);
    if (child === undefined && this.nodeCount < MAX_NODE_COUNT) {
      child = createUsage();
      branch.children.set(resolvedShape, child);
      this.nodeCount++;
    }
    return child;
  }

  private mergeValues(branch: Branch): void {
    this.nodeCount -= makeVariable(branch, findDominantShapes(branch));
  }
}
