import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingContent } from '../../components/queues/LoadingContent';
import { RefreshButton } from '../../components/queues/RefreshButton';
import { useQueueSummaries } from '../../components/queues/useQueueSummaries';
import { SessionHeader } from '../../components/SessionHeader';
import { Screen } from '../../components/ui';
import { splitQueueId } from '../../lib/bullmq/layout';
import type { QueueStatus } from '../../lib/bullmq/queueSummary';
import { formatName } from '../../lib/bytes/nameText';
import type { ScreenProps } from '../../routes';
import { QueueContent } from './components/QueueContent';

export function QueueScreen({ route }: ScreenProps<'Queue'>) {
  const { t } = useTranslation('queues');
  const { queue } = route.params;
  const { summaries, error, reload } = useQueueSummaries([queue]);
  const [summary] = summaries ?? [];
  const statusError = error ?? summary?.error;
  // A failed reading keeps the earlier figures and the user's position on screen.
  const [status, setStatus] = useState<QueueStatus>();
  if (summary?.status && summary.status !== status) setStatus(summary.status);

  const renderHeader = (refresh: () => Promise<void>) => (
    <SessionHeader
      title={formatName(splitQueueId(queue).name)}
      leading="back"
      actions={<RefreshButton onPress={refresh} />}
    />
  );

  return (
    <Screen>
      {status ? (
        <QueueContent
          queue={queue}
          status={status}
          statusError={statusError}
          reloadStatus={reload}
          renderHeader={renderHeader}
        />
      ) : (
        <>
          {renderHeader(reload)}
          <LoadingContent
            error={statusError}
            errorTitle={t('queueFailed')}
            onRetry={reload}
          />
        </>
      )}
    </Screen>
  );
}
