import type { Endpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import { PROGRESS_INTERVAL_MS } from '../createThrottle';
import { expectBytes, StatusReply } from '../resp/reply';
import type { RespClient } from '../resp/RespClient';
import { type ClientEntry, parseClientLine } from '../server/clients';
import {
  CallCollector,
  type CapturedCall,
  type DatabaseKey,
} from './CallCollector';
import { CaptureGuard, type GuardAlarm } from './CaptureGuard';
import { expectAvailable } from './expectAvailable';

/** How long the calls that are still on their way at the end may take to arrive. */
const DRAIN_TIMEOUT_MS = 3000;

export interface CaptureProgress {
  callCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export interface CaptureOptions {
  endpoint: Endpoint;
  durationMs: number;
  key?: DatabaseKey;
  /** Ends the capture, and keeps the calls so far. */
  signal: AbortSignal;
  onProgress?: (progress: CaptureProgress) => void;
}

export interface Capture<CallType = CapturedCall> {
  calls: CallType[];
  durationMs: number;
  /** `full`: the limit of calls was reached. `closed`: the socket closed early. */
  outcome: 'finished' | 'stopped' | 'full' | 'closed' | GuardAlarm;
}

async function identifyClient(client: RespClient): Promise<ClientEntry> {
  const [reply] = await client.runBatch([['CLIENT', 'INFO']]);
  const line = expectBytes(expectAvailable(reply, 'CLIENT INFO'));
  return parseClientLine(line.trim());
}

/** Opens the three sockets of a capture, and closes them again unless it is safe to start. */
async function prepareCapture(
  session: Session,
  { endpoint, durationMs, key, signal }: CaptureOptions,
) {
  const openClient = () =>
    session.openClient({ endpoint, purpose: 'record', canPing: () => false });
  const openings = [openClient(), openClient(), openClient()] as const;
  const closeClients = () => {
    for (const opening of openings) {
      opening.then((client) => client.close()).catch(() => undefined);
    }
  };
  try {
    const [client, watchClient, deadlineClient] = await Promise.all(openings);
    const [target, deadlineEntry] = await Promise.all([
      identifyClient(client),
      identifyClient(deadlineClient),
    ]);
    const guard = new CaptureGuard({
      watchClient,
      deadlineClient,
      target,
      durationMs,
      roundTripMs: session.state.roundTripMs ?? 0,
    });
    await guard.checkPreconditions();
    if (!signal.aborted) {
      const collector = new CallCollector([deadlineEntry.address], key);
      return { client, guard, collector };
    }
  } catch (error) {
    closeClients();
    throw error;
  }
  closeClients();
  return undefined;
}

/**
 * Runs MONITOR on a socket of its own. Rejects, before it sends MONITOR, if the
 * capture could harm the server. An abort ends it without a timer, since
 * Android runs none in the background.
 */
export async function captureCalls(
  session: Session,
  options: CaptureOptions,
): Promise<Capture> {
  const { durationMs, signal, onProgress } = options;
  const parts = await prepareCapture(session, options);
  if (!parts) return { calls: [], durationMs: 0, outcome: 'stopped' };
  const { client, guard, collector } = parts;
  const { calls } = collector;
  const startMs = Date.now();
  let isOver = false;
  const getElapsedMs = () =>
    isOver ? durationMs : Math.min(durationMs, Date.now() - startMs);

  return new Promise((resolve, reject) => {
    const releaseCapture = () => {
      timers.forEach(clearTimeout);
      clearInterval(progressTimer);
      signal.removeEventListener('abort', stopCapture);
      guard.stop();
      client.close();
    };
    const finishCapture = (outcome: Capture['outcome']) => {
      // The calls of the last moments were not read, so the elapsed time would understate the rate.
      const isTruncated = outcome === 'full' || outcome === 'overflow';
      const coveredMs = isTruncated ? collector.spanMs : getElapsedMs();
      resolve({ calls, durationMs: coveredMs, outcome });
      releaseCapture();
    };
    const failCapture = (error: Error) => {
      reject(error);
      releaseCapture();
    };
    const stopCapture = () => finishCapture('stopped');
    const timers = [
      setTimeout(() => {
        isOver = true;
        if (guard.isBehind) return finishCapture('overflow');
        // The server closes the socket behind the last call that it has sent.
        guard.stop();
      }, durationMs),
      setTimeout(
        () => finishCapture('overflow'),
        durationMs + DRAIN_TIMEOUT_MS,
      ),
    ];
    const progressTimer = setInterval(() => {
      const fraction = getElapsedMs() / durationMs;
      onProgress?.({ callCount: calls.length, fraction });
    }, PROGRESS_INTERVAL_MS);

    signal.addEventListener('abort', stopCapture);
    client.closed.subscribe(() =>
      finishCapture(getElapsedMs() < durationMs ? 'closed' : 'finished'),
    );
    client.pushHandler = (reply) => {
      const isCall =
        reply instanceof StatusReply && collector.addLine(reply.bytes);
      if (collector.isFull) finishCapture('full');
      return isCall;
    };
    guard.start(finishCapture);
    client
      .runBatch([['MONITOR']])
      .then(([reply]) => expectAvailable(reply, 'MONITOR'))
      .catch(failCapture);
  });
}
