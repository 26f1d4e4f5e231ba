import type { Endpoint } from '../../src/lib/connection/Connector';
import type { Command } from '../../src/lib/resp/encodeCommands';
import type { ConnectionSeed } from '../AppSeed';
import { startFakeServer } from '../fake-resp-server/startFakeServer';
import { AdminClient } from '../server/AdminClient';
import { startServer } from '../server/startServer';
import { createJsonData } from './jsonData';
import { SAMPLE_DATABASES } from './sampleDatabases';
import { startLiveTraffic } from './startLiveTraffic';

/** A seeded server and the sample connections that point to it. */
export interface Backend extends Endpoint {
  description: string;
  connections: ConnectionSeed[];
  stop: () => Promise<void>;
}

async function loadData(endpoint: Endpoint, commands: Command[]) {
  const client = new AdminClient(endpoint);
  await client.runAll(commands).finally(() => client.close());
}

export async function startShopBackend(): Promise<Backend> {
  const server = await startServer({ config: ['maxmemory 256mb'] });
  const { host, port } = server;
  await loadData(
    server,
    SAMPLE_DATABASES.flatMap(({ createData }, dbIndex) => [
      ['SELECT', dbIndex],
      ...createData(),
    ]),
  );
  const stopTraffic = startLiveTraffic(server);

  return {
    description: 'Sample server',
    host,
    port,
    connections: SAMPLE_DATABASES.map(
      ({ connection, idleSeconds }, dbIndex) => ({
        ...connection,
        host,
        port,
        dbIndex,
        lastUsedAt: Date.now() - idleSeconds * 1000,
      }),
    ),
    stop() {
      stopTraffic();
      return server.stop();
    },
  };
}

export async function startJsonBackend(): Promise<Backend> {
  const { host, port, stop } = await startFakeServer();
  await loadData({ host, port }, createJsonData());
  return {
    description: 'Fake server with JSON',
    host,
    port,
    connections: [{ name: 'JSON documents', group: 'local', host, port }],
    stop,
  };
}
