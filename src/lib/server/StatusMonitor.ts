import type { Session } from '../connection/Session';
import { type ErrorInfo, isDenial, toErrorInfo } from '../errors';
import {
  appendSample,
  type MetricSample,
  POLL_INTERVAL_MS,
} from './metricHistory';
import { type PollResult, StatusReader } from './StatusReader';

export interface ServerStatus {
  /** The latest poll that a node answered. */
  reading?: PollResult;
  /** Why the latest poll failed. */
  error?: ErrorInfo;
  samples: MetricSample[];
  pollStartedAtMs: number;
}

/** Polls start `POLL_INTERVAL_MS` apart, and a denial ends them. */
export function getStatusPollDelayMs(status?: ServerStatus): number | null {
  if (status === undefined || isDenial(status.error)) return null;
  return status.pollStartedAtMs + POLL_INTERVAL_MS - Date.now();
}

/** Keeps the latest reading of one session's server, and the samples for its charts. */
export class StatusMonitor {
  status: ServerStatus = { samples: [], pollStartedAtMs: 0 };

  private reader?: StatusReader;

  constructor(private readonly session: Session) {
    // A reader remembers members and failures, which a reconnect makes obsolete.
    session.stateChanges.subscribe(() => (this.reader = undefined));
  }

  /** Never rejects. */
  async poll(): Promise<ServerStatus> {
    const pollStartedAtMs = Date.now();
    const result = await this.readNodes();
    this.status = {
      reading: result.error ? this.status.reading : result,
      error: result.error,
      samples: appendSample(this.status.samples, result),
      pollStartedAtMs,
    };
    return this.status;
  }

  private async readNodes(): Promise<PollResult> {
    const { main, state } = this.session;
    this.reader ??= new StatusReader(main, state.profile?.mode === 'cluster');
    try {
      const nodes = await this.reader.read();
      const hasAnswer = nodes.some((node) => node.info);
      const error = hasAnswer ? undefined : nodes[0]?.error;
      return { atMs: Date.now(), nodes, error };
    } catch (error) {
      return { atMs: Date.now(), nodes: [], error: toErrorInfo(error) };
    }
  }
}
