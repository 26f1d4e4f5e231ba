import { asBytes } from '../../../src/lib/bytes/byteString';
import { formatFeed } from '../../../src/lib/pubsub/feedText';
import {
  type FeedMessage,
  MAX_FEED_BYTES,
} from '../../../src/lib/pubsub/MessageBuffer';
import {
  EMPTY_FEED,
  FEED_UPDATE_INTERVAL_MS,
  MAX_PAYLOAD_BYTES,
  MessageFeed,
} from '../../../src/lib/pubsub/MessageFeed';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFeed(maxItemCount: number) {
  const feed = new MessageFeed(() => maxItemCount);
  const observed = { snapshot: EMPTY_FEED, updateCount: 0 };
  feed.updates.subscribe((snapshot) => {
    observed.snapshot = snapshot;
    observed.updateCount++;
  });
  const add = (payload: string) =>
    feed.addMessage({
      channel: asBytes('news'),
      payload: asBytes(payload),
      isSharded: false,
    });
  const receive = (...payloads: string[]) => {
    payloads.forEach(add);
    jest.advanceTimersByTime(FEED_UPDATE_INTERVAL_MS);
  };
  const getPayloads = () =>
    (observed.snapshot.items as FeedMessage[]).map(({ payload }) => payload);
  return { feed, observed, add, receive, getPayloads };
}

function receiveBurst(add: (payload: string) => void, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs++) {
    for (let index = 0; index < 10; index++) add('x');
    jest.advanceTimersByTime(1);
  }
}

test('keeps the newest messages and counts the dropped ones', () => {
  const { observed, receive, getPayloads } = createFeed(3);

  receive('a', 'b');
  receive('c', 'd', 'e', 'f');

  expect(getPayloads()).toEqual(['f', 'e', 'd']);
  expect(observed.snapshot.droppedCount).toBe(3);
});

test('updates at most 10 times a second under 10,000 messages a second', () => {
  const { observed, add } = createFeed(1000);

  receiveBurst(add, 5000);

  expect(observed.updateCount).toBeLessThanOrEqual(50);
  expect(observed.snapshot).toMatchObject({
    messagesPerSecond: 10_000,
    droppedCount: 49_000,
  });
});

test('reports a rate of zero and then stops updating when messages stop', () => {
  const { observed, receive } = createFeed(10);
  receive('a');

  jest.advanceTimersByTime(2000);

  expect(observed.snapshot.messagesPerSecond).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('bounds the visible messages by bytes', () => {
  const { receive, getPayloads } = createFeed(1000);

  for (let round = 0; round < 30; round++)
    receive('x'.repeat(MAX_PAYLOAD_BYTES));

  expect(getPayloads()).toHaveLength(MAX_FEED_BYTES / MAX_PAYLOAD_BYTES - 1);
});

test('bounds the messages that wait during a pause by bytes', () => {
  const { feed, observed, receive } = createFeed(1000);
  feed.setPaused(true);

  receive(...Array<string>(30).fill('x'.repeat(MAX_PAYLOAD_BYTES)));

  expect(observed.snapshot.waitingCount).toBe(
    MAX_FEED_BYTES / MAX_PAYLOAD_BYTES - 1,
  );
});

test('cuts an oversized payload and keeps its true size', () => {
  const { observed, receive, getPayloads } = createFeed(10);

  receive('x'.repeat(MAX_PAYLOAD_BYTES + 5));

  expect(getPayloads()[0]).toHaveLength(MAX_PAYLOAD_BYTES);
  expect(observed.snapshot.items[0]).toMatchObject({
    payloadByteCount: MAX_PAYLOAD_BYTES + 5,
  });
});

test.each(['setPaused', 'setHeld'] as const)(
  '%s holds the feed still and buffers up to the cap',
  (method) => {
    const { feed, receive, getPayloads } = createFeed(2);
    receive('a');

    feed[method](true);
    receive('b', 'c', 'd');
    expect(getPayloads()).toEqual(['a']);

    feed[method](false);
    receive();
    expect(getPayloads()).toEqual(['d', 'c']);
  },
);

test('clears the visible and the waiting messages, and stays paused', () => {
  const { feed, observed, receive } = createFeed(1);
  receive('a', 'b');
  feed.setPaused(true);
  receive('c');

  feed.clear();

  expect(observed.snapshot).toMatchObject({
    items: [],
    waitingCount: 0,
    droppedCount: 0,
    isPaused: true,
  });
});

test.each([
  [' PAID ', 1],
  ['NEWS', 2],
  ['refund', 0],
])('filters by %j in the channel or payload', (query, matchCount) => {
  const { feed, observed, receive } = createFeed(10);
  receive('Paid', 'shipped');

  feed.setFilter(query);

  expect(observed.snapshot.items).toHaveLength(matchCount);
});

test('keeps the matches of a filter during a flood, also when it is narrowed', () => {
  const { feed, add, receive, getPayloads } = createFeed(10);
  feed.setFilter('paid');
  receive('paid 1', 'paid 2');
  receiveBurst(add, 500);

  feed.setFilter('paid 2');

  expect(getPayloads()).toEqual(['paid 2']);
});

test('shows the other messages again once the filter is blank', () => {
  const { feed, receive, getPayloads } = createFeed(10);
  feed.setFilter('paid');
  receive('paid', 'shipped');

  feed.setFilter('');

  expect(getPayloads()).toEqual(['shipped', 'paid']);
});

test('a filter set during a pause leaves the waiting matches waiting', () => {
  const { feed, observed, receive } = createFeed(10);
  feed.setPaused(true);
  receive('paid', 'shipped');

  feed.setFilter('paid');

  expect(observed.snapshot).toMatchObject({ items: [], waitingCount: 1 });
});

test('keeps a gap during a flood, below the messages that followed it', () => {
  const { feed, observed, add } = createFeed(2);
  feed.addGap();

  receiveBurst(add, 500);

  const { items, latestGap } = observed.snapshot;
  expect(items.map(({ kind }) => kind)).toEqual(['message', 'message', 'gap']);
  expect(latestGap).toBe(items[2]);
});

test('exports one line per item, oldest first, with control bytes escaped', () => {
  const { feed, observed, add, receive } = createFeed(10);
  add('two\nlines');
  feed.addGap();
  receive('last');

  const text = formatFeed(observed.snapshot.items, {
    heading: 'Feed',
    gapNote: 'Gap',
  });

  expect(text.replace(/\S+T\d\d:\d\d:\d\d\.\d{3}\S+/g, 'TIME')).toBe(
    '# Feed\nTIME\tnews\t\ttwo\\nlines\n# TIME Gap\nTIME\tnews\t\tlast\n',
  );
});
