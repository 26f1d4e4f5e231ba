import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Browser } from 'playwright-core';
import { launchBrowser } from '../../dev/browser/launchBrowser';
import { openConnection, waitForText } from '../../dev/browser/pageActions';
import { AdminClient } from '../../dev/server/AdminClient';
import { waitUntil } from '../../dev/waitUntil';

/** Vite bundles the dependencies on the first request. */
const PAGE_TIMEOUT_MS = 180_000;
jest.setTimeout(2 * PAGE_TIMEOUT_MS);

let child: ChildProcess;
let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());
afterEach(() => void child.kill('SIGINT'));

async function startDevCommand(variables: NodeJS.ProcessEnv = {}) {
  child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: { ...process.env, NODE_ENV: 'development', PORT: '0', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout?.on('data', (chunk) => (output += chunk));
  await waitUntil(() => output.includes('Ctrl-C'), PAGE_TIMEOUT_MS);
  return output;
}

async function openPrintedUrl(output: string, query = '') {
  const page = await browser.newPage();
  page.setDefaultTimeout(PAGE_TIMEOUT_MS);
  await page.goto(`${/http:\S+/.exec(output)}${query}`);
  return page;
}

test('the printed URL opens a preview that shows the sample keys', async () => {
  const page = await openPrintedUrl(await startDevCommand());

  await openConnection(page, 'Checkout cache');

  await waitForText(page, /cache:product:\d+/);
});

test('?empty opens as a fresh install', async () => {
  const page = await openPrintedUrl(await startDevCommand(), '?empty');

  await waitForText(page, 'No connections yet');
});

test('without a server binary it says so and serves the fake', async () => {
  const output = await startDevCommand({ PATH: '', TEST_SERVER_BINARY: '' });

  expect(output).toContain('only the fake server');
  await openConnection(await openPrintedUrl(output), 'JSON documents');
});

test('Ctrl-C stops the sample server', async () => {
  const output = await startDevCommand();
  const port = Number(/Sample server: \S+:(\d+)/.exec(output)?.[1]);

  child.kill('SIGINT');
  await once(child, 'exit');

  await expect(
    new AdminClient({ host: '127.0.0.1', port }).run('PING'),
  ).rejects.toMatchObject({ code: 'transport.unreachable' });
});
