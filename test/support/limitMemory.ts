import type { AdminClient } from '../../dev/server/AdminClient';

const limitedServers = new Set<AdminClient>();

afterEach(async () => {
  for (const server of limitedServers) {
    await server.run('CONFIG', 'SET', 'maxmemory', 0);
    server.close();
  }
  limitedServers.clear();
});

/** Sets `maxmemory` to `freeByteCount` above what `server` uses, until the test ends. */
export async function limitMemory(
  server: AdminClient,
  policy: string,
  freeByteCount: number,
): Promise<void> {
  limitedServers.add(server);
  const info = String(await server.run('INFO', 'memory'));
  const usedByteCount = Number(/used_memory:(\d+)/.exec(info)?.[1]);
  await server.run('CONFIG', 'SET', 'maxmemory-policy', policy);
  await server.run('CONFIG', 'SET', 'maxmemory', usedByteCount + freeByteCount);
}

export const exhaustMemory = (server: AdminClient) =>
  limitMemory(server, 'noeviction', -500_000);
