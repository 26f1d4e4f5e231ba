import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { AnalysisReport } from '../lib/analysis/analyzeKeyspace';
import { getScannedFraction } from '../lib/scan/NodeCursor';
import { MATCH_ALL, parsePattern } from '../lib/scan/pattern';
import { sessionClosed, sessionOpened } from './sessionSlice';

const DEFAULT_SAMPLE_LIMIT = 100_000;

export interface AnalysisQuery {
  patternText: string;
  /** Infinity analyzes every match. */
  keyLimit: number;
}

export interface AnalysisRun {
  /** The query as it was when the run started. */
  query: AnalysisQuery;
  /** Milliseconds since the epoch. */
  startedAt: number;
  report: AnalysisReport;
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
      state.run = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionOpened, sessionClosed), (state) => {
      state.run = undefined;
    }),
  selectors: {
    /** True if the form has changed since the run started. */
    selectIsAnalysisStale: ({ query, run }) =>
      run !== undefined &&
      (run.query.keyLimit !== query.keyLimit ||
        run.query.patternText !== normalizeQuery(query).patternText),
  },
});

export const { analysisQueryChanged, analysisRunChanged } =
  analysisSlice.actions;

export const { selectIsAnalysisStale } = analysisSlice.selectors;
