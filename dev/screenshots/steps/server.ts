import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressTab,
  waitForText,
} from '../../browser/pageActions';
import { startIncidentBackends } from '../../sample-data/incidentBackends';
import type { ScenarioEnvironment } from '../Scenario';

export async function openServer(page: Page, connectionName?: string) {
  await openConnection(page, connectionName);
  await openSection(page, 'Server');
}

export async function openTab(
  page: Page,
  tab: string,
  expectedText: string | RegExp,
) {
  await openServer(page);
  await pressTab(page, tab);
  await waitForText(page, expectedText);
}

export function scrollToText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Starts the servers behind "Cache EU" and "Orders", which are in trouble. */
export async function seedIncidents({ addCleanup }: ScenarioEnvironment) {
  const backends = await startIncidentBackends();
  for (const { stop } of backends) addCleanup(stop);
  return { connections: backends.flatMap(({ connections }) => connections) };
}

/** Makes the server evict keys once `freeByteCount` more bytes are in use. */
export async function limitFreeMemory(
  server: ScenarioEnvironment['server'],
  freeByteCount: number,
) {
  const info = String(await server.run('INFO', 'memory'));
  const usedByteCount = Number(/used_memory:(\d+)/.exec(info)?.[1]);
  await server.run('CONFIG', 'SET', 'maxmemory-policy', 'allkeys-lru');
  await server.run('CONFIG', 'SET', 'maxmemory', usedByteCount + freeByteCount);
}
