import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type ErrorInfo, toErrorInfo } from '../../../lib/errors';
import type {
  CollectionElement,
  ElementPage,
  ElementQuery,
} from '../../../lib/values/Collection';
import {
  createListing,
  DEFAULT_QUERY,
  type ElementListing,
  type ElementSource,
  extendListing,
  queryListing,
  reloadListing,
} from '../../../lib/values/elementListing';

interface ListingState<Element> {
  /** Undefined while the first page is all there is to show. */
  loaded?: ElementListing<Element>;
  isPending?: boolean;
  error?: ErrorInfo;
}

/**
 * The elements for `query`, which must be memoized. A new `firstPage` means
 * that the key was refreshed, so whatever else is loaded loads again.
 */
export function useElementListing<Element extends CollectionElement>(
  source: ElementSource<Element>,
  firstPage: ElementPage<Element>,
  query: ElementQuery,
) {
  const firstListing = useMemo(
    () => createListing(source.collection, firstPage),
    [source.collection, firstPage],
  );
  const [state, setState] = useState<ListingState<Element>>({});
  const latestRequest = useRef<Promise<ElementListing<Element>>>(undefined);

  const trackRequest = useCallback(
    async (request: Promise<ElementListing<Element>>) => {
      latestRequest.current = request;
      setState(({ loaded }) => ({ loaded, isPending: true }));
      const result = await request.then(
        (loaded) => ({ loaded }),
        (error: unknown) => ({ error: toErrorInfo(error) }),
      );
      if (latestRequest.current !== request) return;
      setState(({ loaded }) => ({ loaded, ...result }));
    },
    [],
  );

  const reload = async () => {
    if (state.loaded?.query === query) {
      await trackRequest(reloadListing(source, state.loaded));
    } else if (query !== DEFAULT_QUERY) {
      await trackRequest(queryListing(source, firstListing, query));
    } else {
      latestRequest.current = undefined;
      setState({});
    }
  };

  const isPending = state.isPending ?? false;
  const requested = useRef({ firstListing, query });
  const reloadIfOutdated = useEffectEvent(() => {
    // A refresh waits for a pending search, which auto-refresh would otherwise cancel forever.
    const isOutdated =
      requested.current.query !== query ||
      (requested.current.firstListing !== firstListing && !isPending);
    if (!isOutdated) return;
    requested.current = { firstListing, query };
    void reload();
  });
  useEffect(() => reloadIfOutdated(), [firstListing, query, isPending]);

  const listing = [state.loaded, firstListing].find(
    (candidate) => candidate?.query === query,
  );
  return {
    /** Undefined until the first elements for `query` arrive. */
    listing,
    isPending,
    error: state.error,
    reload,
    restart: () => trackRequest(queryListing(source, firstListing, query)),
    loadMore: () => listing && trackRequest(extendListing(source, listing)),
  };
}
