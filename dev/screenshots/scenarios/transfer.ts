import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  pressTab,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import { mapRange } from '../../sample-data/sampleValues';
import type { Scenario } from '../Scenario';
import { limitFreeMemory } from '../steps/server';

const HEADER = '{"format":"keyloupe-keys","version":1}';
/** That of the sample connection "Sessions EU". */
const DESTINATION_DB_INDEX = 2;

const seedFlags: Scenario['prepare'] = async ({ server }) => {
  const listFlags = (count: number) =>
    mapRange(count, (index) => [['SET', `flag:rollout:${index}`, 'on']]);
  await server.runAll([
    ['SELECT', DESTINATION_DB_INDEX],
    ...listFlags(285),
    ['MSET', 'flag:checkout:express', 'off', 'flag:search:rerank', 10],
    ['HSET', 'flag:cart:limits', 'items', 50, 'value', 2000, 'gifts', 3],
    ['SELECT', 0],
    ...listFlags(297),
    ['MSET', 'flag:checkout:express', 'on', 'flag:search:rerank', 50],
    ['HSET', 'flag:cart:limits', 'items', 80, 'value', 5000, 'gifts', 3],
    ['EXPIRE', 'flag:cart:limits', 86_400],
  ]);
};

async function openTransfer(page: Page, tab: string, connectionName?: string) {
  await openConnection(page, connectionName);
  await openSection(page, 'Transfer');
  await pressTab(page, tab);
}

async function fillCopyForm(page: Page) {
  await openTransfer(page, 'Copy');
  await typeText(page, 'Pattern', 'flag:*');
  await pressButton(page, 'Copy to');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sessions EU' })
    .click();
  await pressButton(page, `db ${DESTINATION_DB_INDEX}`);
}

async function previewCopy(page: Page) {
  await fillCopyForm(page);
  await pressButton(page, 'Preview');
  await waitForText(page, 'off → on');
}

async function confirmReplacement(page: Page) {
  await previewCopy(page);
  await page.getByRole('switch').click();
  await pressButton(page, 'Copy 15 keys');
  await waitForText(page, 'will be replaced');
}

async function pickFile(page: Page, lines: string[]) {
  await openTransfer(page, 'Import');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'keys-Sessions-db0-20270110-094107.jsonl',
    mimeType: 'text/plain',
    buffer: Buffer.from([HEADER, ...lines, '{"end":true}'].join('\n')),
  });
}

const listStringLines = (count: number, value: string) =>
  Array.from({ length: count }, (_, index) =>
    JSON.stringify({ key: `page:${index}`, type: 'string', value }),
  );

const pickLargeFile = (page: Page) =>
  pickFile(page, listStringLines(500, 'x'.repeat(10_000)));

async function startExport(page: Page, pattern: string) {
  await openTransfer(page, 'Export');
  await typeText(page, 'Pattern', pattern);
  await pressButton(page, 'Export');
}

async function countForDeletion(page: Page) {
  await openConnection(page, 'Sessions EU');
  await openSection(page, 'Bulk');
  await typeText(page, 'Pattern', 'tmp:*');
  await pressButton(page, 'Count');
}

const states: Omit<Scenario, 'screen'>[] = [
  {
    state: 'empty',
    run: async ({ page }) => {
      await openTransfer(page, 'Copy');
      await waitForText(page, 'Copy keys to another database');
    },
  },
  {
    state: 'destination',
    run: async ({ page }) => {
      await openTransfer(page, 'Copy');
      await pressButton(page, 'Copy to');
      await waitForText(page, 'Read-only');
    },
  },
  {
    state: 'reading',
    run: async ({ page, link }) => {
      await fillCopyForm(page);
      link.holdReplies();
      await pressButton(page, 'Preview');
      await waitForText(page, 'Reading keys');
    },
  },
  {
    state: 'no-match',
    run: async ({ page }) => {
      await fillCopyForm(page);
      await pressButton(page, 'Preview');
      await waitForText(page, 'No keys match');
    },
  },
  {
    state: 'preview',
    prepare: seedFlags,
    run: ({ page }) => previewCopy(page),
  },
  {
    state: 'difference',
    prepare: seedFlags,
    run: async ({ page }) => {
      await previewCopy(page);
      await pressButton(page, /flag:cart:limits/);
      await waitForText(page, '2 differences');
    },
  },
  {
    state: 'confirm',
    prepare: seedFlags,
    run: ({ page }) => confirmReplacement(page),
  },
  {
    state: 'copied',
    prepare: seedFlags,
    run: async ({ page }) => {
      await confirmReplacement(page);
      await pressButton(page, 'Copy');
      await waitForText(page, 'Copy finished');
    },
  },
  {
    state: 'exported',
    aclRules: '~* +@all -xinfo',
    run: async ({ page }) => {
      await startExport(page, '*');
      await waitForText(page, 'keys exported');
    },
  },
  {
    state: 'export-denied',
    aclRules: '~* +@all -scan',
    run: async ({ page }) => {
      await startExport(page, '*');
      await waitForText(page, 'Nothing was exported');
    },
  },
  {
    state: 'large-read',
    run: async ({ page, server }) => {
      await server.run('RPUSH', 'reports', 'x'.repeat(3_000_000));
      await startExport(page, 'reports');
      await waitForText(page, 'at once?');
    },
  },
  {
    state: 'import-read-only',
    run: async ({ page }) => {
      await openTransfer(page, 'Import', 'Leaderboards');
      await waitForText(page, 'This connection is read-only');
    },
  },
  {
    state: 'import-preview',
    run: async ({ page }) => {
      await pickFile(page, [
        ...listStringLines(1240, 'cached'),
        '{"key":"user:1001","type":"hash","value":[["plan","pro"]]}',
        '{"key":"lock:sync","type":"string","value":"1","expiresAt":1}',
        '{"key":"queue:jobs","type":"list","value":[],"incomplete":true}',
      ]);
      await waitForText(page, 'Import 1,240 keys');
    },
  },
  {
    state: 'import-bad-line',
    run: async ({ page }) => {
      await pickFile(page, ['{"key":"flag:a","type":"string","ttl":60}']);
      await waitForText(page, 'Line 2');
    },
  },
  {
    state: 'import-evicts',
    run: async ({ page, server }) => {
      await pickLargeFile(page);
      await limitFreeMemory(server, 2_000_000);
      await pressButton(page, 'Import 500 keys');
      await waitForText(page, 'This would evict other keys');
    },
  },
  {
    state: 'import-full-server',
    run: async ({ page, server }) => {
      await pickLargeFile(page);
      await limitFreeMemory(server, 2_000_000);
      await server.run('CONFIG', 'SET', 'maxmemory-policy', 'noeviction');
      await pressButton(page, 'Import 500 keys');
      await waitForText(page, 'The server has no room');
    },
  },
  {
    state: 'import-unknown-memory',
    aclRules: '~* +@all -info',
    run: async ({ page }) => {
      await pickLargeFile(page);
      await pressButton(page, 'Import 500 keys');
      await waitForText(page, 'free memory is unknown');
    },
  },
  {
    state: 'backup-offer',
    run: async ({ page }) => {
      await countForDeletion(page);
      await waitForText(page, 'Save a backup first');
    },
  },
  {
    state: 'backup-saved',
    run: async ({ page }) => {
      await countForDeletion(page);
      await pressButton(page, 'Save a backup first');
      await waitForText(page, 'Backup of 1,200 keys saved');
    },
  },
];

export const scenarios: Scenario[] = states.map((state) => ({
  screen: 'transfer',
  ...state,
}));
