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

async function openPrivacy(page: Page) {
  await openSection(page, 'Settings');
  await pressButton(page, /^Privacy policy/);
  await waitForText(page, 'What it sends');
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
  {
    screen: 'settings',
    state: 'about',
    run: async ({ page }) => {
      await openSection(page, 'Settings');
      await page.getByRole('button', { name: 'Open-source licenses' }).hover();
    },
  },
  { screen: 'privacy', state: 'top', run: ({ page }) => openPrivacy(page) },
  {
    screen: 'privacy',
    state: 'end',
    run: async ({ page }) => {
      await openPrivacy(page);
      await page.getByText(/^Use the developer/).hover();
    },
  },
  { screen: 'licenses', state: 'list', run: ({ page }) => openLicenses(page) },
  {
    screen: 'licenses',
    state: 'no-match',
    run: async ({ page }) => {
      await openLicenses(page);
      await typeText(page, 'Search licenses', 'billing');
      await waitForText(page, 'No matches');
    },
  },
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
