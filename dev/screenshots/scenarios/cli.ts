import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';
import { CLUSTER_NAME, killShard, seedCluster } from '../steps/cluster';

async function openCli(page: Page, connectionName?: string) {
  await openConnection(page, connectionName);
  await openSection(page, 'CLI');
  await waitForText(page, 'Run any command');
}

async function submitLine(page: Page, line: string) {
  await typeText(page, 'Command', line);
  await pressButton(page, 'Run');
}

async function runLines(page: Page, ...lines: string[]) {
  for (const line of lines) {
    await submitLine(page, line);
    await page
      .getByRole('button', { name: line.slice(0, 8) })
      .last()
      .waitFor();
  }
}

async function openSnippets(page: Page) {
  await openCli(page);
  for (const [name, command] of [
    ['User profile', 'HGETALL user:{{id}}'],
    ['Slowest commands', 'SLOWLOG GET 10'],
    ['Rotate a password', 'ACL SETUSER {{user}} resetpass >change-me'],
  ] as const) {
    await pressButton(page, 'Snippets');
    await pressButton(page, 'New snippet');
    await typeText(page, 'Name', name);
    await typeText(page, 'Snippet command', command);
    await pressButton(page, 'Save');
  }
  await pressButton(page, 'Snippets');
  await waitForText(page, 'Slowest commands');
}

export const scenarios: Scenario[] = [
  { screen: 'cli', state: 'empty', run: ({ page }) => openCli(page) },
  {
    screen: 'cli',
    state: 'transcript',
    prepare: async ({ server }) => {
      await server.createUser('~* +@all', 'ops');
      await server.run('HSET', 'user:7', 'name', 'Ada');
    },
    run: async ({ page }) => {
      await openCli(page);
      await runLines(
        page,
        'HSET user:7 plan "pro"',
        'HGETALL user:7',
        'GET session:none',
        'INCR user:7',
        'AUTH ops ops-password',
        'TTL cart:8f2c41',
      );
      await typeText(page, 'Command', 'ZRANGE leaderboard:weekly ');
      await waitForText(page, 'stop');
    },
  },
  {
    screen: 'cli',
    state: 'completion',
    run: async ({ page }) => {
      await openCli(page);
      await runLines(page, 'INFO memory', 'XRANGE events:orders - + COUNT 1');
      await typeText(page, 'Command', 'HGETALL c');
      await waitForText(page, 'HGETALL key');
    },
  },
  {
    screen: 'cli',
    state: 'expanded',
    run: async ({ page }) => {
      await openCli(page);
      await runLines(page, 'HGETALL index:products');
      await pressButton(page, /^Show all/);
      await waitForText(page, 'Show less');
    },
  },
  {
    screen: 'cli',
    state: 'transaction',
    run: async ({ page, link }) => {
      await openCli(page);
      await runLines(page, 'SELECT 3', 'MULTI', 'INCR visits');
      link.dropSockets();
      await waitForText(page, 'transaction was lost');
      await runLines(page, 'WATCH visits', 'MULTI', 'INCRBY visits 2');
      await typeText(
        page,
        'Command',
        `SET profile:7 '{"name":"Ada Lovelace","plan":"pro","seats":12}' EX 600`,
      );
    },
  },
  {
    screen: 'cli',
    state: 'running',
    run: async ({ page }) => {
      await openCli(page);
      await runLines(page, 'LLEN queue:emails');
      await submitLine(page, 'BLPOP queue:refunds 30');
      await page.getByRole('button', { name: 'Cancel command' }).waitFor();
    },
  },
  {
    screen: 'cli',
    state: 'refused',
    run: async ({ page }) => {
      await openCli(page);
      await runLines(page, 'CLIENT LIST');
      await submitLine(page, 'subscribe orders');
      await waitForText(page, 'Open Pub/Sub');
    },
  },
  {
    screen: 'cli',
    state: 'confirm-write',
    run: async ({ page }) => {
      await openCli(page, 'Sessions EU');
      await submitLine(page, 'EXPIRE session:9f2c41d07be3 60');
      await waitForText(page, 'Run this command?');
    },
  },
  {
    screen: 'cli',
    state: 'flush',
    run: async ({ page }) => {
      await openCli(page, 'Sessions EU');
      await submitLine(page, 'flushdb async');
      await waitForText(page, 'to confirm');
    },
  },
  {
    screen: 'cli',
    state: 'entry-menu',
    run: async ({ page }) => {
      await openCli(page);
      await runLines(page, 'HGETALL user:1001');
      await pressButton(page, /^HGETALL/);
      await waitForText(page, 'Run again');
    },
  },
  { screen: 'cli', state: 'snippets', run: ({ page }) => openSnippets(page) },
  {
    screen: 'cli',
    state: 'snippets-empty',
    run: async ({ page }) => {
      await openCli(page);
      await pressButton(page, 'Snippets');
      await waitForText(page, 'New snippet');
    },
  },
  {
    screen: 'cli',
    state: 'snippets-editor',
    run: async ({ page }) => {
      await openCli(page);
      await runLines(page, 'HGETALL user:1001');
      await pressButton(page, /^HGETALL/);
      await pressButton(page, 'Save as snippet');
      await typeText(page, 'Name', 'User profile');
    },
  },
  {
    screen: 'cli',
    state: 'snippets-placeholders',
    run: async ({ page }) => {
      await openSnippets(page);
      await pressButton(page, 'Rotate a password');
      await typeText(page, 'user', 'reports');
    },
  },
  {
    screen: 'cli',
    state: 'large-reply',
    prepare: async ({ server }) => {
      await server.run('SET', 'export:orders', 'id,total;'.repeat(700_000));
    },
    run: async ({ page }) => {
      await openCli(page);
      await runLines(page, 'GET export:orders');
      await typeText(page, 'Command', 'XADD events:orders MAXLEN 100 ');
      await waitForText(page, 'field value');
    },
  },
  {
    screen: 'cli',
    state: 'cluster',
    prepare: seedCluster,
    run: async ({ page }) => {
      await openCli(page, CLUSTER_NAME);
      await runLines(page, 'DBSIZE', 'INCR b', 'INCR c', 'MGET a b');
      await waitForText(page, 'CROSSSLOT');
    },
  },
  {
    screen: 'cli',
    state: 'cluster-nodes',
    prepare: seedCluster,
    run: async ({ page }) => {
      await openCli(page, CLUSTER_NAME);
      await pressButton(page, /^Choose node/);
      await waitForText(page, 'Replica');
    },
  },
  {
    screen: 'cli',
    state: 'cluster-flush',
    prepare: seedCluster,
    run: async ({ page }) => {
      await openCli(page, CLUSTER_NAME);
      await submitLine(page, 'FLUSHALL');
      await waitForText(page, 'Flush one node?');
    },
  },
  {
    screen: 'cli',
    state: 'cluster-unreachable',
    prepare: seedCluster,
    run: async (environment) => {
      const { page } = environment;
      await openCli(page, CLUSTER_NAME);
      await runLines(page, 'INCR b');
      await killShard(environment);
      // This key's slot is on the last shard.
      await runLines(page, 'INCR a');
      await waitForText(page, /^Can’t reach/);
    },
  },
  {
    screen: 'cli',
    state: 'offline',
    run: async ({ page }) => {
      await openCli(page);
      await runLines(page, 'GET banner:home');
      await page.context().setOffline(true);
      await waitForText(page, /offline/i);
    },
  },
];
