import { readFileSync } from 'node:fs';
import path from 'node:path';
import { applySeed } from '../../dev/AppSeed';
import { waitUntil } from '../../dev/waitUntil';
import { getRecentPatternsFormat } from '../../src/lib/browser/recentPatterns';
import { getHistoryFormat } from '../../src/lib/cli/cliHistory';
import { getSubscriptionsFormat } from '../../src/lib/pubsub/subscription';
import { DocumentStore } from '../../src/lib/storage/DocumentStore';
import { createStore } from '../../src/store/createStore';
import { createTestServices } from '../support/createTestServices';
import { readConnections } from '../support/readImport';

// Release 1.0.0 wrote these fixtures. They stay unchanged when a format changes.
const readFixture = (name) =>
  readFileSync(path.join(__dirname, '../fixtures/version1', name), 'utf8');
const storedDocuments = JSON.parse(readFixture('storage.json'));
const storedConnections = storedDocuments.connections.data.items;

describe('storage of version 1', () => {
  let services;
  let app;

  beforeEach(async () => {
    ({ services } = createTestServices());
    const storageEntries = Object.fromEntries(
      Object.entries(storedDocuments).map(([key, document]) => [
        key,
        JSON.stringify(document),
      ]),
    );
    await applySeed({ storageEntries }, services);
    app = createStore(services);
    await waitUntil(() => app.persistor.getState().bootstrapped);
  });
  afterEach(() => app.dispose());

  test('loads without a failure', () => {
    expect(app.store.getState().device.storageFailures).toEqual([]);
  });

  test('keeps every field of every connection', () => {
    expect(app.store.getState().connections.items).toMatchObject(
      storedConnections,
    );
  });

  test('keeps every setting', () => {
    expect(app.store.getState().settings).toMatchObject(
      storedDocuments.settings.data,
    );
  });

  test.each([
    ['cliHistory.local', getHistoryFormat('local')],
    ['subscriptions.local', getSubscriptionsFormat('local')],
    ['recentPatterns.local', getRecentPatternsFormat('local')],
    ['recentPatterns.tunnel', getRecentPatternsFormat('tunnel')],
  ])('keeps every entry of %s', (key, format) => {
    expect(new DocumentStore(services.storage).load(format)).toMatchObject(
      storedDocuments[key].data,
    );
  });
});

describe('a connection export of version 1', () => {
  const DEVICE_FIELD = /^(id|createdAt|lastUsedAt|sshHostKeyFingerprint)$|Ref$/;
  const omitDeviceFields = (connection) =>
    Object.fromEntries(
      Object.entries(connection).filter(([name]) => !DEVICE_FIELD.test(name)),
    );
  const listSecretFields = (connection) =>
    Object.keys(connection)
      .filter((name) => name.endsWith('Ref') && connection[name])
      .sort();

  test('imports every option of every connection', async () => {
    expect(
      await readConnections(readFixture('connectionExport.json')),
    ).toMatchObject(storedConnections.map(omitDeviceFields));
  });

  test('marks each secret that the exported connections had as required', async () => {
    const imported = await readConnections(
      readFixture('connectionExport.json'),
    );

    expect(imported.map(listSecretFields)).toEqual(
      storedConnections.map(listSecretFields),
    );
  });
});
