import { ChangeRecorder } from '../changes/ChangeRecorder';
import type { Session } from '../connection/Session';
import { checkWritePolicy } from '../connection/writePolicy';
import { CANCELLED, type WriteOutcome } from './WriteOutcome';
import { Writer } from './Writer';

export type WriteTask<Result> = (writer: Writer) => Promise<Result>;

/** Resolves with true to go on. If `isRequired`, only the user can give that answer. */
export type ConfirmWrite = (isRequired: boolean) => Promise<boolean>;

/**
 * The one write path: applies the write policy, confirms, runs `task`, lists it
 * in Changes under `title`, and announces the keys that may have changed,
 * whatever the outcome. Never rejects.
 */
export async function runWrite<Result>(
  session: Session,
  confirm: ConfirmWrite,
  task: WriteTask<Result>,
  title = '',
): Promise<WriteOutcome<Result>> {
  try {
    const decision = checkWritePolicy(session);
    if (!(await confirm(decision === 'confirm'))) return CANCELLED;
    // The connection may have dropped while the confirmation was open.
    checkWritePolicy(session);
  } catch (error) {
    return { status: 'notApplied', error };
  }

  // This shares the round trip in which a save reads, so its writes can still be refused.
  void session.sentinels?.checkPrimary();
  const recorder = new ChangeRecorder(session, title);
  const writer = new Writer(session, recorder);
  try {
    return recorder.recordResult(await task(writer));
  } catch (error) {
    return recorder.recordFailure(error);
  } finally {
    for (const change of writer.listChanges()) session.keyChanges.emit(change);
  }
}
