import type { Change } from '../changes/Change';
import { isAwaitingFailover } from '../cluster/sentinel';
import type { SentinelWatcher } from '../cluster/SentinelWatcher';
import { createId } from '../createId';
import { Emitter } from '../Emitter';
import { toErrorInfo } from '../errors';
import type { KeyChange } from '../keys/KeyChange';
import { createNotConnectedError, type RespClient } from '../resp/RespClient';
import { OwnLookups } from '../scan/OwnLookups';
import { createClientNamePrefix } from './clientIdentification';
import { type ClientPool, createClientPool } from './ClientPool';
import type { CommandExecutor } from './CommandExecutor';
import type { Connection } from './Connection';
import {
  type ConnectionSecrets,
  readRequiredSecrets,
  readSecrets,
} from './connectionSecrets';
import type { Endpoint } from './Connector';
import { createReadExecutor } from './createReadExecutor';
import { createSessionExecutor } from './createSessionExecutor';
import { getConnectorOptions } from './getConnectorOptions';
import { getFirstPrimary } from './getFirstPrimary';
import { HealthMonitor } from './HealthMonitor';
import { type Job, JobRunner } from './JobRunner';
import { type Link, openLink } from './openLink';
import { PERMANENT_FAILURES } from './permanentFailures';
import type { ClientOptions } from './Routing';
import { ScriptAccess } from './ScriptAccess';
import type { ServerCondition } from './serverCondition';
import type { SessionOptions } from './SessionOptions';
import type { SessionState } from './SessionState';
import type { WriteContext } from './writePolicy';

export const RETRY_DELAYS_MS = [1000, 2000, 4000];
const FAILOVER_RETRY_DELAY_MS = 2000;
export const HEARTBEAT_INTERVAL_MS = 15_000;

/**
 * The use of one database of one connection, across drops and reconnects.
 * Switching either creates a new Session, so work that holds the old one can
 * never reach the new server.
 */
export class Session {
  readonly id = createId();
  readonly connectionId: string;
  readonly dbIndex: number;
  /** For screens. */
  readonly main = createSessionExecutor(
    () => this.getLink().routing.mainExecutor,
  );
  /** For long jobs, on sockets of their own that open on first use. */
  readonly jobs = createSessionExecutor(
    () => this.getLink().routing.jobExecutor,
  );
  readonly stateChanges = new Emitter<SessionState>();
  /** Apart from `stateChanges`, since a condition ends no socket. */
  readonly conditionChanges = new Emitter<ServerCondition | undefined>();
  readonly keyChanges = new Emitter<KeyChange>();
  readonly ownLookups = new OwnLookups();
  readonly scripts = new ScriptAccess(() => this.condition);
  /** Fires when a write sends its first request, and again with its outcome. */
  readonly writes = new Emitter<Change>();

  /** What limits the connected server, if anything does. */
  condition?: ServerCondition;

  private readonly clientNamePrefix = createClientNamePrefix();
  private readonly jobRunner: JobRunner;
  private currentState: SessionState = { status: 'idle', connectCount: 0 };
  private pool?: ClientPool;
  private link?: Link;
  private peers: Endpoint[] = [];
  /** Incremented to invalidate the attempt that is under way. */
  private attemptId = 0;
  private isOnline = true;
  /** The system also reports offline on the phone's own hotspot, where a connect can succeed. */
  private wasReachedOffline = false;
  private isForeground = true;
  private readonly foregroundTasks: (() => void)[] = [];
  private isClosed = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private heartbeatTimer?: ReturnType<typeof setInterval>;

  constructor(private readonly options: SessionOptions) {
    this.connectionId = options.getConnection().id;
    this.dbIndex = options.dbIndex;
    this.jobRunner = new JobRunner({
      executor: this.jobs,
      getState: () => this.state,
      keepAwake: options.keepAwake,
    });
  }

  get state(): SessionState {
    return this.currentState;
  }

  get connection(): Connection {
    return this.options.getConnection();
  }

  get writeContext(): WriteContext {
    return {
      connection: this.connection,
      readOnlyConfirm: this.options.getReadOnlyConfirm(),
      isOnline: this.isOnline,
      isConnected: this.state.status === 'connected',
    };
  }

  /** Absent without Sentinel, and while disconnected. */
  get sentinels(): SentinelWatcher | undefined {
    return this.link?.sentinels;
  }

  async confirmUnverifiedPrimary(): Promise<boolean> {
    return this.options.confirmUnverifiedPrimary?.() ?? false;
  }

  /** `clientName` is the name in CLIENT LIST. */
  isOwnClient(clientName: string): boolean {
    return clientName.startsWith(this.clientNamePrefix);
  }

  /** Like `main`, for reads only. They are dropped when `signal` aborts, and pass a slow request. */
  createReader(signal: AbortSignal): CommandExecutor {
    return createReadExecutor(this.main, (read) => read({ signal }));
  }

  /** Runs long work, which keeps the screen awake and pauses outside the foreground. */
  runJob<Result>(
    signal: AbortSignal | undefined,
    task: (job: Job) => Promise<Result>,
  ): Promise<Result> {
    return this.jobRunner.run(signal, task);
  }

  /** Re-reads which node of a cluster holds what. Never rejects. */
  async refreshRouting(): Promise<void> {
    await this.link?.routing.refresh();
  }

  readSecrets(): Promise<ConnectionSecrets> {
    return readSecrets(this.connection, this.options.secretStore);
  }

  /** Makes one attempt, also while offline. Resolves when it has succeeded or failed. */
  connect(): Promise<void> {
    return this.attemptConnect([], { isExplicit: true });
  }

