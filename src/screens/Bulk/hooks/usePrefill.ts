import { useEffect } from 'react';
import { useAppDispatch, useAppStore } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../routes';
import { changeBulkPattern, startCount } from '../../../store/bulkCountThunks';
import { bulkDraftChanged } from '../../../store/bulkSlice';
import { useReplaceCommands } from './useReplaceCommands';

/** Moves the route's params into the form, and clears them so that a remount does not repeat it. */
export function usePrefill({ route, navigation }: ScreenProps<'Bulk'>): void {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const workspace = useWorkspace();
  const replaceCommands = useReplaceCommands();
  const { pattern, rules, tab, commands } = route.params ?? {};

  useEffect(() => {
    if (pattern !== undefined) {
      dispatch(changeBulkPattern(pattern, rules));
      if (tab) {
        dispatch(bulkDraftChanged({ tab }));
        void dispatch(startCount(workspace));
      } else if (store.getState().bulk.tab === 'batch') {
        dispatch(bulkDraftChanged({ tab: 'delete' }));
      }
    } else if (commands !== undefined) {
      replaceCommands(commands);
      dispatch(bulkDraftChanged({ tab: 'batch' }));
    } else {
      return;
    }
    navigation.setParams({
      pattern: undefined,
      rules: undefined,
      tab: undefined,
      commands: undefined,
    });
  }, [
    commands,
    dispatch,
    navigation,
    pattern,
    replaceCommands,
    rules,
    store,
    tab,
    workspace,
  ]);
}
