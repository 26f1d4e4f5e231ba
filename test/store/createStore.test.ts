import { applySeed } from '../../dev/AppSeed';
import { waitUntil } from '../../dev/waitUntil';
import { duplicateConnection } from '../../src/store/connectionThunks';
import { createStore } from '../../src/store/createStore';
import { connectionRemoved } from '../../src/store/connectionsSlice';
import { openSession } from '../../src/store/sessionThunks';
import { settingsChanged } from '../../src/store/settingsSlice';
import { archiveUnreadableDocument } from '../../src/store/storageThunks';
import { createConnection } from '../lib/connectionList/support';
import { createConnectionSeed } from '../support/createConnectionSeed';
import { createTestServices } from '../support/createTestServices';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const disposers = [];

afterEach(() => disposers.splice(0).forEach((dispose) => dispose()));

async function startStore(seed = {}, device = createTestServices()) {
  await applySeed(seed, device.services);
  const { store, context, persistor, dispose } = createStore(device.services);
  disposers.push(dispose);
  await waitUntil(() => persistor.getState().bootstrapped);
  return { store, context, persistor, device };
}

test('settings survive a restart', async () => {
  const { store, persistor, device } = await startStore();
  store.dispatch(settingsChanged({ theme: 'dark' }));
  await persistor.flush();

  const restarted = await startStore({}, device);

  expect(restarted.store.getState().settings.theme).toBe('dark');
});

describe.each([
  ['corrupt', '{"version":1,"data":{"items":[{"id"'],
  ['invalid', '{"version":1,"data":{"items":[{"id":7}]}}'],
  ['from a later release', '{"version":99,"data":{"items":[]}}'],
])('stored state that is %s', (_name, text) => {
  const seed = { storageEntries: { connections: text } };

  test('is reported', async () => {
    const { store } = await startStore(seed);

    expect(store.getState().device.storageFailures).toMatchObject([
      { key: 'connections', operation: 'load' },
    ]);
  });

  test('is never overwritten', async () => {
    const { store, persistor, device } = await startStore(seed);

    store.dispatch(connectionRemoved('any'));
    await persistor.flush();

    expect(device.storage.get('connections')).toBe(text);
  });

  test('lets a connection be added until the app closes', async () => {
    const { store, device } = await startStore(seed);

    await store.dispatch(duplicateConnection(createConnection(), 'Added'));

    expect(store.getState().connections.items).toMatchObject([
      { name: 'Added' },
    ]);
    expect(device.storage.get('connections')).toBe(text);
  });

  test('is kept under a backup key when the user goes on without it', async () => {
    const { store, persistor, device } = await startStore(seed);

    store.dispatch(archiveUnreadableDocument('connections'));
    store.dispatch(connectionRemoved('any'));
    await persistor.flush();

    expect([...device.storage.entries.values()]).toContain(text);
  });
});

test('after 100 switches, only the last socket is open', async () => {
  const connections = ['a', 'b'].map((name) =>
    createConnectionSeed(server, { name }),
  );
  const { store, context } = await startStore({ connections });

  for (let index = 0; index < 100; index++) {
    await store.dispatch(openSession(connections[index % 2].name));
    const { session } = context.workspaces.active;
    await session.openClient();
    await session.jobs.listPrimaries()[0].runBatch([['PING']]);
  }
  await store.dispatch(openSession('a'));

  const countClients = async () =>
    (await server.run('CLIENT', 'LIST')).trim().split('\n').length;
  await waitUntil(async () => (await countClients()) <= 2);
  // The other socket is the test's own.
  expect(await countClients()).toBe(2);
});

test('a late reply from the previous connection changes nothing', async () => {
  const connections = [
    createConnectionSeed(server, { name: 'slow', password: 'wrong' }),
    createConnectionSeed(server, { name: 'next' }),
  ];
  const { store, device } = await startStore({ connections });
  device.recorder.holdReplies();
  const slowConnect = store.dispatch(openSession('slow'));
  await waitUntil(() => device.recorder.commandNames.includes('AUTH'));

  const nextConnect = store.dispatch(openSession('next'));
  device.recorder.releaseReplies();
  await Promise.all([slowConnect, nextConnect]);

  expect(store.getState().session).toMatchObject({
    status: 'connected',
    active: { connectionId: 'next' },
  });
});
