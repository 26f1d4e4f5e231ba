import type { AppSeed } from '../AppSeed';

export const PREVIEW_CONFIG_PATH = '/preview-config.json';

/** What the page fetches before it renders. */
export interface PreviewConfig {
  proxyUrl: string;
  /** The page applies `seed` once per `runId`, so a reload keeps the user's changes. */
  runId: string;
  seed: AppSeed;
}
