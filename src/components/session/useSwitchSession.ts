import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenSection } from '../../hooks/useOpenSection';
import { useDraftRegistry } from '../../hooks/useUnsavedChanges';
import type { SectionName } from '../../routes';
import { selectConnection } from '../../store/selectors';
import {
  closeSession,
  openSession,
  reconnectSession,
  switchDatabase,
} from '../../store/sessionThunks';
import { useConfirmSessionEnd } from '../connections/useConfirmSessionEnd';

/**
 * The ways to leave the active session. Each asks first if work would stop or a
 * draft would be lost, and resolves with false if the user stays.
 */
export function useSwitchSession() {
  const { t } = useTranslation('shell');
  const store = useAppStore();
  const drafts = useDraftRegistry();
  const confirmSessionEnd = useConfirmSessionEnd();
  const openSection = useOpenSection();

  const confirmSwitch = (name: string, keepsSubscriptions = false) =>
    confirmSessionEnd({
      title: t('switcher.confirmTitle', { name }),
      confirmLabel: t('switcher.confirm'),
      keepsSubscriptions,
    });

  const leaveScreens = (sectionName?: SectionName) => {
    drafts.clear();
    openSection(sectionName);
  };

  /** Stays in the section unless another is named. The active connection keeps its session. */
  const openConnection = async (id: string, sectionName?: SectionName) => {
    const state = store.getState();
    const { active, status, connectCount } = state.session;
    if (active?.connectionId === id && connectCount > 0) {
      if (status === 'error') void store.dispatch(reconnectSession());
      openSection(sectionName);
      return true;
    }
    const connection = selectConnection(state, id);
    if (!connection || !(await confirmSwitch(connection.name))) return false;
    void store.dispatch(openSession(id));
    leaveScreens(sectionName);
    return true;
  };

  const openDatabase = async (dbIndex: number) => {
    if (dbIndex === store.getState().session.active?.dbIndex) return false;
    const name = t('database.name', { dbIndex });
    if (!(await confirmSwitch(name, true))) return false;
    void store.dispatch(switchDatabase(dbIndex));
    leaveScreens();
    return true;
  };

  const disconnect = async () => {
    const isConfirmed = await confirmSessionEnd({
      title: t('switcher.disconnectTitle'),
      confirmLabel: t('switcher.disconnect'),
    });
    if (!isConfirmed) return false;
    store.dispatch(closeSession());
    leaveScreens('Connections');
    return true;
  };

  return { openConnection, openDatabase, disconnect };
}
