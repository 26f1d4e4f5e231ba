import { EMPTY_BYTES } from '../bytes/byteString';
import type { KeySource } from '../keys/ValueReader';
import type {
  Collection,
  CollectionElement,
  PageCursor,
} from '../values/Collection';
import { HASH } from '../values/hash';
import { LIST } from '../values/list/list';
import { MAX_PART_ROW_COUNT, PART_BYTE_LIMIT } from '../values/rows/Row';
import { SET } from '../values/set';
import { SORTED_SET } from '../values/sortedSet';
import { STREAM } from '../values/stream';
import type { ElementTexts } from './wholeReads';

export interface TextPage {
  elements: ElementTexts[];
  /** Null after the last page. */
  nextCursor: PageCursor | null;
  /** True if something was left on the server for its size. */
  isPartial: boolean;
}

type ReadPage = (source: KeySource, cursor?: PageCursor) => Promise<TextPage>;

function createPageReader<Element extends CollectionElement>({
  fetchPage,
  listContents,
}: Collection<Element>): ReadPage {
  return async (source, cursor) => {
    const { elements, nextCursor, largeReadByteCount } = await fetchPage(
      source,
      {
        cursor,
        count: MAX_PART_ROW_COUNT,
        wholeByteLimit: PART_BYTE_LIMIT,
        filter: EMPTY_BYTES,
        isReversed: false,
      },
    );
    const isRefused = largeReadByteCount !== undefined;
    return {
      elements: elements.map(listContents),
      nextCursor: isRefused ? null : nextCursor,
      isPartial: isRefused || elements.some(({ excerpt }) => excerpt),
    };
  };
}

/** By the name that TYPE returns. */
export const PAGE_READERS = new Map([
  ['hash', createPageReader(HASH)],
  ['list', createPageReader(LIST)],
  ['set', createPageReader(SET)],
  ['zset', createPageReader(SORTED_SET)],
  ['stream', createPageReader(STREAM)],
]);
