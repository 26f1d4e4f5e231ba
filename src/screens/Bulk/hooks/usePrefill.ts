import { useEffect } from 'react';
import { useAppDispatch, useAppStore } from '../../../hooks/useAppStore';
import type { ScreenProps } from '../../../routes';
import { changeBulkPattern } from '../../../store/bulkCountThunks';
import { bulkDraftChanged } from '../../../store/bulkSlice';
import { useReplaceCommands } from './useReplaceCommands';

/** Moves the route's params into the form, and clears them so that a remount does not repeat it. */
export function usePrefill({ route, navigation }: ScreenProps<'Bulk'>): void {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const replaceCommands = useReplaceCommands();
  const { pattern, commands } = route.params ?? {};

  useEffect(() => {
    if (pattern !== undefined) {
      dispatch(changeBulkPattern(pattern));
      if (store.getState().bulk.tab === 'batch') {
        dispatch(bulkDraftChanged({ tab: 'delete' }));
      }
    } else if (commands !== undefined) {
      replaceCommands(commands);
      dispatch(bulkDraftChanged({ tab: 'batch' }));
    } else {
      return;
    }
    navigation.setParams({ pattern: undefined, commands: undefined });
  }, [commands, dispatch, navigation, pattern, replaceCommands, store]);
}
