import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../contexts/AppContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { canRevert, type Change } from '../../lib/changes/Change';
import { describeCounts } from '../../lib/changes/describeChange';
import { describeError } from '../../lib/describeError';
import { revertChange } from '../../store/changeThunks';
import { showToast, type ToastOptions, useConfirm } from '../ui';
import { createRevertConfirmation } from './createRevertConfirmation';

function useChangeActions() {
  const { t } = useTranslation(['changes', 'common', 'shell']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { changeLog } = useAppContext().workspaces;

  const showChangeToast = (
    recorded: Change | undefined,
    options: ToastOptions,
    undoLabel: string = t('common:undo'),
  ) => {
    // The toast holds only the ID, so that the byte limit can free the copy.
    const id = recorded?.id ?? '';
    const change = changeLog.get(id);
    const undoAction = {
      label: undoLabel,
      onPress: () => undoChange(id),
    };
    showToast({
      ...options,
      action: change && canRevert(change) ? undoAction : undefined,
      iconAction: change && {
        icon: History,
        label: t('shell:routes.Changes'),
        onPress: () => navigation.navigate('Changes'),
      },
    });
  };

  /** Undo stays on offer for as long as `reverted` is not fully reverted. */
  const reportRevert = (
    reverted: Change,
    change: Change | undefined,
    error?: unknown,
  ) => {
    const status = change?.status ?? 'notApplied';
    const cause = error ? describeError(error) : undefined;
    const isDone = changeLog.get(reverted.id)?.isReverted;
    const name = isDone ? 'applied' : status === 'unknown' ? status : 'other';
    const sentences = [
      status === 'partial' && change
        ? t('revert.outcome.partial', { counts: describeCounts(change) })
        : t(`revert.outcome.${name}`),
      name === 'other' && cause?.message,
    ];
    showChangeToast(
      reverted,
      {
        tone: isDone ? 'success' : cause ? 'danger' : 'info',
        message: sentences.filter(Boolean).join(' '),
        detail: cause?.detail,
      },
      t(cause ? 'common:retry' : 'common:undo'),
    );
    if (change?.status === 'unknown') {
      changeLog.onSettled(change.id, (settled) =>
        reportRevert(reverted, settled),
      );
    }
  };

  const undoChange = async (changeId: string) => {
    const change = changeLog.get(changeId);
    if (change === undefined || changeLog.revertingIds.has(changeId)) return;
    const outcome = await dispatch(
      revertChange(
        changeId,
        t('revert.title', { title: change.title }),
        (question) => confirm(createRevertConfirmation(change, question)),
      ),
    );
    const isDeclined = outcome.status === 'cancelled';
    const error = outcome.error ?? outcome.change?.error;
    reportRevert(change, outcome.change, isDeclined ? undefined : error);
  };

  return { showChangeToast, undoChange };
}

/** The returned function reports a write, with Undo if it can be reverted and a link to Changes. */
export function useChangeToast() {
  return useChangeActions().showChangeToast;
}

/** The returned function reverts the change with that `id`. It asks and reports by itself, and never rejects. */
export function useRevert() {
  return useChangeActions().undoChange;
}
