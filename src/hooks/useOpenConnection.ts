import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { openSession, reconnectSession } from '../store/sessionThunks';
import { useAppStore } from './useAppStore';
import { useOpenSection } from './useOpenSection';
import { useConfirmDiscard, useDraftRegistry } from './useUnsavedChanges';

/** The returned function connects and shows Keys. The active connection keeps its session. */
export function useOpenConnection() {
  const navigation = useNavigation();
  const store = useAppStore();
  const drafts = useDraftRegistry();
  const confirmDiscard = useConfirmDiscard();
  const openSection = useOpenSection();

  return useCallback(
    async (connectionId: string) => {
      const { active, status, connectCount } = store.getState().session;
      if (active?.connectionId === connectionId && connectCount > 0) {
        if (status === 'error') void store.dispatch(reconnectSession());
        openSection('Keys');
        return;
      }
      if (!(await confirmDiscard())) return;
      void store.dispatch(openSession(connectionId));
      drafts.clear();
      navigation.dispatch(
        CommonActions.reset({ index: 0, routes: [{ name: 'Keys' }] }),
      );
    },
    [confirmDiscard, drafts, navigation, openSection, store],
  );
}
