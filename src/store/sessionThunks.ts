import type { AppThunk } from './AppThunk';
import { connectionUpdated } from './connectionsSlice';
import { transferPubSub } from './pubSubThunks';
import { selectConnection } from './selectors';
import {
  conditionChanged,
  sessionClosed,
  sessionOpened,
  sessionStateChanged,
} from './sessionSlice';

/** Closes the active session and connects. `dbIndex` defaults to the connection's own. */
export function openSession(
  connectionId: string,
  dbIndex?: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { workspaces }) => {
    const connection = selectConnection(getState(), connectionId);
    if (connection === undefined) return;
    if (workspaces.active) workspaces.close(workspaces.active);
    const { session } = workspaces.open(connection, dbIndex);
    dispatch(
      sessionOpened({ id: session.id, connectionId, dbIndex: session.dbIndex }),
    );
    dispatch(
      connectionUpdated({
        id: connectionId,
        changes: { lastUsedAt: Date.now() },
      }),
    );
    session.stateChanges.subscribe((state) =>
      dispatch(sessionStateChanged(state)),
    );
    session.conditionChanges.subscribe((condition) =>
      dispatch(conditionChanged(condition)),
    );
    await session.connect();
  };
}

/** Opens another database of the active connection. Pub/Sub goes on, since channels belong to no database. */
export function switchDatabase(dbIndex: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { workspaces }) => {
    const source = workspaces.active;
    if (source === undefined) return;
    const { connectionId } = source.session;
    const connecting = dispatch(openSession(connectionId, dbIndex));
    const target = workspaces.active;
    if (target) dispatch(transferPubSub(source, target));
    await connecting;
  };
}

/** Connects the active session again, which keeps its screens and drafts. */
export function reconnectSession(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { workspaces }) =>
    workspaces.active?.session.connect();
}

export function closeSession(): AppThunk {
  return (dispatch, _getState, { workspaces }) => {
    if (workspaces.active) workspaces.close(workspaces.active);
    dispatch(sessionClosed());
  };
}
