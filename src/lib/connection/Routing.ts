import type { ClusterOutage } from '../cluster/fetchClusterLayout';
import type { Emitter } from '../Emitter';
import type { RespClient } from '../resp/RespClient';
import type { ClientPurpose } from './clientIdentification';
import type { ClientPool } from './ClientPool';
import type { CommandExecutor } from './CommandExecutor';
import type { Endpoint } from './Connector';

const MIN_SLOW_REQUEST_MS = 1000;
const SLOW_REQUEST_ROUND_TRIP_COUNT = 4;
/** Longer than the time between two checks of a server that has paused writes. */
const RECENT_DATA_MS = 3000;

export interface ClientOptions {
  /** Defaults to the server that the link connected to. */
  endpoint?: Endpoint;
  /** Defaults to the link's database. */
  dbIndex?: number;
  /** Defaults to `job`. */
  purpose?: ClientPurpose;
  /** Returns false while a heartbeat PING would disturb the socket, as inside MULTI. */
  canPing?: () => boolean;
  /** Takes a round trip, and rejects if the server is not the one that the link connected to. */
  shouldVerify?: boolean;
}

/** The server that the link's first socket connected to. */
export interface SeedServer {
  endpoint: Endpoint;
  client: RespClient;
  roundTripMs: number;
  pool: ClientPool;
  openClient: (options?: ClientOptions) => Promise<RespClient>;
  runInForeground: (task: () => void) => void;
  /** Ends the link. */
  onLost: (cause: unknown) => void;
}

/** How commands reach the data: through one server, or through a cluster. */
export interface Routing {
  mainExecutor: CommandExecutor;
  jobExecutor: CommandExecutor;
  openClient: (options?: ClientOptions) => Promise<RespClient>;
  databaseCount: number;
  /** Re-reads which node holds what. Never rejects. */
  refresh: () => Promise<void>;
  /** Servers that can replace the seed on a reconnect. */
  listPeers: () => Endpoint[];
  /** Absent outside a cluster. */
  cluster?: { outage?: ClusterOutage; changes: Emitter };
}

/** The options of a `SharedClient` that depend on timing. */
export function getTimingOptions(seed: SeedServer, endpoint: Endpoint) {
  return {
    runInForeground: seed.runInForeground,
    slowRequestMs: Math.max(
      MIN_SLOW_REQUEST_MS,
      SLOW_REQUEST_ROUND_TRIP_COUNT * seed.roundTripMs,
    ),
    isServerAnswering: () =>
      Date.now() - seed.pool.getLastDataTime(endpoint) < RECENT_DATA_MS,
  };
}
