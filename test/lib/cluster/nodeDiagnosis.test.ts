import { AdminClient } from '../../../dev/server/AdminClient';
import { fetchDenials } from '../../../src/lib/access/aclLog';
import { ClientMonitor } from '../../../src/lib/clients/ClientMonitor';
import { CommandMonitor } from '../../../src/lib/latency/CommandMonitor';
import { killClient } from '../../../src/lib/server/clients';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { findKeyOn, setUpCluster } from '../../support/setUpCluster';

const cluster = setUpCluster();
let worker: AdminClient;

/** Connects `worker` to the second of the three primaries. */
async function openNodes() {
  worker = new AdminClient(cluster.primaries[1]);
  await worker.run('CLIENT', 'SETNAME', 'worker');
  const { session } = await openTestSession(cluster);
  const nodes = cluster.primaries.map(({ host, port }) =>
    session.main.forNode({ host, port }),
  );
  return { session, nodes };
}

async function listWorkers(session, node) {
  const { reading } = await new ClientMonitor(session).read(node);
  return reading.clients.filter(({ name }) => name === 'worker');
}

afterEach(() => worker.close());

test('a command’s load is that of the node that ran it', async () => {
  const { nodes } = await openNodes();
  const monitor = new CommandMonitor();
  const measureStrlen = async (node) => {
    await monitor.read(node);
    await worker.run('STRLEN', findKeyOn(cluster, 1));
    const { interval } = await monitor.read(node);
    return interval.commands.filter(({ name }) => name === 'STRLEN');
  };

  expect(await measureStrlen(nodes[0])).toHaveLength(0);
  expect(await measureStrlen(nodes[1])).toHaveLength(1);
});

test('a client is listed only on its own node', async () => {
  const { session, nodes } = await openNodes();

  expect(await listWorkers(session, nodes[0])).toHaveLength(0);
  expect(await listWorkers(session, nodes[1])).toHaveLength(1);
});

test('a client is killed on its own node', async () => {
  const { session, nodes } = await openNodes();
  const [client] = await listWorkers(session, nodes[1]);

  await applyWrite(session, killClient, nodes[1].endpoint, client);

  expect(await listWorkers(session, nodes[1])).toEqual([]);
});

test('a failed sign-in is listed only on the node that refused it', async () => {
  const { nodes } = await openNodes();

  await worker.run('AUTH', 'nobody', 'wrong').catch(() => undefined);

  expect(await fetchDenials(nodes[0])).toEqual([]);
  expect(await fetchDenials(nodes[1])).toMatchObject([{ username: 'nobody' }]);
});
