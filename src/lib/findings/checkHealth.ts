import { type ErrorCode, type ErrorInfo, isDenial } from '../errors';
import { resolveWithin } from '../resolveWithin';
import type { Metrics } from '../server/metrics';
import type { ServerStatus } from '../server/ServerStatus';
import type { StatusMonitor } from '../server/StatusMonitor';
import { summarizeNodes } from '../server/summarizeNodes';
import { type Finding, needsAttention } from './Finding';

/** Long enough for a rate, and for every replica to acknowledge once. */
const SECOND_READING_DELAY_MS = 1500;
/** Longer than the wait for one node of a cluster. */
const READING_TIMEOUT_MS = 8000;

/** The app lacks what it needs to connect, which says nothing about the server. */
const SETUP_ERROR_CODES: ErrorCode[] = [
  'connection.secretMissing',
  'connection.secretUnreadable',
  'transport.unknownHostKey',
  'transport.localNetworkDenied',
];

export type HealthCheck =
  | { state: 'failed' | 'unknown'; error: ErrorInfo }
  | {
      state: 'healthy' | 'unhealthy';
      /** The most severe first. A healthy server can have notices. */
      findings: Finding[];
      metrics: Metrics;
      nodeCount: number;
    };

export const INTERRUPTED_CHECK: HealthCheck = {
  state: 'unknown',
  error: { code: 'transport.cancelled' },
};

export function isUnhealthyOrFailed(check?: HealthCheck | null): boolean {
  return check?.state === 'failed' || check?.state === 'unhealthy';
}

export function createFailedCheck(error: ErrorInfo): HealthCheck {
  const isUnknown = isDenial(error) || SETUP_ERROR_CODES.includes(error.code);
  return { state: isUnknown ? 'unknown' : 'failed', error };
}

function toHealthCheck({
  reading,
  error,
  findings,
}: ServerStatus): HealthCheck {
  if (error) return createFailedCheck(error);
  const nodes = reading?.nodes ?? [];
  const { metrics } = summarizeNodes(nodes);
  const isHealthy = !findings.some(needsAttention);
  // An INFO that lacks even this figure is no evidence of health.
  if (isHealthy && metrics.usedMemoryBytes === undefined) {
    return createFailedCheck({ code: 'connection.unsupported' });
  }
  const state = isHealthy ? 'healthy' : 'unhealthy';
  return { state, findings, metrics, nodeCount: nodes.length };
}

function takeReading(monitor: StatusMonitor): Promise<HealthCheck> {
  const params = { seconds: READING_TIMEOUT_MS / 1000 };
  return resolveWithin(
    monitor.poll().then(toHealthCheck),
    READING_TIMEOUT_MS,
    () => createFailedCheck({ code: 'connection.replyTimeout', params }),
  );
}

/** Reports what one reading shows, and then what the rates up to a second one add. */
export async function checkHealth(
  monitor: StatusMonitor,
  onResult: (check: HealthCheck) => void,
): Promise<void> {
  const first = await takeReading(monitor);
  // The check may use the active session, which the user can leave meanwhile.
  onResult(monitor.isClosed ? INTERRUPTED_CHECK : first);
  if ('error' in first) return;
  await new Promise<void>((resolve) => {
    setTimeout(resolve, SECOND_READING_DELAY_MS);
  });
  const second = await takeReading(monitor);
  if (!monitor.isClosed) onResult(second);
}
