import { useEffect, useMemo, useState } from 'react';
import type { KeySummaryCache } from '../../../lib/browser/KeySummaryCache';
import { type SortOrder, sortNames } from '../../../lib/browser/sortNames';
import type { ByteString } from '../../../lib/bytes/byteString';

/** Sorts again once the sizes and TTLs that the order needs have been fetched, and not as they change afterwards. */
export function useSortedNames(
  names: readonly ByteString[],
  order: SortOrder,
  summaries: KeySummaryCache,
): readonly ByteString[] {
  const [fetched, setFetched] = useState<{
    names: readonly ByteString[];
    order: SortOrder;
    sortedNames: readonly ByteString[];
  }>();

  useEffect(() => {
    if (order !== 'size' && order !== 'ttl') return;
    const controller = new AbortController();
    void summaries.loadStale(names, controller.signal).then(() => {
      if (controller.signal.aborted) return;
      const sortedNames = sortNames(names, order, summaries);
      setFetched({ names, order, sortedNames });
    });
    return () => controller.abort();
  }, [names, order, summaries]);

  const provisionalNames = useMemo(
    () => sortNames(names, order, summaries),
    [names, order, summaries],
  );
  return fetched?.names === names && fetched.order === order
    ? fetched.sortedNames
    : provisionalNames;
}
