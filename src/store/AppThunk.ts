import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { DocumentStore } from '../lib/storage/DocumentStore';
import type { DeviceServices } from '../services/DeviceServices';
import type { RootState } from './createRootReducer';
import type { WorkspaceRegistry } from './WorkspaceRegistry';

/** What thunks, queries and screens use that is not serializable state. */
export interface StoreContext {
  services: DeviceServices;
  documents: DocumentStore;
  workspaces: WorkspaceRegistry;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;
