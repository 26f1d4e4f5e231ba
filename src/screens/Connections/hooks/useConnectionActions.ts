import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import {
  type MenuOption,
  markBold,
  showErrorToast,
  showToast,
  useConfirm,
  useMenu,
} from '../../../components/ui';
import { useAppDispatch, useAppStore } from '../../../hooks/useAppStore';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { useSwitchSession } from '../../../components/session/useSwitchSession';
import { useConfirmSessionEnd } from '../../../components/connections/useConfirmSessionEnd';
import type { Connection } from '../../../lib/connection/Connection';
import { formatConnectionAddress } from '../../../lib/connectionList/address';
import {
  deleteConnection,
  duplicateConnection,
} from '../../../store/connectionThunks';

export type ActionName = 'edit' | 'duplicate' | 'delete';
export type ConnectionActions = ReturnType<typeof useConnectionActions>;

/** What a row offers by tap, swipe, long press and accessibility action. */
export function useConnectionActions() {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const confirmSessionEnd = useConfirmSessionEnd();
  const showMenu = useMenu();
  const { openConnection } = useSwitchSession();
  const openSection = useOpenSection();

  const options = [
    { value: 'edit', label: t('actions.edit'), icon: Pencil },
    { value: 'duplicate', label: t('actions.duplicate'), icon: Copy },
    {
      value: 'delete',
      label: t('actions.delete'),
      icon: Trash,
      isDestructive: true,
    },
  ] satisfies MenuOption<ActionName>[];

  const handlers: Record<ActionName, (connection: Connection) => unknown> = {
    edit: ({ id }) =>
      navigation.navigate('ConnectionEditor', { connectionId: id }),
    duplicate: async (connection) => {
      const copyName = t('actions.copyName', { name: connection.name });
      const name = await dispatch(duplicateConnection(connection, copyName));
      showToast({ message: t('actions.duplicated', { name }) });
    },
    delete: async (connection) => {
      const { id, name } = connection;
      const isConfirmed = await confirm({
        title: t('actions.deleteTitle', { name }),
        message: t('actions.deleteMessage', {
          address: markBold(formatConnectionAddress(connection)),
        }),
        confirmLabel: t('actions.delete'),
        icon: Trash,
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const isActive = store.getState().session.active?.connectionId === id;
      const question = {
        title: t('actions.disconnectTitle', { name }),
        confirmLabel: t('actions.delete'),
      };
      if (isActive && !(await confirmSessionEnd(question))) return;
      await dispatch(deleteConnection(id));
      showToast({ message: t('actions.deleted', { name }) });
    },
  };

  const runAction = async (name: ActionName, connection: Connection) => {
    try {
      await handlers[name](connection);
    } catch (error) {
      showErrorToast(error);
    }
  };

  const showActionMenu = async (connection: Connection) => {
    const name = await showMenu({ title: connection.name, options });
    if (name) await runAction(name, connection);
  };

  const openKeys = (id: string) => openConnection(id, 'Keys');

  const openFindings = async (id: string) => {
    // Server otherwise opens on the tab that was last shown.
    if (await openConnection(id, 'Server')) {
      openSection('Server', { tab: 'overview' });
    }
  };

  return { options, openKeys, openFindings, runAction, showActionMenu };
}
