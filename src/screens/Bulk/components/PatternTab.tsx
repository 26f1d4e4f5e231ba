import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { FailureList } from '../../../components/bulk/FailureList';
import { TtlJobFields } from '../../../components/bulk/TtlJobFields';
import { CancelTransferBar } from '../../../components/transfer/CancelTransferBar';
import { ExportResult } from '../../../components/transfer/ExportResult';
import { TransferStatus } from '../../../components/transfer/TransferStatus';
import {
  EmptyState,
  Notice,
  ScreenScrollView,
  SkeletonRows,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import type { LaunchJob } from '../../../components/bulk/useJobLauncher';
import type { KeyAction } from '../../../lib/bulk/runKeyJob';
import {
  bulkDraftChanged,
  getEmptyPatternError,
  selectIsJobRunning,
} from '../../../store/bulkSlice';
import { selectActiveConnection } from '../../../store/selectors';
import { isRunning } from '../../../store/transferSlice';
import { useVisibleJob } from '../hooks/useVisibleJob';
import { CancelJobBar } from './CancelJobBar';
import { CountCard } from './CountCard';
import { JobCard } from './JobCard';
import { KeyActionBar } from './KeyActionBar';
import { KeySample } from './KeySample';
import { PatternRow } from './PatternRow';

interface PatternTabProps {
  kind: KeyAction['kind'];
  launchJob: LaunchJob;
}

/** Delete and Set TTL, which share one pattern and one count. */
export function PatternTab({ kind, launchJob }: PatternTabProps) {
  const { t } = useTranslation('bulk');
  const dispatch = useAppDispatch();
  const job = useVisibleJob();
  const isJobRunning = useAppSelector(selectIsJobRunning);
  const count = useAppSelector((state) => state.bulk.count);
  const ttlText = useAppSelector((state) => state.bulk.ttlText);
  const isOnlyWithoutTtl = useAppSelector(
    (state) => state.bulk.isOnlyWithoutTtl,
  );
  const isReadOnly = useAppSelector(
    (state) => selectActiveConnection(state)?.isReadOnly,
  );
  const backup = useAppSelector((state) =>
    kind === 'delete' ? state.transfer.transfers.backup : undefined,
  );
  const ttlForm = { ttlText, isOnlyWithoutTtl };
  // The pattern field shows the error of an empty pattern.
  const hasCount =
    count !== undefined && getEmptyPatternError(count) === undefined;
  const hasMatches =
    !isJobRunning && count?.status === 'finished' && count.keys.length > 0;

  return (
    <>
      {/* The key returns the view to its top, where a job's card appears. */}
      <ScreenScrollView isNarrow key={isJobRunning ? 'running' : 'idle'}>
        <PatternRow />
        {isReadOnly && <Notice message={t('readOnly')} />}
        {job && <JobCard job={job} />}
        {job && job.kind !== 'batch' && (
          <FailureList
            title={t('job.failures')}
            failures={job.report.failures}
            totalCount={job.report.counts.failed}
          />
        )}
        {backup && <TransferStatus kind="backup" />}
        {backup?.phase === 'exported' && (
          <ExportResult kind="backup" exported={backup} />
        )}
        {hasCount && !isJobRunning && <CountCard count={count} kind={kind} />}
        {hasMatches && kind === 'ttl' && (
          <TtlJobFields
            form={ttlForm}
            onChange={(changes) => dispatch(bulkDraftChanged(changes))}
          />
        )}
        {hasMatches && <KeySample keys={count.keys} />}
        {count?.status === 'running' && !isJobRunning && (
          <SkeletonRows rowCount={4} />
        )}
        {!hasCount && !job && (
          <EmptyState
            isInline
            icon={kind === 'delete' ? Trash : Timer}
            title={t(`intro.${kind}.title`)}
            message={t(`intro.${kind}.message`)}
          />
        )}
      </ScreenScrollView>
      {isJobRunning && <CancelJobBar />}
      {hasMatches && isRunning(backup) && <CancelTransferBar kind="backup" />}
      {hasMatches && !isRunning(backup) && (
        <KeyActionBar
          kind={kind}
          keyCount={count}
          ttlForm={ttlForm}
          launchJob={launchJob}
        />
      )}
    </>
  );
}
