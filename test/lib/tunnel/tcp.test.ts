import { startServer } from '../../../dev/server/startServer';
import { createNodeConnector } from '../../../dev/transport/createNodeConnector';
import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  EVERY_BYTE,
  pingServer,
  sendEcho,
  waitForClose,
} from '../../support/transport/exchange';
import { setUpCleanup } from '../../support/transport/setUpCleanup';

const track = setUpCleanup();

async function createTransport() {
  const server = track(await startServer());
  const connector = track(createNodeConnector({}));
  return { server, connector, transport: connector.createTransport(server) };
}

test('carries every byte value unchanged', async () => {
  const { transport } = await createTransport();
  await transport.connect();

  expect(await sendEcho(transport, EVERY_BYTE)).toBe(EVERY_BYTE);
});

test('reports a refused connection with its address and the platform message', async () => {
  const server = track(await startServer());
  await server.kill();

  await expect(pingServer(server, {})).rejects.toMatchObject({
    info: {
      code: 'transport.unreachable',
      params: { address: `127.0.0.1:${server.port}` },
      detail: expect.stringContaining('ECONNREFUSED'),
    },
  });
});

test('rejects a pending connect when the transport is closed', async () => {
  const { transport } = await createTransport();
  const connection = transport.connect();

  transport.close();

  await expect(connection).rejects.toMatchObject({
    code: 'transport.cancelled',
  });
});

test('refuses to connect after its connector has closed', async () => {
  const { server, connector } = await createTransport();
  connector.close();

  await expect(
    connector.createTransport(server).connect(),
  ).rejects.toMatchObject({
    code: 'transport.cancelled',
  });
});

test('reports a connection that the server closes', async () => {
  const { transport } = await createTransport();
  await transport.connect();

  transport.send(asBytes('QUIT\r\n'));

  await expect(waitForClose(transport)).resolves.toBeUndefined();
});
