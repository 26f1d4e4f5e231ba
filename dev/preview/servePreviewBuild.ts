import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createId } from '../../src/lib/createId';
import { LOOPBACK_HOST } from '../../src/lib/tunnel/SocketProvider';
import type { AppSeed } from '../AppSeed';
import { startSocketProxy } from '../transport/startSocketProxy';
import type { PreviewBuild } from './buildPreview';
import { PREVIEW_CONFIG_PATH, type PreviewConfig } from './PreviewConfig';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

/** Serves `build` and a socket proxy for it, on free loopback ports. */
export async function servePreviewBuild(build: PreviewBuild, seed: AppSeed) {
  let origin = '';
  const proxy = await startSocketProxy({ getAllowedOrigins: () => [origin] });
  const config: PreviewConfig = {
    proxyUrl: proxy.url,
    runId: createId(),
    seed,
  };

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', origin);
    if (pathname === PREVIEW_CONFIG_PATH) {
      response.end(JSON.stringify(config));
      return;
    }
    const fileName = pathname === '/' ? 'index.html' : pathname;
    const contentType =
      CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream';
    readFile(path.join(build.directory, fileName)).then(
      (content) =>
        response.writeHead(200, { 'Content-Type': contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  origin = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  return {
    origin,
    proxyUrl: proxy.url,
    async stop() {
      server.close();
      server.closeAllConnections();
      await proxy.close();
    },
  };
}
