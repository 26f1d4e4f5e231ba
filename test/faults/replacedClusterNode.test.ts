import { startTcpServer } from '../../dev/server/startTcpServer';
import { createNodeConnector } from '../../dev/transport/createNodeConnector';
import { createClientPool } from '../../src/lib/connection/ClientPool';
import { openSeed } from '../../src/lib/connection/openSeed';
import { createTestSession } from '../support/openTestSession';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('a reconnect refuses a standalone server at the address of a former cluster node', async () => {
  const failedNode = await startTcpServer((socket) => socket.destroy());
  const { connection } = createTestSession(failedNode);
  const pool = createClientPool(createNodeConnector, {});

  const outcome = await openSeed({
    pool,
    connection,
    secrets: {},
    dbIndex: 0,
    peers: [server],
  }).then(
    () => 'connected',
    (error) => error.code,
  );
  pool.close();
  await failedNode.stop();

  expect(outcome).toBe('cluster.nodeUnreachable');
});
