import { ZERO_COUNTS } from '../lib/bulk/JobReport';
import type { KeyJobReport } from '../lib/bulk/runCountedJob';
import { isSameServer } from '../lib/connection/serverAddress';
import type { Session } from '../lib/connection/Session';
import { AppError } from '../lib/errors';
import type { LocalFile } from '../lib/files/LocalFile';
import {
  fetchKeyVersions,
  type KeyVersions,
} from '../lib/transfer/fetchKeyVersions';
import { importKeys } from '../lib/transfer/importKeys';
import { countWrites, type KeyDifference } from '../lib/transfer/previewImport';
import type { AskTransferQuestion } from '../lib/transfer/TransferOptions';
import { type ConfirmWrite, runWrite } from '../lib/write/runWrite';
import type { Writer } from '../lib/write/Writer';
import type { AppThunk } from './AppThunk';
import { selectConnection } from './selectors';
import {
  type PreviewedTransfer,
  transferChanged,
  type TransferKind,
  type WriteKind,
  type WrittenTransfer,
} from './transferSlice';
import type { Workspace } from './Workspace';

export interface TransferPrompts {
  /** Names the write in Changes. */
  title: string;
  confirm: ConfirmWrite;
  ask: AskTransferQuestion;
}

/** Runs `task` on the server that was previewed, with the file that it was compared to. */
function runInDestination<Result>(
  workspace: Workspace,
  kind: WriteKind,
  { destination }: PreviewedTransfer,
  task: (session: Session, file: LocalFile) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { workspaces }) => {
    const { file } = workspace.transfers[kind];
    const connection = selectConnection(getState(), destination.connection.id);
    if (
      !file ||
      !connection ||
      !isSameServer(connection, destination.connection)
    ) {
      throw new AppError('transfer.destinationChanged', 'The preview is stale');
    }
    return workspaces.runInSession(connection, destination.dbIndex, (target) =>
      task(target.session, file),
    );
  };
}

export function fetchDifference(
  workspace: Workspace,
  kind: WriteKind,
  previewed: PreviewedTransfer,
  difference: KeyDifference,
): AppThunk<Promise<KeyVersions>> {
  return runInDestination(workspace, kind, previewed, (session, file) =>
    fetchKeyVersions(session, file, difference),
  );
}

/** Writes what `previewed` shows, under the destination's write policy. Resolves with undefined if the user declines. */
export function writeTransfer(
  workspace: Workspace,
  kind: WriteKind,
  previewed: PreviewedTransfer,
  { title, confirm, ask }: TransferPrompts,
): AppThunk<Promise<WrittenTransfer | undefined>> {
  return async (dispatch, getState, { workspaces }) => {
    const { subject, destination, preview, shouldReplace } = previewed;
    const slot = workspace.transfers[kind];

    const writeKeys = async (writer: Writer, file: LocalFile) => {
      // The form can change while the destination connects.
      if (getState().transfer.transfers[kind] !== previewed) return undefined;
      const signal = slot.start();
      const showReport = (report: KeyJobReport) => {
        const isStopping = signal.aborted;
        const transfer: WrittenTransfer = {
          phase: 'write',
          subject,
          destination,
          report,
          isStopping,
        };
        if (workspaces.active === workspace) {
          dispatch(transferChanged({ kind, transfer }));
        }
        return transfer;
      };
      showReport({
        status: 'running',
        totalCount: countWrites(preview, shouldReplace),
        counts: ZERO_COUNTS,
        failures: [],
        unreachableNodes: [],
      });
      writer.record({ subject });
      const options = { shouldReplace, ask, signal, onProgress: showReport };
      const report = await importKeys(writer, file, preview, options);
      slot.discard();
      return showReport(report);
    };

    const outcome = await dispatch(
      runInDestination(workspace, kind, previewed, (session, file) =>
        runWrite(session, confirm, (writer) => writeKeys(writer, file), title),
      ),
    );
    if ('result' in outcome) return outcome.result;
    if (outcome.status === 'cancelled') return undefined;
    throw outcome.error;
  };
}

/** The write stops after the batch that is in flight. */
export function stopWrite(workspace: Workspace, kind: TransferKind): AppThunk {
  return (dispatch, getState) => {
    const current = getState().transfer.transfers[kind];
    if (current?.phase !== 'write') return;
    workspace.transfers[kind].abort();
    const transfer = { ...current, isStopping: true };
    dispatch(transferChanged({ kind, transfer }));
  };
}
