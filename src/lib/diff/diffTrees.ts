import { asBytes, type ByteString } from '../bytes/byteString';
import { escapeUnreadableBytes } from '../bytes/escapedText';
import {
  formatKey,
  formatTree,
  getChildLabel,
  joinPath,
} from '../decoders/tree/formatTree';
import type { ValueNode } from '../decoders/tree/ValueNode';
import { walkTree } from '../decoders/tree/walkTree';
import type { Task } from '../task';
import {
  type Difference,
  type DiffSpan,
  MAX_CHANGED_BYTE_COUNT,
  MAX_DIFFERENCE_COUNT,
} from './Difference';
import { diffText } from './diffText';
import { findChangedRanges } from './findChangedRanges';

/** Longer strings are compared as text, so that the changed words stand out. */
const MAX_WHOLE_STRING_BYTE_COUNT = 80;

/** Nodes at one path. An absent one was added or removed. */
interface NodePair {
  path: ByteString[];
  before?: ValueNode;
  after?: ValueNode;
}

/** Gives equal subtrees equal numbers, so that one comparison settles each pair. */
class NodeIds {
  private readonly idBySignature = new Map<string, number>();
  private readonly idByContainer = new Map<ValueNode, number>();

  addTree(root: ValueNode): Task<void> {
    return walkTree(root, {
      leave: (node) => {
        const keys = node.keys?.map(formatKey).join() ?? '';
        const childIds = node.children
          ?.map((child) => this.getId(child))
          .join();
        this.idByContainer.set(
          node,
          this.internSignature(node, `${childIds} ${keys}`),
        );
      },
    });
  }

  getId(node: ValueNode): number {
    return (
      this.idByContainer.get(node) ?? this.internSignature(node, node.text)
    );
  }

  private internSignature(
    { kind, annotation }: ValueNode,
    content: string,
  ): number {
    const signature = `${kind} ${annotation?.length} ${annotation} ${content}`;
    const id = this.idBySignature.get(signature) ?? this.idBySignature.size;
    this.idBySignature.set(signature, id);
    return id;
  }
}

type IndexPair = [beforeIndex?: number, afterIndex?: number];

/** Duplicate keys pair in their order. */
function pairByKey(before: ValueNode, after: ValueNode): IndexPair[] {
  const indexesByKey = new Map<string, number[]>();
  const afterKeys = after.keys?.map(formatKey) ?? [];
  for (let index = afterKeys.length - 1; index >= 0; index--) {
    const key = afterKeys[index] ?? '';
    const indexes = indexesByKey.get(key) ?? [];
    indexes.push(index);
    indexesByKey.set(key, indexes);
  }
  const pairs = (before.keys ?? []).map((key, index): IndexPair => [
    index,
    indexesByKey.get(formatKey(key))?.pop(),
  ]);
  const addedIndexes = [...indexesByKey.values()].flat().sort((a, b) => a - b);
  return pairs.concat(addedIndexes.map((index) => [undefined, index]));
}

/** An insertion is one difference, though it shifts every later index. */
function pairByPosition(beforeIds: number[], afterIds: number[]): IndexPair[] {
  return findChangedRanges(beforeIds, afterIds).flatMap((range) => {
    const beforeCount = range.beforeEnd - range.beforeStart;
    const afterCount = range.afterEnd - range.afterStart;
    return Array.from(
      { length: Math.max(beforeCount, afterCount) },
      (_, index): IndexPair => [
        index < beforeCount ? range.beforeStart + index : undefined,
        index < afterCount ? range.afterStart + index : undefined,
      ],
    );
  });
}

function listChangedChildren(
  path: ByteString[],
  before: ValueNode,
  after: ValueNode,
  ids: NodeIds,
): NodePair[] {
  const beforeIds = before.children?.map((child) => ids.getId(child)) ?? [];
  const afterIds = after.children?.map((child) => ids.getId(child)) ?? [];
  const indexPairs = before.keys
    ? pairByKey(before, after)
    : pairByPosition(beforeIds, afterIds);
  return indexPairs
    .filter(([left = -1, right = -1]) => beforeIds[left] !== afterIds[right])
    .slice(0, MAX_DIFFERENCE_COUNT + 1)
    .map(([left = -1, right = -1]) => ({
      path: [
        ...path,
        right < 0 ? getChildLabel(before, left) : getChildLabel(after, right),
      ],
      before: before.children?.[left],
      after: after.children?.[right],
    }));
}

/** All of `node` as one change. */
export function* excerptNode(node: ValueNode): Task<DiffSpan[]> {
  const byteLimit = MAX_CHANGED_BYTE_COUNT;
  // A cut at a character boundary can fall up to 3 bytes short of the limit.
  const bytes = yield* formatTree(node, { byteLimit, isInline: true });
  const suffix = bytes.length > byteLimit - 4 ? '…' : '';
  return [{ text: escapeUnreadableBytes(bytes) + suffix, isChanged: true }];
}

export function toPathLocation(
  path: readonly ByteString[],
): Difference['location'] {
  return path.length > 0
    ? { kind: 'path', path: escapeUnreadableBytes(asBytes(joinPath(path))) }
    : undefined;
}

/** Lists the differences by path. It stops soon after `MAX_DIFFERENCE_COUNT`. */
export function* diffTrees(
  beforeRoot: ValueNode,
  afterRoot: ValueNode,
  rootPath: readonly ByteString[],
): Task<Difference[]> {
  const ids = new NodeIds();
  yield* ids.addTree(beforeRoot);
  yield* ids.addTree(afterRoot);
  if (ids.getId(beforeRoot) === ids.getId(afterRoot)) return [];

  const differences: Difference[] = [];
  const stack: NodePair[] = [
    { path: [...rootPath], before: beforeRoot, after: afterRoot },
  ];
  for (let pair = stack.pop(); pair; pair = stack.pop()) {
    if (differences.length > MAX_DIFFERENCE_COUNT) break;
    yield;
    const { path, before, after } = pair;
    const location = toPathLocation(path);
    const isSameType =
      before?.kind === after?.kind && before?.annotation === after?.annotation;
    if (isSameType && before?.children && after) {
      stack.push(...listChangedChildren(path, before, after, ids).reverse());
    } else if (isSameType && before && after && isLong(before, after)) {
      const parts = yield* diffText(before.text, after.text);
      differences.push(...parts.map((part) => ({ ...part, location })));
    } else {
      differences.push({
        location,
        before: before && (yield* excerptNode(before)),
        after: after && (yield* excerptNode(after)),
      });
    }
  }
  return differences;
}

function isLong(...nodes: ValueNode[]): boolean {
  return nodes.some((node) => node.text.length > MAX_WHOLE_STRING_BYTE_COUNT);
}
