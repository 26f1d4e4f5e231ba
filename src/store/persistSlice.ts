import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type {
  DocumentFormat,
  DocumentStore,
} from '../lib/storage/DocumentStore';

/** Stores a slice as one document. DocumentStore does the versioning, validation and JSON. */
export function persistSlice<State extends object>(
  reducer: Reducer<State>,
  format: DocumentFormat<State>,
  documents: DocumentStore,
) {
  const config = {
    key: format.key,
    serialize: false,
    deserialize: false,
    // The default timeout would rehydrate as empty and then overwrite the document.
    timeout: 0,
    storage: {
      // This is called inside a reducer, where a load failure could not be dispatched.
      getItem: () => Promise.resolve().then(() => documents.load(format)),
      setItem: (_key: string, state: State) =>
        Promise.resolve(documents.save(format, state)),
      removeItem: () => Promise.resolve(documents.remove(format.key)),
    },
    blacklist: ['_persist'],
  };
  return persistReducer(config, reducer);
}
