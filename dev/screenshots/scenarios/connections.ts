import path from 'node:path';
import type { Page } from 'playwright-core';
import { utils } from 'ssh2';
import { exportConnections } from '../../../src/lib/connectionList/exportConnections';
import { type ConnectionSeed, expandConnectionSeed } from '../../AppSeed';
import { swipeElement } from '../../browser/gestures';
import {
  openConnection,
  openSection,
  pressButton,
  pressTab,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import { startServer } from '../../server/startServer';
import { startSshServer } from '../../server/startSshServer';
import type { Scenario, ScenarioEnvironment } from '../Scenario';
import { scrollToText } from '../steps/server';
import { disableNetwork } from '../steps/shell';

type Context = ScenarioEnvironment & { page: Page };

const HOUR_MS = 3_600_000;
const LONG_PRESS_MS = 1000;

/** Shows every mark. These are listed only, never connected to. */
const MARKED_CONNECTIONS: ConnectionSeed[] = [
  { name: 'Job queue', group: 'staging', tls: true, tlsVerify: false },
  {
    name: 'Sessions EU',
    group: 'production',
    tls: true,
    sshEnabled: true,
    sshHost: 'bastion.eu.example',
    sshUser: 'deploy',
  },
  {
    name: 'Rate limits',
    group: 'production',
    tls: true,
    sentinelEnabled: true,
    sentinelAddresses: [{ host: 'sentinel.example', port: 26379 }],
    sentinelPrimaryName: 'limits',
  },
  { name: 'Leaderboards', group: 'production', tls: true, isReadOnly: true },
  { name: 'Laptop', group: 'local' },
].map((fields, index) => ({
  host: `${fields.name.toLowerCase().replace(' ', '-')}.example`,
  port: 6379,
  lastUsedAt: Date.now() - HOUR_MS * 3 ** index,
  ...fields,
}));

const seedMarks = ({ connections }: ScenarioEnvironment) => ({
  connections: [...connections.slice(0, 1), ...MARKED_CONNECTIONS],
});

function getRow(page: Page, name: string) {
  return page.getByRole('button', { name: `${name}, ` });
}

function openRowMenu(page: Page) {
  return getRow(page, 'Sessions EU').click({ delay: LONG_PRESS_MS });
}

function toggleSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true }).click();
}

async function fillEditor({ page, link }: Context, port = link.port) {
  await pressButton(page, 'Add connection');
  await typeText(page, 'Name', 'Sessions US');
  await pressButton(page, 'Use group production');
  await typeText(page, 'Host', `127.0.0.1:${port}`);
}

/** Runs Test through an SSH server up to the host-key prompt, then `finish`. */
async function testThroughSsh(context: Context, finish: () => Promise<void>) {
  const { page } = context;
  const ssh = await startSshServer();
  try {
    await fillEditor(context);
    await toggleSwitch(page, 'SSH tunnel');
    await typeText(page, 'SSH host', ssh.options.host);
    await typeText(page, 'SSH port', String(ssh.options.port));
    await typeText(page, 'SSH user', ssh.options.username);
    await typeText(page, 'SSH password', ssh.options.password);
    await pressButton(page, 'Test');
    await waitForText(page, 'Trust this SSH server?');
    await finish();
  } finally {
    await ssh.stop();
  }
}

async function openImport(page: Page, text?: string) {
  await pressButton(page, 'More');
  await pressButton(page, 'Import connections');
  if (text === undefined) return;
  await typeText(page, 'Exported text', text);
  await pressButton(page, 'Preview');
}

async function importFile(page: Page, fileName: string) {
  await openImport(page);
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  const directory = path.join(
    __dirname,
    '../../sample-data/connection-exports',
  );
  await (await chooser).setFiles(path.join(directory, fileName));
  await waitForText(page, '4 connections to add');
}

const exportText = exportConnections(
  MARKED_CONNECTIONS.map((seed) => expandConnectionSeed(seed).connection),
);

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

