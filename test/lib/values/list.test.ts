import { encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { LIST } from '../../../src/lib/values/list';
import { listIds, openCollection } from '../../support/openCollection';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const readList = () => server.run('LRANGE', 'k', 0, -1);

async function openList(...values: string[]) {
  await server.run('RPUSH', 'k', ...values);
  return openCollection(server, LIST);
}

test('a removal at a stale index removes nothing and names the new index', async () => {
  const list = await openList('a', 'b', 'c');
  await server.run('LPUSH', 'k', 'x');

  await expect(list.remove('1')).rejects.toMatchObject({
    code: 'collections.elementMoved',
    current: { index: 2, value: 'b' },
  });
  expect(await readList()).toEqual(['x', 'a', 'b', 'c']);
});

test('a shift that puts a duplicate at the index is a conflict', async () => {
  const list = await openList('a', 'a', 'b');
  await server.run('LPUSH', 'k', 'x');

  await expect(list.update('1', { value: 'local' })).rejects.toMatchObject({
    code: 'collections.listChanged',
  });
  expect(await readList()).toEqual(['x', 'a', 'a', 'b']);
});

test('an element pushed before the only one is not mistaken for its new value', async () => {
  const list = await openList('a');
  await server.run('LPUSH', 'k', 'x');

  await expect(list.update('0', { value: 'local' })).rejects.toMatchObject({
    code: 'collections.elementMoved',
  });
});

test('a value that another client set is reported and kept', async () => {
  const list = await openList('a', 'b', 'c');
  await server.run('LSET', 'k', 1, 'remote');

  await expect(list.update('1', { value: 'local' })).rejects.toMatchObject({
    code: 'collections.elementChanged',
    current: { value: 'remote' },
  });
  expect(await readList()).toEqual(['a', 'remote', 'c']);
});

test('an element appended by another client is no conflict', async () => {
  const list = await openList('a', 'b');
  await server.run('RPUSH', 'k', 'c');

  await list.remove('0');

  expect(await readList()).toEqual(['b', 'c']);
});

test('removing a duplicate removes the one at the index', async () => {
  await (await openList('a', 'b', 'a')).remove('2');

  expect(await readList()).toEqual(['a', 'b']);
});

test('changing an element keeps the order', async () => {
  await (await openList('a', 'b', 'c')).update('1', { value: 'x' });

  expect(await readList()).toEqual(['a', 'x', 'c']);
});

test.each([
  ['left', ['x', 'a']],
  ['right', ['a', 'x']],
])('pushes %s', async (listEnd, expectedValues) => {
  await (await openList('a')).insert({ value: 'x', listEnd });

  expect(await readList()).toEqual(expectedValues);
});

test.each(['0', '1', '2', '3'])(
  'undo puts the element back at index %s',
  async (index) => {
    const removal = await (await openList('a', 'b', 'a', 'c')).remove(index);

    await removal.runUndo();

    expect(await readList()).toEqual(['a', 'b', 'a', 'c']);
  },
);

test('a filtered element keeps its index in the whole list', async () => {
  const values = Array.from({ length: 5000 }, (_, index) => `item-${index}`);
  const list = await openList(...values);

  const matches = await list.query('ITEM-4321');
  await list.removeElement(matches.elements[0]);

  expect(listIds(matches)).toEqual(['4321']);
  expect(await server.run('LINDEX', 'k', 4321)).toBe('item-4322');
});

test('a filter folds only ASCII case', async () => {
  await server.run('RPUSH', 'k', encodeUtf8('Привет.A'), encodeUtf8('🙂'));
  const list = await openCollection(server, LIST);

  expect(listIds(await list.query(encodeUtf8('П')))).toEqual(['0']);
  expect(listIds(await list.query('.a'))).toEqual(['0']);
});
