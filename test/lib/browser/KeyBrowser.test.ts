import { waitUntil } from '../../../dev/waitUntil';
import type { BrowserState } from '../../../src/lib/browser/KeyBrowser';
import { PAGE_TIME_LIMIT_MS } from '../../../src/lib/browser/PageScan';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { formatPrefixPattern } from '../../../src/lib/scan/pattern';
import { freezeClock } from '../../support/freezeClock';
import { openScriptedScanSession } from '../../support/openScriptedScanSession';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import {
  getSortedNames,
  loadAllPages,
  openBrowser,
  startBrowser,
  waitForRows,
} from './startBrowser';

const server = setUpServer();
const seedKeys = (count: number) =>
  server.seedKeys(count, (index) => ['SET', `k:${index}`, 'x']);

describe('the first page', () => {
  test('has its names after 1 round trip', async () => {
    await seedKeys(1000);
    const { session, recorder } = await openTestSession(server);
    recorder.holdReplies('TYPE');

    const browser = startBrowser(session);
    await waitUntil(() => browser.state.names.length >= 200);

    expect(browser.summaries.get(browser.state.names[0])).toBeUndefined();
  });

  test('has its types and TTLs after 2 round trips, without KEYS', async () => {
    await seedKeys(1000);
    const { session, recorder } = await openTestSession(server);

    await openBrowser(session);

    expect(recorder.roundTripCount).toBe(2);
    expect([...new Set(recorder.commandNames)]).toEqual([
      'DBSIZE',
      'SCAN',
      'TYPE',
      'PTTL',
      'MEMORY',
    ]);
  });

  test('has the sampled size of each key', async () => {
    await server.run('SET', 'a', 'x'.repeat(1000));
    const { session } = await openTestSession(server);

    const { summaries } = await openBrowser(session);

    expect(summaries.get(asBytes('a'))?.byteCount).toBe(
      await server.run('MEMORY', 'USAGE', 'a'),
    );
  });

  test('does not send a name of 1 MB back to the server', async () => {
    await server.run('SET', 'x'.repeat(1_000_000), 1);
    const { session, recorder } = await openTestSession(server);

    await openBrowser(session);

    expect(recorder.commandNames).toEqual(['DBSIZE', 'SCAN']);
  });

  test('uses the page size as COUNT', async () => {
    const { session, recorder } = await openTestSession(server);

    await openBrowser(session, { pattern: 'a:*', pageSize: 50 });

    expect(recorder.commands).toContainEqual([
      'SCAN',
      '0',
      'MATCH',
      'a:*',
      'COUNT',
      '50',
    ]);
  });

  test('of 20,000 keys is marked partial, with the total', async () => {
    await seedKeys(20_000);
    const { session } = await openTestSession(server);

    const { state } = await openBrowser(session);

    expect(state).toMatchObject({
      extent: 'fullPage',
      coverage: { totalKeyCount: 20_000 },
    });
  });

  test('holds only keys of the chosen type', async () => {
    await server.runAll([
      ['SET', 'a', 1],
      ['HSET', 'h', 'f', 1],
    ]);
    const { session } = await openTestSession(server);

    expect((await openBrowser(session, { type: 'hash' })).state.names).toEqual([
      'h',
    ]);
  });

  test('lists a key whose TYPE is denied, with the reason', async () => {
    await server.run('MSET', 'app:1', 1, 'other:1', 1);
    const { session } = await openTestSession(
      server,
      await server.createUser('~app:* +@all'),
    );

    const browser = await openBrowser(session);

    expect(getSortedNames(browser)).toEqual(['app:1', 'other:1']);
    expect(browser.summaries.get(asBytes('other:1'))?.error?.code).toBe(
      'connection.denied',
    );
  });

  test('stops sending MEMORY USAGE once it is denied', async () => {
    await seedKeys(3);
    const { session } = await openTestSession(
      server,
      await server.createUser('~* +@all -memory'),
    );
    await openBrowser(session);
    await server.run('ACL', 'LOG', 'RESET');

    await openBrowser(session);

    expect(await server.run('ACL', 'LOG')).toEqual([]);
  });

  test('keeps reading sizes after a key is denied', async () => {
    await server.run('MSET', 'app:1', 1, 'other:1', 1);
    const { session } = await openTestSession(
      server,
      await server.createUser('~app:* +@all'),
    );
    await openBrowser(session);

    const { summaries } = await openBrowser(session);

    expect(summaries.get(asBytes('app:1'))?.byteCount).toBeGreaterThan(0);
  });

  test('loads for a user who is denied dangerous commands', async () => {
    await seedKeys(3);
    const { session } = await openTestSession(
      server,
      await server.createUser('~* +@all -@dangerous'),
    );

    expect((await openBrowser(session)).state.names).toHaveLength(3);
  });

  test('of the prefix a[1] does not include a1', async () => {
    await server.run('MSET', 'a[1]:x', 1, 'a1:y', 2);
    const { session } = await openTestSession(server);

    const browser = await openBrowser(session, {
      pattern: formatPrefixPattern(asBytes('a[1]:')),
    });

    expect(browser.state.names).toEqual(['a[1]:x']);
  });
});

describe('further pages', () => {
  test('keep the order of the rows before them', async () => {
    await seedKeys(1000);
    const { session } = await openTestSession(server);
    const browser = await openBrowser(session);
    const firstNames = browser.state.names;

    await loadAllPages(browser);

    expect(browser.state.names).toHaveLength(1000);
    expect(browser.state.names.slice(0, firstNames.length)).toEqual(firstNames);
  });

  test('list a repeated key once', async () => {
    const { session } = await openScriptedScanSession({
      0: ['7', ['a', 'b', 'a']],
      7: ['0', ['b', 'c']],
    });

    expect((await openBrowser(session)).state.names).toEqual(['a', 'b', 'c']);
  });

  test('send a large cursor back with the same digits', async () => {
    const cursor = '144115188075855873';
    const { session } = await openScriptedScanSession({
      0: [cursor, []],
      [cursor]: ['0', ['a']],
    });

    expect((await openBrowser(session)).state.names).toEqual(['a']);
  });
});

describe('a sparse pattern', () => {
  beforeEach(async () => {
    await seedKeys(50_000);
    await server.run('SET', 'rare:1', 'x');
  });

  test('continues through empty replies and is never complete without its match', async () => {
    const { session } = await openTestSession(server);
    const browser = startBrowser(session, { pattern: 'rare:*' });
    const states: BrowserState[] = [];
    browser.stateChanges.subscribe(() => states.push(browser.state));

    await waitForRows(browser);
    await loadAllPages(browser);

    expect(browser.state.names).toEqual(['rare:1']);
    expect(states).not.toContainEqual(
      expect.objectContaining({ extent: 'complete', names: [] }),
    );
  });

  test('pauses at the time limit with its coverage', async () => {
    const { session } = await openTestSession(server);
    const clock = freezeClock();
    const browser = startBrowser(session, { pattern: 'none:*' });

    clock.mockReturnValue(Date.now() + PAGE_TIME_LIMIT_MS);
    await waitForRows(browser);

    expect(browser.state).toMatchObject({
      extent: 'sparsePage',
      coverage: { scannedKeyCount: 200, totalKeyCount: 50_001 },
    });
  });
});

test('a page that a drop interrupted loads after the reconnect', async () => {
  await seedKeys(3);
  const { session, recorder } = await openTestSession(server);
  recorder.holdReplies();
  const browser = startBrowser(session);

  recorder.dropSockets();
  await waitUntil(() => browser.state.names.length > 0);

  expect(browser.state.error).toBeUndefined();
});
