import { startLinkProxy } from '../../../dev/server/startLinkProxy';
import { analyzeKeyspace } from '../../../src/lib/analysis/analyzeKeyspace';
import { hasSizes } from '../../../src/lib/analysis/KeyStatistics';
import { PROGRESS_INTERVAL_MS } from '../../../src/lib/createThrottle';
import { KeyMetadataReader } from '../../../src/lib/scan/KeyMetadataReader';
import { getScannedFraction } from '../../../src/lib/scan/NodeCursor';
import { parsePattern } from '../../../src/lib/scan/pattern';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

const WRITE_COMMANDS = {
  string: (key, value) => ['SET', key, value],
  hash: (key, value) => ['HSET', key, 'field', value],
  list: (key, value) => ['RPUSH', key, value],
  set: (key, value) => ['SADD', key, value],
  zset: (key, value) => ['ZADD', key, 1, value],
};
const TYPES = Object.keys(WRITE_COMMANDS);
const PREFIXES = ['user:', 'cart:', 'cache:'];
/** One TTL in each range of time to expiry, then none. */
const TTLS = [59, 1800, 40_000, 300_000, 9_000_000, undefined, undefined];

/** Seeds keys of every type, size and TTL, and measures each with a command of its own. */
async function seedMixedKeys() {
  const seeds = Array.from({ length: 420 }, (_, index) => ({
    key: `${PREFIXES[index % 3]}${index}`,
    type: TYPES[index % 5],
    ttlSeconds: TTLS[index % 7],
    value: 'x'.repeat(index * 37),
  }));
  await server.runAll([
    ...seeds.map(({ key, type, value }) => WRITE_COMMANDS[type](key, value)),
    ...seeds
      .filter(({ ttlSeconds }) => ttlSeconds)
      .map(({ key, ttlSeconds }) => ['EXPIRE', key, ttlSeconds]),
  ]);
  return Promise.all(
    seeds.map(async (seed) => ({
      ...seed,
      byteCount: await server.run('MEMORY', 'USAGE', seed.key),
    })),
  );
}

const sumUsage = (keys) => ({
  keyCount: keys.length,
  byteCount: keys.reduce((sum, { byteCount }) => sum + byteCount, 0),
});

const seedStrings = (count: number) =>
  server.seedKeys(count, (index) => ['SET', `k:${index}`, 'x']);

async function analyzeServer({ patternText = '*', user, ...options } = {}) {
  const { session, recorder } = await openTestSession(server, user);
  const report = await analyzeKeyspace(session.jobs, {
    pattern: parsePattern(patternText),
    separators: [],
    ownLookups: session.ownLookups,
    ...options,
  });
  return { report, recorder, session };
}

describe('totals equal those computed key by key', () => {
  test('overall', async () => {
    const keys = await seedMixedKeys();

    const { report } = await analyzeServer();

    expect(report.total).toEqual(sumUsage(keys));
  });

  test('by type, largest first', async () => {
    const keys = await seedMixedKeys();

    const { report } = await analyzeServer();

    expect(report.types).toEqual(
      TYPES.map((type) => ({
        type,
        ...sumUsage(keys.filter((key) => key.type === type)),
      })).sort((a, b) => b.byteCount - a.byteCount),
    );
  });

  test('by pattern, largest first', async () => {
    const keys = await seedMixedKeys();

    const { report } = await analyzeServer();

    expect(report.patterns.largest).toMatchObject(
      PREFIXES.map((prefix) => ({
        glob: `${prefix}*`,
        ...sumUsage(keys.filter(({ key }) => key.startsWith(prefix))),
      })).sort((a, b) => b.byteCount - a.byteCount),
    );
  });

  test('by time to expiry', async () => {
    const keys = await seedMixedKeys();

    const { report } = await analyzeServer();

    expect([...report.expiring, report.persistent]).toMatchObject(
      [...new Set(TTLS)].map((ttlSeconds) =>
        sumUsage(keys.filter((key) => key.ttlSeconds === ttlSeconds)),
      ),
    );
  });

  test('for the 20 largest keys', async () => {
    const keys = await seedMixedKeys();

    const { report } = await analyzeServer();

    expect(report.largestKeys.map(({ byteCount }) => byteCount)).toEqual(
      keys
        .map(({ byteCount }) => byteCount)
        .sort((a, b) => b - a)
        .slice(0, 20),
    );
  });

  test('for a pattern', async () => {
    const keys = await seedMixedKeys();

    const { report } = await analyzeServer({ patternText: 'cart:*' });

    expect(report.total).toEqual(
      sumUsage(keys.filter(({ key }) => key.startsWith('cart:'))),
    );
  });
});

