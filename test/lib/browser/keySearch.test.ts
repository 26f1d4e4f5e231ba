import { waitUntil } from '../../../dev/waitUntil';
import { createKeyQuery } from '../../../src/lib/browser/KeyQuery';
import { MAX_LISTED_BYTE_COUNT } from '../../../src/lib/browser/KeyListing';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { openBrowser, startBrowser } from './startBrowser';

const server = setUpServer();
const seedKeys = (count: number) =>
  server.seedKeys(count, (index) => ['SET', `k:${index}`, 'x']);

describe('an exact name', () => {
  test('is looked up in 1 round trip, also where SCAN is denied', async () => {
    await server.run('SET', 'user:1', 'x');
    const { session, recorder } = await openTestSession(
      server,
      await server.createUser('~* +@all -scan'),
    );

    const browser = await openBrowser(session, { pattern: ' user:1 ' });

    expect(browser.state.names).toEqual(['user:1']);
    expect(recorder.roundTripCount).toBe(1);
  });

  test.each([
    ['\\x00\\xffid', '\x00\xffid'],
    ['a[1]:x', 'a[1]:x'],
    ['App\\new', 'App\\new'],
    ['padded ', 'padded '],
    ['"user:1"', 'user:1'],
    [' 3) "user:1"', 'user:1'],
    ['"user:\\xf0\\x9f\\x98\\x80"', 'user:\xf0\x9f\x98\x80'],
    ['"say \\"hi\\""', 'say "hi"'],
    ['bin[\\x01]', 'bin[\x01]'],
    ['""', ''],
  ])('is found when typed as %s', async (pattern, name) => {
    await server.run('SET', name, 'x');
    const { session } = await openTestSession(server);

    expect((await openBrowser(session, { pattern })).state.names).toEqual([
      name,
    ]);
  });

  test('that has a question mark is found where SCAN is denied', async () => {
    await server.run('SET', 'cache:/s?q=a', 'x');
    const { session } = await openTestSession(
      server,
      await server.createUser('~* +@all -scan'),
    );

    const browser = await openBrowser(session, { pattern: 'cache:/s?q=a' });

    expect(browser.state.names).toEqual(['cache:/s?q=a']);
  });

  test('that does not exist gives a complete, empty list', async () => {
    const { session } = await openTestSession(server);

    const { state } = await openBrowser(session, { pattern: 'absent' });

    expect(state).toMatchObject({
      names: [],
      extent: 'complete',
      error: undefined,
    });
  });

  test('that an ACL denies is an error rather than absent', async () => {
    const { session } = await openTestSession(
      server,
      await server.createUser('~app:* +@all'),
    );

    const { state } = await openBrowser(session, { pattern: 'other' });

    expect(state.error?.code).toBe('connection.denied');
  });
});

describe('overlapping requests', () => {
  test('three refreshes list each row once', async () => {
    await seedKeys(50);
    const { session, recorder } = await openTestSession(server);
    const browser = await openBrowser(session);
    recorder.holdReplies();

    const refreshes = [browser.refresh(), browser.refresh(), browser.refresh()];
    recorder.releaseReplies();
    await Promise.all(refreshes);

    expect(new Set(browser.state.names).size).toBe(50);
    expect(browser.state.names).toHaveLength(50);
  });

  test('the rows stay while a refresh waits', async () => {
    await seedKeys(5);
    const { session, recorder } = await openTestSession(server);
    const browser = await openBrowser(session);
    recorder.holdReplies();

    void browser.refresh();

    expect(browser.state.names).toHaveLength(5);
  });

  test('a late reply to an earlier pattern is discarded', async () => {
    await server.run('MSET', 'a:1', 1, 'b:1', 1);
    const { session } = await openTestSession(server);
    const browser = startBrowser(session, { pattern: 'a:*' });

    await browser.open(createKeyQuery('b:*'));

    expect(browser.state.names).toEqual(['b:1']);
  });
});

describe('searching all keys', () => {
  test('lists 100,000 keys, and fetches only observed summaries', async () => {
    await seedKeys(100_000);
    const { session, recorder } = await openTestSession(server);
    const browser = await openBrowser(session);
    recorder.reset();

    await browser.searchAll();
    const lastName = browser.state.names[99_999];
    browser.summaries.observe(lastName);
    await waitUntil(() => browser.summaries.get(lastName));

    expect(browser.state.names).toHaveLength(100_000);
    expect(recorder.commands.filter(([name]) => name === 'TYPE')).toEqual([
      ['TYPE', lastName],
    ]);
  });

  test('stops once the names reach the byte limit', async () => {
    await server.seedKeys(1100, (id) => [
      'SET',
      `${id}`.padEnd(32_768, 'x'),
      1,
    ]);
    const { session } = await openTestSession(server);
    const browser = await openBrowser(session, { pageSize: 10 });

    await browser.searchAll();

    expect(browser.state.extent).toBe('limitReached');
    expect(browser.state.list.byteCount).toBe(MAX_LISTED_BYTE_COUNT);
  });

  test('keeps the rows and stays incomplete when stopped', async () => {
    await seedKeys(1000);
    const { session, recorder } = await openTestSession(server);
    const browser = await openBrowser(session);
    const { names } = browser.state;
    recorder.holdReplies();
    const search = browser.searchAll();

    browser.stopSearch();
    await search;

    expect(browser.state).toMatchObject({
      names,
      activity: 'idle',
      extent: 'searchStopped',
    });
  });

  test('is repeated by a refresh', async () => {
    await seedKeys(1000);
    const { session } = await openTestSession(server);
    const browser = await openBrowser(session);
    await browser.searchAll();
    await server.run('SET', 'new', 'x');

    await browser.refresh();

    expect(browser.state.names).toHaveLength(1001);
  });
});
