import { Session } from '../lib/connection/Session';
import type { AppThunk } from './AppThunk';
import { connectionUpdated } from './connectionsSlice';
import { transferPubSub } from './pubSubThunks';
import { selectConnection } from './selectors';
import {
  sessionClosed,
  sessionOpened,
  sessionStateChanged,
} from './sessionSlice';

/** Closes the active session and connects. `dbIndex` defaults to the connection's own. */
export function openSession(
  connectionId: string,
  dbIndex?: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const connection = selectConnection(getState(), connectionId);
    if (connection === undefined) return;
    context.session?.close();

    const session = new Session({
      getConnection: () =>
        selectConnection(getState(), connectionId) ?? connection,
      dbIndex: dbIndex ?? connection.dbIndex,
      createConnector: context.services.createConnector,
      secretStore: context.services.secretStore,
    });
    context.session = session;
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
    await session.connect();
  };
}

/** Opens another database of the active connection. Pub/Sub goes on, since channels belong to no database. */
export function switchDatabase(dbIndex: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const source = context.session;
    if (source === undefined) return;
    const connecting = dispatch(openSession(source.connectionId, dbIndex));
    const target = dispatch(getSession());
    if (target) dispatch(transferPubSub(source, target));
    await connecting;
  };
}

/** Connects the active session again, which keeps its screens and drafts. */
export function reconnectSession(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { session }) => session?.connect();
}

export function closeSession(): AppThunk {
  return (dispatch, _getState, context) => {
    context.session?.close();
    context.session = undefined;
    dispatch(sessionClosed());
  };
}

export function getSession(): AppThunk<Session | undefined> {
  return (_dispatch, _getState, { session }) => session;
}

export function forwardDeviceState(): AppThunk {
  return (_dispatch, getState, { session }) => {
    const { isOnline, isForeground } = getState().device;
    session?.setOnline(isOnline);
    session?.setForeground(isForeground);
  };
}
