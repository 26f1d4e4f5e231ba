import { truncateBytes } from '../bytes/escapedText';
import { Emitter } from '../Emitter';
import { Queue } from '../Queue';
import type { Publication } from './parsePush';

export const FEED_UPDATE_INTERVAL_MS = 125;
/** Applies to the visible messages, and again to those that wait during a pause. */
export const MAX_FEED_BYTES = 8 * 1024 * 1024;
export const MAX_PAYLOAD_BYTES = 1024 * 1024;

const RATE_WINDOW_MS = 1000;

export interface FeedMessage extends Publication {
  kind: 'message';
  id: number;
  /** Milliseconds since the epoch. */
  receivedAt: number;
  /** The payload's size before it was cut to MAX_PAYLOAD_BYTES. */
  payloadByteCount: number;
}

/** Marks where subscribing resumed after an interruption. */
export interface FeedGap {
  kind: 'gap';
  id: number;
  receivedAt: number;
}

export type FeedItem = FeedMessage | FeedGap;

export interface FeedSnapshot {
  /** Newest first. */
  items: readonly FeedItem[];
  /** Messages that arrived while the feed was paused or held. */
  waitingCount: number;
  droppedCount: number;
  messagesPerSecond: number;
  isPaused: boolean;
}

export const EMPTY_FEED: FeedSnapshot = {
  items: [],
  waitingCount: 0,
  droppedCount: 0,
  messagesPerSecond: 0,
  isPaused: false,
};

function getByteCount(item: FeedItem): number {
  if (item.kind === 'gap') return 0;
  return (
    item.channel.length + (item.pattern?.length ?? 0) + item.payload.length
  );
}

export function countMessages(items: readonly FeedItem[]): number {
  return items.filter((item) => item.kind === 'message').length;
}

/** Collects messages at any rate, within bounds, and reports them at a fixed interval. */
export class MessageFeed {
  readonly updates = new Emitter<FeedSnapshot>();

  private snapshot = EMPTY_FEED;
  private waitingItems = new Queue<FeedItem>();
  private waitingByteCount = 0;
  private waitingCount = 0;
  private droppedCount = 0;
  private isPaused = false;
  private isHeld = false;
  private nextId = 0;
  private unsampledCount = 0;
  private rateSamples: { at: number; count: number }[] = [];
  private timer?: ReturnType<typeof setTimeout>;

  /** `getMaxItemCount` is read on each use, so a changed setting applies at once. */
  constructor(private readonly getMaxItemCount: () => number) {}

  addMessage({ channel, pattern, isSharded, payload }: Publication): void {
    this.unsampledCount++;
    this.waitingCount++;
    this.enqueue({
      kind: 'message',
      id: this.nextId++,
      receivedAt: Date.now(),
      channel,
      pattern,
      isSharded,
      payload: truncateBytes(payload, MAX_PAYLOAD_BYTES),
      payloadByteCount: payload.length,
    });
  }

  addGap(): void {
    this.enqueue({ kind: 'gap', id: this.nextId++, receivedAt: Date.now() });
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.publishSnapshot();
  }

  /** Like a pause, for while the user has scrolled away from the newest message. */
  setHeld(isHeld: boolean): void {
    this.isHeld = isHeld;
    if (!isHeld) this.scheduleUpdate();
  }

  clear(): void {
    this.takeWaitingItems();
    this.droppedCount = 0;
    this.isHeld = false;
    this.publishSnapshot([]);
  }

  /** Reports the present state at once, for a new listener. */
  refresh(): void {
    this.publishSnapshot();
    this.scheduleUpdate();
  }

  /** Cancels the pending update. The feed stays usable. */
  close(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private enqueue(item: FeedItem): void {
    const maxItemCount = this.getMaxItemCount();
    this.waitingItems.add(item);
    this.waitingByteCount += getByteCount(item);
    while (
      this.waitingItems.size > maxItemCount ||
      this.waitingByteCount > MAX_FEED_BYTES
    ) {
      const oldest = this.waitingItems.remove();
      if (oldest?.kind !== 'message') continue;
      this.waitingByteCount -= getByteCount(oldest);
      this.waitingCount--;
      this.droppedCount++;
    }
    this.scheduleUpdate();
  }

  private scheduleUpdate(): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.sampleRate();
      this.publishSnapshot();
      // The rate has to fall to zero after the last message.
      if (this.rateSamples.length > 0) this.scheduleUpdate();
    }, FEED_UPDATE_INTERVAL_MS);
  }

  private sampleRate(): void {
    const now = Date.now();
    this.rateSamples = [
      ...this.rateSamples,
      { at: now, count: this.unsampledCount },
    ].filter(({ at, count }) => count > 0 && now - at < RATE_WINDOW_MS);
    this.unsampledCount = 0;
  }

  /** Returns them newest first. */
  private takeWaitingItems(): FeedItem[] {
    const items: FeedItem[] = [];
    for (let item; (item = this.waitingItems.remove());) items.push(item);
    this.waitingByteCount = 0;
    this.waitingCount = 0;
    return items.reverse();
  }

  private mergeWaitingItems(visibleItems: readonly FeedItem[]) {
    const items = this.takeWaitingItems().concat(visibleItems);
    const maxItemCount = this.getMaxItemCount();
    let byteCount = 0;
    const overflowIndex = items.findIndex((item, index) => {
      byteCount += getByteCount(item);
      return index >= maxItemCount || byteCount > MAX_FEED_BYTES;
    });
    if (overflowIndex !== -1) {
      this.droppedCount += countMessages(items.splice(overflowIndex));
    }
    return items;
  }

  private publishSnapshot(visibleItems = this.snapshot.items): void {
    const canAdvance =
      !this.isPaused && !this.isHeld && this.waitingItems.size > 0;
    const items = canAdvance
      ? this.mergeWaitingItems(visibleItems)
      : visibleItems;
    this.snapshot = {
      // Immer does not walk an array that is already frozen.
      items: Object.freeze(items),
      waitingCount: this.waitingCount,
      droppedCount: this.droppedCount,
      messagesPerSecond: this.rateSamples.reduce(
        (sum, { count }) => sum + count,
        0,
      ),
      isPaused: this.isPaused,
    };
    this.updates.emit(this.snapshot);
  }
}
