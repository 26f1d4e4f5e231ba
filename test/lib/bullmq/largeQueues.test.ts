import { BacklogHistory } from '../../../src/lib/bullmq/BacklogHistory';
import { createQueueSource } from '../../../src/lib/bullmq/createQueueSource';
import { groupFailures } from '../../../src/lib/bullmq/failures';
import { mayBelongToQueue } from '../../../src/lib/bullmq/findQueues';
import { fetchJobDetails } from '../../../src/lib/bullmq/jobDetails';
import { fetchJobPage } from '../../../src/lib/bullmq/jobPage';
import { fetchQueueSummaries } from '../../../src/lib/bullmq/queueSummary';
import { retryJobs } from '../../../src/lib/bullmq/retryJobs';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const QUEUE = 'bull:mail';

/** Each reason is `padding` followed by 0 or 1, and 2,500 jobs share each score. */
async function openFailures(count: number, padding = '', user = {}) {
  const script = `
    redis.call('HSET', 'bull:mail:meta', 'version', 'bullmq:6.0.0')
    for i = 1, tonumber(ARGV[1]) do
      redis.call('HSET', 'bull:mail:' .. i, 'name', 'send', 'opts', '{}', 'failedReason', ARGV[2] .. i % 2)
      redis.call('ZADD', 'bull:mail:failed', math.floor(i / 2500), i)
    end`;
  await server.run('EVAL', script, 0, count, padding);
  const { session } = await openTestSession(server, user);
  return { session, source: createQueueSource(session, QUEUE) };
}

test('a grouping of one page says that it is partial', async () => {
  const { source } = await openFailures(2001);

  expect(await groupFailures(source, QUEUE, { pageLimit: 1 })).toMatchObject({
    jobCount: 2000,
    isComplete: false,
  });
});

test('a whole grouping lists each job once, also among equal scores', async () => {
  const { source } = await openFailures(7000);

  const { groups, jobCount } = await groupFailures(source, QUEUE);

  const ids = groups.flatMap(({ jobs }) => jobs.map(({ id }) => id));
  expect([jobCount, new Set(ids).size]).toEqual([7000, 7000]);
});

test('long reasons are told apart by their ends, and only their starts are read', async () => {
  const { source } = await openFailures(6, 'x'.repeat(300_000));

  const { groups } = await groupFailures(source, QUEUE);

  expect(groups.map(({ text, jobs }) => [text.length, jobs.length])).toEqual([
    [300, 3],
    [300, 3],
  ]);
});

test('a large field of a job is measured and not read', async () => {
  const { source } = await openFailures(1, 'x'.repeat(2e6));

  const { contents } = await fetchJobDetails(source, QUEUE, '1');

  expect(contents[0]).toEqual({ field: 'failedReason', byteCount: 2e6 + 1 });
});

test('a user who may only read can list failed jobs', async () => {
  const user = await server.createUser('~* +@read +@connection');
  const { source } = await openFailures(2, '', user);
  const request = { queue: QUEUE, state: 'failed', pageIndex: 0 };

  expect((await fetchJobPage(source, request)).jobs).toHaveLength(2);
});

test('a cancelled retry has true counts', async () => {
  const { session, source } = await openFailures(1000);
  const [{ jobs }] = (await groupFailures(source, QUEUE)).groups;
  const controller = new AbortController();

  const { change } = await recordChanges(session).write(
    retryJobs,
    QUEUE,
    jobs,
    {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    },
  );

  expect(change.counts).toMatchObject({ applied: 150, notRun: 350 });
  expect(await server.run('LLEN', 'bull:mail:wait')).toBe(150);
});

test('a marker is not counted as a waiting job, and a missing queue costs only its own row', async () => {
  const { session } = await openFailures(0);
  await server.run('LPUSH', 'bull:mail:wait', '0:0', '7');

  const [present, missing] = await fetchQueueSummaries(
    session.main,
    [QUEUE, 'bull:gone'],
    new BacklogHistory(),
  );

  expect(present.status.counts.waiting).toBe(1);
  expect(missing.error.code).toBe('queues.queueMissing');
});

test('a trend compares with the oldest reading of the last minute', () => {
  const history = new BacklogHistory();
  history.addReading(QUEUE, 900, 0);
  history.addReading(QUEUE, 10, 40_000);
  history.addReading(QUEUE, 20, 60_000);

  expect(history.addReading(QUEUE, 50, 70_000)).toEqual({
    change: 40,
    spanMs: 30_000,
  });
});

test.each([
  ['bull:mail:7', [], true],
  ['shop:mail:failed', [], true],
  ['shop:mail:7', ['data', 'opts', 'timestamp'], true],
  ['shop:cart:7', ['total'], false],
  ['queue:failed', [], false],
])(
  'whether %s with the fields %j may be a queue key',
  (key, fields, result) => {
    expect(mayBelongToQueue(key, fields)).toBe(result);
  },
);
