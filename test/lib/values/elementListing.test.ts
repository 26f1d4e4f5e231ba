import type { Command } from '../../../src/lib/resp/encodeCommands';
import type {
  Collection,
  CollectionElement,
} from '../../../src/lib/values/Collection';
import {
  hasMoreElements,
  MAX_LISTING_BYTE_COUNT,
  reloadListing,
} from '../../../src/lib/values/elementListing';
import { HASH } from '../../../src/lib/values/hash';
import { LIST } from '../../../src/lib/values/list/list';
import { SET } from '../../../src/lib/values/set';
import { SORTED_SET } from '../../../src/lib/values/sortedSet';
import { STREAM } from '../../../src/lib/values/stream';
import { listIds, openCollection } from '../../support/openCollection';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

const CASES = [
  { collection: HASH, createAdd: (id: string) => ['HSET', 'k', id, 'v'] },
  { collection: LIST, createAdd: (id: string) => ['RPUSH', 'k', id] },
  { collection: SET, createAdd: (id: string) => ['SADD', 'k', id] },
  { collection: SORTED_SET, createAdd: (id: string) => ['ZADD', 'k', 1, id] },
  {
    collection: STREAM,
    createAdd: (id: string) => ['XADD', 'k', '*', 'f', id],
  },
] as {
  collection: Collection<CollectionElement>;
  createAdd: (id: string) => Command;
}[];

/** Adds the elements inside the server, which is far faster than sending each. */
async function seedInServer(command: Command, count: number) {
  const luaArguments = command.map((part) =>
    part === '$index' ? 'index' : `'${part}'`,
  );
  const batchSize = 100_000;
  for (let start = 0; start < count; start += batchSize) {
    const end = Math.min(count, start + batchSize) - 1;
    const script = `for index = ${start}, ${end} do redis.call(${luaArguments}) end`;
    await server.run('EVAL', script, 1, 'k');
  }
}

async function loadAll<Element extends CollectionElement>(
  key: Awaited<ReturnType<typeof openCollection<Element>>>,
) {
  const ids = new Set<string>(listIds(key.listing));
  let maxByteCount = 0;
  for (let listing = key.listing; hasMoreElements(listing);) {
    listing = await key.loadMore(listing);
    listIds(listing).forEach((id) => ids.add(id));
    maxByteCount = Math.max(maxByteCount, listing.byteCount);
  }
  return { ids, maxByteCount };
}

const USERS = [
  { access: 'with scripts', aclRules: '~* +@all' },
  { access: 'without scripts', aclRules: '~* +@all -@scripting' },
  { access: 'without MEMORY', aclRules: '~* +@all -@scripting -memory' },
];

describe.each(CASES)('a $collection.type', ({ collection, createAdd }) => {
  const openAs = async (aclRules: string) =>
    openCollection(server, collection, 'k', await server.createUser(aclRules));

  test('of 100,000 elements opens in 1 round trip', async () => {
    await seedInServer(createAdd('$index'), 100_000);
    // A server without EVAL_RO refuses it once in a session.
    const { fetchPage, recorder } = await openCollection(server, collection);
    recorder.reset();

    const page = await fetchPage();

    expect(recorder.roundTripCount).toBe(1);
    expect(page.totalCount).toBe(100_000);
    expect(page.elements.length).toBeLessThan(200);
  });

  test.each(USERS)('yields every element $access', async ({ aclRules }) => {
    await server.seedKeys(950, (index) => createAdd(`e${index}`));

    const { ids } = await loadAll(await openAs(aclRules));

    expect(ids.size).toBe(950);
  });

  test.each(USERS)(
    'is filtered beyond its first page, by literal text in any case, $access',
    async ({ aclRules }) => {
      await server.seedKeys(1500, (index) => createAdd(`a1x${index}`));
      await server.run(...createAdd('my-A[1]*'));
      await server.seedKeys(1500, (index) => createAdd(`a1y${index}`));

      const listing = await (await openAs(aclRules)).query('a[1]*');

      expect(listing.elements.flatMap(collection.listContents)).toContain(
        'my-A[1]*',
      );
      expect(listing.elements).toHaveLength(1);
    },
  );
});

describe.each(CASES.filter(({ collection }) => collection.fetchById))(
  'a filter of a $collection.type',
  ({ collection, createAdd }) => {
    test('lists the element of exactly that name first, before the search has reached it', async () => {
      await seedInServer(createAdd('$index'), 100_000);
      const key = await openCollection(server, collection);

      const listing = await key.query('9');

      expect(listIds(listing)[0]).toBe('9');
      expect(listing.scannedCount).toBeLessThan(5000);
    });

    test('lists an exact match once', async () => {
      await server.runAll([createAdd('ab'), createAdd('b')]);
      const key = await openCollection(server, collection);

      expect(listIds(await key.query('b'))).toEqual(['b', 'ab']);
    });

    test('searches on if the lookup is denied', async () => {
      await server.run(...createAdd('a'));
      const user = await server.createUser(
        '~* +@all -hexists -sismember -zscore',
      );
      const key = await openCollection(server, collection, 'k', user);

      expect(listIds(await key.query('a'))).toEqual(['a']);
    });
  },
);

test('a scan that ignores COUNT is still shown 100 at a time', async () => {
  await server.seedKeys(500, (index) => ['SADD', 'k', index]);
  const set = await openCollection(server, SET);

  expect(set.listing.visibleCount).toBe(100);
  expect((await set.loadMore()).visibleCount).toBe(200);
});

test('a reload keeps the loaded pages, in 1 round trip', async () => {
  await server.seedKeys(1000, (index) => ['RPUSH', 'k', index]);
  const list = await openCollection(server, LIST);
  const threePages = await list.loadMore(await list.loadMore());
  list.recorder.reset();

  const reloaded = await reloadListing(list.source, threePages);

  expect(reloaded.elements).toHaveLength(300);
  expect(list.recorder.roundTripCount).toBe(1);
});

test('a reload searches as far as the listing had, however long that takes', async () => {
  await server.seedKeys(3000, (index) => ['RPUSH', 'k', `job-${index}`]);
  const list = await openCollection(server, LIST);
  const matches = await list.query('job-2999');
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 4000));

  const reloaded = await reloadListing(list.source, matches).finally(() =>
    clock.mockRestore(),
  );

  expect(listIds(reloaded)).toEqual(['2999']);
});

test('a hash of 2,000 fields of 25 kB is paged through in bounded memory', async () => {
  const script = `for index = 1, 2000 do redis.call('HSET', 'k', index, ARGV[1]) end`;
  await server.run('EVAL', script, 1, 'k', 'x'.repeat(25_000));

  const { ids, maxByteCount } = await loadAll(
    await openCollection(server, HASH),
  );

  expect(ids.size).toBe(2000);
  expect(maxByteCount).toBeLessThan(MAX_LISTING_BYTE_COUNT * 1.2);
});
