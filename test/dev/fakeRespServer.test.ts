import { AdminClient } from '../../dev/server/AdminClient';
import { waitUntil } from '../../dev/waitUntil';
import type { RespReply } from '../../src/lib/resp/reply';
import { openTestSession } from '../support/openTestSession';
import { setUpFakeServer, setUpServer } from '../support/setUpServer';

const fakeServer = setUpFakeServer();
const realServer = setUpServer();

/** Runs commands that are separated by `; `, and reduces each error to its code. */
async function runScript(client: AdminClient, script: string) {
  const replies: unknown[] = [];
  for (const line of script.split('; ')) {
    const reply = client.run(...line.split(' '));
    replies.push(await reply.catch((error) => `-${error.prefix}`));
  }
  return replies;
}

test.each([
  'SET a hello; GET a; STRLEN a; GETRANGE a 0 1; GETRANGE a 0 -1; GET b',
  'SET a 1 XX; SET a 1 NX; SET a 2 NX; GET a',
  'SET a 1; TYPE a; TYPE b; EXISTS a b; DBSIZE',
  'SET a 1; TTL a; TTL b; PERSIST a; EXPIRE a 60; PERSIST a; PTTL a',
  'SET a 1 EX 60; SET a 2 KEEPTTL; PERSIST a',
  'SET a 1 EX 60; SET a 2; PERSIST a',
  'SET a 1; EXPIRE a soon; PEXPIRE a 0; EXISTS a; EXPIRE a 5',
  'SET a 1; SET b 2; RENAMENX a b; RENAMENX a a; RENAMENX a c; RENAMENX x y',
  'SET a 1; SET b 2; RENAME a b; GET b; EXISTS a',
  'SET a 1; SET b 2; UNLINK a b c a',
  'SET a.1 x; SET ab1 x; SCAN 0 MATCH [a-c].? COUNT 100 TYPE string',
  'SET a 1; SELECT 1; GET a; SELECT 16',
  'WATCH a; MULTI; SET a 1; GET a; EXEC',
  'WATCH a; SET a 1; MULTI; SET a 2; EXEC; GET a',
  'MULTI; SET a 1; DISCARD; GET a; EXEC',
  'MULTI; SET a 1; NOSUCHCOMMAND; EXEC; GET a',
  'PING; GET; MEMORY USAGE a; DUMP a; COMMAND INFO nosuchcommand',
])('replies as a real server does to: %s', async (script) => {
  expect(await runScript(fakeServer, script)).toEqual(
    await runScript(realServer, script),
  );
});

test('SCAN skips no key when keys are deleted between pages', async () => {
  await fakeServer.seedKeys(3, (index) => ['SET', `key:${index}`, 'x']);
  const [cursor] = (await fakeServer.run('SCAN', 0, 'COUNT', 2)) as [string];

  await fakeServer.run('UNLINK', 'key:0', 'key:1');

  expect(await fakeServer.run('SCAN', cursor)).toEqual(['0', ['key:2']]);
});

test('RESTORE recreates a dumped document', async () => {
  await fakeServer.run('JSON.SET', 'a', '$', '[1]');
  const payload = (await fakeServer.run('DUMP', 'a')) as string;

  await fakeServer.run('RESTORE', 'b', 0, payload);

  expect(await fakeServer.run('JSON.GET', 'b')).toBe('[1]');
});

test('INFO returns only the requested section', async () => {
  await fakeServer.run('SET', 'a', 1, 'EX', 60);

  expect(await fakeServer.run('INFO', 'keyspace')).toBe(
    '# Keyspace\r\ndb0:keys=1,expires=1,avg_ttl=0\r\n',
  );
});

test('PUBLISH reaches a pattern subscriber', async () => {
  const { session } = await openTestSession(fakeServer);
  const subscriber = await session.openClient();
  await subscriber.runBatch([['PSUBSCRIBE', 'news.*']]);
  const messages: RespReply[] = [];
  subscriber.pushHandler = (reply) => messages.push(reply) > 0;

  expect(await fakeServer.run('PUBLISH', 'news.x', 'hi')).toBe(1);

  await waitUntil(() => messages.length > 0);
  expect(messages).toEqual([['pmessage', 'news.*', 'news.x', 'hi']]);
});

describe('JSON commands', () => {
  test('keep number text and spaces inside strings', async () => {
    const text = '{ "id": 9007199254740993, "fee": 1.50, "name": "a b" }';

    await fakeServer.run('JSON.SET', 'a', '$', text);

    expect(await fakeServer.run('JSON.GET', 'a', '$')).toBe(
      '[{"id":9007199254740993,"fee":1.50,"name":"a b"}]',
    );
  });

  test.each([
    ['JSON.SET a $ 1; TYPE a', 'ReJSON-RL'],
    ['JSON.SET a $ 1; EXPIRE a 60; JSON.SET a $ 2; TTL a', -1],
    ['JSON.SET a $ 1 XX', null],
    ['JSON.SET a $ 1; JSON.SET a $ 2 NX', null],
    ['JSON.SET a $ {"b":1', '-SYNTAXERR'],
    ['JSON.GET a $', null],
    ['SET a 1; JSON.GET a', '-WRONGTYPE'],
    ['COMMAND INFO JSON.GET', [expect.arrayContaining(['json.get'])]],
  ])('answer %s with %p', async (script, expectedReply) => {
    const replies = await runScript(fakeServer, script);

    expect(replies.at(-1)).toEqual(expectedReply);
  });
});
