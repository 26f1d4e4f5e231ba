import type { Change } from '../changes/Change';
import { AppError, hasErrorCode, isUnanswered } from '../errors';

export interface WriteFailure {
  /** `unknown` means that the write was sent and got no reply. */
  status: 'notApplied' | 'unknown';
  error: unknown;
}

export type WriteOutcome<Result> =
  /** The task ran to its end. For many keys or commands, `change.status` says how they fared. */
  (
    | { status: 'applied'; result: Result; error?: undefined }
    /** The user declined the confirmation. */
    | { status: 'cancelled'; error?: undefined }
    | WriteFailure
  ) & {
    /** The entry in Changes. Absent if nothing was sent. */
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
