import { execFileSync } from 'node:child_process';
import { findServerBinary } from '../../../dev/server/startServer';
import { waitUntil } from '../../../dev/waitUntil';
import { trackHotKeys } from '../../../src/lib/record/hotKeys';
import { rankKeyFrequencies } from '../../../src/lib/record/keyFrequencies';
import { fetchRankingMethods } from '../../../src/lib/record/rankingMethods';
import { openTestNode } from '../../support/openTestNode';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer({ config: ['maxmemory-policy allkeys-lfu'] });
const hasHotKeys = /^Redis.* v=(8\.([6-9]|\d\d)|9|\d\d)/.test(
  String(execFileSync(findServerBinary(), ['--version'])),
);

test('the methods that the server has are offered', async () => {
  const { node } = await openTestNode(server);

  expect(await fetchRankingMethods(node)).toEqual(
    hasHotKeys ? ['hotKeys', 'frequencies'] : ['frequencies'],
  );
});

describe('OBJECT FREQ', () => {
  const createOptions = () => ({
    endpoint: server,
    signal: new AbortController().signal,
  });

  test('ranks the most used key first', async () => {
    await server.seedKeys(3000, (index) => ['SET', `key:${index}`, 'value']);
    await server.seedKeys(2000, () => ['GET', 'key:1234']);
    const { session } = await openTestNode(server);

    const { ranking, ...coverage } = await rankKeyFrequencies(
      session,
      createOptions(),
    );

    expect(ranking[0].key).toBe('key:1234');
    expect(coverage).toEqual({ readKeyCount: 3000, isComplete: true });
  });

  test('is named if an ACL denies it', async () => {
    await server.run('SET', 'a', 1);
    const { session } = await openTestNode(
      server,
      await server.createUser('~* +@all -object'),
    );

    await expect(
      rankKeyFrequencies(session, createOptions()),
    ).rejects.toMatchObject({
      info: { code: 'record.denied', params: { command: 'OBJECT FREQ' } },
    });
  });
});

(hasHotKeys ? describe : describe.skip)('HOTKEYS', () => {
  const START = ['HOTKEYS', 'START', 'METRICS', 1, 'NET'];
  afterEach(() =>
    server.runAll([
      ['HOTKEYS', 'STOP'],
      ['HOTKEYS', 'RESET'],
    ]),
  );

  test('ranks keys over its duration, and leaves nothing on the server', async () => {
    const { node } = await openTestNode(server);

    const tracking = trackHotKeys(node, { seconds: 2 });
    await waitUntil(() => server.run('HOTKEYS', 'GET'));
    await server.seedKeys(100, () => ['SET', 'hot', 1]);

    expect(await tracking).toMatchObject({
      isOwn: true,
      byBytes: [{ key: 'hot' }],
    });
    expect(await server.run('HOTKEYS', 'GET')).toBeNull();
  });

  test.each([
    ['running', [START], true],
    ['finished', [START, ['HOTKEYS', 'STOP']], false],
  ])(
    'only reads another client’s %s tracking',
    async (_name, commands, isActive) => {
      await server.runAll(commands);
      const { node, recorder } = await openTestNode(server);

      expect(await trackHotKeys(node)).toMatchObject({
        isOwn: false,
        isActive,
      });
      expect(recorder.commands).toEqual([['HOTKEYS', 'GET']]);
    },
  );

  test('replaces a finished tracking that the user has discarded', async () => {
    await server.runAll([START, ['HOTKEYS', 'STOP']]);
    const { node } = await openTestNode(server);
    const discardedStartMs = (await trackHotKeys(node))?.startMs;

    expect(
      await trackHotKeys(node, { seconds: 1, discardedStartMs }),
    ).toMatchObject({ isOwn: true });
  });
});
