import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { openBrowser } from './startBrowser';

const server = setUpServer();

async function openSeededBrowser(keyCount: number) {
  await server.seedKeys(keyCount, (index) => ['SET', `k:${index}`, 'x']);
  const { session, recorder } = await openTestSession(server);
  const browser = await openBrowser(session);
  const activities: string[] = [];
  browser.stateChanges.subscribe(() => activities.push(browser.state.activity));
  const waitForRevalidation = () =>
    waitUntil(
      () => activities.includes('refreshing') && activities.at(-1) === 'idle',
    );
  return { session, recorder, browser, waitForRevalidation };
}

test('the results of a search of all keys stay after a write in the CLI', async () => {
  const { session, browser, waitForRevalidation } =
    await openSeededBrowser(20_000);
  await browser.searchAll();
  const { list, names } = browser.state;

  session.keyChanges.emit({ kind: 'unknown' });
  await waitForRevalidation();

  expect(browser.state.list).toBe(list);
  expect(browser.state.names).toEqual(names);
  expect(browser.state.isOutdated).toBe(true);
});

test('a small database is brought up to date with its rows in position', async () => {
  const { session, browser, waitForRevalidation } =
    await openSeededBrowser(1000);
  await browser.searchAll();
  const [deletedName, ...otherNames] = browser.state.names;
  await server.run('RENAME', deletedName, 'new');

  session.keyChanges.emit({ kind: 'unknown' });
  await waitForRevalidation();

  expect(browser.state).toMatchObject({
    names: [...otherNames, 'new'],
    extent: 'complete',
    isOutdated: false,
  });
});

test('results that are mostly gone are replaced by a first page', async () => {
  const { session, browser } = await openSeededBrowser(20_000);
  await browser.searchAll();
  await server.run('FLUSHDB');
  await server.seedKeys(20_000, (index) => ['SET', `new:${index}`, 'x']);

  session.keyChanges.emit({ kind: 'unknown' });
  await waitUntil(() => browser.state.extent === 'fullPage');

  expect(browser.state.names.filter((name) => name < 'new')).toEqual([]);
});

test('loaded pages stay after a reconnect, and further ones load', async () => {
  const { recorder, browser, waitForRevalidation } =
    await openSeededBrowser(5000);
  await browser.loadMore();
  const { names } = browser.state;

  recorder.dropSockets();
  await waitForRevalidation();
  await browser.loadMore();

  expect(browser.state.names.slice(0, names.length)).toEqual(names);
  expect(browser.state.names.length).toBeGreaterThan(names.length);
});

test('an empty list fills after a reconnect to a server that has keys', async () => {
  const { recorder, browser, waitForRevalidation } = await openSeededBrowser(0);
  await server.run('SET', 'restored', 'x');

  recorder.dropSockets();
  await waitForRevalidation();

  expect(browser.state.names).toEqual(['restored']);
});

test('a key whose creation lost its reply is listed after the reconnect', async () => {
  const { session, recorder, browser } = await openSeededBrowser(20_000);
  await server.run('SET', 'created', 'x');

  session.keyChanges.emit({ kind: 'written', keys: [asBytes('created')] });
  recorder.dropSockets();
  await waitUntil(() => browser.state.list.has(asBytes('created')));

  expect(browser.state.error).toBeUndefined();
});

test('a page that exceeds the output buffer limit is not requested again after a reconnect', async () => {
  await server.seedKeys(14, (id) => ['SET', String(id).padEnd(1e6, 'x'), 1]);
  const { session, recorder } = await openTestSession(server);
  const setLimit = (limit: string) =>
    server.run('CONFIG', 'SET', 'client-output-buffer-limit', limit);
  await setLimit('normal 2mb 0 0');
  const browser = await openBrowser(session).finally(() =>
    setLimit('normal 0 0 0'),
  );
  const { connectCount } = session.state;

  recorder.dropSockets();
  await waitUntil(() => session.state.connectCount > connectCount);

  expect(browser.state.activity).toBe('idle');
  expect(browser.state.error?.code).toBe('connection.requestDropped');
});
