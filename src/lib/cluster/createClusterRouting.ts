import type { ServerNode } from '../connection/CommandExecutor';
import {
  type Endpoint,
  formatEndpoint,
  isSameEndpoint,
} from '../connection/Connector';
import { MAX_DB_INDEX } from '../connection/Connection';
import { LazyClient } from '../connection/LazyClient';
import {
  getTimingOptions,
  type Routing,
  type SeedServer,
} from '../connection/Routing';
import { SharedClient } from '../connection/SharedClient';
import { AppError } from '../errors';
import type { LockableRunner } from '../resp/CommandRunner';
import { isStateError, ServerError } from '../resp/reply';
import { ClusterExecutor } from './ClusterExecutor';
import { ClusterTopology } from './ClusterTopology';
import { createNodeOpener } from './createNodeOpener';
import { fetchClusterLayout } from './fetchClusterLayout';
import { LayoutSource } from './LayoutSource';
import { NodeClient } from './NodeClient';

/** A cluster has one database unless it sets `cluster-databases` (Valkey 9). */
async function fetchDatabaseCount(node: ServerNode): Promise<number> {
  const [reply] = await node.runBatch([['CONFIG', 'GET', 'cluster-databases']]);
  const count = Array.isArray(reply) ? Number(reply[1]) : 1;
  return Math.min(count || 1, MAX_DB_INDEX + 1);
}

/** Rejects with the server's own error if its condition keeps it from answering. */
function fetchCluster({ endpoint, client }: SeedServer) {
  const node: ServerNode = {
    endpoint,
    runBatch: (commands) => client.runBatch(commands),
  };
  return Promise.all([
    fetchClusterLayout(node),
    fetchDatabaseCount(node),
  ]).catch((error: unknown) => {
    if (isStateError(error) || !(error instanceof ServerError)) throw error;
    // Going on with one node would show its keys as the whole database.
    throw new AppError('cluster.topologyUnavailable', error.message, {
      detail: error.message,
    });
  });
}

export async function createClusterRouting(seed: SeedServer): Promise<Routing> {
  const [layout, databaseCount] = await fetchCluster(seed);
  const seedNode = layout.nodes.find(({ isMyself }) => isMyself);
  const seedEndpoint = seedNode?.endpoint ?? seed.endpoint;
  const openClient = createNodeOpener(seed, seedNode);
  const mainClients = new Map<string, SharedClient>();

  const source: LayoutSource = new LayoutSource(seedEndpoint, {
    getRunner: (endpoint) => getMainClient(endpoint),
    openClient: (endpoint) => openClient({ endpoint }),
    listMembers: () => topology.listMembers(),
    onLost: seed.onLost,
  });
  const topology = new ClusterTopology(source, layout);
  seed.pool.closed.subscribe(() => topology.close());

  function getMainClient(endpoint: Endpoint): SharedClient {
    const address = formatEndpoint(endpoint);
    const client =
      mainClients.get(address) ??
      new SharedClient({
        ...getTimingOptions(seed, endpoint),
        client: isSameEndpoint(endpoint, seedEndpoint)
          ? seed.client
          : undefined,
        openClient: (shouldVerify) =>
          openClient({ endpoint, purpose: 'main', shouldVerify }),
        shouldStayOpen: () => isSameEndpoint(endpoint, source.endpoint),
        onLost: (cause) => {
          topology.watchFailover(endpoint);
          void source.handleFailure(endpoint, cause);
        },
      });
    mainClients.set(address, client);
    return client;
  }
  // From now on this client observes the first socket.
  getMainClient(seedEndpoint);

  const createExecutor = (getClient: (endpoint: Endpoint) => LockableRunner) =>
    new ClusterExecutor(
      topology,
      (endpoint) =>
        new NodeClient(endpoint, getClient(endpoint), async () => {
          topology.watchFailover(endpoint);
          await topology.refresh();
          return !seed.pool.isClosed;
        }),
    );

  return {
    mainExecutor: createExecutor(getMainClient),
    jobExecutor: createExecutor(
      (endpoint) => new LazyClient(() => openClient({ endpoint })),
    ),
    openClient: (options) =>
      openClient({
        ...options,
        endpoint: options?.endpoint ?? source.endpoint,
      }),
    databaseCount,
    refresh: () => topology.refresh(),
    listPeers: () => topology.listMembers(),
    cluster: topology,
  };
}
