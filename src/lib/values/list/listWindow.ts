import { type Content, getByteCount, isSameContent } from '../rows/Row';

/** The most neighbors on each side that identify an element. */
export const NEIGHBOR_COUNT = 16;
/** The most bytes of neighbors on each side. */
export const NEIGHBOR_BYTE_LIMIT = 64 * 1024;
const MAX_MARGIN = 64;

/** Consecutive elements of a list, as one read returned them. */
export interface ListRange {
  start: number;
  items: Content[];
  listLength: number;
}

/**
 * A position in a list and its neighbors. A list element has no ID, so this is
 * its identity. The position is the item at `offset`, or the gap before it.
 */
export interface ListWindow extends ListRange {
  offset: number;
}

export function getIndex({ start, offset }: ListWindow): number {
  return start + offset;
}

export function countItemBytes(items: readonly Content[]): number {
  return items.reduce((sum, item) => sum + getByteCount(item), 0);
}

/** How many of `neighbors`, nearest first, fit the limits. One excerpt always fits, since it is compared by digest. */
function countFittingNeighbors(neighbors: readonly Content[]): number {
  let byteCount = 0;
  const count = neighbors.findIndex((item, index) => {
    byteCount += getByteCount(item);
    return byteCount > NEIGHBOR_BYTE_LIMIT && !(index === 0 && item.excerpt);
  });
  return count < 0 ? neighbors.length : count;
}

/** Returns the item of `range` at `offset` with its nearest neighbors. */
export function createWindow(range: ListRange, offset: number): ListWindow {
  const { items } = range;
  const leftCount = countFittingNeighbors(
    items.slice(Math.max(0, offset - NEIGHBOR_COUNT), offset).reverse(),
  );
  const rightCount = countFittingNeighbors(
    items.slice(offset + 1, offset + 1 + NEIGHBOR_COUNT),
  );
  return {
    start: range.start + offset - leftCount,
    items: items.slice(offset - leftCount, offset + 1 + rightCount),
    listLength: range.listLength,
    offset: leftCount,
  };
}

/** Returns `window` after `removedCount` items at its position were replaced with `added`. */
export function spliceWindow(
  window: ListWindow,
  removedCount: number,
  ...added: Content[]
): ListWindow {
  const items = [...window.items];
  items.splice(window.offset, removedCount, ...added);
  const listLength = window.listLength - removedCount + added.length;
  return { ...window, items, listLength };
}

/** How many elements to search on each side of where `window` is expected. */
export function getMargin({ items }: ListRange): number {
  const itemByteCount = (countItemBytes(items) + 1) / Math.max(1, items.length);
  return Math.min(MAX_MARGIN, Math.floor(NEIGHBOR_BYTE_LIMIT / itemByteCount));
}

/** For each item of `window`, whether `range` has it when `window` starts at `start`. Undefined beyond the list's ends. */
function compareItems(window: ListWindow, range: ListRange, start: number) {
  return window.items.map((item, offset) => {
    const index = start + offset;
    if (index < 0 || index >= range.listLength) return undefined;
    const other = range.items[index - range.start];
    return other !== undefined && isSameContent(item, other);
  });
}

/** True if `range` has all of `window` at the same indexes. */
export function isAtSameIndex(window: ListWindow, range: ListRange): boolean {
  return compareItems(window, range, window.start).every(Boolean);
}

export function isUnchanged(window: ListWindow, range: ListRange): boolean {
  return window.listLength === range.listLength && isAtSameIndex(window, range);
}

/** True if only the value at the position of `window` differs, as after an LSET. */
export function isReplaced(window: ListWindow, range: ListRange): boolean {
  return (
    window.listLength === range.listLength &&
    range.items[getIndex(window) - range.start] !== undefined &&
    compareItems(window, range, window.start).every(
      (isSame, offset) => isSame === (offset !== window.offset),
    )
  );
}

/**
 * Returns each position at which `ranges` could hold `window` after pushes and
 * pops, without the items that were popped. So an `offset` outside the items
 * means that the position itself was popped.
 *
 * Every remaining item must be equal, and at least half must remain, since a
 * few equal items at an end of the list prove nothing. A position that needs no
 * pop outranks all those that do.
 */
export function listFits(
  window: ListWindow,
  ranges: readonly ListRange[],
): ListWindow[] {
  const size = window.items.length;
  const fitsByIndex = new Map<number, ListWindow>();
  for (const range of ranges) {
    const { listLength } = range;
    const end = range.start + range.items.length;
    for (let start = range.start - size + 1; start < end; start++) {
      const comparisons = compareItems(window, range, start);
      if (comparisons.includes(false)) continue;
      const items = window.items.filter((_item, index) => comparisons[index]);
      if (items.length * 2 < Math.min(size, listLength)) continue;
      const offset = window.offset + Math.min(0, start);
      const fit = { start: Math.max(0, start), items, listLength, offset };
      fitsByIndex.set(getIndex(fit), fit);
    }
  }
  const fits = [...fitsByIndex.values()];
  const completeFits = fits.filter(({ items }) => items.length === size);
  return completeFits.length > 0 ? completeFits : fits;
}
