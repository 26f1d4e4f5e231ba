import type { Page } from 'playwright-core';
import { openConnection, waitForText } from '../../browser/pageActions';

/** Connects, and waits until the first rows have their types and sizes. */
export async function openKeyList(page: Page) {
  await openConnection(page);
  await waitForText(page, /^\d+ B$/);
}
