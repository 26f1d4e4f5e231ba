import {
  addRecentPattern,
  getRecentPatternsFormat,
} from '../lib/browser/recentPatterns';
import type { AppThunk } from './AppThunk';

export function loadRecentPatterns(connectionId: string): AppThunk<string[]> {
  return (_dispatch, _getState, { documents }) =>
    documents.load(getRecentPatternsFormat(connectionId)) ?? [];
}

export function saveRecentPattern(
  connectionId: string,
  text: string,
): AppThunk {
  return (dispatch, _getState, { documents }) => {
    const patterns = dispatch(loadRecentPatterns(connectionId));
    const newPatterns = addRecentPattern(patterns, text);
    if (newPatterns === patterns) return;
    documents.save(getRecentPatternsFormat(connectionId), newPatterns);
  };
}

export function clearRecentPatterns(connectionId: string): AppThunk {
  return (_dispatch, _getState, { documents }) => {
    documents.save(getRecentPatternsFormat(connectionId), []);
  };
}
