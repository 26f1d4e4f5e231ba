import type {
  Collection,
  CollectionElement,
} from '../../../src/lib/values/Collection';
import { HASH } from '../../../src/lib/values/hash';
import { LIST } from '../../../src/lib/values/list/list';
import { SET } from '../../../src/lib/values/set';
import { SORTED_SET } from '../../../src/lib/values/sortedSet';
import { STREAM } from '../../../src/lib/values/stream';
import { dropReply } from '../../support/dropReply';
import { openCollection } from '../../support/openCollection';
import { recordChanges } from '../../support/recordChanges';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

const RESTORABLE_CASES = [
  { collection: HASH, seed: ['HSET', 'k', 'a', '1'] },
  { collection: LIST, seed: ['RPUSH', 'k', 'a'] },
  { collection: SET, seed: ['SADD', 'k', 'a'] },
  { collection: SORTED_SET, seed: ['ZADD', 'k', '1', 'a'] },
];
const CASES = [
  ...RESTORABLE_CASES,
  { collection: STREAM, seed: ['XADD', 'k', '*', 'a', '1'] },
];
const DRAFT = {
  field: 'new',
  value: 'new',
  score: '2',
  pairs: [{ field: 'f', value: 'v' }],
};

async function openCase({ collection, seed }: (typeof CASES)[number]) {
  await server.runAll([seed, ['EXPIRE', 'k', 600]]);
  return openCollection(server, collection as Collection<CollectionElement>);
}

describe.each(CASES)('an insert into a $collection.type', (testCase) => {
  test('takes 2 round trips', async () => {
    const { insert, recorder } = await openCase(testCase);
    recorder.reset();

    await insert(DRAFT);

    expect(recorder.roundTripCount).toBe(2);
  });

  test('does not recreate a key that another client deleted', async () => {
    const { insert } = await openCase(testCase);
    await server.run('DEL', 'k');

    await expect(insert(DRAFT)).rejects.toMatchObject({
      code: 'connection.keyMissing',
    });
    expect(await server.run('EXISTS', 'k')).toBe(0);
  });

  test('reports a key that changed type', async () => {
    const { insert } = await openCase(testCase);
    await server.run('SET', 'k', 'text');

    await expect(insert(DRAFT)).rejects.toMatchObject({
      code: 'connection.typeChanged',
    });
  });
});

describe.each(RESTORABLE_CASES)(
  'the only element of a $collection.type',
  (testCase) => {
    test('is updated in 2 round trips', async () => {
      const { update, page, recorder } = await openCase(testCase);
      recorder.reset();

      await update(page.elements[0].id, DRAFT);

      expect(recorder.roundTripCount).toBe(2);
    });

    test('deletes the key when it is removed', async () => {
      const { removeElement, page } = await openCase(testCase);

      expect((await removeElement(page.elements[0])).isKeyDeleted).toBe(true);
    });

    test('is restored with the TTL of the key on undo', async () => {
      const { removeElement, page } = await openCase(testCase);
      const dump = await server.run('DUMP', 'k');

      await (await removeElement(page.elements[0])).runUndo();

      expect(await server.run('DUMP', 'k')).toBe(dump);
      expect(await server.run('TTL', 'k')).toBeGreaterThan(500);
    });

    test('is not restored into a newer key', async () => {
      const { removeElement, page } = await openCase(testCase);
      const removal = await removeElement(page.elements[0]);
      await server.run(...testCase.seed);

      await expect(removal.runUndo()).rejects.toMatchObject({
        code: 'connection.keyExists',
      });
    });
  },
);

describe.each(CASES)('an element added to a $collection.type', (testCase) => {
  test('is recorded with no value before it', async () => {
    const change = await (await openCase(testCase)).insert(DRAFT);

    expect(change).toMatchObject({
      before: undefined,
      after: expect.any(String),
    });
  });

  test('is removed by its revert', async () => {
    const { insert, page, fetchPage } = await openCase(testCase);

    await (await insert(DRAFT)).runUndo();

    expect((await fetchPage()).elements).toEqual(page.elements);
  });
});

test.each(RESTORABLE_CASES)(
  'an edit of a $collection.type is reverted',
  async (testCase) => {
    const { update, page, fetchPage } = await openCase(testCase);

    await (await update(page.elements[0].id, DRAFT)).runUndo();

    expect((await fetchPage()).elements).toEqual(page.elements);
  },
);

describe.each([
  { ...CASES[0], write: ['HSET', 'k', 'new', '9'] },
  { ...CASES[1], write: ['LSET', 'k', 0, '9'] },
  { ...CASES[3], write: ['ZADD', 'k', '9', 'new'] },
])(
  'the revert of a $collection.type edit that was changed since',
  (testCase) => {
    async function causeConflict() {
      const key = await openCase(testCase);
      const edit = await key.update(key.page.elements[0].id, DRAFT);
      await server.run(...testCase.write);
      const { conflict } = await edit.runUndo().catch((error) => error);
      return { ...key, edit, conflict };
    }

    test('reports the current value', async () => {
      expect((await causeConflict()).conflict.current).toBe('9');
    });

    test('overwrites it on request', async () => {
      const { edit, conflict, page, fetchPage } = await causeConflict();

      await edit.runUndo(conflict.overwrite);

      expect((await fetchPage()).elements).toEqual(page.elements);
    });
  },
);

test.each(RESTORABLE_CASES)(
  'an undo in a $collection.type whose reply is lost is settled by a read',
  async (testCase) => {
    const { session, recorder, removeElement, page } = await openCase(testCase);
    const { waitUntilSettled } = recordChanges(session);
    const removal = await removeElement(page.elements[0]);

    await dropReply(
      recorder,
      'EXEC',
      () => removal.runUndo().catch(() => undefined),
      () => server.run('EXISTS', 'k'),
    );

    expect((await waitUntilSettled()).status).toBe('applied');
  },
);
