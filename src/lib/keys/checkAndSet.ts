import type { ByteString } from '../bytes/byteString';
import { awaitWrite } from '../connection/awaitWrite';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { AppError } from '../errors';
import { type ExclusiveRunner, runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import {
  expectArray,
  expectBytes,
  expectValue,
  isUnavailable,
  type RespReply,
  type RespValue,
  ServerError,
} from '../resp/reply';
import { MISSING_TYPE } from './keyType';

const EXEC_REFUSAL = /^EXECABORT Transaction discarded because of: (.*)/;

export interface CheckAndSet {
  key: ByteString;
  /** The type that `key` must have; `MISSING_TYPE` to create it. */
  expectedType: string;
  /** Re-read what the user saw. */
  reads: readonly Command[];
  /**
   * Compares the replies to `reads` with what the user saw, and returns the
   * writes or throws. A transaction has no rollback, so the writes must be valid.
   */
  planWrites: (replies: RespReply[]) => readonly Command[];
  /**
   * Compares and writes without a transaction, so a change between the two
   * steps goes unnoticed. Only for a user who chose it after
   * `connection.transactionDenied`.
   */
  isUnchecked?: boolean;
}

export function createConflictError(): AppError {
  return new AppError(
    'connection.conflict',
    'The key changed after it was read',
  );
}

/**
 * Writes only if the key is as the user saw it, in two round trips, and returns
 * the replies to the writes. Rejects with the `connection` error `conflict`,
 * `keyMissing`, `keyExists`, `typeChanged`, `transactionDenied` or
 * `outcomeUnknown`, with a ServerError, or with what `planWrites` throws.
 */
export function runCheckAndSet(
  executor: CommandExecutor,
  edit: CheckAndSet,
): Promise<RespValue[]> {
  return executor.runExclusive(edit.key, (runner) =>
    edit.isUnchecked ? runUnchecked(runner, edit) : runChecked(runner, edit),
  );
}

async function runChecked(
  runner: ExclusiveRunner,
  edit: CheckAndSet,
): Promise<RespValue[]> {
  // The writes wait for MULTI's reply: if an ACL denies MULTI, they would run unguarded.
  const [watchReply, ...readReplies] = await runner.runBatch([
    ['WATCH', edit.key],
    ['TYPE', edit.key],
    ...edit.reads,
    ['MULTI'],
  ]);
  const multiReply = readReplies.pop();

  let writes: readonly Command[];
  try {
    checkType(edit, readReplies[0]);
    checkTransactionReply(watchReply);
    checkTransactionReply(multiReply);
    writes = edit.planWrites(readReplies.slice(1));
  } catch (error) {
    await resetTransaction(runner, watchReply, multiReply);
    throw error;
  }

  const replies = await awaitWrite(runner.runBatch([...writes, ['EXEC']]));
  const execReply = replies.pop();
  // A server that lacks EXEC leaves the transaction open; one that refuses it does not.
  if (isUnavailable(execReply)) await resetSocket(runner, 'DISCARD');
  // A write that the server refused to queue explains more than EXEC's own error.
  replies.forEach(expectValue);
  checkTransactionReply(unwrapExecRefusal(execReply));
  if (execReply === null) throw createConflictError();
  return expectArray(execReply).map(expectValue);
}

async function runUnchecked(
  runner: ExclusiveRunner,
  edit: CheckAndSet,
): Promise<RespValue[]> {
  const [typeReply, ...readReplies] = await runner.runBatch([
    ['TYPE', edit.key],
    ...edit.reads,
  ]);
  checkType(edit, typeReply);
  // One at a time, so that a refused write stops those that depend on it.
  const values: RespValue[] = [];
  for (const write of edit.planWrites(readReplies)) {
    const [reply] = await awaitWrite(runner.runBatch([write]));
    values.push(expectValue(reply));
  }
  return values;
}

function checkType(
  { expectedType }: CheckAndSet,
  reply: RespReply | undefined,
): void {
  const type = expectBytes(reply);
  if (type === expectedType) return;
  const message = `Expected type ${expectedType}, found ${type}`;
  if (type === MISSING_TYPE) {
    throw new AppError('connection.keyMissing', message);
  }
  throw expectedType === MISSING_TYPE
    ? new AppError('connection.keyExists', message)
    : new AppError('connection.typeChanged', message, { params: { type } });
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

async function resetSocket(
  runner: ExclusiveRunner,
  commandName: 'DISCARD' | 'UNWATCH',
): Promise<void> {
  try {
    await runCommand(runner, [commandName]);
  } catch {
    runner.close();
  }
}
