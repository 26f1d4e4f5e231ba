import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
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
  expect(screen.getByText('1 with a TTL')).toBeOnTheScreen();
  expect(screen.getByText('1 never expires')).toBeOnTheScreen();
});

test('a largest key opens in Key Detail', async () => {
  await analyzeSmallDatabase();

  await pressButton(/^a1:y, hash/);

  expect(await screen.findByText('value')).toBeOnTheScreen();
});

test('deleting the prefix a[1] through Bulk deletes only its keys', async () => {
  await analyzeSmallDatabase();
  await pressTab('Prefixes');
  await pressButton(/^a\[1\]:, /);
  await fireEvent.press(await screen.findByText('Open in Bulk'));
  await pressButton('Count');

  await deleteMatches('a\\[1\\]:*');

  expect(await screen.findByText('Delete finished')).toBeOnTheScreen();
  expect(await server.run('KEYS', '*')).toEqual(['a1:y']);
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

  test('an unreachable node is named, and the totals are marked partial', async () => {
    await cluster.runAll(
      Array.from({ length: 30 }, (_, index) => ['SET', `k:${index}`, 'x']),
    );
    await openAnalysis({ server: cluster });
    const node = cluster.primaries[2];
    await node.kill();

    await pressButton('Analyze');

    expect(await screen.findByText('Total size (partial)')).toBeOnTheScreen();
    expect(
      screen.getByText(`Keys on ${node.host}:${node.port}`, { exact: false }),
    ).toBeOnTheScreen();
  });
});
