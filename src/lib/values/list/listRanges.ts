import { EMPTY_BYTES } from '../../bytes/byteString';
import type { KeySource } from '../../keys/ValueReader';
import type { RespReply } from '../../resp/reply';
import type { EditTarget } from '../Collection';
import { createRowRead, fetchRows } from '../rows/fetchRows';
import {
  type Content,
  MAX_READ_BYTE_COUNT,
  PART_BYTE_LIMIT,
  type RowPart,
  WHOLE_ROW_BYTE_LIMIT,
} from '../rows/Row';
import {
  countItemBytes,
  getIndex,
  getMargin,
  isReplaced,
  isUnchanged,
  listFits,
  type ListRange,
  type ListWindow,
} from './listWindow';

/** LPOS compares this many elements in about 1 ms. */
const MAX_SEARCHED_COUNT = 50_000;

/** `start` is the index that was requested. A negative one counts from the end. */
export function toRange(part: RowPart, start: number): ListRange {
  return {
    start: start < 0 ? Math.max(0, part.totalCount + start) : start,
    items: part.rows.map(({ values: [value = EMPTY_BYTES], excerpt }) => ({
      value,
      excerpt,
    })),
    listLength: part.totalCount,
  };
}

/** The commands that read `count` elements from `start`, and the parser of their replies. */
export function createRangeRead(
  target: EditTarget,
  start: number,
  count: number,
) {
  const position = String(start);
  const read = createRowRead(target, { type: 'list', position, count });
  return {
    commands: read.commands,
    parseReplies: (replies: RespReply[]) =>
      toRange(read.parseReplies(replies), start),
  };
}

/** Reads the indexes of `window` again. Large elements get a command each, which bounds its time. */
export function createWindowCheck(target: EditTarget, window: ListWindow) {
  const { start, items } = window;
  const parts =
    countItemBytes(items) < PART_BYTE_LIMIT
      ? [window]
      : items.map((item, offset) => ({
          ...window,
          start: start + offset,
          items: [item],
        }));
  const reads = parts.map((part) =>
    createRangeRead(target, part.start, Math.max(1, part.items.length)),
  );
  return {
    commands: reads.flatMap((read) => read.commands),
    isUnchanged(replies: RespReply[]): boolean {
      const replyCount = replies.length / reads.length;
      return parts.every((part, index) => {
        const range = reads[index]?.parseReplies(
          replies.slice(index * replyCount, (index + 1) * replyCount),
        );
        return range !== undefined && isUnchanged(part, range);
      });
    },
  };
}

/** Reads the elements around where `window` would be if it started at `start`, which can count from the end. */
async function fetchSurroundings(
  source: KeySource,
  window: ListWindow,
  start: number,
): Promise<ListRange> {
  const margin = getMargin(window);
  const firstIndex = start < 0 ? start - margin : Math.max(0, start - margin);
  const count = window.items.length + 2 * margin;
  const byteLimit = countItemBytes(window.items) + MAX_READ_BYTE_COUNT;
  // The window's own elements have a known size, so they need no consent.
  const request = {
    type: 'list',
    knownCount: window.items.length,
    isLargeReadAllowed: true,
  } as const;

  const position = String(firstIndex);
  let part = await fetchRows(source, { ...request, position, count });
  const range = toRange(part, firstIndex);
  while (
    part.nextCursor &&
    part.rows.length > 0 &&
    range.items.length < count &&
    countItemBytes(range.items) < byteLimit
  ) {
    part = await fetchRows(source, {
      type: 'list',
      ...part.nextCursor,
      count: count - range.items.length,
    });
    if (part.totalCount !== range.listLength) break;
    range.items.push(...toRange(part, 0).items);
  }
  return range;
}

/** Returns the start of `window` if one of its values occurs exactly once near the nearer end of the list. */
async function searchStart(
  { executor, key }: KeySource,
  window: ListWindow,
): Promise<number | undefined> {
  const offset = Math.min(window.offset, window.items.length - 1);
  const probe = window.items[offset];
  if (!probe || probe.excerpt || probe.value.length > WHOLE_ROW_BYTE_LIMIT) {
    return undefined;
  }
  const rank = window.start * 2 > window.listLength ? -1 : 1;
  const options = ['RANK', rank, 'COUNT', 2, 'MAXLEN', MAX_SEARCHED_COUNT];
  const [indexes] = await executor
    .forKey(key)
    .runBatch([['LPOS', key, probe.value, ...options]]);
  const [index, otherIndex] = Array.isArray(indexes) ? indexes : [];
  return typeof index === 'number' && otherIndex === undefined
    ? Math.max(0, index - offset)
    : undefined;
}

export interface Location {
  /** Defined if the list is unchanged there, or if exactly one position fits. */
  fit?: ListWindow;
  /** What the window's index holds now. */
  current?: ListWindow;
  /** True if `current` differs from the window only in its value, and nothing else fits. */
  isReplaced?: boolean;
}

/** Finds `window` again. Pushes and pops at one end keep its distance to the other, so it looks there first. */
export async function locateWindow(
  source: KeySource,
  window: ListWindow,
): Promise<Location> {
  const [fromHead, fromTail] = await Promise.all([
    fetchSurroundings(source, window, window.start),
    fetchSurroundings(source, window, window.start - window.listLength),
  ]);
  if (isUnchanged(window, fromHead)) return { fit: window };

  // If a write came between the two reads, they could hold one element at two indexes.
  const isSameState = fromHead.listLength === fromTail.listLength;
  let fits = listFits(window, isSameState ? [fromHead, fromTail] : [fromHead]);
  if (fits.length === 0) fits = listFits(window, [fromTail]);

  const offset = getIndex(window) - fromHead.start;
  const item: Content | undefined = fromHead.items[offset];
  const current = item && { ...fromHead, offset };
  if (isReplaced(window, fromHead)) {
    return { current, isReplaced: fits.length === 0 };
  }
  const start =
    fits.length === 0 ? await searchStart(source, window) : undefined;
  if (start !== undefined) {
    fits = listFits(window, [await fetchSurroundings(source, window, start)]);
  }
  return { fit: fits.length === 1 ? fits[0] : undefined, current };
}
