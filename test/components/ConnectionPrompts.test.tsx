import { fireEvent, screen } from '@testing-library/react-native';
import { startSshServer } from '../../dev/server/startSshServer';
import { startServer } from '../../dev/server/startServer';
import type { Connection } from '../../src/lib/connection/Connection';
import {
  findConnectionRow,
  loadConnections,
  runRowAction,
} from '../support/connectionActions';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressButton, typeText } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';
import { setUpCleanup } from '../support/transport/setUpCleanup';

const server = setUpServer();
const cleanUp = setUpCleanup();

const findConnectedMark = () => screen.findByRole('img', { name: 'Connected' });

async function startConnecting(options: RenderAppOptions) {
  const app = await renderApp({ server, ...options, isConnected: false });
  await fireEvent.press(await findConnectionRow());
  return app;
}

async function connectThroughSsh(overrides: Partial<Connection> = {}) {
  const ssh = cleanUp(await startSshServer());
  const app = await startConnecting({
    connection: {
      sshEnabled: true,
      sshHost: ssh.options.host,
      sshPort: ssh.options.port,
      sshUser: ssh.options.username,
      sshSecretRef: 'ssh',
      ...overrides,
    },
    secrets: { ssh: ssh.options.password },
  });
  const getFingerprint = () =>
    loadConnections(app.storage)[0].sshHostKeyFingerprint;
  return { ssh, getFingerprint };
}

async function startSentinel() {
  const config = [`sentinel monitor orders ${server.host} ${server.port} 1`];
  return cleanUp(await startServer({ args: ['--sentinel'], config }));
}

test('trusting a new host key saves it and connects', async () => {
  const { ssh, getFingerprint } = await connectThroughSsh();
  await screen.findByText(ssh.options.hostKeyFingerprint);

  await pressButton('Trust');

  expect(await findConnectedMark()).toBeOnTheScreen();
  expect(getFingerprint()).toBe(ssh.options.hostKeyFingerprint);
});

test('declining a new host key sends no credential', async () => {
  const { ssh, getFingerprint } = await connectThroughSsh();
  await screen.findByText('Trust this SSH server?');

  await pressButton('Cancel');

  expect(await screen.findByText('Couldn’t connect')).toBeOnTheScreen();
  expect(ssh.authenticationMethods).toEqual([]);
  expect(getFingerprint()).toBeUndefined();
});

test('a changed host key is replaced only after a typed confirmation', async () => {
  const { ssh, getFingerprint } = await connectThroughSsh({
    sshHostKeyFingerprint: 'SHA256:previous',
  });
  expect(
    await screen.findByRole('button', { name: 'Replace key' }),
  ).toBeDisabled();

  await typeText('Confirmation', 'replace');
  await pressButton('Replace key');

  expect(await findConnectedMark()).toBeOnTheScreen();
  expect(getFingerprint()).toBe(ssh.options.hostKeyFingerprint);
});

test('a missing password is asked for, stored and used', async () => {
  const { username, password } = await server.createUser('~* +@all');
  const app = await startConnecting({
    connection: { username, secretRef: 'missing' },
  });

  await typeText('Password', password);
  await pressButton('Connect');

  expect(await findConnectedMark()).toBeOnTheScreen();
  expect([...app.secretStore.secrets.values()]).toEqual([password]);
});

test('a missing password that is left blank is no longer asked for', async () => {
  const app = await startConnecting({ connection: { secretRef: 'missing' } });

  await pressButton('Connect');

  expect(await findConnectedMark()).toBeOnTheScreen();
  expect(loadConnections(app.storage)[0].secretRef).toBeUndefined();
});

test('connecting to a sentinel offers its primary and converts the connection', async () => {
  const sentinel = await startSentinel();
  const app = await startConnecting({ server: sentinel });

  await pressButton('orders');

  expect(await findConnectedMark()).toBeOnTheScreen();
  expect(loadConnections(app.storage)).toMatchObject([
    {
      sentinelEnabled: true,
      sentinelPrimaryName: 'orders',
      sentinelAddresses: [{ host: sentinel.host, port: sentinel.port }],
    },
  ]);
});

test('testing a sentinel offers its primary and tests that', async () => {
  await renderApp({ server: await startSentinel(), isConnected: false });
  await runRowAction('edit');
  await pressButton('Test');

  await pressButton('orders');

  expect(await screen.findByText(/^PONG/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Primary name')).toHaveDisplayValue('orders');
});
