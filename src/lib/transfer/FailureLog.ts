import {
  type KeyFailure,
  MAX_LISTED_FAILURE_COUNT,
} from '../bulk/KeyOutcomeCounter';

/** The keys that a transfer leaves out. */
export interface FailureLog {
  /** The first `MAX_LISTED_FAILURE_COUNT` of them. */
  failures: KeyFailure[];
  failureCount: number;
}

export function addFailure(log: FailureLog, failure: KeyFailure): void {
  if (log.failureCount++ < MAX_LISTED_FAILURE_COUNT) log.failures.push(failure);
}
