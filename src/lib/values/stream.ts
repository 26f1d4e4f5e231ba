import { asBytes, type ByteString, EMPTY_BYTES } from '../bytes/byteString';
import { runCommand } from '../resp/CommandRunner';
import { expectArray, expectBytes } from '../resp/reply';
import type {
  Collection,
  CollectionElement,
  EditPlan,
  FieldPair,
} from './Collection';
import { createElementMissingError } from './elementErrors';
import { createPageFetcher } from './rowPages';
import { parseStreamEntry, splitPairs } from './rows/plainRead';
import { countBytes, type Row, WHOLE_ROW_BYTE_LIMIT } from './rows/Row';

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

function toEntry({ values, excerpt }: Row): StreamEntry {
  const [id = EMPTY_BYTES, ...fields] = values;
  const pairs = splitPairs(fields).map(([field, value]) => ({ field, value }));
  return { id, pairs, excerpt };
}

function flattenPairs({ pairs }: StreamEntry): ByteString[] {
  return pairs.flatMap(({ field, value }) => [field, value]);
}

function planAppend(
  key: ByteString,
  entry: StreamEntry,
): EditPlan<StreamEntry> {
  return {
    reads: [],
    planWrites: () => [['XADD', key, '*', ...flattenPairs(entry)]],
    getChange: (replies) => ({
      after: replies && { ...entry, id: expectBytes(replies[0]) },
    }),
  };
}

/** An ID is never reused, so XDEL is safe without a check. A large entry gets none, since that would read it. */
function planRemoval(
  key: ByteString,
  entry: StreamEntry,
): EditPlan<StreamEntry> {
  const isLarge =
    entry.excerpt !== undefined ||
    countBytes(flattenPairs(entry)) > WHOLE_ROW_BYTE_LIMIT;
  return {
    reads: isLarge ? [] : [['XRANGE', key, entry.id, entry.id]],
    planWrites([reply]) {
      if (!isLarge && expectArray(reply).length === 0) {
        throw createElementMissingError();
      }
      return [['XDEL', key, entry.id]];
    },
  };
}

const fetchEntries = createPageFetcher('stream', toEntry);

/** A cursor's `position` is any start that XREVRANGE accepts, or XRANGE if the query is reversed. */
export const STREAM: Collection<StreamEntry> = {
  type: 'stream',
  isImmutable: true,
  listContents: (entry) => [entry.id, ...flattenPairs(entry)],
  describeElement: ({ id, pairs }) => ({
    name: id,
    value: asBytes(
      pairs.map(({ field, value }) => `${field}: ${value}`).join('\n'),
    ),
  }),
  createElement: ({ pairs }) => ({ id: asBytes('*'), pairs }),

  async fetchPage(source, request) {
    if (request.filter !== '') return fetchEntries(source, request);
    // One more entry shows whether the page is the last.
    const { count } = request;
    const page = await fetchEntries(source, { ...request, count: count + 1 });
    const lastEntry = page.elements[count - 1];
    if (!lastEntry || page.elements.length <= count) return page;
    return {
      ...page,
      elements: page.elements.slice(0, count),
      nextCursor: { ...page.nextCursor, position: `(${lastEntry.id}` },
    };
  },

  async fetchWhole({ executor, key }, { id }) {
    const [entry] = expectArray(
      await runCommand(executor.forKey(key), ['XRANGE', key, id, id]),
    );
    if (!entry) throw createElementMissingError();
    return toEntry({ values: parseStreamEntry(entry) });
  },

  planChange: ({ key }, { before, after }) =>
    before ? planRemoval(key, before) : planAppend(key, after),
};
