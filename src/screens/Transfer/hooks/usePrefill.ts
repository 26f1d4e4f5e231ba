import { useEffect } from 'react';
import { useAppDispatch, useAppStore } from '../../../hooks/useAppStore';
import type { ScreenProps } from '../../../routes';
import { transferDraftChanged } from '../../../store/transferSlice';
import { changeTransferSource } from '../../../store/transferThunks';

/** Moves the route's keys into the form, and clears the params so that a remount does not repeat it. */
export function usePrefill({ route, navigation }: ScreenProps<'Transfer'>) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { pattern, rules, keys } = route.params ?? {};

  useEffect(() => {
    if (pattern === undefined && keys === undefined) return;
    dispatch(changeTransferSource({ patternText: pattern ?? '', rules, keys }));
    if (store.getState().transfer.tab === 'import') {
      dispatch(transferDraftChanged({ tab: 'copy' }));
    }
    navigation.setParams({
      pattern: undefined,
      rules: undefined,
      keys: undefined,
    });
  }, [dispatch, keys, navigation, pattern, rules, store]);
}
