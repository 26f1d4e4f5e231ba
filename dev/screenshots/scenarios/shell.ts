import type { Page } from 'playwright-core';
import {
  openConnection,
  openDrawer,
  openSection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario, ScenarioEnvironment } from '../Scenario';
import { disableNetwork, openKeyList } from '../steps/shell';

const NAME_SUFFIX = ' of the European storefront, primary';
const LONG_NAME = `Sessions EU${NAME_SUFFIX}`;
const CRASH_MESSAGE = 'Incorrect locale information provided';

function lengthenNames({ connections }: ScenarioEnvironment) {
  return {
    connections: connections.map((connection) => ({
      ...connection,
      name: connection.name + NAME_SUFFIX,
      isReadOnly: true,
    })),
  };
}

async function openDatabasePicker(page: Page) {
  await openConnection(page);
  await openDrawer(page);
  await pressButton(page, /change database/);
}

export const scenarios: Scenario[] = [
  {
    screen: 'drawer',
    state: 'not-connected',
    run: ({ page }) => openDrawer(page),
  },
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
    prepare: lengthenNames,
    run: async ({ page }) => {
      await openConnection(page, LONG_NAME);
      await openDrawer(page);
    },
  },
  {
    screen: 'session',
    state: 'long-name',
    prepare: lengthenNames,
    run: ({ page }) => openConnection(page, LONG_NAME),
  },
  {
    screen: 'session',
    state: 'switcher',
    run: async ({ page }) => {
      await openConnection(page);
      await pressButton(page, 'Switch server or database');
      await waitForText(page, 'Empty');
    },
  },
  {
    screen: 'session',
    state: 'switch-question',
    run: async ({ page }) => {
      await openConnection(page);
      await openSection(page, 'CLI');
      await typeText(page, 'Command', 'BLPOP jobs:none 20');
      await pressButton(page, 'Run');
      await pressButton(page, 'Switch server or database');
      await pressButton(page, 'db 3');
      await waitForText(page, 'Switch to db 3?');
    },
  },
  {
    screen: 'session',
    state: 'section-bar',
    // The tablet's permanent drawer replaces the bar.
    devices: ['phone', 'small', 'landscape', 'large-text'],
    run: async ({ page }) => {
      await openConnection(page, 'Sessions EU');
      await openSection(page, 'Server');
      await waitForText(page, 'Hit rate');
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
      await waitForText(page, /^zset$/);
      await disableNetwork(page);
      await waitForText(page, 'You’re offline');
    },
  },
  {
    screen: 'session',
    state: 'disconnected',
    run: async ({ page, link }) => {
      await openKeyList(page);
      await link.stop();
      await waitForText(page, 'Disconnected');
    },
  },
  {
    screen: 'session',
    state: 'reconnecting',
    run: async ({ page, link }) => {
      await openKeyList(page);
      await link.stop();
      await waitForText(page, 'Reconnecting…');
    },
  },
  {
    screen: 'session',
    state: 'offline-before-connect',
    expectedError: 'ERR_INTERNET_DISCONNECTED',
    run: async ({ page }) => {
      await waitForText(page, 'Check all');
      await disableNetwork(page);
      await openSection(page, 'Checkout cache');
      await waitForText(page, 'as soon as the network is back');
    },
  },
  {
    screen: 'storage',
    state: 'unreadable',
    prepare: () => ({ storageEntries: { connections: '{"version":1,"da' } }),
    run: ({ page }) => waitForText(page, 'Start fresh'),
  },
  {
    screen: 'storage',
    state: 'save-failed',
    run: async ({ page }) => {
      await openSection(page, 'Settings');
      await page.evaluate(
        `Storage.prototype.setItem = () => { throw new Error('No space left on device'); }; undefined`,
      );
      await page.getByRole('switch', { name: /^Confirm writes/ }).click();
      await waitForText(page, 'couldn’t be saved');
    },
  },
  {
    screen: 'app',
    state: 'crashed',
    expectedError: CRASH_MESSAGE,
    run: async ({ page }) => {
      await waitForText(page, 'Checkout cache');
      // Settings formats its limits while it renders.
      await page.evaluate(
        `Object.defineProperty(Intl.NumberFormat.prototype, 'format', { get() { throw new RangeError('${CRASH_MESSAGE}'); } }); undefined`,
      );
      await openSection(page, 'Settings');
      await waitForText(page, 'This screen stopped working');
    },
  },
  {
    screen: 'app',
    state: 'in-background',
    run: async ({ page }) => {
      await openConnection(page);
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await page.getByRole('heading', { name: 'Keyloupe' }).waitFor();
    },
  },
  {
    screen: 'lock',
    state: 'locked',
    prepare: () => ({ settings: { isAppLockEnabled: true } }),
    run: ({ page }) => waitForText(page, 'Keyloupe is locked'),
  },
];
