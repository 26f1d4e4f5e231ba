import type { QueueId } from './layout';

/** A trend compares with the oldest reading of this period, or else with the previous one. */
const WINDOW_MS = 60_000;
/** An older reading says nothing about the present. */
const MAX_SPAN_MS = 5 * 60_000;
const MIN_SPAN_MS = 1000;

export interface BacklogTrend {
  /** Positive if the backlog has grown. */
  change: number;
  spanMs: number;
}

interface Reading {
  backlogCount: number;
  readAt: number;
}

/** The recent backlog sizes of a session's queues. */
export class BacklogHistory {
  private readonly readingsByQueue = new Map<QueueId, Reading[]>();

  addReading(
    queue: QueueId,
    backlogCount: number,
    readAt: number,
  ): BacklogTrend | undefined {
    const earlier = (this.readingsByQueue.get(queue) ?? []).filter(
      (reading, index, { length }) =>
        readAt - reading.readAt <=
        (index === length - 1 ? MAX_SPAN_MS : WINDOW_MS),
    );
    this.readingsByQueue.set(queue, [...earlier, { backlogCount, readAt }]);
    const [oldest] = earlier;
    if (!oldest || readAt - oldest.readAt < MIN_SPAN_MS) return undefined;
    return {
      change: backlogCount - oldest.backlogCount,
      spanMs: readAt - oldest.readAt,
    };
  }
}
