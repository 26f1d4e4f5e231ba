import type { Page } from 'playwright-core';
import {
  openConnection,
  pressButton,
  pressTab,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';
import { openKey } from '../steps/keys';

async function openStream(page: Page) {
  await openConnection(page, 'Job queue');
  await openKey(page, 'queue:fulfillment');
  await waitForText(page, 'Consumer groups');
}

async function openGroup(page: Page, name = /^fulfillment/) {
  await openStream(page);
  await pressButton(page, name);
  await waitForText(page, 'Oldest pending');
}

function createScenarios(
  screen: string,
  open: (page: Page) => Promise<void>,
  stepsByState: Record<string, (page: Page) => Promise<void>>,
): Scenario[] {
  return Object.entries(stepsByState).map(([state, runSteps]) => ({
    screen,
    state,
    run: ({ page }) => open(page).then(() => runSteps(page)),
  }));
}

export const scenarios: Scenario[] = [
  { screen: 'stream', state: 'groups', run: ({ page }) => openStream(page) },
  ...createScenarios('stream', openStream, {
    async follow(page) {
      await pressButton(page, 'Follow');
      await waitForText(page, 'Following new entries');
    },
    async jump(page) {
      await pressButton(page, 'Jump');
      await typeText(page, 'ID or time', '1h');
    },
    async 'new-group'(page) {
      await pressButton(page, 'New group');
      await typeText(page, 'Group name', 'audit');
      await pressTab(page, 'ID or time');
    },
    async 'trim-form'(page) {
      await pressButton(page, 'Trim');
      await pressTab(page, 'By age');
      await typeText(page, 'Remove entries older than', '1h');
    },
    async trim(page) {
      await pressButton(page, 'Trim');
      await typeText(page, 'Entries to keep', '500');
      await pressButton(page, 'Continue');
      await waitForText(page, /^Remove the .* oldest/);
    },
  }),
  {
    screen: 'stream',
    state: 'follow-error',
    run: async ({ page, server }) => {
      await openStream(page);
      await server.runAll([
        ['SELECT', 1],
        ['SET', 'queue:fulfillment', 'text'],
      ]);
      await pressButton(page, 'Follow');
      await waitForText(page, 'Couldn’t read the stream');
    },
  },
  {
    screen: 'group',
    state: 'denied',
    aclRules: '~* +@all -xpending',
    run: async ({ page }) => {
      await openStream(page);
      await pressButton(page, /^fulfillment/);
      await waitForText(page, 'Couldn’t read the group');
    },
  },
  {
    screen: 'group',
    state: 'error',
    run: async ({ page, server }) => {
      await openGroup(page);
      await server.runAll([
        ['SELECT', 1],
        ['XGROUP', 'DESTROY', 'queue:fulfillment', 'fulfillment'],
      ]);
      await pressButton(page, 'Refresh');
      await waitForText(page, 'This group no longer exists.');
    },
  },
  {
    screen: 'group',
    state: 'empty',
    run: ({ page }) => openGroup(page, /^billing/),
  },
  ...createScenarios('group', openGroup, {
    async selection(page) {
      await page.getByRole('checkbox').nth(0).click();
      await page.getByRole('checkbox').nth(1).click();
    },
    async consumer(page) {
      await pressButton(page, /^worker-2/);
      await waitForText(page, 'Delete consumer');
    },
    async acknowledge(page) {
      await pressButton(page, 'Select all');
      await pressButton(page, 'Acknowledge 42');
      await waitForText(page, 'Acknowledge 42 entries?');
    },
    async claim(page) {
      await pressButton(page, 'Select all');
      await pressButton(page, 'Claim 42');
      await page.getByRole('radio', { name: /worker-2/ }).click();
    },
    async 'deleted-entry'(page) {
      await pressButton(page, /Deleted from the stream/);
      await waitForText(page, /Its content is gone/);
    },
    async move(page) {
      await pressButton(page, 'Group actions');
      await pressButton(page, /Move position/);
      await waitForText(page, 'Continue');
    },
    async delete(page) {
      await pressButton(page, 'Group actions');
      await pressButton(page, 'Delete group');
      await waitForText(page, 'Delete this group?');
    },
  }),
];
