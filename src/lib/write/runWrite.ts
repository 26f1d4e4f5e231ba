import type { Session } from '../connection/Session';
import { checkWritePolicy } from '../connection/writePolicy';
import { hasErrorCode } from '../errors';
import { CANCELLED, type WriteOutcome } from './WriteOutcome';
import { Writer } from './Writer';

export type WriteTask<Result> = (writer: Writer) => Promise<Result>;

/** Resolves with true to go on. If `isRequired`, only the user can give that answer. */
export type ConfirmWrite = (isRequired: boolean) => Promise<boolean>;

/**
 * The one write path: applies the write policy, confirms, runs `task`, and
 * announces the keys that may have changed, whatever the outcome. Never rejects.
 */
export async function runWrite<Result>(
  session: Session,
  confirm: ConfirmWrite,
  task: WriteTask<Result>,
): Promise<WriteOutcome<Result>> {
  try {
    const decision = checkWritePolicy(session);
    if (!(await confirm(decision === 'confirm'))) return CANCELLED;
    // The connection may have dropped while the confirmation was open.
    checkWritePolicy(session);
  } catch (error) {
    return { status: 'notApplied', error };
  }

  const writer = new Writer(session);
  try {
    return { status: 'applied', result: await task(writer) };
  } catch (error) {
    // `task` also reads, and an unanswered read has changed nothing.
    const isUnknown = hasErrorCode(error, 'connection.outcomeUnknown');
    return { status: isUnknown ? 'unknown' : 'notApplied', error };
  } finally {
    for (const change of writer.listChanges()) session.keyChanges.emit(change);
  }
}
