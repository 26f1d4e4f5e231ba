import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { applySeed } from '../AppSeed';
import { createBrowserServices } from './createBrowserServices';
import { installBackKey } from './installBackKey';
import { installFontScale } from './installFontScale';
import { PREVIEW_CONFIG_PATH, type PreviewConfig } from './PreviewConfig';
import { suppressLongPressClick } from './suppressLongPressClick';

const RUN_ID_KEY = 'preview/runId';

async function renderPreview(container: HTMLElement): Promise<void> {
  // Safari lacks it.
  globalThis.requestIdleCallback ??= (callback) => setTimeout(callback);
  installBackKey();
  suppressLongPressClick();

  const response = await fetch(PREVIEW_CONFIG_PATH);
  const { proxyUrl, runId, seed } = (await response.json()) as PreviewConfig;

  const query = new URLSearchParams(location.search);
  if (query.has('fontScale')) installFontScale(Number(query.get('fontScale')));

  // Session storage starts empty in each tab and survives a reload.
  const isFreshInstall = query.has('empty');
  const webStorage = isFreshInstall ? sessionStorage : localStorage;
  const services = createBrowserServices(proxyUrl, webStorage);
  if (!isFreshInstall && webStorage.getItem(RUN_ID_KEY) !== runId) {
    await applySeed(seed, services);
    webStorage.setItem(RUN_ID_KEY, runId);
  }

  createRoot(container).render(<App services={services} />);
}

const root = document.getElementById('root');
if (root) void renderPreview(root);
