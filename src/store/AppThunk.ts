import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { KeyBrowser } from '../lib/browser/KeyBrowser';
import type { Session } from '../lib/connection/Session';
import type { DocumentStore } from '../lib/storage/DocumentStore';
import type { DeviceServices } from '../services/DeviceServices';
import type { RootState } from './createRootReducer';

/** What thunks use that is not serializable state. */
export interface StoreContext {
  services: DeviceServices;
  documents: DocumentStore;
  session?: Session;
  keyBrowser?: KeyBrowser;
  /** Aborts the count on the Bulk screen. */
  countController?: AbortController;
  analysisController?: AbortController;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;
