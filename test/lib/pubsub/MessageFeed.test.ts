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
  const addPayload = (payload: string) =>
    feed.addMessage({
      channel: asBytes('news'),
      payload: asBytes(payload),
      isSharded: false,
    });
  const receiveMessages = (...payloads: string[]) => {
    payloads.forEach(addPayload);
    jest.advanceTimersByTime(FEED_UPDATE_INTERVAL_MS);
  };
  const getPayloads = () =>
    (observed.snapshot.items as FeedMessage[]).map(({ payload }) => payload);
  return { feed, observed, addPayload, receiveMessages, getPayloads };
}

function receiveBurst(
  addPayload: (payload: string) => void,
  durationMs: number,
) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs++) {
    for (let index = 0; index < 10; index++) addPayload('x');
    jest.advanceTimersByTime(1);
  }
}

test('keeps the newest messages and counts the dropped ones', () => {
  const { observed, receiveMessages, getPayloads } = createFeed(3);

  receiveMessages('a', 'b');
  receiveMessages('c', 'd', 'e', 'f');

  expect(getPayloads()).toEqual(['f', 'e', 'd']);
  expect(observed.snapshot.droppedCount).toBe(3);
});

test('updates at most 10 times a second under 10,000 messages a second', () => {
  const { observed, addPayload } = createFeed(1000);

  receiveBurst(addPayload, 5000);

  expect(observed.updateCount).toBeLessThanOrEqual(50);
  expect(observed.snapshot).toMatchObject({
    messagesPerSecond: 10_000,
    droppedCount: 49_000,
  });
});

test('reports a rate of zero and then stops updating when messages stop', () => {
  const { observed, receiveMessages } = createFeed(10);
  receiveMessages('a');

  jest.advanceTimersByTime(2000);

  expect(observed.snapshot.messagesPerSecond).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('bounds the visible messages by bytes', () => {
  const { receiveMessages, getPayloads } = createFeed(1000);

  for (let round = 0; round < 30; round++)
    receiveMessages('x'.repeat(MAX_PAYLOAD_BYTES));

  expect(getPayloads()).toHaveLength(MAX_FEED_BYTES / MAX_PAYLOAD_BYTES - 1);
});

test('bounds the messages that wait during a pause by bytes', () => {
  const { feed, observed, receiveMessages } = createFeed(1000);
  feed.setPaused(true);

  receiveMessages(...Array<string>(30).fill('x'.repeat(MAX_PAYLOAD_BYTES)));

  expect(observed.snapshot.waitingCount).toBe(
    MAX_FEED_BYTES / MAX_PAYLOAD_BYTES - 1,
  );
});

test('cuts an oversized payload and keeps its true size', () => {
  const { observed, receiveMessages, getPayloads } = createFeed(10);

  receiveMessages('x'.repeat(MAX_PAYLOAD_BYTES + 5));

  expect(getPayloads()[0]).toHaveLength(MAX_PAYLOAD_BYTES);
  expect(observed.snapshot.items[0]).toMatchObject({
    payloadByteCount: MAX_PAYLOAD_BYTES + 5,
  });
});

test.each(['setPaused', 'setHeld'] as const)(
  '%s holds the feed still and buffers up to the cap',
  (method) => {
    const { feed, receiveMessages, getPayloads } = createFeed(2);
    receiveMessages('a');

    feed[method](true);
    receiveMessages('b', 'c', 'd');
    expect(getPayloads()).toEqual(['a']);

    feed[method](false);
    receiveMessages();
    expect(getPayloads()).toEqual(['d', 'c']);
  },
);

test('clears the visible and the waiting messages, and stays paused', () => {
  const { feed, observed, receiveMessages } = createFeed(1);
  receiveMessages('a', 'b');
  feed.setPaused(true);
  receiveMessages('c');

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
  const { feed, observed, receiveMessages } = createFeed(10);
  receiveMessages('Paid', 'shipped');

  feed.setFilter(query);

  expect(observed.snapshot.items).toHaveLength(matchCount);
});

test('keeps the matches of a filter during a flood, also when it is narrowed', () => {
  const { feed, addPayload, receiveMessages, getPayloads } = createFeed(10);
  feed.setFilter('paid');
  receiveMessages('paid 1', 'paid 2');
  receiveBurst(addPayload, 500);

  feed.setFilter('paid 2');

  expect(getPayloads()).toEqual(['paid 2']);
});

test('shows the other messages again once the filter is blank', () => {
  const { feed, receiveMessages, getPayloads } = createFeed(10);
  feed.setFilter('paid');
  receiveMessages('paid', 'shipped');

  feed.setFilter('');

  expect(getPayloads()).toEqual(['shipped', 'paid']);
});

test('a filter set during a pause leaves the waiting matches waiting', () => {
  const { feed, observed, receiveMessages } = createFeed(10);
  feed.setPaused(true);
  receiveMessages('paid', 'shipped');

  feed.setFilter('paid');

  expect(observed.snapshot).toMatchObject({ items: [], waitingCount: 1 });
});

test('keeps a gap during a flood, below the messages that followed it', () => {
  const { feed, observed, addPayload } = createFeed(2);
  feed.addGap();

  receiveBurst(addPayload, 500);

  const { items, latestGap } = observed.snapshot;
  expect(items.map(({ kind }) => kind)).toEqual(['message', 'message', 'gap']);
  expect(latestGap).toBe(items[2]);
});

test('exports one line per item, oldest first, with control bytes escaped', () => {
  const { feed, observed, addPayload, receiveMessages } = createFeed(10);
  addPayload('two\nlines');
  feed.addGap();
  receiveMessages('last');

  const text = formatFeed(observed.snapshot.items, {
    heading: 'Feed',
    gapNote: 'Gap',
  });

  expect(text.replace(/\S+T\d\d:\d\d:\d\d\.\d{3}\S+/g, 'TIME')).toBe(
    '# Feed\nTIME\tnews\t\ttwo\\nlines\n# TIME Gap\nTIME\tnews\t\tlast\n',
  );
});
