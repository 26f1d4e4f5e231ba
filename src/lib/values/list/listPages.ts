import type { KeySource } from '../../keys/ValueReader';
import type { ElementPage, PageCursor, PageRequest } from '../Collection';
import { createElementMovedError } from '../elementErrors';
import { fetchRows } from '../rows/fetchRows';
import { isSameContent, type RowPart } from '../rows/Row';
import { type ListElement, toListElement } from './ListElement';
import { locateWindow, toRange } from './listRanges';
import {
  countItemBytes,
  createWindow,
  getIndex,
  getMargin,
  isAtSameIndex,
  listFits,
  type ListRange,
  type ListWindow,
  NEIGHBOR_BYTE_LIMIT,
  NEIGHBOR_COUNT,
} from './listWindow';

/** A busy list can shift again between finding a position and reading it. */
const MAX_READ_ATTEMPT_COUNT = 3;

/** Also reads the right neighbors of the page's last element. */
function fetchPart(
  source: KeySource,
  { cursor, ...request }: PageRequest,
  start: number,
  knownCount = 0,
): Promise<RowPart> {
  return fetchRows(source, {
    ...request,
    type: 'list',
    position: String(start),
    maxCount: cursor?.maxCount,
    count: knownCount + request.count + NEIGHBOR_COUNT,
    knownCount,
  });
}

/** Lists up to `count` elements of `range`, from `firstIndex`. */
function toPage(
  { rows, nextCursor, ...part }: RowPart,
  range: ListRange,
  firstIndex: number,
  count: number,
): ElementPage<ListElement> {
  const firstOffset = firstIndex - range.start;
  const endOffset = Math.min(range.items.length, firstOffset + count);
  const elements = range.items
    .slice(firstOffset, endOffset)
    .map((_item, index) =>
      toListElement({ ...range, offset: firstOffset + index }),
    );
  const listed = { ...range, items: range.items.slice(0, endOffset) };
  const cursor: PageCursor = {
    maxCount: nextCursor?.maxCount,
    window: endOffset > 0 ? createWindow(listed, endOffset - 1) : undefined,
  };
  const hasMore = nextCursor !== null || endOffset < range.items.length;
  return {
    ...part,
    elements,
    nextCursor: hasMore ? cursor : null,
    scannedCount: elements.length,
  };
}

/** Reads the page after `window`, or returns undefined if `window` is no longer within `margin` of its index. */
async function fetchPageAfter(
  source: KeySource,
  request: PageRequest,
  window: ListWindow,
  margin: number,
) {
  const nextIndex = getIndex(window) + 1;
  // Large elements are not read again, so only the length shows that they stayed.
  if (countItemBytes(window.items) > 2 * NEIGHBOR_BYTE_LIMIT) {
    const part = await fetchPart(source, request, nextIndex);
    if (part.totalCount !== window.listLength) return undefined;
    const items = [...window.items, ...toRange(part, nextIndex).items];
    const page = toPage(part, { ...window, items }, nextIndex, request.count);
    return { page, nextIndex };
  }

  const start = Math.max(0, window.start - margin);
  const part = await fetchPart(source, request, start, nextIndex - start);
  if (part.largeReadByteCount !== undefined) {
    const page = toPage(part, window, nextIndex, request.count);
    return { page, nextIndex };
  }
  const range = toRange(part, start);
  const [fit, otherFit] = isAtSameIndex(window, range)
    ? [window]
    : listFits(window, [range]);
  if (!fit || otherFit) return undefined;
  const firstIndex = getIndex(fit) + 1;
  const page = toPage(part, range, firstIndex, request.count);
  return { page, nextIndex: firstIndex };
}

/** A page continues after the last elements of the previous one, wherever pushes and pops have moved them. */
export async function fetchListPage(
  source: KeySource,
  request: PageRequest,
): Promise<ElementPage<ListElement>> {
  const previous = request.cursor?.window;
  let window = previous;
  for (let attempt = 0; attempt < MAX_READ_ATTEMPT_COUNT; attempt++) {
    if (!previous || !window) break;
    const margin = attempt === 0 ? 0 : getMargin(window);
    const result = await fetchPageAfter(source, request, window, margin);
    if (result) {
      const indexShift = result.nextIndex - 1 - getIndex(previous);
      return { ...result.page, indexShift };
    }
    window = (await locateWindow(source, previous)).fit;
  }
  const part = await fetchPart(source, request, 0);
  const page = toPage(part, toRange(part, 0), 0, request.count);
  return { ...page, isRestarted: previous !== undefined };
}

export async function fetchWholeListElement(
  source: KeySource,
  element: ListElement,
): Promise<ListElement> {
  const { position } = element;
  let index: number | undefined = element.index;
  for (let attempt = 0; attempt < MAX_READ_ATTEMPT_COUNT; attempt++) {
    if (index === undefined || index < 0) break;
    const part = await fetchRows(source, {
      type: 'list',
      position: String(index),
      count: 1,
      wholeDigest: element.excerpt?.digest,
      isLargeReadAllowed: true,
    });
    const [item] = toRange(part, index).items;
    if (item && !item.excerpt && isSameContent(item, element)) {
      return { ...element, value: item.value, excerpt: undefined };
    }
    const window = createWindow(position, position.offset);
    const { fit } = await locateWindow(source, window);
    index = fit && getIndex(fit);
  }
  throw createElementMovedError();
}
