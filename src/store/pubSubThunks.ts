import { createId } from '../lib/createId';
import { AppError } from '../lib/errors';
import { MessageFeed } from '../lib/pubsub/MessageFeed';
import {
  getSubscriptionsFormat,
  isSameTarget,
  type SubscriptionTarget,
} from '../lib/pubsub/subscription';
import type { AppThunk } from './AppThunk';
import { feedUpdated, subscriptionsChanged } from './pubSubSlice';
import type { Workspace } from './Workspace';

/** Connects the subscriber to `feed`, and both to the store, until the session closes. */
function attachFeed(workspace: Workspace, feed: MessageFeed): AppThunk {
  return (dispatch) => {
    const { session, subscriber } = workspace;
    workspace.feed = feed;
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
      feed.cancelUpdate();
    });
  };
}

/** Restores the saved subscriptions on the first call. They then last as long as the session, on any screen. */
export function openPubSub(workspace: Workspace): AppThunk {
  return (dispatch, getState, { documents }) => {
    if (workspace.feed) return;
    const feed = new MessageFeed(() => getState().settings.feedCap);
    dispatch(attachFeed(workspace, feed));
    const format = getSubscriptionsFormat(workspace.session.connectionId);
    for (const saved of documents.load(format) ?? []) {
      void workspace.subscriber.add(saved);
    }
  };
}

/** Moves the feed and the subscriptions of the closed `source` to `target`, which has yet to connect. */
export function transferPubSub(source: Workspace, target: Workspace): AppThunk {
  return (dispatch) => {
    if (source.feed === undefined) return;
    dispatch(attachFeed(target, source.feed));
    target.subscriber.inheritSubscriptions(
      source.subscriber.states.map((state) => state.subscription),
    );
    source.feed.republishSnapshot();
  };
}

function saveSubscriptions({ session, subscriber }: Workspace): AppThunk {
  return (_dispatch, _getState, { documents }) => {
    documents.save(
      getSubscriptionsFormat(session.connectionId),
      subscriber.states.map((state) => state.subscription),
    );
  };
}

/** Throws `pubsub.alreadySubscribed`. The server's answer shows in the subscription's status. */
export function addSubscription(
  workspace: Workspace,
  target: SubscriptionTarget,
): AppThunk {
  return (dispatch) => {
    dispatch(openPubSub(workspace));
    const { session, subscriber } = workspace;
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
    dispatch(saveSubscriptions(workspace));
  };
}

export function removeSubscription(workspace: Workspace, id: string): AppThunk {
  return (dispatch) => {
    workspace.subscriber.remove(id);
    dispatch(saveSubscriptions(workspace));
  };
}
