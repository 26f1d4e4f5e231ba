import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  pressTab,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';
import { openKey } from '../steps/keys';

async function openQueues(page: Page, connectionName = 'Job queue') {
  await openConnection(page, connectionName);
  await openSection(page, 'Queues');
}

async function openEmails(page: Page) {
  await openQueues(page);
  await pressButton(page, 'Find queues');
  await pressButton(page, /^bull:emails/);
  await waitForText(page, '124 jobs');
}

async function askToRetry(page: Page) {
  await openEmails(page);
  await pressButton(page, /124 jobs/);
  await pressButton(page, 'Retry 124 jobs');
  await waitForText(page, 'Retry 124 jobs?');
}

export const scenarios: Scenario[] = [
  { screen: 'queues', state: 'intro', run: ({ page }) => openQueues(page) },
  {
    screen: 'queues',
    state: 'empty',
    run: async ({ page }) => {
      await openQueues(page, 'Checkout cache');
      await pressButton(page, 'Find queues');
      await waitForText(page, 'No queues found');
    },
  },
  {
    screen: 'queues',
    state: 'list',
    run: async ({ page, server }) => {
      await openQueues(page);
      await pressButton(page, 'Find queues');
      await waitForText(page, 'Paused');
      await server.runAll([
        ['SELECT', 1],
        ['LPUSH', 'bull:emails:wait', 601, 602, 603],
      ]);
      await waitForText(page, /^Growing/);
    },
  },
  { screen: 'queue', state: 'failed', run: ({ page }) => openEmails(page) },
  {
    screen: 'queue',
    state: 'waiting',
    run: async ({ page }) => {
      await openEmails(page);
      await pressTab(page, /^Waiting/);
      await waitForText(page, /^#249/);
    },
  },
  { screen: 'queue', state: 'retry', run: ({ page }) => askToRetry(page) },
  {
    screen: 'queue',
    state: 'retrying',
    run: async ({ page, link }) => {
      await askToRetry(page);
      link.setDelay(20_000);
      await pressButton(page, 'Retry');
      await waitForText(page, 'Retrying jobs');
    },
  },
  {
    screen: 'queue',
    state: 'job',
    run: async ({ page }) => {
      await openEmails(page);
      await pressButton(page, /^#246/);
      await waitForText(page, 'orderId');
    },
  },
  {
    screen: 'queue',
    state: 'key-link',
    run: async ({ page }) => {
      await openConnection(page, 'Job queue');
      await openKey(page, 'bull:emails:100');
      await waitForText(page, /BullMQ queue/);
    },
  },
];
