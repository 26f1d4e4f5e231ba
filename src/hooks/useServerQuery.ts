import { useCallback, useEffect, useRef, useState } from 'react';
import { type ErrorInfo, toErrorInfo } from '../lib/errors';
import { useAppSelector } from './useAppStore';

type Load<Data> = () => Promise<Data>;

interface QueryState<Data> {
  /** The function that this state belongs to. */
  load: Load<Data>;
  data?: Data;
  error?: ErrorInfo;
  isPending: boolean;
}

/**
 * Calls `load` on mount, when it changes and after each reconnect; only the
 * latest call's result is used. A new `load` starts without data, while a
 * reload keeps the data, also if it fails. Memoize `load` with useCallback.
 */
export function useServerQuery<Data>(load: Load<Data>) {
  const connectCount = useAppSelector((state) => state.session.connectCount);
  const [state, setState] = useState<QueryState<Data>>({
    load,
    isPending: true,
  });
  const currentLoad = useRef(load);
  const latestRequestId = useRef(0);

  const reload = useCallback(async () => {
    // A caller may still hold the `reload` of an earlier `load`.
    if (currentLoad.current !== load) return;
    const requestId = ++latestRequestId.current;
    const update = (changes: Partial<QueryState<Data>>) => {
      if (requestId !== latestRequestId.current) return;
      setState((current) => ({ ...current, ...changes }));
    };
    setState((current) => ({
      load,
      data: current.load === load ? current.data : undefined,
      isPending: true,
    }));
    try {
      update({ data: await load(), isPending: false });
    } catch (thrown) {
      update({ error: toErrorInfo(thrown), isPending: false });
    }
  }, [load]);

  useEffect(() => {
    currentLoad.current = load;
    void reload();
  }, [load, reload, connectCount]);

  const { data, error, isPending }: QueryState<Data> =
    state.load === load ? state : { load, isPending: true };
  return {
    data,
    error,
    isLoading: isPending && data === undefined,
    isRefreshing: isPending && data !== undefined,
    reload,
  };
}
