import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { TtlJobFields } from '../../../components/bulk/TtlJobFields';
import {
  EmptyState,
  Notice,
  ScreenScrollView,
  SkeletonRows,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import type { LaunchJob } from '../../../components/bulk/useJobLauncher';
import type { KeyAction } from '../../../lib/bulk/runKeyJob';
import { bulkDraftChanged, selectIsJobRunning } from '../../../store/bulkSlice';
import { selectActiveConnection } from '../../../store/selectors';
import { useVisibleJob } from '../hooks/useVisibleJob';
import { CancelJobBar } from './CancelJobBar';
import { CountCard } from './CountCard';
import { FailureList } from './FailureList';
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
  const ttlForm = { ttlText, isOnlyWithoutTtl };
  const hasMatches =
    !isJobRunning && count?.status === 'finished' && count.keys.length > 0;

  return (
    <>
      <ScreenScrollView isNarrow>
        <PatternRow />
        {isReadOnly && <Notice message={t('readOnly')} />}
        {job && <JobCard job={job} />}
        {job && job.kind !== 'batch' && <FailureList report={job.report} />}
        {count && !isJobRunning && <CountCard count={count} kind={kind} />}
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
        {!count && !job && (
          <EmptyState
            isInline
            icon={kind === 'delete' ? Trash : Timer}
            title={t(`intro.${kind}.title`)}
            message={t(`intro.${kind}.message`)}
          />
        )}
      </ScreenScrollView>
      {isJobRunning && <CancelJobBar />}
      {hasMatches && (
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
