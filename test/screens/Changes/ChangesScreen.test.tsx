import { act, screen } from '@testing-library/react-native';
import { showToast } from '../../../src/components/ui/Toast';
import { runRowAction, toggleSwitch } from '../../support/connectionActions';
import { createConnectionSeed } from '../../support/createConnectionSeed';
import { dropReply } from '../../support/dropReply';
import { openKeyDetail } from '../../support/openKeyDetail';
import {
  openConnection,
  openSection,
  pressButton,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const otherServer = setUpServer();

async function deleteKey(options = {}) {
  await server.run('SET', 'k', 'old-token');
  const app = await openKeyDetail('k', { server, ...options });
  await pressButton('Delete');
  await screen.findByText('Delete this key?');
  await pressButton('Delete');
  await screen.findByText('Key deleted');
  return app;
}

async function revertDeletion() {
  await openSection('Changes');
  await pressButton(/^Delete key, k, Applied/);
  await pressButton('Revert');
}

async function editConnection(edit: () => Promise<void>) {
  await openSection('All connections');
  await runRowAction('edit');
  await edit();
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Add connection' });
}

test('a revert goes to its own server while another one is open', async () => {
  const other = createConnectionSeed(otherServer, { name: 'Other' });
  await deleteKey({ connections: [other] });
  await openConnection('Other');

  await revertDeletion();

  await screen.findByRole('button', { name: /^Delete key, k, Reverted/ });
  expect(await server.run('GET', 'k')).toBe('old-token');
  expect(await otherServer.run('DBSIZE')).toBe(0);
});

test('a deletion can be reverted after another toast has replaced its Undo', async () => {
  await deleteKey();
  await act(() => showToast({ message: 'Copied' }));

  await revertDeletion();

  await screen.findByRole('button', { name: /^Delete key, k, Reverted/ });
  expect(await server.run('GET', 'k')).toBe('old-token');
});

test('a revert is refused once the connection points elsewhere', async () => {
  await deleteKey();
  await editConnection(() => typeText('Port', String(otherServer.port)));

  await revertDeletion();

  await screen.findByText(/now points to another server/);
  expect(await otherServer.run('DBSIZE')).toBe(0);
});

test('a revert is refused once the connection is read-only', async () => {
  await deleteKey();
  await editConnection(() => toggleSwitch('Read-only'));

  await revertDeletion();

  await screen.findByText(/^Not reverted/);
  expect(await server.run('DBSIZE')).toBe(0);
});

test('a revert shows a newer value before it replaces it', async () => {
  await deleteKey();
  await server.run('SET', 'k', 'fresh');
  await pressButton('Undo');
  await screen.findByText('fresh');

  await pressButton('Replace');

  await screen.findByText('Change reverted');
  expect(await server.run('GET', 'k')).toBe('old-token');
});

test('an Undo whose reply is lost says so, and then what a read has found', async () => {
  const { recorder } = await deleteKey();

  await dropReply(
    recorder,
    'RESTORE',
    () => pressButton('Undo'),
    () => server.run('EXISTS', 'k'),
  );

  await screen.findByText(/^The outcome is unknown/);
  expect(await screen.findByText('Change reverted')).toBeOnTheScreen();
});

test('an Undo that the server refuses offers Retry', async () => {
  await deleteKey();
  await server.run('ACL', 'SETUSER', 'default', '-restore');
  await pressButton('Undo');
  await screen.findByRole('button', { name: 'Retry' });
  await server.run('ACL', 'SETUSER', 'default', '+restore');

  await pressButton('Retry');

  await screen.findByText('Change reverted');
  expect(await server.run('GET', 'k')).toBe('old-token');
});

test('the toast leads to Changes, which shares values only on request', async () => {
  const { shares } = await deleteKey();
  await pressButton('Changes');

  await pressButton('Share');
  await screen.findByText('Share changes');
  await pressButton('Share');
  await pressButton('Share');
  await toggleSwitch('Include values and commands');
  await pressButton('Share');

  expect(shares.map(({ text }) => text.includes('old-token'))).toEqual([
    false,
    true,
  ]);
});

test('a toast does not cover a sheet that opens after it', async () => {
  await server.run('SET', 'k', 'v');
  await openKeyDetail('k', { server });
  await act(() =>
    showToast({ message: 'Saved', action: { label: 'Undo', onPress() {} } }),
  );

  await pressButton('Delete');

  await screen.findByText('Delete this key?');
  expect(screen.queryByText('Saved')).toBeNull();
});
