import { asBytes, type ByteString } from '../bytes/byteString';
import { createId } from '../createId';
import type { Command } from '../resp/encodeCommands';
import {
  expectBytesArray,
  expectNumber,
  expectOptionalBytes,
} from '../resp/reply';
import {
  type Collection,
  type CollectionElement,
  type EditPlan,
  PAGE_SIZE,
} from './Collection';
import { getIndexRange, getNextIndexCursor } from './collectionCommands';
import {
  createElementChangedError,
  ElementConflictError,
} from './elementErrors';

/** Up to `PAGE_SIZE` consecutive values that one command read. */
interface ListRange {
  start: number;
  values: ByteString[];
  listLength: number;
}

export interface ListElement extends CollectionElement {
  index: number;
  value: ByteString;
  /** An index identifies an element only while its neighbors are unchanged. */
  range: ListRange;
}

function toElements(range: ListRange): ListElement[] {
  return range.values.map((value, offset) => {
    const index = range.start + offset;
    return { id: asBytes(String(index)), index, value, range };
  });
}

function findOnlyMatch(
  range: ListRange,
  value: ByteString,
): ListElement | undefined {
  const matches = toElements(range).filter((other) => other.value === value);
  return matches.length === 1 ? matches[0] : undefined;
}

/** Compares the whole range, because a shift can put a duplicate at the same index. */
function checkUnchanged(expectedElement: ListElement, range: ListRange): void {
  const changedOffsets = expectedElement.range.values.flatMap(
    (value, offset) => (value === range.values[offset] ? [] : [offset]),
  );
  if (changedOffsets.length === 0) return;

  const seenOffset = expectedElement.index - range.start;
  const current = toElements(range)[seenOffset];
  const isOnlyChange =
    changedOffsets.every((offset) => offset === seenOffset) &&
    range.listLength === expectedElement.range.listLength;
  if (current && isOnlyChange) throw createElementChangedError(current);

  const moved =
    findOnlyMatch(expectedElement.range, expectedElement.value) &&
    findOnlyMatch(range, expectedElement.value);
  throw moved
    ? new ElementConflictError('collections.elementMoved', moved, {
        index: moved.index,
      })
    : new ElementConflictError('collections.listChanged');
}

function planIndexedWrites(
  key: ByteString,
  expectedElement: ListElement,
  writes: Command[],
): EditPlan {
  const { start } = expectedElement.range;
  return {
    isByIndex: true,
    reads: [
      ['LLEN', key],
      ['LRANGE', key, start, start + PAGE_SIZE - 1],
    ],
    planWrites: ([lengthReply, rangeReply]) => {
      checkUnchanged(expectedElement, {
        start,
        values: expectBytesArray(rangeReply),
        listLength: expectNumber(lengthReply),
      });
      return writes;
    },
  };
}

/** LREM and LINSERT address a value, so a unique one stands in for the index. */
function createMarker(): string {
  return `keyloupe-marker-${createId()}`;
}

export const LIST: Collection<ListElement> = {
  type: 'list',
  isFilteredByServer: false,
  listContents: ({ value }) => [value],

  listPageCommands: (key, request) => {
    const { start, stop } = getIndexRange(request);
    return [
      ['LLEN', key],
      ['LRANGE', key, start, stop],
    ];
  },

  parsePage: ([lengthReply, rangeReply], request) => {
    const listLength = expectNumber(lengthReply);
    const values = expectBytesArray(rangeReply);
    const elements: ListElement[] = [];
    for (let offset = 0; offset < values.length; offset += PAGE_SIZE) {
      elements.push(
        ...toElements({
          start: getIndexRange(request).start + offset,
          values: values.slice(offset, offset + PAGE_SIZE),
          listLength,
        }),
      );
    }
    return {
      elements,
      nextCursor: getNextIndexCursor(request, listLength),
      totalCount: listLength,
    };
  },

  planInsert: (key, { value, listEnd }) => ({
    reads: [],
    planWrites: () => [[listEnd === 'left' ? 'LPUSH' : 'RPUSH', key, value]],
  }),

  planUpdate: (key, expectedElement, { value }) =>
    planIndexedWrites(key, expectedElement, [
      ['LSET', key, expectedElement.index, value],
    ]),

  planRemove: (key, expectedElement) => {
    const marker = createMarker();
    return planIndexedWrites(key, expectedElement, [
      ['LSET', key, expectedElement.index, marker],
      ['LREM', key, 1, marker],
    ]);
  },

  planRestore: (key, { index, value }) => ({
    isByIndex: true,
    reads: [['LINDEX', key, index]],
    planWrites: ([successorReply]) => {
      const successor = expectOptionalBytes(successorReply);
      if (successor === null) return [['RPUSH', key, value]];
      const marker = createMarker();
      return [
        ['LSET', key, index, marker],
        ['LINSERT', key, 'AFTER', marker, successor],
        ['LSET', key, index, value],
      ];
    },
  }),
};
