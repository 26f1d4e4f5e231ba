import * as bullMq5 from 'bullmq-v5';
import * as bullMq6 from 'bullmq-v6';
import Redis, { Cluster } from 'ioredis';
import { waitUntil } from '../../dev/waitUntil';
import type { Endpoint } from '../../src/lib/connection/Connector';

export const BULLMQ_VERSIONS = [
  ['5', bullMq5],
  ['6', bullMq6],
] as const;

/** Returns a function that opens a real queue called `mail`. Whatever it opens closes after the test. */
export function setUpBullMq(library) {
  const closers = [];
  afterEach(async () => {
    for (const close of closers.splice(0).reverse()) await close();
  });

  return async function openQueue(
    { host, port }: Endpoint,
    { prefix = 'bull', isCluster = false } = {},
  ) {
    const connection = isCluster
      ? new Cluster([{ host, port }])
      : new Redis({ host, port, maxRetriesPerRequest: null });
    closers.push(() => connection.disconnect());
    const options = { connection, prefix };
    const closeAfterTest = (resource) => {
      closers.push(() => resource.close());
      // Closing a cluster connection that is still opening emits an error.
      resource.on('error', () => {});
      return resource;
    };
    const queue = closeAfterTest(new library.Queue('mail', options));
    await waitUntil(async () => Boolean(await queue.getVersion()));

    const startWorker = (processJob) =>
      closeAfterTest(
        // An idle worker that misses its wake-up waits longer than any test.
        new library.Worker('mail', processJob, { ...options, drainDelay: 600 }),
      );
    const waitForCount = (state: string, count: number) =>
      waitUntil(async () => (await queue.getJobCounts(state))[state] === count);

    /** Runs a worker that throws each job's `data.reason`, until `count` jobs are failed. */
    async function runFailingWorker(count: number) {
      const worker = startWorker(async ({ data }) => {
        throw new Error(data.reason);
      });
      await waitForCount('failed', count);
      await worker.close();
    }

    return {
      queue,
      startWorker,
      waitForCount,
      runFailingWorker,
      createFlowProducer: () =>
        closeAfterTest(new library.FlowProducer(options)),
      /** Adds one job for each reason, and lets it fail. */
      async failJobs(reasons: string[], opts = {}) {
        await queue.addBulk(
          reasons.map((reason) => ({ name: 'send', data: { reason }, opts })),
        );
        await runFailingWorker(reasons.length);
      },
      /** Starts a worker that succeeds, and returns the growing list of the IDs that it ran. */
      recordRuns() {
        const ids: string[] = [];
        startWorker(async ({ id }) => void ids.push(id));
        return ids;
      },
    };
  };
}
