import type { ByteString } from '../bytes/byteString';
import type { ChangeDetails } from '../changes/Change';
import { AppError, hasErrorCode } from '../errors';
import type { CommandRunner, ExclusiveRunner } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import {
  expectArray,
  expectValue,
  isUnavailable,
  type RespReply,
  type RespValue,
  ServerError,
} from '../resp/reply';
import type { Writer } from '../write/Writer';
import { MISSING_TYPE, parseKeyType } from './keyType';
import { resetSocket } from './transaction';

/** A write to another element aborts the transaction too, so each attempt compares anew. */
export const MAX_ATTEMPT_COUNT = 3;
/** A full server runs these alone, but older ones refuse to queue them in a transaction. */
const REMOVAL_COMMANDS = new Set([
  'UNLINK',
  'HDEL',
  'SREM',
  'ZREM',
  'LREM',
  'XDEL',
]);
const EXEC_REFUSAL = /^EXECABORT Transaction discarded because of: (.*)/;

export interface CheckAndSet {
  key: ByteString;
  /** The type that `key` must have; `MISSING_TYPE` to create it. Without one, it only has to exist. */
  expectedType?: string;
  /** Rejects if `reads` would now return too much. It costs a round trip, so it is only for reads that cannot be bounded. */
  checkSize?: (runner: CommandRunner) => Promise<void>;
  /** Re-read what the user saw. */
  reads: readonly Command[];
  /**
   * Compares the replies to `reads` with what the user saw, and returns the
   * writes or throws. A transaction has no rollback, so the writes must be valid.
   */
  planWrites: (replies: RespReply[]) => readonly Command[];
  /**
   * Returns the before, after and revert for Changes. Called before the writes
   * are sent, without replies, and again with their replies if they succeed.
   */
  describeChange?: (writeReplies?: RespValue[]) => ChangeDetails;
  /**
   * Receives what the edit would reject with, and completes the write in
   * another way or throws. For a list, whose elements can move.
   */
  recover?: (writer: Writer, error: unknown) => Promise<RespValue[]>;
  /** `reads` return much data, so the edit stays off the main socket and is tried once. */
  isLarge?: boolean;
  /** The writes remove `key` to complete its rename to this name. */
  renamedTo?: ByteString;
}

/**
 * `watched` notices a change between the comparison and the writes. The others
 * do not, and are only for a user who chose them: `unwatched` after
 * `keyDetail.keyBusy` (the writes are still atomic), and `none` after
 * `connection.transactionDenied` or `keyDetail.transactionOutOfMemory`.
 */
export type Isolation = 'watched' | 'unwatched' | 'none';

const UNCHECKED_FALLBACKS = [
  { code: 'keyDetail.keyBusy', reason: 'busy', isolation: 'unwatched' },
  { code: 'connection.transactionDenied', reason: 'denied', isolation: 'none' },
  {
    code: 'keyDetail.transactionOutOfMemory',
    reason: 'outOfMemory',
    isolation: 'none',
  },
] as const;

export type UncheckedReason = (typeof UNCHECKED_FALLBACKS)[number]['reason'];

/** Returns the weaker isolation that the user can choose after `error`, if one helps. */
export function findUncheckedFallback(error: unknown) {
  return UNCHECKED_FALLBACKS.find(({ code }) => hasErrorCode(error, code));
}

/**
 * Writes only if the key is as the user saw it, in two round trips, and returns
 * the replies to the writes. Rejects with `keyDetail.keyBusy`, with the
 * `connection` error `keyMissing`, `keyExists`, `typeChanged`,
 * `transactionDenied` or `outcomeUnknown`, with a ServerError, or with what
 * `planWrites` throws.
 */
export async function runCheckAndSet(
  writer: Writer,
  edit: CheckAndSet,
  isolation: Isolation = 'watched',
): Promise<RespValue[]> {
  const { key, renamedTo, recover } = edit;
  // A failed check also shows that the screens are out of date.
  writer.markStale([key]);
  const replies = await runAttempts(writer, edit, isolation).catch(
    (error: unknown) => {
      if (!recover) throw error;
      return recover(writer, error);
    },
  );
  // An earlier attempt may have been refused, which is no partial failure.
  writer.record({ counts: { applied: 1 }, ...edit.describeChange?.(replies) });
  if (renamedTo !== undefined) writer.markRenamed(key, renamedTo);
  return replies;
}

async function runAttempts(
  writer: Writer,
  edit: CheckAndSet,
  isolation: Isolation,
): Promise<RespValue[]> {
  const executor = edit.isLarge ? writer.session.jobs : writer.session.main;
  const attemptCount = edit.isLarge ? 1 : MAX_ATTEMPT_COUNT;
  for (let attempt = 1; attempt <= attemptCount; attempt++) {
    if (edit.checkSize) await edit.checkSize(executor.forKey(edit.key));
    const replies = await executor.runExclusive(edit.key, (runner) =>
      isolation === 'none'
        ? runWithoutTransaction(writer, runner, edit)
        : runTransaction(writer, runner, edit, isolation === 'watched'),
    );
    if (replies !== null) return replies;
  }
  throw new AppError(
    'keyDetail.keyBusy',
    `Another client wrote to the key during each of ${attemptCount} attempts`,
  );
}