const editorScenarios: Omit<Scenario, 'screen'>[] = [
  { state: 'new', run: ({ page }) => pressButton(page, 'Add connection') },
  {
    state: 'saved',
    prepare: seedMarks,
    run: async ({ page }) => {
      await openRowMenu(page);
      await pressButton(page, 'Edit');
      await waitForText(page, 'Edit connection');
    },
  },
  {
    state: 'invalid',
    run: async ({ page }) => {
      await pressButton(page, 'Add connection');
      await typeText(page, 'Port', '70000');
      await pressButton(page, 'Save');
    },
  },
  {
    state: 'color',
    run: async (context) => {
      await fillEditor(context);
      await context.page.getByRole('radio', { name: 'Teal' }).click();
      await context.page.getByLabel('Key separators').hover();
    },
  },
  {
    state: 'pasted',
    run: async ({ page }) => {
      await pressButton(page, 'Add connection');
      await typeText(page, 'Group', 'Prod EU');
      await typeText(
        page,
        'Host',
        'valkey-cli -h cache.example -a $PASSWORD --tls --insecure',
      );
      await waitForText(page, 'Check these settings');
    },
  },
  {
    state: 'testing',
    run: async (context) => {
      await fillEditor(context);
      context.link.holdReplies();
      await pressButton(context.page, 'Test');
      await waitForText(context.page, 'Testing…');
    },
  },
  {
    state: 'test-failed',
    run: async (context) => {
      await fillEditor(context);
      await typeText(context.page, 'Username', 'ops');
      await typeText(context.page, 'Password', 'mistyped');
      await pressButton(context.page, 'Test');
      await waitForText(context.page, 'Sign-in failed');
    },
  },
  {
    state: 'test-passed',
    run: (context) =>
      testThroughSsh(context, async () => {
        await pressButton(context.page, 'Trust');
        await waitForText(context.page, /PONG/);
      }),
  },
  {
    state: 'host-key',
    run: (context) => testThroughSsh(context, () => Promise.resolve()),
  },
  {
    state: 'tls',
    run: async (context) => {
      const { page } = context;
      await fillEditor(context);
      await toggleSwitch(page, 'TLS');
      await toggleSwitch(page, 'Verify certificate');
      await pressButton(page, 'Add CA certificate');
      await scrollToText(page, 'Verify certificate');
    },
  },
  {
    state: 'public-key',
    run: async ({ page }) => {
      await pressButton(page, 'Add connection');
      await typeText(page, 'Host', 'cache.example');
      await toggleSwitch(page, 'SSH tunnel');
      await typeText(page, 'SSH host', 'bastion.example');
      await typeText(page, 'SSH user', 'deploy');
      await pressTab(page, 'Private key');
      await typeText(page, 'SSH private key', 'ssh-ed25519 AAAAC3NzaC1lZDI1');
      await pressButton(page, 'Save');
      await waitForText(page, /This is a public key/);
      await scrollToText(page, 'SSH private key');
    },
  },
  {
    state: 'encrypted-key',
    run: async ({ page }) => {
      const key = utils.generateKeyPairSync('ecdsa', {
        bits: 256,
        passphrase: 'sample',
        cipher: 'aes256-ctr',
        rounds: 16,
      });
      await pressButton(page, 'Add connection');
      await toggleSwitch(page, 'SSH tunnel');
      await pressTab(page, 'Private key');
      await typeText(page, 'SSH private key', key.private);
      await typeText(page, 'Passphrase', 'sample');
      await waitForText(page, /about 8 seconds/);
      await scrollToText(page, 'Passphrase');
    },
  },
  {
    state: 'sentinel',
    run: async (context) => {
      const { page, link } = context;
      const sentinel = await startServer({
        args: ['--sentinel'],
        config: [`sentinel monitor checkout 127.0.0.1 ${link.port} 1`],
      });
      try {
        await fillEditor(context, sentinel.port);
        await pressButton(page, 'Test');
        await pressButton(page, 'checkout');
        await waitForText(page, /PONG/);
        await scrollToText(page, 'Sentinel');
      } finally {
        await sentinel.stop();
      }
    },
  },
];

const importScenarios: Omit<Scenario, 'screen'>[] = [
  { state: 'empty', run: ({ page }) => openImport(page) },
  {
    state: 'damaged',
    run: async ({ page }) => {
      await openImport(page, exportText.slice(0, 400));
      await waitForText(page, 'cut short');
    },
  },
  { state: 'file', run: ({ page }) => importFile(page, 'another-rdm.ano') },
  {
    state: 'url-list',
    run: async ({ page }) => {
      const urls = [
        'rediss://cache.example?ssl_cert_reqs=none&proxy=gateway',
        'redis://queue.example/2',
        'redis://flags.example/20',
      ];
      await openImport(page, urls.join('\n'));
      await waitForText(page, '2 connections to add');
    },
  },
  {
    state: 'preview',
    prepare: ({ connections }) => ({
      connections: [...connections.slice(0, 2), ...MARKED_CONNECTIONS.slice(4)],
    }),
    run: ({ page }) => openImport(page, exportText),
  },
];

export const scenarios: Scenario[] = Object.entries({
  connections: listScenarios,
  'connection-editor': editorScenarios,
  'import-connections': importScenarios,
}).flatMap(([screen, items]) => items.map((item) => ({ ...item, screen })));
