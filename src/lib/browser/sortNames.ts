import type { ByteString } from '../bytes/byteString';
import type { KeySummary } from './KeySummary';

/** More keys stay in scan order, since sorting them would block the UI. */
export const MAX_SORTED_KEY_COUNT = 10_000;
/** Names that are equal this far keep their order. */
const COMPARED_BYTE_COUNT = 1024;
/** Enough for any 64-bit integer. */
const PADDED_DIGIT_COUNT = 20;

export const SORT_ORDERS = ['scan', 'name', 'size', 'ttl'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

function sortByRank<Item, Rank extends string | number>(
  items: readonly Item[],
  getRank: (item: Item) => Rank,
): Item[] {
  return items
    .map((item) => ({ item, rank: getRank(item) }))
    .sort(({ rank: first }, { rank: second }) =>
      first < second ? -1 : Number(first > second),
    )
    .map(({ item }) => item);
}

/** Numbers compare by value, so `user:2` precedes `user:10`. */
export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => ByteString,
): Item[] {
  return sortByRank(items, (item) =>
    getName(item)
      .slice(0, COMPARED_BYTE_COUNT)
      .replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0')),
  );
}

/** The largest key comes first, or the one that expires soonest. Keys without that figure come last. */
export function sortNames(
  names: readonly ByteString[],
  order: SortOrder,
  summaries: { get: (name: ByteString) => KeySummary | undefined },
): readonly ByteString[] {
  switch (order) {
    case 'scan':
      return names;
    case 'name':
      return sortByName(names, (name) => name);
    case 'size':
      return sortByRank(
        names,
        (name) => -(summaries.get(name)?.byteCount ?? -1),
      );
    case 'ttl':
      return sortByRank(
        names,
        (name) => summaries.get(name)?.expiresAt ?? Infinity,
      );
  }
}
