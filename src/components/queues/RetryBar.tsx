import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import type { FailedJob } from '../../lib/bullmq/failures';
import {
  canRetryJobs,
  type QueueId,
  type QueueMeta,
  splitQueueId,
} from '../../lib/bullmq/layout';
import { retryJobs } from '../../lib/bullmq/retryJobs';
import { formatName } from '../../lib/bytes/nameText';
import { BottomBar, Button, Card, markCode, Text } from '../ui';
import { QueueOperationBar } from './QueueOperationBar';
import { useQueueOperation } from './useQueueOperation';

interface RetryBarProps {
  queue: QueueId;
  meta?: QueueMeta;
  /** Without any, the bar shows only a running operation. */
  jobs?: readonly FailedJob[];
  /** The reason that `jobs` share, as it is displayed. */
  reason?: string;
  hasParent?: boolean;
}

/** Retries `jobs`, or says why it cannot. */
export function RetryBar({
  queue,
  meta,
  jobs = [],
  reason,
  hasParent,
}: RetryBarProps) {
  const { t } = useTranslation('queues');
  const { startOperation, isRunning, canStart } = useQueueOperation();
  const count = jobs.length;
  if (isRunning) return <QueueOperationBar />;
  if (count === 0) return null;

  const getRefusal = () => {
    if (!meta || !canRetryJobs(meta)) return t('errors.unknownVersion');
    return hasParent ? t('errors.hasParent') : undefined;
  };
  const refusal = getRefusal();

  const startRetry = () => {
    const name = markCode(formatName(splitQueueId(queue).name));
    return startOperation(
      {
        kind: 'retry',
        totalCount: count,
        icon: RotateCcw,
        title: t('retry.title', { count }),
        message: t(meta?.isPaused ? 'retry.paused' : 'retry.message', {
          name,
          count,
        }),
        content: reason !== undefined && (
          <Card>
            <Text variant="dataSmall">{reason}</Text>
          </Card>
        ),
        confirmLabel: t('retry.confirm'),
        alwaysConfirm: count > 1,
      },
      (writer, options) => retryJobs(writer, queue, jobs, options),
    );
  };

  return (
    <BottomBar>
      {refusal !== undefined && (
        <Text variant="caption" color="secondaryText" align="center">
          {refusal}
        </Text>
      )}
      <Button
        icon={RotateCcw}
        label={t('retry.label', { count })}
        isDisabled={!canStart || refusal !== undefined}
        onPress={startRetry}
      />
    </BottomBar>
  );
}
