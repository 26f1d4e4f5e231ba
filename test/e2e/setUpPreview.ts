import type { Browser, Page } from 'playwright-core';
import { launchBrowser } from '../../dev/browser/launchBrowser';
import {
  openPreviewPage,
  type PreviewPage,
  type PreviewPageOptions,
} from '../../dev/browser/openPreviewPage';
import {
  buildPreview,
  type PreviewBuild,
} from '../../dev/preview/buildPreview';

const BUILD_TIMEOUT_MS = 300_000;

/**
 * Builds the preview and starts Chromium for the enclosing file. A test fails
 * if one of its pages logs an error or requests anything but the preview and
 * its socket proxy.
 */
export function setUpPreview() {
  const openPages: PreviewPage[] = [];
  let build: PreviewBuild;
  let browser: Browser;

  beforeAll(async () => {
    build = await buildPreview();
    browser = await launchBrowser();
  }, BUILD_TIMEOUT_MS);

  afterEach(async () => {
    const pages = openPages.splice(0);
    const problems = pages.flatMap((page) => page.problems);
    await Promise.all(pages.map((page) => page.close()));
    expect(problems).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await build?.remove();
  });

  return {
    async openPage(options?: PreviewPageOptions): Promise<Page> {
      const preview = await openPreviewPage(browser, build, options);
      openPages.push(preview);
      return preview.page;
    },
  };
}
