import { asBytes } from '../../../src/lib/bytes/byteString';
import { createKeySource } from '../../../src/lib/keys/ValueReader';
import { compareSamples } from '../../../src/lib/watch/compareSamples';
import { fetchKeySample } from '../../../src/lib/watch/KeySample';
import {
  addSample,
  MAX_WATCH_EVENT_COUNT,
} from '../../../src/lib/watch/WatchHistory';
import { openTestSession } from '../../support/openTestSession';
import { setUpJsonServer, setUpServer } from '../../support/setUpServer';

const server = setUpServer();

/** Returns what Watch reports for `writes`. */
async function watchWrites(writes, target = server) {
  const { session } = await openTestSession(target);
  const source = createKeySource(session, asBytes('k'));
  const before = await fetchKeySample(source, undefined);
  await target.runAll(writes);
  return compareSamples(before, await fetchKeySample(source, before.type));
}

const fillKey = (call, count = 3000) =>
  server.run('EVAL', `for i = 1, ${count} do redis.call(${call}) end`, 0);
const createLengthChange = (before, after) => ({
  kind: 'length',
  before,
  after,
});
const createAddition = (name, after) => ({ name, before: undefined, after });
const createRemoval = (name, before) => ({ name, before, after: undefined });

test.each([
  [['SET', 'k', 'a'], ['SET', 'k', 'b'], [{ before: 'a', after: 'b' }]],
  [
    ['HSET', 'k', 'f', 'a', 'g', 'x'],
    ['HSET', 'k', 'f', 'b'],
    [{ name: 'f', before: 'a', after: 'b' }],
  ],
  [
    ['SADD', 'k', 'a', 'b'],
    ['SREM', 'k', 'a'],
    [createLengthChange(2, 1), createRemoval(undefined, 'a')],
  ],
  [
    ['ZADD', 'k', 1, 'a'],
    ['ZINCRBY', 'k', 2, 'a'],
    [{ name: 'a', before: '1', after: '3' }],
  ],
  [
    ['RPUSH', 'k', 'a', 'b'],
    ['LPUSH', 'k', 'new'],
    [createLengthChange(2, 3), createAddition('0', 'new')],
  ],
  [
    ['RPUSH', 'k', 'a', 'b', 'c'],
    ['LSET', 'k', 1, 'new'],
    [{ name: '1', before: 'b', after: 'new' }],
  ],
  [
    ['XADD', 'k', '1-1', 'f', 'a'],
    ['XADD', 'k', '2-1', 'f', 'b'],
    [createLengthChange(1, 2), createAddition('2-1', 'f: b')],
  ],
  [['SET', 'k', 'a'], ['EXPIRE', 'k', 600], [{ kind: 'ttl', beforeMs: null }]],
  [['SET', 'k', 'a', 'EX', 600], ['GET', 'k'], []],
  [['SET', 'k', 'a'], ['DEL', 'k'], [{ kind: 'removed' }]],
  [
    ['DEL', 'k'],
    ['SET', 'k', 'a'],
    [{ kind: 'created' }, { after: 'a' }],
  ],
  [
    ['SADD', 'k', 'a'],
    ['SET', 'k', 'b'],
    [{ kind: 'replaced' }, {}],
  ],
])(
  'after %j, %j is reported as its differences',
  async (seed, write, expected) => {
    await server.run(...seed);

    expect(await watchWrites([write])).toMatchObject(expected);
  },
);

describe('a JSON key', () => {
  const jsonServer = setUpJsonServer();

  test('is reported with both versions', async () => {
    await jsonServer.run('JSON.SET', 'k', '$', '{"a":1}');

    expect(
      await watchWrites([['JSON.SET', 'k', '$', '{"a":2}']], jsonServer),
    ).toMatchObject([{ before: '{"a":1}', after: '{"a":2}' }]);
  });
});

describe('a key larger than a sample', () => {
  test('shows a push to a list, and no removal at the edge of the sample', async () => {
    await fillKey("'RPUSH', 'k', i");

    expect(await watchWrites([['LPUSH', 'k', 'new']])).toMatchObject([
      createLengthChange(3000, 3001),
      createAddition('0', 'new'),
    ]);
  });

  test('shows a pop from a list, and no addition at the edge of the sample', async () => {
    await fillKey("'RPUSH', 'k', i");

    expect(await watchWrites([['LPOP', 'k']])).toMatchObject([
      createLengthChange(3000, 2999),
      createRemoval('0', '1'),
    ]);
  });

  test('shows a new stream entry', async () => {
    await fillKey("'XADD', 'k', i .. '-1', 'f', 'v'");

    expect(
      await watchWrites([['XADD', 'k', '10000-1', 'f', 'new']]),
    ).toMatchObject([
      createLengthChange(3000, 3001),
      createAddition('10000-1', 'f: new'),
    ]);
  });

  test('does not take a member that left the sample for removed', async () => {
    await fillKey("'ZADD', 'k', i, i");

    expect(await watchWrites([['ZADD', 'k', 9999, '1']])).toEqual([]);
  });

  test('names a large member by its start', async () => {
    const differences = await watchWrites([['SADD', 'k', 'x'.repeat(100_000)]]);

    expect(differences.at(-1).after).toMatch(/^x+$/);
  });

  test('makes the server copy one large element a sample', async () => {
    await fillKey("'ZADD', 'k', i, string.rep('x', 2000000) .. i", 5);
    const { session } = await openTestSession(server);

    const { value } = await fetchKeySample(
      createKeySource(session, asBytes('k')),
      'zset',
    );

    expect(value.elements).toHaveLength(1);
  });

  test('is read in less than 1 MB a sample', async () => {
    await fillKey("'HSET', 'k', i, string.rep('x', 20000)", 500);
    await server.run('CONFIG', 'RESETSTAT');

    await watchWrites([['PING']]);

    const stats = await server.run('INFO', 'stats');
    const byteCount = Number(/total_net_output_bytes:(\d+)/.exec(stats)[1]);
    expect(byteCount / 2).toBeLessThan(1024 * 1024);
  });
});

test('the history keeps the latest changes and counts all', () => {
  const samples = Array.from({ length: 301 }, (_, index) => ({
    type: index % 2 ? 'none' : 'module',
  }));

  const { events } = samples.reduce(addSample, { events: [] });

  expect([events.length, events[0].number]).toEqual([
    MAX_WATCH_EVENT_COUNT,
    300,
  ]);
});
