import type {
  Collection,
  CollectionElement,
} from '../../../src/lib/values/Collection';
import { HASH } from '../../../src/lib/values/hash';
import { LIST } from '../../../src/lib/values/list/list';
import { SET } from '../../../src/lib/values/set';
import { SORTED_SET } from '../../../src/lib/values/sortedSet';
import { STREAM } from '../../../src/lib/values/stream';
import { limitMemory } from '../../support/limitMemory';
import { listIds, openCollection } from '../../support/openCollection';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

const KB = 1024;
const MB = 1024 * KB;
const NO_SCRIPTS = '~* +@all -@scripting';
const ADD_ARGUMENTS = {
  hash: `'HSET', 'k', index, value`,
  list: `'RPUSH', 'k', value`,
  set: `'SADD', 'k', value`,
  zset: `'ZADD', 'k', index, value`,
  stream: `'XADD', 'k', '*', 'f', value`,
};
const COLLECTIONS = [
  HASH,
  LIST,
  SET,
  SORTED_SET,
  STREAM,
] as Collection<CollectionElement>[];

/** Adds values that differ only at their end, such as `xxx…x-end7`. */
function seedValues(type: string, count: number, byteCount: number) {
  const script = `
    for index = 1, ${count} do
      local value = string.rep(string.rep('x', 1024), ${byteCount / KB}) .. '-end' .. index
      redis.call(${ADD_ARGUMENTS[type]})
    end
    collectgarbage()`;
  return server.run('EVAL', script, 1, 'k');
}

/** Runs `task` with 2 MB of headroom, and returns how many keys it evicted. */
async function countEvictions(task: () => Promise<unknown>) {
  await server.seedKeys(100, (index) => ['SET', index, 'v', 'EX', 600]);
  await server.run('CONFIG', 'RESETSTAT');
  await limitMemory(server, 'volatile-lru', 2 * MB);
  await task();
  const info = String(await server.run('INFO', 'stats'));
  return Number(/evicted_keys:(\d+)/.exec(info)?.[1]);
}

async function openAs<Element extends CollectionElement>(
  collection: Collection<Element>,
  aclRules = '~* +@all',
) {
  return openCollection(
    server,
    collection,
    'k',
    await server.createUser(aclRules),
  );
}

describe.each([
  { access: 'with scripts', aclRules: undefined },
  { access: 'without scripts', aclRules: NO_SCRIPTS },
])('$access', ({ aclRules }) => {
  test.each([
    { collection: LIST, count: 100, byteCount: 500 * KB },
    { collection: HASH, count: 300, byteCount: 100 * KB },
    ...COLLECTIONS.map((collection) => ({
      collection,
      count: 4,
      byteCount: 5 * MB,
    })),
  ])(
    'opening a $collection.type of $count × $byteCount bytes evicts nothing',
    async ({ collection, count, byteCount }) => {
      await seedValues(collection.type, count, byteCount);

      const evictedCount = await countEvictions(async () =>
        (
          await openAs(collection as Collection<CollectionElement>, aclRules)
        ).fill(),
      );

      expect(evictedCount).toBe(0);
    },
  );

  test('editing a small element among large ones evicts nothing', async () => {
    await server.run('RPUSH', 'k', 'small');
    await seedValues('list', 20, 500 * KB);
    const list = await openAs(LIST, aclRules);

    expect(await countEvictions(() => list.update('0', { value: 'x' }))).toBe(
      0,
    );
  });
});

test('one large field among many small ones evicts nothing', async () => {
  await server.seedKeys(1000, (index) => ['HSET', 'k', `f${index}`, 'v']);
  await seedValues('hash', 1, 8 * MB);

  const evictedCount = await countEvictions(async () =>
    (await openAs(HASH)).query('absent'),
  );

  expect(evictedCount).toBe(0);
});

test('a compact hash, whose scan ignores COUNT, evicts nothing', async () => {
  await server.run('CONFIG', 'SET', 'hash-max-ziplist-value', MB);
  await seedValues('hash', 60, 100 * KB);
  await server.run('CONFIG', 'SET', 'hash-max-ziplist-value', 64);

  expect(await countEvictions(() => openAs(HASH))).toBe(0);
});

