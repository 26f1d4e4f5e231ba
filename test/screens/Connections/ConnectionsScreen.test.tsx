import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  findConnectionRow,
  loadConnections,
  runRowAction,
} from '../../support/connectionActions';
import { renderApp } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const address = { host: 'cache.example', port: 6379 };

function listRowNames(): string[] {
  return screen
    .getAllByRole('button', { name: /, cache\.example:6379/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('lists groups and their connections by last use', async () => {
  await renderApp({
    connections: [
      { ...address, name: 'Old', group: 'staging', lastUsedAt: 1 },
      { ...address, name: 'Middle', group: 'production', lastUsedAt: 2 },
      { ...address, name: 'Recent', group: 'staging', lastUsedAt: 3 },
    ],
  });
  await findConnectionRow('Middle');

  expect(listRowNames()).toEqual(['Recent', 'Old', 'Middle']);
});

test('a long group name is shown whole', async () => {
  const group = `${'Customer environments '.repeat(5)}east`;
  await renderApp({ connections: [{ ...address, name: 'Cache', group }] });

  const heading = await screen.findByRole('heading', { name: group });

  expect(heading).not.toHaveProp('numberOfLines');
});

test('a row states its marks', async () => {
  const marks = {
    tls: true,
    tlsVerify: false,
    sshEnabled: true,
    isReadOnly: true,
  };
  await renderApp({ connections: [{ ...address, ...marks, name: 'Cache' }] });

  expect(await findConnectionRow('Cache')).toHaveAccessibleName(
    /TLS, certificate not verified, SSH tunnel, Read-only/,
  );
});

test('search finds one of 200 connections', async () => {
  const connections = Array.from({ length: 200 }, (_, index) => ({
    ...address,
    name: `Shard ${index}`,
  }));
  await renderApp({ connections });

  await pressButton('Search');
  await typeText('Search connections', ' SHARD 199');

  await findConnectionRow('Shard 199');
  expect(listRowNames()).toEqual(['Shard 199']);
});

test('tapping a row connects and opens Keys', async () => {
  await renderApp({ server, isConnected: false });

  await fireEvent.press(await findConnectionRow());

  await screen.findByRole('img', { name: 'Connected' });
  expect(screen.getByRole('heading', { name: 'Keys' })).toBeOnTheScreen();
});

test('the long-press menu duplicates a connection', async () => {
  await renderApp({ server, isConnected: false });

  await fireEvent(await findConnectionRow(), 'longPress');
  await pressButton('Duplicate');

  expect(await findConnectionRow('Test server copy')).toBeOnTheScreen();
});

test('Delete removes a connection once it is confirmed', async () => {
  const app = await renderApp({ server, isConnected: false });
  await runRowAction('delete');
  await screen.findByText('Delete Test server?');
  expect(loadConnections(app.storage)).toHaveLength(1);

  await pressButton('Delete');

  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
  expect(loadConnections(app.storage)).toEqual([]);
});

test('Export shares the connections without their passwords', async () => {
  const app = await renderApp({
    connections: [{ ...address, name: 'Cache', password: 'hunter2' }],
  });

  await pressButton('More');
  await pressButton('Export connections');

  await waitFor(() => expect(app.shares).toHaveLength(1));
  expect(app.shares[0].text).toContain('cache.example');
  expect(app.shares[0].text).not.toContain('hunter2');
});
