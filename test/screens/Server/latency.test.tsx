import { screen, waitFor } from '@testing-library/react-native';
import { AdminClient } from '../../../dev/server/AdminClient';
import { setUpAppState } from '../../support/deviceEvents';
import { limitMemory } from '../../support/limitMemory';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer({ config: ['slowlog-log-slower-than -1'] });
const setAppState = setUpAppState();

const waitForMonitorCount = (expectedCount: number) =>
  waitFor(async () => {
    const list = String(await server.run('CLIENT', 'LIST'));
    expect(list.match(/flags=O/g) ?? []).toHaveLength(expectedCount);
  });

async function openTab(tab: string) {
  await renderApp({ server, connection: { isReadOnly: true } });
  await openSection('Server');
  await pressTab(tab);
}

describe('a slow call', () => {
  beforeEach(() =>
    server.runAll([
      ['CLIENT', 'SETNAME', 'reports-cron'],
      ['HSET', 'board', 'leader', 'ada'],
      ['CONFIG', 'SET', 'slowlog-log-slower-than', 0],
      ['SLOWLOG', 'RESET'],
      ['HGETALL', 'board'],
      ['CONFIG', 'SET', 'slowlog-log-slower-than', -1],
    ]),
  );

  async function openGroup() {
    await openTab('Latency');
    await screen.findByText(/^Server time, last/);
    await pressButton(/^HGETALL board.*1 call · reports-cron/);
  }

  test('leads to its key', async () => {
    await openGroup();

    await pressButton(/^Open the key/);

    expect(await screen.findByText('leader')).toBeOnTheScreen();
  });

  test('leads to its client', async () => {
    await openGroup();

    await pressButton(/^See the client/);

    expect(await screen.findByText(/^1 of \d+ clients$/)).toBeOnTheScreen();
  });
});

test('a recording from Watch names the client that writes the key', async () => {
  await server.runAll([
    ['CLIENT', 'SETNAME', 'deployer'],
    ['SET', 'flag', 0],
  ]);
  await renderApp({ server });
  await pressButton('flag');
  await pressButton('Watch');
  await pressButton('Record who writes it');

  await pressButton('Record');
  await waitForMonitorCount(1);
  await server.run('SET', 'flag', 1);

  expect(
    await screen.findByRole('button', { name: /^deployer.*1 write/ }),
  ).toBeOnTheScreen();
});

test('a recording ends when the app leaves the foreground', async () => {
  await openTab('Latency');
  await pressButton('Record');
  await waitForMonitorCount(1);

  await setAppState('background');

  await waitForMonitorCount(0);
  await setAppState('active');
  expect(await screen.findByText(/^Stopped early/)).toBeOnTheScreen();
});

test('a server without room for a recording ranks its keys by frequency', async () => {
  await limitMemory(server, 'allkeys-lfu', 1_500_000);
  await server.run('SET', 'hot', 1);
  await openTab('Latency');

  await pressButton('Record');
  await screen.findByText(/would pile up in the server’s memory/);
  await pressButton('Rank by frequency');

  expect(await screen.findByText('Most used of 1 key')).toBeOnTheScreen();
});

test('a group of clients expands to its sockets', async () => {
  const workers = [new AdminClient(server), new AdminClient(server)];
  await Promise.all(
    workers.map((worker) => worker.run('CLIENT', 'SETNAME', 'api')),
  );
  await openTab('Clients');

  await pressButton(/^api.*2 clients/);

  expect(await screen.findAllByText('CLIENT SETNAME')).toHaveLength(2);
  workers.forEach((worker) => worker.close());
});

test('Access lists a failed sign-in and the rules of a user', async () => {
  await server.createUser('~app:* +@read', 'app');
  await server.run('AUTH', 'app', 'outdated').catch(() => undefined);

  await openTab('Access');

  expect(await screen.findByText('Failed sign-in')).toBeOnTheScreen();
  expect(
    await screen.findByText(
      /^May run read commands\. Keys that match app:\*\./,
    ),
  ).toBeOnTheScreen();
});

test('Access lists the denials of further users on request', async () => {
  await server.run('ACL', 'LOG', 'RESET');
  for (let index = 0; index < 8; index++) {
    await server.run('AUTH', `guess-${index}`, 'wrong').catch(() => undefined);
  }
  await openTab('Access');

  await pressButton('Show 3 more');

  expect(screen.getAllByText('Failed sign-in')).toHaveLength(8);
});
