import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressButton,
  pressTab,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';
import { CLUSTER_NAME, killShard, seedCluster } from '../steps/cluster';
import { scrollToText } from '../steps/server';

async function openAnalysis(page: Page) {
  await openConnection(page);
  await openSection(page, 'Analysis');
}

async function analyzeKeys(page: Page, pattern = '*') {
  await openAnalysis(page);
  await typeText(page, 'Pattern', pattern);
  await pressButton(page, 'Analyze');
}

async function showResults(page: Page, tab: string | RegExp = 'Patterns') {
  await analyzeKeys(page);
  await waitForText(page, 'Covers all');
  // A wide window shows every section at once.
  if (await page.getByRole('tab', { name: tab }).isVisible()) {
    await pressTab(page, tab);
  }
}

/** Names with the ID in their middle, one that only resembles them, and one of another type. */
const seedRecommendations: NonNullable<Scenario['prepare']> = async ({
  server,
}) => {
  const value = 'x'.repeat(900);
  await server.seedKeys(4000, (id) => ['SET', `user:${id}:recs:v2`, value]);
  await server.run('SET', 'user:defaults:recs:v2', value);
  await server.run('SADD', 'user:90210:recs:v2', 'sku-1');
};

async function showPatternMenu(page: Page) {
  await showResults(page);
  await pressButton(page, /^user:\*:recs:v2, /);
  await waitForText(page, 'Typically idle');
}

const seedSessions: Scenario['prepare'] = ({ server }) =>
  server.seedKeys(30_000, (index) => ['SET', `visit:${index}`, 'x', 'EX', 900]);

/** Leaves the analysis waiting for a reply after its first results. */
const holdAnalysis: Scenario['run'] = async ({ page, link }) => {
  await openAnalysis(page);
  link.setDelay(1000);
  await pressButton(page, 'Analyze');
  await waitForText(page, 'Keys scanned');
  link.holdReplies();
};

const states: Omit<Scenario, 'screen'>[] = [
  {
    state: 'intro',
    run: async ({ page }) => {
      await openAnalysis(page);
      await waitForText(page, 'See what fills');
    },
  },
  {
    state: 'loading',
    run: async ({ page, link }) => {
      await openAnalysis(page);
      link.holdReplies();
      await pressButton(page, 'Analyze');
      await waitForText(page, 'Waiting for the first keys');
    },
  },
  { state: 'running', prepare: seedSessions, run: holdAnalysis },
  {
    state: 'dropped',
    prepare: seedSessions,
    run: async (context) => {
      await holdAnalysis(context);
      context.link.dropSockets();
      await waitForText(context.page, 'stopped early');
    },
  },
  { state: 'results', run: ({ page }) => showResults(page) },
  {
    state: 'growth',
    run: async ({ page, ...environment }) => {
      await showResults(page);
      await seedRecommendations(environment);
      await pressButton(page, 'Analyze again');
      await waitForText(page, /^Since /);
    },
  },
  ...['Largest keys', 'Types', 'Expiry'].map(
    (tab): Omit<Scenario, 'screen'> => ({
      state: tab.toLowerCase().replace(' ', '-'),
      run: async ({ page }) => {
        // Large text shortens "Largest keys" to its first word.
        const label = new RegExp(`^${tab.replace(' keys', '( keys)?')}$`);
        await showResults(page, label);
        await scrollToText(page, label);
      },
    }),
  ),
  {
    state: 'pattern-menu',
    prepare: seedRecommendations,
    run: ({ page }) => showPatternMenu(page),
  },
  {
    state: 'pattern-delete',
    prepare: seedRecommendations,
    run: async ({ page }) => {
      await showPatternMenu(page);
      await pressButton(page, 'Delete');
      await waitForText(page, 'is left out');
    },
  },
  {
    state: 'sampled',
    run: async ({ page }) => {
      await openAnalysis(page);
      await pressButton(page, /^Sample limit/);
      await page.getByText('Up to 1,000', { exact: true }).click();
      await pressButton(page, 'Analyze');
      await waitForText(page, 'Sampled');
      await typeText(page, 'Pattern', 'cache:*');
    },
  },
  {
    state: 'cluster-partial',
    prepare: seedCluster,
    run: async ({ page, ...environment }) => {
      await openConnection(page, CLUSTER_NAME);
      await openSection(page, 'Analysis');
      await killShard(environment);
      await pressButton(page, 'Analyze');
      await waitForText(page, 'Just now');
    },
  },
  {
    state: 'empty',
    run: async ({ page }) => {
      await analyzeKeys(page, 'invoice:*');
      await waitForText(page, 'No keys match');
    },
  },
  {
    state: 'without-sizes',
    aclRules: '~* +@all -memory',
    run: async ({ page }) => {
      await analyzeKeys(page);
      await waitForText(page, 'Covers all');
    },
  },
  {
    state: 'denied',
    aclRules: '~* +@all -scan',
    run: async ({ page }) => {
      await analyzeKeys(page);
      await waitForText(page, 'Couldn’t analyze');
    },
  },
];

export const scenarios: Scenario[] = states.map((state) => ({
  screen: 'analysis',
  ...state,
}));
