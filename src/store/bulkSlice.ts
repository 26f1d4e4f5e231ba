import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { KeyCount } from '../lib/bulk/countKeys';
import type { BatchReport } from '../lib/bulk/runCommandBatch';
import type { KeyJobReport } from '../lib/bulk/runCountedJob';
import type { KeyAction } from '../lib/bulk/runKeyJob';
import type { ErrorInfo } from '../lib/errors';
import type { PatternRules } from '../lib/patterns/PatternRules';
import type { ScanProgress } from '../lib/scan/scanKeyspace';
import { sessionClosed, sessionOpened } from './sessionSlice';

/** Where a job runs. The job's report outlives its session. */
export interface JobTarget {
  connectionId: string;
  connectionName: string;
  dbIndex: number;
}

export type KeyJob = KeyAction & {
  target: JobTarget;
  /** Absent for a selection from the Key Browser. */
  patternText?: string;
  /** The primaries that the count before the job could not reach. */
  uncountedNodes: string[];
  report: KeyJobReport;
};

export interface CommandJob {
  kind: 'batch';
  target: JobTarget;
  report: BatchReport;
}

export type BulkJob = KeyJob | CommandJob;

export type CountState =
  | { status: 'running'; progress?: ScanProgress }
  | ({ status: 'finished' } & KeyCount)
  | { status: 'failed'; error: ErrorInfo };

/** The form, which is kept across screens and sessions. */
export interface BulkDraft {
  tab: BulkJob['kind'];
  ttlText: string;
  isOnlyWithoutTtl: boolean;
  commandsText: string;
}

interface BulkState extends BulkDraft {
  patternText: string;
  /** Set if the pattern is a row of an analysis, whose keys alone are counted. */
  rules?: PatternRules;
  /** Always of `patternText` in the active session. */
  count?: CountState;
  /** The running job, or else the latest. */
  job?: BulkJob;
  isCancellingJob: boolean;
}

const initialState: BulkState = {
  tab: 'delete',
  patternText: '',
  ttlText: '',
  isOnlyWithoutTtl: false,
  commandsText: '',
  isCancellingJob: false,
};

// Object.assign stores the read-only arrays of `count` and `job`, which Immer's Draft type rejects.
export const bulkSlice = createSlice({
  name: 'bulk',
  initialState,
  reducers: {
    bulkDraftChanged(state, action: PayloadAction<Partial<BulkDraft>>) {
      Object.assign(state, action.payload);
    },
    bulkPatternChanged(
      state,
      action: PayloadAction<Pick<BulkState, 'patternText' | 'rules'>>,
    ) {
      Object.assign(state, { rules: undefined }, action.payload);
    },
    countChanged(state, action: PayloadAction<CountState | undefined>) {
      Object.assign(state, { count: action.payload });
    },
    jobStarted(state, { payload: job }: PayloadAction<BulkJob>) {
      Object.assign(state, { job, tab: job.kind, isCancellingJob: false });
    },
    jobChanged(state, { payload: job }: PayloadAction<BulkJob>) {
      Object.assign(state, { job });
    },
    jobCancelRequested(state) {
      state.isCancellingJob = true;
    },
    jobDismissed(state) {
      state.job = undefined;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionOpened, sessionClosed), (state) => {
      state.count = undefined;
      // The rules describe one database, and without them the glob would cover more.
      if (state.rules) state.patternText = '';
      state.rules = undefined;
    }),
  selectors: {
    selectIsJobRunning: (state) => state.job?.report.status === 'running',
  },
});

export const {
  bulkDraftChanged,
  bulkPatternChanged,
  countChanged,
  jobStarted,
  jobChanged,
  jobCancelRequested,
  jobDismissed,
} = bulkSlice.actions;

export const { selectIsJobRunning } = bulkSlice.selectors;

export function getEmptyPatternError(count?: CountState) {
  return count?.status === 'failed' && count.error.code === 'bulk.emptyPattern'
    ? count.error
    : undefined;
}
