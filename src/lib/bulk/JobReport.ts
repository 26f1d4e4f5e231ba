import type { ErrorInfo } from '../errors';

export type JobStatus = 'running' | 'cancelled' | 'finished' | 'failed';

/** How many keys or commands had each outcome. The rest were not sent, or never left their transaction's queue. */
export interface OutcomeCounts {
  succeeded: number;
  /** The key exists, and the job's options exclude it or it needs no change. */
  unchanged: number;
  /** The key had expired or been deleted. */
  missing: number;
  failed: number;
  /** The command was sent, and the socket closed before its reply. */
  unknown: number;
  /** The command was queued in a transaction that DISCARD ended. */
  discarded: number;
}

export interface JobReport {
  /** `failed` means that the job stopped early. Error replies do not stop it. */
  status: JobStatus;
  totalCount: number;
  counts: OutcomeCounts;
  /** Why the status is `failed`. */
  error?: ErrorInfo;
}

export interface JobOptions<Report extends JobReport> {
  /** Stops the job after the batch that is in flight. */
  signal?: AbortSignal;
  /** Throttled, and never called after the job has ended. */
  onProgress?: (report: Report) => void;
}

export const ZERO_COUNTS: OutcomeCounts = {
  succeeded: 0,
  unchanged: 0,
  missing: 0,
  failed: 0,
  unknown: 0,
  discarded: 0,
};

export function getProcessedCount(counts: OutcomeCounts): number {
  const { succeeded, unchanged, missing, failed, unknown, discarded } = counts;
  return succeeded + unchanged + missing + failed + unknown + discarded;
}

export function getUnsentCount({ totalCount, counts }: JobReport): number {
  return totalCount - getProcessedCount(counts);
}

/** True if the job ran to its end without a failure. */
export function isSuccessful({ status, counts }: JobReport): boolean {
  return status === 'finished' && counts.failed === 0;
}
