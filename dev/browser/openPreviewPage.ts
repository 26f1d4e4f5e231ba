import type { Browser, Page } from 'playwright-core';
import type { AppSeed } from '../AppSeed';
import type { PreviewBuild } from '../preview/buildPreview';
import { servePreviewBuild } from '../preview/servePreviewBuild';
import { type Device, type DeviceName, DEVICES } from './devices';
import { separateClicks } from './separateClicks';

const ACTION_TIMEOUT_MS = 20_000;

export interface PreviewPageOptions extends AppSeed {
  device?: DeviceName;
  colorScheme?: 'light' | 'dark';
  /** Pixels per point. */
  scale?: number;
}

export interface PreviewPage {
  page: Page;
  /** Console errors, uncaught exceptions, and requests to anything but the preview and its proxy. */
  problems: string[];
  close: () => Promise<void>;
}

/** Opens `build` on an emulated touch device that holds only the given seed. */
export async function openPreviewPage(
  browser: Browser,
  build: PreviewBuild,
  { device = 'phone', colorScheme, scale, ...seed }: PreviewPageOptions = {},
): Promise<PreviewPage> {
  const server = await servePreviewBuild(build, seed);
  const { insets, fontScale, ...viewport }: Device = DEVICES[device];
  const context = await browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor: scale,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await separateClicks(context);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const problems: string[] = [];
  const allowedOrigins = [server.origin, new URL(server.proxyUrl).origin];
  const checkRequest = (request: { url(): string }) => {
    if (allowedOrigins.includes(new URL(request.url()).origin)) return;
    problems.push(`Unexpected request: ${request.url()}`);
  };
  context.on('request', checkRequest);
  page.on('websocket', checkRequest);
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(message.text());
  });
  await page.goto(server.origin + (fontScale ? `?fontScale=${fontScale}` : ''));

  return {
    page,
    problems,
    async close() {
      await context.close();
      await server.stop();
    },
  };
}
