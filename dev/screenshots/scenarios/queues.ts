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

async function findQueues(page: Page, connectionName?: string) {
  await openQueues(page, connectionName);
  await pressButton(page, 'Find queues');
}

async function openEmails(page: Page, expectedText = '124 jobs') {
  await findQueues(page);
  await pressButton(page, /^bull:emails/);
  await waitForText(page, expectedText);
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
    state: 'searching',
    run: async ({ page, link }) => {
      await openQueues(page);
      link.holdReplies('SCAN');
      await pressButton(page, 'Find queues');
      await waitForText(page, 'Looking for queues');
    },
  },
  {
    screen: 'queues',
    state: 'empty',
    run: async ({ page }) => {
      await findQueues(page, 'Checkout cache');
      await waitForText(page, 'No queues found');
    },
  },
  {
    screen: 'queues',
    state: 'list',
    run: async ({ page, server }) => {
      await findQueues(page);
      await waitForText(page, 'Paused');
      await server.runAll([
        ['SELECT', 1],
        ['LPUSH', 'bull:emails:wait', 601, 602, 603],
      ]);
      await waitForText(page, /^Backlog growing/);
    },
  },
  {
    screen: 'queues',
    state: 'denied',
    aclRules: '~* +@all -scan',
    run: async ({ page }) => {
      await findQueues(page);
      await waitForText(page, 'Couldn’t look for queues');
    },
  },
  {
    screen: 'queue',
    state: 'denied',
    aclRules: '~* +@all -zcard',
    run: ({ page }) => openEmails(page, 'Couldn’t read the queue'),
  },
  {
    screen: 'queue',
    state: 'reasons-denied',
    aclRules: '~* +@all -@scripting',
    run: ({ page }) => openEmails(page, 'Couldn’t group the failed jobs'),
  },
  {
    screen: 'queue',
    state: 'job-error',
    run: async ({ page, server }) => {
      await openEmails(page);
      await waitForText(page, /^#246/);
      await server.runAll([
        ['SELECT', 1],
        ['DEL', 'bull:emails:246'],
      ]);
      await pressButton(page, /^#246/);
      await waitForText(page, 'Couldn’t read the job');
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
