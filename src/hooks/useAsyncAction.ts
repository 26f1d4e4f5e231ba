import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { type ErrorInfo, toErrorInfo } from '../lib/errors';

/** `run` is stable, never rejects, and does nothing while an earlier run is pending. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ErrorInfo>();
  // State would let two presses within one frame through.
  const isPendingRef = useRef(false);
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const run = useCallback(async (...args: Args) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await actionRef.current(...args);
    } catch (thrown) {
      setError(toErrorInfo(thrown));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }, []);

  const clearError = useCallback(() => setError(undefined), []);

  return { run, isPending, error, clearError };
}
