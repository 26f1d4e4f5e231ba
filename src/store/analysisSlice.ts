import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { AnalysisReport } from '../lib/analysis/analyzeKeyspace';
import { sessionClosed, sessionOpened } from './sessionSlice';

export const DEFAULT_SAMPLE_LIMIT = 100_000;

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
  query: { patternText: '*', keyLimit: DEFAULT_SAMPLE_LIMIT },
};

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
});

export const { analysisQueryChanged, analysisRunChanged } =
  analysisSlice.actions;
