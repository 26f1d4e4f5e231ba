import { useContext, useSyncExternalStore } from 'react';
import { IsSectionHiddenContext } from '../contexts/SectionContext';
import { getRemainingSeconds } from '../lib/keys/ttl';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let nowMs = Date.now();

function publishTime() {
  nowMs = Date.now();
  for (const listener of listeners) listener();
}

function subscribeToClock(listener: () => void) {
  if (listeners.size === 0) timer = setInterval(publishTime, TICK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

const skipSubscription = () => () => {};

function getTime() {
  // The time goes stale while the timer is stopped or the app is suspended.
  if (Date.now() - nowMs > TICK_INTERVAL_MS) nowMs = Date.now();
  return nowMs;
}

function useClock<Value>(getValue: () => Value): Value {
  const isHidden = useContext(IsSectionHiddenContext);
  return useSyncExternalStore(
    isHidden ? skipSubscription : subscribeToClock,
    getValue,
  );
}

/**
 * The time in milliseconds, up to a second old. One timer serves every
 * caller, so that all countdowns change in the same render.
 */
export function useNow(): number {
  return useClock(getTime);
}

/** The whole seconds until `expiresAt`. */
export function useRemainingSeconds(expiresAt: number): number {
  // The last tick can precede the read of a TTL, which would show more than that TTL.
  return getRemainingSeconds(expiresAt, Math.max(useNow(), Date.now()));
}

/** True once `timeMs` has passed. Unlike `useNow`, it renders only when that changes. */
export function useIsPast(timeMs: number): boolean {
  return useClock(() => getTime() >= timeMs);
}
