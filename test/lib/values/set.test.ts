import { SET } from '../../../src/lib/values/set';
import { openCollection } from '../../support/openCollection';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

async function openSet(...members: string[]) {
  await server.run('SADD', 'k', ...members);
  return openCollection(server, SET);
}

test('removing a filtered member removes that member', async () => {
  const set = await openSet('1', '2', '10');
  const matches = await set.query('10');

  await set.removeElement(matches.elements[0]);

  expect(await server.run('SMEMBERS', 'k')).toEqual(['1', '2']);
});

test('a member that another client removed is not replaced', async () => {
  const set = await openSet('a', 'b');
  await server.run('SREM', 'k', 'a');

  await expect(set.update('a', { value: 'c' })).rejects.toMatchObject({
    code: 'collections.elementMissing',
  });
  expect(await server.run('SMEMBERS', 'k')).toEqual(['b']);
});

test('changing a member into another does not merge them', async () => {
  const set = await openSet('a', 'b');

  await expect(set.update('a', { value: 'b' })).rejects.toMatchObject({
    code: 'collections.memberExists',
  });
  expect(await server.run('SCARD', 'k')).toBe(2);
});

test('changing the only member keeps the TTL of the key', async () => {
  const set = await openSet('a');
  await server.run('EXPIRE', 'k', 600);

  await set.update('a', { value: 'b' });

  expect(await server.run('SMEMBERS', 'k')).toEqual(['b']);
  expect(await server.run('TTL', 'k')).toBeGreaterThan(0);
});
