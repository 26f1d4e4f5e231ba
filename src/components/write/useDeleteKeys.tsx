import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../contexts/AppContext';
import { useCanWrite } from '../../hooks/useCanWrite';
import { useSession } from '../../hooks/useSession';
import type { ByteString } from '../../lib/bytes/byteString';
import { formatName } from '../../lib/bytes/nameText';
import type { Change, ChangeCounts } from '../../lib/changes/Change';
import { describeError } from '../../lib/describeError';
import { isUnanswered } from '../../lib/errors';
import { formatCount, formatSize } from '../../lib/format';
import { deleteKeys } from '../../lib/keys/deleteKeys';
import { sumKeySizes } from '../../lib/keys/keySizes';
import {
  MAX_UNDO_BYTE_COUNT,
  MAX_UNDO_KEY_COUNT,
  planUndo,
  type UndoPlan,
} from '../../lib/keys/planUndo';
import { markCode, Notice, showErrorToast, showToast, useConfirm } from '../ui';
import { UndoCopySwitch } from './UndoCopySwitch';
import { useChangeToast } from './useChangeToast';
import { useWrite } from './useWrite';
import { WriteTarget } from './WriteTarget';

type Keys = readonly [ByteString, ...ByteString[]];

/** The returned function says how a deletion ended, and again once a read has settled an unknown outcome. */
function useDeletionReport() {
  const { t } = useTranslation('keyDetail');
  const { changeLog } = useAppContext().workspaces;
  const showChangeToast = useChangeToast();

  return function reportDeletion(
    change: Change | undefined,
    counts: ChangeCounts = {},
    error?: unknown,
  ) {
    const { applied = 0, skipped = 0, unknown = 0, failed = 0 } = counts;
    const keptCount = failed + (counts.notRun ?? 0);
    const parts = [
      { name: 'applied', count: applied },
      { name: 'skipped', count: skipped },
      { name: 'unknown', count: unknown },
      { name: 'kept', count: keptCount },
    ] as const;
    const isSingle = applied + skipped + unknown + keptCount === 1;
    const cause = error ? describeError(error) : undefined;
    showChangeToast(change, {
      tone: failed + unknown > 0 ? 'danger' : applied > 0 ? 'success' : 'info',
      message: parts
        .filter(({ count }) => count > 0)
        .map(({ name, count }) =>
          isSingle
            ? t(`delete.single.${name}`)
            : t(`delete.several.${name}`, { count }),
        )
        .join(' · '),
      detail: [cause?.message, cause?.detail].filter(Boolean).join('\n'),
    });
    if (change?.status === 'unknown') {
      changeLog.onSettled(change.id, (settled) =>
        reportDeletion(settled, settled.counts),
      );
    }
  };
}

/**
 * Returns a function that confirms, deletes and offers Undo. It reports
 * failures itself, and resolves to true if every key is gone.
 */
export function useDeleteKeys() {
  const { t } = useTranslation(['keyDetail', 'common']);
  const session = useSession();
  const canWrite = useCanWrite();
  const confirm = useConfirm();
  const { submitWrite } = useWrite();
  const reportDeletion = useDeletionReport();
  const isRunning = useRef(false);

  const confirmOlderCopy = (key: ByteString) =>
    confirm({
      title: t('delete.busy.title'),
      message: t('delete.busy.message', { name: markCode(formatName(key)) }),
      content: <WriteTarget />,
      confirmLabel: t('delete.busy.confirm'),
      isDestructive: true,
    });

  const describeUndo = ({ status }: UndoPlan) =>
    t(`delete.undo.${status}`, {
      size: formatSize(MAX_UNDO_BYTE_COUNT),
      keyCount: formatCount(MAX_UNDO_KEY_COUNT),
    });

  const describeDeletion = (keys: Keys, plan: UndoPlan, hasDraft: boolean) =>
    [
      t('delete.message', {
        count: keys.length,
        name: markCode(formatName(keys[0])),
      }),
      hasDraft && t('delete.draft'),
      plan.needsConsent && t('delete.undo.needsConsent'),
      !plan.needsConsent && plan.status === 'available' && describeUndo(plan),
    ]
      .filter(Boolean)
      .join(' ');

  const confirmAndDelete = async (
    keys: Keys,
    plan: UndoPlan,
    hasDraft: boolean,
  ): Promise<boolean> => {
    const count = keys.length;
    const byteCount = sumKeySizes(plan.sizes ?? []);
    let isCopyRequested = false;
    const outcome = await submitWrite(
      {
        icon: Trash,
        title: t('delete.title', { count }),
        changeTitle: t('delete.changeTitle', { count }),
        message: describeDeletion(keys, plan, hasDraft),
        content: (
          <>
            {plan.status !== 'available' && (
              <Notice tone="warning" message={describeUndo(plan)} />
            )}
            {plan.needsConsent && (
              <UndoCopySwitch
                byteCount={byteCount}
                onChange={(value) => (isCopyRequested = value)}
              />
            )}
          </>
        ),
        confirmLabel: t('common:delete'),
        isDestructive: true,
        alwaysConfirm: true,
      },
      async (writer) => {
        let copySizes = plan.needsConsent ? undefined : plan.sizes;
        if (isCopyRequested) {
          const size = formatSize(byteCount);
          showToast({
            tone: 'info',
            message: t('delete.copy.started', { size }),
          });
          // The user saw an estimate, and is asked again if it was far off.
          const exactPlan = await planUndo(session, keys, byteCount);
          if (exactPlan.needsConsent !== false) return exactPlan;
          copySizes = exactPlan.sizes;
        }
        return deleteKeys(writer, keys, { copySizes, confirmOlderCopy });
      },
    );
    if (outcome.error) showErrorToast(outcome.error);
    if (!('result' in outcome)) return false;

    const { result } = outcome;
    if ('status' in result) return confirmAndDelete(keys, result, hasDraft);
    const hasCopyDroppedSocket =
      plan.sizes !== undefined &&
      isUnanswered(result.error) &&
      result.counts.applied + result.counts.unknown === 0 &&
      session.state.status === 'connected';
    if (hasCopyDroppedSocket) {
      return confirmAndDelete(keys, { status: 'copyFailed' }, hasDraft);
    }
    reportDeletion(outcome.change, result.counts, result.error);
    return result.counts.applied + result.counts.skipped === count;
  };

  return async (
    [firstKey, ...otherKeys]: readonly ByteString[],
    { hasDraft = false } = {},
  ): Promise<boolean> => {
    if (firstKey === undefined || isRunning.current) return false;
    isRunning.current = true;
    try {
      const keys: Keys = [firstKey, ...otherKeys];
      // Where writes are refused, `submitWrite` says why and no plan is needed.
      const plan: UndoPlan = canWrite
        ? await planUndo(session, keys)
        : { status: 'denied' };
      return await confirmAndDelete(keys, plan, hasDraft);
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      isRunning.current = false;
    }
  };
}
