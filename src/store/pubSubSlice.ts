import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_FEED, type FeedSnapshot } from '../lib/pubsub/MessageFeed';
import type { SubscriptionState } from '../lib/pubsub/Subscriber';
import { sessionClosed, sessionOpened } from './sessionSlice';

interface PubSubState {
  subscriptions: SubscriptionState[];
  feed: FeedSnapshot;
}

const initialState: PubSubState = { subscriptions: [], feed: EMPTY_FEED };

export const pubSubSlice = createSlice({
  name: 'pubSub',
  initialState,
  reducers: {
    subscriptionsChanged(state, action: PayloadAction<SubscriptionState[]>) {
      state.subscriptions = action.payload;
    },
    feedUpdated: (state, action: PayloadAction<FeedSnapshot>) => ({
      ...state,
      feed: action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(sessionOpened, sessionClosed),
      () => initialState,
    ),
});

export const { subscriptionsChanged, feedUpdated } = pubSubSlice.actions;
