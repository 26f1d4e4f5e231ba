import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import { createId } from '../createId';
import { hasErrorCode, toErrorInfo } from '../errors';
import { ServerError } from '../resp/reply';
import { toWriteFailure, type WriteOutcome } from '../write/WriteOutcome';
import {
  type Change,
  type ChangeDetails,
  type ChangeStatus,
  getCountsStatus,
  type WriteStatus,
} from './Change';

const MAX_LISTED_KEY_COUNT = 20;

/** Builds the entry of one write from its requests, and announces it on `session.writes`. */
export class ChangeRecorder {
  private readonly id = createId();
  private readonly keys = new Set<ByteString>();
  private hasMoreKeys = false;
  private details: ChangeDetails = {};
  /** Of replies, for a write that reports no counts of its own. */
  private readonly replyCounts = { applied: 0, failed: 0, unknown: 0 };
  private firstError: unknown;
  private origin?: Pick<Change, 'startedAt' | 'connection'>;

  constructor(
    private readonly session: Session,
    private readonly title: string,
  ) {}

  addDetails(details: ChangeDetails): void {
    this.details = { ...this.details, ...details };
  }

  /** The first request creates the entry. */
  addRequest(keys: readonly ByteString[]): void {
    for (const key of keys) {
      if (this.keys.size < MAX_LISTED_KEY_COUNT) this.keys.add(key);
      else this.hasMoreKeys ||= !this.keys.has(key);
    }
    this.origin ??= this.announceStart();
  }

  /** Accepts a reply, or arrays of replies. */
  addReply(reply: unknown): void {
    if (Array.isArray(reply)) reply.forEach((item) => this.addReply(item));
    else if (reply instanceof ServerError) this.addError(reply);
    else this.replyCounts.applied++;
  }

  addError(cause: unknown): void {
    const { status, error } = toWriteFailure(cause);
    this.replyCounts[status === 'unknown' ? 'unknown' : 'failed']++;
    this.firstError ??= error;
  }

  /** Ends a write whose task returned `result`. */
  recordResult<Result>(result: Result): WriteOutcome<Result> {
    const status = getCountsStatus(this.details.counts ?? this.replyCounts);
    return {
      status,
      result,
      change: this.announceEnd(status, this.firstError),
    };
  }

  /** Ends a write whose task threw `error`. */
  recordFailure(error: unknown): WriteOutcome<never> {
    // The task also reads, and an unanswered read has changed nothing.
    const isUnknown = hasErrorCode(error, 'connection.outcomeUnknown');
    const knownStatus = this.details.counts?.applied ? 'partial' : 'notApplied';
    const status = isUnknown ? 'unknown' : knownStatus;
    return { status, error, change: this.announceEnd(status, error) };
  }

  /** Returns undefined if the write sent nothing. */
  private announceEnd(status: WriteStatus, cause: unknown): Change | undefined {
    if (this.origin === undefined) return undefined;
    const isSuccess = status === 'applied' || status === 'unchanged';
    const error = isSuccess ? undefined : cause;
    const change = {
      ...this.createChange(this.origin, status),
      verify: status === 'unknown' ? this.details.verify : undefined,
      error: error === undefined ? undefined : toErrorInfo(error),
    };
    this.session.writes.emit(change);
    return change;
  }

  private announceStart() {
    const { connection } = this.session;
    const origin = { startedAt: Date.now(), connection };
    this.session.writes.emit(this.createChange(origin, 'running'));
    return origin;
  }

  private createChange(
    origin: Pick<Change, 'startedAt' | 'connection'>,
    status: ChangeStatus,
  ): Change {
    return {
      ...this.details,
      ...origin,
      id: this.id,
      title: this.title,
      dbIndex: this.details.dbIndex ?? this.session.dbIndex,
      keys: [...this.keys],
      hasMoreKeys: this.hasMoreKeys,
      status,
    };
  }
}
