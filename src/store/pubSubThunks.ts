import type { Session } from '../lib/connection/Session';
import { createId } from '../lib/createId';
import { AppError } from '../lib/errors';
import { MessageFeed } from '../lib/pubsub/MessageFeed';
import { Subscriber } from '../lib/pubsub/Subscriber';
import {
  getSubscriptionsFormat,
  isSameTarget,
  type SubscriptionTarget,
} from '../lib/pubsub/subscription';
import type { AppThunk } from './AppThunk';
import { feedUpdated, subscriptionsChanged } from './pubSubSlice';

interface PubSub {
  subscriber: Subscriber;
  feed: MessageFeed;
}

const pubSubBySession = new WeakMap<Session, PubSub>();

/** Connects a new subscriber on `session` to `feed`, and both to the store, until `session` closes. */
function createPubSub(session: Session, feed: MessageFeed): AppThunk<PubSub> {
  return (dispatch) => {
    const subscriber = new Subscriber(session);
    const pubSub = { subscriber, feed };
    pubSubBySession.set(session, pubSub);
    const unsubscribers = [
      subscriber.publications.subscribe((message) => feed.addMessage(message)),
      subscriber.resumed.subscribe(() => feed.addGap()),
      subscriber.stateChanges.subscribe((states) =>
        dispatch(subscriptionsChanged(states)),
      ),
      feed.updates.subscribe((snapshot) => dispatch(feedUpdated(snapshot))),
    ];
    session.stateChanges.subscribe(({ status }) => {
      if (status !== 'idle') return;
      for (const unsubscribe of unsubscribers) unsubscribe();
      feed.close();
    });
    return pubSub;
  };
}

/** Restores the saved subscriptions on the first call. They then last as long as `session`, on any screen. */
export function openPubSub(session: Session): AppThunk<PubSub> {
  return (dispatch, getState, { documents }) => {
    const existing = pubSubBySession.get(session);
    if (existing) return existing;

    const feed = new MessageFeed(() => getState().settings.feedCap);
    const pubSub = dispatch(createPubSub(session, feed));
    const format = getSubscriptionsFormat(session.connectionId);
    for (const saved of documents.load(format) ?? []) {
      void pubSub.subscriber.add(saved);
    }
    return pubSub;
  };
}

/** Moves the feed and the subscriptions of the closed session `source` to `target`, which has yet to connect. */
export function transferPubSub(source: Session, target: Session): AppThunk {
  return (dispatch) => {
    const previous = pubSubBySession.get(source);
    if (previous === undefined) return;
    const { subscriber, feed } = dispatch(createPubSub(target, previous.feed));
    subscriber.adopt(
      previous.subscriber.states.map((state) => state.subscription),
    );
    feed.refresh();
  };
}

function saveSubscriptions(session: Session): AppThunk {
  return (dispatch, _getState, { documents }) => {
    const { states } = dispatch(openPubSub(session)).subscriber;
    documents.save(
      getSubscriptionsFormat(session.connectionId),
      states.map((state) => state.subscription),
    );
  };
}

/** Throws `pubsub.alreadySubscribed`. The server's answer shows in the subscription's status. */
export function addSubscription(
  session: Session,
  target: SubscriptionTarget,
): AppThunk {
  return (dispatch) => {
    const { subscriber } = dispatch(openPubSub(session));
    const isDuplicate = subscriber.states.some(({ subscription }) =>
      isSameTarget(subscription, target),
    );
    if (isDuplicate) {
      throw new AppError(
        'pubsub.alreadySubscribed',
        `The ${target.kind} subscription exists`,
      );
    }
    const { connectionId } = session;
    void subscriber.add({ ...target, id: createId(), connectionId });
    dispatch(saveSubscriptions(session));
  };
}

export function removeSubscription(session: Session, id: string): AppThunk {
  return (dispatch) => {
    dispatch(openPubSub(session)).subscriber.remove(id);
    dispatch(saveSubscriptions(session));
  };
}

export function retrySubscriptions(session: Session): AppThunk {
  return (dispatch) => dispatch(openPubSub(session)).subscriber.retry();
}

export function setFeedPaused(session: Session, isPaused: boolean): AppThunk {
  return (dispatch) => dispatch(openPubSub(session)).feed.setPaused(isPaused);
}

export function setFeedHeld(session: Session, isHeld: boolean): AppThunk {
  return (dispatch) => dispatch(openPubSub(session)).feed.setHeld(isHeld);
}

export function clearFeed(session: Session): AppThunk {
  return (dispatch) => dispatch(openPubSub(session)).feed.clear();
}
