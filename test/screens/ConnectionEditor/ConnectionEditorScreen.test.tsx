import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  fillFields,
  findConnectionRow,
  loadConnections,
  runRowAction,
  toggleSwitch,
} from '../../support/connectionActions';
import { renderApp } from '../../support/renderApp';
import {
  pressButton,
  submitField,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const URL = 'rediss://ops:p%40ss@[fd00::1]:6380/2';

async function openNewConnection() {
  const app = await renderApp();
  await pressButton('Add connection');
  return app;
}

async function renderSavedConnection() {
  const connection = { password: 'old' };
  return renderApp({ server, connection, isConnected: false });
}

test('a saved connection is listed after a restart', async () => {
  const app = await openNewConnection();
  await fillFields({ Name: 'Cache', Host: 'cache.example' });
  await pressButton('Use group production');
  await pressButton('Save');
  await findConnectionRow('Cache');

  await app.restart();

  expect(await findConnectionRow('Cache')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'production' })).toBeOnTheScreen();
});

test('Enter in a field saves the connection', async () => {
  await openNewConnection();
  await fillFields({ Name: 'Cache', Host: 'cache.example' });

  await submitField('Host');

  expect(await findConnectionRow('Cache')).toBeOnTheScreen();
});

test('a URL in the clipboard fills the form', async () => {
  const app = await renderApp();
  app.clipboard.text = URL;

  await pressButton('Paste a connection URL');
  await screen.findByDisplayValue('fd00::1');
  await pressButton('Save');

  await findConnectionRow('fd00::1');
  expect(loadConnections(app.storage)).toMatchObject([
    { port: 6380, username: 'ops', dbIndex: 2, tls: true },
  ]);
  expect([...app.secretStore.secrets.values()]).toEqual(['p@ss']);
});

test('a URL pasted into the host field is spread over the fields', async () => {
  await openNewConnection();

  await typeText('Host', URL);

  expect(screen.getByLabelText('Host')).toHaveDisplayValue('fd00::1');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('p@ss');
});

test('another server’s URL in the host field clears the password, with a notice', async () => {
  await renderApp({
    server,
    connection: { password: 'old', tls: true },
    isConnected: false,
  });
  await runRowAction('edit');

  await typeText('Host', 'redis://other');

  expect(
    screen.getByText(/TLS is now off.*password was cleared/s),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('saves the color and the separators', async () => {
  const app = await openNewConnection();
  await fillFields({ Host: 'cache.example', 'Key separators': '. /' });
  await userEvent.press(screen.getByRole('radio', { name: 'Teal' }));

  await pressButton('Save');

  await findConnectionRow('cache.example');
  expect(loadConnections(app.storage)).toMatchObject([
    { color: 'teal', separators: ['.', '/'] },
  ]);
});

test('the group field says that a production group is guarded', async () => {
  await openNewConnection();

  await typeText('Group', 'Prod EU');

  expect(screen.getByText(/each write asks first/)).toBeOnTheScreen();
});

test('the TLS row describes the setting, not a result', async () => {
  await openNewConnection();

  await toggleSwitch('TLS');

  expect(screen.getByText('Checks the server’s certificate')).toBeOnTheScreen();
});

test('an imported SSH connection can be regrouped before it has its key', async () => {
  const connection = {
    sshEnabled: true,
    sshHost: 'bastion',
    sshUser: 'deploy',
    sshAuth: 'key',
    sshSecretRef: 'missing',
  } as const;
  const app = await renderApp({ server, connection, isConnected: false });
  await runRowAction('edit');
  await typeText('Group', 'staging');

  await pressButton('Save');

  await screen.findByText('Saved Test server');
  expect(loadConnections(app.storage)).toMatchObject([
    { ...connection, group: 'staging' },
  ]);
});

test('a typed address is split only when the field is left', async () => {
  await openNewConnection();

  await userEvent.type(await screen.findByLabelText('Host'), 'db:6380');

  expect(screen.getByLabelText('Host')).toHaveDisplayValue('db');
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('6380');
});

test('a clipboard without a URL is reported', async () => {
  const app = await renderApp();
  app.clipboard.text = 'lunch at noon';

  await pressButton('Paste a connection URL');

  expect(await screen.findByText(/isn’t a connection URL/)).toBeOnTheScreen();
});

test('Test names the failed stage and quotes the server', async () => {
  await openNewConnection();
  await fillFields({
    Host: server.host,
    Port: server.port,
    Username: 'nobody',
  });

  await pressButton('Test');

  expect(await screen.findByText(/^WRONGPASS/)).toBeOnTheScreen();
  expect(screen.getByLabelText('TCP: passed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in: failed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ping: not reached')).toBeOnTheScreen();
});

test('an edit cancels a running test and closes its socket', async () => {
  const app = await openNewConnection();
  await fillFields({ Host: server.host, Port: server.port });
  app.recorder.holdReplies();
  await pressButton('Test');
  await screen.findByLabelText('Ping: in progress');

  await typeText('Database', '1');

  await waitFor(() => expect(screen.queryByText('Testing…')).toBeNull());
  expect(app.recorder.openSocketCount).toBe(0);
});

test('a refusal by the secure store is shown and keeps the draft', async () => {
  const app = await renderSavedConnection();
  await runRowAction('edit');
  await typeText('Password', 'new');
  app.secretStore.refuse('set');

  await pressButton('Save');

  expect(await screen.findByText(/secure storage refused/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('new');
  expect([...app.secretStore.secrets.values()]).toEqual(['old']);
});

test('a password that cannot be read survives an edit', async () => {
  const app = await renderSavedConnection();
  app.secretStore.refuse('get');
  await runRowAction('edit');
  await screen.findByText(/couldn’t be read/);

  await typeText('Name', 'Renamed');
  await pressButton('Save');

  await findConnectionRow('Renamed');
  expect([...app.secretStore.secrets]).toEqual([
    [loadConnections(app.storage)[0].secretRef, 'old'],
  ]);
});

test('a section that is turned off and on again keeps what was typed', async () => {
  await openNewConnection();
  await toggleSwitch('SSH tunnel');
  await typeText('SSH host', 'bastion.example');

  await toggleSwitch('SSH tunnel');
  await toggleSwitch('SSH tunnel');

  expect(screen.getByLabelText('SSH host')).toHaveDisplayValue(
    'bastion.example',
  );
});

test('leaving an edited form asks first', async () => {
  await openNewConnection();
  await typeText('Name', 'Draft');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
