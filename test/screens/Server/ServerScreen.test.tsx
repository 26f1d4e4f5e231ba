import { screen, waitFor } from '@testing-library/react-native';
import { AdminClient } from '../../../dev/server/AdminClient';
import { POLL_INTERVAL_MS } from '../../../src/lib/server/metricHistory';
import { setUpAppState } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const setAppState = setUpAppState();

async function renderServer(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ server, ...options });
  await openSection('Server');
  return app;
}

async function openParameter(name: string) {
  await pressTab('Config');
  await typeText('Search configuration', name);
  await pressButton(name);
}

/** Resolves once the server has blocked for two poll intervals. */
const waitForTwoIntervals = () =>
  server.run('BLPOP', 'missing', (2 * POLL_INTERVAL_MS) / 1000);

test('the keyspace table gives keys and expires per database', async () => {
  await server.runAll([
    ['SELECT', 2],
    ['MSET', 'a', 1, 'b', 2],
    ['EXPIRE', 'a', 600],
  ]);

  await renderServer();

  expect(
    await screen.findByLabelText(/^db 2: keys 2, expires 1,/),
  ).toBeOnTheScreen();
});

test.each([
  ['the app is in the background', () => setAppState('background')],
  ['another section is open', () => openSection('Settings')],
])('nothing is polled while %s', async (_name, hideScreen) => {
  const { recorder } = await renderServer();
  await screen.findByText('Operations per second');

  await hideScreen();
  recorder.reset();
  await waitForTwoIntervals();

  expect(recorder.commandNames).not.toContain('INFO');
});

test('the shared configuration has its secrets masked', async () => {
  await server.run('CONFIG', 'SET', 'masterauth', 'hunter2');
  const { shares } = await renderServer();
  await pressTab('Config');

  await pressButton('Share');

  await waitFor(() => expect(shares).toHaveLength(1));
  expect(shares[0].text).toContain('masterauth ••••••');
  expect(shares[0].text).not.toContain('hunter2');
});

test('a client is killed after a confirmation', async () => {
  const worker = new AdminClient(server);
  await worker.run('CLIENT', 'SETNAME', 'worker');
  await renderServer();
  await pressTab('Clients');

  await pressButton(/^worker/);
  await pressButton('Kill client');
  await pressButton('Kill');

  await screen.findByText(/^Killed /);
  expect(await server.run('CLIENT', 'LIST')).not.toContain('name=worker');
});

test('a parameter changes after a confirmation', async () => {
  await renderServer();
  await openParameter('maxmemory-policy');

  await typeText('Value', ' allkeys-lfu ');
  await pressButton('Save');
  await pressButton('Change');

  await screen.findByText('Changed maxmemory-policy');
  expect(await server.run('CONFIG', 'GET', 'maxmemory-policy')).toContain(
    'allkeys-lfu',
  );
});

test.each([
  ['allkeys-lru', /will evict keys until the rest fits/],
  ['noeviction', /will refuse writes/],
])(
  'a maxmemory below the memory in use is warned of under %s',
  async (policy, expectedWarning) => {
    await server.run('CONFIG', 'SET', 'maxmemory-policy', policy);
    await renderServer();
    await openParameter('maxmemory');

    await typeText('Value', '500');
    await pressButton('Save');

    expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change anyway' })).toBeEnabled();
  },
);

test.each(['4 GB', '0 MB'])(
  'a maxmemory of %s needs no warning',
  async (text) => {
    await renderServer();
    await openParameter('maxmemory');

    await typeText('Value', text);
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Change' })).toBeEnabled();
  },
);

test('a refused value stays in its field beside the server’s message', async () => {
  await renderServer();
  await openParameter('maxmemory-samples');

  await typeText('Value', 'many');
  await pressButton('Save');
  await pressButton('Change');

  await screen.findByText(/^ERR .*maxmemory-samples/);
  expect(await screen.findByLabelText('Value')).toHaveDisplayValue('many');
});

test('a read-only connection cannot flush', async () => {
  await renderServer({ connection: { isReadOnly: true } });

  expect(
    await screen.findByRole('button', { name: 'Flush DB' }),
  ).toBeDisabled();
});

describe('for a user with +@all -@dangerous', () => {
  const renderRestricted = async () =>
    renderServer({
      connection: await server.createUser('~* +@all -@dangerous'),
    });

  test.each([
    ['Overview', 'INFO'],
    ['Latency', 'SLOWLOG GET'],
    ['Latency', 'LATENCY LATEST'],
    ['Access', 'ACL LOG'],
    ['Access', 'ACL LIST'],
    ['Clients', 'CLIENT LIST'],
    ['Config', 'CONFIG GET'],
  ])('the %s tab says that %s is denied', async (tab, command) => {
    await renderRestricted();

    await pressTab(tab);

    await screen.findByText(new RegExp(`isn’t allowed to run ${command}\\.`));
    expect(screen.getAllByText(/^NOPERM/)[0]).toBeOnTheScreen();
  });

  test('a flush says that nothing was flushed', async () => {
    await renderRestricted();

    await pressButton('Flush DB');
    await typeText('Confirmation', '0');
    await pressButton('Flush');

    await screen.findByText('db 0 wasn’t flushed');
    expect(screen.getByText(/^NOPERM.*flushdb/)).toBeOnTheScreen();
  });
});

describe('with CONFIG renamed away', () => {
  const lockedServer = setUpServer({ config: ['rename-command CONFIG ""'] });

  test('keys can be browsed', async () => {
    await lockedServer.run('SET', 'a:1', 'x');

    await renderApp({ server: lockedServer });

    expect(
      await screen.findByRole('button', { name: 'a:1' }),
    ).toBeOnTheScreen();
  });

  test('the Config tab says that the command is turned off', async () => {
    await renderServer({ server: lockedServer });

    await pressTab('Config');

    expect(
      await screen.findByText(/CONFIG GET is turned off on this server/),
    ).toBeOnTheScreen();
  });

  test('the slow log still loads', async () => {
    await renderServer({ server: lockedServer });

    await pressTab('Latency');

    expect(
      await screen.findByText(/^No slow commands$|^\d+ slow calls?$/),
    ).toBeOnTheScreen();
  });
});
