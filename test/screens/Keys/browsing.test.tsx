import { act, screen, waitFor, within } from '@testing-library/react-native';
import {
  type LinkProxy,
  startLinkProxy,
} from '../../../dev/server/startLinkProxy';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  submitField,
  typeText,
} from '../../support/screenActions';
import { findKeyOn, setUpDisposableCluster } from '../../support/setUpCluster';
import { setUpJsonServer, setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const seedKeys = (count: number) =>
  server.seedKeys(count, (index) => ['SET', `k:${index}`, 'x']);
const findRow = (name: string) => screen.findByRole('button', { name });
const queryRow = (name: string) => screen.queryByRole('button', { name });
const waitForRemoval = (name: string) =>
  waitFor(() => expect(queryRow(name)).toBeNull());

async function searchKeys(pattern: string) {
  await typeText('Pattern', pattern);
  await submitField('Pattern');
}

test('a row shows the name, the type and the TTL', async () => {
  await server.runAll([
    ['HSET', 'cart:1', 'f', 'v'],
    ['EXPIRE', 'cart:1', 7500],
  ]);
  await renderApp({ server });

  const row = within(await findRow('cart:1'));

  expect(await row.findByText('hash')).toBeOnTheScreen();
  expect(row.getByText(/^2h [45]m$/)).toBeOnTheScreen();
});

test('a list of 20,000 keys is marked partial with the total, after 2 round trips', async () => {
  await seedKeys(20_000);
  const { recorder } = await renderApp({ server });
  await screen.findAllByText('no expiry');
  recorder.reset();

  await pressButton('String');
  await screen.findAllByText('no expiry');

  expect(
    await screen.findByText(/^2\d\d matches in 1% of 20,000 keys$/),
  ).toBeOnTheScreen();
  expect(recorder.roundTripCount).toBe(2);
});

test('SCAN takes its COUNT from the scan page size in Settings', async () => {
  await seedKeys(1);
  const app = await renderApp({ server, settings: { scanPageSize: 50 } });
  await findRow('k:0');
  expect(app.recorder.commands).toContainEqual([
    'SCAN',
    '0',
    'MATCH',
    '*',
    'COUNT',
    '50',
  ]);
});

test('Load more continues the scan', async () => {
  await seedKeys(300);
  await renderApp({ server });
  await screen.findByText(/^2\d\d of 300 keys$/);

  await pressButton('Load more');

  expect(await screen.findByText('300 keys')).toBeOnTheScreen();
});

test('pulling the list shows a key that another client created', async () => {
  await renderApp({ server });
  await screen.findByText('No keys yet');
  await server.run('SET', 'new', 'x');

  await act(
    screen.getByTestId('key-list').props.refreshControl.props.onRefresh,
  );

  expect(await findRow('new')).toBeOnTheScreen();
});

test('a key leaves the list when it expires, unless its TTL was extended', async () => {
  await server.run('MSET', 'expiring', 1, 'extended', 1);
  await renderApp({ server });
  await findRow('expiring');
  await server.runAll([
    ['EXPIRE', 'extended', 4],
    ['EXPIRE', 'expiring', 5],
  ]);
  await pressButton('List options');
  await pressButton('Refresh');
  await within(await findRow('extended')).findByText(/^\ds$/);

  await server.run('PERSIST', 'extended');
  await waitForRemoval('expiring');

  expect(
    within(await findRow('extended')).getByText('no expiry'),
  ).toBeOnTheScreen();
});

test('without SCAN, a key opens by its exact name', async () => {
  await server.run('SET', 'user:1', 'Ada');
  await renderApp({
    server,
    connection: await server.createUser('~* +@all -scan'),
  });
  await screen.findByText('Keys can’t be listed');

  await searchKeys('user:1');
  await pressButton('user:1');

  expect(await screen.findByDisplayValue('Ada')).toBeOnTheScreen();
});

test('opening the prefix a[1] from the tree lists only its keys', async () => {
  await server.run('MSET', 'a[1]:x', 1, 'a[1]:z', 1, 'a1:y', 2);
  await renderApp({ server });
  await pressButton('Show as tree');

  await pressButton('Actions for a[1]:');
  await pressButton('Show only these keys');

  expect(await screen.findByText('2 matches in 3 keys')).toBeOnTheScreen();
  expect(await findRow('a[1]:x')).toBeOnTheScreen();
});

test('a recent pattern is offered again after a restart', async () => {
  await server.run('MSET', 'a:1', 1, 'b:1', 1);
  const app = await renderApp({ server });
  await searchKeys('a:*');
  await app.restart();
  await openSection('Test server');

  await pressButton('Pinned and recent');
  await pressButton('a:*');

  expect(await screen.findByText('1 match in 2 keys')).toBeOnTheScreen();
});

test('a group that was collapsed does not hide the results of a later search', async () => {
  await server.run('MSET', 'a:1', 1, 'a:2', 1);
  await renderApp({ server });
  await pressButton('Show as tree');
  await pressButton('a:');

  await searchKeys('a:?');

  expect(await findRow('a:1')).toBeOnTheScreen();
});

test('a pinned key opens from the recent patterns after a restart', async () => {
  await server.run('SET', 'flags', 'dark-mode');
  const app = await renderApp({ server });
  await pressButton('flags');
  await pressButton('Key actions');
  await pressButton('Pin key');
  await screen.findByText(/^Pinned/);
  await app.restart();
  await openSection('Test server');
  await searchKeys('other:*');

  await pressButton('Pinned and recent');
  await pressButton('flags');

  expect(await screen.findByDisplayValue('dark-mode')).toBeOnTheScreen();
});

test('a pinned pattern stays when the recent ones are cleared', async () => {
  await renderApp({ server });
  await searchKeys('pinned:*');
  await searchKeys('recent:*');
  await pressButton('Pinned and recent');
  await pressButton('Pin pinned:*');

  await pressButton(/^Clear recent/);
  await pressButton('Pinned and recent');

  expect(
    await screen.findByRole('button', { name: 'pinned:*' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'recent:*' })).toBeNull();
});

test('sorting by size fetches the sizes of the rows that are off screen', async () => {
  await server.seedKeys(1000, (id) => ['SET', `k:${id}`, 'x'.repeat(id)]);
  await server.run('SET', 'largest', 'x'.repeat(9000));
  await renderApp({ server });
  await pressButton('Search all keys');
  await screen.findByText('1,001 keys');

  await pressButton('List options');
  await pressButton('Sort loaded keys');
  await pressButton('Size, largest first');

  expect(await findRow('largest')).toBeOnTheScreen();
});

test('a key that was gone and is created again is listed with its new type', async () => {
  await server.run('SET', 'lock', 'x');
  await renderApp({ server });
  await searchKeys('lock');
  await within(await findRow('lock')).findByText('string');
  await server.run('DEL', 'lock');
  await pressButton('lock');
  await screen.findByText('This key is gone');
  await server.run('SADD', 'lock', 'owner');

  await pressButton('Refresh');
  await screen.findByText('owner');
  await pressButton('Back');

  expect(
    await within(await findRow('lock')).findByText('set'),
  ).toBeOnTheScreen();
});

test('the JSON chip is hidden without the module', async () => {
  await renderApp({ server });

  await findRow('Stream');

  expect(queryRow('JSON')).toBeNull();
});

describe('with the JSON module', () => {
  const jsonServer = setUpJsonServer();

  test('the JSON chip filters the list', async () => {
    await jsonServer.runAll([
      ['JSON.SET', 'document', '$', '{}'],
      ['SET', 'text', 'x'],
    ]);
    await renderApp({ server: jsonServer });

    await pressButton('JSON');

    expect(await screen.findByText('1 match in 2 keys')).toBeOnTheScreen();
    expect(await findRow('document')).toBeOnTheScreen();
  });
});

describe('on a cluster', () => {
  const cluster = setUpDisposableCluster();

  test('a refresh names the primary that cannot be reached and marks the list partial', async () => {
    await cluster.runAll(
      [0, 1, 2].map((index) => ['SET', findKeyOn(cluster, index), 'x']),
    );
    await renderApp({ server: cluster });
    await screen.findByText('3 keys');
    const { host, port, kill } = cluster.primaries[2];
    await kill();

    await pressButton('List options');
    await pressButton('Refresh');

    expect(await screen.findByText('2 keys · partial')).toBeOnTheScreen();
    expect(screen.getByText(`${host}:${port}`)).toBeOnTheScreen();
  });
});

describe('on a slow link', () => {
  let link: LinkProxy;
  beforeAll(async () => {
    link = await startLinkProxy(server);
    link.setDelay(50);
  });
  afterAll(() => link.stop());

  test('no match is claimed only after all keys have been searched', async () => {
    await seedKeys(50_000);
    await renderApp({ server: link });
    await searchKeys('rare:*');
    await screen.findByText('Nothing found yet');

    await pressButton('Search all keys');

    expect(await screen.findByText('No matching keys')).toBeOnTheScreen();
    expect(screen.getByText('0 matches in 50,000 keys')).toBeOnTheScreen();
  });
});
