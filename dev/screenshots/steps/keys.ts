import type { Page } from 'playwright-core';
import { pressButton, typeText } from '../../browser/pageActions';

export async function searchKeys(page: Page, pattern: string): Promise<void> {
  await typeText(page, 'Pattern', pattern);
  await page.keyboard.press('Enter');
}

/** Looks up `name` in the Key Browser and opens it. */
export async function openKey(page: Page, name: string): Promise<void> {
  await searchKeys(page, name);
  await pressButton(page, name);
}