/** Returns null if a write to the watched key aborted the transaction, so that nothing ran. */
async function runTransaction(
  writer: Writer,
  runner: ExclusiveRunner,
  edit: CheckAndSet,
  isWatched: boolean,
): Promise<RespValue[] | null> {
  // The writes wait for MULTI's reply: if an ACL denies MULTI, they would run unguarded.
  const [watchReply, ...readReplies] = await runner.runBatch([
    isWatched ? ['WATCH', edit.key] : ['UNWATCH'],
    ['TYPE', edit.key],
    ...edit.reads,
    ['MULTI'],
  ]);
  const multiReply = readReplies.pop();

  let writes: readonly Command[];
  let replies: RespReply[];
  let isExecSent = false;
  try {
    checkType(edit, readReplies[0]);
    checkTransactionReply(watchReply);
    checkTransactionReply(multiReply);
    writes = edit.planWrites(readReplies.slice(1));
    writer.record(edit.describeChange?.() ?? {});
    // The write policy or a failover can make this reject without sending.
    replies = await writer.send([edit.key], () => {
      isExecSent = true;
      return runner.runBatch([...writes, ['EXEC']]);
    });
  } catch (error) {
    if (!isExecSent) await resetTransaction(runner, watchReply, multiReply);
    throw error;
  }

  const execReply = replies.pop();
  // A server that lacks EXEC leaves the transaction open; one that refuses it does not.
  if (isUnavailable(execReply)) await resetSocket(runner, 'DISCARD');
  checkQueueMemory(writes, replies);
  // A write that the server refused to queue explains more than EXEC's own error.
  replies.forEach(expectValue);
  checkTransactionReply(unwrapExecRefusal(execReply));
  return execReply === null
    ? null
    : expectWriteReplies(writer, expectArray(execReply));
}

async function runWithoutTransaction(
  writer: Writer,
  runner: ExclusiveRunner,
  edit: CheckAndSet,
): Promise<RespValue[]> {
  const [typeReply, ...readReplies] = await runner.runBatch([
    ['TYPE', edit.key],
    ...edit.reads,
  ]);
  checkType(edit, typeReply);
  // One at a time, so that a refused write stops those that depend on it.
  const replies: RespReply[] = [];
  const writes = edit.planWrites(readReplies);
  writer.record(edit.describeChange?.() ?? {});
  for (const write of writes) {
    replies.push(
      ...(await writer.send([edit.key], () => runner.runBatch([write]))),
    );
    if (replies.at(-1) instanceof ServerError) break;
  }
  return expectWriteReplies(writer, replies);
}

/** Throws the first error reply. The writes before it stay applied, also in a transaction. */
function expectWriteReplies(writer: Writer, replies: RespReply[]): RespValue[] {
  const errorIndex = replies.findIndex((reply) => reply instanceof ServerError);
  if (errorIndex > 0)
    writer.record({ counts: { applied: errorIndex, failed: 1 } });
  return replies.map(expectValue);
}

function checkType(
  { expectedType }: CheckAndSet,
  reply: RespReply | undefined,
): void {
  const type = parseKeyType(reply);
  if (expectedType ? type === expectedType : type !== MISSING_TYPE) return;
  const message = `Expected type ${expectedType ?? 'any'}, found ${type}`;
  if (type === MISSING_TYPE) {
    throw new AppError('connection.keyMissing', message);
  }
  throw expectedType === MISSING_TYPE
    ? new AppError('connection.keyExists', message)
    : new AppError('connection.typeChanged', message, { params: { type } });
}

function checkQueueMemory(
  writes: readonly Command[],
  [firstReply]: RespReply[],
): void {
  const canRunAlone = writes.every(([name]) =>
    REMOVAL_COMMANDS.has(String(name)),
  );
  if (canRunAlone && hasErrorCode(firstReply, 'connection.outOfMemory')) {
    throw new AppError(
      'keyDetail.transactionOutOfMemory',
      'The server is over maxmemory and refuses to queue a removal',
      { detail: firstReply.message },
    );
  }
}

function checkTransactionReply(reply: RespReply | undefined): void {
  if (isUnavailable(reply)) {
    throw new AppError('connection.transactionDenied', reply.message, {
      detail: reply.message,
    });
  }
  expectValue(reply);
}

/** Returns the error, such as NOPERM or OOM, that an EXECABORT names as its cause. */
function unwrapExecRefusal(
  reply: RespReply | undefined,
): RespReply | undefined {
  const cause =
    reply instanceof ServerError && EXEC_REFUSAL.exec(reply.message)?.[1];
  return cause ? new ServerError(cause) : reply;
}

/** Leaves the socket with no watched key and no open transaction, or closes it. */
async function resetTransaction(
  runner: ExclusiveRunner,
  watchReply: RespReply | undefined,
  multiReply: RespReply | undefined,
): Promise<void> {
  const isOpen = !(multiReply instanceof ServerError);
  if (!isOpen && watchReply instanceof ServerError) return;
  await resetSocket(runner, isOpen ? 'DISCARD' : 'UNWATCH');
}
