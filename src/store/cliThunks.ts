import { t } from 'i18next';
import type { ByteString } from '../lib/bytes/byteString';
import {
  type CliEntry,
  createNoticeFields,
  formatLiveCommand,
  type ParsedLine,
  rewriteLine,
  summarizeOutcome,
} from '../lib/cli/cliEntry';
import { boundHistory, getHistoryFormat } from '../lib/cli/cliHistory';
import type { CliRunner } from '../lib/cli/CliRunner';
import type { CommandCatalog } from '../lib/cli/commandCatalog';
import { describeCommand } from '../lib/cli/CommandLog';
import { getOutcomeNode, isErrorOutcome } from '../lib/cli/commandOutcome';
import { findSecrets } from '../lib/cli/maskSecrets';
import { splitReply } from '../lib/cli/replyBlocks';
import { getFirstPrimary } from '../lib/connection/getFirstPrimary';
import type { Session } from '../lib/connection/Session';
import { createId } from '../lib/createId';
import { runTaskInSlices } from '../lib/task';
import type { Writer } from '../lib/write/Writer';
import type { AppThunk } from './AppThunk';
import {
  commandFinished,
  commandStarted,
  keylessNodeChosen,
  limitTranscript,
  promptChanged,
  transcriptChanged,
  type TranscriptItem,
} from './cliSlice';
import { selectConnection } from './selectors';
import type { Workspace } from './Workspace';

interface CommandContext {
  catalog: CommandCatalog;
  knownSecrets: ByteString[];
  /** Required if the command writes. */
  writer?: Writer;
}

function createEntryIdentity({ session, cli }: Workspace) {
  const { connectionId } = session;
  const { dbIndex } = cli.runner.state;
  return { id: createId(), connectionId, at: Date.now(), dbIndex };
}

function reportPrompt({ state }: CliRunner) {
  const { dbIndex, queuedCommands } = state;
  return promptChanged({ dbIndex, queuedCount: queuedCommands?.length });
}

/** Fixes a cluster's node for commands without a key, so that it is the one that the screen names. */
function chooseDefaultNode(session: Session): AppThunk {
  return (dispatch, getState) => {
    if (session.state.status !== 'connected' || !session.isCluster) return;
    if (getState().cli.keylessEndpoint !== undefined) return;
    dispatch(keylessNodeChosen(getFirstPrimary(session.main).endpoint));
  };
}

/** Loads the stored history on the first call for the active `workspace`. */
export function openCli(workspace: Workspace): AppThunk {
  return (dispatch, getState, context) => {
    if (getState().cli.prompt !== undefined) return;
    const { session, cli } = workspace;
    cli.lossAdded.subscribe(() => {
      if (getState().cli.runningCommand === undefined) {
        dispatch(appendItems(workspace, []));
      }
    });

    dispatch(chooseDefaultNode(session));
    session.stateChanges.subscribe(() => dispatch(chooseDefaultNode(session)));

    const format = getHistoryFormat(session.connectionId);
    const entries = boundHistory(
      context.documents.load(format) ?? [],
      getState().settings.cliHistorySize,
    );
    dispatch(transcriptChanged(entries.map((entry) => ({ entry }))));
    dispatch(reportPrompt(cli.runner));
  };
}

/** Replaces the transcript and the stored history. Does nothing once `workspace` is no longer active. */
export function saveTranscript(
  workspace: Workspace,
  newItems: TranscriptItem[],
): AppThunk {
  return (dispatch, getState, context) => {
    if (context.workspaces.active !== workspace) return;
    const { cliHistorySize } = getState().settings;
    const items = limitTranscript(newItems, cliHistorySize);
    const entries = items.map((item) => item.entry);
    dispatch(transcriptChanged(items));
    context.documents.save(
      getHistoryFormat(workspace.session.connectionId),
      boundHistory(entries, cliHistorySize),
    );

    const { typedLines } = workspace.cli;
    const ids = new Set(entries.map((entry) => entry.id));
    for (const id of typedLines.keys()) if (!ids.has(id)) typedLines.delete(id);
  };
}

/** Adds to the history of `connectionId`, for a session that has closed. */
function appendToHistory(connectionId: string, entries: CliEntry[]): AppThunk {
  return (dispatch, getState, { workspaces, documents }) => {
    const state = getState();
    const { active } = workspaces;
    if (active?.session.connectionId === connectionId && state.cli.prompt) {
      const items = entries.map((entry) => ({ entry }));
      dispatch(saveTranscript(active, [...state.cli.items, ...items]));
    } else if (entries.length > 0 && selectConnection(state, connectionId)) {
      const format = getHistoryFormat(connectionId);
      const history = [...(documents.load(format) ?? []), ...entries];
      const { cliHistorySize } = state.settings;
      documents.save(format, boundHistory(history, cliHistorySize));
    }
  };
}

function appendItems(workspace: Workspace, items: TranscriptItem[]): AppThunk {
  return (dispatch, getState, context) => {
    const { runner, pendingLosses } = workspace.cli;
    const notices = pendingLosses.splice(0).map((loss) => ({
      entry: {
        ...createEntryIdentity(workspace),
        ...createNoticeFields(t(`cli:lost.${loss}`)),
      },
    }));
    const newItems = [...items, ...notices];
    if (context.workspaces.active !== workspace) {
      const entries = newItems.map((item) => item.entry);
      dispatch(appendToHistory(workspace.session.connectionId, entries));
      return;
    }
    dispatch(commandFinished());
    dispatch(reportPrompt(runner));
    dispatch(saveTranscript(workspace, [...getState().cli.items, ...newItems]));
  };
}

/** Runs a command that has passed the CLI's rules, and records its outcome. */
export function runCliCommand(
  workspace: Workspace,
  parsedLine: ParsedLine,
  { writer, ...maskContext }: CommandContext,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { args } = parsedLine;
    const { catalog, knownSecrets } = maskContext;
    const { runner, typedLines } = workspace.cli;
    const { queuedCommands, dbIndex } = runner.state;
    const identity = createEntryIdentity(workspace);
    const liveCommand = formatLiveCommand(parsedLine);
    dispatch(commandStarted(liveCommand));

    const { keylessEndpoint } = getState().cli;
    const outcome = await runner.runCommand(args, {
      catalog,
      keylessEndpoint,
      writer,
    });
    if (!isErrorOutcome(outcome)) knownSecrets.push(...findSecrets(args));
    writer?.record(
      describeCommand(args, outcome, { queuedCommands, dbIndex }, maskContext),
    );

    const entry = {
      ...identity,
      ...summarizeOutcome(parsedLine, outcome, maskContext),
      node: getOutcomeNode(outcome, workspace.session),
    };
    const liveReply =
      outcome.kind === 'reply'
        ? await runTaskInSlices(splitReply(outcome.reply, args))
        : undefined;
    typedLines.set(entry.id, rewriteLine(parsedLine, args));
    dispatch(appendItems(workspace, [{ entry, liveCommand, liveReply }]));
  };
}
