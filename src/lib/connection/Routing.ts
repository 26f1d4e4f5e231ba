import type { RespClient } from '../resp/RespClient';
import type { CommandExecutor } from './CommandExecutor';
import type { Endpoint } from './Connector';

/** The server that the main socket connected to. */
export interface SeedServer {
  endpoint: Endpoint;
  client: RespClient;
  openClient: (endpoint: Endpoint) => Promise<RespClient>;
}

/** How commands reach the data: through one server, or through a cluster. */
export interface Routing {
  mainExecutor: CommandExecutor;
  jobExecutor: CommandExecutor;
  databaseCount: number;
  /** Re-reads which node holds what. */
  refresh: () => void;
  /** Servers that can replace the seed on a reconnect. */
  listPeers: () => Endpoint[];
}
