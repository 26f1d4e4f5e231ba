import {
  type AnalysisReport,
  analyzeKeyspace,
} from '../lib/analysis/analyzeKeyspace';
import { parsePattern } from '../lib/scan/pattern';
import { analysisRunChanged, normalizeQuery } from './analysisSlice';
import type { AppThunk } from './AppThunk';
import type { Workspace } from './Workspace';

/** Analyzes the form's query, replacing any earlier run. An aborted run keeps its totals. */
export function startAnalysis(workspace: Workspace): AppThunk<Promise<void>> {
  return async (dispatch, getState, { workspaces }) => {
    const { session, analysisJob } = workspace;
    const signal = analysisJob.start();
    const query = normalizeQuery(getState().analysis.query);
    const startedAt = Date.now();
    const setReport = (report: AnalysisReport) => {
      const isCurrent =
        analysisJob.isLatest(signal) && workspaces.active === workspace;
      if (isCurrent) dispatch(analysisRunChanged({ query, startedAt, report }));
    };

    setReport(
      await session.runJob(signal, ({ reader }) =>
        analyzeKeyspace(reader, {
          pattern: parsePattern(query.patternText),
          keyLimit: query.keyLimit,
          signal,
          onProgress: setReport,
        }),
      ),
    );
  };
}
