import { t } from 'i18next';
import type { ByteString } from '../lib/bytes/byteString';
import {
  createNoticeFields,
  formatLiveCommand,
  type ParsedLine,
  rewriteLine,
  summarizeOutcome,
} from '../lib/cli/cliEntry';
import { boundHistory, getHistoryFormat } from '../lib/cli/cliHistory';
import { CliRunner } from '../lib/cli/CliRunner';
import type { CommandCatalog } from '../lib/cli/commandCatalog';
import { isErrorOutcome } from '../lib/cli/commandOutcome';
import { findSecrets } from '../lib/cli/maskSecrets';
import { splitReply } from '../lib/cli/replyBlocks';
import { formatEndpoint } from '../lib/connection/Connector';
import { getFirstPrimary } from '../lib/connection/getFirstPrimary';
import type { Session } from '../lib/connection/Session';
import { createId } from '../lib/createId';
import { runTaskInSlices } from '../lib/task';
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
import { loadKnownSecrets } from './connectionThunks';

/** What the CLI keeps for a session outside Redux state: its sockets, and the passwords as typed. */
export interface CliWorkspace {
  runner: CliRunner;
  /** The lines as typed, by entry id. */
  typedLines: Map<string, string>;
  /** The unsent input, kept while another screen is open. */
  draft: string;
  /** Absent until `loadCliSecrets` has succeeded. */
  knownSecrets?: ByteString[];
  /** Notices that wait for the running command's entry, which explains them. */
  pendingNotices: TranscriptItem[];
}

const workspacesBySession = new WeakMap<Session, CliWorkspace>();

function createEntryIdentity(session: Session, runner: CliRunner) {
  const { connectionId } = session;
  const { dbIndex } = runner.state;
  return { id: createId(), connectionId, at: Date.now(), dbIndex };
}

function reportPrompt({ state }: CliRunner) {
  const { dbIndex, queuedCommands } = state;
  return promptChanged({ dbIndex, queuedCount: queuedCommands?.length });
}

/** Fixes a cluster's node for commands without a key, so that it is the one that the screen names. */
function chooseDefaultNode(session: Session): AppThunk {
  return (dispatch, getState) => {
    const { status, profile } = session.state;
    if (status !== 'connected' || profile?.mode !== 'cluster') return;
    if (getState().cli.keylessEndpoint !== undefined) return;
    dispatch(keylessNodeChosen(getFirstPrimary(session.main).endpoint));
  };
}

/** Loads the stored history on the first call for `session`. */
export function openCli(session: Session): AppThunk<CliWorkspace> {
  return (dispatch, getState, context) => {
    const existing = workspacesBySession.get(session);
    if (existing) return existing;

    const runner = new CliRunner(session);
    const workspace: CliWorkspace = {
      runner,
      typedLines: new Map(),
      draft: '',
      pendingNotices: [],
    };
    workspacesBySession.set(session, workspace);
    runner.stateLost.subscribe((lostState) => {
      const entry = {
        ...createEntryIdentity(session, runner),
        ...createNoticeFields(t(`cli:lost.${lostState}`)),
      };
      workspace.pendingNotices.push({ entry });
      if (getState().cli.runningCommand === undefined) {
        dispatch(appendItems(session, []));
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
    dispatch(reportPrompt(runner));
    return workspace;
  };
}

/** Replaces the transcript and the stored history. Does nothing once `session` is no longer active. */
export function saveTranscript(
  session: Session,
  newItems: TranscriptItem[],
): AppThunk {
  return (dispatch, getState, context) => {
    if (context.session !== session) return;
    const { cliHistorySize } = getState().settings;
    const items = limitTranscript(newItems, cliHistorySize);
    const entries = items.map((item) => item.entry);
    dispatch(transcriptChanged(items));
    context.documents.save(
      getHistoryFormat(session.connectionId),
      boundHistory(entries, cliHistorySize),
    );

    const { typedLines } = dispatch(openCli(session));
    const ids = new Set(entries.map((entry) => entry.id));
    for (const id of typedLines.keys()) if (!ids.has(id)) typedLines.delete(id);
  };
}

function appendItems(session: Session, items: TranscriptItem[]): AppThunk {
  return (dispatch, getState, context) => {
    if (context.session !== session) return;
    const { runner, pendingNotices } = dispatch(openCli(session));
    const notices = pendingNotices.splice(0);
    dispatch(commandFinished());
    dispatch(reportPrompt(runner));
    dispatch(
      saveTranscript(session, [...getState().cli.items, ...items, ...notices]),
    );
  };
}

/** Reads the secrets that history has to mask. Rejects if the secure store refuses. */
export function loadCliSecrets(
  session: Session,
): AppThunk<Promise<ByteString[]>> {
  return async (dispatch) => {
    const workspace = dispatch(openCli(session));
    workspace.knownSecrets ??= await dispatch(
      loadKnownSecrets(session.connectionId),
    );
    return workspace.knownSecrets;
  };
}

/** Runs a command that has passed the CLI's rules and the write policy, and records its outcome. */
export function runCliCommand(
  session: Session,
  parsedLine: ParsedLine,
  {
    catalog,
    knownSecrets,
  }: { catalog: CommandCatalog; knownSecrets: ByteString[] },
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { args } = parsedLine;
    const { runner, typedLines } = dispatch(openCli(session));
    const identity = createEntryIdentity(session, runner);
    const liveCommand = formatLiveCommand(parsedLine);
    dispatch(commandStarted(liveCommand));

    const { keylessEndpoint } = getState().cli;
    const [outcome] = await runner.runBatch([args], {
      catalog,
      keylessEndpoint,
    });
    if (outcome === undefined) throw new Error('runBatch returned no outcome');
    if (!isErrorOutcome(outcome)) knownSecrets.push(...findSecrets(args));

    const isCluster = session.state.profile?.mode === 'cluster';
    const entry = {
      ...identity,
      ...summarizeOutcome(parsedLine, outcome, { catalog, knownSecrets }),
      node:
        isCluster && outcome.endpoint
          ? formatEndpoint(outcome.endpoint)
          : undefined,
    };
    const liveReply =
      outcome.kind === 'reply'
        ? await runTaskInSlices(splitReply(outcome.reply, args))
        : undefined;
    typedLines.set(entry.id, rewriteLine(parsedLine, args));
    dispatch(appendItems(session, [{ entry, liveCommand, liveReply }]));
  };
}

export function cancelCliCommand(session: Session): AppThunk {
  return (dispatch) => dispatch(openCli(session)).runner.close();
}
