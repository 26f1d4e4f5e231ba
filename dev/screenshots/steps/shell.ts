import type { Page } from 'playwright-core';
import { openConnection, waitForText } from '../../browser/pageActions';

/** Connects, and waits until the first rows have their types and sizes. */
export async function openKeyList(page: Page) {
  await openConnection(page);
  await waitForText(page, /^\d+ B$/);
}

/** The preview loads each font on first use, which would fail offline. */
export async function disableNetwork(page: Page) {
  await page.evaluate(async () => {
    await Promise.all(Array.from(document.fonts, (font) => font.load()));
  });
  await page.context().setOffline(true);
}
