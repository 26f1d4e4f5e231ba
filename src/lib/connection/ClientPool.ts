import { Emitter } from '../Emitter';
import { AppError, hasErrorCode } from '../errors';
import { isUnavailable, type ServerError } from '../resp/reply';
import {
  createNotConnectedError,
  REPLY_TIMEOUT_MS,
  RespClient,
} from '../resp/RespClient';
import {
  type ClientPurpose,
  createClientNamePrefix,
  listIdentificationCommands,
} from './clientIdentification';
import {
  type Connector,
  type ConnectorOptions,
  type Endpoint,
  formatEndpoint,
  isSameEndpoint,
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
  purpose: ClientPurpose;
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

interface PooledSocket {
  client: RespClient;
  endpoint: Endpoint;
  purpose: ClientPurpose;
  canPing: () => boolean;
  /** The server's reply to CLIENT ID. */
  clientId?: number;
}

/** Opens sockets through one connector, and tracks them for the heartbeat and for closing. */
export class ClientPool {
  readonly closed = new Emitter();
  /** These two repeat the events of every socket but those to sentinels. */
  readonly stateErrors = new Emitter<{
    endpoint: Endpoint;
    error: ServerError;
  }>();
  readonly silences = new Emitter<Endpoint>();
  isClosed = false;

  private readonly sockets = new Set<PooledSocket>();
  /** The CLIENT subcommands that were refused. Sending one again would fill the server's ACL log. */
  private readonly refusedSubcommands = new Set<unknown>();
  /** By address. A rejected password is not sent there again, which could lock the account. */
  private readonly passwordErrors = new Map<string, AppError>();

  constructor(
    private readonly connector: Connector,
    private readonly usesTls: boolean,
    private readonly clientNamePrefix: string,
  ) {}

  /** Runs the connect sequence: SSH, TCP, TLS, AUTH, SELECT, then the caller's probe. */
  open<Probe>(options: OpenOptions<Probe>): Promise<OpenedClient<Probe>> {
    const runAttempt = () => this.attemptOpen(options);
    return (
      this.connector.runWithNetworkAccess?.(options.endpoint, runAttempt) ??
      runAttempt()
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
    const socket: PooledSocket = {
      client,
      endpoint: options.endpoint,
      purpose: options.purpose,
      canPing: () => isReady && (options.canPing?.() ?? true),
    };
    this.trackSocket(socket);
    const timer = setTimeout(() => {
      hasTimedOut = true;
      client.close();
    }, CONNECT_TIMEOUT_MS);

    try {
      await transport.connect(options.onStage);
      options.onStage?.('auth');
      await authenticateClient(client, options.credentials);
      options.onStage?.('ping');
      void this.identifySocket(socket);
      const [, probeResult] = await Promise.all([
        selectDatabase(client, options.dbIndex),
        options.probe(client),
      ]);
      if (client.isClosed) throw createNotConnectedError();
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

  /** Pings each idle socket. One that stays silent closes, which its owner observes. Never rejects. */
  async sendHeartbeat(): Promise<void> {
    const sockets = [...this.sockets];
    // A slow command on one socket blocks the server, or fills the link, for all of them.
    const isIdle = sockets.every(({ client }) => client.isIdle);
    const timeoutMs = isIdle ? HEARTBEAT_TIMEOUT_MS : REPLY_TIMEOUT_MS;
    await Promise.allSettled(
      sockets
        .filter(({ client, canPing }) => client.isIdle && canPing())
        .map(({ client }) => client.runBatch([['PING']], { timeoutMs })),
    );
  }

  /** When any open socket last received bytes from `endpoint`, or 0. */
  getLastDataTime(endpoint: Endpoint): number {
    const sockets = this.listSockets(endpoint);
    return Math.max(0, ...sockets.map(({ client }) => client.lastDataAt));
  }

  /** The sockets that await a reply. The CLI's and a recording's may block by design, so they are left out. */
  listWaitingClientIds(endpoint: Endpoint): number[] {
    return this.listSockets(endpoint)
      .filter(({ purpose }) => purpose !== 'cli' && purpose !== 'record')
      .filter(({ client }) => !client.isIdle)
      .flatMap(({ clientId }) => clientId ?? []);
  }

  close(): void {
    this.isClosed = true;
    this.closed.emit();
    for (const { client } of [...this.sockets]) client.close();
    this.connector.close();
  }

  private listSockets(endpoint: Endpoint): PooledSocket[] {
    return [...this.sockets].filter((socket) =>
      isSameEndpoint(socket.endpoint, endpoint),
    );
  }

  private trackSocket(socket: PooledSocket): void {
    const { client, endpoint, purpose } = socket;
    this.sockets.add(socket);
    client.closed.subscribe(() => this.sockets.delete(socket));
    if (purpose === 'sentinel') return;
    client.stateErrors.subscribe((error) =>
      this.stateErrors.emit({ endpoint, error }),
    );
    // One socket of a recording is silent for all of its duration.
    if (purpose === 'record') return;
    client.silences.subscribe(() => this.silences.emit(endpoint));
  }

  /** Costs no write and no round trip of its own. */
  private async identifySocket(socket: PooledSocket): Promise<void> {
    const commands = listIdentificationCommands(
      this.clientNamePrefix,
      socket.purpose,
    ).filter(([, subcommand]) => !this.refusedSubcommands.has(subcommand));
    const replies = await socket.client
      .runWithNextWrite(commands)
      .catch(() => []);
    if (socket.purpose === 'sentinel') return;
    commands.forEach(([, subcommand], index) => {
      const reply = replies[index];
      if (isUnavailable(reply)) this.refusedSubcommands.add(subcommand);
      if (typeof reply === 'number') socket.clientId = reply;
    });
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
  clientNamePrefix = createClientNamePrefix(),
): ClientPool {
  const usesTls = options.tls !== undefined;
  return new ClientPool(createConnector(options), usesTls, clientNamePrefix);
}
