import { swipeElement } from '../../browser/gestures';
import {
  openConnection,
  openSection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import { startSshServer } from '../../server/startSshServer';
import type { Scenario } from '../Scenario';
import { disableNetwork } from '../steps/shell';
import {
  getRow,
  importFile,
  MARKED_CONNECTIONS,
  openRowMenu,
  seedMarks,
} from '../steps/connections';

const listScenarios: Omit<Scenario, 'screen'>[] = [
  {
    state: 'empty',
    prepare: () => ({ connections: [] }),
    run: ({ page }) => waitForText(page, 'No connections yet'),
  },
  {
    state: 'list',
    prepare: seedMarks,
    run: async ({ page }) => {
      await openConnection(page);
      await openSection(page, 'All connections');
    },
  },
  {
    state: 'swipe',
    prepare: seedMarks,
    run: ({ page }) => swipeElement(getRow(page, 'Leaderboards'), { x: -150 }),
  },
  { state: 'menu', run: ({ page }) => pressButton(page, 'More') },
  {
    state: 'row-menu',
    prepare: seedMarks,
    run: ({ page }) => openRowMenu(page),
  },
  {
    state: 'toast',
    prepare: seedMarks,
    run: async ({ page }) => {
      await openRowMenu(page);
      await pressButton(page, 'Duplicate');
      await waitForText(page, 'Added Sessions EU copy');
    },
  },
  {
    state: 'offline',
    run: async ({ page }) => {
      await waitForText(page, 'Check all');
      await disableNetwork(page);
      await waitForText(page, 'You’re offline');
    },
  },
  {
    state: 'delete',
    prepare: seedMarks,
    run: async ({ page }) => {
      await openRowMenu(page);
      await pressButton(page, 'Delete');
      await waitForText(page, 'Delete Sessions EU?');
    },
  },
  {
    state: 'no-match',
    run: async ({ page }) => {
      await pressButton(page, 'Search');
      await typeText(page, 'Search connections', 'billing');
    },
  },
  {
    state: 'missing-secrets',
    prepare: () => ({
      connections: MARKED_CONNECTIONS.map((seed) => ({
        ...seed,
        secretRef: 'missing-password',
        sshAuth: 'key',
        sshSecretRef: 'missing-key',
      })),
    }),
    run: async ({ page }) => {
      await getRow(page, 'Sessions EU').click();
      await waitForText(page, 'Sign in to Sessions EU');
    },
  },
  {
    state: 'host-key-changed',
    prepare: async ({ addCleanup, link }) => {
      const ssh = await startSshServer();
      addCleanup(() => ssh.stop());
      const connection = {
        name: 'Sessions EU',
        host: '127.0.0.1',
        port: link.port,
        sshEnabled: true,
        sshHost: ssh.options.host,
        sshPort: ssh.options.port,
        sshUser: ssh.options.username,
        sshSecretRef: 'ssh-password',
        sshHostKeyFingerprint:
          'SHA256:l8FOAdaFmvxq3qmooG5j8EgYG1wQ10pLENPpvYco1/c',
      };
      const secrets = { 'ssh-password': ssh.options.password };
      return { connections: [connection], secrets };
    },
    run: async ({ page }) => {
      await getRow(page, 'Sessions EU').click();
      await waitForText(page, 'The host key has changed');
    },
  },
  {
    state: 'missing-files',
    run: async ({ page }) => {
      await importFile(page, 'tiny-rdm.zip');
      await pressButton(page, 'Import');
      await getRow(page, 'Shop cache').click();
      await waitForText(page, 'Sign in to Shop cache');
    },
  },
];

export const scenarios: Scenario[] = listScenarios.map((item) => ({
  ...item,
  screen: 'connections',
}));
