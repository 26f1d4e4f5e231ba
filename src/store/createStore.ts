import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { DocumentStore } from '../lib/storage/DocumentStore';
import type { DeviceServices } from '../services/DeviceServices';
import type { StoreContext } from './AppThunk';
import { createRootReducer, type RootState } from './createRootReducer';
import { onlineChanged, storageFailed } from './deviceSlice';
import { invalidateOnChanges, serverApi } from './queries/serverApi';
import { closeSession } from './sessionThunks';
import { removeOrphanedSecrets } from './storageThunks';
import { watchBulkCount } from './watchBulkCount';
import { WorkspaceRegistry } from './WorkspaceRegistry';

export function createStore(services: DeviceServices) {
  const documents = new DocumentStore(services.storage);
  const workspaces = new WorkspaceRegistry(services, (): RootState =>
    store.getState(),
  );
  const context: StoreContext = { services, documents, workspaces };
  const store = configureStore({
    reducer: createRootReducer(documents),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks walk the whole state, feed included, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
    // By default, a query's result reaches the screen only in the next frame.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  documents.failures.subscribe((failure) =>
    store.dispatch(storageFailed(failure)),
  );
  workspaces.opened.subscribe((workspace) => {
    invalidateOnChanges(workspace.session, store.dispatch);
    store.dispatch(watchBulkCount(workspace));
  });
  store.subscribe(() => workspaces.forwardDeviceState());
  const stopNetworkMonitor = services.networkMonitor.subscribe((isOnline) =>
    store.dispatch(onlineChanged(isOnline)),
  );

  return {
    store,
    context,
    persistor: persistStore(
      store,
      null,
      () => void store.dispatch(removeOrphanedSecrets()),
    ),
    /** Closes every session and stops observing the device. */
    dispose: () => {
      stopNetworkMonitor();
      store.dispatch(closeSession());
      workspaces.closeAll();
      store.dispatch(serverApi.util.resetApiState());
    },
  };
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
