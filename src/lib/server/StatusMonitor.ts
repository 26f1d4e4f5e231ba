import type { Session } from '../connection/Session';
import { isDenial, toErrorInfo } from '../errors';
import { POLL_INTERVAL_MS } from './metricHistory';
import { advanceStatus, createStatus, type ServerStatus } from './ServerStatus';
import { type PollResult, StatusReader } from './StatusReader';

/** Holds the status of one connection, across its sessions. */
export interface StatusHistory {
  status: ServerStatus;
}

export function createStatusHistory(): StatusHistory {
  return { status: createStatus() };
}

export interface PolledStatus extends ServerStatus {
  pollStartedAtMs: number;
}

/** Polls start `POLL_INTERVAL_MS` apart, and a denial ends them. */
export function getStatusPollDelayMs(status?: PolledStatus): number | null {
  if (status === undefined || isDenial(status.error)) return null;
  return status.pollStartedAtMs + POLL_INTERVAL_MS - Date.now();
}

/** Reads one session's server into the history of its connection. */
export class StatusMonitor {
  private reader?: StatusReader;

  constructor(
    private readonly session: Session,
    private readonly history = createStatusHistory(),
  ) {
    // A reader remembers members and failures, which a reconnect makes obsolete.
    session.stateChanges.subscribe(() => (this.reader = undefined));
  }

  get status(): ServerStatus {
    return this.history.status;
  }

  /** The end of the session aborts its read, which says nothing about the server. */
  get isClosed(): boolean {
    return this.session.state.status === 'idle';
  }

  /** Never rejects. */
  async poll(): Promise<PolledStatus> {
    const pollStartedAtMs = Date.now();
    const result = await this.readNodes();
    if (!this.isClosed) {
      this.history.status = advanceStatus(this.status, result);
    }
    return { ...this.status, error: result.error, pollStartedAtMs };
  }

  private async readNodes(): Promise<PollResult> {
    const { isCluster } = this.session;
    // Screens and Check all share each request, so none of them aborts it.
    this.reader ??= new StatusReader(
      this.session.createReader(new AbortController().signal),
      isCluster,
    );
    try {
      const { id: sessionId, ownLookups } = this.session;
      const nodes = (await this.reader.read()).map((node) => ({
        ...node,
        ownLookups: { sessionId, ...ownLookups.get(node.address) },
      }));
      const hasAnswer = nodes.some((node) => node.info);
      const error = hasAnswer ? undefined : nodes[0]?.error;
      return { atMs: Date.now(), isCluster, nodes, error };
    } catch (thrown) {
      const error = toErrorInfo(thrown);
      return { atMs: Date.now(), isCluster, nodes: [], error };
    }
  }
}
