import { startTransition, useEffect, useState } from 'react';

/** Each store update restarts a transition, so one that runs during a scan might never end. */
const MAX_DELAY_MS = 500;

/**
 * Returns false at first and after each change of `resetKey`. It then turns
 * true in a transition, which React renders in slices, so that what the caller
 * mounts does not block the input that asked for it.
 */
export function useDeferredMount(resetKey?: string): boolean {
  const [mounted, setMounted] = useState<{ resetKey?: string }>();
  const isMounted = mounted !== undefined && mounted.resetKey === resetKey;

  useEffect(() => {
    if (isMounted) return;
    const mount = () => setMounted({ resetKey });
    startTransition(mount);
    const timer = setTimeout(mount, MAX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMounted, resetKey]);

  return isMounted;
}
