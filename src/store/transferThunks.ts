import dayjs from 'dayjs';
import type { ByteString } from '../lib/bytes/byteString';
import type { Session } from '../lib/connection/Session';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../lib/createThrottle';
import { AppError, toErrorInfo } from '../lib/errors';
import type { LocalFile } from '../lib/files/LocalFile';
import { parsePattern } from '../lib/scan/pattern';
import {
  type ExportedFile,
  exportKeys,
  type KeySelection,
} from '../lib/transfer/exportKeys';
import { readCommandFile } from '../lib/transfer/file/readCommandFile';
import { previewImport } from '../lib/transfer/previewImport';
import type {
  AskTransferQuestion,
  TransferOptions,
} from '../lib/transfer/TransferOptions';
import type { AppThunk } from './AppThunk';
import { selectConnection } from './selectors';
import {
  type Destination,
  type ExportKind,
  isWriting,
  type Transfer,
  transferChanged,
  transferDraftChanged,
  type TransferKind,
  type TransferSource,
} from './transferSlice';
import type { Workspace } from './Workspace';

interface TransferRun {
  adoptFile: (file: LocalFile) => LocalFile;
  /** Shows `phase`, and returns the options of its work. */
  startPhase: (phase: 'read' | 'compare') => TransferOptions;
}

/** Stops the transfer and deletes its file. One that is writing goes on. */
export function discardTransfer(kind: TransferKind): AppThunk {
  return (dispatch, getState, { workspaces }) => {
    if (isWriting(getState().transfer.transfers[kind])) return;
    workspaces.active?.transfers[kind].discard();
    dispatch(transferChanged({ kind }));
  };
}

export function changeTransferSource(source: TransferSource): AppThunk {
  return (dispatch) => {
    dispatch(discardTransfer('copy'));
    dispatch(discardTransfer('export'));
    dispatch(transferDraftChanged({ source }));
  };
}

/** Replaces the transfer of `kind` with the result of `task`, which only reads. */
function runTransfer(
  workspace: Workspace,
  kind: TransferKind,
  ask: AskTransferQuestion,
  task: (run: TransferRun) => Promise<Transfer | undefined>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const slot = workspace.transfers[kind];
    slot.discard();
    const signal = slot.start();
    let transfer: Transfer | undefined;
    const showTransfer = () => {
      if (!signal.aborted) dispatch(transferChanged({ kind, transfer }));
    };
    const throttle = createThrottle(showTransfer, PROGRESS_INTERVAL_MS);
    const result = await task({
      adoptFile(file) {
        slot.adoptFile(file, signal);
        return file;
      },
      startPhase(phase) {
        transfer = { phase };
        showTransfer();
        return {
          ask,
          signal,
          onProgress(progress) {
            transfer = { phase, progress };
            throttle.schedule();
          },
        };
      },
    }).catch((error): Transfer => ({
      phase: 'failed',
      error: toErrorInfo(error),
    }));
    throttle.cancel();
    if (signal.aborted) return;
    dispatch(transferChanged({ kind, transfer: result }));
    if (result === undefined || result.phase === 'failed') slot.discard();
  };
}

function createFileName({ connection, dbIndex }: Session): string {
  const name = connection.name.replace(/[^\w-]+/g, '-').slice(0, 40);
  const time = dayjs().format('YYYYMMDD-HHmmss');
  return `keys-${name}-db${dbIndex}-${time}.jsonl`;
}

function toKeySelection(source: TransferSource): KeySelection {
  const { patternText, rules, keys } = source;
  return keys ? { keys } : { pattern: parsePattern(patternText), rules };
}

function readKeys(
  { session }: Workspace,
  source: TransferSource,
  run: TransferRun,
): AppThunk<Promise<ExportedFile>> {
  return async (_dispatch, _getState, { services }) => {
    const options = run.startPhase('read');
    const name = createFileName(session);
    const file = run.adoptFile(await services.files.create(name));
    const selection = toKeySelection(source);
    return {
      file,
      report: await exportKeys(session, selection, file, options),
    };
  };
}

