import type { Endpoint } from '../../src/lib/connection/Connector';
import type { Command } from '../../src/lib/resp/encodeCommands';
import { startLinkProxy } from '../server/startLinkProxy';
import { isReplicaInSync, startNode } from '../server/startNode';
import { waitUntil } from '../waitUntil';
import type { Backend } from './sampleBackends';
import {
  encodeJson,
  HOUR,
  mapRange,
  ORDER_STATES,
  pickItem,
} from './sampleValues';
import { startClient } from './startLiveTraffic';

const TICK_INTERVAL_MS = 500;
const REPORT_INTERVAL_MS = 4000;
const PLAYER_COUNT = 60_000;
/** More pages than fit in the cache's `maxmemory`. */
const PAGE_COUNT = 12_000;
const PAGE_BYTE_COUNT = 2000;
const PAGES_PER_TICK = 40;
const REPLICA_DELAY_MS = 26_000;
const HOT_KEY = 'flags:checkout';

/** Runs on the server, so that no data is uploaded. */
const SEED_PLAYERS_SCRIPT = `for id = 1, ARGV[1] do
  redis.call('ZADD', KEYS[1], id * 7919 % 100003, 'player:' .. id)
end`;

function createPageWrite(index: number): Command {
  const html = '<li>product</li>'.repeat(PAGE_BYTE_COUNT / 16);
  return ['SET', `page:product:${index}`, html, 'EX', HOUR];
}

function createStorefrontCommands(tick: number): Command[] {
  const readCount = Math.round(90 + 30 * Math.sin(tick / 6));
  return [
    ...mapRange(readCount, () => [['GET', HOT_KEY]]),
    ...mapRange(PAGES_PER_TICK, (offset) => {
      const index = PAGE_COUNT + tick * PAGES_PER_TICK + offset;
      return [['GET', `page:product:${index}`], createPageWrite(index)];
    }),
  ];
}

function createBackend(
  name: string,
  description: string,
  { host, port }: Endpoint,
  stop: Backend['stop'],
): Backend {
  const connections = [{ name, group: 'production', host, port }];
  return { description, host, port, connections, stop };
}

/** A cache at its memory limit, with a hot key and a client that sends a slow command. */
async function startFullCacheBackend(): Promise<Backend> {
  const cache = await startNode({
    config: ['maxmemory 24mb', 'maxmemory-policy volatile-lfu'],
  });
  await cache.client.runAll([
    ['SET', HOT_KEY, encodeJson({ expressCheckout: true, giftCards: false })],
    ['EVAL', SEED_PLAYERS_SCRIPT, 1, 'leaderboard:global', PLAYER_COUNT],
  ]);
  // The hot key starts with the access counter that hours of reads would give it.
  const dump = await cache.readText('DUMP', HOT_KEY);
  await cache.client.run('RESTORE', HOT_KEY, 0, dump, 'REPLACE', 'FREQ', 240);
  await cache.client.seedKeys(PAGE_COUNT, createPageWrite);
  await cache.client.run('SLOWLOG', 'RESET');
  const stopClients = [
    startClient(
      cache,
      'storefront',
      TICK_INTERVAL_MS,
      createStorefrontCommands,
    ),
    startClient(cache, 'reports-cron', REPORT_INTERVAL_MS, () => [
      ['SORT', 'leaderboard:global', 'ALPHA', 'LIMIT', PLAYER_COUNT / 2, 10],
      [
        'SORT',
        'leaderboard:global',
        'ALPHA',
        'DESC',
        'LIMIT',
        PLAYER_COUNT / 2,
        10,
      ],
    ]),
  ];
  return createBackend('Cache EU', 'Cache at its memory limit', cache, () => {
    for (const stopClient of stopClients) stopClient();
    return cache.stop();
  });
}

/** A primary with one replica in sync, and one behind a link that delays the stream. */
async function startLaggingReplicaBackend(): Promise<Backend> {
  const primary = await startNode({});
  const slowLink = await startLinkProxy(primary);
  const replicas = await Promise.all(
    [primary, slowLink].map(({ host, port }) =>
      startNode({ config: [`replicaof ${host} ${port}`] }),
    ),
  );
  const stopClient = startClient(
    primary,
    'orders-api',
    TICK_INTERVAL_MS,
    (tick) =>
      mapRange(10, (offset) => {
        const id = 77_000 + ((tick * 10 + offset) % 500);
        return [['HSET', `order:${id}`, 'state', pickItem(ORDER_STATES, tick)]];
      }),
  );
  for (const replica of replicas) {
    await waitUntil(() => isReplicaInSync(replica));
    await waitUntil(() => replica.client.run('DBSIZE'));
  }
  slowLink.setDelay(REPLICA_DELAY_MS);
  return createBackend(
    'Orders',
    'Primary with a lagging replica',
    primary,
    async () => {
      stopClient();
      const services = [slowLink, primary, ...replicas];
      await Promise.all(services.map((service) => service.stop()));
    },
  );
}

export function startIncidentBackends(): Promise<Backend[]> {
  return Promise.all([startFullCacheBackend(), startLaggingReplicaBackend()]);
}
