import { waitUntil } from '../../../dev/waitUntil';
import { KeyBrowser } from '../../../src/lib/browser/KeyBrowser';
import { createKeyQuery } from '../../../src/lib/browser/KeyQuery';
import type { Session } from '../../../src/lib/connection/Session';

interface BrowserOptions {
  pattern?: string;
  type?: string;
  pageSize?: number;
}

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Returns a browser whose first page has been requested. It stops after the test. */
export function startBrowser(
  session: Session,
  { pattern = '*', type, pageSize = 200 }: BrowserOptions = {},
) {
  const browser = new KeyBrowser(
    session,
    createKeyQuery(pattern, type),
    () => pageSize,
  );
  stopFunctions.push(browser.start());
  return browser;
}

/** Waits until no activity runs and every row has its summary. */
export function waitForRows(browser: KeyBrowser) {
  return waitUntil(
    () =>
      browser.state.activity === 'idle' &&
      browser.state.names.every((name) => browser.summaries.get(name)),
  );
}

export async function openBrowser(session: Session, options?: BrowserOptions) {
  const browser = startBrowser(session, options);
  await waitForRows(browser);
  return browser;
}

export async function loadAllPages(browser: KeyBrowser): Promise<void> {
  while (browser.state.extent !== 'complete') await browser.loadMore();
}

export const getSortedNames = (browser: KeyBrowser) =>
  [...browser.state.names].sort();
