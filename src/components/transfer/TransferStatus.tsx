import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import type { TransferKind } from '../../store/transferSlice';
import { JobSummary } from '../bulk/JobSummary';
import { ErrorNotice } from '../ui';
import { describeRunningTransfer } from './describeTransfer';

/** The progress of a transfer that reads, or why that failed. */
export function TransferStatus({ kind }: { kind: TransferKind }) {
  const { t } = useTranslation('transfer');
  const transfer = useAppSelector((state) => state.transfer.transfers[kind]);
  if (transfer?.phase === 'failed') {
    return <ErrorNotice title={t(`failed.${kind}`)} error={transfer.error} />;
  }
  const progress = describeRunningTransfer(kind, transfer);
  if (!progress || transfer?.phase === 'write') return null;
  return (
    <JobSummary state="running" title={progress.title} progress={progress} />
  );
}
