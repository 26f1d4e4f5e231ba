import { createSnapshot, saveSnapshot } from '../lib/analysis/analysisHistory';
import {
  type AnalysisReport,
  analyzeKeyspace,
} from '../lib/analysis/analyzeKeyspace';
import { formatServerAddress } from '../lib/connection/serverAddress';
import { parsePattern } from '../lib/scan/pattern';
import { getSeparatorBytes } from '../lib/scan/separators';
import {
  type AnalysisHistory,
  analysisRunChanged,
  normalizeQuery,
} from './analysisSlice';
import type { AppThunk } from './AppThunk';
import type { Workspace } from './Workspace';

/** Analyzes the form's query, replacing any earlier run. An aborted run keeps its totals. */
export function startAnalysis(workspace: Workspace): AppThunk<Promise<void>> {
  return async (dispatch, getState, { workspaces, documents }) => {
    const { session, analysisJob } = workspace;
    const signal = analysisJob.start();
    const query = normalizeQuery(getState().analysis.query);
    const startedAt = Date.now();
    const pattern = parsePattern(query.patternText);
    const setRun = (report: AnalysisReport, history?: AnalysisHistory) => {
      const isCurrent =
        analysisJob.isLatest(signal) && workspaces.active === workspace;
      if (!isCurrent) return;
      dispatch(analysisRunChanged({ query, startedAt, report, history }));
    };

    const report = await session.runJob(signal, ({ reader }) =>
      analyzeKeyspace(reader, {
        pattern,
        separators: getSeparatorBytes(session.connection),
        ownLookups: session.ownLookups,
        scripts: session.scripts,
        keyLimit: query.keyLimit,
        signal,
        onProgress: setRun,
      }),
    );
    const { connectionId, dbIndex } = session;
    const snapshot = createSnapshot(report, {
      startedAt,
      address: formatServerAddress(session.connection),
      dbIndex,
      pattern,
    });
    if (snapshot === undefined) return setRun(report);
    const baselines = saveSnapshot(documents, connectionId, snapshot);
    setRun(report, { snapshot, baselines, baselineIndex: 0 });
  };
}
