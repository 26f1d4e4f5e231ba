import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import type { Connection } from '../connection/Connection';
import type { ErrorInfo } from '../errors';
import type { Revert } from './Revert';

/** How a write ended. */
export type WriteStatus =
  | 'applied'
  /** Some of its keys or commands were applied, and others were not. */
  | 'partial'
  /** At least one request was sent and got no reply. */
  | 'unknown'
  | 'notApplied'
  /** The server found nothing to change. */
  | 'unchanged';

export type ChangeStatus = WriteStatus | 'running';

/** The keys or commands of one write, by outcome. */
export interface ChangeCounts {
  applied?: number;
  failed?: number;
  unknown?: number;
  /** Needed no change, such as a key that was already gone. */
  skipped?: number;
  /** Never sent, because the write was stopped. */
  notRun?: number;
}

/** Users' data. It stays in memory, within a byte limit, and is shared only on request. */
export interface ChangeCopy {
  /** The field, member, index or JSON path that `before` and `after` belong to. */
  element?: ByteString;
  /** Undefined if the value did not exist. */
  before?: ByteString;
  /** Undefined if the value no longer exists. */
  after?: ByteString;
  /** Command lines, with their secrets masked. */
  commands?: readonly string[];
  revert?: Revert;
}

/** What a write can add to its entry through `Writer.record`. */
export interface ChangeDetails extends ChangeCopy {
  /** Names the target beyond its keys, such as a channel, a pattern or a command name. Never a value. */
  subject?: string;
  /** Decides the status of a write that has many keys or commands. */
  counts?: ChangeCounts;
  /** The database that was written to, if it is not the session's. */
  dbIndex?: number;
  /** Settles an unknown outcome by a read. Resolves with true if the unanswered part was applied, and undefined if the read cannot tell. */
  verify?: (executor: CommandExecutor) => Promise<boolean | undefined>;
  /** The `id` of the change that this one reverts. */
  revertedId?: string;
}

/** One write that this app sent. */
export interface Change extends ChangeDetails {
  id: string;
  title: string;
  /** Milliseconds since the epoch. */
  startedAt: number;
  /** As it was at the time of the write. */
  connection: Connection;
  dbIndex: number;
  /** The first keys that it addressed. */
  keys: readonly ByteString[];
  hasMoreKeys: boolean;
  status: ChangeStatus;
  error?: ErrorInfo;
  isReverted?: boolean;
  /** The byte limit has removed its `ChangeCopy`. */
  isCopyDropped?: boolean;
}

export function getCountsStatus({
  applied = 0,
  failed = 0,
  unknown = 0,
  notRun = 0,
}: ChangeCounts): WriteStatus {
  if (unknown > 0) return 'unknown';
  if (failed + notRun > 0) return applied > 0 ? 'partial' : 'notApplied';
  return applied > 0 ? 'applied' : 'unchanged';
}

/** The result of `verify` for a `current` value. A third value may have followed either version. */
export function isChangeApplied(
  current: ByteString | undefined,
  { before, after }: Pick<ChangeCopy, 'before' | 'after'>,
): boolean | undefined {
  if (current === after) return true;
  return current === before ? false : undefined;
}

/** A revert checks the server first, so it is also safe after an unknown outcome. */
export function canRevert(
  change: Change,
): change is Change & { revert: Revert } {
  return (
    change.revert !== undefined &&
    !change.isReverted &&
    ['applied', 'partial', 'unknown'].includes(change.status)
  );
}
