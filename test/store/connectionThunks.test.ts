import { applySeed } from '../../dev/AppSeed';
import { waitUntil } from '../../dev/waitUntil';
import { readSecrets } from '../../src/lib/connection/connectionSecrets';
import { exportConnections } from '../../src/lib/connectionList/exportConnections';
import { getConnectionDocumentKey } from '../../src/lib/storage/connectionDocuments';
import {
  deleteConnection,
  duplicateConnection,
  importConnections,
  saveConnection,
} from '../../src/store/connectionThunks';
import { createStore } from '../../src/store/createStore';
import { openSession } from '../../src/store/sessionThunks';
import { createConnectionSeed } from '../support/createConnectionSeed';
import { createTestServices } from '../support/createTestServices';
import { readImport } from '../support/readImport';
import { setUpServer } from '../support/setUpServer';
import { setUpCleanup } from '../support/transport/setUpCleanup';

const server = setUpServer();
const cleanUp = setUpCleanup();

/** Starts a store with one saved connection, whose password works on `server`. */
async function startStore() {
  const device = createTestServices();
  const user = await server.createUser('~* +@all');
  const connections = [createConnectionSeed(server, user)];
  await applySeed({ connections }, device.services);
  const { store, persistor, dispose } = createStore(device.services);
  cleanUp({ close: dispose });
  await waitUntil(() => persistor.getState().bootstrapped);
  await persistor.flush();
  const listConnections = () => store.getState().connections.items;
  return {
    ...device,
    store,
    persistor,
    password: user.password,
    connection: listConnections()[0],
    listConnections,
    listSecrets: () => [...device.secretStore.secrets.values()],
    takeSnapshot: () => ({
      connections: listConnections(),
      storage: new Map(device.storage.entries),
      secrets: new Map(device.secretStore.secrets),
    }),
    refuseStorage: () =>
      jest.spyOn(device.storage, 'set').mockImplementation(() => {
        throw new Error('The disk is full.');
      }),
  };
}

describe('saveConnection', () => {
  test('replaces a password and removes the old one', async () => {
    const app = await startStore();

    await app.store.dispatch(
      saveConnection(app.connection, { secretRef: 'new' }),
    );

    expect([...app.secretStore.secrets]).toEqual([
      [app.listConnections()[0].secretRef, 'new'],
    ]);
  });

  test('removes a cleared password and its ref', async () => {
    const app = await startStore();

    await app.store.dispatch(saveConnection(app.connection, { secretRef: '' }));

    expect(app.listSecrets()).toEqual([]);
    expect(app.listConnections()[0].secretRef).toBeUndefined();
  });

  test('changes nothing if the secure store refuses the second secret', async () => {
    const app = await startStore();
    const before = app.takeSnapshot();
    app.secretStore.refuse('set', { afterCallCount: 1 });

    const save = app.store.dispatch(
      saveConnection(
        { ...app.connection, name: 'Renamed' },
        { secretRef: 'new', sshSecretRef: 'ssh' },
      ),
    );

    await expect(save).rejects.toMatchObject({
      code: 'connections.secretNotSaved',
    });
    expect(app.takeSnapshot()).toEqual(before);
  });

  test('changes nothing if the storage refuses', async () => {
    const app = await startStore();
    const before = app.takeSnapshot();
    app.refuseStorage();

    const save = app.store.dispatch(
      saveConnection(
        { ...app.connection, name: 'Renamed' },
        { secretRef: 'new' },
      ),
    );

    await expect(save).rejects.toMatchObject({
      code: 'connections.storageRefused',
    });
    expect(app.takeSnapshot()).toEqual(before);
  });

  test('reports an old secret that could not be removed', async () => {
    const app = await startStore();
    app.secretStore.refuse('remove');

    const result = await app.store.dispatch(
      saveConnection(app.connection, { secretRef: 'new' }),
    );

    expect(result).toEqual({ hasOrphanedSecret: true });
  });

  test('reopens the active session with the new settings', async () => {
    const app = await startStore();
    await app.store.dispatch(openSession(app.connection.id));

    await app.store.dispatch(
      saveConnection({ ...app.connection, dbIndex: 2 }, {}),
    );

    await waitUntil(() => app.store.getState().session.status === 'connected');
    expect(app.store.getState().session.active?.dbIndex).toBe(2);
  });

  test('keeps the active session after an edit that does not change how it connects', async () => {
    const app = await startStore();
    await app.store.dispatch(openSession(app.connection.id));
    const { active } = app.store.getState().session;
    const changes = {
      name: 'B',
      group: 'prod',
      color: 'red',
      separators: ['/'],
    };

    await app.store.dispatch(
      saveConnection({ ...app.connection, ...changes }, {}),
    );

    expect(app.store.getState().session.active).toEqual(active);
  });

  test('keeps the picked database when the saved one is unchanged', async () => {
    const app = await startStore();
    await app.store.dispatch(openSession(app.connection.id, 5));

    await app.store.dispatch(
      saveConnection(app.connection, { secretRef: app.password }),
    );

    expect(app.store.getState().session.active?.dbIndex).toBe(5);
  });

  test('leaves no secret in Redux state, stored state or an export', async () => {
    const app = await startStore();
    const secrets = {
      secretRef: 'server-secret',
      tlsClientKeyRef: 'client-key-secret',
      sshSecretRef: 'ssh-secret',
      sentinelSecretRef: 'sentinel-secret',
    };
    const sections = { tls: true, sshEnabled: true, sentinelEnabled: true };

    await app.store.dispatch(
      saveConnection({ ...app.connection, ...sections }, secrets),
    );
    await app.persistor.flush();

    const text = JSON.stringify([
      app.store.getState(),
      [...app.storage.entries],
      exportConnections(app.listConnections()),
    ]);
    expect(app.listSecrets()).toEqual(Object.values(secrets));
    expect(app.listSecrets().filter((secret) => text.includes(secret))).toEqual(
      [],
    );
  });
});

