import { Queue } from '../Queue';
import type { Publication } from './parsePush';

/** Applies to the visible messages, and again to those that wait. */
export const MAX_FEED_BYTES = 8 * 1024 * 1024;

export interface FeedMessage extends Publication {
  kind: 'message';
  /** Grows in the order of arrival. */
  id: number;
  /** Milliseconds since the epoch. */
  receivedAt: number;
  /** The payload's size before it was cut. */
  payloadByteCount: number;
}

function getByteCount({ channel, pattern, payload }: FeedMessage): number {
  return channel.length + (pattern?.length ?? 0) + payload.length;
}

/** The visible messages and those that wait to be shown, each bounded in count and bytes. */
export class MessageBuffer {
  /** Newest first. */
  visibleMessages: readonly FeedMessage[] = [];
  readonly waitingMessages = new Queue<FeedMessage>();
  droppedCount = 0;

  private waitingByteCount = 0;

  constructor(private readonly getMaxCount: () => number) {}

  add(message: FeedMessage): void {
    const maxCount = this.getMaxCount();
    this.waitingMessages.add(message);
    this.waitingByteCount += getByteCount(message);
    while (
      this.waitingMessages.size > maxCount ||
      this.waitingByteCount > MAX_FEED_BYTES
    ) {
      const oldest = this.waitingMessages.remove();
      this.waitingByteCount -= oldest ? getByteCount(oldest) : 0;
      this.droppedCount++;
    }
  }

  showWaitingMessages(): void {
    const newMessages = this.waitingMessages.toArray().reverse();
    const messages = newMessages.concat(this.visibleMessages);
    this.waitingMessages.clear();
    this.waitingByteCount = 0;

    const maxCount = this.getMaxCount();
    let byteCount = 0;
    const overflowIndex = messages.findIndex((message, index) => {
      byteCount += getByteCount(message);
      return index >= maxCount || byteCount > MAX_FEED_BYTES;
    });
    if (overflowIndex !== -1) {
      this.droppedCount += messages.splice(overflowIndex).length;
    }
    this.visibleMessages = messages;
  }
}

/** Returns a new buffer with the messages of `sources` that pass `isMatch`, each once. */
export function collectMatches(
  sources: readonly MessageBuffer[],
  isMatch: (message: FeedMessage) => boolean,
  getMaxCount: () => number,
): MessageBuffer {
  const buffer = new MessageBuffer(getMaxCount);
  const addMatches = (messages: FeedMessage[]) =>
    [...new Set(messages)]
      .filter(isMatch)
      .sort((first, second) => first.id - second.id)
      .forEach((message) => buffer.add(message));
  addMatches(sources.flatMap((source) => source.visibleMessages));
  buffer.showWaitingMessages();
  addMatches(sources.flatMap((source) => source.waitingMessages.toArray()));
  return buffer;
}
