import type { ServerNode } from '../connection/CommandExecutor';
import { type Endpoint, isSameEndpoint } from '../connection/Connector';
import { MAX_DB_INDEX } from '../connection/Connection';
import type { Routing, SeedServer } from '../connection/Routing';
import { AppError } from '../errors';
import { ServerError } from '../resp/reply';
import type { RespClient } from '../resp/RespClient';
import { ClusterExecutor } from './ClusterExecutor';
import { ClusterTopology } from './ClusterTopology';
import { fetchClusterLayout } from './fetchClusterLayout';
import { NodeClient } from './NodeClient';

/** A cluster has one database unless it sets `cluster-databases` (Valkey 9). */
async function fetchDatabaseCount(node: ServerNode): Promise<number> {
  const [reply] = await node.runBatch([['CONFIG', 'GET', 'cluster-databases']]);
  const count = Array.isArray(reply) ? Number(reply[1]) : 1;
  return Math.min(count || 1, MAX_DB_INDEX + 1);
}

export async function createClusterRouting({
  endpoint: seedEndpoint,
  client: seedClient,
  openClient,
}: SeedServer): Promise<Routing> {
  const source: ServerNode = {
    endpoint: seedEndpoint,
    runBatch: (commands) => seedClient.runBatch(commands),
  };
  const [layout, databaseCount] = await Promise.all([
    fetchClusterLayout(source),
    fetchDatabaseCount(source),
  ]).catch((error: unknown) => {
    // Going on with one node would show its keys as the whole database.
    if (!(error instanceof ServerError)) throw error;
    throw new AppError('cluster.topologyUnavailable', error.message, {
      detail: error.message,
    });
  });
  const topology = new ClusterTopology(source, layout);
  seedClient.closed.subscribe(() => topology.close());

  const createNode = (endpoint: Endpoint, client?: RespClient) =>
    new NodeClient(endpoint, {
      openClient: () => openClient(endpoint),
      client: isSameEndpoint(endpoint, seedEndpoint) ? client : undefined,
      onFailure: () => topology.watchFailover(endpoint),
    });

  return {
    mainExecutor: new ClusterExecutor(topology, (endpoint) =>
      createNode(endpoint, seedClient),
    ),
    jobExecutor: new ClusterExecutor(topology, createNode),
    databaseCount,
    refresh: () => void topology.refresh(),
    listPeers: () => topology.listMembers(),
  };
}
