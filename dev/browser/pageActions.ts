import type { Page } from 'playwright-core';

type TextMatch = string | RegExp;

export function pressButton(page: Page, name: TextMatch): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressTab(page: Page, name: TextMatch): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Replaces the text of the field with the accessibility label `label`. */
export function typeText(page: Page, label: TextMatch, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function waitForText(page: Page, text: TextMatch): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Opens the drawer unless the window is wide enough to show it always. */
export async function openDrawer(page: Page): Promise<void> {
  const drawer = page.getByRole('navigation');
  const menuButton = page.getByRole('button', { name: 'Open menu' });
  await drawer.or(menuButton).first().waitFor();
  if (await menuButton.isVisible()) await menuButton.click();
  await drawer.waitFor();
}

/** Presses a section or a connection in the drawer. */
export async function openSection(page: Page, name: TextMatch): Promise<void> {
  await openDrawer(page);
  const drawer = page.getByRole('navigation');
  await drawer.getByRole('button', { name, exact: true }).click();
}

/** Connects from the drawer and waits until the header shows the session as connected. */
export async function openConnection(page: Page, name = 'Checkout cache') {
  await openSection(page, name);
  await waitForText(page, `${name} · db`);
  await page
    .getByRole('img', { name: 'Connected', exact: true })
    .first()
    .waitFor();
}
