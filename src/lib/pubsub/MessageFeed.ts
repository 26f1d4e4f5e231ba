import { decodeUtf8 } from '../bytes/byteString';
import { truncateBytes } from '../bytes/escapedText';
import { Emitter } from '../Emitter';
import {
  collectMatches,
  type FeedMessage,
  MessageBuffer,
} from './MessageBuffer';
import type { Publication } from './parsePush';

export const FEED_UPDATE_INTERVAL_MS = 125;
export const MAX_PAYLOAD_BYTES = 1024 * 1024;

const MAX_GAP_COUNT = 20;
const RATE_WINDOW_MS = 1000;

/** Marks where subscribing resumed after an interruption. No message displaces it. */
export interface FeedGap {
  kind: 'gap';
  id: number;
  receivedAt: number;
}

export type FeedItem = FeedMessage | FeedGap;

/** While a filter is set, the items and counts are those of its matches. */
export interface FeedSnapshot {
  /** Newest first. */
  items: readonly FeedItem[];
  /** Messages that arrived while the feed was paused or held. */
  waitingCount: number;
  droppedCount: number;
  messagesPerSecond: number;
  isPaused: boolean;
  latestGap?: FeedGap;
}

export const EMPTY_FEED: FeedSnapshot = {
  items: [],
  waitingCount: 0,
  droppedCount: 0,
  messagesPerSecond: 0,
  isPaused: false,
};

export function countMessages(items: readonly FeedItem[]): number {
  return items.filter((item) => item.kind === 'message').length;
}

/** `searchText` is in lower case. */
function containsText({ channel, payload }: FeedMessage, searchText: string) {
  return [channel, payload].some((bytes) =>
    decodeUtf8(bytes).toLowerCase().includes(searchText),
  );
}

/** Collects messages at any rate, within bounds, and reports them at a fixed interval. */
export class MessageFeed {
  readonly updates = new Emitter<FeedSnapshot>();

  private buffer: MessageBuffer;
  /** Matches have a buffer of their own, so that other messages do not displace them. */
  private filter?: { searchText: string; buffer: MessageBuffer };
  private gaps: readonly FeedGap[] = [];
  private visibleGaps = this.gaps;
  private items = EMPTY_FEED.items;
  private hasWaitingItems = false;
  private isPaused = false;
  private isHeld = false;
  private nextId = 0;
  private unsampledCount = 0;
  private rateSamples: { at: number; count: number }[] = [];
  private timer?: ReturnType<typeof setTimeout>;

  /** `getMaxCount` is read on each use, so a changed setting applies at once. */
  constructor(private readonly getMaxCount: () => number) {
    this.buffer = new MessageBuffer(getMaxCount);
  }

  addMessage({ channel, pattern, isSharded, payload }: Publication): void {
    const message: FeedMessage = {
      kind: 'message',
      id: this.nextId++,
      receivedAt: Date.now(),
      channel,
      pattern,
      isSharded,
      payload: truncateBytes(payload, MAX_PAYLOAD_BYTES),
      payloadByteCount: payload.length,
    };
    const { filter } = this;
    this.buffer.add(message);
    if (filter && containsText(message, filter.searchText)) {
      filter.buffer.add(message);
    }
    this.unsampledCount++;
    this.hasWaitingItems = true;
    this.scheduleUpdate();
  }

  addGap(): void {
    const gap: FeedGap = {
      kind: 'gap',
      id: this.nextId++,
      receivedAt: Date.now(),
    };
    this.gaps = [...this.gaps, gap].slice(-MAX_GAP_COUNT);
    this.hasWaitingItems = true;
    this.scheduleUpdate();
  }

  /** Shows only the messages whose channel or payload contains `query`, ignoring case. A blank one shows all. */
  setFilter(query: string): void {
    const searchText = query.trim().toLowerCase();
    if (searchText === (this.filter?.searchText ?? '')) return;
    const isMatch = (message: FeedMessage) => containsText(message, searchText);
    this.filter = searchText
      ? {
          searchText,
          buffer: collectMatches(this.listBuffers(), isMatch, this.getMaxCount),
        }
      : undefined;
    this.updateItems();
    this.publishSnapshot();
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
    this.buffer = new MessageBuffer(this.getMaxCount);
    if (this.filter) this.filter.buffer = new MessageBuffer(this.getMaxCount);
    this.gaps = this.visibleGaps = [];
    this.isHeld = false;
    this.updateItems();
    this.publishSnapshot();
  }

  /** Reports the present state at once, for a new listener. */
  republishSnapshot(): void {
    this.publishSnapshot();
    this.scheduleUpdate();
  }

  /** Cancels the pending update. The feed stays usable. */
  cancelUpdate(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private get shownBuffer(): MessageBuffer {
    return this.filter?.buffer ?? this.buffer;
  }

  private listBuffers(): MessageBuffer[] {
    return this.filter ? [this.buffer, this.filter.buffer] : [this.buffer];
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

  private updateItems(): void {
    const items: FeedItem[] = this.shownBuffer.visibleMessages.slice();
    for (const gap of this.visibleGaps) {
      const index = items.findIndex(({ id }) => id < gap.id);
      items.splice(index < 0 ? items.length : index, 0, gap);
    }
    // Immer does not walk an array that is already frozen.
    this.items = Object.freeze(items);
  }

  private publishSnapshot(): void {
    if (this.hasWaitingItems && !this.isPaused && !this.isHeld) {
      for (const buffer of this.listBuffers()) buffer.showWaitingMessages();
      this.visibleGaps = this.gaps;
      this.hasWaitingItems = false;
      this.updateItems();
    }
    const { waitingMessages, droppedCount } = this.shownBuffer;
    this.updates.emit({
      items: this.items,
      waitingCount: waitingMessages.size,
      droppedCount,
      messagesPerSecond: this.rateSamples.reduce(
        (sum, { count }) => sum + count,
        0,
      ),
      isPaused: this.isPaused,
      latestGap: this.gaps.at(-1),
    });
  }
}
