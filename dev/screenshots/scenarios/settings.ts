import type { Page } from 'playwright-core';
import {
  openSection,
  pressButton,
  typeText,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';

async function enterInvalidLimit(page: Page) {
  await openSection(page, 'Settings');
  await pressButton(page, /^Feed cap/);
  await typeText(page, 'Feed cap', '0');
  await pressButton(page, 'Save');
  await waitForText(page, 'Enter a whole number');
}

async function openLicenses(page: Page) {
  await openSection(page, 'Settings');
  await pressButton(page, 'Open-source licenses');
  await waitForText(page, 'JetBrains Mono');
}

export const scenarios: Scenario[] = [
  {
    screen: 'settings',
    state: 'default',
    run: async ({ page }) => {
      await openSection(page, 'Settings');
      await waitForText(page, 'App lock');
    },
  },
  {
    screen: 'settings',
    state: 'invalid-limit',
    run: ({ page }) => enterInvalidLimit(page),
  },
  {
    screen: 'settings',
    state: 'discard',
    run: async ({ page }) => {
      await enterInvalidLimit(page);
      await page.mouse.click(10, 80);
      await waitForText(page, 'Discard your changes?');
    },
  },
  { screen: 'licenses', state: 'list', run: ({ page }) => openLicenses(page) },
  {
    screen: 'licenses',
    state: 'text',
    run: async ({ page }) => {
      await openLicenses(page);
      await pressButton(page, /^Inter /);
      await waitForText(page, 'SIL Open Font License');
    },
  },
];
