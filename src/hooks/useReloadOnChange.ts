import { useEffect, useRef } from 'react';

/** Calls `reload` whenever `trigger` is replaced, so that one read follows another's refreshes. */
export function useReloadOnChange(
  trigger: unknown,
  reload: () => Promise<void>,
): void {
  const lastTrigger = useRef(trigger);
  useEffect(() => {
    if (lastTrigger.current === trigger) return;
    lastTrigger.current = trigger;
    void reload();
  }, [trigger, reload]);
}
