import {
  type AnalysisReport,
  analyzeKeyspace,
} from '../lib/analysis/analyzeKeyspace';
import type { Session } from '../lib/connection/Session';
import { MATCH_ALL, parsePattern } from '../lib/scan/pattern';
import { analysisRunChanged } from './analysisSlice';
import type { AppThunk } from './AppThunk';

/** Keeps the totals so far. */
export function stopAnalysis(): AppThunk {
  return (_dispatch, _getState, context) => context.analysisController?.abort();
}

/** Analyzes the form's query, in place of any earlier run. A blank pattern matches every key. */
export function startAnalysis(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    dispatch(stopAnalysis());
    const controller = new AbortController();
    context.analysisController = controller;
    const { patternText, keyLimit } = getState().analysis.query;
    const pattern = parsePattern(patternText) || MATCH_ALL;
    const query = {
      patternText: pattern === MATCH_ALL ? MATCH_ALL : patternText.trim(),
      keyLimit,
    };
    const startedAt = Date.now();
    const setReport = (report: AnalysisReport) => {
      const isCurrent =
        context.analysisController === controller &&
        context.session === session;
      if (isCurrent) dispatch(analysisRunChanged({ query, startedAt, report }));
    };

    setReport(
      await analyzeKeyspace(session.jobs, {
        pattern,
        keyLimit,
        signal: controller.signal,
        onProgress: setReport,
      }),
    );
  };
}
