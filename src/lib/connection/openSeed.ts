import { MAX_PEER_COUNT } from '../cluster/LayoutSource';
import { NodeFailure } from '../cluster/NodeFailure';
import {
  fetchPrimaryNames,
  type Resolution,
  resolvePrimary,
  type SentinelAccess,
} from '../cluster/sentinel';
import { AppError, hasErrorCode, toErrorInfo } from '../errors';
import { isStateError, type ServerError } from '../resp/reply';
import type { RespClient } from '../resp/RespClient';
import type { ClientPool } from './ClientPool';
import type { Connection } from './Connection';
import type { ConnectionSecrets } from './connectionSecrets';
import { type Endpoint, formatEndpoint, isSameEndpoint } from './Connector';
import {
  type ConnectStage,
  type Credentials,
  measurePing,
  selectDatabase,
} from './handshake';
import { PERMANENT_FAILURES } from './permanentFailures';
import { type NodeCondition, readCondition } from './serverCondition';
import { fetchServerIdentity, type ServerIdentity } from './serverProfile';

export interface SeedOptions {
  pool: ClientPool;
  connection: Connection;
  secrets: ConnectionSecrets;
  dbIndex: number;
  /** From the previous link: cluster nodes to try if the saved address fails, or the sentinel to ask first. */
  peers?: Endpoint[];
  /** Calls `task` now, or when the app returns to the foreground. */
  runInForeground?: (task: () => void) => void;
  onStage?: (stage: ConnectStage) => void;
}

export interface OpenedSeed {
  endpoint: Endpoint;
  client: RespClient;
  identity: ServerIdentity;
  roundTripMs: number;
  condition?: NodeCondition;
  /** Why the socket's database or the server's identity is not established. */
  refusal?: ServerError;
  /** Which sentinel named this server. */
  resolution?: Resolution;
}

export function getCredentials({
  connection,
  secrets,
}: SeedOptions): Credentials {
  return { username: connection.username, password: secrets.secretRef };
}

export function getSentinelAccess({
  pool,
  connection,
  secrets,
}: SeedOptions): SentinelAccess {
  return {
    pool,
    endpoints: connection.sentinelAddresses,
    credentials: {
      username: connection.sentinelUsername,
      password: secrets.sentinelSecretRef,
    },
    primaryName: connection.sentinelPrimaryName ?? '',
  };
}

/** Opens the first socket: to the saved address, a cluster peer, or the primary that a sentinel names. */
export function openSeed(options: SeedOptions): Promise<OpenedSeed> {
  const { connection, peers = [] } = options;
  if (connection.sentinelEnabled) {
    const getRank = (sentinel: Endpoint) =>
      peers.some((peer) => isSameEndpoint(peer, sentinel)) ? 0 : 1;
    const sentinels = [...connection.sentinelAddresses].sort(
      (first, second) => getRank(first) - getRank(second),
    );
    return tryInOrder(sentinels, (sentinel) =>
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

/** Takes one round trip. A server's condition does not fail it. */
async function probeServer(client: RespClient, dbIndex: number) {
  const [selectError, ping, { identity, info, replies }] = await Promise.all([
    selectDatabase(client, dbIndex).catch((error: unknown) => {
      if (isStateError(error)) return error;
      throw error;
    }),
    measurePing(client),
    fetchServerIdentity(client),
  ]);
  const errors = [ping.reply, ...replies].filter(isStateError);
  const refusal = selectError ?? errors.find(({ prefix }) => prefix === 'BUSY');
  const condition = readCondition({ replies: [refusal, ...errors], info });
  return { identity, roundTripMs: ping.roundTripMs, condition, refusal };
}

async function openServer(
  endpoint: Endpoint,
  options: SeedOptions,
): Promise<OpenedSeed> {
  const { client, probeResult } = await options.pool.open({
    endpoint,
    credentials: getCredentials(options),
    // The probe selects the database, since it tolerates a busy server.
    dbIndex: 0,
    purpose: 'main',
    onStage: options.onStage,
    probe: (runner) => probeServer(runner, options.dbIndex),
  });
  if (probeResult.identity.mode === 'sentinel') {
    const primaryNames = (await fetchPrimaryNames(client)).join(' ');
    throw new AppError(
      'cluster.isSentinel',
      `${formatEndpoint(endpoint)} is a sentinel`,
      { params: { primaryNames } },
    );
  }
  return { endpoint, client, ...probeResult };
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
  const access = getSentinelAccess(options);
  const resolution = await resolvePrimary(access, sentinel, options.onStage);
  const { endpoint, isDown } = resolution.view;
  const params = { address: formatEndpoint(endpoint) };
  const seed = await openServer(endpoint, options).catch((error: unknown) => {
    if (!isDown || hasErrorCode(error, ...PERMANENT_FAILURES)) throw error;
    throw new AppError('cluster.primaryDown', `${params.address} is down`, {
      params,
      detail: toErrorInfo(error).detail,
    });
  });
  if (!seed.identity.isReplica) return { ...seed, resolution };
  seed.client.close();
  throw new AppError('cluster.notPrimary', `${params.address} is a replica`, {
    params,
  });
}
