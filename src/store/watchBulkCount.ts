import type { ByteString } from '../lib/bytes/byteString';
import type { KeyChange } from '../lib/keys/KeyChange';
import type { AppThunk } from './AppThunk';
import { discardCount, startCount } from './bulkCountThunks';
import type { Workspace } from './Workspace';

function canRemoveKeys(change: KeyChange, keys: readonly ByteString[]) {
  switch (change.kind) {
    case 'unknown':
      return true;
    case 'written':
      return false;
    case 'renamed':
      return keys.includes(change.from);
    case 'removed': {
      const removedKeys = new Set(change.keys);
      return keys.some((key) => removedKeys.has(key));
    }
  }
}

/** Discards Bulk's count once a write or a server restart may have removed its keys. A running count starts again. */
export function watchBulkCount(workspace: Workspace): AppThunk {
  return (dispatch, getState, { workspaces }) => {
    const handleChange = (change: KeyChange) => {
      const { count } = getState().bulk;
      if (workspaces.active !== workspace) return;
      if (count?.status === 'finished' && canRemoveKeys(change, count.keys)) {
        dispatch(discardCount());
      } else if (count?.status === 'running' && count.progress) {
        if (change.kind === 'unknown') void dispatch(startCount(workspace));
      }
    };

    const { keyChanges, stateChanges } = workspace.session;
    keyChanges.subscribe(handleChange);
    let runId: string | undefined;
    stateChanges.subscribe(({ profile }) => {
      if (profile?.runId !== runId) handleChange({ kind: 'unknown' });
      runId = profile?.runId;
    });
  };
}
