import { generateKeyPairSync } from 'node:crypto';
import { type RunningServer, startServer } from '../../dev/server/startServer';
import { createNodeConnector } from '../../dev/transport/createNodeConnector';
import { nodeCredentialParser } from '../../dev/transport/nodeCredentialParser';
import { readPrivateKey } from '../../src/lib/tunnel/credentials/readPrivateKey';
import { KEY_EXCHANGES } from '../../src/lib/tunnel/ssh/createSshClient';
import { createCertificate } from '../support/transport/createCertificate';
import {
  EVERY_BYTE,
  pingServer,
  PONG,
  sendEcho,
} from '../support/transport/exchange';
import { setUpCleanup } from '../support/transport/setUpCleanup';
import { startTlsServer } from '../support/transport/startTlsServer';
import { type Sshd, startSshd } from './support/startSshd';

const { parseSshKey } = nodeCredentialParser;
const track = setUpCleanup();
let server: RunningServer;
let sshd: Sshd;

beforeAll(async () => {
  server = await startServer();
  sshd = await startSshd();
});

afterAll(async () => {
  await server.stop();
  await sshd.stop();
});

async function createSshOptions(target = sshd) {
  const privateKey = await parseSshKey(
    target.createAuthorizedKey(['-t', 'ed25519']),
  );
  return { ...target.options, privateKey };
}

describe.each([
  ['without a passphrase', undefined],
  ['with a passphrase', 'correct horse'],
])('%s', (_case, passphrase) => {
  test.each([
    ['Ed25519 key in OpenSSH format', '-t ed25519'],
    ['RSA key in OpenSSH format', '-t rsa -b 2048'],
    ['RSA key in PEM format', '-t rsa -b 2048 -m PEM'],
    ['RSA key in PKCS#8', '-t rsa -b 2048 -m PKCS8'],
    ['ECDSA P-256 key in OpenSSH format', '-t ecdsa -b 256'],
    ['ECDSA P-521 key in OpenSSH format', '-t ecdsa -b 521'],
    ['ECDSA key in PEM format', '-t ecdsa -b 384 -m PEM'],
    ['ECDSA key in PKCS#8', '-t ecdsa -b 256 -m PKCS8'],
  ])('connects with an %s', async (_key, args) => {
    const text = sshd.createAuthorizedKey(args.split(' '), passphrase);
    const privateKey = await parseSshKey(text, passphrase);

    expect(
      await pingServer(server, { ssh: { ...sshd.options, privateKey } }),
    ).toBe(PONG);
  });

  test('connects with an Ed25519 key in PKCS#8', async () => {
    // Older versions of ssh-keygen cannot write this format.
    const text = readPrivateKey(
      sshd.createAuthorizedKey(['-t', 'ed25519']),
    ).export({
      format: 'pem',
      type: 'pkcs8',
      cipher: passphrase && 'aes-256-cbc',
      passphrase,
    });
    const privateKey = await parseSshKey(String(text), passphrase);

    expect(
      await pingServer(server, { ssh: { ...sshd.options, privateKey } }),
    ).toBe(PONG);
  });
});

test('names a key cipher that it cannot decrypt', async () => {
  const args = ['-t', 'ed25519', '-Z', 'chacha20-poly1305@openssh.com'];
  const text = sshd.createAuthorizedKey(args, 'correct horse');

  await expect(parseSshKey(text, 'correct horse')).rejects.toMatchObject({
    code: 'transport.unsupportedKeyCipher',
  });
});

test('reports a key that is not authorized', async () => {
  const text = generateKeyPairSync('ed25519').privateKey.export({
    format: 'pem',
    type: 'pkcs8',
  });
  const ssh = { ...sshd.options, privateKey: await parseSshKey(String(text)) };

  await expect(pingServer(server, { ssh })).rejects.toMatchObject({
    code: 'transport.sshAuthenticationFailed',
  });
});

test.each([
  ['transport.unknownHostKey', undefined],
  ['transport.changedHostKey', 'SHA256:previous'],
])(
  'reports %s with the fingerprint that ssh-keygen prints',
  async (code, hostKeyFingerprint) => {
    const ssh = { ...(await createSshOptions()), hostKeyFingerprint };

    await expect(pingServer(server, { ssh })).rejects.toMatchObject({
      info: { code, params: { fingerprint: sshd.options.hostKeyFingerprint } },
    });
  },
);

test.each(['rsa', 'ecdsa'])(
  'connects to a host with an %s host key',
  async (hostKeyType) => {
    const ssh = await createSshOptions(track(await startSshd(hostKeyType)));

    expect(await pingServer(server, { ssh })).toBe(PONG);
  },
);

test.each([
  ...KEY_EXCHANGES,
  'diffie-hellman-group-exchange-sha256,diffie-hellman-group16-sha512',
])('connects to a host whose key exchanges are %s', async (KexAlgorithms) => {
  const host = track(await startSshd('ed25519', { KexAlgorithms }));

  expect(await pingServer(server, { ssh: await createSshOptions(host) })).toBe(
    PONG,
  );
});

test('carries a large binary value through mutual TLS inside the tunnel', async () => {
  const ca = createCertificate({ name: 'Test CA', isCa: true });
  const identity = createCertificate({
    name: 'cache.example.test',
    issuer: ca,
  });
  const clientIdentity = createCertificate({
    name: 'phone',
    issuer: ca,
    keyType: 'rsa',
  });
  const tlsServer = track(await startTlsServer(identity, ca));
  const tls = {
    verify: true,
    serverName: identity.name,
    ca: ca.certificate,
    clientIdentity,
  };
  const connector = track(
    createNodeConnector({ ssh: await createSshOptions(), tls }),
  );
  const transport = connector.createTransport(tlsServer);
  const payload = EVERY_BYTE.repeat(20_000);
  await transport.connect();

  expect((await sendEcho(transport, payload)) === payload).toBe(true);
});
