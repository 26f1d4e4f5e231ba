import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageFailure } from '../lib/storage/DocumentStore';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** At most one per storage key. */
  storageFailures: StorageFailure[];
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  storageFailures: [],
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    onlineChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    storageFailed(state, { payload }: PayloadAction<StorageFailure>) {
      if (state.storageFailures.some(({ key }) => key === payload.key)) return;
      state.storageFailures.push(payload);
    },
    storageFailureDismissed(state, action: PayloadAction<string>) {
      state.storageFailures = state.storageFailures.filter(
        ({ key }) => key !== action.payload,
      );
    },
  },
});

export const {
  onlineChanged,
  foregroundChanged,
  storageFailed,
  storageFailureDismissed,
} = deviceSlice.actions;
