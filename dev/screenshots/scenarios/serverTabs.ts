import type { Page } from 'playwright-core';
import { pressButton, typeText } from '../../browser/pageActions';
import { AdminClient } from '../../server/AdminClient';
import type { Scenario, ScenarioEnvironment } from '../Scenario';
import { openTab } from '../steps/server';

async function seedSlowLog({ server }: ScenarioEnvironment) {
  await server.runAll([
    ['CLIENT', 'SETNAME', 'checkout-api'],
    ['CONFIG', 'SET', 'slowlog-log-slower-than', 0],
    ['CONFIG', 'SET', 'masterauth', 'sample-secret'],
    ['HGETALL', 'index:products'],
    ['KEYS', 'cache:*'],
    ['ZRANGE', 'leaderboard:weekly', 0, -1, 'WITHSCORES'],
    ['EVAL', 'for i = 1, 3000000 do end return 1', 0],
    ['CONFIG', 'SET', 'slowlog-log-slower-than', 10_000],
  ]);
}

async function connectClients(page: Page, { link }: ScenarioEnvironment) {
  const names = ['checkout-api', 'cart-worker', 'email-sender', 'metrics'];
  for (const name of names) {
    const client = new AdminClient(link);
    page.on('close', () => client.close());
    await client.run('CLIENT', 'SETNAME', name);
    await client.run('HGETALL', 'user:1001');
  }
}

export const scenarios: Scenario[] = [
  {
    screen: 'server',
    state: 'slow-log',
    prepare: seedSlowLog,
    run: ({ page }) => openTab(page, 'Latency', 'HGETALL'),
  },
  {
    screen: 'server',
    state: 'slow-log-entry',
    devices: ['phone', 'tablet'],
    prepare: seedSlowLog,
    run: async ({ page }) => {
      await openTab(page, 'Latency', 'HGETALL');
      await pressButton(page, /^EVAL/);
    },
  },
  {
    screen: 'server',
    state: 'slow-log-empty',
    devices: ['phone', 'tablet'],
    prepare: async ({ server }) => {
      await server.run('CONFIG', 'SET', 'slowlog-log-slower-than', 500_000);
      await server.run('SLOWLOG', 'RESET');
    },
    run: ({ page }) => openTab(page, 'Latency', 'No slow commands'),
  },
  {
    screen: 'server',
    state: 'clients',
    run: async ({ page, ...environment }) => {
      await connectClients(page, environment);
      await openTab(page, 'Clients', 'cart-worker');
    },
  },
  {
    screen: 'server',
    state: 'client',
    devices: ['phone', 'tablet'],
    run: async ({ page, ...environment }) => {
      await connectClients(page, environment);
      await openTab(page, 'Clients', 'cart-worker');
      await pressButton(page, /^cart-worker/);
    },
  },
  {
    screen: 'server',
    state: 'config',
    run: async ({ page }) => {
      await openTab(page, 'Config', /\d+ parameters/);
      await typeText(page, 'Search configuration', 'max');
    },
  },
  {
    screen: 'server',
    state: 'config-edit',
    devices: ['phone', 'tablet'],
    run: async ({ page }) => {
      await openTab(page, 'Config', /\d+ parameters/);
      await typeText(page, 'Search configuration', 'maxmemory-policy');
      await pressButton(page, 'maxmemory-policy');
      await typeText(page, 'Value', 'allkeys-lru');
      await pressButton(page, 'Save');
    },
  },
];
