import { parsePosition } from '../../../src/lib/streams/entryId';
import { planTrim, trimStream } from '../../../src/lib/streams/trim';
import { setUpCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';
import { openClusterStream, openStream } from './openStream';

const server = setUpServer();

describe('a trim', () => {
  test('counts the unread and pending entries that each group loses', async () => {
    const { source } = await openStream(server, 3000, 1200);
    await server.run('XGROUP', 'CREATE', 'k', 'idle', 0);
    await server.run('XGROUP', 'CREATE', 'k', 'done', '$');

    const plan = await planTrim(source, { maxLength: 500 });

    expect(plan.entryCount).toBe(2500);
    expect(plan.losses).toEqual([
      { name: 'g', unreadCount: 1300, pendingCount: 1200 },
      { name: 'idle', unreadCount: 2500, pendingCount: 0 },
    ]);
  });

  test('removes only the entries that were counted', async () => {
    const { source, write } = await openStream(server, 10, 0);
    const plan = await planTrim(source, { maxLength: 4 });
    await server.run('XADD', 'k', '11-0', 'f', 'v');

    const { change } = await write(trimStream, 'k', plan);

    expect(change.counts.applied).toBe(6);
    expect(await server.run('XLEN', 'k')).toBe(5);
  });

  test('of large entries takes several steps', async () => {
    const { source } = await openStream(server, 0, 0);
    const script = `for i = 1, 30 do redis.call('XADD', KEYS[1], '*', 'f', ('x'):rep(600000)) end`;
    await server.run('EVAL', script, 1, 'k');

    const { steps } = await planTrim(source, { maxLength: 0 });

    expect(steps.map(({ entryCount }) => entryCount)).toEqual([20, 10]);
  });

  test('by age keeps the newer entries', async () => {
    const { source, write } = await openStream(server, 0, 0);
    for (const hours of [3, 2, 0]) {
      await server.run('XADD', 'k', Date.now() - hours * 3_600_000, 'f', 'v');
    }
    const plan = await planTrim(source, { olderThan: parsePosition('1h') });

    await write(trimStream, 'k', plan);

    expect(await server.run('XLEN', 'k')).toBe(1);
  });

  test('by ID keeps the entry with that ID', async () => {
    const { source } = await openStream(server, 10, 0);

    const plan = await planTrim(source, { olderThan: parsePosition('4-0') });

    expect(plan.entryCount).toBe(3);
  });

  test('by age is refused if the IDs are no timestamps', async () => {
    const { source } = await openStream(server, 3, 0);

    await expect(
      planTrim(source, { olderThan: parsePosition('1h') }),
    ).rejects.toMatchObject({ code: 'streams.noTimestamps' });
  });

  test('whose count is stopped covers what was counted', async () => {
    const { source } = await openStream(server, 2500, 0);
    const controller = new AbortController();

    const plan = await planTrim(
      source,
      { maxLength: 0 },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    expect(plan.steps).toEqual([{ lastId: '1000-0', entryCount: 1000 }]);
  });
});

describe('a trim in a cluster', () => {
  const cluster = setUpCluster();

  test('a stream is trimmed', async () => {
    const { client, source, write } = await openClusterStream(cluster);

    await write(trimStream, 'k', await planTrim(source, { maxLength: 3 }));

    expect(await client.run('XLEN', 'k')).toBe(3);
  });
});