test('the pipeline gives the totals of the script', async () => {
  await seedMixedKeys();
  const user = await server.createUser('~* +@all -@scripting');
  const { report: expectedReport } = await analyzeServer();

  const { report } = await analyzeServer({ user });

  expect(report).toEqual(expectedReport);
});

test('sends each name once where the server runs read-only scripts', async () => {
  await seedStrings(2000);
  const [entry] = await server.run('COMMAND', 'INFO', 'EVAL_RO');

  const { recorder } = await analyzeServer();

  expect(recorder.commandNames.includes('TYPE')).toBe(entry === null);
});

test('a refused script is sent only once', async () => {
  await seedStrings(2000);
  const user = await server.createUser('~* +@all -@scripting');

  const { recorder } = await analyzeServer({ user });

  expect(recorder.commandNames.filter((n) => n === 'EVAL_RO')).toHaveLength(1);
});

test('counts the keyspace hits that it causes', async () => {
  await seedStrings(2000);
  await server.run('CONFIG', 'RESETSTAT');

  const { session } = await analyzeServer();

  const { hitCount } = session.ownLookups.get(`${server.host}:${server.port}`);
  expect(await server.run('INFO', 'stats')).toContain(
    `keyspace_hits:${hitCount}\r`,
  );
});

test('samples 10,000 of 100,000 keys, and gives the share', async () => {
  await seedStrings(100_000);

  const { report } = await analyzeServer({ keyLimit: 10_000 });

  expect(report.status).toBe('limitReached');
  expect(report.total.keyCount).toBe(10_000);
  expect(getScannedFraction(report.coverage)).toBeCloseTo(0.1);
});

test('a key that vanishes after SCAN listed it is left out', async () => {
  const { session } = await openTestSession(server);
  const [node] = session.jobs.listPrimaries();

  expect(
    await new KeyMetadataReader(session.jobs).read(['gone'], node),
  ).toEqual([]);
});

describe('on a slow link', () => {
  let link;

  beforeEach(async () => {
    await seedStrings(30_000);
    link = await startLinkProxy(server);
    link.setDelay(2 * PROGRESS_INTERVAL_MS);
  });
  afterEach(() => link.stop());

  /** Calls `interrupt` once the first totals have been reported. */
  async function analyzeUntilFirstTotals(interrupt, signal?: AbortSignal) {
    const { session } = await openTestSession(link);
    return analyzeKeyspace(session.jobs, {
      pattern: parsePattern('*'),
      separators: [],
      signal,
      onProgress: ({ total }) => total.keyCount > 0 && interrupt(),
    });
  }

  test('stopping keeps the totals so far', async () => {
    const controller = new AbortController();

    const report = await analyzeUntilFirstTotals(
      () => controller.abort(),
      controller.signal,
    );

    expect(report.status).toBe('cancelled');
    expect(report.total.keyCount).toBeGreaterThan(0);
    expect(report.total.keyCount).toBeLessThan(30_000);
  });

  test('a drop keeps the totals so far, with its error', async () => {
    const report = await analyzeUntilFirstTotals(() => link.dropSockets());

    expect(report.status).toBe('failed');
    expect(report.error).toBeDefined();
    expect(report.total.keyCount).toBeGreaterThan(0);
  });
});

test('counts keys without MEMORY USAGE', async () => {
  await seedMixedKeys();
  const user = await server.createUser('~* +@all -memory');

  const { report } = await analyzeServer({ user });

  expect(hasSizes(report)).toBe(false);
  expect(report.types.map(({ keyCount }) => keyCount)).toEqual([
    84, 84, 84, 84, 84,
  ]);
  expect(report.persistent.keyCount).toBe(120);
});

test('stops sending MEMORY USAGE once it is denied', async () => {
  await seedStrings(12_000);
  const user = await server.createUser('~* +@all -memory');

  const { report, recorder } = await analyzeServer({ user });

  const sentCount = recorder.commandNames.filter(
    (name) => name === 'MEMORY',
  ).length;
  expect(report.total.keyCount).toBe(12_000);
  expect(sentCount).toBeLessThan(6000);
});

test('leaves out and counts the keys that the user may not read', async () => {
  await seedMixedKeys();
  const user = await server.createUser('~user:* +@all');

  const { report } = await analyzeServer({ user });

  expect(report.total.keyCount).toBe(140);
  expect(report.refusals.type?.keyCount).toBe(280);
});

test('a denied SCAN fails with the reply of the server', async () => {
  const user = await server.createUser('~* +@all -scan');

  const { report } = await analyzeServer({ user });

  expect(report.status).toBe('failed');
  expect(report.error?.detail).toMatch(/^NOPERM/);
});
