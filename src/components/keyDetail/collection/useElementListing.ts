import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useJobSlot } from '../../../hooks/useJobSlot';
import { useSession } from '../../../hooks/useSession';
import type { ByteString } from '../../../lib/bytes/byteString';
import { type ErrorInfo, toErrorInfo } from '../../../lib/errors';
import { createKeySource } from '../../../lib/keys/ValueReader';
import {
  type Collection,
  type CollectionElement,
  type ElementPage,
  type ElementQuery,
  PAGE_SIZE,
  type PageCursor,
} from '../../../lib/values/Collection';
import {
  canFillListing,
  createListing,
  DEFAULT_QUERY,
  type ElementListing,
  type ElementSource,
  extendListing,
  fillListing,
  queryListing,
  reloadListing,
  replaceElement,
} from '../../../lib/values/elementListing';

interface ListingState<Element> {
  /** Undefined while the first part is all there is to show. */
  loaded?: ElementListing<Element>;
  isPending?: boolean;
  error?: ErrorInfo;
}

/**
 * The elements for `query`, which must be memoized. A new `firstPage` means
 * that the key was refreshed, so whatever else is loaded loads again.
 */
export function useElementListing<Element extends CollectionElement>(
  collection: Collection<Element>,
  key: ByteString,
  firstPage: ElementPage<Element>,
  query: ElementQuery,
) {
  const session = useSession();
  const firstListing = useMemo(
    () => createListing(collection, firstPage),
    [collection, firstPage],
  );
  const [state, setState] = useState<ListingState<Element>>({});
  const loaded = state.loaded?.query === query ? state.loaded : undefined;
  const listing =
    loaded ?? (query === DEFAULT_QUERY ? firstListing : undefined);
  const loadSlot = useJobSlot();

  const loadListing = async (
    fetchListing: (
      source: ElementSource<Element>,
    ) => Promise<ElementListing<Element>>,
  ) => {
    const signal = loadSlot.start();
    const updateState = (changes: ListingState<Element>) => {
      if (signal.aborted) return;
      setState((current) => ({ loaded: current.loaded, ...changes }));
    };
    updateState({ isPending: true });
    await fetchListing({
      ...createKeySource(session, key, session.createReader(signal)),
      collection,
      onProgress: (result) => updateState({ loaded: result, isPending: true }),
    }).then(
      (result) => updateState({ loaded: result }),
      (error: unknown) => updateState({ error: toErrorInfo(error) }),
    );
  };
  const restartListing = () =>
    loadListing((source) => queryListing(source, query));

  const reloadElements = async () => {
    const isFirstPage =
      query === DEFAULT_QUERY &&
      listing?.visibleCount === PAGE_SIZE &&
      !listing.startCursor;
    if (isFirstPage && !canFillListing(firstListing)) {
      loadSlot.abort();
      setState({});
    } else if (loaded) {
      await loadListing((source) => reloadListing(source, loaded));
    } else if (isFirstPage) {
      await loadListing((source) => fillListing(source, firstListing));
    } else {
      await restartListing();
    }
  };

  const isPending = state.isPending ?? false;
  const requested = useRef<{ firstListing: unknown; query: unknown }>(
    undefined,
  );
  const reloadIfOutdated = useEffectEvent(() => {
    // A refresh waits for a pending search, which auto-refresh would otherwise cancel forever.
    const isOutdated =
      requested.current?.query !== query ||
      (requested.current.firstListing !== firstListing && !isPending);
    if (!isOutdated) return;
    requested.current = { firstListing, query };
    void reloadElements();
  });
  useEffect(() => reloadIfOutdated(), [firstListing, query, isPending]);

  const showWrite = useCallback(
    (id: ByteString, after: Element | undefined) => {
      // A load that started before the write would bring the old element back.
      loadSlot.abort();
      setState((current) => {
        const base = current.loaded ?? firstListing;
        return { loaded: replaceElement(base, id, after) };
      });
    },
    [firstListing, loadSlot],
  );

  return {
    /** Undefined until the first elements for `query` arrive. */
    listing,
    isPending,
    error: state.error,
    reloadElements,
    restartListing,
    jumpTo: (cursor: PageCursor) =>
      loadListing((source) => queryListing(source, query, cursor)),
    loadMore: () =>
      listing && loadListing((source) => extendListing(source, listing)),
    /** Shows the app's own write until the refresh that follows it has ended. */
    showWrite,
  };
}
