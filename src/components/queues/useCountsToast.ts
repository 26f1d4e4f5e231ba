import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/describeError';
import type { WriteOutcome } from '../../lib/write/WriteOutcome';
import { showErrorToast } from '../ui';
import { useChangeToast } from '../write/useChangeToast';

export type OperationKind = 'acknowledge' | 'claim' | 'trim' | 'retry';

/** The returned function reports a write that recorded counts, with the cause if it failed. */
export function useCountsToast() {
  const { t } = useTranslation('queueOperations');
  const showChangeToast = useChangeToast();

  return (kind: OperationKind, { change, error }: WriteOutcome<unknown>) => {
    if (change === undefined) {
      if (error) showErrorToast(error);
      return;
    }
    const {
      applied = 0,
      skipped,
      failed,
      unknown,
      notRun,
    } = change.counts ?? {};
    const cause = error ? describeError(error) : undefined;
    const sentences = [
      t(`${kind}.applied`, { count: applied }),
      skipped && t(`${kind}.skipped`, { count: skipped }),
      failed && t('failed', { count: failed }),
      unknown && t('unknown', { count: unknown }),
      notRun && t('notRun', { count: notRun }),
      cause?.message,
    ];
    const isComplete = !skipped && !notRun;
    showChangeToast(change, {
      tone: cause ? 'danger' : isComplete ? 'success' : 'info',
      message: sentences.filter(Boolean).join(' '),
      detail: cause?.detail,
    });
  };
}
