import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { openSession, reconnectSession } from '../../store/sessionThunks';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenSection } from '../../hooks/useOpenSection';
import { useDraftRegistry } from '../../hooks/useUnsavedChanges';
import { useConfirmDiscard } from '../ui/sheets/useConfirmDiscard';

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
