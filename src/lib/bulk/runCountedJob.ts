import type { Job } from '../connection/JobRunner';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import { type ErrorInfo, toErrorInfo } from '../errors';
import type { Writer } from '../write/Writer';
import {
  getProcessedCount,
  type JobOptions,
  type JobReport,
  type JobStatus,
} from './JobReport';
import { type KeyFailure, KeyOutcomeCounter } from './KeyOutcomeCounter';

export interface KeyJobReport extends JobReport {
  /** The first `MAX_LISTED_FAILURE_COUNT` failed keys. */
  failures: readonly KeyFailure[];
  /** `host:port` of each primary that failed during the job. */
  unreachableNodes: string[];
}

export interface CountedJob extends Job {
  writer: Writer;
  counter: KeyOutcomeCounter;
  reportProgress: () => void;
}

/** Runs `task`, which writes `totalCount` keys, and records its counts in Changes however it ends. Never rejects. */
export async function runCountedJob(
  writer: Writer,
  totalCount: number,
  { signal, onProgress }: JobOptions<KeyJobReport>,
  task: (job: CountedJob) => Promise<void>,
): Promise<KeyJobReport> {
  const counter = new KeyOutcomeCounter();
  const createReport = (status: JobStatus): KeyJobReport => ({
    status,
    totalCount,
    counts: { ...counter.counts },
    failures: [...counter.failures],
    unreachableNodes: [...counter.nodeFailures.keys()],
  });
  const throttle = createThrottle(
    () => onProgress?.(createReport('running')),
    PROGRESS_INTERVAL_MS,
  );

  let stopCause: ErrorInfo | undefined;
  try {
    await writer.session.runJob(signal, (job) =>
      task({ ...job, writer, counter, reportProgress: throttle.schedule }),
    );
  } catch (error) {
    stopCause = toErrorInfo(error);
  }
  throttle.cancel();

  const error = stopCause ?? [...counter.nodeFailures.values()][0];
  const { succeeded, unchanged, missing, failed, unknown } = counter.counts;
  const notRun = totalCount - getProcessedCount(counter.counts);
  const skipped = unchanged + missing;
  writer.record({
    counts: { applied: succeeded, skipped, failed, unknown, notRun },
  });
  return error
    ? { ...createReport('failed'), error }
    : createReport(notRun === 0 ? 'finished' : 'cancelled');
}