  /** Opens a socket for the caller's sole use. It closes when the session drops or closes. */
  async openClient(options?: ClientOptions): Promise<RespClient> {
    return this.getLink().routing.openClient(options);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.wasReachedOffline = false;
    if (this.canResume()) void this.attemptConnect(RETRY_DELAYS_MS);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    if (!isForeground) return this.jobRunner.pause();
    for (const task of this.foregroundTasks.splice(0)) task();
    const linkCheck = this.checkLink();
    // The retries may have run out while the system had suspended the network.
    const { status, connectCount } = this.state;
    if (status === 'error' && connectCount > 0 && this.canResume()) {
      void this.attemptConnect(RETRY_DELAYS_MS);
    }
    void this.jobRunner.resume(async () => {
      await linkCheck;
      // This waits for a main socket that is being replaced.
      await getFirstPrimary(this.main).runBatch([]);
    });
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
    this.setState({ status: 'idle', error: undefined });
  }

  private async checkLink(): Promise<void> {
    await Promise.all([
      this.pool?.sendHeartbeat(),
      this.refreshRouting(),
      this.sentinels?.checkPrimary(),
    ]);
  }

  private canResume(): boolean {
    const { status, error } = this.state;
    const isPermanent = error && PERMANENT_FAILURES.includes(error.code);
    return status !== 'idle' && !isPermanent;
  }

  private getLink(): Link {
    if (this.link === undefined) throw createNotConnectedError();
    return this.link;
  }

  private get isWaitingForNetwork(): boolean {
    return !this.isOnline && !this.wasReachedOffline;
  }

  private async attemptConnect(
    retryDelaysMs: number[],
    { isExplicit = false } = {},
  ): Promise<void> {
    if (this.isClosed) return;
    this.disconnect();
    const { attemptId } = this;
    const { error: lastError } = this.state;
    this.setState({
      status: 'connecting',
      error: isAwaitingFailover(lastError) ? lastError : undefined,
    });
    if (this.isWaitingForNetwork && !isExplicit) return;

    try {
      const link = await this.createLink(attemptId);
      if (attemptId === this.attemptId) this.adoptLink(link);
    } catch (error) {
      if (attemptId === this.attemptId)
        this.scheduleRetry(error, retryDelaysMs);
    }
  }

  private async createLink(attemptId: number): Promise<Link> {
    const { connection } = this;
    const { secretStore } = this.options;
    const secrets = await readRequiredSecrets(connection, secretStore);
    if (attemptId !== this.attemptId) throw createNotConnectedError();
    const pool = createClientPool(
      this.options.createConnector,
      getConnectorOptions(connection, secrets),
      this.clientNamePrefix,
    );
    this.pool = pool;
    const { dbIndex, peers } = this;
    const runInForeground = (task: () => void) =>
      this.isForeground ? task() : void this.foregroundTasks.push(task);
    return openLink({
      pool,
      connection,
      secrets,
      dbIndex,
      peers,
      runInForeground,
    });
  }

  private adoptLink(link: Link): void {
    this.link = link;
    this.wasReachedOffline = !this.isOnline;
    link.dropped.subscribe((error) => {
      if (this.link === link) this.scheduleRetry(error, RETRY_DELAYS_MS);
    });
    this.heartbeatTimer = setInterval(() => {
      if (this.isForeground) void this.checkLink();
    }, HEARTBEAT_INTERVAL_MS);
    void link.sentinels?.checkPrimary();
    new HealthMonitor(link, {
      onChange: (condition) => this.setCondition(condition),
      onRecovery: () =>
        link.isProvisional
          ? void this.attemptConnect(RETRY_DELAYS_MS)
          : this.keyChanges.emit({ kind: 'unknown' }),
    }).start();
    this.setState({
      status: 'connected',
      error: undefined,
      profile: link.profile,
      roundTripMs: link.roundTripMs,
      connectCount: this.state.connectCount + 1,
    });
  }

  private scheduleRetry(cause: unknown, retryDelaysMs: number[]): void {
    this.disconnect();
    const error = toErrorInfo(cause);
    // Waiting for a failover spends none of the retries.
    const [delayMs, ...laterDelaysMs] = isAwaitingFailover(error)
      ? [FAILOVER_RETRY_DELAY_MS, ...RETRY_DELAYS_MS]
      : retryDelaysMs;
    const canRetry =
      !PERMANENT_FAILURES.includes(error.code) &&
      (this.isWaitingForNetwork || delayMs !== undefined);
    if (canRetry && !this.isWaitingForNetwork) {
      const reconnect = () => void this.attemptConnect(laterDelaysMs);
      this.retryTimer = setTimeout(reconnect, delayMs);
    }
    this.setState({ status: canRetry ? 'connecting' : 'error', error });
  }

  private disconnect(): void {
    const { pool } = this;
    this.peers =
      (this.sentinels ?? this.link?.routing)?.listPeers() ?? this.peers;
    this.attemptId++;
    this.link = undefined;
    this.pool = undefined;
    clearTimeout(this.retryTimer);
    clearInterval(this.heartbeatTimer);
    pool?.close();
    if (this.condition) this.setCondition(undefined);
  }

  private setCondition(condition: ServerCondition | undefined): void {
    this.condition = condition;
    this.conditionChanges.emit(condition);
  }

  private setState(changes: Partial<SessionState>): void {
    this.currentState = { ...this.currentState, ...changes };
    this.stateChanges.emit(this.currentState);
    this.jobRunner.handleStateChange();
  }
}
