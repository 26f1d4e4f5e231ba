import { waitUntil } from '../../../dev/waitUntil';
import { BacklogHistory } from '../../../src/lib/bullmq/BacklogHistory';
import { createQueueSource } from '../../../src/lib/bullmq/createQueueSource';
import { groupFailures } from '../../../src/lib/bullmq/failures';
import { findQueueOfKey, findQueues } from '../../../src/lib/bullmq/findQueues';
import {
  fetchJobDetails,
  parseStackTraces,
} from '../../../src/lib/bullmq/jobDetails';
import { fetchJobPage } from '../../../src/lib/bullmq/jobPage';
import { fetchQueueSummaries } from '../../../src/lib/bullmq/queueSummary';
import { retryJobs } from '../../../src/lib/bullmq/retryJobs';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { BULLMQ_VERSIONS, setUpBullMq } from '../../support/setUpBullMq';
import { setUpCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const cluster = setUpCluster();

async function openApp(endpoint = server, queue = 'bull:mail', user = {}) {
  const { session } = await openTestSession(endpoint, user);
  const source = createQueueSource(session, queue);
  const { write } = recordChanges(session);
  const listFailed = async () =>
    (await groupFailures(source, queue)).groups[0].jobs;
  return {
    session,
    source,
    listFailed,
    getStatus: async () =>
      (
        await fetchQueueSummaries(session.main, [queue], new BacklogHistory())
      )[0].status,
    /** Retries `jobs`, or else those of the most common reason. */
    retry: async (jobs?) =>
      (await write(retryJobs, queue, jobs ?? (await listFailed()))).change,
  };
}

describe.each(BULLMQ_VERSIONS)('BullMQ %s', (_major, library) => {
  const openQueue = setUpBullMq(library);

  test('a queue is found under any prefix, and other meta hashes are not', async () => {
    await openQueue(server);
    await openQueue(server, { prefix: 'shop:eu' });
    await server.run('HSET', 'user:7:meta', 'version', '3');
    const { session } = await openApp();

    const { queues } = await findQueues(session.main);

    expect(queues).toEqual(['bull:mail', 'shop:eu:mail']);
  });

  test('a key leads to its queue', async () => {
    await openQueue(server, { prefix: 'shop:eu' });
    const { session } = await openApp();

    expect(await findQueueOfKey(session.main, 'shop:eu:mail:7:logs')).toBe(
      'shop:eu:mail',
    );
    expect(await findQueueOfKey(session.main, 'shop:eu:cart:7')).toBeNull();
  });

  test.each(['resume', 'pause'])(
    'the counts equal its own after %s',
    async (action) => {
      const { queue, failJobs, createFlowProducer } = await openQueue(server);
      await failJobs(['a', 'b']);
      await queue.add('later', {}, { delay: 600_000 });
      await queue.add('urgent', {}, { priority: 1 });
      await createFlowProducer().add({
        name: 'parent',
        queueName: 'mail',
        children: [{ name: 'child', queueName: 'mail' }],
      });
      await queue[action]();
      const { getStatus } = await openApp();

      const { counts, isPaused, backlogCount } = await getStatus();

      expect(counts).toEqual({ paused: 0, ...(await queue.getJobCounts()) });
      expect(isPaused).toBe(await queue.isPaused());
      expect(backlogCount).toBe(2);
    },
  );

  test('waiting jobs are paged in the order in which they run', async () => {
    const { queue } = await openQueue(server);
    await queue.addBulk(Array(130).fill({ name: 'send', data: {} }));
    const { source } = await openApp();
    const request = { queue: 'bull:mail', state: 'waiting' };

    const first = await fetchJobPage(source, { ...request, pageIndex: 0 });
    const second = await fetchJobPage(source, { ...request, pageIndex: 1 });

    expect([first.jobs[0].id, first.hasMore]).toEqual(['1', true]);
    expect([second.jobs[0].id, second.hasMore]).toEqual(['101', false]);
    expect(second.jobs).toHaveLength(30);
  });

  test('a failed job has its data, attempts, times and stack traces', async () => {
    const { queue, failJobs } = await openQueue(server);
    await failJobs(['timeout'], { attempts: 2 });
    const expected = await queue.getJob('1');
    const { source } = await openApp();

    const job = await fetchJobDetails(source, 'bull:mail', '1');

    const [reason, stackTrace, data] = job.contents.map(({ bytes }) => bytes);
    expect(job).toMatchObject({
      name: 'send',
      state: 'failed',
      attemptCount: 2,
      maxAttemptCount: 2,
      createdAt: expected.timestamp,
      startedAt: expected.processedOn,
      finishedAt: expected.finishedOn,
    });
    expect([reason, data]).toEqual(['timeout', '{"reason":"timeout"}']);
    expect(parseStackTraces(stackTrace)).toEqual(expected.stacktrace.reverse());
  });

  test('a delayed job has its due time', async () => {
    const { queue } = await openQueue(server);
    const { timestamp } = await queue.add('later', {}, { delay: 600_000 });
    const { source } = await openApp();

    expect(await fetchJobDetails(source, 'bull:mail', '1')).toMatchObject({
      state: 'delayed',
      dueAt: timestamp + 600_000,
    });
  });

  test('a worker runs each job of a reason exactly once, however many retry it', async () => {
    const { failJobs, recordRuns, waitForCount, queue } =
      await openQueue(server);
    await failJobs([...Array(200).fill('timeout'), 'bad input']);
    const runs = recordRuns();
    const [first, second] = [await openApp(), await openApp()];
    const jobs = await first.listFailed();

    const changes = await Promise.all([first.retry(jobs), second.retry(jobs)]);

    await waitForCount('completed', 200);
    expect(runs.sort()).toEqual(jobs.map(({ id }) => id).sort());
    expect(changes[0].counts.applied + changes[1].counts.applied).toBe(200);
    expect(await queue.getJobCounts()).toMatchObject({ failed: 1, waiting: 0 });
  });

  test('a retry wakes an idle worker', async () => {
    const { failJobs, recordRuns } = await openQueue(server);
    await failJobs(['timeout']);
    const runs = recordRuns();
    await waitUntil(async () =>
      String(await server.run('INFO', 'clients')).includes('blocked_clients:1'),
    );

    await (await openApp()).retry();

    await waitUntil(() => runs.length === 1);
    expect(runs).toEqual(['1']);
  });

  test('a retry leaves a job as its own retry does', async () => {
    const { queue, failJobs } = await openQueue(server);
    await failJobs(['timeout', 'timeout']);
    const { listFailed, retry } = await openApp();
    const readJob = async (id) => {
      const fields = await server.run('HKEYS', `bull:mail:${id}`);
      const [[, event]] = await server.run(
        ...['XREVRANGE', 'bull:mail:events', '+', '-', 'COUNT', 1],
      );
      const state = await queue.getJobState(id);
      return [fields.sort(), event.join().replace(id, 'ID'), state];
    };
    await (await queue.getJob('1')).retry();
    const expected = await readJob('1');

    await retry(await listFailed());

    expect(await readJob('2')).toEqual(expected);
  });

  test.each([
    ['its turn', {}, ['2', '1']],
    ['its LIFO position', { lifo: true }, ['1', '2']],
  ])('a retried job runs in %s', async (_name, options, order) => {
    const { queue, failJobs, recordRuns, waitForCount } =
      await openQueue(server);
    await failJobs(['timeout'], options);
    await queue.add('send', {});

    await (await openApp()).retry();

    const runs = recordRuns();
    await waitForCount('completed', 2);
    expect(runs).toEqual(order);
  });

  test('a retried job keeps its priority', async () => {
    const { queue, failJobs, recordRuns, waitForCount } =
      await openQueue(server);
    await failJobs(['timeout'], { priority: 5 });
    await queue.add('send', {}, { priority: 9 });
    await queue.add('send', {}, { priority: 5 });

    await (await openApp()).retry();

    const runs = recordRuns();
    await waitForCount('completed', 3);
    expect(runs).toEqual(['3', '1', '2']);
  });

  test('a job retried in a paused queue runs when the queue resumes', async () => {
    const { queue, failJobs, recordRuns, waitForCount } =
      await openQueue(server);
    await failJobs(['timeout']);
    await queue.add('send', {});
    await queue.pause();

    await (await openApp()).retry();

    expect(await server.run('EXISTS', 'bull:mail:marker')).toBe(0);
    const runs = recordRuns();
    await queue.resume();
    await waitForCount('completed', 2);
    expect(runs).toEqual(['2', '1']);
  });

  test('a job that failed again since it was listed is not retried', async () => {
    const { failJobs } = await openQueue(server);
    await failJobs(['timeout']);
    const { listFailed, retry } = await openApp();
    const jobs = await listFailed();
    await server.run('ZINCRBY', 'bull:mail:failed', 1, '1');

    expect(await retry(jobs)).toMatchObject({
      status: 'unchanged',
      counts: { skipped: 1 },
    });
  });

  test('the jobs of a flow are refused, and the others retried', async () => {
    const { queue, createFlowProducer, runFailingWorker } =
      await openQueue(server);
    await createFlowProducer().add({
      name: 'parent',
      queueName: 'mail',
      children: [{ name: 'child', queueName: 'mail', data: { reason: 'a' } }],
    });
    await queue.add('send', { reason: 'a' });
    await runFailingWorker(2);

    const change = await (await openApp()).retry();

    expect(change).toMatchObject({
      status: 'partial',
      counts: { applied: 1, failed: 1 },
      error: { code: 'queues.hasParent' },
    });
  });

  test('a parent that its child has failed is refused', async () => {
    const { createFlowProducer, runFailingWorker } = await openQueue(server);
    const child = { name: 'child', queueName: 'mail', data: { reason: 'a' } };
    const { job } = await createFlowProducer().add({
      name: 'parent',
      queueName: 'mail',
      children: [{ ...child, opts: { failParentOnFailure: true } }],
    });
    await runFailingWorker(2);
    const { source, retry } = await openApp();

    const change = await retry([
      await fetchJobDetails(source, 'bull:mail', job.id),
    ]);

    expect(change.error.code).toBe('queues.hasChildren');
  });

  test.each([
    ['unknownVersion', ['HSET', 'bull:mail:meta', 'version', 'bullmq:7.0.0']],
    ['unknownVersion', ['HDEL', 'bull:mail:meta', 'version']],
    ['unknownLayout', ['SET', 'bull:mail:events', 'text']],
    ['unknownJob', ['HSET', 'bull:mail:1', 'opts', '{']],
  ])('a retry is refused as %s after %j', async (refusal, command) => {
    const { failJobs } = await openQueue(server);
    await failJobs(['timeout']);
    await server.run(...command);
    const { retry, getStatus } = await openApp();

    const change = await retry();

    expect(change.error.code).toBe(`queues.${refusal}`);
    expect((await getStatus()).counts).toMatchObject({ failed: 1, waiting: 0 });
  });

  test.each(['zrem', 'lpush', 'hdel', 'zadd', 'xadd'])(
    'a user without %s neither loses nor doubles a job',
    async (commandName) => {
      const { failJobs } = await openQueue(server);
      await failJobs(['timeout']);
      const user = await server.createUser(`~* +@all -${commandName}`);
      const { retry, getStatus } = await openApp(server, 'bull:mail', user);

      const { status } = await retry();

      expect(status).toBe('notApplied');
      expect((await getStatus()).counts).toMatchObject({
        failed: 1,
        waiting: 0,
      });
    },
  );

  test('a queue in a cluster is found and retried', async () => {
    const { failJobs, recordRuns, waitForCount } = await openQueue(cluster, {
      prefix: '{bull}',
      isCluster: true,
    });
    await failJobs(['timeout', 'timeout']);
    const { session, retry } = await openApp(cluster, '{bull}:mail');

    const { queues } = await findQueues(session.main);
    await retry();

    const runs = recordRuns();
    await waitForCount('completed', 2);
    expect(queues).toEqual(['{bull}:mail']);
    expect(runs).toEqual(['1', '2']);
  });
});
