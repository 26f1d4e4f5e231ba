import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import tls from 'node:tls';
import { startServer } from '../../../dev/server/startServer';
import { createNodeConnector } from '../../../dev/transport/createNodeConnector';
import { nodeCredentialParser } from '../../../dev/transport/nodeCredentialParser';
import { createCertificate } from '../../support/transport/createCertificate';
import { pingServer, PONG, sendPing } from '../../support/transport/exchange';
import { setUpCleanup } from '../../support/transport/setUpCleanup';
import { startTlsServer } from '../../support/transport/startTlsServer';

const SERVER_NAME = 'cache.example.test';
const ca = createCertificate({ name: 'Test CA', isCa: true });
const otherCa = createCertificate({ name: 'Other CA', isCa: true });
const identity = createCertificate({ name: SERVER_NAME, issuer: ca });
const trustedOptions = {
  verify: true,
  serverName: SERVER_NAME,
  ca: ca.certificate,
};
const track = setUpCleanup();

test('connects when the certificate has the server name', async () => {
  const server = track(await startTlsServer(identity));

  expect(await pingServer(server, { tls: trustedOptions })).toBe(PONG);
});

test('matches the certificate against the host when no server name is set', async () => {
  const server = track(
    await startTlsServer(createCertificate({ name: '127.0.0.1', issuer: ca })),
  );

  expect(
    await pingServer(server, { tls: { verify: true, ca: ca.certificate } }),
  ).toBe(PONG);
});

test('reports the TCP stage, then the TLS stage', async () => {
  const server = track(await startTlsServer(identity));
  const stages: string[] = [];

  await pingServer(server, { tls: trustedOptions }, (stage) =>
    stages.push(stage),
  );

  expect(stages).toEqual(['tcp', 'tls']);
});

test.each([
  ['another server name', { serverName: 'other.example.test' }],
  ['a host that it does not name', { serverName: undefined }],
  ['another custom CA', { ca: otherCa.certificate }],
  ['the system CAs', { ca: undefined }],
])(
  'rejects the certificate when checked against %s',
  async (_case, overrides) => {
    const server = track(await startTlsServer(identity));

    await expect(
      pingServer(server, { tls: { ...trustedOptions, ...overrides } }),
    ).rejects.toMatchObject({ code: 'transport.certificateRejected' });
  },
);

test('rejects an expired certificate and says why', async () => {
  const expired = createCertificate({
    name: SERVER_NAME,
    issuer: ca,
    isExpired: true,
  });
  const server = track(await startTlsServer(expired));

  await expect(
    pingServer(server, { tls: trustedOptions }),
  ).rejects.toMatchObject({
    info: {
      code: 'transport.certificateRejected',
      detail: expect.stringContaining('expired'),
    },
  });
});

test('trusts a CA that is not first in its bundle', async () => {
  const server = track(await startTlsServer(identity));
  const bundle = await nodeCredentialParser.parseCertificates(
    otherCa.certificate + ca.certificate,
  );

  expect(
    await pingServer(server, { tls: { ...trustedOptions, ca: bundle } }),
  ).toBe(PONG);
});

test('accepts an untrusted certificate when verification is off', async () => {
  const server = track(await startTlsServer(identity));

  expect(await pingServer(server, { tls: { verify: false } })).toBe(PONG);
});

test('presents the client certificate with its intermediate CA', async () => {
  const server = track(await startTlsServer(identity, ca));
  const intermediate = createCertificate({
    name: 'Client CA',
    issuer: ca,
    isCa: true,
  });
  const client = createCertificate({
    name: 'phone',
    issuer: intermediate,
    keyType: 'rsa',
  });
  const clientIdentity = await nodeCredentialParser.parseClientIdentity({
    certificate: intermediate.certificate + client.certificate,
    privateKey: client.privateKey,
  });

  expect(
    await pingServer(server, { tls: { ...trustedOptions, clientIdentity } }),
  ).toBe(PONG);
});

test('reports a failed handshake when a required client certificate is missing', async () => {
  const server = track(await startTlsServer(identity, ca));

  await expect(
    pingServer(server, { tls: trustedOptions }),
  ).rejects.toMatchObject({
    code: 'transport.tlsHandshakeFailed',
  });
});

test('does not fall back to plain TCP on a port without TLS', async () => {
  // This server answers at once with a plain-text error.
  const server = track(await startServer({ config: ['maxclients 1'] }));
  const firstClient = track(createNodeConnector({}));
  const firstTransport = firstClient.createTransport(server);
  await firstTransport.connect();
  await sendPing(firstTransport);

  await expect(
    pingServer(server, { tls: { verify: false } }),
  ).rejects.toMatchObject({
    code: 'transport.tlsHandshakeFailed',
  });
});

test('sends the server name as SNI', async () => {
  const receivedNames: unknown[] = [];
  const server = track(
    tls.createServer(
      { cert: identity.certificate, key: identity.privateKey },
      (socket) => {
        receivedNames.push(socket.servername);
        socket.once('data', () => socket.end(PONG));
      },
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  await pingServer({ host: '127.0.0.1', port }, { tls: trustedOptions });

  expect(receivedNames).toEqual([SERVER_NAME]);
});
