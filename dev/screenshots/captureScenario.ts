import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { getErrorMessage } from '../../src/lib/errors';
import { auditControls } from '../browser/auditControls';
import { auditWordBreaks } from '../browser/auditWordBreaks';
import type { DeviceName } from '../browser/devices';
import { openPreviewPage, type PreviewPage } from '../browser/openPreviewPage';
import type { PreviewBuild } from '../preview/buildPreview';
import {
  startJsonBackend,
  startShopBackend,
} from '../sample-data/sampleBackends';
import { startSampleCluster } from '../sample-data/startClusterBackend';
import { AdminClient } from '../server/AdminClient';
import type { RunningCluster } from '../server/startCluster';
import { startLinkProxy } from '../server/startLinkProxy';
import type { Scenario } from './Scenario';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
export const THEMES = ['light', 'dark'] as const;

/** Longer than the app's transitions. */
const SETTLE_MS = 500;

export interface CaptureOptions {
  browser: Browser;
  build: PreviewBuild;
  themes: (typeof THEMES)[number][];
  scale: number;
}

export interface CaptureResult {
  imagePaths: string[];
  problems: string[];
}

async function startEnvironment({ aclRules }: Scenario) {
  const shop = await startShopBackend();
  const json = await startJsonBackend();
  const link = await startLinkProxy(shop);
  const server = new AdminClient(shop);
  const jsonServer = new AdminClient(json);
  const user = aclRules ? await server.createUser(aclRules) : {};
  const connections = [
    ...shop.connections.map((seed) => ({ ...seed, ...user, port: link.port })),
    ...json.connections,
  ];
  let cluster: Promise<RunningCluster> | undefined;
  const getCluster = () => (cluster ??= startSampleCluster());
  const cleanups: (() => unknown)[] = [];
  const addCleanup = (cleanUp: () => unknown) => void cleanups.unshift(cleanUp);
  const stop = async () => {
    for (const cleanUp of cleanups) await cleanUp();
    server.close();
    jsonServer.close();
    await Promise.all([link.stop(), json.stop(), shop.stop()]);
    // A cluster that failed to start has already failed the scenario.
    await cluster?.then(
      ({ stop }) => stop(),
      () => undefined,
    );
  };
  return {
    server,
    jsonServer,
    link,
    connections,
    getCluster,
    addCleanup,
    stop,
  };
}

async function saveImage(page: Page, name: string): Promise<string> {
  const imagePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await page.screenshot({ path: imagePath });
  return imagePath;
}

/** Runs the steps once, then switches the system theme between captures. */
export async function captureScenario(
  scenario: Scenario,
  device: DeviceName,
  { browser, build, themes, scale }: CaptureOptions,
): Promise<CaptureResult> {
  const name = `${scenario.screen}-${scenario.state}-${device}`;
  const environment = await startEnvironment(scenario);
  const imagePaths: string[] = [];
  let preview: PreviewPage | undefined;
  try {
    const seed = await scenario.prepare?.(environment);
    preview = await openPreviewPage(browser, build, {
      connections: environment.connections,
      ...seed,
      device,
      scale,
      colorScheme: themes[0],
    });
    const { page } = preview;
    await scenario.run({ ...environment, page });
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(SETTLE_MS);
      imagePaths.push(await saveImage(page, `${name}-${theme}`));
    }
    const { expectedError } = scenario;
    const errors = preview.problems.filter(
      (problem) => !expectedError || !problem.includes(expectedError),
    );
    return {
      imagePaths,
      problems: [
        ...errors,
        ...(await auditControls(page)),
        ...(await auditWordBreaks(page)),
      ],
    };
  } catch (error) {
    const problems = [getErrorMessage(error), ...(preview?.problems ?? [])];
    if (preview) {
      const saved = saveImage(preview.page, `failures/${name}`);
      problems.push(await saved.catch(getErrorMessage));
    }
    return { imagePaths, problems };
  } finally {
    await preview?.close();
    await environment.stop();
  }
}
