import type { Connection } from '../lib/connection/Connection';
import {
  type ConnectionSecrets,
  readSecrets,
} from '../lib/connection/connectionSecrets';
import { createColorAllocator } from '../lib/connectionList/connectionAvatar';
import { requiresReconnect } from '../lib/connectionList/connectionChanges';
import {
  findUnusedName,
  getNameKey,
} from '../lib/connectionList/connectionNames';
import type { ImportedConnection } from '../lib/connectionList/import/createImportedConnection';
import { planImport } from '../lib/connectionList/import/planImport';
import {
  listSecretRefs,
  mapSecretRefs,
  removeSecrets,
  writeSecrets,
} from '../lib/connectionList/secretRefs';
import { createId } from '../lib/createId';
import { AppError } from '../lib/errors';
import { removeConnectionDocuments } from '../lib/storage/connectionDocuments';
import type { AppThunk } from './AppThunk';
import {
  connectionRemoved,
  CONNECTIONS_FORMAT,
  connectionsSaved,
  connectionsSlice,
} from './connectionsSlice';
import { selectConnection } from './selectors';
import { closeSession, openSession } from './sessionThunks';

type ConnectionsAction = ReturnType<
  typeof connectionsSaved | typeof connectionRemoved
>;

export interface SaveResult {
  /** True if the secure store refused to remove a secret that was replaced. */
  hasOrphanedSecret: boolean;
}

/** Stores the state that `action` leads to: redux-persist writes later, too late to report a refusal. */
function persistAction(action: ConnectionsAction): AppThunk {
  return (_dispatch, getState, { documents }) => {
    const { items } = connectionsSlice.reducer(getState().connections, action);
    if (!documents.save(CONNECTIONS_FORMAT, { items })) {
      throw new AppError(
        'connections.storageRefused',
        `Storage refused ${action.type}`,
      );
    }
  };
}

function commitAction(action: ConnectionsAction): AppThunk {
  return (dispatch) => {
    dispatch(persistAction(action));
    dispatch(action);
  };
}

/**
 * Writes `secretChanges` under new refs, commits, and only then removes the
 * secrets that they replace, so a failure leaves the saved connection usable.
 * An empty value removes that secret.
 */
export function storeConnection(
  connection: Connection,
  secretChanges: ConnectionSecrets = {},
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState, { services: { secretStore } }) => {
    const newRefs = await writeSecrets(secretChanges, secretStore);
    // The saved refs and last use may be newer than the caller's copy.
    const saved = selectConnection(getState(), connection.id) ?? connection;
    const updated = {
      ...connection,
      lastUsedAt: saved.lastUsedAt,
      ...mapSecretRefs(saved, (ref) => ref),
      ...newRefs,
    };
    try {
      dispatch(commitAction(connectionsSaved([updated])));
    } catch (error) {
      await removeSecrets(listSecretRefs(newRefs), secretStore);
      throw error;
    }
    const usedRefs = listSecretRefs(updated);
    const oldRefs = listSecretRefs(saved).filter(
      (ref) => !usedRefs.includes(ref),
    );
    return { hasOrphanedSecret: !(await removeSecrets(oldRefs, secretStore)) };
  };
}

/** Stores `connection`, and reopens its session if the edit changes how it connects. */
export function saveConnection(
  connection: Connection,
  secretChanges: ConnectionSecrets,
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState) => {
    const previous = selectConnection(getState(), connection.id) ?? connection;
    const result = await dispatch(storeConnection(connection, secretChanges));
    const { active } = getState().session;
    if (
      active?.connectionId === connection.id &&
      requiresReconnect(previous, connection, secretChanges)
    ) {
      const isSameDatabase = previous.dbIndex === connection.dbIndex;
      const dbIndex = isSameDatabase ? active.dbIndex : connection.dbIndex;
      void dispatch(openSession(connection.id, dbIndex));
    }
    return result;
  };
}

/** Returns the copy's name: `copyName`, with a number if that is in use. */
export function duplicateConnection(
  original: Connection,
  copyName: string,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const secrets = await readSecrets(original, services.secretStore);
    const { items } = getState().connections;
    const name = findUnusedName(
      { group: original.group, name: copyName },
      new Set(items.map(getNameKey)),
    );
    const copy = {
      ...original,
      // A secret that the original lacks stays missing, under a ref of the copy's own.
      ...mapSecretRefs(original, createId),
      id: createId(),
      name,
      color: createColorAllocator(items)(name),
      createdAt: Date.now(),
      lastUsedAt: undefined,
    };
    await dispatch(storeConnection(copy, secrets));
    return name;
  };
}

/** If the storage or the secure store refuses, the connection stays, so that the user can retry. */
export function deleteConnection(
  connectionId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, documents }) => {
    const connection = selectConnection(getState(), connectionId);
    if (connection === undefined) return;
    // This write can be reverted and the removal of a secret cannot, so it comes first.
    dispatch(persistAction(connectionRemoved(connectionId)));
    const refs = listSecretRefs(connection);
    if (!(await removeSecrets(refs, services.secretStore))) {
      dispatch(persistAction(connectionsSaved([connection])));
      throw new AppError(
        'connections.secretNotRemoved',
        `The secure store refused to remove a secret of connection ${connectionId}`,
      );
    }
    dispatch(connectionRemoved(connectionId));
    if (getState().session.active?.connectionId === connectionId) {
      dispatch(closeSession());
    }
    removeConnectionDocuments(documents, connectionId);
  };
}

/** Returns how many of the `imported` connections were added. If any write is refused, nothing is kept. */
export function importConnections(
  imported: ImportedConnection[],
): AppThunk<Promise<number>> {
  return async (dispatch, getState, { services: { secretStore } }) => {
    const items = planImport(imported, getState().connections.items);
    const additions: Connection[] = [];
    try {
      for (const { action, connection, secrets } of items) {
        if (action === 'skip') continue;
        const refs = await writeSecrets(secrets, secretStore);
        additions.push({ ...connection, ...refs });
      }
      dispatch(commitAction(connectionsSaved(additions)));
      return additions.length;
    } catch (error) {
      await removeSecrets(additions.flatMap(listSecretRefs), secretStore);
      throw error;
    }
  };
}
