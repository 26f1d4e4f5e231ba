import { AppError, hasErrorCode } from '../errors';
import {
  createNotConnectedError,
  REPLY_TIMEOUT_MS,
  RespClient,
} from '../resp/RespClient';
import {
  type Connector,
  type ConnectorOptions,
  type Endpoint,
  formatEndpoint,
} from './Connector';
import {
  authenticateClient,
  type ConnectStage,
  type Credentials,
  selectDatabase,
} from './handshake';

export const CONNECT_TIMEOUT_MS = 10_000;
export const HEARTBEAT_TIMEOUT_MS = 8_000;

export interface OpenOptions<Probe> {
  endpoint: Endpoint;
  credentials: Credentials;
  dbIndex: number;
  onStage?: (stage: ConnectStage) => void;
  /** Returns false while a heartbeat PING would disturb the socket's owner. */
  canPing?: () => boolean;
  /** Runs in the same round trip as SELECT, and within the connect timeout. */
  probe: (client: RespClient) => Promise<Probe>;
}

export interface OpenedClient<Probe> {
  client: RespClient;
  probeResult: Probe;
}

/** Opens sockets through one connector, and tracks them for the heartbeat and for closing. */
export class ClientPool {
  private readonly pingConditions = new Map<RespClient, () => boolean>();
  /** By address. A rejected password is not sent there again, which could lock the account. */
  private readonly passwordErrors = new Map<string, AppError>();
  private isClosed = false;

  constructor(
    private readonly connector: Connector,
    private readonly usesTls: boolean,
  ) {}

  /** Runs the connect sequence: SSH, TCP, TLS, AUTH, SELECT, then the caller's probe. */
  open<Probe>(options: OpenOptions<Probe>): Promise<OpenedClient<Probe>> {
    const attempt = () => this.attemptOpen(options);
    return (
      this.connector.runWithNetworkAccess?.(options.endpoint, attempt) ??
      attempt()
    );
  }

  private async attemptOpen<Probe>(
    options: OpenOptions<Probe>,
  ): Promise<OpenedClient<Probe>> {
    if (this.isClosed) throw createNotConnectedError();
    const address = formatEndpoint(options.endpoint);
    const passwordError = this.passwordErrors.get(address);
    if (passwordError) throw passwordError;

    const transport = this.connector.createTransport(options.endpoint);
    const client = new RespClient(transport);
    let isReady = false;
    let hasTimedOut = false;
    this.pingConditions.set(
      client,
      () => isReady && (options.canPing?.() ?? true),
    );
    client.closed.subscribe(() => this.pingConditions.delete(client));
    const timer = setTimeout(() => {
      hasTimedOut = true;
      client.close();
    }, CONNECT_TIMEOUT_MS);

    try {
      await transport.connect(options.onStage);
      options.onStage?.('auth');
      await authenticateClient(client, options.credentials);
      options.onStage?.('ping');
      const [, probeResult] = await Promise.all([
        selectDatabase(client, options.dbIndex),
        options.probe(client),
      ]);
      isReady = true;
      return { client, probeResult };
    } catch (error) {
      client.close();
      if (hasTimedOut) throw createTimeoutError();
      if (hasErrorCode(error, 'connection.wrongPassword')) {
        this.passwordErrors.set(address, error);
      }
      const wasUnsent = hasErrorCode(error, 'connection.notConnected');
      const cause = wasUnsent ? (client.failure ?? error) : error;
      // The commands of whoever waits for this socket have not been sent.
      if (cause instanceof AppError) cause.isUnanswered = false;
      throw this.explainFailure(cause);
    } finally {
      clearTimeout(timer);
    }
  }

  /** Pings each idle socket. One that stays silent closes, which its owner observes. */
  sendHeartbeat(): void {
    // A slow command on one socket blocks the server, or fills the link, for all of them.
    const isIdle = [...this.pingConditions.keys()].every(
      (client) => client.isIdle,
    );
    const timeoutMs = isIdle ? HEARTBEAT_TIMEOUT_MS : REPLY_TIMEOUT_MS;
    for (const [client, canPing] of this.pingConditions) {
      if (!client.isIdle || !canPing()) continue;
      client.runBatch([['PING']], { timeoutMs }).catch(() => client.close());
    }
  }

  close(): void {
    this.isClosed = true;
    for (const client of [...this.pingConditions.keys()]) client.close();
    this.connector.close();
  }

  /** A TLS port closes a plain connection without a reply. */
  private explainFailure(error: unknown): unknown {
    if (!hasErrorCode(error, 'connection.lost')) return error;
    return new AppError(
      this.usesTls ? 'connection.closedOverTls' : 'connection.closedWithoutTls',
      'The server closed the connection during the handshake',
      { detail: error.info.detail },
    );
  }
}

function createTimeoutError(): AppError {
  return new AppError(
    'connection.connectTimeout',
    `Not connected within ${CONNECT_TIMEOUT_MS} ms`,
    { params: { seconds: CONNECT_TIMEOUT_MS / 1000 } },
  );
}

export function createClientPool(
  createConnector: (options: ConnectorOptions) => Connector,
  options: ConnectorOptions,
): ClientPool {
  return new ClientPool(createConnector(options), options.tls !== undefined);
}
