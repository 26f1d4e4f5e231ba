import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { AdminClient } from '../../server/AdminClient';
import type { Scenario } from '../Scenario';

const SAMPLE_MESSAGES = [
  ['news.sport', 'Goal in the 38th minute'],
  ['orders', '{"id":77307,"state":"refunded"}'],
  ['news.tech', 'Release 4.2 is out'],
  ['orders', '{"id":77308,"state":"paid"}'],
  ['orders', '{"id":77309,"state":"shipped"}'],
  ['news.sport', 'Half time: 2-1'],
  ['orders', '{"id":77310,"state":"paid"}'],
] as const;

async function openPubSub(page: Page) {
  await openConnection(page);
  await openSection(page, 'Pub/Sub');
  await waitForText(page, 'Watch messages live');
}

async function subscribe(page: Page, name: string) {
  await pressButton(page, /^Add( subscription)?$/);
  await typeText(page, 'Name', name);
  await pressButton(page, 'Subscribe');
  await page
    .getByRole('button', { name: `Unsubscribe from ${name}` })
    .waitFor();
}

async function publishSamples(page: Page, server: AdminClient, roundCount = 1) {
  await waitForText(page, /^Live/);
  const rounds = Array.from({ length: roundCount }, () => SAMPLE_MESSAGES);
  await server.runAll(rounds.flat().map((message) => ['PUBLISH', ...message]));
  await waitForText(page, /^[1-9][\d,]* messages$/);
}

async function openFeed(page: Page, server: AdminClient, roundCount?: number) {
  await openPubSub(page);
  await subscribe(page, 'news.*');
  await subscribe(page, 'orders');
  await publishSamples(page, server, roundCount);
}

export const scenarios: Scenario[] = [
  { screen: 'pubsub', state: 'empty', run: ({ page }) => openPubSub(page) },
  {
    screen: 'pubsub',
    state: 'waiting',
    run: async ({ page }) => {
      await openPubSub(page);
      await subscribe(page, 'deploys');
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
      await typeText(page, 'Channel', 'news.x');
      await typeText(page, 'Message', 'hi');
      await pressButton(page, 'Publish');
      await waitForText(page, 'Delivered to');
    },
  },
  {
    screen: 'pubsub',
    state: 'scrolled',
    run: async ({ page, server }) => {
      await openFeed(page, server, 200);
      await page.getByLabel('Messages', { exact: true }).hover();
      await page.mouse.wheel(0, 300);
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
    state: 'denied',
    aclRules: '~* resetchannels &news.* +@all',
    run: async ({ page, server }) => {
      await openFeed(page, server);
      await waitForText(page, 'Not subscribed to orders');
    },
  },
];
