import type { Emitter } from '../Emitter';
import type { AppError } from '../errors';
import type { RespClient } from '../resp/RespClient';
import type { ClientPool } from './ClientPool';
import type { CommandExecutor } from './CommandExecutor';
import type { Connection } from './Connection';
import type { ConnectionSecrets } from './connectionSecrets';
import type { Endpoint } from './Connector';
import { createStandaloneExecutor } from './createStandaloneExecutor';
import type { ConnectStage } from './handshake';
import { LazyClient } from './LazyClient';
import { fetchServerProfile, type ServerProfile } from './serverProfile';

export interface DedicatedClientOptions {
  /** Defaults to the server that the link connected to. */
  endpoint?: Endpoint;
  /** Defaults to the link's database. */
  dbIndex?: number;
  /** Returns false while a heartbeat PING would disturb the socket, as inside MULTI. */
  canPing?: () => boolean;
}

/** One successful connect. It lasts until its main socket drops. */
export interface Link {
  profile: ServerProfile;
  roundTripMs: number;
  mainExecutor: CommandExecutor;
  jobExecutor: CommandExecutor;
  openClient(options?: DedicatedClientOptions): Promise<RespClient>;
  dropped: Emitter<AppError | undefined>;
}

export interface LinkOptions {
  pool: ClientPool;
  connection: Connection;
  secrets: ConnectionSecrets;
  dbIndex: number;
  onStage?: (stage: ConnectStage) => void;
}

/** The caller closes `pool`, which holds every socket of the link. */
export async function openLink({
  pool,
  connection,
  secrets,
  dbIndex,
  onStage,
}: LinkOptions): Promise<Link> {
  const endpoint = { host: connection.host, port: connection.port };
  const credentials = {
    username: connection.username,
    password: secrets.secretRef,
  };
  const {
    client,
    roundTripMs,
    probeResult: profile,
  } = await pool.open({
    endpoint,
    credentials,
    dbIndex,
    onStage,
    probe: fetchServerProfile,
  });

  const openClient = async (options: DedicatedClientOptions = {}) => {
    const opened = await pool.open({
      endpoint: options.endpoint ?? endpoint,
      credentials,
      dbIndex: options.dbIndex ?? dbIndex,
      canPing: options.canPing,
      probe: () => Promise.resolve(),
    });
    return opened.client;
  };

  return {
    profile,
    roundTripMs,
    mainExecutor: createStandaloneExecutor(
      new LazyClient(openClient, client),
      endpoint,
    ),
    jobExecutor: createStandaloneExecutor(new LazyClient(openClient), endpoint),
    openClient,
    dropped: client.closed,
  };
}