describe('duplicateConnection', () => {
  test('the copy keeps its password after the original is deleted', async () => {
    const app = await startStore();

    await app.store.dispatch(duplicateConnection(app.connection, 'Copy'));
    await app.store.dispatch(deleteConnection(app.connection.id));

    const [copy] = app.listConnections();
    expect(await readSecrets(copy, app.secretStore)).toEqual({
      secretRef: app.password,
    });
  });

  test('numbers a name that is in use', async () => {
    const app = await startStore();
    await app.store.dispatch(duplicateConnection(app.connection, 'Copy'));

    const name = await app.store.dispatch(
      duplicateConnection(app.connection, 'Copy'),
    );

    expect(name).toBe('Copy 2');
  });

  test('adds nothing if the secure store cannot be read', async () => {
    const app = await startStore();
    app.secretStore.refuse('get');

    const copy = app.store.dispatch(
      duplicateConnection(app.connection, 'Copy'),
    );

    await expect(copy).rejects.toMatchObject({
      code: 'connection.secretUnreadable',
    });
    expect(app.listConnections()).toHaveLength(1);
  });
});

describe('deleteConnection', () => {
  test('removes the secrets and the documents', async () => {
    const app = await startStore();
    const historyKey = getConnectionDocumentKey(
      'cliHistory',
      app.connection.id,
    );
    app.storage.set(historyKey, '{}');

    await app.store.dispatch(deleteConnection(app.connection.id));

    expect(app.listConnections()).toEqual([]);
    expect(app.listSecrets()).toEqual([]);
    expect(app.storage.get(historyKey)).toBeUndefined();
  });

  test('closes the active session', async () => {
    const app = await startStore();
    await app.store.dispatch(openSession(app.connection.id));

    await app.store.dispatch(deleteConnection(app.connection.id));

    expect(app.store.getState().session.active).toBeUndefined();
    expect(app.recorder.openSocketCount).toBe(0);
  });

  test('changes nothing if the storage refuses', async () => {
    const app = await startStore();
    const before = app.takeSnapshot();
    app.refuseStorage();

    const removal = app.store.dispatch(deleteConnection(app.connection.id));

    await expect(removal).rejects.toMatchObject({
      code: 'connections.storageRefused',
    });
    expect(app.takeSnapshot()).toEqual(before);
  });

  test('keeps the connection if the secure store refuses', async () => {
    const app = await startStore();
    const before = app.takeSnapshot();
    app.secretStore.refuse('remove');

    const removal = app.store.dispatch(deleteConnection(app.connection.id));

    await expect(removal).rejects.toMatchObject({
      code: 'connections.secretNotRemoved',
    });
    expect(app.takeSnapshot()).toEqual(before);
  });
});

describe('importConnections', () => {
  async function importText(app, text) {
    const { connections } = await readImport(text);
    return app.store.dispatch(importConnections(connections));
  }

  test('keeps an imported password in the secure store only', async () => {
    const app = await startStore();

    await importText(app, 'redis://:hunter2@a');

    expect(
      await readSecrets(app.listConnections()[1], app.secretStore),
    ).toEqual({ secretRef: 'hunter2' });
    expect(
      JSON.stringify([app.store.getState(), [...app.storage.entries]]),
    ).not.toContain('hunter2');
  });

  test('changes nothing if the secure store refuses a later password', async () => {
    const app = await startStore();
    const before = app.takeSnapshot();
    app.secretStore.refuse('set', { afterCallCount: 1 });

    const result = importText(app, 'redis://:one@a\nredis://:two@b');

    await expect(result).rejects.toMatchObject({
      code: 'connections.secretNotSaved',
    });
    expect(app.takeSnapshot()).toEqual(before);
  });

  test('an imported connection cannot use a saved password', async () => {
    const app = await startStore();
    const text = exportConnections([{ ...app.connection, dbIndex: 1 }]);
    await importText(app, text);

    await app.store.dispatch(openSession(app.listConnections()[1].id));

    expect(app.store.getState().session.error?.code).toBe(
      'connection.secretMissing',
    );
  });

  test('leaves a saved connection of the same name as it is', async () => {
    const app = await startStore();
    const text = exportConnections([{ ...app.connection, port: 1 }]);

    await importText(app, text);

    expect(app.listConnections()).toEqual([
      app.connection,
      expect.objectContaining({ name: 'Test server 2', port: 1 }),
    ]);
  });
});
