import type { Page } from 'playwright-core';
import {
  openConnection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario, ScenarioEnvironment } from '../Scenario';
import { openKey } from '../steps/keys';

const QUEUE = 'queue:notifications';
const EXPORTS = 'queue:exports';
const SLOW_ROUND_TRIP_MS = 300;
const PUSH_INTERVAL_MS = 40;

type Context = ScenarioEnvironment & { page: Page };

async function openList(context: Context, ...values: string[]) {
  await context.server.run('RPUSH', QUEUE, ...values);
  await openConnection(context.page);
  await openKey(context.page, QUEUE);
}

async function openLargeList({ page, server }: Context) {
  const script = `
    for index = 1, 5 do
      local rows = string.rep('{"sku":"A-1042","quantity":2},', 18000 * index * index / 5)
      redis.call('RPUSH', KEYS[1], '{"export":' .. index .. ',"rows":[' .. rows .. '{}]}')
    end`;
  await server.run('EVAL', script, 1, EXPORTS);
  await openConnection(page);
  await openKey(page, EXPORTS);
}

/** Slows the link, and pushes far more often than once per round trip. */
function startProducer({ server, link, addCleanup }: Context) {
  link.setDelay(SLOW_ROUND_TRIP_MS);
  const timer = setInterval(
    () => void server.run('LPUSH', QUEUE, 'webhook'),
    PUSH_INTERVAL_MS,
  );
  addCleanup(() => clearInterval(timer));
  return () => clearInterval(timer);
}

function createScenario(
  state: string,
  run: Scenario['run'],
  options?: Partial<Scenario>,
): Scenario {
  return { screen: 'collection', state, run, ...options };
}

export const scenarios: Scenario[] = [
  createScenario('large-elements', async (context) => {
    await openLargeList(context);
    await waitForText(context.page, /^\{"export":5/);
  }),
  createScenario('large-element', async (context) => {
    await openLargeList(context);
    await pressButton(context.page, /^4, /);
    await waitForText(context.page, 'Load full');
  }),
  createScenario(
    'large-without-scripts',
    async (context) => {
      await openLargeList(context);
      await waitForText(context.page, /^Load about/);
    },
    { aclRules: '~* +@all -@scripting' },
  ),
  createScenario('list-unidentified', async (context) => {
    const { page, server } = context;
    await openList(context, 'ok', 'ok', 'ok', 'ok', 'ok');
    await pressButton(page, '0, ok');
    await server.run('LPUSH', QUEUE, 'FAILED');
    await server.run('LTRIM', QUEUE, 0, 4);
    await pressButton(page, 'Delete');
    await waitForText(page, 'On the server now');
  }),
  createScenario('busy-list-saved', async (context) => {
    const { page, server } = context;
    await openList(context, 'email', 'sms', 'email', 'push', 'email');
    await pressButton(page, '2, email');
    await typeText(page, 'Value', 'letter');
    const stopProducer = startProducer(context);
    await pressButton(page, 'Save');
    await waitForText(page, 'Element saved');
    stopProducer();
    const value = await server.run('LINDEX', QUEUE, -3);
    if (value !== 'letter') throw new Error('The save hit another element');
  }),
  createScenario('draft-replaced', async (context) => {
    const { page, server } = context;
    await openList(context, 'email', 'sms', 'push');
    await pressButton(page, '1, sms');
    await typeText(page, 'Value', 'letter');
    await server.run('LSET', QUEUE, 1, 'call');
    await pressButton(page, 'Save');
    await pressButton(page, 'Use theirs');
    await waitForText(page, 'replaced your draft');
  }),
];
