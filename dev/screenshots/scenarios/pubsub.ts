import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  pressTab,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { AdminClient } from '../../server/AdminClient';
import { waitUntil } from '../../waitUntil';
import type { Scenario } from '../Scenario';
import { CLUSTER_NAME, seedCluster } from '../steps/cluster';

const SAMPLE_MESSAGES = [
  ['news.sport', 'Goal in the 38th minute'],
  ['orders', '{"id":77307,"state":"refunded"}'],
  ['news.tech', 'Release 4.2 is out'],
  ['orders', '{"id":77308,"state":"paid"}'],
  ['orders', '{"id":77309,"state":"shipped"}'],
  ['news.sport', 'Half time: 2-1'],
  ['orders', '{"id":77310,"state":"paid"}'],
] as const;

async function openPubSub(page: Page, connectionName?: string) {
  await openConnection(page, connectionName);
  await openSection(page, 'Pub/Sub');
  await waitForText(page, 'Watch messages live');
}

async function addSubscription(page: Page, name: string, kind?: string) {
  await pressButton(page, /^Add( subscription)?$/);
  if (kind) await pressTab(page, kind);
  await typeText(page, 'Name', name);
  await pressButton(page, 'Subscribe');
  await page
    .getByRole('button', { name: `Unsubscribe from ${name}` })
    .waitFor();
}

async function publishMessage(page: Page, channel: string, message: string) {
  await typeText(page, 'Channel', channel);
  await typeText(page, 'Message', message);
  await pressButton(page, 'Publish');
  await waitForText(page, 'Delivered to');
}

async function publishSamples(page: Page, server: AdminClient, roundCount = 1) {
  await waitForText(page, /^Live/);
  const rounds = Array.from({ length: roundCount }, () => SAMPLE_MESSAGES);
  await server.runAll(rounds.flat().map((message) => ['PUBLISH', ...message]));
  await waitForText(page, /^[1-9][\d,]* messages$/);
}

async function openFeed(page: Page, server: AdminClient, roundCount?: number) {
  await openPubSub(page);
  await addSubscription(page, 'news.*');
  await addSubscription(page, 'orders');
  await publishSamples(page, server, roundCount);
}

export const scenarios: Scenario[] = [
  { screen: 'pubsub', state: 'empty', run: ({ page }) => openPubSub(page) },
  {
    screen: 'pubsub',
    state: 'waiting',
    run: async ({ page }) => {
      await openPubSub(page);
      await addSubscription(page, 'deploys');
    },
  },
  {
    screen: 'pubsub',
    state: 'notifications-off',
    run: async ({ page }) => {
      await openPubSub(page);
      await addSubscription(page, '__keyspace@0__:cart:*');
      await waitForText(page, 'notifications are off');
    },
  },
  {
    screen: 'pubsub',
    state: 'add',
    run: async ({ page, server }) => {
      await server.run('SUBSCRIBE', 'cache:invalidate');
      await server.run('SUBSCRIBE', 'deploys');
      await openPubSub(page);
      await pressButton(page, 'Add subscription');
      await waitForText(page, 'deploys');
    },
  },
  {
    screen: 'pubsub',
    state: 'feed',
    run: async ({ page, server }) => {
      await openFeed(page, server, 2);
      await publishMessage(page, 'news.x', 'hi');
    },
  },
  {
    screen: 'pubsub',
    state: 'scrolled',
    run: async ({ page, server }) => {
      await openFeed(page, server, 200);
      const feed = page.getByLabel('Messages', { exact: true });
      await feed.hover();
      // The feed can scroll only once enough messages have arrived.
      await waitUntil(async () => {
        await page.mouse.wheel(0, 300);
        return feed.evaluate(({ scrollTop }) => scrollTop > 0);
      });
      await publishSamples(page, server);
      await waitForText(page, /new messages?/);
    },
  },
  {
    screen: 'pubsub',
    state: 'gap',
    run: async ({ page, server, link }) => {
      await openFeed(page, server);
      link.dropSockets();
      await waitForText(page, 'Reconnected.');
      await pressButton(page, 'Open filter');
      await typeText(page, 'Filter messages', 'paid');
      await pressButton(page, 'Pause');
    },
  },
  {
    screen: 'pubsub',
    state: 'cluster',
    prepare: seedCluster,
    run: async ({ page }) => {
      await openPubSub(page, CLUSTER_NAME);
      await addSubscription(page, 'news.*');
      await addSubscription(page, 'orders', 'Sharded');
      await waitForText(page, /^Live/);
      await publishMessage(page, 'news.tech', 'Release 4.2 is out');
      await pressButton(page, 'Sharded');
      await publishMessage(page, 'orders', '{"id":77310,"state":"paid"}');
      await waitForText(page, '2 messages');
    },
  },
  {
    screen: 'pubsub',
    state: 'cluster-add',
    prepare: seedCluster,
    run: async ({ page }) => {
      await openPubSub(page, CLUSTER_NAME);
      await pressButton(page, 'Add subscription');
      await pressTab(page, 'Sharded');
      await waitForText(page, 'No other channel');
    },
  },
  {
    screen: 'pubsub',
    state: 'denied',
    aclRules: '~* resetchannels &news.* +@all',
    run: async ({ page, server }) => {
      await openFeed(page, server);
      await waitForText(page, 'Not subscribed to orders');
    },
  },
];
