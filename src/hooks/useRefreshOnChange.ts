import { useEffect, useRef } from 'react';

/** Calls a query's `refresh` whenever `trigger` is replaced, so that one read follows another's refreshes. */
export function useRefreshOnChange(
  trigger: unknown,
  refresh: () => Promise<void>,
): void {
  const lastTrigger = useRef(trigger);
  useEffect(() => {
    if (lastTrigger.current === trigger) return;
    lastTrigger.current = trigger;
    void refresh();
  }, [trigger, refresh]);
}
