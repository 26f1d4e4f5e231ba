import type { ServerNode } from '../connection/CommandExecutor';
import { type Endpoint, formatEndpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import {
  type ClientEntry,
  fetchClientCount,
  fetchClients,
  MAX_LISTED_CLIENT_COUNT,
} from '../server/clients';
import { ReadingHistory } from '../server/ReadingHistory';

const FIRST_POLL_DELAY_MS = 2000;
const MIN_POLL_DELAY_MS = 5000;
/** Keeps polling near 16 KB a second, whatever the number of clients. */
const POLL_DELAY_MS_PER_CLIENT = 25;

export interface ClientReading {
  atMs: number;
  clients: ClientEntry[];
  /** The time that the rates cover. Undefined without an earlier reading. */
  intervalMs?: number;
}

export interface ClientListing {
  /** Undefined if the server denies INFO. */
  clientCount?: number;
  /** The list is read only after `allowLargeRead`, so `reading` is an earlier one or absent. */
  isLarge: boolean;
  reading?: ClientReading;
}

/** A client that `baseline` lacks has connected since, so all of its counts are new. */
function addRates(next: ClientReading, baseline: ClientReading): ClientReading {
  const intervalMs = Math.max(1, next.atMs - baseline.atMs);
  const earlierById = new Map(baseline.clients.map((item) => [item.id, item]));
  const getRate = (count?: number, earlierCount = 0) =>
    count === undefined
      ? undefined
      : (Math.max(0, count - earlierCount) * 1000) / intervalMs;
  const clients = next.clients.map((client) => {
    const earlier = earlierById.get(client.id);
    return {
      ...client,
      commandRate: getRate(client.commandCount, earlier?.commandCount),
      inputByteRate: getRate(client.inputByteCount, earlier?.inputByteCount),
      outputByteRate: getRate(client.outputByteCount, earlier?.outputByteCount),
    };
  });
  return { ...next, clients, intervalMs };
}

/** Reads the clients of one node at a time, with their rates since an earlier reading. */
export class ClientMonitor {
  // Client ids start over when the server restarts, which drops the session.
  private readonly history = new ReadingHistory<
    ClientReading & { connectCount: number }
  >((previous, next) => previous.connectCount === next.connectCount);
  private allowedAddress?: string;
  private latest?: { address: string; reading: ClientReading };

  constructor(private readonly session: Session) {}

  /** Lets the next `read` of `endpoint` list more than `MAX_LISTED_CLIENT_COUNT` clients. */
  allowLargeRead(endpoint: Endpoint): void {
    this.allowedAddress = formatEndpoint(endpoint);
  }

  async read(node: ServerNode): Promise<ClientListing> {
    const { session, latest } = this;
    const address = formatEndpoint(node.endpoint);
    const isAllowed = address === this.allowedAddress;
    this.allowedAddress = undefined;
    const clientCount = await fetchClientCount(node);
    const isLarge = (clientCount ?? 0) > MAX_LISTED_CLIENT_COUNT;
    if (isLarge && !isAllowed) {
      const reading = latest?.address === address ? latest.reading : undefined;
      return { clientCount, isLarge, reading };
    }

    const atMs = Date.now();
    const clients = await fetchClients(node, session);
    const next = { atMs, clients, connectCount: session.state.connectCount };
    const baseline = this.history.addReading(address, next);
    const reading = baseline ? addRates(next, baseline) : next;
    this.latest = { address, reading };
    return { clientCount, isLarge, reading };
  }
}

/** A list whose size is large or unknown is not polled. */
export function getClientPollDelayMs({
  clientCount,
  isLarge,
  reading,
}: ClientListing): number | null {
  if (isLarge || clientCount === undefined) return null;
  return reading?.intervalMs === undefined
    ? FIRST_POLL_DELAY_MS
    : Math.max(MIN_POLL_DELAY_MS, clientCount * POLL_DELAY_MS_PER_CLIENT);
}
