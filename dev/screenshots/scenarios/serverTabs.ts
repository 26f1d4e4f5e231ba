import type { Page } from 'playwright-core';
import { pressButton, typeText, waitForText } from '../../browser/pageActions';
import { MAX_LISTED_CLIENT_COUNT } from '../../../src/lib/server/clients';
import { AdminClient } from '../../server/AdminClient';
import type { Scenario, ScenarioEnvironment } from '../Scenario';
import {
  openServer,
  openTab,
  scrollToText,
  seedIncidents,
} from '../steps/server';

async function seedSlowLog({ server }: ScenarioEnvironment) {
  await server.runAll([
    ['CLIENT', 'SETNAME', 'checkout-api'],
    ['CONFIG', 'SET', 'slowlog-log-slower-than', 0],
    ['CONFIG', 'SET', 'latency-monitor-threshold', 1],
    ['CONFIG', 'SET', 'masterauth', 'sample-secret'],
    ['HGETALL', 'index:products'],
    ['KEYS', 'cache:*'],
    ['ZRANGE', 'leaderboard:weekly', 0, -1, 'WITHSCORES'],
    ['SET', 'report:yearly', 'x'.repeat(3_000_000)],
    ['GET', 'report:yearly'],
    ['EVAL', 'for i = 1, 3000000 do end return 1', 0],
    ['CONFIG', 'SET', 'slowlog-log-slower-than', 10_000],
  ]);
}

async function connectClients(page: Page, { link }: ScenarioEnvironment) {
  const names = [
    'checkout-api',
    'checkout-api',
    'checkout-api',
    'cart-worker',
    'email-sender',
    'metrics',
  ];
  for (const name of names) {
    const client = new AdminClient(link);
    page.on('close', () => client.close());
    await client.run('CLIENT', 'SETNAME', name);
    await client.run('HGETALL', 'user:1001');
  }
}

async function seedDenials({ server, link }: ScenarioEnvironment) {
  const { username, password } = await server.createUser(
    '~cart:* ~session:* &orders +@read +@write +@connection -@dangerous',
    'checkout',
  );
  await server.run('ACL', 'SETUSER', 'former-analyst', 'off', '~*', '+@read');
  const client = new AdminClient(link);
  await client
    .runAll([
      ['AUTH', username, password],
      ['CLIENT', 'SETNAME', 'checkout-api'],
      ['KEYS', '*'],
      ['KEYS', '*'],
      ['GET', 'user:1001'],
      ['AUTH', 'former-analyst', 'outdated'],
    ])
    .catch(() => client.close());
}

async function openIncidentLatency(page: Page) {
  await openServer(page, 'Cache EU');
  await pressButton(page, /SORT is slow/);
  await waitForText(page, /^Server time, last ([5-9]|10) s/);
}

async function editParameter(page: Page) {
  await openTab(page, 'Config', 'Often changed');
  await pressButton(page, 'maxmemory');
  await typeText(page, 'Value', '1.5 GB');
}

export const scenarios: Scenario[] = [
  {
    screen: 'server',
    state: 'latency',
    prepare: seedIncidents,
    run: ({ page }) => openIncidentLatency(page),
  },
  {
    screen: 'server',
    state: 'latency-group',
    prepare: seedIncidents,
    run: async ({ page }) => {
      await openIncidentLatency(page);
      await pressButton(page, /^SORT leaderboard:global \d+ calls/);
    },
  },
  {
    screen: 'server',
    state: 'latency-denied',
    aclRules: '~* +@all -@admin',
    run: async ({ page }) => {
      await openTab(page, 'Latency', /^Server time, last/);
      await scrollToText(page, 'Slow log');
    },
  },
  {
    screen: 'server',
    state: 'large-commands',
    prepare: seedSlowLog,
    run: async ({ page }) => {
      await openTab(page, 'Latency', /^Server time, last/);
      await scrollToText(page, 'Large replies');
    },
  },
  {
    screen: 'server',
    state: 'slow-log-empty',
    prepare: async ({ server }) => {
      await server.run('CONFIG', 'SET', 'slowlog-log-slower-than', 500_000);
      await server.run('SLOWLOG', 'RESET');
    },
    run: async ({ page }) => {
      await openTab(page, 'Latency', /^Server time, last/);
      await scrollToText(page, 'Slow log');
    },
  },
  {
    screen: 'server',
    state: 'clients',
    run: async ({ page, ...environment }) => {
      await connectClients(page, environment);
      await openTab(page, 'Clients', 'cart-worker');
      await pressButton(page, /^checkout-api/);
      await waitForText(page, 'calls/s');
    },
  },
  {
    screen: 'server',
    state: 'client',
    run: async ({ page, ...environment }) => {
      await connectClients(page, environment);
      await openTab(page, 'Clients', 'cart-worker');
      await pressButton(page, /^cart-worker/);
    },
  },
  {
    screen: 'server',
    state: 'client-kill',
    run: async ({ page, ...environment }) => {
      await connectClients(page, environment);
      await openTab(page, 'Clients', 'cart-worker');
      await pressButton(page, /^cart-worker/);
      await pressButton(page, 'Kill client');
      await waitForText(page, 'Kill this client?');
    },
  },
  {
    screen: 'server',
    state: 'clients-large',
    prepare: async ({ link, addCleanup }) => {
      for (let index = 0; index < MAX_LISTED_CLIENT_COUNT; index++) {
        const client = new AdminClient(link);
        addCleanup(() => client.close());
        await client.run('PING');
      }
    },
    run: ({ page }) => openTab(page, 'Clients', 'Load the list'),
  },
  {
    screen: 'server',
    state: 'access',
    prepare: seedDenials,
    run: ({ page }) => openTab(page, 'Access', 'Failed sign-in'),
  },
  {
    screen: 'server',
    state: 'config',
    run: ({ page }) => openTab(page, 'Config', 'Often changed'),
  },
  {
    screen: 'server',
    state: 'config-edit',
    run: ({ page }) => editParameter(page),
  },
  {
    screen: 'server',
    state: 'config-confirm',
    run: async ({ page }) => {
      await editParameter(page);
      await pressButton(page, 'Save');
      await waitForText(page, 'Change maxmemory?');
    },
  },
  {
    screen: 'server',
    state: 'config-denied',
    aclRules: '~* +@all -@admin',
    run: ({ page }) => openTab(page, 'Config', 'isn’t available'),
  },
];
