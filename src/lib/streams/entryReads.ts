import type { KeySource } from '../keys/ValueReader';
import { PAGE_SIZE } from '../values/Collection';
import { DEFAULT_QUERY } from '../values/elementListing';
import { STREAM, type StreamEntry } from '../values/stream';
import type { EntryId } from './entryId';

/** A larger entry is followed as an excerpt, which keeps a reading at about 200 KB. */
const FOLLOWED_ENTRY_BYTE_LIMIT = 2048;
/** How many entries a follower starts with, and resumes with after falling behind. */
const NEWEST_ENTRY_COUNT = 20;

/** Null if the entry was deleted. A large one has only an `excerpt`. */
export async function fetchEntry(
  source: KeySource,
  id: EntryId,
): Promise<StreamEntry | null> {
  const { elements, largeReadByteCount } = await STREAM.fetchPage(source, {
    ...DEFAULT_QUERY,
    count: 1,
    cursor: { position: id },
  });
  if (largeReadByteCount !== undefined) {
    return { id, pairs: [], excerpt: { byteCount: largeReadByteCount } };
  }
  return elements.find((entry) => entry.id === id) ?? null;
}

export interface NewEntries {
  /** Newest first. */
  entries: StreamEntry[];
  /** False if these are the newest entries, and others lie between them and `afterId`. */
  isContinuous: boolean;
}

/** The entries after `afterId`, or the newest ones if it is undefined or more than a page behind. */
export async function fetchNewEntries(
  source: KeySource,
  afterId: EntryId | undefined,
): Promise<NewEntries> {
  const request = {
    ...DEFAULT_QUERY,
    wholeByteLimit: FOLLOWED_ENTRY_BYTE_LIMIT,
  };
  if (afterId !== undefined) {
    const { elements, nextCursor } = await STREAM.fetchPage(source, {
      ...request,
      isReversed: true,
      count: PAGE_SIZE,
      cursor: { position: `(${afterId}` },
    });
    if (nextCursor === null) {
      return { entries: elements.reverse(), isContinuous: true };
    }
  }
  const { elements } = await STREAM.fetchPage(source, {
    ...request,
    count: NEWEST_ENTRY_COUNT,
  });
  return { entries: elements, isContinuous: afterId === undefined };
}
