import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createConnectionSeed } from '../../support/createConnectionSeed';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';
import { countMatches, deleteMatches } from '../Bulk/bulkActions';

const server = setUpServer();
const production = setUpServer();

beforeEach(() => production.run('CONFIG', 'SET', 'maxmemory', 0));

const KEY_FILE = [
  '{"format":"keyloupe-keys","version":1}',
  '{"key":"flag:a","type":"string","value":"on"}',
  '{"end":true}',
].join('\r\n');

async function renderWithFlags() {
  await server.run('MSET', 'flag:a', 'on', 'flag:b', 'on', 'other', 1);
  await production.run('SET', 'flag:b', 'off');
  const seed = { name: 'Flags prod', group: 'production' };
  return renderApp({
    server,
    connections: [createConnectionSeed(production, seed)],
  });
}

async function previewCopy() {
  const app = await renderWithFlags();
  await openSection('Transfer');
  await typeText('Pattern', 'flag:*');
  await pressButton('Copy to');
  await pressButton('Flags prod');
  await pressButton('db 0');
  await pressButton('Preview');
  await screen.findByText('off → on');
  return app;
}

async function pickFile(content: string) {
  const app = await renderApp({ server });
  app.files.queuePick('picked.txt', content);
  await openSection('Transfer');
  await pressTab('Import');
  await pressButton('Choose a file');
  return app;
}

test('a copy to production asks first, keeps what differs and is listed in Changes', async () => {
  const { files } = await previewCopy();

  await pressButton('Copy 1 key');
  await screen.findByText('No existing key is changed.');
  await pressButton('Copy');

  await screen.findByText('Copy finished');
  expect(await production.run('MGET', 'flag:a', 'flag:b', 'other')).toEqual([
    'on',
    'off',
    null,
  ]);
  expect(files.cachedFileNames).toEqual([]);
  await openSection('Changes');
  expect(await screen.findByText('Copy keys')).toBeOnTheScreen();
});

test('the switch adds the keys that differ to a copy', async () => {
  await previewCopy();

  await fireEvent.press(screen.getByRole('switch'));
  await pressButton('Copy 2 keys');
  await pressButton('Copy');

  await screen.findByText('Copy finished');
  expect(await production.run('GET', 'flag:b')).toBe('on');
});

test('a memory warning names the destination', async () => {
  await previewCopy();
  await production.run('CONFIG', 'SET', 'maxmemory', 1);

  await pressButton('Copy 1 key');
  await pressButton('Copy');

  await screen.findByText('The server has no room');
  expect(screen.getByText(/^Flags prod/)).toBeOnTheScreen();
});

test('a key that differs opens with both versions', async () => {
  await previewCopy();

  await pressButton(/flag:b/);

  expect(await screen.findByText('Before')).toBeOnTheScreen();
});

test('a tree group is exported and saved', async () => {
  const { files } = await renderWithFlags();
  await pressButton('Show as tree');
  await pressButton('Actions for flag:');
  await pressButton('Copy or export');
  await pressTab('Export');
  await pressButton('Export');

  await pressButton('Save file');

  await screen.findByText('2 keys exported and saved');
  expect(files.savedFiles[0].content).toContain(
    '{"key":"flag:a","type":"string","value":"on"}',
  );
});

test('an export is imported after its preview', async () => {
  await pickFile(KEY_FILE);

  await pressButton('Import 1 key');

  await screen.findByText('Import finished');
  expect(await server.run('GET', 'flag:a')).toBe('on');
});

test('a preview says that expired keys are not imported', async () => {
  await pickFile(KEY_FILE.replace('"on"', '"on","expiresAt":1'));

  expect(await screen.findByText(/^1 key has expired/)).toBeOnTheScreen();
});

test('a bad line is named, and nothing is imported', async () => {
  const { files } = await pickFile(KEY_FILE.replace('{"end"', 'oops\n{"end"'));

  expect(await screen.findByText(/^Line 3 isn’t valid JSON/)).toBeOnTheScreen();
  expect(await server.run('DBSIZE')).toBe(0);
  expect(files.cachedFileNames).toEqual([]);
});

test('a file of commands opens as a batch', async () => {
  await pickFile('SET a 1\nSET b 2');

  expect(await screen.findByDisplayValue('SET a 1\nSET b 2')).toBeOnTheScreen();
});

test('a deletion after a backup keeps a key that has changed since', async () => {
  const { files } = await renderWithFlags();
  await openSection('Bulk');
  await countMatches('flag:*');
  await pressButton('Save a backup first');
  await screen.findByText('Backup of 2 keys saved');
  await server.run('SET', 'flag:b', 'changed');

  await deleteMatches('flag:*');

  await screen.findByText('Kept, because it changed after the backup.');
  expect(await server.run('KEYS', 'flag:*')).toEqual(['flag:b']);
  await waitFor(() => expect(files.cachedFileNames).toEqual([]));
});

test('a backup does not count until its file is saved', async () => {
  const { files } = await renderWithFlags();
  files.acceptsSave = false;
  await openSection('Bulk');
  await countMatches('flag:*');

  await pressButton('Save a backup first');

  await screen.findByText('The backup isn’t saved yet');
  expect(screen.getByRole('button', { name: 'Delete 2 keys' })).toBeDisabled();
});
