import { once } from 'node:events';
import net from 'node:net';
import { startSshServer } from '../../../dev/server/startSshServer';
import { startServer } from '../../../dev/server/startServer';
import { createNodeConnector } from '../../../dev/transport/createNodeConnector';
import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import type {
  Connector,
  Endpoint,
} from '../../../src/lib/connection/Connector';
import { createCertificate } from '../../support/transport/createCertificate';
import {
  EVERY_BYTE,
  pingServer,
  PONG,
  sendEcho,
  sendPing,
  waitForClose,
} from '../../support/transport/exchange';
import { setUpCleanup } from '../../support/transport/setUpCleanup';
import { startTlsServer } from '../../support/transport/startTlsServer';

const track = setUpCleanup();

async function startServers(method?: 'keyboard-interactive') {
  const server = track(await startServer());
  const bastion = track(await startSshServer(method));
  return { server, bastion, ssh: bastion.options };
}

async function openTransport(connector: Connector, endpoint: Endpoint) {
  const transport = connector.createTransport(endpoint);
  await transport.connect();
  return transport;
}

function countOpenSockets(): number {
  return process
    .getActiveResourcesInfo()
    .filter((name) => name.startsWith('TCP')).length;
}

describe('authentication', () => {
  test('connects with a password', async () => {
    const { server, ssh } = await startServers();

    expect(await pingServer(server, { ssh })).toBe(PONG);
  });

  test('answers a keyboard-interactive prompt with the password', async () => {
    const { server, ssh } = await startServers('keyboard-interactive');

    expect(await pingServer(server, { ssh })).toBe(PONG);
  });

  test('reports a wrong password', async () => {
    const { server, ssh } = await startServers();

    await expect(
      pingServer(server, { ssh: { ...ssh, password: 'wrong' } }),
    ).rejects.toMatchObject({
      code: 'transport.sshAuthenticationFailed',
    });
  });

  test.each([
    ['transport.unknownHostKey', undefined],
    ['transport.changedHostKey', 'SHA256:previous'],
  ])(
    'reports %s before any credential is sent',
    async (code, hostKeyFingerprint) => {
      const { server, bastion, ssh } = await startServers();

      await expect(
        pingServer(server, { ssh: { ...ssh, hostKeyFingerprint } }),
      ).rejects.toMatchObject({
        info: { code, params: { fingerprint: ssh.hostKeyFingerprint } },
      });

      await waitUntil(() => bastion.connections.size === 0);
      expect(bastion.authenticationMethods).toEqual([]);
    },
  );
});

