import { gzipSync } from 'node:zlib';
import { waitUntil } from '../../../dev/waitUntil';
import { encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { parsePattern } from '../../../src/lib/scan/pattern';
import { MAX_MATCH_COUNT } from '../../../src/lib/valueSearch/SearchResults';
import { ValueSearch } from '../../../src/lib/valueSearch/ValueSearch';
import { openTestSession } from '../../support/openTestSession';
import { setUpJsonServer, setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const EMAIL = 'ada+1@example.com';

async function createSearch({
  text = EMAIL,
  pattern = '*',
  target = server,
  user = undefined,
  budget = undefined,
} = {}) {
  const { session, recorder } = await openTestSession(target, user);
  const query = { text, pattern: parsePattern(pattern) };
  return { search: new ValueSearch(session, query, budget), recorder };
}

async function searchValues(options?: Parameters<typeof createSearch>[0]) {
  const { search } = await createSearch(options);
  await search.start();
  return search.state;
}

test.each([
  ['a string', ['SET', 'k', `to ${EMAIL}`]],
  ['the value of a field', ['HSET', 'k', 'email', EMAIL]],
  ['the name of a field', ['HSET', 'k', EMAIL, 1]],
  ['a list', ['RPUSH', 'k', 'a', EMAIL]],
  ['a set', ['SADD', 'k', 'a', EMAIL]],
  ['a sorted set', ['ZADD', 'k', 1, EMAIL]],
  ['a stream', ['XADD', 'k', '*', 'to', EMAIL]],
  ['another letter case', ['SET', 'k', EMAIL.toUpperCase()]],
  ['gzip', ['SET', 'k', gzipSync(EMAIL.repeat(9)).toString('latin1')]],
  ['escaped JSON', ['SET', 'k', '{"to":"ada+1\\u0040example.com"}']],
])('finds the text in %s', async (_location, command) => {
  await server.runAll([command, ['SET', 'other', 'ada1@example.com']]);

  expect(await searchValues()).toMatchObject({
    status: 'finished',
    matches: [{ key: 'k' }],
    searchedKeyCount: 2,
  });
});

test('a match has its field and the text around it', async () => {
  await server.run('HSET', 'k', 'note', encodeUtf8('für\nZOË, danke'));

  expect((await searchValues({ text: 'zoë' })).matches).toMatchObject([
    { elementName: 'note', before: 'für ', match: 'ZOË', after: ', danke' },
  ]);
});

test('searches only the keys of the pattern', async () => {
  await server.run('MSET', 'a:1', EMAIL, 'b:1', EMAIL);

  expect((await searchValues({ pattern: 'a:*' })).matches).toMatchObject([
    { key: 'a:1' },
  ]);
});

test('reads a large collection in parts', async () => {
  await server.seedKeys(5000, (id) => ['RPUSH', 'k', `${id}`.padEnd(99, 'x')]);
  await server.run('RPUSH', 'k', EMAIL);

  expect((await searchValues()).matches).toMatchObject([{ key: 'k' }]);
});

test('skips a string of 2 MB, and says so', async () => {
  await server.run('SET', 'k', EMAIL.padEnd(2e6, 'x'));

  expect(await searchValues()).toMatchObject({
    byteCount: 0,
    skippedCount: 1,
    skippedKeys: [{ key: 'k' }],
  });
});

test('does not read a hash whole whose sampled size hides a large field', async () => {
  await server.seedKeys(600, (id) => ['HSET', 'k', id, 'x']);
  await server.run('HSET', 'k', 'large', 'x'.repeat(5e6));
  const { search, recorder } = await createSearch();

  await search.start();

  expect(recorder.commandNames).not.toContain('HGETALL');
  expect(search.state.skippedCount).toBe(1);
});

test('searches strings and collections where MEMORY USAGE is denied', async () => {
  await server.runAll([
    ['SET', 'a', EMAIL],
    ['SADD', 'b', EMAIL],
  ]);
  const user = await server.createUser('~* +@all -memory');

  expect((await searchValues({ user })).matches).toHaveLength(2);
});

test('counts the keys that the user may not read', async () => {
  await server.run('MSET', 'a:1', EMAIL, 'b:1', EMAIL);
  const user = await server.createUser('~a:* +@all');

  expect(await searchValues({ user })).toMatchObject({
    matches: [{ key: 'a:1' }],
    unreadableCount: 1,
  });
});

test('stops at the match limit', async () => {
  await server.seedKeys(3000, (id) => ['SET', id, EMAIL]);

  const { status, matches } = await searchValues();

  expect(status).toBe('limitReached');
  expect(matches).toHaveLength(MAX_MATCH_COUNT);
});

describe('the byte budget', () => {
  beforeEach(() =>
    server.seedKeys(60, (id) => ['SET', id, EMAIL.padEnd(1e5, 'x')]),
  );

  test('pauses the search', async () => {
    const { status, byteCount } = await searchValues({ budget: 1e6 });

    expect(status).toBe('budgetSpent');
    expect(byteCount).toBeLessThan(2.1e6);
  });

  test('can be extended until every key has been searched once', async () => {
    const { search } = await createSearch({ budget: 1e6 });

    await search.start();
    while (search.state.status === 'budgetSpent') await search.extendBudget();

    expect(search.state).toMatchObject({
      searchedKeyCount: 60,
      byteCount: 6e6,
    });
  });
});

test('stopping does not wait for the server', async () => {
  const { search, recorder } = await createSearch();
  recorder.holdReplies('SCAN');
  const run = search.start();
  await waitUntil(() => recorder.commandNames.includes('SCAN'));

  search.stop();
  await run;

  expect(search.state.status).toBe('cancelled');
});

describe('with the JSON module', () => {
  const jsonServer = setUpJsonServer();

  test('finds the text in a document', async () => {
    await jsonServer.run('JSON.SET', 'k', '$', `{"to":["${EMAIL}"]}`);

    expect((await searchValues({ target: jsonServer })).matches).toMatchObject([
      { key: 'k' },
    ]);
  });
});
