import { asBytes, type ByteString } from '../bytes/byteString';
import { createSeparatorSource } from '../scan/separators';
import type { Task } from '../task';
import { MAX_SORTED_KEY_COUNT, sortByName } from './sortNames';

/** A separator further into a name starts no group. */
const MAX_PREFIX_LENGTH = 1024;

/** Two or more names that share their first `prefixLength` bytes, which end with a separator. */
interface KeyGroup {
  prefixLength: number;
  names: readonly ByteString[];
  /** Computed when the group first becomes visible. */
  children?: { groups: KeyGroup[]; names: readonly ByteString[] };
}

export interface ListedRow {
  /** The name of a key, or the prefix of a group. */
  name: ByteString;
  depth: number;
  /** The length of the part of `name` that the rows above show. */
  offset: number;
  group?: { keyCount: number; isExpanded: boolean };
}

function getPrefix({ names, prefixLength }: KeyGroup): ByteString {
  return asBytes(names[0]?.slice(0, prefixLength) ?? '');
}

/** Names grouped by prefix. Only the visible levels are computed. */
export class KeyTree {
  private readonly root: KeyGroup;
  private readonly separator: RegExp;

  /** Unless `isSorted`, the keys of each level are put in the order of their names. */
  constructor(
    names: readonly ByteString[],
    separators: readonly ByteString[],
    private readonly isSorted = false,
  ) {
    this.root = { prefixLength: 0, names };
    this.separator = new RegExp(createSeparatorSource(separators), 'g');
  }

  /**
   * Returns the first `rowLimit` visible rows: at each level groups first, then
   * keys. `choices` holds the prefixes that the user has expanded or collapsed;
   * otherwise a group is expanded if it holds every key.
   */
  *listRows(
    choices: ReadonlyMap<ByteString, boolean>,
    rowLimit: number,
  ): Task<ListedRow[]> {
    const rows: ListedRow[] = [];
    yield* this.appendRows(this.root, 0, { rows, choices, rowLimit });
    return rows.slice(0, rowLimit);
  }

  private *appendRows(
    parent: KeyGroup,
    depth: number,
    output: {
      rows: ListedRow[];
      choices: ReadonlyMap<ByteString, boolean>;
      rowLimit: number;
    },
  ): Task<void> {
    const { rows, choices, rowLimit } = output;
    const offset = parent.prefixLength;
    const { groups, names } = yield* this.getChildren(parent);
    for (const child of groups) {
      if (rows.length >= rowLimit) return;
      const group = yield* this.followChain(child);
      const name = getPrefix(group);
      const keyCount = group.names.length;
      const isExpanded =
        choices.get(name) ?? keyCount === this.root.names.length;
      rows.push({ name, depth, offset, group: { keyCount, isExpanded } });
      if (isExpanded) yield* this.appendRows(group, depth + 1, output);
    }
    for (const name of names.slice(0, Math.max(0, rowLimit - rows.length))) {
      // A key that is named like its group would be a blank row.
      rows.push({ name, depth, offset: name.length > offset ? offset : 0 });
    }
  }

  /** A chain of single children is one row: that of its last group. */
  private *followChain(firstGroup: KeyGroup): Task<KeyGroup> {
    for (let group = firstGroup; ;) {
      const [child] = (yield* this.getChildren(group)).groups;
      if (child?.names.length !== group.names.length) return group;
      group = child;
    }
  }

  private *getChildren(group: KeyGroup): Task<Required<KeyGroup>['children']> {
    if (group.children) return group.children;
    const { prefixLength } = group;
    const segments: string[] = [];
    const namesBySegment = new Map<string, ByteString[]>();
    for (const name of group.names) {
      const segment = this.readSegment(name, prefixLength);
      const segmentNames = namesBySegment.get(segment);
      if (segmentNames) segmentNames.push(name);
      else namesBySegment.set(segment, [name]);
      if (segments.push(segment) % 500 === 0) yield;
    }

    const groups: KeyGroup[] = [];
    const names: ByteString[] = [];
    for (const [index, name] of group.names.entries()) {
      const segment = segments[index] ?? '';
      const segmentNames = namesBySegment.get(segment) ?? [];
      if (segment === '' || segmentNames.length === 1) {
        names.push(name);
      } else if (segmentNames[0] === name) {
        groups.push({
          prefixLength: prefixLength + segment.length,
          names: segmentNames,
        });
      }
      if (index % 500 === 0) yield;
    }

    const canSort = groups.length + names.length <= MAX_SORTED_KEY_COUNT;
    group.children = {
      groups: canSort ? sortByName(groups, getPrefix) : groups,
      names:
        canSort && !this.isSorted ? sortByName(names, (name) => name) : names,
    };
    return group.children;
  }

  /** Returns the bytes from `offset` through the next separator, or none if there is no separator. */
  private readSegment(name: ByteString, offset: number): string {
    const { separator } = this;
    separator.lastIndex = offset;
    return separator.test(name.slice(0, MAX_PREFIX_LENGTH))
      ? name.slice(offset, separator.lastIndex)
      : '';
  }
}
