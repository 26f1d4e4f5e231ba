import { countKeys } from '../lib/bulk/countKeys';
import { toErrorInfo } from '../lib/errors';
import type { PatternRules } from '../lib/patterns/PatternRules';
import { parsePattern } from '../lib/scan/pattern';
import type { AppThunk } from './AppThunk';
import { bulkPatternChanged, countChanged, type CountState } from './bulkSlice';
import { discardTransfer } from './transferThunks';
import type { Workspace } from './Workspace';

/** Stops the count if it is running, and forgets its keys and their backup. */
export function discardCount(): AppThunk {
  return (dispatch, _getState, { workspaces }) => {
    workspaces.active?.countJob.abort();
    dispatch(countChanged(undefined));
    dispatch(discardTransfer('backup'));
  };
}

/** `rules` narrow the pattern to a row of an analysis, until the pattern is changed again. */
export function changeBulkPattern(
  patternText: string,
  rules?: PatternRules,
): AppThunk {
  return (dispatch, getState) => {
    const { bulk } = getState();
    if (patternText === bulk.patternText && rules === bulk.rules) return;
    dispatch(discardCount());
    dispatch(bulkPatternChanged({ patternText, rules }));
  };
}

/** Counts the matches of the form's pattern, replacing any earlier count. */
export function startCount(workspace: Workspace): AppThunk<Promise<void>> {
  return async (dispatch, getState, { workspaces }) => {
    const signal = workspace.countJob.start();
    const setCount = (count: CountState) => {
      if (signal.aborted || workspaces.active !== workspace) return;
      dispatch(countChanged(count));
    };

    const { patternText, rules } = getState().bulk;
    dispatch(discardTransfer('backup'));
    setCount({ status: 'running' });
    try {
      const count = await workspace.session.runJob(signal, ({ reader }) =>
        countKeys(reader, {
          pattern: parsePattern(patternText),
          rules,
          ownLookups: workspace.session.ownLookups,
          scripts: workspace.session.scripts,
          signal,
          onProgress: (progress) => setCount({ status: 'running', progress }),
        }),
      );
      if (count) setCount({ status: 'finished', ...count });
    } catch (error) {
      setCount({ status: 'failed', error: toErrorInfo(error) });
    }
  };
}
