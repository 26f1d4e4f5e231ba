import {
  type Backend,
  startJsonBackend,
  startShopBackend,
} from '../../dev/sample-data/sampleBackends';
import { AdminClient } from '../../dev/server/AdminClient';

let backend: Backend;
let client: AdminClient;

async function getTypes(startBackend: () => Promise<Backend>, keys: string[]) {
  backend = await startBackend();
  client = new AdminClient(backend);
  return client.runAll(keys.map((key) => ['TYPE', key]));
}

afterEach(async () => {
  client.close();
  await backend.stop();
});

test('the shop data has every core type', async () => {
  const types = await getTypes(startShopBackend, [
    'cache:product:1042',
    'cart:8f2c41',
    'queue:emails',
    'tags:product:1042',
    'leaderboard:weekly',
    'events:orders',
  ]);

  expect(types).toEqual(['string', 'hash', 'list', 'set', 'zset', 'stream']);
});

test('the fake server starts with JSON documents', async () => {
  const types = await getTypes(startJsonBackend, ['config:checkout']);

  expect(types).toEqual(['ReJSON-RL']);
});
