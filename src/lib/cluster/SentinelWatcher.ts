import {
  type Endpoint,
  formatEndpoint,
  isSameEndpoint,
} from '../connection/Connector';
import { LazyClient } from '../connection/LazyClient';
import { AppError } from '../errors';
import { runCommand } from '../resp/CommandRunner';
import type { RespClient } from '../resp/RespClient';
import {
  fetchPrimaryView,
  type PrimaryView,
  type Resolution,
  type SentinelAccess,
} from './sentinel';

const SENTINEL_TIMEOUT_MS = 5000;
const FAILOVER_CHANNELS = [
  '+try-failover',
  '+promoted-slave',
  '+switch-master',
];

/** `unverified` means that no sentinel answered. */
export type PrimaryStatus =
  'current' | 'failingOver' | 'replaced' | 'unverified';

interface Sentinel {
  endpoint: Endpoint;
  client: LazyClient;
  /** Its latest answer. Absent after a failure. */
  view?: PrimaryView;
  /** Only the sentinel that leads a failover announces its start. */
  subscription?: 'pending' | 'active' | 'refused';
}

/**
 * Tells whether a link's server is still the primary. A replaced primary keeps
 * taking writes for seconds, and then discards them.
 */
export class SentinelWatcher {
  /** The sentinel that named the primary comes first. */
  private readonly sentinels: Sentinel[];

  /** `onReplaced` is called when the server turns out not to be the primary. */
  constructor(
    private readonly access: SentinelAccess,
    private readonly resolution: Resolution,
    private readonly onReplaced: (cause: AppError) => void,
  ) {
    const createSentinel = (endpoint: Endpoint, view?: PrimaryView) => ({
      endpoint,
      client: new LazyClient(() => this.openClient(endpoint)),
      view,
    });
    this.sentinels = [
      createSentinel(resolution.sentinel, resolution.view),
      ...access.endpoints
        .filter((endpoint) => !isSameEndpoint(endpoint, resolution.sentinel))
        .map((endpoint) => createSentinel(endpoint)),
    ];
    access.pool.stateErrors.subscribe(({ error }) => {
      if (error.prefix === 'READONLY') onReplaced(error);
    });
  }

  /** True if the server was the primary at the last check, and a failover since would have been announced. */
  get isPrimaryCurrent(): boolean {
    const isSubscribed = this.sentinels.some(
      ({ subscription }) => subscription === 'active',
    );
    return isSubscribed && this.status === 'current';
  }

  /** The sentinel to ask first on a reconnect. */
  listPeers(): Endpoint[] {
    const newest = this.findNewest();
    return newest ? [newest.endpoint] : [];
  }

  /** Asks all sentinels at once, but waits for one that was down only if no other answers. Never rejects. */
  async checkPrimary(): Promise<PrimaryStatus> {
    const requests = this.sentinels.map((sentinel) => ({
      wasUp: sentinel.view !== undefined,
      answer: this.askSentinel(sentinel),
    }));
    const firstAnswer = Promise.any(requests.map(({ answer }) => answer));
    await Promise.allSettled([
      firstAnswer,
      ...requests.filter(({ wasUp }) => wasUp).map(({ answer }) => answer),
    ]);
    return this.status;
  }

  /** By the latest answers, which each announcement of a failover renews. */
  get status(): PrimaryStatus {
    const view = this.findNewest()?.view;
    if (view === undefined) return 'unverified';
    if (!isSameEndpoint(view.endpoint, this.resolution.view.endpoint)) {
      return 'replaced';
    }
    const isFailingOver = this.sentinels.some(
      (other) => other.view?.epoch === view.epoch && other.view.isFailingOver,
    );
    return isFailingOver ? 'failingOver' : 'current';
  }

  /** A sentinel that has not heard of an earlier failover does not count. */
  private findNewest(): Sentinel | undefined {
    const getEpoch = ({ view }: Sentinel) => view?.epoch ?? -1;
    const epoch = Math.max(
      this.resolution.view.epoch,
      ...this.sentinels.map(getEpoch),
    );
    return this.sentinels.find((sentinel) => getEpoch(sentinel) === epoch);
  }

  private async askSentinel(sentinel: Sentinel): Promise<void> {
    try {
      sentinel.view = await fetchPrimaryView(
        sentinel.client,
        this.access.primaryName,
        { timeoutMs: SENTINEL_TIMEOUT_MS },
      );
    } catch (error) {
      sentinel.view = undefined;
      throw error;
    }
    if (this.status === 'replaced') {
      const address = formatEndpoint(this.resolution.view.endpoint);
      this.onReplaced(
        new AppError('cluster.primaryReplaced', `${address} was replaced`),
      );
    } else if (sentinel.subscription === undefined) {
      void this.subscribeToFailovers(sentinel);
    }
  }

  /** A subscription that ends is renewed by the next check. */
  private async subscribeToFailovers(sentinel: Sentinel): Promise<void> {
    sentinel.subscription = 'pending';
    const client = await this.openClient(sentinel.endpoint).catch(
      () => undefined,
    );
    if (client === undefined) {
      sentinel.subscription = undefined;
      return;
    }
    client.pushHandler = (reply) => {
      const isMessage = Array.isArray(reply) && reply[0] === 'message';
      if (isMessage) void this.checkPrimary();
      return isMessage;
    };
    try {
      await Promise.all(
        FAILOVER_CHANNELS.map((name) =>
          runCommand(client, ['SUBSCRIBE', name]),
        ),
      );
    } catch {
      sentinel.subscription = client.isClosed ? undefined : 'refused';
      return client.close();
    }
    sentinel.subscription = 'active';
    client.closed.subscribe(() => (sentinel.subscription = undefined));
  }

  private async openClient(endpoint: Endpoint): Promise<RespClient> {
    const { pool, credentials } = this.access;
    const { client } = await pool.open({
      endpoint,
      credentials,
      dbIndex: 0,
      purpose: 'sentinel',
      probe: () => Promise.resolve(),
    });
    return client;
  }
}
