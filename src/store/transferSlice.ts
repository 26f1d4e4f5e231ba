import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { KeyJobReport } from '../lib/bulk/runCountedJob';
import type { ByteString } from '../lib/bytes/byteString';
import type { Connection } from '../lib/connection/Connection';
import type { ErrorInfo } from '../lib/errors';
import type { PatternRules } from '../lib/patterns/PatternRules';
import type { ExportReport } from '../lib/transfer/exportKeys';
import type { ImportPreview } from '../lib/transfer/previewImport';
import type { TransferProgress } from '../lib/transfer/TransferOptions';
import { sessionClosed, sessionOpened } from './sessionSlice';

export type WriteKind = 'copy' | 'import';
export type ExportKind = 'export' | 'backup';
export const TRANSFER_KINDS = ['copy', 'import', 'export', 'backup'] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

/** The keys to copy or export. */
export interface TransferSource {
  patternText: string;
  /** Set if the pattern is a row of an analysis. */
  rules?: PatternRules;
  /** A selection, which replaces the pattern. */
  keys?: readonly ByteString[];
}

export interface Destination {
  /** As it was when it was chosen. */
  connection: Connection;
  dbIndex: number;
}

export interface ExportedTransfer {
  phase: 'exported';
  report: ExportReport;
  fileName: string;
  byteCount: number;
  /** A copy of the file exists outside the app. */
  isSaved: boolean;
}

interface PlannedTransfer {
  /** The pattern or the name of the file. Absent for a selection. */
  subject?: string;
  destination: Destination;
}

export interface PreviewedTransfer extends PlannedTransfer {
  phase: 'previewed';
  preview: ImportPreview;
  /** How the keys of a copy were read. */
  sourceReport?: ExportReport;
  shouldReplace: boolean;
}

export interface WrittenTransfer extends PlannedTransfer {
  phase: 'write';
  report: KeyJobReport;
  isStopping?: boolean;
}

export type Transfer =
  | { phase: 'read' | 'compare'; progress?: TransferProgress }
  | { phase: 'failed'; error: ErrorInfo }
  | ExportedTransfer
  | PreviewedTransfer
  | WrittenTransfer;

export interface TransferDraft {
  tab: Exclude<TransferKind, 'backup'>;
  source: TransferSource;
  destination?: Destination;
}

interface TransferState extends TransferDraft {
  transfers: Partial<Record<TransferKind, Transfer>>;
}

const initialState: TransferState = {
  tab: 'copy',
  source: { patternText: '' },
  transfers: {},
};

export function isWriting(transfer: Transfer | undefined): boolean {
  return transfer?.phase === 'write' && transfer.report.status === 'running';
}

export function isRunning(transfer: Transfer | undefined): boolean {
  const phase = transfer?.phase;
  return phase === 'read' || phase === 'compare' || isWriting(transfer);
}

// Object.assign stores read-only arrays, which Immer's Draft type rejects.
export const transferSlice = createSlice({
  name: 'transfer',
  initialState,
  reducers: {
    transferDraftChanged(state, action: PayloadAction<Partial<TransferDraft>>) {
      Object.assign(state, action.payload);
    },
    transferChanged(
      state,
      action: PayloadAction<{ kind: TransferKind; transfer?: Transfer }>,
    ) {
      const { kind, transfer } = action.payload;
      Object.assign(state.transfers, { [kind]: transfer });
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionOpened, sessionClosed), (state) => ({
      ...initialState,
      tab: state.tab,
      // Without its rules, the glob of an analysis row would cover more keys.
      source: state.source.rules
        ? initialState.source
        : { patternText: state.source.patternText },
    })),
  selectors: {
    selectIsTransferRunning: (state) =>
      Object.values(state.transfers).some(isRunning),
  },
});

export const { transferDraftChanged, transferChanged } = transferSlice.actions;

export const { selectIsTransferRunning } = transferSlice.selectors;
