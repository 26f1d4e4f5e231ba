import { gzipSync } from 'node:zlib';
import type { Page } from 'playwright-core';
import {
  openConnection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';

const EMAIL = 'ada@example.com';

async function openValueSearch(page: Page, connectionName?: string) {
  await openConnection(page, connectionName);
  await pressButton(page, 'List options');
  await pressButton(page, 'Search in values');
  await waitForText(page, 'Find the key that holds');
}

async function searchValues(page: Page, text: string) {
  await typeText(page, 'Text to find', text);
  await pressButton(page, 'Search');
}

const states: Omit<Scenario, 'screen'>[] = [
  { state: 'intro', run: ({ page }) => openValueSearch(page) },
  {
    state: 'results',
    prepare: async ({ server }) => {
      const receipt = `{"order":88213,"status":"sent","to":"${EMAIL}","attempts":1}`;
      await server.runAll([
        ['HSET', 'session:9f2c41d07be3', 'user_id', 1001, 'email', EMAIL],
        ['SET', 'receipt:88213', gzipSync(receipt).toString('latin1')],
        ['SET', 'export:customers', 'x'.repeat(3_000_000)],
      ]);
    },
    run: async ({ page }) => {
      await openValueSearch(page);
      await searchValues(page, EMAIL);
      await waitForText(page, 'receipt:88213');
      await page.getByRole('progressbar').waitFor({ state: 'detached' });
    },
  },
  {
    state: 'running',
    run: async ({ page, link }) => {
      await openValueSearch(page);
      link.holdReplies('SCAN');
      await searchValues(page, EMAIL);
      await waitForText(page, 'Searching…');
    },
  },
  {
    state: 'stopped',
    run: async ({ page, link }) => {
      await openValueSearch(page);
      link.holdReplies('SCAN');
      await searchValues(page, EMAIL);
      await pressButton(page, 'Stop');
      link.releaseReplies();
      await waitForText(page, 'was stopped');
    },
  },
  {
    state: 'budget-spent',
    prepare: ({ server }) =>
      server.seedKeys(80, (id) => ['SETRANGE', `page:${id}`, 500_000, 'x']),
    run: async ({ page }) => {
      await openValueSearch(page);
      await searchValues(page, 'invoice-7');
      // The whole budget is downloaded and searched first.
      await page.getByText('Paused').waitFor({ timeout: 60_000 });
    },
  },
  {
    state: 'no-matches',
    run: async ({ page }) => {
      await openValueSearch(page, 'Job queue');
      await searchValues(page, 'invoice-7');
      await waitForText(page, 'No matches');
    },
  },
  {
    state: 'denied',
    aclRules: '~* +@all -scan',
    run: async ({ page }) => {
      await openValueSearch(page);
      await searchValues(page, EMAIL);
      await waitForText(page, 'stopped early');
    },
  },
];

export const scenarios: Scenario[] = states.map((state) => ({
  screen: 'value-search',
  ...state,
}));
