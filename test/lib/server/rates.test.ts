import { analyzeKeyspace } from '../../../src/lib/analysis/analyzeKeyspace';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { listNodeHistory } from '../../../src/lib/server/metricHistory';
import { createNodeSample } from '../../../src/lib/server/NodeSample';
import { parseInfo } from '../../../src/lib/server/parseInfo';
import {
  findInterval,
  getHitRate,
  sumRates,
} from '../../../src/lib/server/rates';
import { startTestNode, watchServer } from '../../support/watchServer';

function createSample(seconds, fields, ownHitCount = 0) {
  const lines = Object.entries(fields).map((field) => field.join(':'));
  return createNodeSample(parseInfo(lines.join('\n')), seconds * 1000, {
    sessionId: 'session',
    hitCount: ownHitCount,
    missCount: 0,
  });
}

const createLookups = (seconds, hitCount, missCount, ownHitCount = 0) =>
  createSample(
    seconds,
    { keyspace_hits: hitCount, keyspace_misses: missCount },
    ownHitCount,
  );

const getEvictionRate = (history) =>
  sumRates([findInterval(history)], 'evictedKeys');

test('a rate covers the last ten seconds', () => {
  const history = [0, 0, 100, 200].map((count, index) =>
    createSample(index * 5, { evicted_keys: count }),
  );

  expect(getEvictionRate(history)).toBe(20);
});

test.each([
  ['a restart', 2, { run_id: 'b', total_commands_processed: 9 }],
  [
    'a reset of the statistics',
    2,
    { run_id: 'a', total_commands_processed: 1 },
  ],
  ['a long pause', 90, { run_id: 'a', total_commands_processed: 9 }],
])('there is no rate across %s', (_name, seconds, fields) => {
  const history = [
    createSample(0, {
      run_id: 'a',
      total_commands_processed: 5,
      evicted_keys: 0,
    }),
    createSample(seconds, { ...fields, evicted_keys: 50 }),
  ];

  expect(getEvictionRate(history)).toBeUndefined();
});

test('the hit rate of several nodes is weighted by their lookups', () => {
  const histories = [
    [createLookups(0, 1000, 0), createLookups(2, 1090, 0)],
    [createLookups(0, 0, 1000), createLookups(2, 0, 1010)],
  ];

  expect(getHitRate(histories).fraction).toBe(0.9);
});

test('there is no hit rate without a lookup between the readings', () => {
  const history = [createLookups(0, 90, 10), createLookups(2, 90, 10)];

  expect(getHitRate([history])).toBeUndefined();
});

test('the app’s own lookups are subtracted', () => {
  const history = [createLookups(0, 0, 0), createLookups(2, 900, 500, 400)];

  expect(getHitRate([history]).fraction).toBe(0.5);
});

test('an analysis does not change the hit rate of a real server', async () => {
  const node = await startTestNode();
  await node.client.seedKeys(5000, (index) => ['SET', `k${index}`, 'v']);
  const { session, pollUntil } = await watchServer(node);

  await analyzeKeyspace(session.jobs, {
    pattern: asBytes('*'),
    separators: [],
    ownLookups: session.ownLookups,
  });

  const hitRate = await pollUntil(
    ({ samples, reading }) =>
      getHitRate([listNodeHistory(samples, reading.nodes[0].address)]),
    () => node.client.run('MGET', 'k1', 'missing'),
  );
  expect(hitRate.fraction).toBe(0.5);
});
