import { waitUntil } from '../../dev/waitUntil';
import { asBytes } from '../../src/lib/bytes/byteString';
import {
  addSubscription,
  openPubSub,
  removeSubscription,
} from '../../src/store/pubSubThunks';
import { switchDatabase } from '../../src/store/sessionThunks';
import { openTestStore } from '../support/openTestStore';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const target = { kind: 'channel', name: asBytes('burst\xff') } as const;

async function openSubscribedStore() {
  const app = await openTestStore(server);
  const getPubSub = () => app.store.getState().pubSub;
  app.store.dispatch(addSubscription(app.workspace, target));
  await waitUntil(() => getPubSub().subscriptions[0].status === 'active');
  return { ...app, getPubSub };
}

test('holds feedCap of a burst of 50,000 messages, with at most 10 store updates a second', async () => {
  const { store, getPubSub } = await openSubscribedStore();
  const onUpdate = jest.fn();
  store.subscribe(onUpdate);
  const startedAt = Date.now();

  await server.seedKeys(50_000, (index) => ['PUBLISH', target.name, index]);
  await waitUntil(() => getPubSub().feed.droppedCount === 49_000);

  const { items } = getPubSub().feed;
  expect(items).toHaveLength(1000);
  expect(items[0]).toMatchObject({ payload: '49999' });
  expect(onUpdate.mock.calls.length).toBeLessThanOrEqual(
    (Date.now() - startedAt) / 100,
  );
});

test('restores the saved subscriptions in a new session', async () => {
  const { store, reopenSession, getPubSub } = await openSubscribedStore();

  store.dispatch(openPubSub(await reopenSession()));

  await waitUntil(() => getPubSub().subscriptions[0].status === 'active');
  expect(getPubSub().subscriptions).toMatchObject([{ subscription: target }]);
});

test('does not restore a removed subscription', async () => {
  const { store, workspace, reopenSession, getPubSub } =
    await openSubscribedStore();
  const [{ subscription }] = getPubSub().subscriptions;

  store.dispatch(removeSubscription(workspace, subscription.id));
  store.dispatch(openPubSub(await reopenSession()));

  expect(getPubSub().subscriptions).toEqual([]);
});

test('closes the Pub/Sub socket and empties the feed when the session changes', async () => {
  const { recorder, reopenSession, getPubSub } = await openSubscribedStore();
  await server.run('PUBLISH', target.name, 'old');
  await waitUntil(() => getPubSub().feed.items.length === 1);

  await reopenSession();

  expect(recorder.openSocketCount).toBe(1);
  expect(getPubSub().feed.items).toEqual([]);
});

test('resumes after a database switch, and marks the gap in the same feed', async () => {
  const { store, getPubSub } = await openSubscribedStore();
  await server.run('PUBLISH', target.name, 'before');
  await waitUntil(() => getPubSub().feed.items.length === 1);

  await store.dispatch(switchDatabase(3));
  await waitUntil(() => getPubSub().subscriptions[0]?.status === 'active');
  await server.run('PUBLISH', target.name, 'after');

  await waitUntil(() => getPubSub().feed.items.length === 3);
  expect(getPubSub().feed.items).toMatchObject([
    { payload: 'after' },
    { kind: 'gap' },
    { payload: 'before' },
  ]);
});

test('a database switch starts no saved subscription that was not running', async () => {
  const { store, reopenSession, getPubSub } = await openSubscribedStore();
  await reopenSession();

  await store.dispatch(switchDatabase(3));

  expect(getPubSub().subscriptions).toEqual([]);
});

test('refuses a duplicate subscription', async () => {
  const { store, workspace } = await openSubscribedStore();

  expect(() => store.dispatch(addSubscription(workspace, target))).toThrow(
    expect.objectContaining({ code: 'pubsub.alreadySubscribed' }),
  );
});
