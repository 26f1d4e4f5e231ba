import { screen } from '@testing-library/react-native';
import {
  type RunningServer,
  startServer,
} from '../../../dev/server/startServer';
import {
  fillFields,
  findConnectionRow,
  toggleSwitch,
} from '../../support/connectionActions';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const SENTINEL_PASSWORD = 'sentinel-only';

const primary = setUpServer();
let sentinel: RunningServer;

beforeAll(async () => {
  sentinel = await startServer({
    args: ['--sentinel'],
    config: [
      `requirepass ${SENTINEL_PASSWORD}`,
      `sentinel monitor orders ${primary.host} ${primary.port} 1`,
    ],
  });
});
afterAll(() => sentinel.stop());

async function fillSentinelForm(sentinelPassword: string) {
  const { username, password } = await primary.createUser('~* +@all');
  const app = await renderApp({ connections: [], isConnected: false });
  await pressButton('Add connection');
  await toggleSwitch('Sentinel');
  await fillFields({
    Name: 'Orders',
    Username: username,
    Password: password,
    'Sentinel addresses': ` ${sentinel.host}:${sentinel.port}\r\n`,
    'Primary name': 'orders',
    'Sentinel password': sentinelPassword,
  });
  return app;
}

test('opens the primary through a sentinel that has its own password', async () => {
  await primary.run('SET', 'order:1', 'x');
  await fillSentinelForm(SENTINEL_PASSWORD);

  await pressButton('Save');
  await pressButton(/^Orders, /);

  expect(
    await screen.findByRole('button', { name: 'order:1' }),
  ).toBeOnTheScreen();
});

test('keeps the sentinel’s password in the secure store only', async () => {
  const { storage, secretStore } = await fillSentinelForm(SENTINEL_PASSWORD);

  await pressButton('Save');
  await findConnectionRow('Orders');

  expect([...secretStore.secrets.values()]).toContain(SENTINEL_PASSWORD);
  expect([...storage.entries.values()].join()).not.toContain(SENTINEL_PASSWORD);
});

test('Test says that it was the sentinel that refused the password', async () => {
  await fillSentinelForm('wrong');

  await pressButton('Test');

  expect(
    await screen.findByText(/^The Sentinel at .* didn’t accept/),
  ).toBeOnTheScreen();
});
