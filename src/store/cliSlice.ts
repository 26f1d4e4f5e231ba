import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { CliEntry } from '../lib/cli/cliEntry';
import type { ReplyText } from '../lib/cli/replyBlocks';
import type { Endpoint } from '../lib/connection/Connector';
import { sessionClosed, sessionOpened } from './sessionSlice';

/** The transcript keeps this many items even if the stored history is set smaller. */
const MIN_TRANSCRIPT_LENGTH = 50;
/** The characters of complete replies held in memory. The newest reply is always complete. */
const MAX_LIVE_REPLIES_LENGTH = 16 * 1024 * 1024;

export interface TranscriptItem {
  entry: CliEntry;
  /** The command with only its password arguments masked. Never stored. */
  liveCommand?: string;
  /** The complete, unmasked reply. Never stored. */
  liveReply?: ReplyText;
}

export interface CliPrompt {
  dbIndex: number;
  /** The length of the open transaction, if there is one. */
  queuedCount?: number;
}

interface CliState {
  /** Oldest first. */
  items: TranscriptItem[];
  /** Absent until the CLI is first opened. */
  prompt?: CliPrompt;
  runningCommand?: string;
  /** In a cluster, the node that runs commands without a key. */
  keylessEndpoint?: Endpoint;
}

const initialState: CliState = { items: [] };

function releaseOldReplies(items: TranscriptItem[]): TranscriptItem[] {
  let remainingLength = items.reduce(
    (sum, item) => sum + (item.liveReply?.length ?? 0),
    0,
  );
  return items.map((item, index) => {
    const isKept =
      remainingLength <= MAX_LIVE_REPLIES_LENGTH || index === items.length - 1;
    remainingLength -= item.liveReply?.length ?? 0;
    return isKept ? item : { ...item, liveReply: undefined };
  });
}

export function limitTranscript(
  items: TranscriptItem[],
  historySize: number,
): TranscriptItem[] {
  const maxLength = Math.max(historySize, MIN_TRANSCRIPT_LENGTH);
  return releaseOldReplies(items.slice(-maxLength));
}

export const cliSlice = createSlice({
  name: 'cli',
  initialState,
  reducers: {
    transcriptChanged(state, action: PayloadAction<TranscriptItem[]>) {
      state.items = action.payload;
    },
    promptChanged(state, action: PayloadAction<CliPrompt>) {
      state.prompt = action.payload;
    },
    commandStarted(state, action: PayloadAction<string>) {
      state.runningCommand = action.payload;
    },
    commandFinished(state) {
      state.runningCommand = undefined;
    },
    keylessNodeChosen(state, action: PayloadAction<Endpoint>) {
      state.keylessEndpoint = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(sessionOpened, sessionClosed),
      () => initialState,
    ),
});

export const {
  transcriptChanged,
  promptChanged,
  commandStarted,
  commandFinished,
  keylessNodeChosen,
} = cliSlice.actions;
