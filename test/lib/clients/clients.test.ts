import { AdminClient } from '../../../dev/server/AdminClient';
import { isVersion6Server } from '../../../dev/server/startServer';
import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  ClientMonitor,
  getClientPollDelayMs,
} from '../../../src/lib/clients/ClientMonitor';
import { groupClients } from '../../../src/lib/clients/groupClients';
import type { ServerNode } from '../../../src/lib/connection/CommandExecutor';
import { parseClientList } from '../../../src/lib/server/clients';
import { runTask } from '../../../src/lib/task';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

async function openMonitor() {
  const { session, recorder } = await openTestSession(server);
  const node = session.main.forNode(server);
  return { monitor: new ClientMonitor(session), node, recorder };
}

(isVersion6Server() ? test.skip : test)(
  'a client’s rate covers only its calls between two readings',
  async () => {
    const worker = new AdminClient(server);
    await worker.run('CLIENT', 'SETNAME', 'worker');
    const { monitor, node } = await openMonitor();
    await monitor.read(node);

    await worker.seedKeys(40, () => ['GET', 'a']);
    const { clients, intervalMs } = (await monitor.read(node)).reading;
    worker.close();

    expect(
      clients.find(({ name }) => name === 'worker').commandRate,
    ).toBeCloseTo(40_000 / intervalMs);
  },
);

describe('with 10,000 clients', () => {
  const inflateCount = (node: ServerNode): ServerNode => ({
    endpoint: node.endpoint,
    runBatch: async (commands) =>
      commands[0][0] === 'INFO'
        ? [asBytes('connected_clients:10000')]
        : node.runBatch(commands),
  });

  test('the list is neither read nor polled', async () => {
    const { monitor, node, recorder } = await openMonitor();

    const listing = await monitor.read(inflateCount(node));

    expect(listing).toEqual({ clientCount: 10_000, isLarge: true });
    expect(recorder.commands).toEqual([]);
    expect(getClientPollDelayMs(listing)).toBeNull();
  });

  test('the list is read once for each request of the user', async () => {
    const { monitor, node } = await openMonitor();

    monitor.allowLargeRead(node.endpoint);
    const requested = await monitor.read(inflateCount(node));
    const automatic = await monitor.read(inflateCount(node));

    expect(requested.reading.clients).not.toEqual([]);
    expect(automatic.reading).toBe(requested.reading);
  });
});

describe('groups', () => {
  const lines = [
    'id=1 addr=a:1 name=api tot-mem=10 omem=4 idle=9',
    'id=2 addr=b:1 name=api tot-mem=20 omem=1 idle=3',
    'id=3 addr=a:2 name= tot-mem=100',
    'id=4 addr=a:3 name=keyloupe-main tot-mem=1',
  ];
  const clients = runTask(
    parseClientList(asBytes(lines.join('\n')), (id) => id === '4'),
  );

  test('by name sum their clients, and keep the app apart', () => {
    expect(groupClients(clients, 'name', 'memory')).toMatchObject([
      { label: 'a', memoryBytes: 100, outputBufferBytes: undefined },
      { label: 'api', memoryBytes: 30, outputBufferBytes: 5, idleSeconds: 3 },
      { isOwn: true },
    ]);
  });

  test('by address ignore the names', () => {
    expect(groupClients(clients, 'address', 'connections')[0]).toMatchObject({
      label: 'a',
      clients: [{ id: '1' }, { id: '3' }],
    });
  });
});
