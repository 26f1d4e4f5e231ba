import {
  findServerBinary,
  isVersion6Server,
} from '../../../dev/server/startServer';
import { fetchCommandCatalog } from '../../../src/lib/cli/commandCatalog';
import { CommandMonitor } from '../../../src/lib/latency/CommandMonitor';
import { findLoggedKey, groupCalls } from '../../../src/lib/latency/groupCalls';
import { findP99Ms } from '../../../src/lib/latency/histogram';
import { fetchLargeCalls } from '../../../src/lib/latency/largeCalls';
import { fetchLatencyEvents } from '../../../src/lib/latency/latencyEvents';
import {
  fetchSlowLog,
  type SlowLogEntry,
} from '../../../src/lib/server/slowLog';
import { openTestNode } from '../../support/openTestNode';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer({
  config: ['slowlog-log-slower-than 0', 'latency-monitor-threshold 1'],
});
const testHistogram = isVersion6Server() ? test.skip : test;
const isValkey = findServerBinary().includes('valkey');
const getDurationMs = ({ durationMs }: SlowLogEntry) => durationMs;

/** Holds the server for tens of milliseconds, and on any machine for `MIN_SLOW_MS`. */
const SLOW_CALL = ['EVAL', 'for i = 1, 20000000 do end', 0];
const MIN_SLOW_MS = 5;

describe('command statistics', () => {
  async function measureInterval(action: () => Promise<unknown>) {
    const { node } = await openTestNode(server);
    const monitor = new CommandMonitor();
    await monitor.read(node);
    await action();
    return (await monitor.read(node)).interval;
  }

  test('cover only the calls between two readings', async () => {
    await server.runAll([
      ['GET', 'a'],
      ['SET', 'a', 1],
    ]);

    const { commands, durationMs } = await measureInterval(() =>
      server.seedKeys(50, () => ['GET', 'a']),
    );

    expect(commands.map(({ name }) => name)).not.toContain('SET');
    expect(commands.find(({ name }) => name === 'GET').callRate).toBeCloseTo(
      50_000 / durationMs,
    );
  });

  test('put the command with the most server time first', async () => {
    const { commands } = await measureInterval(() =>
      server.runAll([SLOW_CALL]),
    );

    expect(commands[0].name).toBe('EVAL');
    expect(commands[0].serverTimeMs).toBeGreaterThan(MIN_SLOW_MS);
  });

  test('put routine monitoring after the application’s commands', async () => {
    const { commands } = await measureInterval(() =>
      server.run('BLPOP', 'missing', 0.5),
    );

    expect(commands[0].name).toBe('BLPOP');
  });

  testHistogram('give the p99 of a slow command', async () => {
    const { commands } = await measureInterval(() =>
      server.runAll([SLOW_CALL]),
    );

    expect(commands[0].p99Ms).toBeGreaterThan(MIN_SLOW_MS);
  });

  test('count failed calls and error replies', async () => {
    await server.run('SET', 'text', 1);

    const { commands, errorRates } = await measureInterval(() =>
      server.run('LPOP', 'text').catch(() => undefined),
    );

    expect(commands.filter(({ failureRate }) => failureRate > 0)).toMatchObject(
      [{ name: 'LPOP' }],
    );
    expect(errorRates.map(({ name }) => name)).toEqual(['WRONGTYPE']);
  });

  test('give no interval across CONFIG RESETSTAT', async () => {
    await server.run('GET', 'a');

    expect(
      await measureInterval(() => server.run('CONFIG', 'RESETSTAT')),
    ).toBeUndefined();
  });

  test('send a denied LATENCY HISTOGRAM once, and still give the rest', async () => {
    const { node, recorder } = await openTestNode(
      server,
      await server.createUser('~* +@all -latency'),
    );
    const monitor = new CommandMonitor();

    await monitor.read(node);
    const { interval, histogramError } = await monitor.read(node);

    expect(
      recorder.commandNames.filter((name) => name === 'LATENCY'),
    ).toHaveLength(1);
    expect(histogramError.code).toBe('connection.denied');
    expect(interval.commands).toContainEqual(
      expect.objectContaining({ name: 'INFO' }),
    );
  });
});

