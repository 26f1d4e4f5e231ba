import type { Page } from 'playwright-core';
import { utils } from 'ssh2';
import {
  pressButton,
  pressTab,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import { startServer } from '../../server/startServer';
import { startSshServer } from '../../server/startSshServer';
import type { Scenario, ScenarioEnvironment } from '../Scenario';
import { scrollToText } from '../steps/server';
import { openRowMenu, seedMarks } from '../steps/connections';

type Context = ScenarioEnvironment & { page: Page };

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

export const scenarios: Scenario[] = editorScenarios.map((item) => ({
  ...item,
  screen: 'connection-editor',
}));
