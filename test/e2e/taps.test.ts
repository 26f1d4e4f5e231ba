import type { Page } from 'playwright-core';
import { doubleTapElement } from '../../dev/browser/gestures';
import {
  openConnection,
  pressButton,
  pressTab,
  typeText,
  waitForText,
} from '../../dev/browser/pageActions';
import {
  startLinkProxy,
  type LinkProxy,
} from '../../dev/server/startLinkProxy';
import { waitUntil } from '../../dev/waitUntil';
import { setUpServer } from '../support/setUpServer';
import { setUpPreview } from './setUpPreview';

const server = setUpServer();
const preview = setUpPreview();
let link: LinkProxy;

beforeAll(async () => {
  link = await startLinkProxy(server);
});
afterAll(() => link.stop());

async function openServer(delayMs: number) {
  link.setDelay(delayMs);
  const connection = { name: 'Cache', host: link.host, port: link.port };
  const page = await preview.openPage({ connections: [connection] });
  await openConnection(page, 'Cache');
  return page;
}

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

describe.each([
  [120, 400],
  [300, 50],
])('a double tap %d ms apart, on a link of %d ms,', (intervalMs, delayMs) => {
  test('on Run keeps an open MULTI', async () => {
    const page = await openServer(delayMs);
    await pressTab(page, 'CLI');
    await typeText(page, 'Command', 'MULTI');
    await pressButton(page, 'Run');
    await waitForText(page, '(TX)');
    await typeText(page, 'Command', 'INCR a');

    await doubleTapElement(getButton(page, 'Run'), intervalMs);

    await waitForText(page, 'QUEUED');
    expect(await page.getByText('Cancelled').count()).toBe(0);
  });

  test('on Add and then on Save adds one element', async () => {
    await server.run('RPUSH', 'jobs', 'first');
    const page = await openServer(delayMs);
    await pressButton(page, 'jobs');

    await doubleTapElement(getButton(page, 'Add'), intervalMs);
    await typeText(page, 'Value', 'second');
    await doubleTapElement(getButton(page, 'Save'), intervalMs);

    await waitForText(page, '2 elements');
    expect(await server.run('LLEN', 'jobs')).toBe(2);
  });

  test('on a sheet’s Delete removes one of equal elements', async () => {
    await server.run('RPUSH', 'jobs', 'retry', 'retry', 'retry');
    const page = await openServer(delayMs);
    await pressButton(page, 'jobs');
    await pressButton(page, '0, retry');

    await doubleTapElement(getButton(page, 'Delete'), intervalMs);

    await waitForText(page, '2 elements');
    expect(await server.run('LLEN', 'jobs')).toBe(2);
  });

  test('on Publish sends one message', async () => {
    const page = await openServer(delayMs);
    await server.run('CONFIG', 'RESETSTAT');
    await pressTab(page, 'Pub/Sub');
    await typeText(page, 'Channel', 'news');
    await typeText(page, 'Message', 'hello');

    await doubleTapElement(getButton(page, 'Publish'), intervalMs);

    await getButton(page, 'Publish').tap({ trial: true });
    expect(await server.run('INFO', 'commandstats')).toContain(
      'cmdstat_publish:calls=1,',
    );
  });
});

test('a section keeps its scroll position while another is shown', async () => {
  await server.seedKeys(150, (index) => ['SET', `key-${index}`, 'x']);
  const page = await openServer(0);
  const rows = page.getByRole('button', { name: /^key-/ });
  await rows.first().hover();
  await page.mouse.wheel(0, 2000);
  const measureScroll = () =>
    rows.first().evaluate((row) => {
      let list: Element | null = row;
      while (list && list.scrollTop === 0) list = list.parentElement;
      return list?.scrollTop;
    });
  await waitUntil(async () => (await measureScroll()) === 2000);

  await pressTab(page, 'Server');
  await pressTab(page, 'CLI');
  await pressTab(page, 'Keys');

  expect(await measureScroll()).toBe(2000);
});
