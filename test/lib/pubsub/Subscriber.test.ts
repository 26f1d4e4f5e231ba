import type { ConnectionSeed } from '../../../dev/AppSeed';
import { isVersion6Server } from '../../../dev/server/startServer';
import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import type { Endpoint } from '../../../src/lib/connection/Connector';
import {
  fetchActiveChannels,
  publishMessage,
} from '../../../src/lib/pubsub/channelCommands';
import { parseChannelName } from '../../../src/lib/pubsub/parseChannelName';
import type { Publication } from '../../../src/lib/pubsub/parsePush';
import { Subscriber } from '../../../src/lib/pubsub/Subscriber';
import type { Subscription } from '../../../src/lib/pubsub/subscription';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import {
  findKeyOn,
  setUpDisposableCluster,
  startMigration,
} from '../../support/setUpCluster';
import { recordChanges } from '../../support/recordChanges';
import { setUpServer } from '../../support/setUpServer';

const hasShardedChannels = !isVersion6Server();

async function openSubscriber(
  endpoint: Endpoint,
  overrides?: Partial<ConnectionSeed>,
) {
  const { session, recorder } = await openTestSession(endpoint, overrides);
  const subscriber = new Subscriber(session);
  const received: Publication[] = [];
  const onResumed = jest.fn();
  subscriber.publications.subscribe((message) => received.push(message));
  subscriber.resumed.subscribe(onResumed);
  return {
    session,
    recorder,
    subscriber,
    received,
    onResumed,
    add: (kind: Subscription['kind'], name: string) =>
      subscriber.add({
        id: name,
        connectionId: 'c',
        kind,
        name: asBytes(name),
      }),
    publish: (channel: string, isSharded = false) =>
      applyWrite(session, publishMessage, {
        channel: asBytes(channel),
        payload: asBytes('hi\xff'),
        isSharded,
      }),
    waitForResume: () =>
      waitUntil(
        () =>
          onResumed.mock.calls.length > 0 &&
          subscriber.states.every(({ status }) => status === 'active'),
      ),
  };
}

describe('on one server', () => {
  const server = setUpServer();

  test('receives the exact bytes by channel and by pattern', async () => {
    const { add, publish, received } = await openSubscriber(server);
    await add('channel', 'news.\x00');
    await add('pattern', 'news.*');

    expect(await publish('news.\x00')).toBe(2);

    await waitUntil(() => received.length === 2);
    expect(received).toEqual([
      { channel: 'news.\x00', payload: 'hi\xff', isSharded: false },
      {
        channel: 'news.\x00',
        payload: 'hi\xff',
        isSharded: false,
        pattern: 'news.*',
      },
    ]);
  });

  test('unsubscribes on the server, also if the subscription is still under way', async () => {
    const { add, publish, subscriber } = await openSubscriber(server);

    void add('channel', 'removed');
    subscriber.remove('removed');
    await add('channel', 'kept');

    expect([await publish('removed'), await publish('kept')]).toEqual([0, 1]);
  });

  test('restores every subscription after a reconnect and reports one gap', async () => {
    const pubSub = await openSubscriber(server);
    await pubSub.add('channel', 'a');
    await pubSub.add('pattern', 'a*');

    pubSub.recorder.dropSockets();
    await pubSub.waitForResume();

    expect(await pubSub.publish('a')).toBe(2);
    expect(pubSub.onResumed).toHaveBeenCalledTimes(1);
  });

  test('subscribes again if the server closes only its socket', async () => {
    const { add, publish, waitForResume } = await openSubscriber(server);
    await add('channel', 'a');

    await server.run('CLIENT', 'KILL', 'TYPE', 'pubsub');
    await waitForResume();

    expect(await publish('a')).toBe(1);
  });

  test('reports a gap before a message that arrives together with the confirmation', async () => {
    const { add, subscriber, recorder, received, waitForResume } =
      await openSubscriber(server);
    await add('channel', 'a');
    let countAtGap;
    subscriber.resumed.subscribe(() => (countAtGap = received.length));
    recorder.holdReplies('SUBSCRIBE');
    await server.run('CLIENT', 'KILL', 'TYPE', 'pubsub');
    await waitUntil(async () => (await server.run('PUBLISH', 'a', 'x')) === 1);
    await server.run('PING');

    recorder.releaseReplies();
    await waitForResume();

    expect(countAtGap).toBe(0);
  });

  test('lists a publication in Changes, with its payload only as a value', async () => {
    const { session } = await openSubscriber(server);
    const message = { channel: 'news', payload: 'a b', isSharded: false };

    const { change } = await recordChanges(session).write(
      publishMessage,
      message,
    );

    expect(change).toMatchObject({
      status: 'applied',
      subject: 'news',
      after: 'a b',
    });
  });

  test('keeps pairing replies after a heartbeat', async () => {
    const { add, session, subscriber } = await openSubscriber(server);
    await add('channel', 'a');

    session.setForeground(false);
    session.setForeground(true);
    await add('channel', 'b');

    expect(subscriber.states.map(({ status }) => status)).toEqual([
      'active',
      'active',
    ]);
  });

  test('marks a denied channel as refused and keeps the others', async () => {
    const user = await server.createUser('resetchannels &allowed +@all');
    const { add, subscriber } = await openSubscriber(server, user);

    await Promise.all([add('channel', 'secret'), add('channel', 'allowed')]);

    expect(subscriber.states).toMatchObject([
      { status: 'refused', error: { code: 'connection.denied' } },
      { status: 'active' },
    ]);
  });

  test('lists the active channels in order', async () => {
    const { add, session } = await openSubscriber(server);
    await Promise.all([add('channel', 'b'), add('channel', 'a')]);

    expect(
      await fetchActiveChannels(session.main, { isSharded: false }),
    ).toEqual(['a', 'b']);
  });

  test('rejects the list of active channels if PUBSUB is denied', async () => {
    const { session } = await openSubscriber(
      server,
      await server.createUser('+@read'),
    );

    await expect(
      fetchActiveChannels(session.main, { isSharded: false }),
    ).rejects.toMatchObject({
      code: 'connection.denied',
    });
  });
});

describe('in a cluster', () => {
  const cluster = setUpDisposableCluster();
  const testSharded = hasShardedChannels ? test : test.skip;

  test('counts its own subscription when it publishes to a channel of any slot', async () => {
    const { add, publish } = await openSubscriber(cluster.primaries[1]);
    await add('pattern', 'key:*');

    expect(await publish(findKeyOn(cluster, 2))).toBe(1);
  });

  testSharded(
    'follows a sharded channel whose slot moves to another node',
    async () => {
      const channel = findKeyOn(cluster, 1);
      const { add, publish, received, waitForResume } =
        await openSubscriber(cluster);
      await add('shard', channel);

      await (await startMigration(cluster, channel)).finish();
      await waitForResume();

      expect(await publish(channel, true)).toBe(1);
      await waitUntil(() => received.length === 1);
      expect(received).toMatchObject([{ channel, isSharded: true }]);
    },
  );
});

test.each([
  [' orders\r\n', 'orders'],
  ['\\x20a\\xff', ' a\xff'],
])('reads the typed channel name %j as %j', (text, name) => {
  expect(parseChannelName(text, 'channel')).toBe(name);
});
