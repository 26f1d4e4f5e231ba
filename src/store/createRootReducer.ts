import { combineReducers } from '@reduxjs/toolkit';
import type { DocumentStore } from '../lib/storage/DocumentStore';
import { analysisSlice } from './analysisSlice';
import { bulkSlice } from './bulkSlice';
import { cliSlice } from './cliSlice';
import { CONNECTIONS_FORMAT, connectionsSlice } from './connectionsSlice';
import { deviceSlice } from './deviceSlice';
import { healthSlice } from './healthSlice';
import { persistSlice } from './persistSlice';
import { pubSubSlice } from './pubSubSlice';
import { serverApi } from './queries/serverApi';
import { queueOperationSlice } from './queueOperationSlice';
import { sessionSlice } from './sessionSlice';
import { SETTINGS_FORMAT, settingsSlice } from './settingsSlice';
import { transferSlice } from './transferSlice';

export function createRootReducer(documents: DocumentStore) {
  return combineReducers({
    connections: persistSlice(
      connectionsSlice.reducer,
      CONNECTIONS_FORMAT,
      documents,
    ),
    settings: persistSlice(settingsSlice.reducer, SETTINGS_FORMAT, documents),
    device: deviceSlice.reducer,
    session: sessionSlice.reducer,
    cli: cliSlice.reducer,
    pubSub: pubSubSlice.reducer,
    bulk: bulkSlice.reducer,
    transfer: transferSlice.reducer,
    analysis: analysisSlice.reducer,
    queueOperation: queueOperationSlice.reducer,
    health: healthSlice.reducer,
    [serverApi.reducerPath]: serverApi.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
