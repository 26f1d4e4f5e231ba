import type { Page } from 'playwright-core';
import { type DeviceName, DEVICES } from '../../dev/browser/devices';
import { swipeBetween } from '../../dev/browser/gestures';
import {
  openConnection,
  openSection,
  pressButton,
  typeText,
  waitForText,
} from '../../dev/browser/pageActions';
import { openKey, searchKeys } from '../../dev/screenshots/steps/keys';
import { waitUntil } from '../../dev/waitUntil';
import { createConnectionSeed } from '../support/createConnectionSeed';
import { setUpServer } from '../support/setUpServer';
import { setUpPreview } from './setUpPreview';

const server = setUpServer();
const preview = setUpPreview();

beforeEach(async () => {
  await server.seedKeys(1000, (index) => ['SET', `k:${index}`, 'x']);
  await server.run('SET', 'banner:home', 'Winter sale', 'EX', 600);
});

async function openKeyBrowser(device?: DeviceName): Promise<Page> {
  const connections = [createConnectionSeed(server)];
  const page = await preview.openPage({ connections, device });
  await openConnection(page, 'Test server');
  return page;
}

test('a user connects, finds a key and changes it, and the server holds the change', async () => {
  const page = await openKeyBrowser();

  await searchKeys(page, 'banner:*');
  await pressButton(page, 'banner:home');
  await typeText(page, 'Value', 'Spring sale');
  await pressButton(page, 'Save');
  await waitForText(page, 'Value saved');

  expect(await server.run('GET', 'banner:home')).toBe('Spring sale');
  expect(await server.run('TTL', 'banner:home')).toBeGreaterThan(0);
});

test('a draft survives the change from split view to one pane and back', async () => {
  const page = await openKeyBrowser('tablet');
  await openKey(page, 'banner:home');
  await typeText(page, 'Value', 'Draft');

  await page.setViewportSize({ width: 600, height: 960 });
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await page.setViewportSize(DEVICES.tablet);
  await page.getByRole('button', { name: 'banner:home' }).waitFor();

  expect(await page.getByRole('textbox', { name: 'Value' }).inputValue()).toBe(
    'Draft',
  );
});

test('a swipe from the left edge returns to the list instead of opening the drawer', async () => {
  const page = await openKeyBrowser();
  await openKey(page, 'banner:home');
  await page.getByRole('button', { name: 'Back' }).click({ trial: true });

  await swipeBetween(page, { x: 10, y: 300 }, { x: 330, y: 300 });
  await page.getByRole('textbox', { name: 'Pattern' }).waitFor();

  expect(await page.getByRole('navigation').count()).toBe(0);
});

test('scrolling to the end loads pages until every key is listed', async () => {
  const page = await openKeyBrowser();
  await waitForText(page, /of 1,001 keys/);
  await page.getByTestId('key-list').hover();
  const completeLabel = page.getByText('1,001 keys', { exact: true });

  await waitUntil(async () => {
    await page.mouse.wheel(0, 4000);
    return completeLabel.isVisible();
  });

  expect(
    await page.getByTestId('key-list').getByRole('button').count(),
  ).toBeLessThan(100);
});

test('the key list keeps its scroll position while another section is shown', async () => {
  const page = await openKeyBrowser();
  await waitForText(page, /of 1,001 keys/);
  const list = page.getByTestId('key-list');
  await waitUntil(() =>
    list.evaluate((element) => {
      element.scrollTop = 1500;
      return element.scrollTop === 1500;
    }),
  );

  await openSection(page, 'Server');
  await waitForText(page, 'Operations per second');
  await openSection(page, 'Keys');
  await list.hover();

  expect(await list.evaluate((element) => element.scrollTop)).toBe(1500);
});