export function startExport(
  workspace: Workspace,
  kind: ExportKind,
  source: TransferSource,
  ask: AskTransferQuestion,
): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      runTransfer(workspace, kind, ask, async (run) => {
        const { file, report } = await dispatch(
          readKeys(workspace, source, run),
        );
        const { name: fileName, byteCount } = file;
        return {
          phase: 'exported',
          report,
          fileName,
          byteCount,
          isSaved: false,
        };
      }),
    );
}

/** Asks where to keep the exported file. */
export function saveExport(
  workspace: Workspace,
  kind: ExportKind,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getTransfer = () => getState().transfer.transfers[kind];
    const exported = getTransfer();
    if (exported?.phase !== 'exported') return;
    const isSaved = await workspace.transfers[kind].file?.save();
    if (!isSaved || getTransfer() !== exported) return;
    dispatch(transferChanged({ kind, transfer: { ...exported, isSaved } }));
  };
}

/** Reads the keys into a cache file, so that the copy writes exactly what was previewed. */
export function previewCopy(
  workspace: Workspace,
  chosen: Destination,
  ask: AskTransferQuestion,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { workspaces }) => {
    const { source } = getState().transfer;
    const { dbIndex } = chosen;
    const connection =
      selectConnection(getState(), chosen.connection.id) ?? chosen.connection;
    return dispatch(
      runTransfer(workspace, 'copy', ask, (run) => {
        run.startPhase('read');
        // A destination that cannot be reached fails before anything is read.
        return workspaces.runInSession(connection, dbIndex, async (target) => {
          const { file, report } = await dispatch(
            readKeys(workspace, source, run),
          );
          const options = run.startPhase('compare');
          return {
            phase: 'previewed',
            subject: source.keys ? undefined : source.patternText.trim(),
            destination: { connection, dbIndex },
            preview: await previewImport(target.session, file, options, report),
            sourceReport: report,
            shouldReplace: false,
          };
        });
      }),
    );
  };
}

/** Previews the export that the user picks, or passes the text of a file of commands to `onCommands`. */
export function previewFile(
  workspace: Workspace,
  ask: AskTransferQuestion,
  onCommands: (text: string) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, workspaces }) => {
    const file = await services.files.pick();
    if (file === undefined) return;
    if (workspaces.active !== workspace) return file.remove();
    const { session } = workspace;
    const { connection, dbIndex } = session;
    await dispatch(
      runTransfer(workspace, 'import', ask, async (run) => {
        const options = run.startPhase('compare');
        const commandsText = await readCommandFile(run.adoptFile(file));
        if (commandsText !== undefined) return void onCommands(commandsText);
        return {
          phase: 'previewed',
          subject: file.name,
          destination: { connection, dbIndex },
          preview: await previewImport(session, file, options),
          shouldReplace: false,
        };
      }),
    );
  };
}

/** Exports `keys`, and then asks where to keep the file. */
export function startBackup(
  workspace: Workspace,
  keys: readonly ByteString[],
  ask: AskTransferQuestion,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const source = { patternText: '', keys };
    await dispatch(startExport(workspace, 'backup', source, ask));
    await dispatch(saveExport(workspace, 'backup'));
  };
}

/** Hands over the saved backup, whose file the caller then removes. Throws `transfer.backupMissing`. */
export function takeBackup(workspace: Workspace): AppThunk<ExportedFile> {
  return (dispatch, getState) => {
    const { backup } = getState().transfer.transfers;
    const isSaved = backup?.phase === 'exported' && backup.isSaved;
    const file = isSaved && workspace.transfers.backup.takeFile();
    if (!file)
      throw new AppError('transfer.backupMissing', 'No backup is saved');
    dispatch(discardTransfer('backup'));
    return { file, report: backup.report };
  };
}
