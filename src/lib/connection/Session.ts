import type { Change } from '../changes/Change';
import type { SentinelWatcher } from '../cluster/SentinelWatcher';
import { createId } from '../createId';
import { Emitter } from '../Emitter';
import type { KeyChange } from '../keys/KeyChange';
import { createNotConnectedError, type RespClient } from '../resp/RespClient';
import { OwnLookups } from '../scan/OwnLookups';
import type { CommandExecutor } from './CommandExecutor';
import type { Connection } from './Connection';
import { type ConnectionSecrets, readSecrets } from './connectionSecrets';
import { createReadExecutor } from './createReadExecutor';
import { createSessionExecutor } from './createSessionExecutor';
import { getFirstPrimary } from './getFirstPrimary';
import { type Job, JobRunner } from './JobRunner';
import { LinkManager } from './LinkManager';
import type { Link } from './openLink';
import type { ClientOptions } from './Routing';
import { MemoryUsageAccess } from './MemoryUsageAccess';
import { ScriptAccess } from './ScriptAccess';
import type { ServerCondition } from './serverCondition';
import type { SessionOptions } from './SessionOptions';
import type { SessionState } from './SessionState';
import type { WriteContext } from './writePolicy';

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
  /** Fires with the status `connected` once for each connect. */
  readonly stateChanges = new Emitter<SessionState>();
  /** Apart from `stateChanges`, since a condition ends no socket. */
  readonly conditionChanges = new Emitter<ServerCondition | undefined>();
  readonly keyChanges = new Emitter<KeyChange>();
  readonly ownLookups = new OwnLookups();
  readonly scripts = new ScriptAccess(() => this.condition);
  readonly memoryUsage = new MemoryUsageAccess();
  /** Fires when a write sends its first request, and again with its outcome. */
  readonly writes = new Emitter<Change>();

  private readonly linkManager: LinkManager;
  private readonly jobRunner: JobRunner;

  constructor(private readonly options: SessionOptions) {
    this.connectionId = options.getConnection().id;
    this.dbIndex = options.dbIndex;
    this.linkManager = new LinkManager(options, {
      onStateChange: (state) => {
        this.stateChanges.emit(state);
        this.jobRunner.handleStateChange();
      },
      onConditionChange: (condition) => this.conditionChanges.emit(condition),
      onRecovery: () => this.keyChanges.emit({ kind: 'unknown' }),
    });
    this.jobRunner = new JobRunner({
      executor: this.jobs,
      getState: () => this.state,
      keepAwake: options.keepAwake,
    });
  }

  get state(): SessionState {
    return this.linkManager.state;
  }

  /** From the latest connect, so false before the first. */
  get isCluster(): boolean {
    return this.state.profile?.mode === 'cluster';
  }

  /** What limits the connected server, if anything does. */
  get condition(): ServerCondition | undefined {
    return this.linkManager.condition;
  }

  get connection(): Connection {
    return this.options.getConnection();
  }

  get writeContext(): WriteContext {
    return {
      connection: this.connection,
      readOnlyConfirm: this.options.getReadOnlyConfirm(),
      isOnline: this.linkManager.isOnline,
      isConnected: this.state.status === 'connected',
    };
  }

  /** Absent without Sentinel, and while disconnected. */
  get sentinels(): SentinelWatcher | undefined {
    return this.linkManager.link?.sentinels;
  }

  async confirmUnverifiedPrimary(): Promise<boolean> {
    return this.options.confirmUnverifiedPrimary?.() ?? false;
  }

  /** `clientName` is the name in CLIENT LIST. */
  isOwnClient(clientName: string): boolean {
    return clientName.startsWith(this.linkManager.clientNamePrefix);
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
    await this.linkManager.link?.routing.refresh();
  }

  readSecrets(): Promise<ConnectionSecrets> {
    return readSecrets(this.connection, this.options.secretStore);
  }

  /** Makes one attempt, also while offline. Resolves when it has succeeded or failed. */
  connect(): Promise<void> {
    return this.linkManager.connect();
  }

  /** Opens a socket for the caller's sole use. It closes when the session drops or closes. */
  async openClient(options?: ClientOptions): Promise<RespClient> {
    return this.getLink().routing.openClient(options);
  }

  setOnline(isOnline: boolean): void {
    this.linkManager.setOnline(isOnline);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.linkManager.isForeground) return;
    if (!isForeground) {
      this.linkManager.enterBackground();
      return this.jobRunner.pause();
    }
    const linkCheck = this.linkManager.enterForeground();
    void this.jobRunner.resume(async () => {
      await linkCheck;
      // This waits for a main socket that is being replaced.
      await getFirstPrimary(this.main).runBatch([]);
    });
  }

  close(): void {
    this.linkManager.close();
  }

  private getLink(): Link {
    const { link } = this.linkManager;
    if (link === undefined) throw createNotConnectedError();
    return link;
  }
}
