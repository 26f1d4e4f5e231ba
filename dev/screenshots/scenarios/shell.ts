import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';

async function openDrawer(page: Page) {
  const menuButton = page.getByRole('button', { name: 'Open menu' });
  if (await menuButton.isVisible()) await menuButton.click();
  await page.getByRole('navigation').waitFor();
}

async function openDatabasePicker(page: Page) {
  await openConnection(page);
  await openDrawer(page);
  await pressButton(page, /change database/);
}

export const scenarios: Scenario[] = [
  {
    screen: 'drawer',
    state: 'connected',
    run: async ({ page }) => {
      await openConnection(page);
      await openDrawer(page);
    },
  },
  {
    screen: 'drawer',
    state: 'long-names',
    prepare: ({ connections }) => ({
      connections: connections.map((connection) => ({
        ...connection,
        name: `${connection.name} of the European storefront, primary`,
        isReadOnly: true,
      })),
    }),
    run: async ({ page }) => {
      await openConnection(
        page,
        'Sessions EU of the European storefront, primary',
      );
      await openDrawer(page);
    },
  },
  {
    screen: 'drawer',
    state: 'databases',
    run: async ({ page }) => {
      await openDatabasePicker(page);
      await waitForText(page, 'Empty');
    },
  },
  {
    screen: 'drawer',
    state: 'databases-denied',
    aclRules: '~* +@all -info',
    run: async ({ page }) => {
      await openDatabasePicker(page);
      await waitForText(page, 'Key counts aren’t available');
    },
  },
  {
    screen: 'session',
    state: 'not-connected',
    run: async ({ page }) => {
      await openSection(page, 'Keys');
      await waitForText(page, 'Choose a connection');
    },
  },
  {
    screen: 'session',
    state: 'connecting',
    run: async ({ page, link }) => {
      link.holdReplies();
      await openSection(page, 'Checkout cache');
      await waitForText(page, 'Connecting…');
    },
  },
  {
    screen: 'session',
    state: 'error',
    prepare: ({ connections }) => ({
      connections: connections.map((connection) => ({
        ...connection,
        username: 'nobody',
        password: 'incorrect',
      })),
    }),
    run: async ({ page }) => {
      await openSection(page, 'Sessions EU');
      await waitForText(page, 'WRONGPASS');
    },
  },
  {
    screen: 'session',
    state: 'offline',
    run: async ({ page }) => {
      await openConnection(page, 'Leaderboards');
      await page.context().setOffline(true);
      await waitForText(page, 'You’re offline');
    },
  },
  {
    screen: 'session',
    state: 'disconnected',
    run: async ({ page, link }) => {
      await openConnection(page);
      await link.stop();
      await waitForText(page, 'Disconnected');
    },
  },
  {
    screen: 'storage',
    state: 'unreadable',
    prepare: () => ({ storageEntries: { connections: '{"version":1,"da' } }),
    run: ({ page }) => waitForText(page, 'Start fresh'),
  },
  {
    screen: 'lock',
    state: 'locked',
    prepare: () => ({ settings: { isAppLockEnabled: true } }),
    run: ({ page }) => waitForText(page, 'Keyloupe is locked'),
  },
];
