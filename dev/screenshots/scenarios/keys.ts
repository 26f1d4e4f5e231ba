import type { Page } from 'playwright-core';
import { encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { longPressElement } from '../../browser/gestures';
import {
  openConnection,
  pressButton,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';
import { CLUSTER_NAME, killShard, seedCluster } from '../steps/cluster';
import { searchKeys } from '../steps/keys';

const getRows = (page: Page) =>
  page.getByTestId('key-list').getByRole('button');

async function openList(page: Page, connectionName?: string) {
  await openConnection(page, connectionName);
  await waitForText(page, /^(no expiry|no access|\d+[dhm] \d+[hms])$/);
}

async function openTree(page: Page) {
  await openList(page);
  await pressButton(page, 'Search all keys');
  await waitForText(page, /^[\d,]+ keys$/);
  await pressButton(page, 'Show as tree');
}

async function selectRows(page: Page) {
  await openList(page, 'Sessions EU');
  await longPressElement(getRows(page).first());
  await getRows(page).nth(2).click();
  await waitForText(page, '2 selected');
}

const keysScenarios: Omit<Scenario, 'screen'>[] = [
  { state: 'list', run: ({ page }) => openList(page) },
  {
    state: 'loading',
    run: async ({ page, link }) => {
      link.holdReplies('SCAN');
      await openConnection(page);
      await waitForText(page, 'Looking for keys');
    },
  },
  {
    state: 'names-only',
    run: async ({ page, link }) => {
      link.holdReplies('TYPE');
      await openConnection(page);
      await waitForText(page, /of [\d,]+ keys/);
    },
  },
  {
    state: 'empty',
    run: async ({ page }) => {
      await openConnection(page, 'Laptop');
      await waitForText(page, 'No keys yet');
    },
  },
  {
    state: 'tree',
    run: async ({ page }) => {
      await openTree(page);
      await pressButton(page, 'cache:');
      await waitForText(page, 'export');
    },
  },
  {
    state: 'sorted',
    run: async ({ page }) => {
      await openList(page);
      await pressButton(page, 'List options');
      await pressButton(page, 'Sort loaded keys');
      await pressButton(page, 'Size, largest first');
      await waitForText(page, 'by size');
    },
  },
  {
    state: 'similar-names',
    prepare: async ({ server }) => {
      const names = [
        ...['x:שלום:7', 'x:7:שלום', 'x:trail', 'x:trail '],
        ...[871, 872].map((id) => `x:storefront:eu:${id}:recommendations:v2`),
      ];
      await server.runAll(names.map((name) => ['SET', encodeUtf8(name), 1]));
    },
    run: async ({ page }) => {
      await openList(page);
      await searchKeys(page, 'x:*');
      await waitForText(page, '6 matches');
    },
  },
  {
    state: 'prefix-actions',
    run: async ({ page }) => {
      await openTree(page);
      await pressButton(page, 'Actions for cache:');
      await waitForText(page, 'Copy pattern');
    },
  },
  { state: 'selection', run: ({ page }) => selectRows(page) },
  {
    state: 'selection-delete',
    run: async ({ page }) => {
      await selectRows(page);
      await pressButton(page, 'Delete');
      await waitForText(page, 'Delete 2 keys?');
    },
  },
  {
    state: 'selection-ttl',
    run: async ({ page }) => {
      await selectRows(page);
      await pressButton(page, 'Set TTL');
      await pressButton(page, '1 hour');
    },
  },
  {
    state: 'load-more',
    prepare: ({ server }) =>
      server.seedKeys(20, (id) => ['SET', `invoice:${id}`, 'paid']),
    run: async ({ page, link }) => {
      await openList(page);
      link.setDelay(400);
      await searchKeys(page, 'invoice:*');
      await waitForText(page, 'More keys may match');
      await page.getByText('More keys may match').scrollIntoViewIfNeeded();
    },
  },
  {
    state: 'searching',
    run: async ({ page, link }) => {
      await openList(page);
      link.holdReplies('SCAN');
      await pressButton(page, 'Search all keys');
      await page
        .getByRole('progressbar', { name: 'Search progress' })
        .waitFor();
    },
  },
  {
    state: 'nothing-found-yet',
    run: async ({ page, link }) => {
      await openList(page);
      link.setDelay(400);
      await searchKeys(page, 'invoice:*');
      await waitForText(page, 'Nothing found yet');
    },
  },
  {
    state: 'no-matches',
    run: async ({ page }) => {
      await openList(page, 'Job queue');
      await searchKeys(page, 'invoice:*');
      await waitForText(page, 'No matching keys');
    },
  },
  {
    state: 'name-not-found',
    run: async ({ page }) => {
      await openList(page);
      await searchKeys(page, 'product');
      await waitForText(page, 'No key with this name');
    },
  },
  {
    state: 'recent-patterns',
    run: async ({ page }) => {
      await openList(page);
      for (const pattern of ['user:10??', 'lock:*', 'cache:*']) {
        await searchKeys(page, pattern);
      }
      await pressButton(page, 'Pinned and recent');
      await pressButton(page, 'Pin lock:*');
      await waitForText(page, 'Clear recent patterns');
    },
  },
  {
    state: 'no-recent-patterns',
    run: async ({ page }) => {
      await openList(page);
      await pressButton(page, 'Pinned and recent');
      await waitForText(page, 'Nothing pinned or recent');
    },
  },
  {
    state: 'options',
    run: async ({ page }) => {
      await openList(page);
      await pressButton(page, 'List options');
      await waitForText(page, 'Select keys');
    },
  },
  {
    state: 'restricted-keys',
    aclRules: '~user:* +@all',
    run: ({ page }) => openList(page),
  },
  {
    state: 'denied',
    aclRules: '~* +@all -scan',
    run: async ({ page }) => {
      await openConnection(page);
      await waitForText(page, 'exact name to open it');
    },
  },
  {
    state: 'cluster-partial',
    prepare: seedCluster,
    run: async (environment) => {
      await killShard(environment);
      await openList(environment.page, CLUSTER_NAME);
      await waitForText(environment.page, 'This list is partial');
    },
  },
  {
    state: 'offline',
    run: async ({ page }) => {
      await openList(page);
      await page.context().setOffline(true);
      await waitForText(page, /offline/i);
    },
  },
  {
    state: 'open-key',
    run: async ({ page }) => {
      await openList(page);
      await searchKeys(page, 'user:*');
      await page
        .getByRole('button', { name: /^user:\d+$/ })
        .first()
        .click();
      await waitForText(page, 'Fields');
    },
  },
];

export const scenarios: Scenario[] = keysScenarios.map((scenario) => ({
  screen: 'keys',
  ...scenario,
}));
