import type { Page } from 'playwright-core';
import { pressButton, pressTab, waitForText } from '../../browser/pageActions';
import type { Scenario, ScenarioEnvironment } from '../Scenario';
import { CLUSTER_NAME, killShard, seedCluster } from '../steps/cluster';
import {
  openServer,
  openTab,
  scrollToText,
  seedIncidents,
} from '../steps/server';

const LAG_TIMEOUT_MS = 30_000;

/** Servers in every state that a row can show. */
async function seedFleet(environment: ScenarioEnvironment) {
  const { connections, server } = environment;
  const samples = connections.slice(0, 3);
  const restrictedUser = await server.createUser('~* +@all -@dangerous');
  const overrides = [{}, restrictedUser, { username: 'app', password: 'old' }];
  return {
    connections: [
      ...(await seedIncidents(environment)).connections,
      ...samples.map((seed, index) => ({ ...seed, ...overrides[index] })),
    ],
  };
}

async function checkAll(page: Page) {
  await pressButton(page, 'Check all');
  await waitForText(page, 'Checked just now');
}

function waitForLag(page: Page) {
  return page.getByText(/^Behind$/).waitFor({ timeout: LAG_TIMEOUT_MS });
}

export const scenarios: Scenario[] = [
  {
    screen: 'connections',
    state: 'checked',
    prepare: seedFleet,
    run: async ({ page }) => {
      // The delayed replica needs a few seconds to fall behind.
      await page.waitForTimeout(5000);
      await checkAll(page);
    },
  },
  {
    screen: 'connections',
    state: 'checking',
    run: async ({ page, link }) => {
      link.holdReplies();
      await pressButton(page, 'Check all');
      await waitForText(page, /^1 of \d+ answered$/);
    },
  },
  {
    screen: 'server',
    state: 'findings',
    prepare: seedIncidents,
    run: async ({ page }) => {
      await openServer(page, 'Cache EU');
      await waitForText(page, /^Evicting /);
      await waitForText(page, 'SORT is slow');
      await page.waitForTimeout(6000);
    },
  },
  {
    screen: 'server',
    state: 'report',
    prepare: seedIncidents,
    run: async ({ page }) => {
      await openServer(page, 'Cache EU');
      await waitForText(page, 'SORT is slow');
      await pressButton(page, 'Share');
    },
  },
  {
    screen: 'server',
    state: 'events',
    run: async ({ page, server }) => {
      await openServer(page);
      await waitForText(page, /^Hit rate, last/);
      await server.run('CONFIG', 'SET', 'maxmemory', '1mb');
      await waitForText(page, 'Events');
      await server.run('CONFIG', 'SET', 'maxmemory', '256mb');
      await waitForText(page, /^Ended: /);
      await scrollToText(page, 'Events');
    },
  },
  {
    screen: 'server',
    state: 'stale',
    run: async ({ page, link }) => {
      await openServer(page);
      await waitForText(page, /^Hit rate, last/);
      link.holdReplies();
      await waitForText(page, 'Figures from');
      await waitForText(page, 'The server isn’t answering');
    },
  },
  {
    screen: 'server',
    state: 'replicas',
    prepare: seedIncidents,
    run: async ({ page }) => {
      await openServer(page, 'Orders');
      await pressTab(page, 'Replicas');
      await waitForLag(page);
    },
  },
  {
    screen: 'server',
    state: 'replicas-empty',
    run: ({ page }) => openTab(page, 'Replicas', 'No replicas'),
  },
  {
    screen: 'server',
    state: 'replicas-cluster',
    prepare: seedCluster,
    run: async ({ page, ...environment }) => {
      await openServer(page, CLUSTER_NAME);
      await pressTab(page, 'Replicas');
      await waitForText(page, 'In sync');
      await killShard(environment);
      await waitForText(page, 'Unreachable');
      await page.getByText('Unreachable').last().scrollIntoViewIfNeeded();
    },
  },
];
