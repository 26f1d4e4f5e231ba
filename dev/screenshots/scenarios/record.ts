import type { Page } from 'playwright-core';
import {
  openConnection,
  pressButton,
  pressTab,
  waitForText,
} from '../../browser/pageActions';
import { mapRange } from '../../sample-data/sampleValues';
import { startClient } from '../../sample-data/startLiveTraffic';
import type { Scenario, ScenarioEnvironment } from '../Scenario';
import { openKey } from '../steps/keys';
import { openServer, seedIncidents } from '../steps/server';

const CART = 'cart:8f2c41';
const TICK_INTERVAL_MS = 200;

function startTraffic({ link, addCleanup }: ScenarioEnvironment) {
  addCleanup(
    startClient(link, 'storefront', TICK_INTERVAL_MS, (tick) => [
      ...mapRange(12, () => [['GET', 'flags:checkout']]),
      ...mapRange(4, (offset) => [['HGETALL', `user:${1001 + offset}`]]),
      ['HGETALL', CART],
      ['GET', `page:product:${tick}`],
    ]),
  );
  addCleanup(
    startClient(link, 'cart-worker', 3 * TICK_INTERVAL_MS, (tick) => [
      ['HSET', CART, 'revision', tick],
    ]),
  );
}

async function startRecording(page: Page, connectionName?: string) {
  await openServer(page, connectionName);
  await pressTab(page, 'Latency');
  await pressButton(page, 'Record');
}

async function openKeyRecording(page: Page) {
  await openConnection(page);
  await openKey(page, CART);
  await pressButton(page, 'Watch');
  await pressButton(page, 'Record who writes it');
}

export const scenarios: Scenario[] = [
  {
    screen: 'record',
    state: 'running',
    prepare: startTraffic,
    run: async ({ page }) => {
      await openKeyRecording(page);
      await pressTab(page, '30 s');
      await pressButton(page, 'Record');
      await waitForText(page, /^[1-9]\d calls so far$/);
    },
  },
  {
    screen: 'record',
    state: 'keys',
    prepare: startTraffic,
    run: async ({ page }) => {
      await startRecording(page);
      await waitForText(page, 'Calls in 5 s');
    },
  },
  {
    screen: 'record',
    state: 'calls',
    prepare: startTraffic,
    run: async ({ page }) => {
      await startRecording(page);
      await pressButton(page, new RegExp(`^${CART}`));
    },
  },
  {
    screen: 'record',
    state: 'key-start',
    run: ({ page }) => openKeyRecording(page),
  },
  {
    screen: 'record',
    state: 'key',
    prepare: startTraffic,
    run: async ({ page }) => {
      await openKeyRecording(page);
      await pressButton(page, 'Record');
      await waitForText(page, 'Calls in 5 s');
    },
  },
  {
    screen: 'record',
    state: 'stopped-empty',
    run: async ({ page }) => {
      await openKeyRecording(page);
      await pressButton(page, 'Record');
      await page.waitForTimeout(1000);
      await pressButton(page, 'Stop');
      await waitForText(page, 'No calls in');
    },
  },
  {
    screen: 'record',
    state: 'no-room',
    prepare: seedIncidents,
    run: async ({ page }) => {
      await startRecording(page, 'Cache EU');
      await pressButton(page, 'Rank by frequency');
      await waitForText(page, /^Most used of/);
    },
  },
];
