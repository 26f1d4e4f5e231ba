import { asBytes, type ByteString, EMPTY_BYTES } from '../bytes/byteString';

const SEPARATOR = ':';
/** Further separators stay part of the last segment. */
export const MAX_TREE_DEPTH = 12;
/** A larger level stays in scan order, since sorting it would block the UI. */
const MAX_SORTED_ROW_COUNT = 10_000;

/** The listed keys that start with `prefix`, which ends with the separator. */
export interface KeyGroup {
  readonly prefix: ByteString;
  keyCount: number;
  subgroups?: Map<ByteString, KeyGroup>;
  /** The keys that belong to no subgroup. */
  names?: Set<ByteString>;
  /** Cached by `getChildRows`, and reset when the group changes. */
  childRows?: TreeRow[];
}

/** A group, or the name of a key. */
export type TreeRow = KeyGroup | ByteString;

/** Returns the prefixes of the groups that contain `name`, outermost first. */
function listPrefixes(name: ByteString): ByteString[] {
  const prefixes: ByteString[] = [];
  let endIndex = name.indexOf(SEPARATOR) + 1;
  while (endIndex > 0 && prefixes.length < MAX_TREE_DEPTH) {
    prefixes.push(asBytes(name.slice(0, endIndex)));
    endIndex = name.indexOf(SEPARATOR, endIndex) + 1;
  }
  return prefixes;
}

/** Returns the nesting depth of `row`, and the part of its name that its parent does not show. */
export function getTreePosition(row: TreeRow): {
  depth: number;
  segment: ByteString;
} {
  const name = typeof row === 'string' ? row : row.prefix;
  const parentPrefixes = listPrefixes(name);
  if (typeof row !== 'string') parentPrefixes.pop();
  const depth = parentPrefixes.length;
  const segment = name.slice(parentPrefixes[depth - 1]?.length ?? 0);
  return { depth, segment: asBytes(segment || name) };
}

function getChildRows(group: KeyGroup): TreeRow[] {
  if (group.childRows) return group.childRows;
  const subgroups = Array.from(group.subgroups?.values() ?? []);
  const names = Array.from(group.names ?? []);
  if (subgroups.length + names.length <= MAX_SORTED_ROW_COUNT) {
    subgroups.sort((first, second) => (first.prefix < second.prefix ? -1 : 1));
    names.sort();
  }
  group.childRows = ([] as TreeRow[]).concat(subgroups, names);
  return group.childRows;
}

/** Key names grouped by prefix. Adding or removing a key costs only its depth. */
export class KeyTree {
  private readonly root: KeyGroup = { prefix: EMPTY_BYTES, keyCount: 0 };

  /** `name` must not be present. */
  add(name: ByteString): void {
    let group = this.root;
    group.keyCount++;
    for (const prefix of listPrefixes(name)) {
      group.subgroups ??= new Map();
      let subgroup = group.subgroups.get(prefix);
      if (subgroup === undefined) {
        subgroup = { prefix, keyCount: 0 };
        group.subgroups.set(prefix, subgroup);
        group.childRows = undefined;
      }
      group = subgroup;
      group.keyCount++;
    }
    group.names ??= new Set();
    group.names.add(name);
    group.childRows = undefined;
  }

  /** `name` must be present. */
  remove(name: ByteString): void {
    let group = this.root;
    group.keyCount--;
    for (const prefix of listPrefixes(name)) {
      const subgroup = group.subgroups?.get(prefix);
      if (subgroup === undefined || --subgroup.keyCount === 0) {
        group.subgroups?.delete(prefix);
        break;
      }
      group = subgroup;
    }
    group.names?.delete(name);
    group.childRows = undefined;
  }

  /** Unless the user has chosen otherwise, a group is expanded if it holds every key. */
  isExpanded(
    group: KeyGroup,
    choices: ReadonlyMap<ByteString, boolean>,
  ): boolean {
    return choices.get(group.prefix) ?? group.keyCount === this.root.keyCount;
  }

  /** Returns the visible rows from top to bottom: at each level groups first, then keys. */
  listRows(choices: ReadonlyMap<ByteString, boolean>): TreeRow[] {
    const rows: TreeRow[] = [];
    const appendChildRows = (group: KeyGroup) => {
      for (const row of getChildRows(group)) {
        rows.push(row);
        if (typeof row !== 'string' && this.isExpanded(row, choices)) {
          appendChildRows(row);
        }
      }
    };
    appendChildRows(this.root);
    return rows;
  }
}
