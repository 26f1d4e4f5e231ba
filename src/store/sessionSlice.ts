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
  /** The condition whose banner the user has folded. */
  collapsedConditionKind?: ServerCondition['kind'];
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
      collapsedConditionKind: state.collapsedConditionKind,
    }),
    conditionChanged(
      state,
      action: PayloadAction<ServerCondition | undefined>,
    ) {
      state.condition = action.payload;
    },
    conditionBannerToggled(state) {
      const kind = state.condition?.kind;
      const isCollapsed = state.collapsedConditionKind === kind;
      state.collapsedConditionKind = isCollapsed ? undefined : kind;
    },
    sessionClosed: () => initialState,
  },
});

export const {
  conditionBannerToggled,
  conditionChanged,
  sessionOpened,
  sessionStateChanged,
  sessionClosed,
} = sessionSlice.actions;
