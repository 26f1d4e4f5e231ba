import { createQueueSource } from '../../lib/bullmq/createQueueSource';
import { groupFailures } from '../../lib/bullmq/failures';
import { findQueueOfKey } from '../../lib/bullmq/findQueues';
import { fetchJobDetails } from '../../lib/bullmq/jobDetails';
import { fetchJobPage, type JobPageRequest } from '../../lib/bullmq/jobPage';
import {
  getQueueKey,
  getStateKey,
  type QueueId,
} from '../../lib/bullmq/layout';
import { fetchQueueSummaries } from '../../lib/bullmq/queueSummary';
import type { ByteString } from '../../lib/bytes/byteString';
import { defineQuery } from './defineQuery';

export const queueSummariesQuery = defineQuery('queueSummaries', {
  fetch: ({ session, backlogHistory }, queues: QueueId[], signal) =>
    fetchQueueSummaries(session.createReader(signal), queues, backlogHistory),
  dependsOn: 'server',
});

export const queueOfKeyQuery = defineQuery('queueOfKey', {
  fetch: ({ session }, key: ByteString, signal) =>
    findQueueOfKey(session.createReader(signal), key),
  dependsOn: () => [],
});

export const jobPageQuery = defineQuery('jobPage', {
  fetch: ({ session }, request: JobPageRequest, signal) =>
    fetchJobPage(
      createQueueSource(session, request.queue, session.createReader(signal)),
      request,
    ),
  dependsOn: ({ queue, state }) => [getStateKey(queue, state)],
});

export const newestFailuresQuery = defineQuery('newestFailures', {
  fetch: ({ session }, queue: QueueId, signal) =>
    groupFailures(
      createQueueSource(session, queue, session.createReader(signal)),
      queue,
      { pageLimit: 1 },
    ),
  dependsOn: (queue) => [getStateKey(queue, 'failed')],
});

export const jobDetailsQuery = defineQuery('jobDetails', {
  fetch: (
    { session },
    { queue, jobId }: { queue: QueueId; jobId: ByteString },
    signal,
  ) =>
    fetchJobDetails(
      createQueueSource(session, queue, session.createReader(signal)),
      queue,
      jobId,
    ),
  dependsOn: ({ queue, jobId }) => [getQueueKey(queue, jobId)],
});
