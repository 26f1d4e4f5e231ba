import type { Page } from 'playwright-core';
import {
  openConnection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';
import { openKey, searchKeys } from '../steps/keys';
import { limitFreeMemory } from '../steps/server';

const CART = 'cart:8f2c41';
const EXPORT = 'cache:catalog:export';
const LONG_NAME = 'tenant:acme:checkout:session:4f9c2e71-8b3a-4d56-a0e2:lock';

type Context = Parameters<Scenario['run']>[0];

/** Opens `keyName`, waits for its value, then runs `steps`. */
function createScenario(
  state: string,
  keyName: string,
  steps?: (context: Context) => Promise<unknown>,
  options?: Partial<Scenario>,
): Scenario {
  return {
    screen: 'key-detail',
    state,
    run: async (context) => {
      await openConnection(context.page);
      await openKey(context.page, keyName);
      await waitForText(context.page, /^\d[\d.]* K?M?B$/);
      await steps?.(context);
    },
    ...options,
  };
}

async function openCurrencyField(page: Page) {
  await pressButton(page, /^currency,/);
  await waitForText(page, 'Full screen');
}

async function pressAndWait(page: Page, button: string | RegExp, text: string) {
  await pressButton(page, button);
  await waitForText(page, text);
}

async function openDuplicateSheet(page: Page) {
  await pressButton(page, 'Key actions');
  await pressAndWait(page, 'Duplicate key', 'New name');
}

export const scenarios: Scenario[] = [
  createScenario('hash', CART),
  createScenario('list', 'queue:emails'),
  createScenario('set', 'tags:product:1042'),
  createScenario('sorted-set', 'leaderboard:weekly'),
  createScenario('stream', 'events:orders'),
  createScenario('stream-entry', 'events:orders', async ({ page }) => {
    await page
      .getByRole('button', { name: /^\d+-\d+,/ })
      .first()
      .click();
    await waitForText(page, 'Full screen');
  }),
  createScenario('stream-add', 'events:orders', ({ page }) =>
    pressAndWait(page, 'Add', 'Add entry'),
  ),
  createScenario('list-add', 'queue:emails', ({ page }) =>
    pressAndWait(page, 'Add', 'Push left'),
  ),
  createScenario('score-error', 'leaderboard:weekly', async ({ page }) => {
    await pressButton(page, 'Add');
    await typeText(page, 'Member', 'player:1001');
    await typeText(page, 'Score', '12,5');
    await waitForText(page, 'with a dot');
  }),
  createScenario('field-editor', CART, ({ page }) => openCurrencyField(page)),
  createScenario('field-ttl', CART, async ({ page, server }) => {
    await server.run('HEXPIRE', CART, 900, 'FIELDS', 1, 'currency');
    await pressButton(page, 'Refresh');
    await waitForText(page, /^1[45]m/);
    await openCurrencyField(page);
  }),
  createScenario('field-conflict', CART, async ({ page, server }) => {
    await openCurrencyField(page);
    await typeText(page, 'Value', 'CHF');
    await server.run('HSET', CART, 'currency', 'USD');
    await pressAndWait(page, 'Save', 'USD');
  }),
  createScenario('field-changed-again', CART, async ({ page, server }) => {
    await openCurrencyField(page);
    await typeText(page, 'Value', 'CHF');
    await server.run('HSET', CART, 'currency', 'USD');
    await pressAndWait(page, 'Save', 'Someone else changed this');
    await server.run('HSET', CART, 'currency', 'GBP');
    await pressAndWait(page, 'Save mine', 'It changed again');
  }),
  createScenario('field-delete-conflict', CART, async ({ page, server }) => {
    await openCurrencyField(page);
    await server.run('HSET', CART, 'currency', 'USD');
    await pressAndWait(page, 'Delete', 'Delete anyway');
  }),
  createScenario('busy', CART, async ({ page, server, link }) => {
    await openCurrencyField(page);
    await typeText(page, 'Value', 'CHF');
    link.setDelay(300);
    const timer = setInterval(
      () => void server.run('HINCRBY', CART, 'views', 1),
      20,
    );
    await pressAndWait(page, 'Save', 'written to so often').finally(() =>
      clearInterval(timer),
    );
  }),
  createScenario('field-deleted', CART, async ({ page }) => {
    await openCurrencyField(page);
    await pressAndWait(page, 'Delete', 'Field deleted');
  }),
  createScenario('filtered', 'index:products', async ({ page }) => {
    await typeText(page, 'Filter fields', '104');
    await waitForText(page, /^\d+ matches$/);
  }),
  createScenario('no-matches', CART, async ({ page }) => {
    await typeText(page, 'Filter fields', 'discount');
    await waitForText(page, 'No matches');
  }),
  createScenario('rename', CART, ({ page }) =>
    pressAndWait(page, 'Rename', 'New name'),
  ),
  createScenario('overwrite', CART, async ({ page }) => {
    await pressAndWait(page, 'Rename', 'New name');
    await typeText(page, 'New name', 'user:1001');
    await pressAndWait(page, 'Rename', 'already exists');
  }),
  createScenario('actions', CART, ({ page }) =>
    pressAndWait(page, 'Key actions', 'Duplicate key'),
  ),
  createScenario('duplicate', CART, ({ page }) => openDuplicateSheet(page)),
  createScenario('evicting-duplicate', EXPORT, async ({ page, server }) => {
    await limitFreeMemory(server, 1_000_000);
    await openDuplicateSheet(page);
    await pressAndWait(page, 'Duplicate', 'would evict other keys');
  }),
  createScenario('ttl', CART, ({ page }) =>
    pressAndWait(page, 'TTL', 'TTL in seconds'),
  ),
  createScenario(
    'delete-without-undo',
    CART,
    ({ page }) => pressAndWait(page, 'Delete', 'can’t be undone'),
    { aclRules: '~* +@all -restore' },
  ),
  createScenario('auto-refresh', CART, async ({ page }) => {
    await pressButton(page, 'Key actions');
    await pressButton(page, /^Auto-refresh/);
    await pressAndWait(page, 'Every 5 seconds', 'Refreshes every');
  }),
  createScenario('gone', CART, async ({ page, server }) => {
    await server.run('DEL', CART);
    await pressAndWait(page, 'Refresh', 'This key is gone');
  }),
  createScenario('replaced', CART, async ({ page, server }) => {
    await server.run('SET', CART, 'expired');
    await pressAndWait(page, 'Refresh', 'Its type changed');
  }),
  createScenario(
    'long-name',
    LONG_NAME,
    async ({ page }) => {
      await page.getByRole('heading', { name: LONG_NAME }).click();
      await waitForText(page, 'Copy key name');
    },
    {
      prepare: async ({ server }) => {
        await server.run('SET', LONG_NAME, Math.floor(Date.now() / 1000));
      },
    },
  ),
  createScenario('denied', CART, undefined, { aclRules: '~* +@all -hscan' }),
  {
    screen: 'key-detail',
    state: 'loading',
    run: async ({ page, link }) => {
      await openConnection(page);
      await searchKeys(page, CART);
      link.holdReplies('MEMORY');
      await pressAndWait(page, CART, 'Rename');
    },
  },
];
