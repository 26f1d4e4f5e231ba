import { asBytes } from '../../../src/lib/bytes/byteString';
import { createKeySource } from '../../../src/lib/keys/ValueReader';
import { parsePosition } from '../../../src/lib/streams/entryId';
import { fetchGroups } from '../../../src/lib/streams/groupState';
import {
  createGroup,
  deleteConsumer,
  deleteGroup,
  moveGroup,
  planGroupMove,
} from '../../../src/lib/streams/groupWrites';
import { planTrim, trimStream } from '../../../src/lib/streams/trim';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { listPending, seedGroup } from '../../support/seedGroup';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const ADDRESS = { key: asBytes('k'), group: asBytes('g') };

async function openStream(count: number, pendingCount: number) {
  await seedGroup(server, count, pendingCount);
  const { session } = await openTestSession(server);
  const source = createKeySource(session, ADDRESS.key);
  return {
    source,
    write: recordChanges(session).write,
    listPositions: async () =>
      (await fetchGroups(source)).map((group) => group.lastDeliveredId),
  };
}

test('a new group starts at the chosen position', async () => {
  const { write, listPositions } = await openStream(5, 0);

  await write(createGroup, { key: 'k', group: 'h' }, 'end');

  expect(await listPositions()).toEqual(['0-0', '5-0']);
});

describe.each([
  ['group', (count) => [deleteGroup, ADDRESS, count]],
  ['consumer', (count) => [deleteConsumer, ADDRESS, 'c1', count]],
])('deleting a %s', (_name, createWrite) => {
  test('drops the pending entries that were confirmed', async () => {
    const { write, source } = await openStream(3, 3);

    await write(...createWrite(3));

    const groups = await fetchGroups(source);
    expect(groups.filter((group) => group.consumerCount > 0)).toEqual([]);
  });

  test('is refused once more entries are pending', async () => {
    const { write } = await openStream(3, 3);

    const { error } = await write(...createWrite(2));

    expect(error).toMatchObject({ code: 'streams.morePending' });
    expect(await listPending(server)).toHaveLength(3);
  });
});

describe('moving a group', () => {
  test.each([
    ['end', { isForward: true, entryCount: 6, targetId: '10-0' }],
    ['7', { isForward: true, entryCount: 3, targetId: '7-0' }],
    ['99', { isForward: true, entryCount: 6, targetId: '10-0' }],
    ['0-0', { isForward: false, entryCount: 4, targetId: '0-0' }],
  ])('to %s counts the entries that it affects', async (position, move) => {
    const { source } = await openStream(10, 4);

    expect(await planGroupMove(source, 'g', position)).toMatchObject(move);
  });

  test('to the end skips no entry that was added after the count', async () => {
    const { source, write, listPositions } = await openStream(10, 4);
    const move = await planGroupMove(source, 'g', 'end');
    await server.run('XADD', 'k', '11-0', 'f', 'v');

    const { change } = await write(moveGroup, ADDRESS, move);

    expect(await listPositions()).toEqual(['10-0']);
    expect(change).toMatchObject({ before: '4-0', after: '10-0' });
  });

  test('forward is refused once its consumers have passed the target', async () => {
    const { source, write } = await openStream(10, 4);
    const move = await planGroupMove(source, 'g', '7');
    await server.run('XREADGROUP', 'GROUP', 'g', 'c1', 'STREAMS', 'k', '>');

    const { error } = await write(moveGroup, ADDRESS, move);

    expect(error).toMatchObject({ code: 'streams.positionPassed' });
  });
});

describe('a trim', () => {
  test('counts the unread and pending entries that each group loses', async () => {
    const { source } = await openStream(3000, 1200);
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
    const { source, write } = await openStream(10, 0);
    const plan = await planTrim(source, { maxLength: 4 });
    await server.run('XADD', 'k', '11-0', 'f', 'v');

    const { change } = await write(trimStream, 'k', plan);

    expect(change.counts.applied).toBe(6);
    expect(await server.run('XLEN', 'k')).toBe(5);
  });

  test('by age keeps the newer entries', async () => {
    const { source, write } = await openStream(0, 0);
    for (const hours of [3, 2, 0]) {
      await server.run('XADD', 'k', Date.now() - hours * 3_600_000, 'f', 'v');
    }
    const plan = await planTrim(source, { olderThan: parsePosition('1h') });

    await write(trimStream, 'k', plan);

    expect(await server.run('XLEN', 'k')).toBe(1);
  });

  test('by ID keeps the entry with that ID', async () => {
    const { source } = await openStream(10, 0);

    const plan = await planTrim(source, { olderThan: parsePosition('4-0') });

    expect(plan.entryCount).toBe(3);
  });

  test('by age is refused if the IDs are no timestamps', async () => {
    const { source } = await openStream(3, 0);

    await expect(
      planTrim(source, { olderThan: parsePosition('1h') }),
    ).rejects.toMatchObject({ code: 'streams.noTimestamps' });
  });

  test('whose count is stopped covers what was counted', async () => {
    const { source } = await openStream(2500, 0);
    const controller = new AbortController();

    const plan = await planTrim(
      source,
      { maxLength: 0 },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    expect(plan.steps).toEqual([{ lastId: '1000-0', entryCount: 1000 }]);
  });
});
