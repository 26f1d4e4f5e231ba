import { act, screen, waitFor } from '@testing-library/react-native';
import { MAX_RECENT_CONNECTION_COUNT } from '../../src/components/session/RecentConnections';
import { createConnectionSeed } from '../support/createConnectionSeed';
import { setUpBackButton } from '../support/deviceEvents';
import { renderApp } from '../support/renderApp';
import { openSection, pressButton } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const pressBack = setUpBackButton();

async function openRejectedConnection(username: string) {
  const connection = { username, password: 'p' };
  await renderApp({ server, connection, isConnected: false });
  await openSection('Test server');
}

async function openDatabasePicker() {
  await pressButton('Open menu');
  await pressButton(/change database/);
}

describe('a screen that needs a session', () => {
  test('offers the connections when there is none', async () => {
    await renderApp();
    await openSection('Server');
    await pressButton('Choose a connection');
    expect(
      await screen.findByRole('heading', { name: 'Connections' }),
    ).toBeOnTheScreen();
  });

  test('shows the server’s message when the first connect fails', async () => {
    await openRejectedConnection('nobody');
    expect(await screen.findByText(/^WRONGPASS/)).toBeOnTheScreen();
  });

  test('connects on Reconnect once the cause is gone', async () => {
    await openRejectedConnection('ops');
    await screen.findByText(/^WRONGPASS/);
    await server.run('ACL', 'SETUSER', 'ops', 'on', '>p', '~*', '+@all');
    await pressButton('Reconnect');
    expect(await screen.findByLabelText('Connected')).toBeOnTheScreen();
  });

  test('shows a banner while offline', async () => {
    const { network } = await renderApp({ server });

    await act(() => network.setOnline(false));
    expect(screen.getByText(/Actions are paused/)).toBeOnTheScreen();
  });

  test('disables Check all while offline', async () => {
    const { network } = await renderApp({ server });
    await openSection('All connections');

    await act(() => network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Check all' })).toBeDisabled();
  });
});

describe('the drawer', () => {
  test('shows the key count of each database', async () => {
    await server.seedKeys(1200, (index) => ['SET', `k:${index}`, 'x']);
    await renderApp({ server });
    await openDatabasePicker();
    expect(await screen.findByText('1,200 keys')).toBeOnTheScreen();
  });

  test('switches the database', async () => {
    await renderApp({ server });
    await openDatabasePicker();
    await pressButton('db 3');
    await waitFor(() =>
      expect(screen.getByLabelText('Test server · db 3')).toBeOnTheScreen(),
    );
  });

  test('switches the connection', async () => {
    const other = createConnectionSeed(server, { name: 'Other', dbIndex: 1 });
    await renderApp({ server, connections: [other] });
    await openSection('Other');
    await waitFor(() =>
      expect(screen.getByLabelText('Other · db 1')).toBeOnTheScreen(),
    );
  });

  test('lists only the most recent of 200 connections', async () => {
    const connections = Array.from({ length: 200 }, (_, index) =>
      createConnectionSeed(server, { name: `Shard ${index}` }),
    );
    await renderApp({ connections });
    await pressButton('Open menu');
    expect(await screen.findAllByText(/^Shard/)).toHaveLength(
      MAX_RECENT_CONNECTION_COUNT,
    );
  });

  test('closes on Back without leaving the section', async () => {
    await renderApp();
    await openSection('Settings');
    await pressButton('Open menu');
    await pressBack();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

test('Back from another section returns to Keys', async () => {
  await renderApp({ server });
  await openSection('Settings');
  await screen.findByRole('heading', { name: 'Settings' });
  await pressBack();
  expect(
    await screen.findByRole('heading', { name: 'Keys' }),
  ).toBeOnTheScreen();
});
