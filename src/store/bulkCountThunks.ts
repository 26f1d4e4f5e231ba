import { countKeys } from '../lib/bulk/countKeys';
import { toErrorInfo } from '../lib/errors';
import { parsePattern } from '../lib/scan/pattern';
import type { AppThunk } from './AppThunk';
import { bulkPatternChanged, countChanged, type CountState } from './bulkSlice';
import type { Workspace } from './Workspace';

/** Stops the count if it is running, and forgets its keys. */
export function discardCount(): AppThunk {
  return (dispatch, _getState, { workspaces }) => {
    workspaces.active?.countJob.abort();
    dispatch(countChanged(undefined));
  };
}

export function changeBulkPattern(patternText: string): AppThunk {
  return (dispatch, getState) => {
    if (patternText === getState().bulk.patternText) return;
    dispatch(discardCount());
    dispatch(bulkPatternChanged(patternText));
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

    setCount({ status: 'running' });
    try {
      const count = await workspace.session.runJob(signal, ({ reader }) =>
        countKeys(reader, {
          pattern: parsePattern(getState().bulk.patternText),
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
