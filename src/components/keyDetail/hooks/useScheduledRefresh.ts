import { useEffect } from 'react';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { selectIsConnected } from '../../../store/selectors';

/** setTimeout fires at once if its delay exceeds this. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
/** Also keeps a key whose short TTL is renewed all the time from being polled hard. */
const MIN_EXPIRY_DELAY_MS = 1000;

interface RefreshSchedule {
  reload: () => Promise<void>;
  /** Null turns auto-refresh off. */
  intervalSeconds: number | null;
  expiresAt?: number | null;
  /** The interval restarts when this turns false, so requests never overlap. */
  isPaused: boolean;
}

/** Reloads on the auto-refresh interval and when the key expires, but only while visible. */
export function useScheduledRefresh({
  reload,
  intervalSeconds,
  expiresAt,
  isPaused,
}: RefreshSchedule) {
  const isVisible = useIsVisible();
  const isConnected = useAppSelector(selectIsConnected);
  const isActive = isVisible && isConnected && !isPaused;

  useEffect(() => {
    if (!isActive) return;
    const delayMs = Math.min(
      intervalSeconds === null ? Infinity : intervalSeconds * 1000,
      expiresAt
        ? Math.max(MIN_EXPIRY_DELAY_MS, expiresAt - Date.now())
        : Infinity,
    );
    if (delayMs > MAX_TIMER_DELAY_MS) return;
    const timer = setTimeout(() => void reload(), delayMs);
    return () => clearTimeout(timer);
  }, [isActive, intervalSeconds, expiresAt, reload]);
}
