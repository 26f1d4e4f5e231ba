import { SORTED_SET } from '../../../src/lib/values/sortedSet';
import { parseScore } from '../../../src/lib/values/sortedSetScore';
import { listIds, openCollection } from '../../support/openCollection';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

async function openSortedSet(...scoresAndMembers: (string | number)[]) {
  await server.run('ZADD', 'k', ...scoresAndMembers);
  return openCollection(server, SORTED_SET);
}

test('infinite scores are shown', async () => {
  const { page } = await openSortedSet('-inf', 'a', '+inf', 'b');

  expect(page.elements).toEqual([
    { id: 'a', score: '-inf' },
    { id: 'b', score: 'inf' },
  ]);
});

test('an infinite score can be edited', async () => {
  const sortedSet = await openSortedSet('-inf', 'a', '+inf', 'b');

  await sortedSet.update('b', { value: 'b', score: '5' });

  expect(await server.run('ZSCORE', 'k', 'b')).toBe('5');
});

test('a score keeps its digits through removal and undo', async () => {
  const sortedSet = await openSortedSet('9007199254740991', 'a', 1, 'b');

  await (await sortedSet.remove('a')).runUndo();

  expect(await server.run('ZSCORE', 'k', 'a')).toBe('9007199254740991');
});

test('a score that another client changed is reported and kept', async () => {
  const sortedSet = await openSortedSet(1, 'a');
  await server.run('ZADD', 'k', 2, 'a');

  await expect(
    sortedSet.update('a', { value: 'a', score: '3' }),
  ).rejects.toMatchObject({ current: { score: '2' } });
  expect(await server.run('ZSCORE', 'k', 'a')).toBe('2');
});

test('adding a member never changes the score of an existing one', async () => {
  const sortedSet = await openSortedSet(1, 'a');

  await expect(
    sortedSet.insert({ value: 'a', score: '2' }),
  ).rejects.toMatchObject({ code: 'collections.memberExists' });
});

test('the reverse order starts at the highest score', async () => {
  const sortedSet = await openSortedSet(1, 'a', 3, 'b', 2, 'c');

  expect(listIds(await sortedSet.query('', true))).toEqual(['b', 'c', 'a']);
});

test('filtered members of a large set are sorted by score', async () => {
  await server.seedKeys(500, (index) => ['ZADD', 'k', index, `other${index}`]);
  const sortedSet = await openSortedSet(10, 'x1', '-inf', 'x2', 9, 'x3');

  expect(listIds(await sortedSet.query('x'))).toEqual(['x2', 'x3', 'x1']);
});

test('a filter over 20,000 members starts at the true top, with the scores as they are listed', async () => {
  await server.seedKeys(20_000, (index) => [
    'ZADD',
    'k',
    `${index}.1`,
    `m${index}`,
  ]);
  const sortedSet = await openCollection(server, SORTED_SET);

  const filtered = await sortedSet.query('m', true);

  const unfiltered = await sortedSet.query('', true);
  expect(filtered.elements.slice(0, 100)).toEqual(unfiltered.elements);
});

test('a filtered member with a fractional score can be removed', async () => {
  const sortedSet = await openSortedSet('0.1', 'a', 1, 'b');

  await sortedSet.removeElement((await sortedSet.query('a')).elements[0]);

  expect(await server.run('ZRANGE', 'k', 0, -1)).toEqual(['b']);
});

describe('parseScore', () => {
  test.each([
    [' 1.50 ', '1.50'],
    ['-1E3', '-1E3'],
    ['.5', '.5'],
    ['+INF', 'inf'],
    ['-Infinity', '-inf'],
  ])('reads %j as %s, which the server accepts', async (text, expected) => {
    expect(parseScore(text)).toBe(expected);
    expect(await server.run('ZADD', 'k', expected, 'a')).toBe(1);
  });

  test.each(['', 'nan', '1,5', '0x10', '1 2', '1e999', '1e-999'])(
    'rejects %j',
    (text) => {
      expect(() => parseScore(text)).toThrow(/^Score/);
    },
  );
});
