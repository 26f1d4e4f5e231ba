import { setImmediate } from 'node:timers/promises';
import { applySeed, type AppSeed } from '../../dev/AppSeed';
import { waitUntil } from '../../dev/waitUntil';
import { createBlankConnection } from '../../src/lib/connectionList/connectionForm';
import { CONNECTIONS_FORMAT } from '../../src/store/connectionsSlice';
import { storeConnection } from '../../src/store/connectionThunks';
import { createStore } from '../../src/store/createStore';
import { createTestServices } from '../support/createTestServices';

const SEED: AppSeed = {
  connections: [
    { name: 'Cache', host: 'cache.invalid', port: 1, password: 'used' },
  ],
};

/** Starts the store with one orphaned secret, and returns the secrets that remain. */
async function launchApp(device: ReturnType<typeof createTestServices>) {
  await device.secretStore.set('orphan', 'orphaned');
  const { persistor, dispose } = createStore(device.services);
  await waitUntil(() => persistor.getState().bootstrapped);
  // The fake secure store finishes within the current task.
  await setImmediate();
  dispose();
  return [...device.secretStore.secrets.values()];
}

test('removes only the secrets that no connection refers to', async () => {
  const device = createTestServices();
  await applySeed(SEED, device.services);

  expect(await launchApp(device)).toEqual(['used']);
});

test('removes every secret after a reinstall', async () => {
  expect(await launchApp(createTestServices())).toEqual([]);
});

test('removes nothing while the connections are unreadable', async () => {
  const device = createTestServices();
  await applySeed(SEED, device.services);
  device.storage.set(CONNECTIONS_FORMAT.key, '{"version":99,"data":{}}');

  expect(await launchApp(device)).toEqual(['used', 'orphaned']);
});

test('keeps a secret that is saved while the secure store lists its refs', async () => {
  const { services, secretStore } = createTestServices();
  const { store, persistor, dispose } = createStore(services);
  jest.spyOn(services.secretStore, 'listRefs').mockImplementation(async () => {
    await store.dispatch(
      storeConnection(createBlankConnection(), { secretRef: 'new' }),
    );
    return [...secretStore.secrets.keys()];
  });

  await waitUntil(() => persistor.getState().bootstrapped);
  await setImmediate();
  dispose();

  expect([...secretStore.secrets.values()]).toEqual(['new']);
});
