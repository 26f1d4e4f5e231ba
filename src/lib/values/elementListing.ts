import { EMPTY_BYTES } from '../bytes/byteString';
import type { AdaptiveReader, KeySource } from '../keys/ValueReader';
import { returnServerError, ServerError } from '../resp/reply';
import {
  type Collection,
  type CollectionElement,
  type ElementPage,
  type ElementQuery,
  PAGE_SIZE,
  type PageCursor,
} from './Collection';
import { filterElements } from './elementFilter';
import {
  countBytes,
  MAX_PART_ROW_COUNT,
  MAX_READ_BYTE_COUNT,
} from './rows/Row';

/** Beyond this, the next page replaces the loaded elements instead of joining them. */
export const MAX_LISTING_BYTE_COUNT = 32 * 1024 * 1024;
/** How long one load keeps reading parts to fill a page. */
const LOAD_DURATION_MS = 3000;
/** How much of very large elements one load makes the server copy, to list their starts. */
const LOAD_COPY_BYTE_LIMIT = 16 * 1024 * 1024;

export const DEFAULT_QUERY: ElementQuery = {
  filter: EMPTY_BYTES,
  isReversed: false,
};

export interface ElementSource<
  Element extends CollectionElement,
> extends KeySource {
  collection: Collection<Element>;
  /** Receives the listing after each part of a load that adds to it. */
  onProgress?: (listing: ElementListing<Element>) => void;
}

/** The elements loaded so far for one query. */
export interface ElementListing<Element> {
  query: ElementQuery;
  /** Can exceed `visibleCount`, since a scan may ignore COUNT. */
  elements: Element[];
  visibleCount: number;
  byteCount: number;
  /** How many elements were examined, matching or not. */
  scannedCount: number;
  /** How many elements were too large for the filter to search whole. */
  unsearchedCount: number;
  mayHaveExpiries: boolean;
  /** Defined if earlier elements were dropped to bound memory, or jumped over. */
  startCursor?: PageCursor;
  /** Undefined before the first page, and null after the last. */
  nextCursor?: PageCursor | null;
  /** Defined if the next read is about this large, so that only the user can start it. */
  largeReadByteCount?: number;
}

export function createFirstPageReader<Element extends CollectionElement>(
  collection: Collection<Element>,
): AdaptiveReader<ElementPage<Element>> {
  return {
    fetchValue: (source) =>
      collection.fetchPage(source, { ...DEFAULT_QUERY, count: PAGE_SIZE }),
  };
}

function createEmptyListing<Element>(
  query: ElementQuery,
  startCursor?: PageCursor,
): ElementListing<Element> {
  return {
    query,
    elements: [],
    visibleCount: PAGE_SIZE,
    byteCount: 0,
    scannedCount: 0,
    unsearchedCount: 0,
    mayHaveExpiries: false,
    startCursor,
    nextCursor: startCursor,
  };
}

/** A scan can return an element twice. */
function removeRepeats<Element extends CollectionElement>(elements: Element[]) {
  return [...new Map(elements.map((item) => [item.id, item])).values()];
}

function appendPage<Element extends CollectionElement>(
  collection: Collection<Element>,
  previous: ElementListing<Element>,
  page: ElementPage<Element>,
): ElementListing<Element> {
  const { query, visibleCount } = previous;
  const listing = page.isRestarted
    ? { ...createEmptyListing<Element>(query), visibleCount }
    : previous;
  const { indexShift } = page;
  const earlier = indexShift
    ? listing.elements.flatMap(
        (element) => collection.shiftElement?.(element, indexShift) ?? [],
      )
    : listing.elements;
  const result = filterElements(collection, page.elements, query.filter);
  // A list element keeps its neighbors in memory, whether they match or not.
  const retained = result.matches.length > 0 ? page.elements : [];
  return {
    ...listing,
    elements: removeRepeats([...earlier, ...result.matches]),
    byteCount:
      listing.byteCount + countBytes(retained.flatMap(collection.listContents)),
    scannedCount: listing.scannedCount + page.scannedCount,
    unsearchedCount: listing.unsearchedCount + result.unsearchedCount,
    mayHaveExpiries: listing.mayHaveExpiries || !page.hasNoExpiries,
    nextCursor: page.nextCursor,
    largeReadByteCount: page.largeReadByteCount,
  };
}

/** The unfiltered listing that holds only the first part. */
export function createListing<Element extends CollectionElement>(
  collection: Collection<Element>,
  page: ElementPage<Element>,
): ElementListing<Element> {
  return appendPage(collection, createEmptyListing(DEFAULT_QUERY), page);
}

