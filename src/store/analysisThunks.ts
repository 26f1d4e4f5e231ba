import {
  type AnalysisReport,
  analyzeKeyspace,
} from '../lib/analysis/analyzeKeyspace';
import type { Session } from '../lib/connection/Session';
import { parsePattern } from '../lib/scan/pattern';
import { analysisRunChanged, normalizeQuery } from './analysisSlice';
import type { AppThunk } from './AppThunk';

/** Keeps the totals so far. */
export function stopAnalysis(): AppThunk {
  return (_dispatch, _getState, context) => context.analysisController?.abort();
}

/** Analyzes the form's query, replacing any earlier run. */
export function startAnalysis(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    dispatch(stopAnalysis());
    const controller = new AbortController();
    context.analysisController = controller;
    const query = normalizeQuery(getState().analysis.query);
    const startedAt = Date.now();
    const setReport = (report: AnalysisReport) => {
      const isCurrent =
        context.analysisController === controller &&
        context.session === session;
      if (isCurrent) dispatch(analysisRunChanged({ query, startedAt, report }));
    };

    setReport(
      await analyzeKeyspace(session.jobs, {
        pattern: parsePattern(query.patternText),
        keyLimit: query.keyLimit,
        signal: controller.signal,
        onProgress: setReport,
      }),
    );
  };
}
