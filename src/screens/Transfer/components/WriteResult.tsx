import { useTranslation } from 'react-i18next';
import { FailureList } from '../../../components/bulk/FailureList';
import { JobErrorNotice } from '../../../components/bulk/JobErrorNotice';
import { getJobState, JobSummary } from '../../../components/bulk/JobSummary';
import {
  describeRunningTransfer,
  getWriteTitle,
  listWriteOutcomes,
} from '../../../components/transfer/describeTransfer';
import { markCode } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import type { WriteKind, WrittenTransfer } from '../../../store/transferSlice';
import { discardTransfer } from '../../../store/transferThunks';

interface WriteResultProps {
  kind: WriteKind;
  written: WrittenTransfer;
}

export function WriteResult({ kind, written }: WriteResultProps) {
  const { t } = useTranslation('bulk');
  const dispatch = useAppDispatch();
  const { report, subject, destination } = written;
  const subtitle = [
    subject === undefined ? t('job.selection') : markCode(subject),
    t('job.target', {
      connectionName: destination.connection.name,
      dbIndex: destination.dbIndex,
    }),
  ];

  return (
    <>
      <JobSummary
        state={getJobState(report)}
        title={getWriteTitle(kind, written)}
        subtitle={subtitle.join('\n')}
        progress={describeRunningTransfer(kind, written)}
        outcomes={listWriteOutcomes(kind, written)}
        onDismiss={() => dispatch(discardTransfer(kind))}
      />
      <JobErrorNotice report={report} />
      <FailureList
        title={t('job.failures')}
        failures={report.failures}
        totalCount={report.counts.failed}
      />
    </>
  );
}
