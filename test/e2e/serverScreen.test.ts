import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  pressTab,
  waitForText,
} from '../../dev/browser/pageActions';
import { createConnectionSeed } from '../support/createConnectionSeed';
import { setUpServer } from '../support/setUpServer';
import { setUpPreview } from './setUpPreview';

const CLIENT_COUNT = 10_000;
const SOCKETS_PER_BATCH = 100;
const MAX_MOUNTED_ROW_COUNT = 60;

const server = setUpServer({ config: [`maxclients ${CLIENT_COUNT + 100}`] });
const preview = setUpPreview();
const sockets: Socket[] = [];

afterEach(() => {
  for (const socket of sockets.splice(0)) socket.resetAndDestroy();
});

async function connectClients(): Promise<void> {
  while (sockets.length < CLIENT_COUNT) {
    const batch = Array.from({ length: SOCKETS_PER_BATCH }, () =>
      connect(server.port, server.host),
    );
    sockets.push(...batch);
    for (const socket of batch) socket.write('PING\r\n');
    await Promise.all(batch.map((socket) => once(socket, 'data')));
  }
}

async function openServerScreen(): Promise<Page> {
  const connections = [createConnectionSeed(server)];
  const page = await preview.openPage({ connections });
  await openConnection(page, 'Test server');
  await openSection(page, 'Server');
  return page;
}

test('touching a chart shows the time of the nearest point', async () => {
  const page = await openServerScreen();
  const chart = page.getByRole('img', { name: /^Operations per second/ });
  await chart.waitFor();
  const width = (await chart.boundingBox())?.width ?? 0;

  await chart.hover({ position: { x: width - 20, y: 60 } });
  await page.mouse.down();

  await waitForText(page, /^At \d\d:/);
  expect(await page.getByText(/^At \d\d:/).count()).toBe(1);
});

test('only the visible rows of 10,000 clients are mounted', async () => {
  await connectClients();
  const page = await openServerScreen();

  await pressTab(page, 'Clients');
  await pressButton(page, 'Load the list');
  await pressButton(page, /^127\.0\.0\.1.*10,00\d clients/);
  await waitForText(page, /^127\.0\.0\.1:\d+$/);

  expect(await page.getByText(/^idle /).count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});

test('only the visible parameters are mounted', async () => {
  const page = await openServerScreen();

  await pressTab(page, 'Config');
  await waitForText(page, 'active-defrag-cycle-max');

  expect(await page.getByRole('button').count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});
