import type { LockableRunner } from '../resp/CommandRunner';
import type { ServerError } from '../resp/reply';
import {
  type CommandExecutor,
  runRequests,
  type ServerNode,
} from './CommandExecutor';
import { MAX_DB_INDEX } from './Connection';
import type { Endpoint } from './Connector';
import { LazyClient } from './LazyClient';
import { getTimingOptions, type Routing, type SeedServer } from './Routing';
import { SharedClient } from './SharedClient';

function createExecutor(
  client: LockableRunner,
  endpoint: Endpoint,
): CommandExecutor {
  const node: ServerNode = {
    endpoint,
    runBatch: (commands, options) => client.runBatch(commands, options),
  };
  return {
    forKey: () => client,
    runForKeys: (requests, options) => runRequests(client, requests, options),
    runExclusive: (_key, task) => client.runExclusive(task),
    routeTask: async ({ open, run }) =>
      run(await open(endpoint), { endpoint, isAsking: false }),
    listPrimaries: () => [node],
    forNode: () => node,
    locateKey: () => endpoint,
    groupBySlot: (keys) => (keys.length === 0 ? [] : [[...keys]]),
  };
}

function createRouting(
  { endpoint, openClient }: SeedServer,
  mainClient: LockableRunner,
  jobClient: LockableRunner,
): Routing {
  return {
    mainExecutor: createExecutor(mainClient, endpoint),
    jobExecutor: createExecutor(jobClient, endpoint),
    openClient,
    databaseCount: MAX_DB_INDEX + 1,
    refresh: () => Promise.resolve(),
    listPeers: () => [],
  };
}

export function createStandaloneRouting(seed: SeedServer): Routing {
  const { endpoint, client, openClient, onLost } = seed;
  const mainClient = new SharedClient({
    ...getTimingOptions(seed, endpoint),
    client,
    openClient: (shouldVerify) => openClient({ purpose: 'main', shouldVerify }),
    shouldStayOpen: () => true,
    onLost,
  });
  return createRouting(seed, mainClient, new LazyClient(openClient));
}

/** Sends nothing, for a server whose database or cluster is unknown while it answers with `refusal`. */
export function createRefusingRouting(
  seed: SeedServer,
  refusal: ServerError,
): Routing {
  seed.client.closed.subscribe(seed.onLost);
  const client = new LazyClient(() => Promise.reject(refusal));
  return createRouting(seed, client, client);
}
