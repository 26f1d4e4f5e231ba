import { canRevert } from '../lib/changes/Change';
import { type AskRevertQuestion, runRevert } from '../lib/changes/runRevert';
import { isSameServer } from '../lib/connection/serverAddress';
import { AppError } from '../lib/errors';
import { CANCELLED, type WriteOutcome } from '../lib/write/WriteOutcome';
import type { AppThunk } from './AppThunk';
import { selectConnection } from './selectors';

function createRefusal(
  name:
    'alreadyReverted' | 'copyDropped' | 'connectionDeleted' | 'serverChanged',
): AppError {
  return new AppError(`changes.${name}`, `The revert was refused: ${name}`);
}

/** Reverts a change on its own connection and database, whichever session is active. Never rejects. */
export const revertChange =
  (
    changeId: string,
    title: string,
    ask: AskRevertQuestion,
  ): AppThunk<Promise<WriteOutcome<unknown>>> =>
  async (_dispatch, getState, { workspaces }) => {
    const { changeLog } = workspaces;
    if (changeLog.revertingIds.has(changeId)) return CANCELLED;
    changeLog.revertingIds.add(changeId);
    try {
      const change = changeLog.get(changeId);
      if (change?.isReverted) throw createRefusal('alreadyReverted');
      if (!change || !canRevert(change)) throw createRefusal('copyDropped');
      const connection = selectConnection(getState(), change.connection.id);
      if (connection === undefined) throw createRefusal('connectionDeleted');
      if (!isSameServer(connection, change.connection)) {
        throw createRefusal('serverChanged');
      }
      return await workspaces.runInSession(
        connection,
        change.dbIndex,
        ({ session }) => runRevert(session, change, title, ask),
      );
    } catch (error) {
      return { status: 'notApplied', error };
    } finally {
      changeLog.revertingIds.delete(changeId);
    }
  };
