import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useSession } from '../../../hooks/useSession';
import {
  type ValueQuery,
  ValueSearch,
} from '../../../lib/valueSearch/ValueSearch';

/** A search stops when another starts or the screen closes. */
export function useValueSearch() {
  const session = useSession();
  const [search, setSearch] = useState<ValueSearch>();
  useEffect(() => () => search?.stop(), [search]);

  const subscribe = useCallback(
    (listener: () => void) =>
      search?.stateChanges.subscribe(listener) ?? (() => undefined),
    [search],
  );
  const state = useSyncExternalStore(subscribe, () => search?.state);

  const startSearch = (query: ValueQuery) => {
    const newSearch = new ValueSearch(session, query);
    setSearch(newSearch);
    void newSearch.start();
  };
  return { search, state, startSearch };
}
