import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { AdminClient } from '../../server/AdminClient';
import { startTcpServer } from '../../server/startTcpServer';
import type { Scenario } from '../Scenario';
import { CLUSTER_NAME, killShard, seedCluster } from '../steps/cluster';
import { openServer, openTab, scrollToText } from '../steps/server';

const RESTRICTED_RULES = '~* &* +@all -@dangerous';
const LOAD_STEP_COUNT = 50;
const LOAD_STEP_MS = 300;

async function openOverview(page: Page, connectionName?: string) {
  await openServer(page, connectionName);
  await waitForText(page, 'Operations per second');
}

/** Varies the load for long enough to give the charts a shape. */
async function generateLoad(page: Page, server: AdminClient) {
  for (let step = 0; step < LOAD_STEP_COUNT; step++) {
    const count = Math.round(1500 + 900 * Math.sin(step / 5));
    await server.seedKeys(count, (index) =>
      index % 30 === 0
        ? ['SET', `load:${step}:${index}`, 'x'.repeat(400)]
        : ['GET', index % 40 === 1 ? 'missing' : 'banner:home'],
    );
    await page.waitForTimeout(LOAD_STEP_MS);
  }
}

export const scenarios: Scenario[] = [
  {
    screen: 'server',
    state: 'overview',
    prepare: async ({ server }) => {
      await server.run('CONFIG', 'SET', 'maxmemory', '32mb');
    },
    run: async ({ page, server }) => {
      await openOverview(page);
      await generateLoad(page, server);
    },
  },
  {
    screen: 'server',
    state: 'touched-point',
    run: async ({ page }) => {
      await openOverview(page);
      await page.waitForTimeout(5000);
      const chart = page.getByRole('img', { name: /^Operations per second/ });
      const width = await chart.evaluate((element) => element.clientWidth);
      await chart.hover({ position: { x: 0.85 * width, y: 60 } });
      await page.mouse.down();
      await waitForText(page, /^At \d\d:/);
    },
  },
  {
    screen: 'server',
    state: 'details',
    run: async ({ page }) => {
      await openOverview(page);
      await pressButton(page, /^Clients \d/);
      await scrollToText(page, 'Details');
    },
  },
  {
    screen: 'server',
    state: 'warnings',
    run: async ({ page, server }) => {
      const brokenPrimary = await startTcpServer((socket) => socket.destroy());
      page.on('close', () => void brokenPrimary.stop());
      await server.runAll([
        ['CONFIG', 'SET', 'maxmemory-policy', 'allkeys-lru'],
        ['CONFIG', 'SET', 'maxmemory', '3mb'],
        ['REPLICAOF', brokenPrimary.host, brokenPrimary.port],
      ]);
      await openOverview(page);
    },
  },
  {
    screen: 'server',
    state: 'loading',
    run: async ({ page, link }) => {
      await openConnection(page);
      link.holdReplies('INFO');
      await openSection(page, 'Server');
    },
  },
  {
    screen: 'server',
    state: 'offline',
    run: async ({ page }) => {
      await openOverview(page);
      await page.context().setOffline(true);
      await waitForText(page, 'Figures from');
    },
  },
  {
    screen: 'server',
    state: 'denied',
    aclRules: RESTRICTED_RULES,
    run: ({ page }) => openTab(page, 'Overview', 'figures aren’t available'),
  },
  {
    screen: 'server',
    state: 'flush',
    run: async ({ page }) => {
      await openOverview(page, 'Sessions EU');
      await pressButton(page, 'Flush DB');
      await typeText(page, 'Confirmation', 'Sessions');
    },
  },
  {
    screen: 'server',
    state: 'cluster',
    prepare: seedCluster,
    run: async ({ page }) => {
      await openOverview(page, CLUSTER_NAME);
      await scrollToText(page, 'Nodes');
    },
  },
  {
    screen: 'server',
    state: 'cluster-replica',
    prepare: seedCluster,
    run: async ({ page, getCluster }) => {
      const { host, replicas } = await getCluster();
      await openOverview(page, CLUSTER_NAME);
      await pressButton(page, `Show node ${host}:${replicas[0]?.port}`);
      await waitForText(page, 'Replica · link up');
      await waitForText(page, 'No problems found');
    },
  },
  {
    screen: 'server',
    state: 'cluster-picker',
    prepare: seedCluster,
    run: async ({ page }) => {
      await openOverview(page, CLUSTER_NAME);
      await pressButton(page, /^Choose node/);
      await waitForText(page, 'Cluster node');
    },
  },
  {
    screen: 'server',
    state: 'cluster-partial',
    prepare: seedCluster,
    run: async ({ page, ...environment }) => {
      await openOverview(page, CLUSTER_NAME);
      await killShard(environment);
      await waitForText(page, 'Part of the cluster is down');
    },
  },
  {
    screen: 'server',
    state: 'cluster-flush-failed',
    prepare: seedCluster,
    run: async ({ page, ...environment }) => {
      await openOverview(page, CLUSTER_NAME);
      await killShard(environment);
      await pressButton(page, 'Flush DB');
      await typeText(page, 'Confirmation', '0');
      await pressButton(page, 'Flush');
      await waitForText(page, 'only partly flushed');
    },
  },
];
