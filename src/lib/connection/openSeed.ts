import { NodeFailure } from '../cluster/NodeFailure';
import { fetchPrimaryNames, resolvePrimary } from '../cluster/sentinel';
import { AppError, hasErrorCode } from '../errors';
import type { RespClient } from '../resp/RespClient';
import type { ClientPool } from './ClientPool';
import type { Connection } from './Connection';
import type { ConnectionSecrets } from './connectionSecrets';
import { type Endpoint, formatEndpoint, isSameEndpoint } from './Connector';
import { type ConnectStage, type Credentials, measurePing } from './handshake';
import { PERMANENT_FAILURES } from './permanentFailures';
import { fetchServerIdentity, type ServerIdentity } from './serverProfile';

const MAX_PEER_COUNT = 3;

export interface SeedOptions {
  pool: ClientPool;
  connection: Connection;
  secrets: ConnectionSecrets;
  dbIndex: number;
  /** Cluster nodes from the previous link, tried if the saved address fails. */
  peers?: Endpoint[];
  onStage?: (stage: ConnectStage) => void;
}

interface OpenedSeed {
  endpoint: Endpoint;
  client: RespClient;
  identity: ServerIdentity;
  roundTripMs: number;
}

export function getCredentials({
  connection,
  secrets,
}: SeedOptions): Credentials {
  return { username: connection.username, password: secrets.secretRef };
}

/** Opens the main socket: to the saved address, a cluster peer, or the primary that a sentinel names. */
export function openSeed(options: SeedOptions): Promise<OpenedSeed> {
  const { connection, peers = [] } = options;
  if (connection.sentinelEnabled) {
    return tryInOrder(connection.sentinelAddresses, (sentinel) =>
      openThroughSentinel(sentinel, options),
    );
  }
  const saved = { host: connection.host, port: connection.port };
  const otherPeers = peers
    .filter((peer) => !isSameEndpoint(peer, saved))
    .slice(0, MAX_PEER_COUNT);
  return tryInOrder([saved, ...otherPeers], (endpoint) =>
    endpoint === saved
      ? openServer(saved, options)
      : openPeer(endpoint, options),
  );
}

/** Rejects with the first permanent failure, or else with the last failure. */
async function tryInOrder(
  endpoints: Endpoint[],
  open: (endpoint: Endpoint) => Promise<OpenedSeed>,
): Promise<OpenedSeed> {
  let lastError: unknown = new RangeError('endpoints is empty');
  for (const endpoint of endpoints) {
    try {
      return await open(endpoint);
    } catch (error) {
      if (hasErrorCode(error, ...PERMANENT_FAILURES)) throw error;
      // A sentinel that answered explains more than one that is down.
      const isLessSpecific =
        hasErrorCode(error, 'cluster.noSentinel') &&
        lastError instanceof AppError &&
        lastError.code !== error.code;
      if (!isLessSpecific) lastError = error;
    }
  }
  throw lastError;
}

async function openServer(
  endpoint: Endpoint,
  options: SeedOptions,
): Promise<OpenedSeed> {
  const { client, probeResult } = await options.pool.open({
    endpoint,
    credentials: getCredentials(options),
    dbIndex: options.dbIndex,
    onStage: options.onStage,
    probe: (runner) =>
      Promise.all([measurePing(runner), fetchServerIdentity(runner)]),
  });
  const [roundTripMs, identity] = probeResult;
  if (identity.mode === 'sentinel') {
    const primaryNames = (await fetchPrimaryNames(client)).join(' ');
    throw new AppError(
      'cluster.isSentinel',
      `${formatEndpoint(endpoint)} is a sentinel`,
      { params: { primaryNames } },
    );
  }
  return { endpoint, client, roundTripMs, identity };
}

/** The address of a former cluster node may have passed to an unrelated server. */
async function openPeer(
  endpoint: Endpoint,
  options: SeedOptions,
): Promise<OpenedSeed> {
  const seed = await openServer(endpoint, options);
  if (seed.identity.mode === 'cluster') return seed;
  seed.client.close();
  throw new NodeFailure(endpoint, 'Not a cluster node');
}

async function openThroughSentinel(
  sentinel: Endpoint,
  options: SeedOptions,
): Promise<OpenedSeed> {
  const { pool, connection, secrets, onStage } = options;
  const credentials = {
    username: connection.sentinelUsername,
    password: secrets.sentinelSecretRef,
  };
  const primary = await resolvePrimary(
    pool,
    { endpoint: sentinel, credentials, onStage },
    connection.sentinelPrimaryName ?? '',
  );
  const seed = await openServer(primary, options);
  if (!seed.identity.isReplica) return seed;
  seed.client.close();
  const address = formatEndpoint(primary);
  throw new AppError('cluster.notPrimary', `${address} is a replica`, {
    params: { address },
  });
}
