import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingContent } from '../../components/queues/LoadingContent';
import { RefreshButton } from '../../components/queues/RefreshButton';
import { RetryBar } from '../../components/queues/RetryBar';
import { SessionHeader } from '../../components/SessionHeader';
import {
  CardColumns,
  ErrorNotice,
  Screen,
  ScreenScrollView,
} from '../../components/ui';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { JobContent } from '../../lib/bullmq/jobDetails';
import { formatName } from '../../lib/bytes/nameText';
import type { ScreenProps } from '../../routes';
import { jobDetailsQuery } from '../../store/queries/queueQueries';
import { spacing } from '../../theme';
import { JobFacts } from './JobFacts';
import { JobSection } from './JobSection';

const isFailureContent = ({ field }: JobContent) =>
  field === 'failedReason' || field === 'stacktrace';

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

  const renderSection = (content: JobContent) => (
    <JobSection
      key={content.field}
      queue={queue}
      jobId={jobId}
      content={content}
    />
  );

  return (
    <Screen>
      <SessionHeader
        title={t('job.title', { id: formatName(jobId, 40) })}
        leading="back"
        actions={<RefreshButton onPress={reload} />}
      />
      {job ? (
        <ScreenScrollView refreshControl={refreshControl}>
          {error && (
            <ErrorNotice
              title={t('job.refreshFailed')}
              error={error}
              onRetry={reload}
            />
          )}
          <CardColumns>
            <View style={styles.column}>
              <JobFacts job={job} />
              {job.contents.filter(isFailureContent).map(renderSection)}
            </View>
            <View style={styles.column}>
              {job.contents
                .filter((content) => !isFailureContent(content))
                .map(renderSection)}
            </View>
          </CardColumns>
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

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});
