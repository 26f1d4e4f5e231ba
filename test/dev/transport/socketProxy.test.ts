import { WebSocket } from 'ws';
import { startSshServer } from '../../../dev/server/startSshServer';
import { startServer } from '../../../dev/server/startServer';
import { createProxyServices } from '../../../dev/transport/proxyServices';
import { startSocketProxy } from '../../../dev/transport/startSocketProxy';
import { waitUntil } from '../../../dev/waitUntil';
import { AppError } from '../../../src/lib/errors';
import {
  EVERY_BYTE,
  sendEcho,
  waitForClose,
} from '../../support/transport/exchange';
import { setUpCleanup } from '../../support/transport/setUpCleanup';

const PREVIEW_ORIGIN = 'http://127.0.0.1:5173';
const track = setUpCleanup();

/** Starts the proxy, and makes the global WebSocket behave as on a page from `origin`. */
async function startProxy(origin = PREVIEW_ORIGIN) {
  class PageWebSocket extends WebSocket {
    constructor(url: string) {
      super(url, { origin });
      // A browser ignores an 'error' event that has no listener.
      this.on('error', () => undefined);
    }
  }
  Object.assign(globalThis, { WebSocket: PageWebSocket });
  const proxy = track(
    await startSocketProxy({ getAllowedOrigins: () => [PREVIEW_ORIGIN] }),
  );
  const { host, port } = track(await startServer());
  return { proxy, endpoint: { host, port }, ...createProxyServices(proxy.url) };
}

test('carries every byte value unchanged', async () => {
  const { createConnector, endpoint } = await startProxy();
  const transport = track(createConnector({})).createTransport(endpoint);
  await transport.connect();

  expect(await sendEcho(transport, EVERY_BYTE)).toBe(EVERY_BYTE);
});

test('refuses a page from another origin', async () => {
  const { createConnector, endpoint } = await startProxy(
    'http://other.example.test',
  );

  await expect(
    track(createConnector({})).createTransport(endpoint).connect(),
  ).rejects.toMatchObject({ code: 'transport.unreachable' });
});

test('preserves the code, params and detail of an error', async () => {
  const { createConnector, endpoint } = await startProxy();
  const ssh = { ...track(await startSshServer()).options, password: 'wrong' };

  const connection = track(createConnector({ ssh }))
    .createTransport(endpoint)
    .connect();

  await expect(connection).rejects.toBeInstanceOf(AppError);
  await expect(connection).rejects.toHaveProperty('info', {
    code: 'transport.sshAuthenticationFailed',
    params: { address: `127.0.0.1:${ssh.port}` },
    detail: 'All configured authentication methods failed',
  });
});

test('closes the tunnel when the connector closes', async () => {
  const { createConnector, endpoint } = await startProxy();
  const bastion = track(await startSshServer());
  const connector = createConnector({ ssh: bastion.options });
  await connector.createTransport(endpoint).connect();

  connector.close();

  await waitUntil(() => bastion.connections.size === 0);
});

test('reports a drop when the proxy stops', async () => {
  const { proxy, createConnector, endpoint } = await startProxy();
  const transport = track(createConnector({})).createTransport(endpoint);
  await transport.connect();
  const closing = waitForClose(transport);

  await proxy.close();

  expect(await closing).toBeInstanceOf(AppError);
});

test('parses credentials on behalf of the page', async () => {
  const { credentialParser } = await startProxy();

  await expect(
    credentialParser.parseSshKey('ssh-ed25519 AAAAC3'),
  ).rejects.toMatchObject({
    code: 'transport.publicKeyGiven',
  });
});
