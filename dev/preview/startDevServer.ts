import type { Plugin } from 'vite';
import { createId } from '../../src/lib/createId';
import { LOOPBACK_HOST } from '../../src/lib/tunnel/SocketProvider';
import type { AppSeed } from '../AppSeed';
import { startSocketProxy } from '../transport/startSocketProxy';
import { VITE_CONFIG_PATH } from './buildPreview';
import { PREVIEW_CONFIG_PATH, type PreviewConfig } from './PreviewConfig';

function createConfigPlugin(config: PreviewConfig): Plugin {
  return {
    name: 'preview-config',
    configureServer({ middlewares }) {
      middlewares.use(PREVIEW_CONFIG_PATH, (_request, response) => {
        response.end(JSON.stringify(config));
      });
    },
  };
}

/** Starts Vite and the socket proxy. Without `port`, Vite takes the first free one from 5173. */
export async function startDevServer(seed: AppSeed, port?: number) {
  let url = '';
  const proxy = await startSocketProxy({
    getAllowedOrigins: () =>
      [url, url.replace(LOOPBACK_HOST, 'localhost')].map(
        (allowedUrl) => new URL(allowedUrl).origin,
      ),
  });

  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: VITE_CONFIG_PATH,
    plugins: [
      createConfigPlugin({ proxyUrl: proxy.url, runId: createId(), seed }),
    ],
    server: { host: LOOPBACK_HOST, port, strictPort: port !== undefined },
  });
  await vite.listen();
  url = vite.resolvedUrls?.local[0] ?? '';

  return {
    url,
    async stop() {
      await proxy.close();
      await vite.close();
    },
  };
}
