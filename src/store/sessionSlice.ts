import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionState } from '../lib/connection/Session';

export interface SessionIdentity {
  id: string;
  connectionId: string;
  dbIndex: number;
}

/** A serializable mirror of the active Session. */
export interface SessionSliceState extends SessionState {
  active?: SessionIdentity;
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
    }),
    sessionClosed: () => initialState,
  },
});

export const { sessionOpened, sessionStateChanged, sessionClosed } =
  sessionSlice.actions;
