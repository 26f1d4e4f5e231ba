import { type ByteString, EMPTY_BYTES } from '../bytes/byteString';
import { formatHex } from '../bytes/hex';
import type { CommandExecutor } from '../connection/CommandExecutor';
import type { ValueReader } from '../keys/ValueReader';
import {
  type Collection,
  type CollectionElement,
  type ElementPage,
  type ElementQuery,
  PAGE_SIZE,
  type PageRequest,
} from './Collection';

/** Beyond this, the next page replaces the loaded elements instead of joining them. */
export const MAX_LISTING_BYTE_COUNT = 32 * 1024 * 1024;
const BATCH_BYTE_TARGET = 2 * 1024 * 1024;
const MAX_BATCH_SIZE = 2000;
/** How long one load keeps searching for a page of matches. */
const SEARCH_DURATION_MS = 3000;

export const DEFAULT_QUERY: ElementQuery = {
  filter: EMPTY_BYTES,
  isReversed: false,
};

export interface ElementSource<Element extends CollectionElement> {
  executor: CommandExecutor;
  key: ByteString;
  collection: Collection<Element>;
}

/** The elements loaded so far for one query. */
export interface ElementListing<Element> {
  query: ElementQuery;
  /** Can exceed `visibleCount`, since a scan may ignore COUNT. */
  elements: Element[];
  visibleCount: number;
  byteCount: number;
  /** How many elements to request at once, given their average size. */
  batchSize: number;
  /** Defined if earlier elements were dropped to bound memory. */
  startCursor?: string;
  /** Undefined before the first page, and null after the last. */
  nextCursor?: string | null;
}

export function createFirstPageReader<Element extends CollectionElement>(
  collection: Collection<Element>,
): ValueReader<ElementPage<Element>> {
  const request: PageRequest = { ...DEFAULT_QUERY, count: PAGE_SIZE };
  return {
    listCommands: (key) => collection.listPageCommands(key, request),
    parseReplies: (replies) => collection.parsePage(replies, request),
  };
}

export function countElementBytes<Element extends CollectionElement>(
  collection: Collection<Element>,
  elements: readonly Element[],
): number {
  return elements
    .flatMap(collection.listContents)
    .reduce((sum, bytes) => sum + bytes.length, 0);
}

/** The unfiltered listing that holds only the first page. */
export function createListing<Element extends CollectionElement>(
  collection: Collection<Element>,
  { elements, nextCursor }: ElementPage<Element>,
): ElementListing<Element> {
  const byteCount = countElementBytes(collection, elements);
  const averageByteCount = (byteCount + 1) / (elements.length + 1);
  return {
    query: DEFAULT_QUERY,
    elements,
    visibleCount: PAGE_SIZE,
    byteCount,
    batchSize: Math.min(
      MAX_BATCH_SIZE,
      Math.ceil(BATCH_BYTE_TARGET / averageByteCount),
    ),
    nextCursor,
  };
}

export function hasMoreElements(listing: ElementListing<unknown>): boolean {
  return (
    listing.nextCursor !== null ||
    listing.elements.length > listing.visibleCount
  );
}

/** True if the next page has to replace the loaded elements. */
export function isListingFull(listing: ElementListing<unknown>): boolean {
  return (
    listing.byteCount >= MAX_LISTING_BYTE_COUNT &&
    listing.elements.length <= listing.visibleCount
  );
}

/** Loads the first page of another query. */
export function queryListing<Element extends CollectionElement>(
  source: ElementSource<Element>,
  listing: ElementListing<Element>,
  query: ElementQuery,
): Promise<ElementListing<Element>> {
  return reloadListing(source, {
    ...listing,
    query,
    visibleCount: PAGE_SIZE,
    startCursor: undefined,
  });
}

/** Loads as many elements as are visible again, so that the scroll position holds. */
export function reloadListing<Element extends CollectionElement>(
  source: ElementSource<Element>,
  listing: ElementListing<Element>,
): Promise<ElementListing<Element>> {
  return fillListing(source, {
    ...listing,
    elements: [],
    byteCount: 0,
    nextCursor: listing.startCursor,
  });
}

/** Shows one more page. */
export function extendListing<Element extends CollectionElement>(
  source: ElementSource<Element>,
  listing: ElementListing<Element>,
): Promise<ElementListing<Element>> {
  const { elements, visibleCount, nextCursor } = listing;
  if (nextCursor && isListingFull(listing)) {
    return reloadListing(source, {
      ...listing,
      startCursor: nextCursor,
      visibleCount: PAGE_SIZE,
    });
  }
  return fillListing(source, {
    ...listing,
    visibleCount: Math.min(visibleCount, elements.length) + PAGE_SIZE,
  });
}

async function fillListing<Element extends CollectionElement>(
  { executor, key, collection }: ElementSource<Element>,
  listing: ElementListing<Element>,
): Promise<ElementListing<Element>> {
  const { query, visibleCount, batchSize } = listing;
  const isFiltered = query.filter !== '';
  const deadline = Date.now() + SEARCH_DURATION_MS;
  // A scan can return an element twice.
  const elementsById = new Map(listing.elements.map((item) => [item.id, item]));
  let { nextCursor, byteCount } = listing;

  while (
    nextCursor !== null &&
    elementsById.size < visibleCount &&
    byteCount < MAX_LISTING_BYTE_COUNT &&
    Date.now() < deadline
  ) {
    const missingCount = Math.max(PAGE_SIZE, visibleCount - elementsById.size);
    const request: PageRequest = {
      ...query,
      cursor: nextCursor,
      count: isFiltered ? batchSize : Math.min(batchSize, missingCount),
    };
    const page = collection.parsePage(
      await executor
        .forKey(key)
        .runBatch(collection.listPageCommands(key, request)),
      request,
    );
    const matches = filterElements(collection, page.elements, query.filter);
    for (const element of matches) elementsById.set(element.id, element);
    // A list element keeps its neighbors in memory, whether they match or not.
    if (matches.length > 0) {
      byteCount += countElementBytes(collection, page.elements);
    }
    nextCursor = page.nextCursor;
  }

  const elements = [...elementsById.values()];
  if (isFiltered && collection.compareElements) {
    elements.sort(collection.compareElements);
    if (query.isReversed) elements.reverse();
  }
  return { ...listing, elements, byteCount, nextCursor };
}

function filterElements<Element extends CollectionElement>(
  collection: Collection<Element>,
  elements: Element[],
  filter: ByteString,
): Element[] {
  if (filter === '' || collection.isFilteredByServer) return elements;
  const expression = createFilterExpression(filter);
  return elements.filter((element) =>
    collection.listContents(element).some((bytes) => expression.test(bytes)),
  );
}

/** Ignores ASCII case only: `toLowerCase` and the `i` flag would also fold bytes of UTF-8. */
function createFilterExpression(filter: ByteString): RegExp {
  const classes = Array.from(filter, (byte) =>
    /[a-zA-Z]/.test(byte)
      ? `[${byte.toLowerCase()}${byte.toUpperCase()}]`
      : `\\x${formatHex(byte.charCodeAt(0))}`,
  );
  return new RegExp(classes.join(''));
}