test('the check of a field that has become large does not read it', async () => {
  await server.run('HSET', 'k', '1', 'small');
  const hash = await openAs(HASH);
  await seedValues('hash', 1, 5 * MB);

  await expect(hash.remove('1')).rejects.toMatchObject({
    code: 'collections.elementReplaced',
  });
});

test('a list of 5 MB elements is listed a few at a time, by their starts and sizes', async () => {
  await seedValues('list', 27, 5 * MB);

  const { elements } = await (await openAs(LIST)).fill();

  expect(
    elements.map(({ value, excerpt }) => [value, excerpt?.byteCount]),
  ).toEqual(Array(5).fill(['x'.repeat(256), 5 * MB + 5]));
});

describe.each(COLLECTIONS)('a large element of a $type', (collection) => {
  async function openElements() {
    await seedValues(collection.type, 3, 100 * KB);
    const key = await openAs(collection);
    return { ...key, elements: (await key.fill()).elements };
  }

  test('is loaded whole on request', async () => {
    const { source, elements } = await openElements();

    const loaded = await Promise.all(
      elements.map((element) => collection.fetchWhole(source, element)),
    );

    const ends = loaded.map((whole) =>
      collection
        .listContents(whole)
        .at(-1)!
        .slice(100 * KB),
    );
    expect(ends.sort()).toEqual(['-end1', '-end2', '-end3']);
  });

  test('is found by a filter that matches beyond its excerpt', async () => {
    const { query } = await openElements();

    expect((await query('-END2')).elements).toHaveLength(1);
  });

  test('can be removed once it is loaded', async () => {
    const { source, elements, removeElement, fetchPage } = await openElements();

    await removeElement(await collection.fetchWhole(source, elements[1]));

    expect((await fetchPage()).totalCount).toBe(2);
  });
});

test('an element that was never loaded is removed after a push, and has no revert', async () => {
  await seedValues('list', 3, 2 * MB);
  const list = await openAs(LIST);
  const { elements } = await list.fill();
  await server.run('LPUSH', 'k', 'new');

  const removal = await list.removeElement(elements[1]);

  const values = (await server.run('LRANGE', 'k', 0, -1)) as string[];
  expect(values.map((value) => value.slice(-3))).toEqual(['new', 'nd1', 'nd3']);
  expect(removal.revert).toBeUndefined();
});

test('an element between large ones is restored', async () => {
  await seedValues('list', 1, 100 * KB);
  await server.run('RPUSH', 'k', 'small');
  await seedValues('list', 1, 100 * KB);
  const removal = await (await openAs(LIST)).remove('1');

  await removal.runUndo();

  expect(await server.run('LINDEX', 'k', 1)).toBe('small');
});

test('a filter counts the elements that are too large to search', async () => {
  await seedValues('list', 2, 2 * MB);

  const listing = await (await openAs(LIST)).query('absent');

  expect(listing).toMatchObject({ elements: [], unsearchedCount: 2 });
});

describe('without scripts, a list of 2 MB elements', () => {
  beforeEach(() => seedValues('list', 3, 2 * MB));

  test('opens with the size of the next read, and no element', async () => {
    const { listing } = await openAs(LIST, NO_SCRIPTS);

    expect(listing.elements).toEqual([]);
    expect(listing.largeReadByteCount).toBeGreaterThan(2 * MB);
  });

  test('loads one element for each request', async () => {
    const list = await openAs(LIST, NO_SCRIPTS);

    const listing = await list.loadMore(await list.loadMore());

    expect(listIds(listing)).toEqual(['0', '1']);
  });
});

test('a script does not copy an element of 20 MB before the user asks', async () => {
  await seedValues('list', 1, 20 * MB);
  const list = await openAs(LIST);

  const requested = await list.loadMore();

  expect([list.listing, requested].map(listIds)).toEqual([[], ['0']]);
});

test('a denied script is not sent again', async () => {
  await server.run('RPUSH', 'k', 'a');
  const { fetchPage, recorder } = await openAs(LIST, NO_SCRIPTS);
  recorder.reset();

  await fetchPage();

  expect(recorder.commandNames.join()).not.toContain('EVAL');
});
