import { useTranslation } from 'react-i18next';
import { LoadingContent } from '../../components/queues/LoadingContent';
import { RefreshButton } from '../../components/queues/RefreshButton';
import { RetryBar } from '../../components/queues/RetryBar';
import { SessionHeader } from '../../components/SessionHeader';
import { ErrorNotice, Screen, ScreenScrollView } from '../../components/ui';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useServerQuery } from '../../hooks/useServerQuery';
import { formatName } from '../../lib/bytes/nameText';
import type { ScreenProps } from '../../routes';
import { jobDetailsQuery } from '../../store/queries/queueQueries';
import { spacing } from '../../theme';
import { JobFacts } from './JobFacts';
import { JobSection } from './JobSection';

export function QueueJobScreen({ route }: ScreenProps<'QueueJob'>) {
  const { t } = useTranslation('queues');
  const { queue, jobId } = route.params;
  const { data, error, reload } = useServerQuery(jobDetailsQuery, {
    queue,
    jobId,
  });
  const refreshControl = useRefreshControl(reload);
  // A worker can finish and remove a job right after its retry.
  const job = error?.code === 'queues.jobMissing' ? undefined : data;
  const failedAt = job?.failedAt;

  return (
    <Screen>
      <SessionHeader
        title={t('job.title', { id: formatName(jobId, 40) })}
        leading="back"
        actions={<RefreshButton onPress={reload} />}
      />
      {job ? (
        <ScreenScrollView
          refreshControl={refreshControl}
          contentContainerStyle={{ gap: spacing.sm }}
        >
          {error && (
            <ErrorNotice
              title={t('job.refreshFailed')}
              error={error}
              onRetry={reload}
            />
          )}
          <JobFacts job={job} />
          {job.contents.map((content) => (
            <JobSection
              key={content.field}
              queue={queue}
              jobId={jobId}
              content={content}
            />
          ))}
        </ScreenScrollView>
      ) : (
        <LoadingContent
          error={error}
          errorTitle={t('job.failed')}
          onRetry={reload}
        />
      )}
      <RetryBar
        queue={queue}
        meta={job?.meta}
        jobs={failedAt === undefined ? [] : [{ id: jobId, failedAt }]}
        hasParent={job?.hasParent}
      />
    </Screen>
  );
}
