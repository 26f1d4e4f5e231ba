import { useCanPoll } from '../../hooks/useCanPoll';
import { useLastError } from '../../hooks/useLastError';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { QueueId } from '../../lib/bullmq/layout';
import type { QueueSummary } from '../../lib/bullmq/queueSummary';
import { queueSummariesQuery } from '../../store/queries/queueQueries';

const MIN_POLL_DELAY_MS = 3000;
/** Keeps the load at about 100 commands a second, however many queues there are. */
const POLL_DELAY_PER_QUEUE_MS = 100;

const getPollDelayMs = (summaries: QueueSummary[] = []) =>
  Math.max(MIN_POLL_DELAY_MS, summaries.length * POLL_DELAY_PER_QUEUE_MS);

/** The counts of `queues`, read again and again while the screen is visible. */
export function useQueueSummaries(queues: QueueId[] | undefined) {
  const canPoll = useCanPoll();
  const { data, reload, ...query } = useServerQuery(
    queueSummariesQuery,
    queues?.length ? queues : undefined,
    canPoll ? getPollDelayMs : undefined,
  );
  return { summaries: data, error: useLastError(query), reload };
}
