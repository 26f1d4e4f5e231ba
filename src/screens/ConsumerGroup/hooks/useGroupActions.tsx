import { useNavigation } from '@react-navigation/native';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import {
  markCode,
  Notice,
  showErrorToast,
  useMenu,
  useSheet,
} from '../../../components/ui';
import { useChangeToast } from '../../../components/write/useChangeToast';
import {
  useWrite,
  type WriteRequest,
} from '../../../components/write/useWrite';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { formatName } from '../../../lib/bytes/nameText';
import type { Consumer, GroupAddress } from '../../../lib/streams/groupState';
import { deleteConsumer, deleteGroup } from '../../../lib/streams/groupWrites';
import type { ConsumerGroup } from '../../../lib/values/streamGroups';
import type { WriteTask } from '../../../lib/write/runWrite';
import { MoveGroupSheet } from '../components/MoveGroupSheet';

/** The writes to a group as a whole. `onOutdated` is called after one that changed nothing. */
export function useGroupActions(
  address: GroupAddress,
  onOutdated: () => Promise<void>,
) {
  const { t } = useTranslation(['streams', 'common']);
  const navigation = useNavigation();
  const showMenu = useMenu();
  const showSheet = useSheet();
  const showChangeToast = useChangeToast();
  const { submitWrite } = useWrite();
  const canWrite = useCanWrite();

  const submitDeletion = async (
    kind: 'deleteGroup' | 'deleteConsumer',
    texts: Pick<WriteRequest, 'message' | 'content'>,
    task: WriteTask<void>,
  ): Promise<boolean> => {
    const { status, change, error } = await submitWrite(
      {
        ...texts,
        title: t(`${kind}.title`),
        confirmLabel: t('common:delete'),
        changeTitle: t(`${kind}.label`),
        isDestructive: true,
        alwaysConfirm: true,
      },
      task,
    );
    if (error) {
      showErrorToast(error);
      await onOutdated();
    }
    if (status !== 'applied') return false;
    showChangeToast(change, { tone: 'success', message: t(`${kind}.done`) });
    return true;
  };

  const removeConsumer = ({ name, pendingCount }: Consumer) =>
    submitDeletion(
      'deleteConsumer',
      {
        message: t('deleteConsumer.message', {
          name: markCode(formatName(name)),
          count: pendingCount,
        }),
      },
      (writer) => deleteConsumer(writer, address, name, pendingCount),
    );

  const removeGroup = ({ consumerCount, pendingCount, lag }: ConsumerGroup) => {
    const name = markCode(formatName(address.group));
    const losses = [
      pendingCount && t('deleteGroup.pending', { count: pendingCount }),
      lag && t('deleteGroup.unread', { count: lag }),
    ].filter(Boolean);
    return submitDeletion(
      'deleteGroup',
      {
        message: `${t('deleteGroup.message', { name, count: consumerCount })} ${t('irreversible')}`,
        content: losses.length > 0 && (
          <Notice tone="warning" message={losses.join('\n')} />
        ),
      },
      (writer) => deleteGroup(writer, address, pendingCount),
    );
  };

  const showGroupMenu = async (group: ConsumerGroup) => {
    const action = await showMenu({
      options: [
        {
          value: 'move',
          label: t('move.title'),
          description: t('move.current', { id: group.lastDeliveredId }),
          icon: MoveHorizontal,
          isDisabled: !canWrite,
        },
        {
          value: 'delete',
          label: t('deleteGroup.label'),
          icon: Trash,
          isDestructive: true,
          isDisabled: !canWrite,
        },
      ],
    });
    if (action === 'move') {
      await showSheet((close) => (
        <MoveGroupSheet address={address} onClose={() => close()} />
      ));
    }
    if (action === 'delete' && (await removeGroup(group))) navigation.goBack();
  };

  return { showGroupMenu, removeConsumer };
}
