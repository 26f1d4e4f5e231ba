import { t } from 'i18next';
import { getProcessedCount, getUnsentCount } from '../../lib/bulk/JobReport';
import type {
  Transfer,
  TransferKind,
  WriteKind,
  WrittenTransfer,
} from '../../store/transferSlice';
import type { OutcomeDescription } from '../bulk/describeJob';

/** `Copying keys`, `Copy finished` */
export function getWriteTitle(kind: WriteKind, { report }: WrittenTransfer) {
  const { status } = report;
  return status === 'running'
    ? t(`transfer:running.${kind}`)
    : t(`bulk:job.ended.${status}`, { name: t(`transfer:tabs.${kind}`) });
}

/** Returns undefined unless `transfer` is running. */
export function describeRunningTransfer(
  kind: TransferKind,
  transfer: Transfer | undefined,
) {
  if (transfer?.phase === 'read' || transfer?.phase === 'compare') {
    const { keyCount = 0, fraction = 0 } = transfer.progress ?? {};
    return {
      title: t(`transfer:running.${transfer.phase}`),
      detail: t('transfer:keyCount', { count: keyCount }),
      fraction,
    };
  }
  if (transfer?.phase !== 'write') return undefined;
  const { status, counts, totalCount: total } = transfer.report;
  if (status !== 'running') return undefined;
  const done = getProcessedCount(counts);
  return {
    title: t(`transfer:running.${kind === 'copy' ? 'copy' : 'import'}`),
    detail: t('bulk:job.progress', { done, total }),
    fraction: done / total,
  };
}

/** The number of written keys, and each other outcome that occurred. */
export function listWriteOutcomes(
  kind: WriteKind,
  { report }: WrittenTransfer,
): OutcomeDescription[] {
  const unsent = report.status === 'running' ? 0 : getUnsentCount(report);
  const counts = { ...report.counts, unsent };
  const outcomes: Omit<OutcomeDescription, 'count'>[] = [
    { name: 'succeeded', label: t(`transfer:result.succeeded.${kind}`) },
    { name: 'failed', label: t('bulk:job.outcome.failed') },
    { name: 'unchanged', label: t('transfer:result.unchanged') },
    { name: 'missing', label: t('transfer:result.missing') },
    { name: 'unknown', label: t('bulk:job.outcome.unknown') },
    { name: 'unsent', label: t('bulk:job.outcome.unsent') },
  ];
  return outcomes
    .map((outcome) => ({ ...outcome, count: counts[outcome.name] }))
    .filter(({ name, count }) => count > 0 || name === 'succeeded');
}
