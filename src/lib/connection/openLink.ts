import { createClusterRouting } from '../cluster/createClusterRouting';
import { Emitter } from '../Emitter';
import type { AppError } from '../errors';
import type { RespClient } from '../resp/RespClient';
import type { Endpoint } from './Connector';
import { createStandaloneRouting } from './createStandaloneRouting';
import { getCredentials, openSeed, type SeedOptions } from './openSeed';
import type { Routing, SeedServer } from './Routing';
import type { ServerProfile } from './serverProfile';

export interface DedicatedClientOptions {
  /** Defaults to the server that the link connected to. */
  endpoint?: Endpoint;
  /** Defaults to the link's database. */
  dbIndex?: number;
  /** Returns false while a heartbeat PING would disturb the socket, as inside MULTI. */
  canPing?: () => boolean;
}

/** One successful connect. */
export interface Link {
  profile: ServerProfile;
  roundTripMs: number;
  routing: Routing;
  openClient(options?: DedicatedClientOptions): Promise<RespClient>;
  /** Fires when the main socket closes, or when a Sentinel primary turns out to be demoted. */
  dropped: Emitter<AppError | undefined>;
}

/** The caller closes `options.pool`, which holds every socket of the link. */
export async function openLink(options: SeedOptions): Promise<Link> {
  const { endpoint, client, identity, roundTripMs } = await openSeed(options);
  const dropped = new Emitter<AppError | undefined>();
  client.closed.subscribe((cause) => dropped.emit(cause));

  const watchDemotion = (watchedClient: RespClient) => {
    if (!options.connection.sentinelEnabled) return;
    watchedClient.readOnlyReplies.subscribe((error) => dropped.emit(error));
  };
  watchDemotion(client);

  const openClient = async (overrides: DedicatedClientOptions = {}) => {
    const opened = await options.pool.open({
      endpoint: overrides.endpoint ?? endpoint,
      credentials: getCredentials(options),
      dbIndex: overrides.dbIndex ?? options.dbIndex,
      canPing: overrides.canPing,
      // The main socket's PING has proved the server, so this one saves the round trip.
      probe: () => Promise.resolve(),
    });
    watchDemotion(opened.client);
    return opened.client;
  };

  const seed: SeedServer = {
    endpoint,
    client,
    openClient: (nodeEndpoint) => openClient({ endpoint: nodeEndpoint }),
  };
  const isCluster = identity.mode === 'cluster';
  const routing = isCluster
    ? await createClusterRouting(seed)
    : createStandaloneRouting(seed);
  if (client.failure) throw client.failure;

  const profile = {
    ...identity,
    // Commands go to the primaries, whichever node was dialed.
    isReplica: identity.isReplica && !isCluster,
    databaseCount: Math.max(routing.databaseCount, options.dbIndex + 1),
  };
  return { profile, roundTripMs, routing, openClient, dropped };
}
