import type { Page } from 'playwright-core';
import {
  openConnection,
  openDrawer,
  openSection,
  pressButton,
  pressTab,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';
import { CLUSTER_NAME, killShard, seedCluster } from '../steps/cluster';

const COMMANDS_LABEL = 'Commands, one per line';
const BATCH_TEXT = `# Move Ada to the pro plan
HSET user:1001 plan "pro"
EXPIRE cart:8f2c41 3600
INCR user:1001
LRANGE queue:emails 0 1
GET session:none`;
const DELETE_LABEL = 'Delete 1,200 keys';

async function openBulk(page: Page, connectionName = 'Sessions EU') {
  await openConnection(page, connectionName);
  await openSection(page, 'Bulk');
}

async function countKeys(page: Page, pattern = 'tmp:*') {
  await typeText(page, 'Pattern', pattern);
  await pressButton(page, 'Count');
}

async function confirmDeletion(page: Page) {
  await openBulk(page);
  await countKeys(page);
  await pressButton(page, DELETE_LABEL);
  await typeText(page, 'Confirmation', 'tmp:*');
}

/** Leaves the job waiting for the reply to its second batch. */
const holdDeletion: Scenario['run'] = async ({ page, link }) => {
  await confirmDeletion(page);
  link.setDelay(1200);
  await pressButton(page, DELETE_LABEL);
  await waitForText(page, '500 of 1,200');
  link.holdReplies();
};

async function submitBatch(page: Page, text: string) {
  await openBulk(page, 'Checkout cache');
  await pressTab(page, 'Commands');
  await typeText(page, COMMANDS_LABEL, text);
  await pressButton(page, 'Run commands');
}

async function countForTtl(page: Page) {
  await openBulk(page);
  await pressTab(page, 'Set TTL');
  await countKeys(page);
  await pressButton(page, '1 hour');
  await page.getByRole('switch').click();
}

const states: Omit<Scenario, 'screen'>[] = [
  {
    state: 'empty',
    run: async ({ page }) => {
      await openBulk(page);
      await waitForText(page, 'Delete by pattern');
    },
  },
  {
    state: 'empty-pattern',
    run: async ({ page }) => {
      await openBulk(page);
      await countKeys(page, '');
      await waitForText(page, 'Enter a pattern');
    },
  },
  {
    state: 'counting',
    run: async ({ page, link }) => {
      await openBulk(page);
      link.holdReplies();
      await countKeys(page);
      await waitForText(page, 'matches so far');
    },
  },
  {
    state: 'counted',
    run: async ({ page }) => {
      await openBulk(page);
      await countKeys(page);
      await waitForText(page, 'keys match');
    },
  },
  {
    state: 'no-matches',
    run: async ({ page }) => {
      await openBulk(page);
      await countKeys(page, 'invoice:*');
      await waitForText(page, 'keys match');
    },
  },
  {
    state: 'denied',
    aclRules: '~* +@all -scan',
    run: async ({ page }) => {
      await openBulk(page);
      await countKeys(page);
      await waitForText(page, 'Couldn’t count');
    },
  },
  {
    state: 'read-only',
    run: async ({ page }) => {
      await openBulk(page, 'Leaderboards');
      await countKeys(page, '*');
      await waitForText(page, /match(es)? in db/);
    },
  },
  {
    state: 'offline',
    run: async ({ page }) => {
      await openBulk(page);
      await countKeys(page);
      await waitForText(page, 'keys match');
      await page.context().setOffline(true);
      await waitForText(page, /offline/i);
    },
  },
  { state: 'confirm-delete', run: ({ page }) => confirmDeletion(page) },
  { state: 'deleting', run: holdDeletion },
  {
    state: 'drawer-progress',
    run: async (context) => {
      await holdDeletion(context);
      await openDrawer(context.page);
    },
  },
  {
    state: 'cancelled',
    run: async (context) => {
      await holdDeletion(context);
      await pressButton(context.page, 'Cancel');
      context.link.setDelay(0);
      context.link.releaseReplies();
      await waitForText(context.page, 'Delete cancelled');
    },
  },
  {
    state: 'dropped',
    run: async (context) => {
      await holdDeletion(context);
      context.link.dropSockets();
      await waitForText(context.page, 'outcome unknown');
    },
  },
  {
    state: 'deleted',
    run: async ({ page }) => {
      await confirmDeletion(page);
      await pressButton(page, DELETE_LABEL);
      await waitForText(page, 'Delete finished');
      await waitForText(page, 'keys match');
    },
  },
  {
    state: 'failures',
    aclRules: '~tmp:import:* ~session:* +@all',
    run: async ({ page }) => {
      await confirmDeletion(page);
      await pressButton(page, DELETE_LABEL);
      await waitForText(page, 'Failed keys');
    },
  },
  {
    state: 'cluster-partial',
    prepare: seedCluster,
    run: async ({ page, ...environment }) => {
      await openBulk(page, CLUSTER_NAME);
      await killShard(environment);
      await countKeys(page, 'cart:*');
      await waitForText(page, 'can’t be reached');
    },
  },
  { state: 'ttl', run: ({ page }) => countForTtl(page) },
  {
    state: 'ttl-confirm',
    run: async ({ page }) => {
      await countForTtl(page);
      await pressButton(page, 'Set TTL on 1,200 keys');
      await waitForText(page, 'will expire in');
    },
  },
  {
    state: 'ttl-result',
    run: async ({ page }) => {
      await countForTtl(page);
      await pressButton(page, 'Set TTL on 1,200 keys');
      await pressButton(page, 'Set TTL');
      await waitForText(page, 'Set TTL finished');
    },
  },
  {
    state: 'commands-empty',
    run: async ({ page }) => {
      await openBulk(page, 'Checkout cache');
      await pressTab(page, 'Commands');
    },
  },
  {
    state: 'commands-invalid',
    run: async ({ page }) => {
      await submitBatch(page, 'SET a “hello”\nGET a\nSET b "open\nMONITOR');
      await waitForText(page, 'Nothing was run');
    },
  },
  {
    state: 'commands-confirm',
    run: async ({ page }) => {
      await submitBatch(page, `${BATCH_TEXT}\nSELECT 3\nFLUSHDB`);
      await waitForText(page, 'can change data');
    },
  },
  {
    state: 'commands-results',
    run: async ({ page }) => {
      await submitBatch(page, BATCH_TEXT);
      await pressButton(page, 'Run');
      await waitForText(page, 'Batch finished');
    },
  },
  {
    state: 'commands-transaction',
    run: async ({ page }) => {
      await submitBatch(page, 'MULTI\nDEL user:1001\nDISCARD');
      await pressButton(page, 'Run');
      await waitForText(page, 'Batch finished');
    },
  },
  {
    state: 'commands-reply',
    run: async ({ page }) => {
      await submitBatch(page, 'HGETALL user:1001');
      await pressButton(page, /HGETALL/);
      await waitForText(page, 'Copy reply');
    },
  },
  {
    state: 'commands-long',
    run: async ({ page }) => {
      const lines = Array.from(
        { length: 10_000 },
        (_, index) => `SET import:${index} ready EX 3600`,
      );
      await openBulk(page, 'Checkout cache');
      await pressTab(page, 'Commands');
      await page.evaluate(
        (text) => navigator.clipboard.writeText(text),
        lines.join('\n'),
      );
      await pressButton(page, 'Paste');
      await pressButton(page, 'Run commands');
      await pressButton(page, 'Run');
      await waitForText(page, 'Batch finished');
    },
  },
];

export const scenarios: Scenario[] = states.map((state) => ({
  screen: 'bulk',
  ...state,
}));
