import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { AnalysisSnapshot } from '../lib/analysis/analysisHistory';
import type { AnalysisReport } from '../lib/analysis/analyzeKeyspace';
import { compareSnapshots } from '../lib/analysis/compareSnapshots';
import { compareUsage } from '../lib/analysis/usage';
import type { ByteString } from '../lib/bytes/byteString';
import { getScannedFraction } from '../lib/scan/NodeCursor';
import { MATCH_ALL, parsePattern } from '../lib/scan/pattern';
import { sessionClosed, sessionOpened } from './sessionSlice';

const DEFAULT_SAMPLE_LIMIT = 100_000;

export interface AnalysisQuery {
  patternText: string;
  /** Infinity analyzes every match. */
  keyLimit: number;
}

export interface AnalysisHistory {
  snapshot: AnalysisSnapshot;
  /** The earlier analyses of the same scope, newest first. */
  baselines: AnalysisSnapshot[];
  baselineIndex: number;
}

export interface AnalysisRun {
  /** The query as it was when the run started. */
  query: AnalysisQuery;
  /** Milliseconds since the epoch. */
  startedAt: number;
  report: AnalysisReport;
  /** Absent unless the run has ended with totals that can be compared. */
  history?: AnalysisHistory;
}

interface AnalysisState {
  /** The form. */
  query: AnalysisQuery;
  run?: AnalysisRun;
}

const initialState: AnalysisState = {
  query: { patternText: MATCH_ALL, keyLimit: DEFAULT_SAMPLE_LIMIT },
};

/** A blank pattern matches every key. */
export function normalizeQuery(query: AnalysisQuery): AnalysisQuery {
  const isBlank = parsePattern(query.patternText) === '';
  return isBlank ? { ...query, patternText: MATCH_ALL } : query;
}

/** From 0 to 1: a run ends with the keyspace or at its sample limit, whichever comes first. */
export function getAnalysisProgress({ query, report }: AnalysisRun): number {
  return Math.max(
    getScannedFraction(report.coverage) ?? 0,
    report.total.keyCount / query.keyLimit,
  );
}

export const analysisSlice = createSlice({
  name: 'analysis',
  initialState,
  reducers: {
    analysisQueryChanged(state, action: PayloadAction<Partial<AnalysisQuery>>) {
      Object.assign(state.query, action.payload);
    },
    analysisRunChanged(state, action: PayloadAction<AnalysisRun>) {
      // Immer's Draft type rejects the report's read-only arrays.
      Object.assign(state, { run: action.payload });
    },
    baselineChosen({ run }, action: PayloadAction<number>) {
      if (run?.history) run.history.baselineIndex = action.payload;
    },
    keyMeasured(
      { run },
      { payload }: PayloadAction<{ key: ByteString; byteCount: number }>,
    ) {
      const largestKeys = run?.report.largestKeys;
      const usage = largestKeys?.find(({ key }) => key === payload.key);
      if (usage) Object.assign(usage, payload, { isExact: true });
      largestKeys?.sort(compareUsage);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionOpened, sessionClosed), (state) => {
      state.run = undefined;
    }),
  selectors: {
    selectComparison: createSelector(
      [({ run }: AnalysisState) => run?.history],
      (history) => {
        const baseline = history?.baselines[history.baselineIndex];
        return baseline && compareSnapshots(history.snapshot, baseline);
      },
    ),
    /** True if the form has changed since the run started. */
    selectIsAnalysisStale: ({ query, run }) =>
      run !== undefined &&
      (run.query.keyLimit !== query.keyLimit ||
        run.query.patternText !== normalizeQuery(query).patternText),
  },
});

export const {
  analysisQueryChanged,
  analysisRunChanged,
  baselineChosen,
  keyMeasured,
} = analysisSlice.actions;

export const { selectComparison, selectIsAnalysisStale } =
  analysisSlice.selectors;
