import { useTranslation } from 'react-i18next';
import {
  describeProgress,
  getJobTitle,
  isForeignJob,
  listOutcomes,
} from '../../../components/bulk/describeJob';
import { JobErrorNotice } from '../../../components/bulk/JobErrorNotice';
import { getJobState, JobSummary } from '../../../components/bulk/JobSummary';
import { UnreachableNodesNotice } from '../../../components/bulk/UnreachableNodesNotice';
import { markBold, markCode, Notice } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import { type BulkJob, jobDismissed } from '../../../store/bulkSlice';

/** Why a job stopped, and which of its totals are uncertain. */
function JobNotices({ job }: { job: BulkJob }) {
  const { t } = useTranslation('bulk');
  const isBatch = job.kind === 'batch';
  const addresses = isBatch
    ? []
    : [...new Set([...job.uncountedNodes, ...job.report.unreachableNodes])];
  return (
    <>
      <JobErrorNotice report={job.report} isBatch={isBatch} />
      {isBatch && job.report.hasOpenTransaction && (
        <Notice tone="warning" message={t('batch.openTransaction')} />
      )}
      <UnreachableNodesNotice addresses={addresses} />
    </>
  );
}

export function JobCard({ job }: { job: BulkJob }) {
  const { t } = useTranslation('bulk');
  const dispatch = useAppDispatch();
  const session = useSession();

  const getSubject = () => {
    if (job.kind === 'batch') return undefined;
    const { patternText } = job;
    return patternText ? markCode(patternText.trim()) : t('job.selection');
  };
  const target = t('job.target', { ...job.target });

  return (
    <>
      {isForeignJob(job, session) && (
        <Notice message={t('job.foreign', { target: markBold(target) })} />
      )}
      <JobSummary
        state={getJobState(job.report)}
        title={getJobTitle(job)}
        subtitle={getSubject()}
        progress={describeProgress(job)}
        outcomes={listOutcomes(job)}
        onDismiss={() => dispatch(jobDismissed())}
      />
      {job.report.status !== 'running' && <JobNotices job={job} />}
    </>
  );
}