describe('failures', () => {
  test('names the SSH server when it is unreachable, and does not connect directly', async () => {
    const { server, bastion, ssh } = await startServers();
    await bastion.stop();

    await expect(pingServer(server, { ssh })).rejects.toMatchObject({
      info: {
        code: 'transport.unreachable',
        params: { address: `127.0.0.1:${ssh.port}` },
      },
    });
  });

  test('reports a port that does not speak SSH', async () => {
    const { server, ssh } = await startServers();
    const httpServer = track(
      net.createServer((socket) =>
        socket.resume().end('HTTP/1.1 400 Bad Request\r\n\r\n'),
      ),
    );
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = httpServer.address() as net.AddressInfo;

    await expect(
      pingServer(server, { ssh: { ...ssh, port } }),
    ).rejects.toMatchObject({
      code: 'transport.sshHandshakeFailed',
    });
  });

  test('names the database when the SSH server cannot reach it', async () => {
    const { server, ssh } = await startServers();
    await server.kill();

    await expect(pingServer(server, { ssh })).rejects.toMatchObject({
      info: {
        code: 'transport.sshForwardingFailed',
        params: { address: `127.0.0.1:${server.port}` },
      },
    });
  });

  test('reports a drop of the SSH connection', async () => {
    const { server, bastion, ssh } = await startServers();
    const transport = await openTransport(
      track(createNodeConnector({ ssh })),
      server,
    );
    const onClose = jest.fn();
    transport.onClose(onClose);

    await bastion.stop();

    await waitUntil(() => onClose.mock.calls.length > 0);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('shared connection', () => {
  test('carries a binary value larger than the channel window', async () => {
    const { server, ssh } = await startServers();
    const transport = await openTransport(
      track(createNodeConnector({ ssh })),
      server,
    );
    const payload = EVERY_BYTE.repeat(12_000);

    expect((await sendEcho(transport, payload)) === payload).toBe(true);
  });

  test('serves several transports with one SSH connection', async () => {
    const { server, bastion, ssh } = await startServers();
    const connector = track(createNodeConnector({ ssh }));

    await Promise.all([1, 2, 3].map(() => openTransport(connector, server)));

    expect(bastion.connections.size).toBe(1);
  });

  test('keeps other transports open when one closes', async () => {
    const { server, ssh } = await startServers();
    const connector = track(createNodeConnector({ ssh }));
    const first = await openTransport(connector, server);
    const second = await openTransport(connector, server);

    first.close();

    expect(await sendPing(second)).toBe(PONG);
  });

  test('opens a new SSH connection after a drop', async () => {
    const { server, bastion, ssh } = await startServers();
    const connector = track(createNodeConnector({ ssh }));
    const dropped = await openTransport(connector, server);
    bastion.connections.forEach((connection) => connection.end());
    await waitForClose(dropped);

    expect(await sendPing(await openTransport(connector, server))).toBe(PONG);
  });
});

describe('TLS inside SSH', () => {
  const ca = createCertificate({ name: 'Test CA', isCa: true });
  const identity = createCertificate({
    name: 'cache.example.test',
    issuer: ca,
  });
  const tls = { verify: true, serverName: identity.name, ca: ca.certificate };

  async function startTlsServers() {
    const server = track(await startTlsServer(identity));
    return { server, ssh: track(await startSshServer()).options };
  }

  test('reports the SSH, TCP and TLS stages in order', async () => {
    const { server, ssh } = await startTlsServers();
    const stages: string[] = [];

    await pingServer(server, { ssh, tls }, (stage) => stages.push(stage));

    expect(stages).toEqual(['ssh', 'tcp', 'tls']);
  });

  test('rejects a wrong name with the address of the database, not of the relay', async () => {
    const { server, ssh } = await startTlsServers();

    await expect(
      pingServer(server, {
        ssh,
        tls: { ...tls, serverName: 'other.example.test' },
      }),
    ).rejects.toMatchObject({
      info: {
        code: 'transport.certificateRejected',
        params: { address: `127.0.0.1:${server.port}` },
      },
    });
  });

  test('delivers the last reply before the server closes', async () => {
    const { server, ssh } = await startTlsServers();
    const transport = await openTransport(
      track(createNodeConnector({ ssh, tls })),
      server,
    );
    const chunks: string[] = [];
    transport.onData((chunk) => chunks.push(chunk));

    transport.send(asBytes('QUIT\r\n'));
    await waitForClose(transport);

    expect(chunks.join('')).toBe('+OK\r\n');
  });

  test('leaves no socket or listener open after 100 connections', async () => {
    const { server, ssh } = await startTlsServers();
    const initialCount = countOpenSockets();

    for (let count = 0; count < 100; count++)
      await pingServer(server, { ssh, tls });

    await waitUntil(() => countOpenSockets() <= initialCount);
  });

  test.each(['ssh', 'tcp', 'tls'])(
    'leaves nothing open when closed at the %s stage',
    async (closingStage) => {
      const { server, ssh } = await startTlsServers();
      const initialCount = countOpenSockets();
      const connector = createNodeConnector({ ssh, tls });
      const actions = { [closingStage]: () => connector.close() };

      await expect(
        connector
          .createTransport(server)
          .connect((stage) => actions[stage]?.()),
      ).rejects.toMatchObject({ code: 'transport.cancelled' });

      await waitUntil(() => countOpenSockets() <= initialCount);
    },
  );
});
