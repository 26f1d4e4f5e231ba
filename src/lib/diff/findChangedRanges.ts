import { diffArrays } from 'diff';

/** `diffArrays` cannot yield, and its time grows with both of these. */
const MAX_EDIT_LENGTH = 300;
const MAX_ITEM_COUNT = 100_000;

/** Items `beforeStart` up to `beforeEnd` became `afterStart` up to `afterEnd`. */
export interface ChangedRange {
  beforeStart: number;
  beforeEnd: number;
  afterStart: number;
  afterEnd: number;
}

/** Lists where two sequences differ. Past the limits the ranges are wider, never fewer. */
export function findChangedRanges<Item>(
  before: readonly Item[],
  after: readonly Item[],
): ChangedRange[] {
  const range = trimSharedEnds(before, after);
  const removed = before.slice(range.beforeStart, range.beforeEnd);
  const added = after.slice(range.afterStart, range.afterEnd);
  if (removed.length + added.length === 0) return [];

  const changes =
    removed.length + added.length <= MAX_ITEM_COUNT &&
    diffArrays(removed, added, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) {
    return removed.length === added.length
      ? compareByIndex(removed, added, range.beforeStart)
      : [range];
  }

  const ranges: ChangedRange[] = [];
  let { beforeStart: beforeIndex, afterStart: afterIndex } = range;
  for (const change of changes) {
    const beforeEnd = beforeIndex + (change.added ? 0 : change.count);
    const afterEnd = afterIndex + (change.removed ? 0 : change.count);
    if (change.added || change.removed) {
      appendRange(ranges, {
        beforeStart: beforeIndex,
        beforeEnd,
        afterStart: afterIndex,
        afterEnd,
      });
    }
    beforeIndex = beforeEnd;
    afterIndex = afterEnd;
  }
  return ranges;
}

/** What remains without the start and the end that both share. */
export function trimSharedEnds<Item>(
  before: ArrayLike<Item>,
  after: ArrayLike<Item>,
): ChangedRange {
  let start = 0;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  const sharedLength = Math.min(beforeEnd, afterEnd);
  while (start < sharedLength && before[start] === after[start]) start++;
  while (
    beforeEnd > start &&
    afterEnd > start &&
    before[beforeEnd - 1] === after[afterEnd - 1]
  ) {
    beforeEnd--;
    afterEnd--;
  }
  return { beforeStart: start, beforeEnd, afterStart: start, afterEnd };
}

function compareByIndex<Item>(
  before: Item[],
  after: Item[],
  offset: number,
): ChangedRange[] {
  const ranges: ChangedRange[] = [];
  before.forEach((item, index) => {
    if (item === after[index]) return;
    const start = offset + index;
    ranges.push({
      beforeStart: start,
      beforeEnd: start + 1,
      afterStart: start,
      afterEnd: start + 1,
    });
  });
  return ranges;
}

/** Joins a removal and the addition that follows it. */
function appendRange(ranges: ChangedRange[], range: ChangedRange): void {
  const last = ranges.at(-1);
  if (
    last?.beforeEnd === range.beforeStart &&
    last.afterEnd === range.afterStart
  ) {
    last.beforeEnd = range.beforeEnd;
    last.afterEnd = range.afterEnd;
  } else {
    ranges.push(range);
  }
}
