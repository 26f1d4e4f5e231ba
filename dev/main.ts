import { parseArgs } from 'node:util';
import { startDevServer } from './preview/startDevServer';
import { startIncidentBackends } from './sample-data/incidentBackends';
import {
  type Backend,
  startJsonBackend,
  startShopBackend,
} from './sample-data/sampleBackends';
import { startClusterBackend } from './sample-data/startClusterBackend';
import { findServerBinary } from './server/startServer';

const { values: flags } = parseArgs({
  options: { cluster: { type: 'boolean' } },
});

async function startBackends(): Promise<Backend[]> {
  const backends: Backend[] = [await startJsonBackend()];
  if (!findServerBinary()) {
    console.log(
      'Neither valkey-server nor redis-server is on PATH, so only the fake server (strings and JSON) is running.',
    );
    return backends;
  }
  backends.push(await startShopBackend(), ...(await startIncidentBackends()));
  if (flags.cluster) backends.push(await startClusterBackend());
  return backends;
}

async function main(): Promise<void> {
  const backends = await startBackends();
  const devServer = await startDevServer(
    { connections: backends.flatMap((backend) => backend.connections) },
    process.env.PORT ? Number(process.env.PORT) : undefined,
  );

  console.log(`\nKeyloupe preview: ${devServer.url}`);
  console.log(`As a fresh install: ${devServer.url}?empty\n`);
  for (const { description, host, port } of backends) {
    console.log(`${description}: ${host}:${port}`);
  }
  console.log('\nPress Ctrl-C to stop.');

  const stopAll = () => {
    const stopped = [devServer, ...backends].map((service) => service.stop());
    void Promise.allSettled(stopped).then(() => process.exit());
  };
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
