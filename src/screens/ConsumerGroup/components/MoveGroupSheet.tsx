import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/streams/FormSheet';
import { useGroupPositionInput } from '../../../components/streams/useGroupPositionInput';
import { markCode } from '../../../components/ui';
import { useChangeToast } from '../../../components/write/useChangeToast';
import { useWrite } from '../../../components/write/useWrite';
import { useSession } from '../../../hooks/useSession';
import { useStoppableRead } from '../../../hooks/useStoppableRead';
import { formatName } from '../../../lib/bytes/nameText';
import { createKeySource } from '../../../lib/keys/ValueReader';
import type { GroupAddress } from '../../../lib/streams/groupState';
import { moveGroup, planGroupMove } from '../../../lib/streams/groupWrites';

interface MoveGroupSheetProps {
  address: GroupAddress;
  onClose: () => void;
}

export function MoveGroupSheet({ address, onClose }: MoveGroupSheetProps) {
  const { t } = useTranslation('streams');
  const session = useSession();
  const showChangeToast = useChangeToast();
  const write = useWrite();
  const planning = useStoppableRead<true>();
  const { position, positionInput } = useGroupPositionInput();

  const submitMove = async () => {
    if (position === undefined) return;
    const { key, group } = address;
    const move = await planning.run(true, (reader) =>
      planGroupMove(createKeySource(session, key, reader), group, position),
    );
    if (move === undefined) return;
    const direction = move.isForward ? 'forward' : 'backward';
    const outcome = await write.submitWrite(
      {
        title: t(`move.${direction}${move.hasMoreEntries ? 'More' : ''}`, {
          count: move.entryCount,
        }),
        message: t('move.confirmMessage', {
          group: markCode(formatName(group)),
          id: markCode(move.targetId),
        }),
        confirmLabel: t('move.confirm'),
        changeTitle: t('move.change'),
        isDestructive: move.entryCount > 0,
        alwaysConfirm: true,
      },
      (writer) => moveGroup(writer, address, move),
    );
    if (outcome.status !== 'applied') return;
    onClose();
    showChangeToast(outcome.change, {
      tone: 'success',
      message: t('move.done'),
    });
  };

  return (
    <FormSheet
      icon={MoveHorizontal}
      title={t('move.title')}
      message={t('move.message')}
      submitLabel={t('continue')}
      canSubmit={position !== undefined}
      isPending={planning.progress}
      isWriting={write.isPending}
      error={planning.error ?? write.error}
      onSubmit={submitMove}
      onCancel={onClose}
    >
      {positionInput}
    </FormSheet>
  );
}
