import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
  typeText,
} from '../../support/screenActions';
import { setUpDisposableCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';
import { deleteMatches, findStat } from '../Bulk/bulkActions';

const server = setUpServer();

async function openAnalysis(options = {}) {
  const app = await renderApp({ server, ...options });
  await openSection('Analysis');
  return app;
}

async function analyzeSmallDatabase(options = {}) {
  await server.runAll([
    ['SET', 'a[1]:x', 'x'.repeat(5000), 'EX', 600],
    ['HSET', 'a1:y', 'field', 'value'],
  ]);
  const app = await openAnalysis(options);
  await pressButton('Analyze');
  await screen.findByText('Covers all of db 0');
  return app;
}

test('shows the totals, and the keys with and without a TTL', async () => {
  await analyzeSmallDatabase();

  expect(await findStat('2', 'Keys scanned')).toBeOnTheScreen();
  await pressTab('Expiry');
  expect(screen.getByText('1 with a TTL')).toBeOnTheScreen();
  expect(screen.getByText('1 never expires')).toBeOnTheScreen();
});

test('an analysis leads to the database that holds more keys', async () => {
  await server.runAll([
    ['SELECT', 3],
    ['MSET', 'a', 1, 'b', 1, 'c', 1],
    ['SELECT', 0],
  ]);
  await analyzeSmallDatabase();
  await screen.findByText(/db 3 holds more: 3 keys/);

  await pressButton('Switch to db 3');
  await pressButton('Analyze');

  expect(await screen.findByText('Covers all of db 3')).toBeOnTheScreen();
});

test('a largest key opens in Key Detail', async () => {
  await analyzeSmallDatabase();

  await pressTab('Largest keys');
  await pressButton(/^a1:y, Hash/);

  expect(await screen.findByText('value')).toBeOnTheScreen();
});

test('deleting a pattern leaves the other keys that its glob matches', async () => {
  await server.run('MSET', 's[x]:1', 1, 's[x]:2', 1, 's[x]:config', 1);
  await analyzeSmallDatabase();
  await pressButton(/^s\\\[x\\\]:\*, 2 strings/);
  await pressButton('Delete');
  await screen.findByText('1 key of another pattern is left out');

  await deleteMatches('s\\[x\\]:*');

  await screen.findByText('Delete finished');
  expect(await server.run('KEYS', 's*')).toEqual(['s[x]:config']);
});

test('deleting a pattern leaves the keys outside the analyzed glob', async () => {
  await server.run('MSET', 'shop:7:cart', 1, 'shop:8:cart', 1);
  await openAnalysis();
  await typeText('Pattern', 'shop:7:*');
  await pressButton('Analyze');
  await screen.findByRole('button', { name: 'Analyze again' });
  await pressButton(/^shop:\*:cart, 1 string/);
  await pressButton('Delete');
  await screen.findByText(/^1 key outside shop:7:\* /);

  await deleteMatches('shop:*:cart');

  await screen.findByText('Delete finished');
  expect(await server.run('KEYS', '*')).toEqual(['shop:8:cart']);
});

async function openLockPattern() {
  await server.run('MSET', 'lock:1', 1, 'lock:2', 1, 'lock:config', 1);
  await analyzeSmallDatabase();
  await pressButton(/^lock:\*, 2 strings/);
}

test('a pattern shows how long its keys have been idle', async () => {
  await openLockPattern();

  expect(
    await screen.findByText(/^Typically idle for .* Of 2 sampled keys/),
  ).toBeOnTheScreen();
});

test('the deletion of a pattern states the bytes that it frees', async () => {
  await openLockPattern();
  const byteCount = 2 * Number(await server.run('MEMORY', 'USAGE', 'lock:1'));

  await pressButton('Delete');

  expect(await findStat(`≈ ${byteCount} B`, 'in memory')).toBeOnTheScreen();
});

test('Set TTL on a pattern leaves the other keys that its glob matches', async () => {
  await openLockPattern();
  await pressButton('Set TTL');
  await typeText('TTL in seconds', '600');

  await pressButton('Set TTL on 2 keys');
  await pressButton('Set TTL');

  await findStat('2', 'given a TTL');
  expect(await server.run('TTL', 'lock:config')).toBe(-1);
});

test('the export of a pattern leaves out the other keys that its glob matches', async () => {
  await openLockPattern();
  await pressButton('Copy or export');
  await pressTab('Export');

  await pressButton('Export');

  expect(await screen.findByText('2 keys exported')).toBeOnTheScreen();
});

test('a pattern does not stay in Bulk for another database', async () => {
  await openLockPattern();
  await pressButton('Delete');
  await screen.findByDisplayValue('lock:*');

  await pressButton('Switch server or database');
  await pressButton('db 3');

  await waitFor(() => {
    expect(screen.getByLabelText('Test server · db 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pattern')).toHaveDisplayValue('');
  });
});

test('a second analysis shows the pattern that is new', async () => {
  await analyzeSmallDatabase();
  await server.run('MSET', 'user:1:recs', 1, 'user:2:recs', 1);

  await pressButton('Analyze again');

  expect(
    await screen.findByRole('button', { name: /^user:\*:recs, .*, new$/ }),
  ).toBeOnTheScreen();
});

test('measuring a key removes the mark of an estimate', async () => {
  await analyzeSmallDatabase();
  await pressTab('Largest keys');

  await pressButton('Measure a1:y exactly');

  await waitFor(() => expect(screen.queryByText(/^≈/)).toBeNull());
});

test('the result of a pattern names it', async () => {
  await server.run('MSET', 'cache:1', 1, 'other', 1);
  await openAnalysis();
  await fireEvent.changeText(screen.getByLabelText('Pattern'), 'cache:*');

  await pressButton('Analyze');

  expect(
    await screen.findByText('Covers the keys that match cache:* in db 0'),
  ).toBeOnTheScreen();
});

test('shares the report as text', async () => {
  const { shares } = await analyzeSmallDatabase();

  await pressButton('Share');

  await waitFor(() => expect(shares).toHaveLength(1));
  expect(shares[0].text).toMatch(
    /^Key analysis of Test server, db 0\n[^]*Keys scanned: 2\n[^]*a\[1\]:x · string · /,
  );
});

test('shows counts when MEMORY USAGE is denied', async () => {
  const connection = await server.createUser('~* +@all -memory');

  await analyzeSmallDatabase({ connection });

  expect(screen.getByText(/only counts are shown/)).toBeOnTheScreen();
  expect(await findStat('2', 'Keys scanned')).toBeOnTheScreen();
  expect(screen.queryByText('Total size')).toBeNull();
});

test('a sample limit is stated as a share of the keyspace', async () => {
  await server.seedKeys(4000, (index) => ['SET', `k:${index}`, 'x']);
  await openAnalysis();
  await pressButton(/^Sample limit/);
  await fireEvent.press(await screen.findByText('Up to 1,000'));

  await pressButton('Analyze');

  expect(
    await screen.findByText('Sampled 25% of the 4,000 keys in db 0'),
  ).toBeOnTheScreen();
});

test('Stop ends a run that is waiting for the server', async () => {
  const { recorder } = await openAnalysis();
  recorder.holdReplies('SCAN');
  await pressButton('Analyze');

  await pressButton('Stop');

  expect(await screen.findByText('No keys analyzed')).toBeOnTheScreen();
});

describe('on a cluster', () => {
  const cluster = setUpDisposableCluster();

  test('an unreachable node is named, and the totals are marked partial once', async () => {
    await cluster.runAll(
      Array.from({ length: 30 }, (_, index) => ['SET', `k:${index}`, 'x']),
    );
    await openAnalysis({ server: cluster });
    const node = cluster.primaries[2];
    await node.kill();

    await pressButton('Analyze');

    await screen.findByText('Just now');
    expect(screen.getAllByText(/partial/)).toHaveLength(1);
    expect(
      screen.getByText(`Keys on ${node.host}:${node.port}`, { exact: false }),
    ).toBeOnTheScreen();
  });
});
