import type { Page } from 'playwright-core';
import {
  openConnection,
  openSection,
  pressTab,
  waitForText,
} from '../../browser/pageActions';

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
