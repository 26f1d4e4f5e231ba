import type { Command } from '../../src/lib/resp/encodeCommands';
import { createHashCommand, mapRange, pickItem } from './sampleValues';

const JOB_INTERVAL_MS = 45_000;
const FAILURES = [
  'connect ETIMEDOUT 10.0.4.17:587',
  'connect ETIMEDOUT 10.0.4.17:587',
  'Template "order-shipped" has no locale pl-PL',
  'connect ETIMEDOUT 10.0.4.17:587',
  "Cannot read properties of undefined (reading 'email')",
  'connect ETIMEDOUT 10.0.4.17:587',
];

type SampleState = 'completed' | 'failed' | 'active' | 'wait' | 'delayed';

type JobFields = Record<string, string | number>;

interface SampleQueue {
  id: string;
  jobNames: string[];
  /** From the oldest jobs to the newest. */
  counts: Partial<Record<SampleState, number>>;
  isPaused?: boolean;
}

const QUEUES: SampleQueue[] = [
  {
    id: 'bull:emails',
    jobNames: ['order-shipped', 'receipt', 'password-reset'],
    counts: { completed: 60, failed: 186, active: 2, wait: 340, delayed: 6 },
  },
  {
    id: 'bull:thumbnails',
    jobNames: ['resize'],
    counts: { completed: 24, wait: 12 },
    isPaused: true,
  },
  { id: 'billing:invoices', jobNames: ['render'], counts: { completed: 9 } },
];

function createStackTrace(reason: string): string {
  return [
    `Error: ${reason}`,
    '    at sendMail (/app/src/mailer.js:88:11)',
    '    at async processEmail (/app/src/worker.js:31:5)',
  ].join('\n');
}

/** The fields that a job gains in `state`. */
function getStateFields(
  state: SampleState,
  index: number,
  addedAt: number,
): JobFields {
  const finished = { processedOn: addedAt + 9000, finishedOn: addedAt + 9400 };
  const failedReason = pickItem(FAILURES, index);
  const stacktrace = JSON.stringify(
    mapRange(3, () => [createStackTrace(failedReason)]),
  );
  const fieldsByState: Record<SampleState, JobFields> = {
    completed: { ...finished, atm: 1, returnvalue: '{"isSent":true}' },
    failed: { ...finished, atm: 3, failedReason, stacktrace },
    active: { processedOn: Date.now() },
    wait: {},
    delayed: { delay: 3_600_000 },
  };
  return fieldsByState[state];
}

function createQueue({ id, jobNames, counts, isPaused }: SampleQueue) {
  const states = Object.entries(counts).flatMap(([state, count]) =>
    mapRange(count, () => [state as SampleState]),
  );
  const startMs = Date.now() - states.length * JOB_INTERVAL_MS;

  const createJob = (state: SampleState, index: number): Command[] => {
    const jobId = index + 1;
    const addedAt = startMs + index * JOB_INTERVAL_MS;
    const score =
      state === 'delayed' ? (addedAt + 3_600_000) * 4096 : addedAt + 9400;
    return [
      createHashCommand(`${id}:${jobId}`, {
        name: pickItem(jobNames, index),
        data: JSON.stringify({ orderId: 77_060 + index, userId: 1001 + index }),
        opts: JSON.stringify({ attempts: 3 }),
        timestamp: addedAt,
        priority: 0,
        ...getStateFields(state, index, addedAt),
      }),
      state === 'wait' || state === 'active'
        ? ['LPUSH', `${id}:${state}`, jobId]
        : ['ZADD', `${id}:${state}`, score, jobId],
    ];
  };

  return [
    createHashCommand(`${id}:meta`, {
      'opts.maxLenEvents': 10_000,
      version: 'bullmq:6.9.14',
      ...(isPaused && { paused: 1 }),
    }),
    ['SET', `${id}:id`, states.length],
    ...states.flatMap(createJob),
  ];
}

/** BullMQ queues whose workers are down: one with failures, one that is paused and one that is idle. */
export function createBullMqData(): Command[] {
  return QUEUES.flatMap(createQueue);
}
