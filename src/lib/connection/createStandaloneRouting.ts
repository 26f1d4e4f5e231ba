import {
  type CommandExecutor,
  runRequests,
  type ServerNode,
} from './CommandExecutor';
import { MAX_DB_INDEX } from './Connection';
import type { Endpoint } from './Connector';
import { LazyClient } from './LazyClient';
import type { Routing, SeedServer } from './Routing';

function createExecutor(
  client: LazyClient,
  endpoint: Endpoint,
): CommandExecutor {
  const node: ServerNode = {
    endpoint,
    runBatch: (commands, options) => client.runBatch(commands, options),
  };
  return {
    forKey: () => client,
    runForKeys: (requests) => runRequests(client, requests),
    runExclusive: (_key, task) => client.runExclusive(task),
    routeTask: async ({ open, run }) =>
      run(await open(endpoint), { endpoint, isAsking: false }),
    listPrimaries: () => [node],
    forNode: () => node,
    locateKey: () => endpoint,
    groupBySlot: (keys) => (keys.length === 0 ? [] : [[...keys]]),
  };
}

export function createStandaloneRouting({
  endpoint,
  client,
  openClient,
}: SeedServer): Routing {
  const openSocket = () => openClient(endpoint);
  return {
    mainExecutor: createExecutor(new LazyClient(openSocket, client), endpoint),
    jobExecutor: createExecutor(new LazyClient(openSocket), endpoint),
    databaseCount: MAX_DB_INDEX + 1,
    refresh: () => undefined,
    listPeers: () => [],
  };
}
