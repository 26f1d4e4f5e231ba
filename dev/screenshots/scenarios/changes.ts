import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import { waitUntil } from '../../waitUntil';
import type { Scenario } from '../Scenario';
import { openKey } from '../steps/keys';
import { limitFreeMemory } from '../steps/server';

const CART = 'cart:8f2c41';
const INDEX = 'index:orders';
const LIMIT = 'config:rate-limit';

async function deleteOpenKey(page: Page) {
  await pressButton(page, 'Delete');
  await waitForText(page, 'Delete this key?');
  await pressButton(page, 'Delete');
}

function createScenario(state: string, steps: Scenario['run']): Scenario {
  return {
    screen: 'changes',
    state,
    prepare: async ({ server }) => void (await server.run('SET', LIMIT, 250)),
    run: async (context) => {
      await openConnection(context.page);
      await steps(context);
    },
  };
}

async function deleteLimit(page: Page) {
  await openKey(page, LIMIT);
  await deleteOpenKey(page);
  await waitForText(page, 'Key deleted');
}

async function openChanges(page: Page) {
  await deleteLimit(page);
  await openKey(page, CART);
  await pressButton(page, 'TTL');
  await pressButton(page, '1 hour');
  await pressButton(page, 'Set TTL');
  await waitForText(page, 'TTL set to');
  await pressButton(page, 'Undo');
  await waitForText(page, 'Change reverted');
  await pressButton(page, 'Rename');
  await typeText(page, 'New name', `${CART}:old`);
  await pressButton(page, 'Rename');
  await waitForText(page, 'Renamed to');
  // The drawer of a tablet has a button of the same name.
  await page
    .getByRole('button', { name: 'Changes', exact: true })
    .last()
    .click();
  await waitForText(page, 'Since the app started');
}

export const scenarios: Scenario[] = [
  createScenario('empty', async ({ page }) => {
    await openSection(page, 'Changes');
    await waitForText(page, 'No changes yet');
  }),
  createScenario('toast', ({ page }) => deleteLimit(page)),
  createScenario('list', ({ page }) => openChanges(page)),
  createScenario('entry', async ({ page }) => {
    await openChanges(page);
    await pressButton(page, /^Delete key/);
    await waitForText(page, 'Before');
  }),
  createScenario('share', async ({ page }) => {
    await openChanges(page);
    await pressButton(page, 'Share');
    await waitForText(page, 'Share changes');
  }),
  createScenario('conflict', async ({ page, server }) => {
    await deleteLimit(page);
    await server.run('SET', LIMIT, 500);
    await pressButton(page, 'Undo');
    await waitForText(page, /^500$/);
  }),
  createScenario('unknown-revert', async ({ page, server, link }) => {
    await deleteLimit(page);
    link.holdReplies('RESTORE');
    await pressButton(page, 'Undo');
    await waitUntil(async () => (await server.run('EXISTS', LIMIT)) === 1);
    // Replies stay held, so that no reconnect settles the outcome.
    link.dropSockets();
    await waitForText(page, 'The outcome is unknown');
  }),
  createScenario('cut-copy', async ({ page, server, link }) => {
    await server.seedKeys(30_000, (index) => [
      'HSET',
      INDEX,
      `order:${index}`,
      `customer:${index * 7}`,
    ]);
    link.setDelay(300);
    await openKey(page, INDEX);
    await pressButton(page, 'Delete');
    await page.getByRole('switch', { name: 'Keep a copy for Undo' }).click();
    link.cutAfter('reply', 100_000);
    await pressButton(page, 'Delete');
    await waitForText(page, 'nothing has been deleted yet');
  }),
  createScenario('busy-deletion', async ({ page, server, link }) => {
    await openKey(page, LIMIT);
    link.setDelay(300);
    const timer = setInterval(() => void server.run('INCR', LIMIT), 20);
    await deleteOpenKey(page)
      .then(() => waitForText(page, 'This key keeps changing'))
      .finally(() => clearInterval(timer));
  }),
  createScenario('full-server', async ({ page, server }) => {
    await openKey(page, LIMIT);
    await server.run('CONFIG', 'SET', 'maxmemory-policy', 'noeviction');
    await server.run('CONFIG', 'SET', 'maxmemory', 1);
    await pressButton(page, 'Delete');
    await waitForText(page, /Undo works only once|can’t be undone/);
  }),
  createScenario('write-pause', async ({ page, server }) => {
    await openKey(page, LIMIT);
    await server.run('CLIENT', 'PAUSE', 45_000, 'WRITE');
    await pressButton(page, 'Delete');
    await waitForText(page, 'isn’t answering writes');
    await server.run('CLIENT', 'UNPAUSE');
  }),
  createScenario('evicting-revert', async ({ page, server }) => {
    await server.run('SETRANGE', INDEX, 700_000, 'x');
    await openKey(page, INDEX);
    await deleteOpenKey(page);
    await waitForText(page, 'Key deleted');
    await limitFreeMemory(server, 300_000);
    await pressButton(page, 'Undo');
    await waitForText(page, 'This would evict other keys');
  }),
  createScenario('large-deletion', async ({ page, server }) => {
    await server.run('SETRANGE', 'report:2027-01', 3_000_000, 'x');
    await openKey(page, 'report:2027-01');
    await pressButton(page, 'Delete');
    await waitForText(page, 'Keep a copy for Undo');
  }),
];
