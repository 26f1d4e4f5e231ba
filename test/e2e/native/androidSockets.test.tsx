import { callJava } from './android/setUpJavaModule';
import { startServer } from '../../../dev/server/startServer';
import { startSshServer } from '../../../dev/server/startSshServer';
import { startTcpServer } from '../../../dev/server/startTcpServer';
import { nodeCredentialParser } from '../../../dev/transport/nodeCredentialParser';
import { asBytes } from '../../../src/lib/bytes/byteString';
import type {
  ConnectorOptions,
  TlsOptions,
} from '../../../src/lib/connection/Connector';
import { createConnector } from '../../../src/lib/tunnel/createConnector';
import * as cryptography from '../../../src/lib/tunnel/cryptography';
import { nativeSockets } from '../../../src/services/native/nativeSockets';
import { createCertificate } from '../../support/transport/createCertificate';
import {
  EVERY_BYTE,
  PONG,
  sendEcho,
  sendPing,
  waitForClose,
} from '../../support/transport/exchange';
import { setUpCleanup } from '../../support/transport/setUpCleanup';
import { startTlsServer } from '../../support/transport/startTlsServer';

// The app's sockets, over the library's JavaScript and its patched Java, on OpenJDK.

const HOST = 'cache.example.test';
/** Resolves to FIRST_ADDRESS, then to the servers' address. */
const TWO_ADDRESS_HOST = 'two-addresses.example.test';
const FIRST_ADDRESS = '127.0.0.2';
/** Less than the connect sequence's timeout. */
const MAX_CONNECT_TIME_MS = 9_000;

const track = setUpCleanup();
const ca = createCertificate({ name: 'Test CA', isCa: true });
const otherCa = createCertificate({ name: 'Other CA', isCa: true });
const identity = createCertificate({ name: HOST, issuer: ca });
const tls: TlsOptions = { verify: true, ca: ca.certificate };

async function connectSocket(
  host: string,
  port: number,
  options: ConnectorOptions = {},
) {
  const connector = createConnector(options, {
    sockets: nativeSockets,
    loadSsh: async () => cryptography,
  });
  const transport = track(connector).createTransport({ host, port });
  await transport.connect();
  return transport;
}

async function pingHost(...args: Parameters<typeof connectSocket>) {
  return sendPing(await connectSocket(...args));
}

describe('server certificate', () => {
  test.each([
    ['its private CA', HOST, tls],
    [
      'its CA second in a bundle',
      HOST,
      { ...tls, ca: otherCa.certificate + ca.certificate },
    ],
    [
      'a server name that differs from the host',
      '127.0.0.1',
      { ...tls, serverName: HOST },
    ],
    ['verification off', 'other.example.test', { verify: false }],
  ])('is accepted with %s', async (_case, host, options) => {
    const { port } = track(await startTlsServer(identity));

    expect(await pingHost(host, port, { tls: options })).toBe(PONG);
  });

  test.each([
    ['another host name', 'other.example.test', tls],
    ['another server name', HOST, { ...tls, serverName: 'other.example.test' }],
    ['another CA', HOST, { ...tls, ca: otherCa.certificate }],
    ["the system's CAs", HOST, { verify: true }],
  ])('is rejected with %s', async (_case, host, options) => {
    const { port } = track(await startTlsServer(identity));

    await expect(pingHost(host, port, { tls: options })).rejects.toMatchObject({
      code: 'transport.certificateRejected',
    });
  });

  test('is rejected once it has expired', async () => {
    const expired = createCertificate({
      name: HOST,
      issuer: ca,
      isExpired: true,
    });
    const { port } = track(await startTlsServer(expired));

    await expect(pingHost(HOST, port, { tls })).rejects.toMatchObject({
      code: 'transport.certificateRejected',
    });
  });
});

describe('client certificate', () => {
  test.each(['rsa', 'P-256', 'P-384', 'P-521'] as const)(
    'authenticates with a key of type %s',
    async (keyType) => {
      const { port } = track(await startTlsServer(identity, ca));
      const clientIdentity = await nodeCredentialParser.parseClientIdentity(
        createCertificate({ name: 'phone', issuer: ca, keyType }),
      );

      expect(
        await pingHost(HOST, port, { tls: { ...tls, clientIdentity } }),
      ).toBe(PONG);
    },
  );

  test('is sent with its intermediate', async () => {
    const { port } = track(await startTlsServer(identity, ca));
    const issuer = createCertificate({
      name: 'Issuing CA',
      issuer: ca,
      isCa: true,
    });
    const { certificate, privateKey } = createCertificate({
      name: 'phone',
      issuer,
    });
    const clientIdentity = {
      certificate: certificate + issuer.certificate,
      privateKey,
    };

    expect(
      await pingHost(HOST, port, { tls: { ...tls, clientIdentity } }),
    ).toBe(PONG);
  });

  test('is reported as a handshake failure when it is missing', async () => {
    const { port } = track(await startTlsServer(identity, ca));

    // In TLS 1.3 the refusal may arrive before or after the connection opens.
    const error = await connectSocket(HOST, port, { tls }).then(
      waitForClose,
      (cause) => cause,
    );

    expect(error).toMatchObject({ code: 'transport.tlsHandshakeFailed' });
  });
});

describe('a host with two addresses', () => {
  test('connects to the second when the first refuses', async () => {
    const { port } = track(await startServer());

    expect(await pingHost(TWO_ADDRESS_HOST, port)).toBe(PONG);
  });

  test(
    'connects to the second while the first does not answer',
    async () => {
      const { port } = track(await startServer());
      callJava('stall', FIRST_ADDRESS, port);

      expect(await pingHost(TWO_ADDRESS_HOST, port)).toBe(PONG);
    },
    MAX_CONNECT_TIME_MS,
  );

  test('is unreachable when both refuse', async () => {
    const server = await startTcpServer(() => {});
    await server.stop();

    await expect(
      connectSocket(TWO_ADDRESS_HOST, server.port),
    ).rejects.toMatchObject({
      code: 'transport.unreachable',
    });
  });
});

test('reports a connection reset', async () => {
  const { port } = track(
    await startTcpServer((socket) =>
      socket.on('data', () => socket.resetAndDestroy()),
    ),
  );
  const transport = await connectSocket(HOST, port);

  transport.send(asBytes('PING\r\n'));

  expect((await waitForClose(transport))?.message).toMatch(/reset/i);
});

test('carries a large binary value through TLS inside SSH', async () => {
  const { host, port } = track(await startTlsServer(identity));
  const ssh = track(await startSshServer()).options;
  const transport = await connectSocket(host, port, {
    ssh,
    tls: { ...tls, serverName: HOST },
  });
  const payload = EVERY_BYTE.repeat(4_000);

  expect((await sendEcho(transport, payload)) === payload).toBe(true);
});
