import { type Endpoint, formatEndpoint } from '../connection/Connector';
import { LazyClient } from '../connection/LazyClient';
import { RETRY_DELAYS_MS } from '../connection/LinkManager';
import type { Session } from '../connection/Session';
import { Emitter } from '../Emitter';
import { type ErrorInfo, hasErrorCode, toErrorInfo } from '../errors';
import { runCommand } from '../resp/CommandRunner';
import type { RespReply } from '../resp/reply';
import {
  isSubscribeReply,
  parsePublication,
  parseShardUnsubscribe,
  type Publication,
} from './parsePush';
import { getRoutingKey, isSameTarget, type Subscription } from './subscription';

const COMMANDS = {
  channel: { subscribe: 'SUBSCRIBE', unsubscribe: 'UNSUBSCRIBE' },
  pattern: { subscribe: 'PSUBSCRIBE', unsubscribe: 'PUNSUBSCRIBE' },
  shard: { subscribe: 'SSUBSCRIBE', unsubscribe: 'SUNSUBSCRIBE' },
};

export interface SubscriptionState {
  subscription: Subscription;
  /** `waiting` is retried automatically, and `refused` only by `retry` or a reconnect. */
  status: 'subscribing' | 'active' | 'waiting' | 'refused';
  error?: ErrorInfo;
}

interface Entry extends SubscriptionState {
  /** The socket that the subscribe command was given to. */
  socket?: LazyClient;
}

function isRefusal(error: unknown): boolean {
  return hasErrorCode(
    error,
    'connection.denied',
    'connection.unsupported',
    'connection.wrongPassword',
    'connection.passwordRequired',
  );
}

/** Keeps subscriptions alive on dedicated sockets for as long as `session` lasts. */
export class Subscriber {
  readonly publications = new Emitter<Publication>();
  /** Fires when subscribing resumes after an interruption, during which messages were missed. */
  readonly resumed = new Emitter();
  readonly stateChanges = new Emitter<SubscriptionState[]>();

  private readonly entries = new Set<Entry>();
  private readonly sockets = new Map<string, LazyClient>();
  private wasInterrupted = false;
  private retryCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly session: Session) {
    session.stateChanges.subscribe(({ status }) => {
      this.cancelRetry();
      if (status === 'connected') this.retry();
    });
  }

  get states(): SubscriptionState[] {
    return [...this.entries].map(({ socket: _socket, ...state }) => state);
  }

  /** Resolves after the first attempt, whether or not it succeeded. */
  add(subscription: Subscription): Promise<void> {
    const entry: Entry = { subscription, status: 'subscribing' };
    this.entries.add(entry);
    return this.subscribeEntry(entry);
  }

  /** Adds the subscriptions that an earlier session ran. They start when this one connects. */
  inheritSubscriptions(subscriptions: readonly Subscription[]): void {
    for (const subscription of subscriptions) {
      this.entries.add({ subscription, status: 'waiting' });
    }
    this.wasInterrupted = subscriptions.length > 0;
    this.stateChanges.emit(this.states);
  }

  remove(subscriptionId: string): void {
    for (const entry of this.entries) {
      const { id, kind, name } = entry.subscription;
      if (id !== subscriptionId) continue;
      this.entries.delete(entry);
      // A socket that fails has dropped the subscription as well.
      entry.socket
        ?.runBatch([[COMMANDS[kind].unsubscribe, name]])
        .catch(() => undefined);
    }
    this.stateChanges.emit(this.states);
  }

  retry(): void {
    this.retryCount = 0;
    this.resubscribeEntries(['waiting', 'refused']);
  }

  private resubscribeEntries(statuses: Entry['status'][]): void {
    for (const entry of this.entries) {
      if (statuses.includes(entry.status)) void this.subscribeEntry(entry);
    }
  }

  private async subscribeEntry(entry: Entry): Promise<void> {
    const { main } = this.session;
    const { kind, name } = entry.subscription;
    const routingKey = getRoutingKey(entry.subscription);
    const hasFailed = entry.error !== undefined;
    this.updateEntry(entry, { status: 'subscribing' });
    try {
      // A keyed command makes the executor notice a failover or a moved slot.
      if (hasFailed) {
        await main.forKey(routingKey).runBatch([['EXISTS', routingKey]]);
      }
      if (!this.entries.has(entry)) return;
      entry.socket = this.getSocket(main.locateKey(routingKey));
      await runCommand(entry.socket, [COMMANDS[kind].subscribe, name]);
    } catch (error) {
      const status = isRefusal(error) ? 'refused' : 'waiting';
      this.suspendEntry(entry, { status, error: toErrorInfo(error) });
      return;
    }
    this.updateEntry(entry, { status: 'active', error: undefined });
  }

  private getSocket(endpoint: Endpoint): LazyClient {
    const address = formatEndpoint(endpoint);
    const existingSocket = this.sockets.get(address);
    if (existingSocket) return existingSocket;
    const socket: LazyClient = new LazyClient(async () => {
      const client = await this.session.openClient({
        endpoint,
        purpose: 'pubsub',
      });
      client.pushHandler = (reply) => this.handlePush(reply);
      client.closed.subscribe(() =>
        this.interruptEntries((entry) => entry.socket === socket),
      );
      return client;
    });
    this.sockets.set(address, socket);
    return socket;
  }

  private handlePush(reply: RespReply): boolean {
    const publication = parsePublication(reply);
    if (publication) {
      this.publications.emit(publication);
      return true;
    }
    // Once the command's promise resolves, later messages of the same chunk have been emitted.
    if (this.wasInterrupted && isSubscribeReply(reply)) {
      this.wasInterrupted = false;
      this.resumed.emit();
    }
    const name = parseShardUnsubscribe(reply);
    return (
      name !== undefined &&
      this.interruptEntries(({ subscription }) =>
        isSameTarget(subscription, { kind: 'shard', name }),
      )
    );
  }

  /** Suspends the active entries that match `isAffected`. Returns true if there were any. */
  private interruptEntries(isAffected: (entry: Entry) => boolean): boolean {
    const affectedEntries = [...this.entries].filter(
      (entry) => entry.status === 'active' && isAffected(entry),
    );
    for (const entry of affectedEntries) {
      this.wasInterrupted = true;
      this.retryCount = 0;
      this.suspendEntry(entry, { status: 'waiting' });
    }
    return affectedEntries.length > 0;
  }

  private suspendEntry(entry: Entry, changes: Partial<Entry>): void {
    this.updateEntry(entry, { ...changes, socket: undefined });
    const isConnected = this.session.state.status === 'connected';
    if (entry.status !== 'waiting' || !isConnected || this.retryTimer) return;
    const delayIndex = Math.min(this.retryCount++, RETRY_DELAYS_MS.length - 1);
    this.retryTimer = setTimeout(() => {
      this.cancelRetry();
      this.resubscribeEntries(['waiting']);
    }, RETRY_DELAYS_MS[delayIndex]);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private updateEntry(entry: Entry, changes: Partial<Entry>): void {
    Object.assign(entry, changes);
    this.stateChanges.emit(this.states);
  }
}
