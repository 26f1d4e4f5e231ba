import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { MATCH_ALL } from '../../../src/lib/scan/pattern';
import { RECENT_KEY_CAPACITY } from '../../../src/lib/scan/RecentKeySet';
import {
  scanKeyspace,
  SLICE_KEY_COUNT,
} from '../../../src/lib/scan/scanKeyspace';
import { freezeClock } from '../../support/freezeClock';
import { openScriptedScanSession } from '../../support/openScriptedScanSession';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { collectScan } from './collectScan';

const server = setUpServer();
const seedKeys = (count: number) =>
  server.seedKeys(count, (index) => ['SET', `k:${index}`, index]);
const getValueCommands = (key: string) => [['GET', key]];

test('finds 1,200 matches in 100,000 keys in 7 round trips, with a COUNT that doubles', async () => {
  await seedKeys(98_800);
  await server.seedKeys(1200, (index) => ['SET', `tmp:${index}`, 'x']);
  const { session, recorder } = await openTestSession(server);
  freezeClock();

  const { result } = await collectScan(session, { pattern: asBytes('tmp:*') });

  expect(result).toEqual({
    outcome: 'finished',
    matchCount: 1200,
    scannedKeyCount: 100_000,
    totalKeyCount: 100_000,
    unreachableNodes: [],
  });
  expect(recorder.roundTripCount).toBe(7);
  expect(recorder.commands.slice(1, 5).map((command) => command[5])).toEqual([
    '5000',
    '10000',
    '20000',
    '20000',
  ]);
});

test('runs per-key commands on 10,000 keys in 3 round trips', async () => {
  await seedKeys(10_000);
  const { session, recorder } = await openTestSession(server);
  freezeClock();

  const { keys } = await collectScan(session, {
    getKeyCommands: getValueCommands,
  });

  expect(
    keys.filter(({ key, replies }) => key === `k:${replies}`),
  ).toHaveLength(10_000);
  expect(recorder.roundTripCount).toBe(3);
});

test('pairs replies with keys when a batch takes several writes', async () => {
  await seedKeys(5000);
  const { session } = await openTestSession(server);

  const { keys } = await collectScan(session, {
    getKeyCommands: (key) => Array.from({ length: 7 }, () => ['GET', key]),
  });

  expect(
    keys.filter(({ key, replies }) =>
      replies.every((reply) => key === `k:${reply}`),
    ),
  ).toHaveLength(5000);
});

test('hands over keys in bounded slices', async () => {
  await seedKeys(12_000);
  const { session } = await openTestSession(server);

  const { batches } = await collectScan(session);

  expect(Math.max(...batches.map(({ length }) => length))).toBe(
    SLICE_KEY_COUNT,
  );
});

test('progress rises to the size of the database', async () => {
  await seedKeys(20_000);
  const { session } = await openTestSession(server);

  const { progressReports } = await collectScan(session, {
    pattern: asBytes('none:*'),
  });

  const counts = progressReports.map((report) => report.scannedKeyCount);
  expect(counts[0]).toBe(5000);
  expect(counts.at(-1)).toBe(20_000);
});

test('filters by type', async () => {
  await server.runAll([
    ['SET', 'a', 1],
    ['SADD', 'b', 1],
  ]);
  const { session } = await openTestSession(server);

  expect((await collectScan(session, { type: 'set' })).names).toEqual(['b']);
});

test('stops at the key limit, with the share that it sampled', async () => {
  await seedKeys(20_000);
  const { session } = await openTestSession(server);

  const { result } = await collectScan(session, {
    keyLimit: 1000,
    getKeyCommands: getValueCommands,
  });

  expect(result).toMatchObject({
    outcome: 'limitReached',
    matchCount: 1000,
    scannedKeyCount: 1000,
  });
});

test('finishes when the matches equal the key limit', async () => {
  await seedKeys(100);
  const { session } = await openTestSession(server);

  expect((await collectScan(session, { keyLimit: 100 })).result.outcome).toBe(
    'finished',
  );
});

test('hands over a repeated key once', async () => {
  const { session } = await openScriptedScanSession({
    0: ['7', ['a', 'b']],
    7: ['0', ['b', 'c']],
  });

  expect((await collectScan(session)).names).toEqual(['a', 'b', 'c']);
});

test('cancelling does not wait for the reply in flight', async () => {
  const { session, recorder } = await openTestSession(server);
  const controller = new AbortController();
  recorder.holdReplies('SCAN');
  const scan = collectScan(session, { signal: controller.signal });
  await waitUntil(() => recorder.commandNames.includes('SCAN'));

  controller.abort();

  expect((await scan).result.outcome).toBe('cancelled');
});

test('hands over nothing after it is cancelled', async () => {
  await seedKeys(20_000);
  const { session } = await openTestSession(server);
  const controller = new AbortController();

  const { batches } = await collectScan(session, {
    signal: controller.signal,
    onBatch: () => controller.abort(),
  });
  await collectScan(session);

  expect(batches).toHaveLength(1);
});

test('rejects when the connection drops', async () => {
  const { session, recorder } = await openTestSession(server);
  recorder.holdReplies('SCAN');
  const scan = collectScan(session);
  await waitUntil(() => recorder.commandNames.includes('SCAN'));

  recorder.dropSockets();

  await expect(scan).rejects.toMatchObject({ code: 'connection.lost' });
});

test('scans without a total when DBSIZE is denied', async () => {
  await seedKeys(3);
  const { session } = await openTestSession(
    server,
    await server.createUser('~* +@all -dbsize'),
  );

  const { result } = await collectScan(session);

  expect(result).toMatchObject({ matchCount: 3, totalKeyCount: undefined });
});

test('rejects when SCAN is denied', async () => {
  const { session } = await openTestSession(
    server,
    await server.createUser('~* +@all -scan'),
  );

  await expect(collectScan(session)).rejects.toMatchObject({
    code: 'connection.denied',
  });
});

test('hands over a repeated key once, however many keys other primaries list in between', async () => {
  const otherNames = Array.from(
    { length: 2 * RECENT_KEY_CAPACITY + 1 },
    (_, index) => `other:${index}`,
  );
  const slow = await openScriptedScanSession({
    0: ['7', ['a']],
    7: ['0', ['a']],
  });
  const fast = await openScriptedScanSession({ 0: ['0', otherNames] });
  const primaries = [slow, fast].flatMap(({ session }) =>
    session.jobs.listPrimaries(),
  );
  const executor = { ...slow.session.jobs, listPrimaries: () => primaries };

  const { matchCount } = await scanKeyspace(executor, {
    pattern: MATCH_ALL,
    onBatch: ([first]) => {
      if (first?.key === 'a') slow.recorder.holdReplies();
      else slow.recorder.releaseReplies();
    },
  });

  expect(matchCount).toBe(otherNames.length + 1);
});
