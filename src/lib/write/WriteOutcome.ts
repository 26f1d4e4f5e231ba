import type { Change, WriteStatus } from '../changes/Change';
import { AppError, hasErrorCode, isUnanswered } from '../errors';

interface WriteFailure {
  /** `unknown` means that the write was sent and got no reply. */
  status: 'notApplied' | 'unknown';
  error: unknown;
}

/** Has a `result` if the task returned, which it can do with any status, and an `error` if it threw. */
export type WriteOutcome<Result> = (
  | { status: WriteStatus; result: Result; error?: undefined }
  | { status: WriteFailure['status'] | 'partial'; error: unknown }
  /** The user declined the confirmation. */
  | { status: 'cancelled'; error?: undefined }
) & {
  /** The entry in Changes, which has the same status. Absent if nothing was sent. */
  change?: Change;
};

export const CANCELLED = { status: 'cancelled' } as const;

/** Classifies the rejection of a request that writes, or its error reply. */
export function toWriteFailure(error: unknown): WriteFailure {
  if (hasErrorCode(error, 'connection.outcomeUnknown')) {
    return { status: 'unknown', error };
  }
  if (!isUnanswered(error)) return { status: 'notApplied', error };
  return {
    status: 'unknown',
    error: new AppError(
      'connection.outcomeUnknown',
      'The socket closed before the write was answered',
      { detail: error.info.detail, cause: error.info },
    ),
  };
}
