import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { markCode, showErrorToast, showToast } from '../ui';
import type { ByteString } from '../../lib/bytes/byteString';
import { toPreviewText } from '../../lib/bytes/escapedText';
import { describeError } from '../../lib/describeError';
import { formatCount, formatSize } from '../../lib/format';
import type { KeyDump } from '../../lib/keys/keyDump';
import {
  checkUndoAvailability,
  deleteKeys,
  MAX_UNDO_BYTE_COUNT,
  MAX_UNDO_KEY_COUNT,
  restoreKeys,
} from '../../lib/keys/undoableDelete';
import { useCanWrite } from '../../hooks/useCanWrite';
import { useSession } from '../../hooks/useSession';
import { useWrite, type WriteRequest } from './useWrite';

function describeCause(error: unknown): string {
  const { message, detail } = describeError(error);
  return detail ? `${message}\n${detail}` : message;
}

/**
 * Returns a function that confirms, deletes and offers Undo. It reports
 * failures itself, and resolves to true if every key was deleted.
 */
export function useDeleteKeys() {
  const { t } = useTranslation(['keyDetail', 'common']);
  const session = useSession();
  const canWrite = useCanWrite();
  const { submitWrite } = useWrite();
  const isRunning = useRef(false);

  /** The toast that holds this action is the only owner of `dumps`. */
  const createUndoAction = (dumps: KeyDump[]) =>
    dumps.length === 0
      ? undefined
      : { label: t('common:undo'), onPress: () => undoDeletion(dumps) };

  const undoDeletion = async (dumps: KeyDump[]) => {
    const count = dumps.length;
    const outcome = await submitWrite(
      {
        title: t('restore.confirmTitle', { count }),
        confirmLabel: t('restore.confirm'),
      },
      (writer) => restoreKeys(writer, dumps),
    );
    if (outcome.status !== 'applied') {
      showToast({
        tone: outcome.error ? 'danger' : 'info',
        message: t('restore.notRestored', { count }),
        detail: outcome.error ? describeCause(outcome.error) : undefined,
        action: createUndoAction(dumps),
      });
      return;
    }

    const { restoredKeys, skippedCount, failedDumps, error } = outcome.result;
    const sentences = [
      { key: 'restore.done', count: restoredKeys.length },
      { key: 'restore.skipped', count: skippedCount },
      { key: 'restore.failed', count: failedDumps.length },
    ] as const;
    showToast({
      tone: restoredKeys.length === count ? 'success' : 'danger',
      message: sentences
        .filter((sentence) => sentence.count > 0)
        .map((sentence) => t(sentence.key, { count: sentence.count }))
        .join(' · '),
      detail: error ? describeCause(error) : undefined,
      action: createUndoAction(failedDumps),
    });
  };

  const confirmAndDelete = async (keys: readonly ByteString[]) => {
    const [firstKey] = keys;
    if (firstKey === undefined) return false;
    const count = keys.length;
    // Where writes are refused, `submitWrite` says why and the check is not needed.
    const undo = canWrite
      ? await checkUndoAvailability(session.main, keys)
      : 'denied';
    const subject = t('delete.message', {
      count,
      name: markCode(toPreviewText(firstKey)),
    });
    const undoNote = t(`delete.undo.${undo}`, {
      size: formatSize(MAX_UNDO_BYTE_COUNT),
      keyCount: formatCount(MAX_UNDO_KEY_COUNT),
    });
    const request: WriteRequest = {
      icon: Trash,
      title: t('delete.title', { count }),
      message: `${subject} ${undoNote}`,
      confirmLabel: t('common:delete'),
      isDestructive: true,
      alwaysConfirm: true,
    };
    const outcome = await submitWrite(request, (writer) =>
      deleteKeys(writer, keys, { shouldDump: undo === 'available' }),
    );
    if (outcome.error) showErrorToast(outcome.error);
    if (outcome.status !== 'applied') return false;

    const { removedKeys, dumps, error } = outcome.result;
    const action = createUndoAction(dumps);
    if (!error) {
      showToast({ message: t('delete.done', { count }), action });
    } else if (removedKeys.length === 0) {
      showErrorToast(error);
    } else {
      showToast({
        tone: 'danger',
        message: t('delete.partial', { count, done: removedKeys.length }),
        detail: describeCause(error),
        action,
      });
    }
    return !error;
  };

  return async (keys: readonly ByteString[]): Promise<boolean> => {
    if (isRunning.current) return false;
    isRunning.current = true;
    try {
      return await confirmAndDelete(keys);
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      isRunning.current = false;
    }
  };
}
