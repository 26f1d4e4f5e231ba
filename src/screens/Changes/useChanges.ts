import { useCallback, useSyncExternalStore } from 'react';
import { useAppContext } from '../../contexts/AppContext';
import type { Change } from '../../lib/changes/Change';

/** Newest first. */
export function useChanges(): readonly Change[] {
  const { changeLog } = useAppContext().workspaces;
  const subscribeToUpdates = useCallback(
    (listener: () => void) => changeLog.updates.subscribe(listener),
    [changeLog],
  );
  return useSyncExternalStore(subscribeToUpdates, () => changeLog.list());
}
