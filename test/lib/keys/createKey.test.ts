import { asBytes } from '../../../src/lib/bytes/byteString';
import { runCheckAndSet } from '../../../src/lib/keys/checkAndSet';
import { type NewKey, planKeyCreation } from '../../../src/lib/keys/createKey';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const [KEY, A, B] = ['k', 'a', 'b'].map(asBytes);

type InitialValue = Pick<NewKey, 'type' | 'elements'>;

async function createKey(
  value: InitialValue,
  ttlSeconds: number | null = null,
) {
  const { session, recorder } = await openTestSession(server);
  recorder.reset();
  await applyWrite(
    session,
    runCheckAndSet,
    planKeyCreation({ key: KEY, ...value, ttlSeconds }),
  );
  return recorder;
}

it.each<[InitialValue, [string, ...string[]], unknown]>([
  [{ type: 'string', elements: [{ value: A }] }, ['GET', KEY], 'a'],
  [
    { type: 'hash', elements: [{ field: A, value: B }] },
    ['HGETALL', KEY],
    ['a', 'b'],
  ],
  [
    { type: 'list', elements: [{ value: B }, { value: A }, { value: B }] },
    ['LRANGE', KEY, '0', '-1'],
    ['b', 'a', 'b'],
  ],
  [{ type: 'set', elements: [{ value: A }] }, ['SMEMBERS', KEY], ['a']],
  [
    { type: 'zset', elements: [{ score: '-inf', value: A }] },
    ['ZSCORE', KEY, A],
    '-inf',
  ],
  [
    { type: 'stream', elements: [{ field: A, value: B }] },
    ['XRANGE', KEY, '-', '+'],
    [[expect.any(String), ['a', 'b']]],
  ],
])('creates %j', async (value, readCommand, expectedReply) => {
  await createKey(value);

  expect(await server.run(...readCommand)).toEqual(expectedReply);
});

it('writes the value and the TTL in one transaction', async () => {
  const recorder = await createKey(
    { type: 'set', elements: [{ value: A }] },
    60,
  );

  expect(recorder.commandNames.slice(-4)).toEqual([
    'MULTI',
    'SADD',
    'EXPIRE',
    'EXEC',
  ]);
});

it('leaves an existing key of the same type untouched', async () => {
  await server.run('RPUSH', KEY, 'old');

  await expect(
    createKey({ type: 'list', elements: [{ value: A }] }),
  ).rejects.toMatchObject({
    code: 'connection.keyExists',
  });
  expect(await server.run('LRANGE', KEY, 0, -1)).toEqual(['old']);
});
