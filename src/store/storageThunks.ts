import type { AppThunk } from './AppThunk';
import { storageFailureDismissed } from './deviceSlice';

/** Keeps an unreadable document under a backup key and lets the app save to `key` again. */
export function archiveUnreadableDocument(key: string): AppThunk<boolean> {
  return (dispatch, _getState, { documents }) => {
    const isArchived = documents.archive(key);
    if (isArchived) dispatch(storageFailureDismissed(key));
    return isArchived;
  };
}
