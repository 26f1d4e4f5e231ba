import type { Page } from 'playwright-core';
import { TOUCH_TARGET } from '../../src/theme/metrics';

const CONTROL_SELECTOR = [
  '[tabindex="0"]',
  'button',
  'input',
  'textarea',
  ...['button', 'tab', 'switch', 'checkbox', 'radio', 'link'].map(
    (role) => `[role="${role}"]`,
  ),
].join(', ');

function measureControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.checkVisibility())
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => ({
        role: element.matches('div') ? element.role : element.localName,
        label: element.ariaLabel ?? element.innerText.trim(),
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
}

/** Lists the rendered controls that lack a role or a label, or are smaller than `TOUCH_TARGET`. */
export async function auditControls(page: Page): Promise<string[]> {
  const problems = new Set<string>();
  for (const { role, label, width, height } of await measureControls(page)) {
    const name = `${role ?? 'element'} "${label.slice(0, 40)}"`;
    if (!role) problems.add(`${name} has no role`);
    if (!label) problems.add(`${name} has no label`);
    if (Math.min(width, height) < TOUCH_TARGET) {
      problems.add(`${name} measures ${width} × ${height} points`);
    }
  }
  return [...problems];
}
