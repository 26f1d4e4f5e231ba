import { createSelector } from '@reduxjs/toolkit';
import { type Connection, MAX_DB_INDEX } from '../lib/connection/Connection';
import { groupConnections } from '../lib/connection/groupConnections';
import type { ServerCondition } from '../lib/connection/serverCondition';
import { hasCommand } from '../lib/connection/serverProfile';
import { evaluateWritePolicy } from '../lib/connection/writePolicy';
import type { ErrorCode } from '../lib/errors';
import { JSON_TYPE } from '../lib/keys/keyType';
import { KEY_TYPE_NAMES } from '../lib/values/keyTypes';
import type { RootState } from './createRootReducer';

export function selectConnection(
  state: RootState,
  connectionId: string | undefined,
): Connection | undefined {
  return state.connections.items.find(({ id }) => id === connectionId);
}

export function selectActiveConnection(
  state: RootState,
): Connection | undefined {
  return selectConnection(state, state.session.active?.connectionId);
}

/** Empty without an active session. */
export function selectActiveConnectionName(state: RootState): string {
  return selectActiveConnection(state)?.name ?? '';
}

/** The types that the server supports: JSON needs a module. */
export const selectKeyTypes = createSelector(
  (state: RootState) => hasCommand(state.session.profile, 'JSON.GET'),
  (hasJson) => KEY_TYPE_NAMES.filter((type) => hasJson || type !== JSON_TYPE),
);

export function selectIsConnected(state: RootState): boolean {
  return state.session.status === 'connected';
}

/** False while connected, as to a server on the phone's own hotspot. */
export function selectIsOffline(state: RootState): boolean {
  return !state.device.isOnline && !selectIsConnected(state);
}

const ERROR_CODE_BY_CONDITION: Partial<
  Record<ServerCondition['kind'], ErrorCode>
> = {
  loading: 'connection.loading',
  busy: 'connection.busy',
  primaryDown: 'connection.primaryDown',
  persistenceFailed: 'connection.persistenceFailed',
  outOfMemory: 'connection.outOfMemory',
  clusterDown: 'cluster.down',
};

/** The code with which the connected server refuses commands in its current condition. */
export function selectConditionErrorCode(
  state: RootState,
): ErrorCode | undefined {
  const { condition } = state.session;
  if (!condition || !selectIsConnected(state)) return undefined;
  return ERROR_CODE_BY_CONDITION[condition.kind];
}

export const selectConnectionGroups = createSelector(
  (state: RootState) => state.connections.items,
  groupConnections,
);

export const selectWriteDecision = createSelector(
  selectActiveConnection,
  (state: RootState) => state.settings.readOnlyConfirm,
  (state: RootState) => state.device.isOnline,
  selectIsConnected,
  (connection, readOnlyConfirm, isOnline, isConnected) =>
    evaluateWritePolicy({
      connection: connection ?? { group: '', isReadOnly: false },
      readOnlyConfirm,
      isOnline,
      isConnected,
    }),
);

/** Without a profile, every database is offered, as a way out of one that the server refused. */
export const selectDatabaseCount = (state: RootState) =>
  state.session.profile?.databaseCount ?? MAX_DB_INDEX + 1;

export const selectCanSwitchDatabase = (state: RootState) =>
  selectDatabaseCount(state) > 1 && !selectIsOffline(state);