/** Shows a write at once, without waiting for the reload. Undefined `after` removes the element. */
export function replaceElement<Element extends CollectionElement>(
  listing: ElementListing<Element>,
  id: CollectionElement['id'],
  after: Element | undefined,
): ElementListing<Element> {
  const elements = listing.elements.flatMap((element) =>
    element.id === id ? (after ?? []) : element,
  );
  return { ...listing, elements: removeRepeats(elements) };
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

/** True if further parts can be read, without asking, to fill the visible pages. */
export function canFillListing(listing: ElementListing<unknown>): boolean {
  return (
    listing.nextCursor !== null &&
    listing.elements.length < listing.visibleCount &&
    listing.byteCount < MAX_LISTING_BYTE_COUNT &&
    listing.largeReadByteCount === undefined
  );
}

/** A filter that is a whole field or member finds it at once, however large the key is. */
async function fetchExactMatch<Element extends CollectionElement>(
  source: ElementSource<Element>,
  { query, nextCursor }: ElementListing<Element>,
): Promise<Element | undefined> {
  if (query.filter === '' || nextCursor !== undefined) return undefined;
  const match = await source.collection
    .fetchById?.(source, query.filter)
    .catch(returnServerError);
  // If the lookup is refused, the search still reaches the element.
  return match instanceof ServerError ? undefined : match;
}

async function appendPart<Element extends CollectionElement>(
  source: ElementSource<Element>,
  listing: ElementListing<Element>,
): Promise<ElementListing<Element>> {
  const { collection } = source;
  const { query, visibleCount, elements } = listing;
  const missingCount = Math.max(1, visibleCount - elements.length);
  const [exactMatch, page] = await Promise.all([
    fetchExactMatch(source, listing),
    collection.fetchPage(source, {
      ...query,
      cursor: listing.nextCursor ?? undefined,
      count: query.filter === '' ? missingCount : MAX_PART_ROW_COUNT,
      isLargeReadAllowed: listing.largeReadByteCount !== undefined,
    }),
  ]);
  const base = exactMatch
    ? { ...listing, elements: [exactMatch], mayHaveExpiries: true }
    : listing;
  return appendPage(collection, base, page);
}

function countCopiedBytes({ elements }: ElementListing<CollectionElement>) {
  return elements
    .map(({ excerpt }) => (excerpt?.digest ? excerpt.byteCount : 0))
    .filter((byteCount) => byteCount > MAX_READ_BYTE_COUNT)
    .reduce((sum, byteCount) => sum + byteCount, 0);
}

/** Reads parts until the visible pages are full or a limit of one load is reached, but at least `minScannedCount` elements. */
export async function fillListing<Element extends CollectionElement>(
  source: ElementSource<Element>,
  initial: ElementListing<Element>,
  minScannedCount = 0,
): Promise<ElementListing<Element>> {
  const deadline = Date.now() + LOAD_DURATION_MS;
  const copyByteLimit = countCopiedBytes(initial) + LOAD_COPY_BYTE_LIMIT;
  let listing = initial;
  // Unlike `scannedCount`, this keeps growing when a list restarts.
  let readCount = 0;
  const isWithinLimits = () =>
    Date.now() < deadline && countCopiedBytes(listing) < copyByteLimit;

  while (
    canFillListing(listing) &&
    (readCount < minScannedCount || isWithinLimits())
  ) {
    const previous = listing;
    listing = await appendPart(source, previous);
    readCount += Math.max(
      1,
      Math.abs(listing.scannedCount - previous.scannedCount),
    );
    if (listing.elements.length > previous.elements.length) {
      source.onProgress?.(listing);
    }
  }
  return listing;
}

/** Loads the first page of `query`, or the one at `startCursor`. */
export function queryListing<Element extends CollectionElement>(
  source: ElementSource<Element>,
  query: ElementQuery,
  startCursor?: PageCursor,
): Promise<ElementListing<Element>> {
  return fillListing(source, createEmptyListing(query, startCursor));
}

/** Loads again as far as `listing` reached, so that the results and the scroll position hold. */
export function reloadListing<Element extends CollectionElement>(
  source: ElementSource<Element>,
  { query, startCursor, visibleCount, scannedCount }: ElementListing<Element>,
): Promise<ElementListing<Element>> {
  return fillListing(
    { ...source, onProgress: undefined },
    { ...createEmptyListing<Element>(query, startCursor), visibleCount },
    scannedCount,
  );
}

/** Shows one more page, or the one large part that the user has asked for. */
export async function extendListing<Element extends CollectionElement>(
  source: ElementSource<Element>,
  listing: ElementListing<Element>,
): Promise<ElementListing<Element>> {
  const { query, elements, nextCursor, largeReadByteCount } = listing;
  const extended =
    nextCursor && isListingFull(listing)
      ? {
          ...createEmptyListing<Element>(query, nextCursor),
          largeReadByteCount,
        }
      : {
          ...listing,
          visibleCount:
            Math.min(listing.visibleCount, elements.length) + PAGE_SIZE,
        };
  return fillListing(
    source,
    largeReadByteCount === undefined
      ? extended
      : await appendPart(source, extended),
  );
}
