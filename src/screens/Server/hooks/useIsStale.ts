import { useEffect, useState } from 'react';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { POLL_INTERVAL_MS } from '../../../lib/server/metricHistory';

const MAX_AGE_MS = 2 * POLL_INTERVAL_MS;
/** A screen that reappears gets this long to replace its reading, so that no notice flashes. */
const GRACE_MS = 1000;

/** True once the reading of `atMs` has missed a poll. */
export function useIsStale(atMs: number | undefined): boolean {
  const isVisible = useIsVisible();
  const [staleAtMs, setStaleAtMs] = useState<number>();
  useEffect(() => {
    if (!isVisible || atMs === undefined) return;
    const delayMs = Math.max(GRACE_MS, atMs + MAX_AGE_MS - Date.now());
    const timer = setTimeout(() => setStaleAtMs(atMs), delayMs);
    return () => clearTimeout(timer);
  }, [atMs, isVisible]);
  return atMs !== undefined && staleAtMs === atMs;
}