test.each([
  [
    'ignores earlier slow calls',
    [
      [8, 200],
      [65_000, 250],
    ],
    [[65_000, 50]],
    0.008,
  ],
  [
    'ignores one slow call in a hundred',
    [
      [8, 99],
      [65_000, 100],
    ],
    [],
    0.008,
  ],
  [
    'includes two slow calls in a hundred',
    [
      [8, 1098],
      [65_000, 1100],
    ],
    [[8, 1000]],
    65,
  ],
  ['is unknown without new calls', [[8, 5]], [[8, 5]], undefined],
])('the p99 %s', (_name, histogram, baseline, expectedMs) => {
  expect(findP99Ms(histogram as never, baseline as never)).toBe(expectedMs);
});

describe('the grouped slow log', () => {
  async function logCalls(commands: (string | number)[][]) {
    const { session, node } = await openTestNode(server);
    const catalog = await fetchCommandCatalog(session);
    await server.runAll([
      ['CLIENT', 'SETNAME', 'cron'],
      ['SLOWLOG', 'RESET'],
      ...commands,
    ]);
    const { entries } = await fetchSlowLog(node, []);
    return { catalog, entries: entries.slice(0, commands.length) };
  }

  test('has one group for each command and key', async () => {
    const { entries, catalog } = await logCalls([
      ['ZRANGE', 'board', 0, 1],
      ['zrange', 'board', 0, 2],
      ['ZRANGE', 'other', 0, 1],
      ['SCAN', 0],
      ['SCAN', 7],
    ]);

    const groups = groupCalls(entries, catalog, getDurationMs);

    expect(
      groups
        .map((group) => [group.id, group.callCount, ...group.callerNames])
        .sort(),
    ).toEqual([
      ['SCAN ', 2, 'cron'],
      ['ZRANGE board', 2, 'cron'],
      ['ZRANGE other', 1, 'cron'],
    ]);
  });

  test('puts a current group before an older and slower one', async () => {
    const { entries, catalog } = await logCalls([
      ['GET', 'old'],
      ['GET', 'new'],
    ]);
    Object.assign(entries[0], { durationMs: 20 });
    Object.assign(entries[1], { atMs: 0, durationMs: 9000 });

    expect(groupCalls(entries, catalog, getDurationMs)).toMatchObject([
      { subject: 'new' },
      { subject: 'old' },
    ]);
  });

  test.each([
    ['the key of a script', ['EVAL', 'return 1', 1, 'cart'], 'cart'],
    ['no key for a pattern', ['KEYS', 'cart'], undefined],
    [
      'no key that the server has shortened',
      ['GET', 'k'.repeat(200)],
      undefined,
    ],
  ])('leads to %s', async (_name, command, expectedKey) => {
    const { entries, catalog } = await logCalls([command]);

    expect(findLoggedKey(entries[0], catalog)).toBe(expectedKey);
  });
});

test('a slow command is a latency event', async () => {
  const { node } = await openTestNode(server);
  await server.runAll([SLOW_CALL]);

  const { events, thresholdMs } = await fetchLatencyEvents(node);

  expect(
    events.find(({ name }) => name === 'command').maxDurationMs,
  ).toBeGreaterThan(MIN_SLOW_MS);
  expect(thresholdMs).toBe(1);
});

(isValkey ? test : test.skip)(
  'a large request and a large reply are listed with their sizes',
  async () => {
    const byteCount = 2_000_000;
    const { node } = await openTestNode(server);
    await server.run('SET', 'page', 'x'.repeat(byteCount));
    await server.run('GET', 'page');

    const { requests, replies } = await fetchLargeCalls(node, []);

    expect(replies).toMatchObject([{ commandLine: 'GET page' }]);
    expect(requests[0].byteCount).toBeGreaterThan(byteCount);
  },
);

(isValkey ? test.skip : test)(
  'a server without COMMANDLOG has no large calls',
  async () => {
    const { node } = await openTestNode(server);

    expect(await fetchLargeCalls(node, [])).toEqual({
      requests: [],
      replies: [],
    });
  },
);
