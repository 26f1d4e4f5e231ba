import {
  listSecretRefs,
  removeSecrets,
} from '../lib/connectionList/secretRefs';
import type { AppThunk } from './AppThunk';
import { CONNECTIONS_FORMAT } from './connectionsSlice';
import { storageFailureDismissed } from './deviceSlice';

/** Keeps an unreadable document under a backup key and lets the app save to `key` again. */
export function archiveUnreadableDocument(key: string): AppThunk<boolean> {
  return (dispatch, _getState, { documents }) => {
    const isArchived = documents.archive(key);
    if (isArchived) dispatch(storageFailureDismissed(key));
    return isArchived;
  };
}

/**
 * Removes the secrets that no connection refers to, such as those that iOS
 * keeps after an uninstall. Call it once, as soon as the connections have loaded.
 */
export function removeOrphanedSecrets(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { secretStore } }) => {
    const isUnreadable = getState().device.storageFailures.some(
      ({ key }) => key === CONNECTIONS_FORMAT.key,
    );
    if (isUnreadable) return;
    // After a refusal, the next launch tries again.
    const storedRefs = await secretStore.listRefs().catch(() => []);
    const usedRefs = new Set(
      getState().connections.items.flatMap(listSecretRefs),
    );
    await removeSecrets(
      storedRefs.filter((ref) => !usedRefs.has(ref)),
      secretStore,
    );
  };
}
