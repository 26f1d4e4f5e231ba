import { screen } from '@testing-library/react-native';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import tls from 'node:tls';
import { utils } from 'ssh2';
import { startSshServer } from '../../../dev/server/startSshServer';
import {
  fillFields,
  findConnectionRow,
  loadConnections,
  runRowAction,
  toggleSwitch,
} from '../../support/connectionActions';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressTab, typeText } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';
import { createCertificate } from '../../support/transport/createCertificate';
import { setUpCleanup } from '../../support/transport/setUpCleanup';
import { startTlsServer } from '../../support/transport/startTlsServer';

const server = setUpServer();
const cleanUp = setUpCleanup();

const ca = createCertificate({ name: 'Test CA', isCa: true });
const identity = createCertificate({ name: 'cache.internal', issuer: ca });

async function openNewConnection(address: { host: string; port: number }) {
  const app = await renderApp();
  await pressButton('Add connection');
  await fillFields({ Name: 'Cache', Host: address.host, Port: address.port });
  return app;
}

async function saveAndReopen(name = 'Cache') {
  await pressButton('Save');
  await runRowAction('edit', name);
  await screen.findByLabelText('Name');
}

test('a server name survives another edit and is sent as SNI', async () => {
  const listener = cleanUp(
    tls.createServer({ cert: identity.certificate, key: identity.privateKey }),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const accepted = once(listener, 'secureConnection');
  const { port } = listener.address() as AddressInfo;
  await openNewConnection({ host: '127.0.0.1', port });
  await toggleSwitch('TLS');
  await toggleSwitch('Verify certificate');
  await typeText('Server name', 'cache.internal');
  await saveAndReopen();
  await typeText('Name', 'Renamed');
  await saveAndReopen('Renamed');

  await pressButton('Test');

  const [socket] = await accepted;
  cleanUp({ close: () => socket.destroy() });
  expect(socket.servername).toBe('cache.internal');
});

test('a saved CA and client certificate pass Test, and the key is not shown again', async () => {
  const client = createCertificate({ name: 'app', issuer: ca, keyType: 'rsa' });
  await openNewConnection(cleanUp(await startTlsServer(identity, ca)));
  await toggleSwitch('TLS');
  await pressButton('Add CA certificate');
  await pressButton('Add client certificate');
  await fillFields({
    'Server name': 'cache.internal',
    'CA certificate': ca.certificate,
    'Client certificate': client.certificate,
    'Client key': client.privateKey,
  });
  await saveAndReopen();

  await pressButton('Test');

  expect(await screen.findByText(/^PONG/)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(/PRIVATE KEY/)).toBeNull();
});

test('the first connect asks for the files that an import named, and takes them from the picker', async () => {
  const client = createCertificate({ name: 'app', issuer: ca, keyType: 'rsa' });
  const app = await renderApp({
    server: cleanUp(await startTlsServer(identity, ca)),
    connection: {
      tls: true,
      tlsServerName: 'cache.internal',
      missingFiles: { tlsCa: 'ca.crt', tlsClientCertificate: 'app.crt' },
    },
    isConnected: false,
  });
  app.files.queuePick(
    'ca.crt',
    `\xef\xbb\xbf${ca.certificate.replace(/\n/g, '\r\n')}`,
  );
  app.files.queuePick('app.crt', client.certificate);
  app.files.queuePick('app.key', client.privateKey);
  await pressButton(/^Test server, /);

  await pressButton('Choose a file for CA certificate');
  await pressButton('Choose a file for Client certificate');
  await pressButton('Choose a file for Client key');
  await screen.findByRole('button', { name: 'Remove Client key' });
  await pressButton('Connect');

  expect(
    await screen.findByRole('img', { name: 'Connected' }),
  ).toBeOnTheScreen();
});

test('an encrypted OpenSSH key shows how long it takes to unlock', async () => {
  const key = utils.generateKeyPairSync('ecdsa', {
    bits: 256,
    passphrase: 'open sesame',
    cipher: 'aes256-ctr',
    rounds: 4,
  });
  await openNewConnection(server);
  await toggleSwitch('SSH tunnel');
  await pressTab('Private key');

  await typeText('SSH private key', key.private);

  expect(screen.getByText(/for about 2 seconds/)).toBeOnTheScreen();
});

test('a wrong passphrase is reported at its field, and the right one is not stored', async () => {
  const { privateKey } = generateKeyPairSync('ed25519');
  const encryptedKey = privateKey.export({
    format: 'pem',
    type: 'pkcs8',
    cipher: 'aes-256-cbc',
    passphrase: 'open sesame',
  });
  const app = await openNewConnection(server);
  await toggleSwitch('SSH tunnel');
  await pressTab('Private key');
  await fillFields({
    'SSH host': 'bastion.example',
    'SSH user': 'deploy',
    'SSH private key': String(encryptedKey),
    Passphrase: 'wrong',
  });

  await pressButton('Save');
  await screen.findByText('The passphrase is wrong for this key.');
  await typeText('Passphrase', 'open sesame');
  await pressButton('Save');

  await findConnectionRow('Cache');
  expect([...app.secretStore.secrets.values()]).toEqual([
    expect.stringContaining('BEGIN OPENSSH PRIVATE KEY'),
  ]);
  expect([...app.storage.entries.values()].join()).not.toMatch(
    /PRIVATE KEY|sesame/,
  );
});

test('Test asks about a new host key, and Save keeps the answer', async () => {
  const { options, authenticationMethods } = cleanUp(await startSshServer());
  const app = await openNewConnection(server);
  await toggleSwitch('SSH tunnel');
  await fillFields({
    'SSH host': options.host,
    'SSH port': options.port,
    'SSH user': options.username,
    'SSH password': options.password,
  });

  await pressButton('Test');
  await screen.findByText(options.hostKeyFingerprint);
  expect(authenticationMethods).toEqual([]);
  await pressButton('Trust');
  await screen.findByText(/^PONG/);
  await pressButton('Save');

  await findConnectionRow('Cache');
  expect(loadConnections(app.storage)).toMatchObject([
    { sshHostKeyFingerprint: options.hostKeyFingerprint },
  ]);
});
