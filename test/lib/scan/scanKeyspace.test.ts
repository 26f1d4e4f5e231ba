import { encodeReply } from '../../../dev/fake-resp-server/replies';
import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { SLICE_KEY_COUNT } from '../../../src/lib/scan/NodeScan';
import { openScriptedScanSession } from '../../support/openScriptedScanSession';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { collectScan } from './collectScan';

const server = setUpServer();
const seedKeys = (count: number) =>
  server.seedKeys(count, (index) => ['SET', `k:${index}`, index]);
const listCounts = ({ commands }) =>
  commands.filter(([name]) => name === 'SCAN').map((scan) => Number(scan[5]));
const FOUR_PAGES = { 0: ['1', []], 1: ['2', []], 2: ['3', []], 3: ['0', []] };

test('finds 1,200 matches in 100,000 keys', async () => {
  await seedKeys(98_800);
  await server.seedKeys(1200, (index) => ['SET', `tmp:${index}`, 'x']);
  const { session } = await openTestSession(server);

  const { result } = await collectScan(session, { pattern: asBytes('tmp:*') });

  expect(result).toEqual({
    outcome: 'finished',
    matchCount: 1200,
    scannedKeyCount: 100_000,
    totalKeyCount: 100_000,
    unreachableNodes: [],
  });
});

test('COUNT halves while each call holds the server for 8 ms', async () => {
  let timeUs = 0;
  const { session, recorder } = await openScriptedScanSession(
    FOUR_PAGES,
    (name) =>
      ({
        COMMAND: () => encodeReply([null]),
        TIME: () => encodeReply(['1', String((timeUs += 8000))]),
      })[name]?.(),
  );

  await collectScan(session);

  expect(listCounts(recorder)).toEqual([500, 5000, 2500, 1250]);
});

test('nothing is written after SCAN to a server that may be KeyDB', async () => {
  const { session, recorder } = await openScriptedScanSession(FOUR_PAGES);

  await collectScan(session);

  expect(recorder.commandNames).not.toContain('TIME');
});

test('a reply of 2 KB names stays under 1 MB after the first', async () => {
  await server.seedKeys(3000, (id) => ['SET', `${id}`.padEnd(2048, 'x'), 1]);
  const { session, recorder } = await openTestSession(server);

  await collectScan(session);

  expect(Math.max(...listCounts(recorder).slice(1))).toBeLessThan(500);
});

test('stops at the byte limit', async () => {
  await server.seedKeys(100, (id) => ['SET', `${id}`.padEnd(1000, 'x'), 1]);
  const { session } = await openTestSession(server);

  const { result } = await collectScan(session, { byteLimit: 10_000 });

  expect(result).toMatchObject({ outcome: 'limitReached', matchCount: 10 });
});

test('the cursor waits for a slow consumer', async () => {
  await seedKeys(60_000);
  const { session, recorder } = await openTestSession(server);
  const controller = new AbortController();
  const scan = collectScan(session, {
    signal: controller.signal,
    onBatch: () => new Promise(() => {}),
  });
  await waitUntil(() => listCounts(recorder).length === 3);

  await session.jobs.forKey(asBytes('k')).runBatch([['PING']]);
  controller.abort();
  await scan;

  expect(listCounts(recorder)).toHaveLength(3);
});

test('delivers keys in bounded slices', async () => {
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
  expect(counts[0]).toBe(500);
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

test('delivers a repeated key once', async () => {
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

test('delivers nothing after it is cancelled', async () => {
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

test('rejects with the failure of a consumer', async () => {
  await seedKeys(3);
  const { session } = await openTestSession(server);

  const scan = collectScan(session, {
    onBatch: () => Promise.reject(new Error('failed')),
  });

  await expect(scan).rejects.toThrow('failed');
});
