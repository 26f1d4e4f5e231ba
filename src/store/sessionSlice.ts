import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ServerCondition } from '../lib/connection/serverCondition';
import type { SessionState } from '../lib/connection/SessionState';

export interface SessionIdentity {
  id: string;
  connectionId: string;
  dbIndex: number;
}

/** A serializable mirror of the active Session. */
export interface SessionSliceState extends SessionState {
  active?: SessionIdentity;
  condition?: ServerCondition;
}

const initialState: SessionSliceState = { status: 'idle', connectCount: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_state, action: PayloadAction<SessionIdentity>) => ({
      ...initialState,
      active: action.payload,
    }),
    sessionStateChanged: (state, action: PayloadAction<SessionState>) => ({
      ...action.payload,
      active: state.active,
      condition: state.condition,
    }),
    conditionChanged(
      state,
      action: PayloadAction<ServerCondition | undefined>,
    ) {
      state.condition = action.payload;
    },
    sessionClosed: () => initialState,
  },
});

export const {
  conditionChanged,
  sessionOpened,
  sessionStateChanged,
  sessionClosed,
} = sessionSlice.actions;
