import { useEffect, useState } from 'react';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useIsPast } from '../../../hooks/useNow';
import { POLL_INTERVAL_MS } from '../../../lib/server/metricHistory';

const MAX_AGE_MS = 2 * POLL_INTERVAL_MS;
/** A screen that reappears gets this long to replace its reading, so that no notice flashes. */
const NOTICE_DELAY_MS = 1000;

/** `isStale` is true once the reading of `atMs` has missed a poll. `showsNotice` can follow later. */
export function useStaleness(atMs: number | undefined) {
  const isVisible = useIsVisible();
  const hasMissedPoll = useIsPast((atMs ?? Infinity) + MAX_AGE_MS);
  const [staleAtMs, setStaleAtMs] = useState<number>();
  useEffect(() => {
    if (!isVisible || atMs === undefined) return;
    const delayMs = Math.max(NOTICE_DELAY_MS, atMs + MAX_AGE_MS - Date.now());
    const timer = setTimeout(() => setStaleAtMs(atMs), delayMs);
    return () => clearTimeout(timer);
  }, [atMs, isVisible]);
  const showsNotice = atMs !== undefined && staleAtMs === atMs;
  return { isStale: hasMissedPoll || showsNotice, showsNotice };
}
