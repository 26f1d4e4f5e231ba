import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { getSortedNames, openBrowser } from './startBrowser';

const server = setUpServer();
const newKey = asBytes('k:new');

async function openSeededBrowser(options?: Parameters<typeof openBrowser>[1]) {
  await server.run('MSET', 'k:1', 1, 'k:2', 2, 'k:3', 3);
  const { session, recorder } = await openTestSession(server);
  const browser = await openBrowser(session, options);
  const waitForTotal = (count: number) =>
    waitUntil(() => browser.state.coverage.totalKeyCount === count);
  return {
    session,
    recorder,
    browser,
    names: browser.state.names,
    waitForTotal,
  };
}

test('a created key appears at the top', async () => {
  const { session, browser, names, waitForTotal } = await openSeededBrowser();
  await server.run('SET', newKey, 'x');

  session.keyChanges.emit({ kind: 'written', keys: [newKey] });
  await waitForTotal(4);

  expect(browser.state.names).toEqual([newKey, ...names]);
});

test.each([{ pattern: 'k:?' }, { type: 'string' }])(
  'a created key that does not match %o stays out',
  async (options) => {
    const { session, browser, names, waitForTotal } =
      await openSeededBrowser(options);
    await server.run('SADD', newKey, 'x');

    session.keyChanges.emit({ kind: 'written', keys: [newKey] });
    await waitForTotal(4);

    expect(browser.state.names).toEqual(names);
  },
);

test('a deleted key leaves the list and the total', async () => {
  const { session, browser, names, waitForTotal } = await openSeededBrowser();
  await server.run('DEL', names[1]);

  session.keyChanges.emit({ kind: 'removed', keys: [names[1]] });
  await waitForTotal(2);

  expect(browser.state.names).toEqual([names[0], names[2]]);
});

test('a restored key returns to its position', async () => {
  const { session, browser, names, waitForTotal } = await openSeededBrowser();
  await server.run('DEL', names[1]);
  session.keyChanges.emit({ kind: 'removed', keys: [names[1]] });
  await waitForTotal(2);
  await server.run('SET', names[1], 'x');

  session.keyChanges.emit({ kind: 'written', keys: [names[1]] });
  await waitForTotal(3);

  expect(browser.state.names).toEqual(names);
});

test('a key renamed over another keeps its position, and the other row leaves', async () => {
  const { session, browser, names, waitForTotal } = await openSeededBrowser();
  await server.run('RENAME', names[0], names[2]);

  session.keyChanges.emit({ kind: 'renamed', from: names[0], to: names[2] });
  await waitForTotal(2);

  expect(browser.state.names).toEqual([names[2], names[1]]);
});

test('a visible key gets its new TTL', async () => {
  const { session, browser, names } = await openSeededBrowser();
  browser.summaries.observe(names[0]);
  await server.run('EXPIRE', names[0], 600);

  session.keyChanges.emit({ kind: 'written', keys: [names[0]] });
  await waitUntil(() => browser.summaries.get(names[0])?.expiresAt);

  expect(browser.summaries.get(names[0])?.expiresAt).toBeLessThanOrEqual(
    Date.now() + 600_000,
  );
});

test('a visible key that has vanished leaves when it is checked again', async () => {
  const { browser, names } = await openSeededBrowser();
  browser.summaries.observe(names[0]);
  await server.run('DEL', names[0]);

  browser.summaries.invalidate([names[0]]);
  await waitUntil(() => browser.state.names.length === 2);

  expect(browser.state.names).toEqual(names.slice(1));
});

test('an inactive browser defers the reload after an unknown change', async () => {
  const { session, recorder, browser, waitForTotal } =
    await openSeededBrowser();
  browser.setActive(false);
  await server.run('DEL', 'k:1');
  recorder.reset();
  session.keyChanges.emit({ kind: 'unknown' });
  await server.run('PING');
  expect(recorder.commands).toEqual([]);

  browser.setActive(true);
  await waitForTotal(2);

  expect(getSortedNames(browser)).toEqual(['k:2', 'k:3']);
});
