import { createClusterRouting } from '../cluster/createClusterRouting';
import { SentinelWatcher } from '../cluster/SentinelWatcher';
import { Emitter } from '../Emitter';
import type { CommandRunner } from '../resp/CommandRunner';
import { isStateError, type ServerError } from '../resp/reply';
import type { ClientPool } from './ClientPool';
import type { Endpoint } from './Connector';
import {
  createRefusingRouting,
  createStandaloneRouting,
} from './createStandaloneRouting';
import {
  getCredentials,
  getSentinelAccess,
  type OpenedSeed,
  openSeed,
  type SeedOptions,
} from './openSeed';
import type { ClientOptions, Routing, SeedServer } from './Routing';
import { type NodeCondition, readCondition } from './serverCondition';
import { checkSameServer, type ServerProfile } from './serverProfile';

/** One successful connect. */
export interface Link {
  pool: ClientPool;
  /** The server that answered, and its condition at that time. */
  endpoint: Endpoint;
  condition?: NodeCondition;
  /** True if the condition kept the connect from finishing, so it has to be repeated afterwards. */
  isProvisional: boolean;
  profile: ServerProfile;
  roundTripMs: number;
  routing: Routing;
  /** For commands that need no database, which reach the server also on a provisional link. */
  getProbeRunner: (endpoint: Endpoint) => CommandRunner;
  /** Absent without Sentinel. */
  sentinels?: SentinelWatcher;
  /** Fires when the link or the server fails, or when a Sentinel primary has been replaced. */
  dropped: Emitter<unknown>;
}

async function createRouting(
  seed: SeedServer,
  { identity, refusal }: OpenedSeed,
): Promise<{ routing: Routing; refusal?: ServerError }> {
  if (refusal)
    return { routing: createRefusingRouting(seed, refusal), refusal };
  if (identity.mode !== 'cluster') {
    return { routing: createStandaloneRouting(seed) };
  }
  try {
    return { routing: await createClusterRouting(seed) };
  } catch (error) {
    if (!isStateError(error)) throw error;
    return { routing: createRefusingRouting(seed, error), refusal: error };
  }
}

/** The caller closes `options.pool`, which holds every socket of the link. */
export async function openLink(options: SeedOptions): Promise<Link> {
  const { pool, dbIndex, runInForeground = (task) => task() } = options;
  const opened = await openSeed(options);
  const { endpoint, client, identity, roundTripMs, resolution } = opened;
  const dropped = new Emitter<unknown>();
  const onLost = (cause: unknown) => dropped.emit(cause);

  const openClient = async (overrides: ClientOptions = {}) => {
    const result = await pool.open({
      endpoint: overrides.endpoint ?? endpoint,
      credentials: getCredentials(options),
      dbIndex: overrides.dbIndex ?? dbIndex,
      purpose: overrides.purpose ?? 'job',
      canPing: overrides.canPing,
      // The first socket has proved the server, so most others save the round trip.
      probe: async (runner) =>
        overrides.shouldVerify && checkSameServer(runner, identity),
    });
    return result.client;
  };

  const seed = {
    endpoint,
    client,
    roundTripMs,
    pool,
    openClient,
    runInForeground,
    onLost,
  };
  const { routing, refusal } = await createRouting(seed, opened);
  if (client.failure) throw client.failure;

  const sentinels =
    resolution &&
    new SentinelWatcher(getSentinelAccess(options), resolution, onLost);
  return {
    pool,
    endpoint,
    condition: opened.condition ?? readCondition({ replies: [refusal] }),
    isProvisional: refusal !== undefined,
    profile: {
      ...identity,
      // Commands go to the primaries, whichever node was dialed.
      isReplica: identity.isReplica && identity.mode !== 'cluster',
      databaseCount: Math.max(routing.databaseCount, dbIndex + 1),
    },
    roundTripMs,
    routing,
    getProbeRunner: (node) =>
      refusal ? client : routing.mainExecutor.forNode(node),
    sentinels,
    dropped,
  };
}
