import { Emitter } from '../Emitter';
import type { CommandExecutor } from './CommandExecutor';
import { createReadExecutor, type RunRead } from './createReadExecutor';
import { createServerChangedError } from './serverProfile';
import type { SessionState } from './SessionState';

export interface Job {
  /**
   * For reads only, on the job sockets. A read waits while the job is paused,
   * and is sent again if a pause interrupted it. It rejects once the server has
   * restarted or been replaced, since a cursor does not survive that.
   */
  reader: CommandExecutor;
  /** Await it before each batch of writes. Resolves at once unless the job is paused, and when its signal aborts. */
  waitUntilReady: () => Promise<void>;
}

interface JobRunnerOptions {
  executor: CommandExecutor;
  getState: () => SessionState;
  /** Returns the function that releases the screen. */
  keepAwake?: () => () => void;
}

/**
 * Keeps the screen awake during jobs, and pauses them between batches from when
 * the app leaves the foreground until it is back and its link is checked. It
 * uses no timer, since Android runs none in the background.
 */
export class JobRunner {
  private readonly resumed = new Emitter();
  private phase: 'running' | 'background' | 'checking' | 'checked' = 'running';
  private pauseCount = 0;
  private jobCount = 0;

  constructor(private readonly options: JobRunnerOptions) {}

  async run<Result>(
    signal: AbortSignal | undefined,
    task: (job: Job) => Promise<Result>,
  ): Promise<Result> {
    const releaseScreen = this.options.keepAwake?.();
    this.jobCount++;
    try {
      return await task({
        reader: this.createReader(signal),
        waitUntilReady: () => this.waitUntilReady(signal),
      });
    } finally {
      this.jobCount--;
      releaseScreen?.();
    }
  }

  pause(): void {
    this.phase = 'background';
    this.pauseCount++;
  }

  /** `checkLink` settles once every socket that the system closed has been noticed. */
  async resume(checkLink: () => Promise<unknown>): Promise<void> {
    const { pauseCount } = this;
    this.phase = 'checking';
    if (this.jobCount > 0) await checkLink().catch(() => undefined);
    if (pauseCount !== this.pauseCount) return;
    this.phase = 'checked';
    this.handleStateChange();
  }

  /** Paused jobs go on after a reconnect, and fail by themselves if there is none. */
  handleStateChange(): void {
    const { status } = this.options.getState();
    const hasSettled = this.phase === 'checked' && status !== 'connecting';
    if (!hasSettled && status !== 'idle') return;
    this.phase = 'running';
    this.resumed.emit();
  }

  private get isPaused(): boolean {
    return this.phase !== 'running';
  }

  private async waitUntilReady(signal?: AbortSignal): Promise<void> {
    if (!this.isPaused || signal?.aborted) return;
    await new Promise<void>((resolve) => {
      const endWait = () => {
        unsubscribe();
        signal?.removeEventListener('abort', endWait);
        resolve();
      };
      const unsubscribe = this.resumed.subscribe(endWait);
      signal?.addEventListener('abort', endWait);
    });
  }

  private createReader(signal?: AbortSignal): CommandExecutor {
    const { executor, getState } = this.options;
    const { connectCount, profile } = getState();
    const isSameServer = (state: SessionState) =>
      state.connectCount === connectCount ||
      (profile?.runId !== undefined && state.profile?.runId === profile.runId);

    const runRead: RunRead = async (read) => {
      if (this.isPaused) await this.waitUntilReady(signal);
      if (!isSameServer(getState())) throw createServerChangedError();
      const { pauseCount } = this;
      try {
        return await read();
      } catch (error) {
        if (pauseCount === this.pauseCount) throw error;
        return runRead(read);
      }
    };
    return createReadExecutor(executor, runRead);
  }
}
