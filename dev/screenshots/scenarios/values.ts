import type { Page } from 'playwright-core';
import {
  openConnection,
  pressButton,
  pressTab,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import {
  createProduct,
  encodeJson,
  mapRange,
} from '../../sample-data/sampleValues';
import type { Scenario } from '../Scenario';
import { openKey } from '../steps/keys';

const INVALID_JSON = `{
  "id": 9007199254740993,
  "name": "Express checkout",
  "enabled": true,
  "regions": [
    "eu-west",
    "us-east"
  ],
  "fee": 1.50
  "retries": 3
}`;

async function openString(page: Page, name: string) {
  await openConnection(page);
  await openKey(page, name);
  await page.getByRole('tab', { name: 'Hex' }).waitFor();
}

async function openDocument(page: Page) {
  await openConnection(page, 'JSON documents');
  await openKey(page, 'config:checkout');
  await page.getByRole('tab', { name: 'Tree' }).waitFor();
}

async function changeQuantity(page: Page) {
  await openString(page, 'legacy:cart:48213');
  await pressButton(page, /^qty/);
  await typeText(page, 'Value', '3');
}

async function openNewKey(page: Page, connectionName?: string) {
  await openConnection(page, connectionName);
  await pressButton(page, 'New key');
  await waitForText(page, 'Sorted set');
}

/** The Key Browser has type chips of the same names, and comes first. */
function selectType(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

const stringScenarios: Omit<Scenario, 'screen'>[] = [
  { state: 'text', run: ({ page }) => openString(page, 'banner:home') },
  {
    state: 'formatted',
    async run({ page }) {
      await openString(page, 'cache:product:1042');
      await pressButton(page, 'Format');
    },
  },
  {
    state: 'escaped',
    prepare: async ({ server }) => {
      await server.run(
        'SET',
        'mail:raw',
        'Subject: Your order\r\n\r\nIt ships today.\0',
      );
    },
    run: ({ page }) => openString(page, 'mail:raw'),
  },
  {
    state: 'hex',
    async run({ page }) {
      await openString(page, 'cache:page:home');
      await pressTab(page, 'Hex');
    },
  },
  {
    state: 'gzip',
    async run({ page }) {
      await openString(page, 'cache:page:home');
      await waitForText(page, 'gzip › JSON');
    },
  },
  {
    state: 'message-pack',
    async run({ page }) {
      await openString(page, 'cache:recommendations:1001');
      await waitForText(page, 'MessagePack');
    },
  },
  {
    state: 'partial',
    async run({ page }) {
      await openString(page, 'cache:catalog:export');
      await waitForText(page, '"sku"');
    },
  },
  {
    state: 'conflict',
    async run({ page, server }) {
      await openString(page, 'banner:home');
      await typeText(page, 'Value', 'Winter sale: 30% off until Sunday');
      await server.run(
        'SET',
        'banner:home',
        'Winter sale: 25% off until Sunday',
      );
      await pressButton(page, 'Save');
      await waitForText(page, 'Someone else changed this');
    },
  },
  { state: 'php', run: ({ page }) => openString(page, 'legacy:cart:48213') },
  {
    state: 'java',
    run: ({ page }) => openString(page, 'legacy:spring:session'),
  },
  {
    state: 'element-tree',
    prepare: async ({ server }) => {
      const cart = 'a:2:{s:3:"sku";s:3:"A-1";s:3:"qty";i:2;}';
      await server.run('HSET', 'legacy:carts', '48213', cart);
    },
    async run({ page }) {
      await openConnection(page);
      await openKey(page, 'legacy:carts');
      await pressButton(page, /^48213, /);
      await waitForText(page, '2 fields');
    },
  },
  { state: 'scalar', run: ({ page }) => changeQuantity(page) },
  {
    state: 'change',
    prepare: ({ connections }) => ({
      connections: connections.map((seed) => ({
        ...seed,
        group: 'production',
      })),
    }),
    async run({ page }) {
      await changeQuantity(page);
      await pressButton(page, 'Save');
      await waitForText(page, 'Save this change?');
    },
  },
  {
    state: 'breaking-edit',
    async run({ page }) {
      await openString(page, 'legacy:session:9f2c');
      await pressTab(page, 'Text');
      await typeText(
        page,
        'Value',
        'user_id|i:48213;email|s:15:"ada@example.co.uk";',
      );
      await pressButton(page, 'Save');
      await waitForText(page, 'Save anyway');
    },
  },
  {
    state: 'corrupt',
    prepare: async ({ server }) => {
      await server.run(
        'SET',
        'legacy:cut',
        '\xac\xed\0\x05sr\0\x11java.util.Has',
      );
    },
    run: ({ page }) => openString(page, 'legacy:cut'),
  },
  {
    state: 'decode-as',
    async run({ page }) {
      await openString(page, 'legacy:quote:7');
      await pressButton(page, 'Value actions');
      await pressButton(page, 'Decode as');
      await waitForText(page, 'Automatic');
    },
  },
  {
    state: 'hyperloglog',
    run: ({ page }) => openString(page, 'legacy:visitors'),
  },
];

const jsonScenarios: Omit<Scenario, 'screen'>[] = [
  { state: 'tree', run: ({ page }) => openDocument(page) },
  {
    state: 'add-property',
    async run({ page }) {
      await openDocument(page);
      await pressButton(page, 'Actions for root');
      await pressButton(page, 'Add property');
      await typeText(page, 'Name', 'currency');
    },
  },
  {
    state: 'by-path',
    prepare: async ({ jsonServer }) => {
      const products = mapRange(12_000, (index) => [createProduct(index)]);
      const catalog = { revision: 218, locale: 'de-CH', products };
      await jsonServer.run(
        'JSON.SET',
        'config:catalog',
        '$',
        encodeJson(catalog),
      );
    },
    async run({ page }) {
      await openConnection(page, 'JSON documents');
      await openKey(page, 'config:catalog');
      await pressButton(page, /^products/);
      await waitForText(page, 'of 12,000');
    },
  },
  {
    state: 'share-key',
    async run({ page }) {
      await openDocument(page);
      await pressButton(page, 'Key actions');
      await pressButton(page, 'Share as text');
      await waitForText(page, 'This reads all of');
    },
  },
  {
    state: 'long-parse-error',
    async run({ page }) {
      const lines = mapRange(400, (index) => [`  ${index},`]);
      lines[200] = '  200 201,';
      await openDocument(page);
      await pressTab(page, 'Text');
      await typeText(page, 'Value', `[\n${lines.join('\n')}\n  400\n]`);
      await pressButton(page, 'Go to it');
    },
  },
  {
    state: 'parse-error',
    async run({ page }) {
      await openDocument(page);
      await pressTab(page, 'Text');
      await typeText(page, 'Value', INVALID_JSON);
      await waitForText(page, 'Line 10, column 3');
    },
  },
];

const newKeyScenarios: Omit<Scenario, 'screen'>[] = [
  { state: 'empty', run: ({ page }) => openNewKey(page) },
  {
    state: 'name-taken',
    async run({ page }) {
      await openNewKey(page);
      await typeText(page, 'Name', 'user:1001');
      await selectType(page, 'Hash');
      await typeText(page, 'Field', 'email');
      await typeText(page, 'Value', 'mia@example.com');
      await pressButton(page, 'Add field');
      await pressButton(page, 'Save');
      await waitForText(page, 'already exists');
    },
  },
  {
    state: 'invalid-score',
    async run({ page }) {
      await openNewKey(page);
      await typeText(page, 'Name', 'leaderboard:daily');
      await selectType(page, 'Sorted set');
      await typeText(page, 'Member', 'ada_1001');
      await typeText(page, 'Score', '12,5');
      await pressButton(page, 'Save');
      await page.getByText('with a dot').scrollIntoViewIfNeeded();
    },
  },
  {
    state: 'json',
    async run({ page }) {
      await openNewKey(page, 'JSON documents');
      await typeText(page, 'Name', 'config:returns');
      await selectType(page, 'JSON');
      await typeText(page, 'Value', '{\n  "days": 30,\n  “free”: true\n}');
      await page.getByText('curly quote').scrollIntoViewIfNeeded();
    },
  },
];

export const scenarios: Scenario[] = [
  ...stringScenarios.map((scenario) => ({ screen: 'string', ...scenario })),
  ...jsonScenarios.map((scenario) => ({ screen: 'json', ...scenario })),
  ...newKeyScenarios.map((scenario) => ({ screen: 'new-key', ...scenario })),
  {
    screen: 'module',
    state: 'summary',
    prepare: async ({ jsonServer }) => {
      await jsonServer.run('BF.RESERVE', 'seen:emails', '0.001', 250_000);
    },
    async run({ page }) {
      await openConnection(page, 'JSON documents');
      await openKey(page, 'seen:emails');
      await waitForText(page, 'Capacity');
    },
  },
  {
    screen: 'value',
    state: 'full-screen',
    async run({ page }) {
      await openString(page, 'legacy:spring:session');
      await pressButton(page, /^user/);
      await page.getByRole('heading', { name: 'user' }).waitFor();
    },
  },
];
