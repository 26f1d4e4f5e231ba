import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/queues/PagedList';
import { Pager } from '../../../components/queues/Pager';
import { QueueOverview } from '../../../components/queues/QueueOverview';
import { RetryBar } from '../../../components/queues/RetryBar';
import {
  Card,
  EmptyState,
  ErrorNotice,
  KeyName,
  SectionLabel,
  SkeletonRows,
} from '../../../components/ui';
import type { JobState, QueueId } from '../../../lib/bullmq/layout';
import type { QueueStatus } from '../../../lib/bullmq/queueSummary';
import type { ErrorInfo } from '../../../lib/errors';
import { formatReason } from '../formatReason';
import { useJobList } from '../hooks/useJobList';
import { FailureReasons } from './FailureReasons';
import { JobRow } from './JobRow';
import { StateTabs } from './StateTabs';

const INITIAL_STATES: JobState[] = [
  'failed',
  'waiting',
  'paused',
  'prioritized',
];

interface QueueContentProps {
  queue: QueueId;
  status: QueueStatus;
  /** Why `status` may be out of date. */
  statusError?: ErrorInfo;
  reloadStatus: () => Promise<void>;
  renderHeader: (refreshQueue: () => Promise<void>) => ReactNode;
}

export function QueueContent({
  queue,
  status,
  statusError,
  reloadStatus,
  renderHeader,
}: QueueContentProps) {
  const { t } = useTranslation('queues');
  const navigation = useNavigation();
  const { counts } = status;
  const list = useJobList(
    queue,
    INITIAL_STATES.find((state) => counts[state] > 0) ?? 'waiting',
  );
  const { state, group, page, pageIndex, error } = list;
  const refresh = async () => {
    await Promise.all([reloadStatus(), list.reload()]);
  };

  const summary = (
    <>
      {statusError && (
        <ErrorNotice
          title={t('countsFailed')}
          error={statusError}
          onRetry={refresh}
        />
      )}
      <Card style={{ gap: 10 }}>
        <KeyName name={queue} />
        <QueueOverview status={status} />
      </Card>
      <StateTabs
        counts={counts}
        selectedState={state}
        onSelect={(next) => list.showJobs({ state: next })}
      />
      {state === 'failed' && (
        <FailureReasons
          failures={list.failures}
          failedCount={counts.failed}
          selectedDigest={group?.digest}
          onSelect={(digest) => list.showJobs({ state, digest })}
        />
      )}
    </>
  );

  const header = (
    <>
      <SectionLabel title={t(`jobs.order.${group ? 'reason' : state}`)} />
      {error && <ErrorNotice error={error} onRetry={refresh} />}
    </>
  );

  const footer = (
    <>
      {!page && !error && <SkeletonRows rowCount={4} />}
      {page?.jobs.length === 0 && pageIndex === 0 && (
        <EmptyState
          isInline
          icon={Inbox}
          title={t('jobs.emptyTitle')}
          message={t('jobs.emptyMessage')}
        />
      )}
      <Pager
        pageIndex={pageIndex}
        rowCount={page?.jobs.length ?? 0}
        totalCount={group?.jobs.length ?? counts[state]}
        hasNext={page?.hasMore ?? false}
        onPrevious={() => list.showPage(pageIndex - 1)}
        onNext={() => list.showPage(pageIndex + 1)}
      />
    </>
  );

  return (
    <>
      {renderHeader(refresh)}
      <PagedList
        rows={page?.jobs ?? []}
        pageIndex={pageIndex}
        summary={summary}
        header={header}
        footer={footer}
        renderRow={(job) => (
          <JobRow
            job={job}
            state={state}
            showsReason={!group}
            onPress={() =>
              navigation.navigate('QueueJob', { queue, jobId: job.id })
            }
          />
        )}
        onRefresh={refresh}
      />
      <RetryBar
        queue={queue}
        meta={status}
        jobs={group?.jobs}
        reason={group && formatReason(group)}
      />
    </>
  );
}
