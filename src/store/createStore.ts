import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { DocumentStore } from '../lib/storage/DocumentStore';
import type { DeviceServices } from '../services/DeviceServices';
import type { StoreContext } from './AppThunk';
import { createRootReducer } from './createRootReducer';
import { onlineChanged, storageFailed } from './deviceSlice';
import { closeSession, forwardDeviceState } from './sessionThunks';

export function createStore(services: DeviceServices) {
  const documents = new DocumentStore(services.storage);
  const context: StoreContext = { services, documents };
  const store = configureStore({
    reducer: createRootReducer(documents),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks walk the whole state, feed included, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  documents.failures.subscribe((failure) =>
    store.dispatch(storageFailed(failure)),
  );
  store.subscribe(() => store.dispatch(forwardDeviceState()));
  const stopNetworkMonitor = services.networkMonitor.subscribe((isOnline) =>
    store.dispatch(onlineChanged(isOnline)),
  );

  return {
    store,
    persistor: persistStore(store),
    /** Closes the session and stops observing the device. */
    dispose: () => {
      stopNetworkMonitor();
      store.dispatch(closeSession());
    },
  };
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
