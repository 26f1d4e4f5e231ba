import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import { SAMPLE_DATABASES } from '../../sample-data/sampleDatabases';
import { AdminClient } from '../../server/AdminClient';
import {
  listRefusalConfig,
  type Refusal,
  startRefusal,
} from '../../server/refusals';
import {
  type SentinelGroup,
  startSentinelGroup,
} from '../../server/startSentinelGroup';
import { startServer } from '../../server/startServer';
import type { Scenario, ScenarioEnvironment } from '../Scenario';
import { CLUSTER_NAME, killShard, seedCluster } from '../steps/cluster';
import { openKeyList } from '../steps/shell';

const NAME = 'Checkout cache';
const SAMPLE_COMMANDS = SAMPLE_DATABASES[0]?.createData() ?? [];

/** The sample server's live traffic would fail in these states, so each gets a server of its own. */
function prepareRefusal(refusal: Refusal) {
  return async ({ addCleanup }: ScenarioEnvironment) => {
    const { host, port, stop } = await startServer({
      config: listRefusalConfig(),
    });
    const server = Object.assign(new AdminClient({ host, port }), {
      host,
      port,
    });
    addCleanup(stop);
    addCleanup(() => server.close());
    await server.runAll(SAMPLE_COMMANDS);
    addCleanup(await startRefusal(server, refusal));
    // The refusal's own limit of one byte would not look real.
    if (refusal === 'OOM')
      await server.run('CONFIG', 'SET', 'maxmemory', '1mb');
    return { connections: [{ name: NAME, group: 'production', host, port }] };
  };
}

function createRefusalScenario(
  state: string,
  refusal: Refusal,
  title: string,
): Scenario {
  return {
    screen: 'condition',
    state,
    prepare: prepareRefusal(refusal),
    run: async ({ page }) => {
      await openSection(page, NAME);
      await waitForText(page, title);
    },
  };
}

const groupByEnvironment = new WeakMap<AdminClient, SentinelGroup>();

async function prepareSentinels({ server, addCleanup }: ScenarioEnvironment) {
  const group = await startSentinelGroup();
  addCleanup(group.stop);
  groupByEnvironment.set(server, group);
  await group.primary.client.runAll(SAMPLE_COMMANDS);
  const sentinelAddresses = group.sentinels.map(({ host, port }) => ({
    host,
    port,
  }));
  const { host, port } = group.primary;
  return {
    connections: [
      {
        name: NAME,
        host,
        port,
        sentinelEnabled: true,
        sentinelAddresses,
        sentinelPrimaryName: group.primaryName,
      },
    ],
  };
}

async function runCliCommand(page: Page, command: string) {
  await openSection(page, 'CLI');
  await typeText(page, 'Command', command);
  await page.keyboard.press('Enter');
}

export const scenarios: Scenario[] = [
  createRefusalScenario('loading', 'LOADING', '% loaded'),
  createRefusalScenario('busy', 'BUSY', 'A script is blocking the server'),
  createRefusalScenario(
    'snapshot-failed',
    'MISCONF',
    'The last snapshot failed',
  ),
  createRefusalScenario(
    'primary-down',
    'MASTERDOWN',
    'This replica has lost its primary',
  ),
  createRefusalScenario('out-of-memory', 'OOM', 'The server is out of memory'),
  createRefusalScenario('write-pause', 'PAUSE', 'Writes are paused'),
  {
    screen: 'condition',
    state: 'busy-server',
    prepare: prepareRefusal('BUSY'),
    run: async ({ page }) => {
      await openConnection(page);
      await openSection(page, 'Server');
      await waitForText(page, 'Couldn’t read the server’s figures');
    },
  },
  {
    screen: 'condition',
    state: 'collapsed',
    prepare: prepareRefusal('OOM'),
    run: async ({ page }) => {
      await openSection(page, NAME);
      await pressButton(page, /^The server is out of memory/);
    },
  },
  {
    screen: 'condition',
    state: 'stop-script',
    prepare: prepareRefusal('BUSY'),
    run: async ({ page }) => {
      await openSection(page, NAME);
      await pressButton(page, 'Stop script');
      await waitForText(page, 'Stop the script?');
    },
  },
  {
    screen: 'condition',
    state: 'unresponsive',
    run: async ({ page, link }) => {
      await openConnection(page);
      await openSection(page, 'Server');
      await waitForText(page, 'Operations per second');
      link.holdReplies();
      await waitForText(page, 'The server isn’t answering');
    },
  },
  {
    screen: 'condition',
    state: 'cluster-down',
    prepare: async (environment) => {
      const seed = await seedCluster(environment);
      for (const { client } of (await environment.getCluster()).primaries) {
        await client.run(
          'CONFIG',
          'SET',
          'cluster-require-full-coverage',
          'yes',
        );
      }
      await killShard(environment);
      return seed;
    },
    run: async ({ page }) => {
      await openSection(page, CLUSTER_NAME);
      await waitForText(page, 'The cluster is down');
    },
  },
  {
    screen: 'condition',
    state: 'awaiting-failover',
    prepare: prepareSentinels,
    run: async ({ page, server }) => {
      await openKeyList(page);
      await groupByEnvironment.get(server)?.replica.kill();
      await groupByEnvironment.get(server)?.primary.kill();
      await waitForText(page, 'Waiting for a failover');
    },
  },
  {
    screen: 'condition',
    state: 'no-sentinel',
    prepare: prepareSentinels,
    run: async ({ page, server }) => {
      await openConnection(page);
      for (const sentinel of groupByEnvironment.get(server)?.sentinels ?? []) {
        await sentinel.kill();
      }
      await runCliCommand(page, 'SET feature:checkout off');
      await waitForText(page, 'No Sentinel is answering');
    },
  },
  {
    screen: 'condition',
    state: 'password-changed',
    aclRules: '~* +@all',
    run: async ({ page, server }) => {
      await openKeyList(page);
      await server.run('ACL', 'DELUSER', 'limited');
      await waitForText(page, 'Edit connection');
    },
  },
];
