import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HealthCheck } from '../lib/findings/checkHealth';
import { connectionRemoved, connectionsSaved } from './connectionsSlice';

interface HealthState {
  /** The connections of the latest Check all, by id. Null until the server answers. */
  checks: Record<string, HealthCheck | null>;
  isRunning: boolean;
  finishedAtMs?: number;
}

const initialState: HealthState = { checks: {}, isRunning: false };

export const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    healthCheckStarted: (_state, action: PayloadAction<string[]>) => ({
      checks: Object.fromEntries(action.payload.map((id) => [id, null])),
      isRunning: true,
    }),
    healthChecked(
      state,
      action: PayloadAction<{ id: string; check: HealthCheck }>,
    ) {
      const { id, check } = action.payload;
      if (id in state.checks) state.checks[id] = check;
    },
    healthCheckFinished(state, action: PayloadAction<number>) {
      state.isRunning = false;
      state.finishedAtMs = action.payload;
    },
  },
  // An edited connection may point to another server.
  extraReducers: (builder) =>
    builder
      .addCase(connectionsSaved, (state, action) => {
        for (const { id } of action.payload) delete state.checks[id];
      })
      .addCase(connectionRemoved, (state, action) => {
        delete state.checks[action.payload];
      }),
});

export const { healthCheckStarted, healthChecked, healthCheckFinished } =
  healthSlice.actions;
