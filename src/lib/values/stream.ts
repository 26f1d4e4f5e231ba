import type { ByteString } from '../bytes/byteString';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  expectNumber,
  type RespReply,
} from '../resp/reply';
import type { Collection, CollectionElement, FieldPair } from './Collection';
import { toFieldPairs } from './collectionCommands';
import { createElementMissingError } from './elementErrors';

export interface StreamEntry extends CollectionElement {
  pairs: FieldPair[];
}

/** 2001-09-09 to 2286-11-20, the times that have 13 digits in ms. */
const TIMESTAMP_ID = /^(\d{13})-/;

/** The creation time in ms, unless the producer chose an ID that is not a timestamp. */
export function getEntryTime(id: ByteString): number | undefined {
  const match = TIMESTAMP_ID.exec(id);
  return match ? Number(match[1]) : undefined;
}

function parseEntry(reply: RespReply): StreamEntry {
  const [id, fields] = expectArray(reply);
  return { id: expectBytes(id), pairs: toFieldPairs(expectBytesArray(fields)) };
}

/** Entries are immutable and IDs only grow, so there is no update and no restore. */
export const STREAM: Collection<StreamEntry> = {
  type: 'stream',
  isFilteredByServer: false,
  listContents: ({ id, pairs }) => [
    id,
    ...pairs.flatMap(({ field, value }) => [field, value]),
  ],

  // The entry after the page is the next cursor.
  listPageCommands: (key, { cursor = '+', count }) => [
    ['XLEN', key],
    ['XREVRANGE', key, cursor, '-', 'COUNT', count + 1],
  ],

  parsePage: ([countReply, rangeReply], { count }) => {
    const entries = expectArray(rangeReply).map(parseEntry);
    return {
      elements: entries.slice(0, count),
      nextCursor: entries[count]?.id ?? null,
      totalCount: expectNumber(countReply),
    };
  },

  planInsert: (key, { pairs }) => ({
    reads: [],
    planWrites: () => [
      [
        'XADD',
        key,
        '*',
        ...pairs.flatMap(({ field, value }) => [field, value]),
      ],
    ],
  }),

  planRemove: (key, { id }) => ({
    reads: [['XRANGE', key, id, id]],
    planWrites: ([reply]) => {
      if (expectArray(reply).length === 0) throw createElementMissingError();
      return [['XDEL', key, id]];
    },
  }),
};
