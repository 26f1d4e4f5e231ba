import { isAwaitingFailover } from '../cluster/sentinel';
import { toErrorInfo } from '../errors';
import { createNotConnectedError } from '../resp/RespClient';
import { createClientNamePrefix } from './clientIdentification';
import { type ClientPool, createClientPool } from './ClientPool';
import { readRequiredSecrets } from './connectionSecrets';
import type { Endpoint } from './Connector';
import { getConnectorOptions } from './getConnectorOptions';
import { HealthMonitor } from './HealthMonitor';
import { type Link, openLink } from './openLink';
import { PERMANENT_FAILURES } from './permanentFailures';
import type { ServerCondition } from './serverCondition';
import type { SessionOptions } from './SessionOptions';
import type { SessionState } from './SessionState';

export const RETRY_DELAYS_MS = [1000, 2000, 4000];
const FAILOVER_RETRY_DELAY_MS = 2000;
export const HEARTBEAT_INTERVAL_MS = 15_000;

interface LinkListener {
  onStateChange: (state: SessionState) => void;
  onConditionChange: (condition: ServerCondition | undefined) => void;
  /** Called when reads work again without a reconnect. */
  onRecovery: () => void;
}

/** Opens a session's link, checks it, and opens it again after a drop. */
export class LinkManager {
  readonly clientNamePrefix = createClientNamePrefix();
  state: SessionState = { status: 'idle', connectCount: 0 };
  /** Both are absent while disconnected. */
  link?: Link;
  condition?: ServerCondition;
  isOnline = true;
  isForeground = true;

  private pool?: ClientPool;
  private peers: Endpoint[] = [];
  /** Incremented to invalidate the attempt that is under way. */
  private attemptId = 0;
  /** The system also reports offline on the phone's own hotspot, where a connect can succeed. */
  private wasReachedOffline = false;
  private readonly foregroundTasks: (() => void)[] = [];
  private isClosed = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private heartbeatTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly options: SessionOptions,
    private readonly listener: LinkListener,
  ) {}

  /** Makes one attempt, also while offline. */
  connect(): Promise<void> {
    return this.attemptConnect([], { isExplicit: true });
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.wasReachedOffline = false;
    if (this.canResume()) void this.attemptConnect(RETRY_DELAYS_MS);
  }

  enterBackground(): void {
    this.isForeground = false;
  }

  /** Resolves once each idle socket has answered a heartbeat or closed. */
  enterForeground(): Promise<void> {
    this.isForeground = true;
    for (const task of this.foregroundTasks.splice(0)) task();
    const linkCheck = this.checkLink();
    // The retries may have run out while the system had suspended the network.
    const { status, connectCount } = this.state;
    if (status === 'error' && connectCount > 0 && this.canResume()) {
      void this.attemptConnect(RETRY_DELAYS_MS);
    }
    return linkCheck;
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
    this.setState({ status: 'idle', error: undefined });
  }

  private async checkLink(): Promise<void> {
    await Promise.all([
      this.pool?.sendHeartbeat(),
      this.link?.routing.refresh(),
      this.link?.sentinels?.checkPrimary(),
    ]);
  }

  private canResume(): boolean {
    const { status, error } = this.state;
    const isPermanent = error && PERMANENT_FAILURES.includes(error.code);
    return status !== 'idle' && !isPermanent;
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
    const connection = this.options.getConnection();
    const { secretStore } = this.options;
    const secrets = await readRequiredSecrets(connection, secretStore);
    if (attemptId !== this.attemptId) throw createNotConnectedError();
    const pool = createClientPool(
      this.options.createConnector,
      getConnectorOptions(connection, secrets),
      this.clientNamePrefix,
    );
    this.pool = pool;
    const { peers } = this;
    const { dbIndex } = this.options;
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
          : this.listener.onRecovery(),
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
      const retryConnect = () => void this.attemptConnect(laterDelaysMs);
      this.retryTimer = setTimeout(retryConnect, delayMs);
    }
    this.setState({ status: canRetry ? 'connecting' : 'error', error });
  }

  private disconnect(): void {
    const { pool } = this;
    this.peers =
      (this.link?.sentinels ?? this.link?.routing)?.listPeers() ?? this.peers;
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
    this.listener.onConditionChange(condition);
  }

  private setState(changes: Partial<SessionState>): void {
    this.state = { ...this.state, ...changes };
    this.listener.onStateChange(this.state);
  }
}
