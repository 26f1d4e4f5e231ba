import path from 'node:path';
import type { Page } from 'playwright-core';
import { type ConnectionSeed } from '../../AppSeed';
import { pressButton, typeText, waitForText } from '../../browser/pageActions';
import type { ScenarioEnvironment } from '../Scenario';

const HOUR_MS = 3_600_000;
const LONG_PRESS_MS = 1000;

/** Shows every mark. These are listed only, never connected to. */
export const MARKED_CONNECTIONS: ConnectionSeed[] = [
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

export const seedMarks = ({ connections }: ScenarioEnvironment) => ({
  connections: [...connections.slice(0, 1), ...MARKED_CONNECTIONS],
});

export function getRow(page: Page, name: string) {
  return page.getByRole('button', { name: `${name}, ` });
}

export function openRowMenu(page: Page) {
  return getRow(page, 'Sessions EU').click({ delay: LONG_PRESS_MS });
}

export async function openImport(page: Page, text?: string) {
  await pressButton(page, 'More');
  await pressButton(page, 'Import connections');
  if (text === undefined) return;
  await typeText(page, 'Exported text', text);
  await pressButton(page, 'Preview');
}

export async function importFile(page: Page, fileName: string) {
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
