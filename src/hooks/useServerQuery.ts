import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { IsSectionHiddenContext } from '../contexts/SectionContext';
import { type ErrorInfo, isDenial, toErrorInfo } from '../lib/errors';
import type { ServerQuery } from '../store/queries/defineQuery';
import { useSession } from './useSession';

/** setTimeout fires at once if its delay exceeds this. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Returns the time from a finished read to the next, or null for none. */
export type GetPollDelay<Data> = (
  data: Data | undefined,
  hasFailed: boolean,
) => number | null;

/** Returns `data`, or while it is undefined, the last data of the same `params`. */
function useRetainedData<Data>(data: Data | undefined, params: unknown) {
  const paramsKey = JSON.stringify(params);
  const retained = useRef({ paramsKey, data });
  const isRetained =
    data === undefined && retained.current.paramsKey === paramsKey;
  const result = isRetained ? retained.current.data : data;
  useEffect(() => {
    retained.current = { paramsKey, data: result };
  });
  return result;
}

/**
 * The one read path: reads `query` from the screen's session, and again when a
 * write or a reconnect outdates it. A reload keeps the data, also if it fails.
 * A hidden section keeps its data and reads nothing until it is shown again.
 * Undefined `params` turn the query off. `getPollDelayMs` must be memoized, and
 * passed only while `useCanPoll` is true.
 */
export function useServerQuery<Params, Data>(
  { endpoint, isConstant, droppedReads }: ServerQuery<Params, Data>,
  params: NoInfer<Params> | undefined,
  getPollDelayMs?: GetPollDelay<Data>,
) {
  const session = useSession();
  const isPaused = useContext(IsSectionHiddenContext) && !isConstant;
  const pollingInterval = useCallback(
    (entry: { data?: Data; error?: unknown; status: string }) => {
      const hasFailed = entry.status === 'rejected';
      const delayMs = getPollDelayMs?.(entry.data, hasFailed);
      // Each repeat of a denied read would add to the server's ACL log.
      const isDenied = hasFailed && isDenial(toErrorInfo(entry.error));
      // An interval of 0 turns polling off.
      if (typeof delayMs !== 'number' || isDenied) return 0;
      return Math.min(Math.max(1, delayMs), MAX_TIMER_DELAY_MS);
    },
    [getPollDelayMs],
  );
  const {
    data: latestData,
    currentData,
    error,
    isFetching,
    isUninitialized,
    originalArgs,
    refetch,
  } = endpoint.useQuery(
    params === undefined || isPaused
      ? skipToken
      : { sessionId: session.id, params },
    {
      pollingInterval: getPollDelayMs && pollingInterval,
      refetchOnMountOrArgChange: !isConstant,
    },
  );
  const data = useRetainedData(currentData, params);
  const refresh = useCallback(async () => {
    if (!isUninitialized) await refetch();
  }, [isUninitialized, refetch]);
  const reload = useCallback(() => {
    droppedReads.allowRead(originalArgs);
    return refresh();
  }, [droppedReads, originalArgs, refresh]);

  return {
    data,
    /** While new `params` load, the data of the earlier ones. */
    latestData: data ?? latestData,
    // `defineQuery` turns every failure into an ErrorInfo.
    error: isFetching ? undefined : (error as ErrorInfo | undefined),
    isLoading: isFetching && data === undefined,
    isRefreshing: isFetching && data !== undefined,
    /** For a read that the app starts. Never rejects, and joins a read that is under way. */
    refresh,
    /** For a read that the user asks for. Unlike `refresh`, it repeats one that dropped the socket. */
    reload,
  };
}
