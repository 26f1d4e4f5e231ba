import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  type HealthCheck,
  INTERRUPTED_CHECK,
} from '../lib/findings/checkHealth';
import { connectionRemoved, connectionsSaved } from './connectionsSlice';
import { foregroundChanged, onlineChanged } from './deviceSlice';

interface HealthState {
  /** The connections of the latest Check all, by id. Null until the server answers. */
  checks: Record<string, HealthCheck | null>;
  isRunning: boolean;
  /** The app has left the foreground or the network since the start, which closes its sockets. */
  isInterrupted?: boolean;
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
      if (!(id in state.checks)) return;
      if (state.isInterrupted && check.state === 'failed') {
        state.checks[id] ??= INTERRUPTED_CHECK;
      } else {
        state.checks[id] = check;
      }
    },
    healthCheckFinished(state, action: PayloadAction<number>) {
      state.isRunning = false;
      state.finishedAtMs = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      // An edited connection may point to another server.
      .addCase(connectionsSaved, (state, action) => {
        for (const { id } of action.payload) delete state.checks[id];
      })
      .addCase(connectionRemoved, (state, action) => {
        delete state.checks[action.payload];
      })
      .addMatcher(
        isAnyOf(foregroundChanged, onlineChanged),
        (state, action) => {
          if (!action.payload) state.isInterrupted = true;
        },
      ),
});

export const { healthCheckStarted, healthChecked, healthCheckFinished } =
  healthSlice.actions;
