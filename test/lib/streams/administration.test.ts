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
import { setUpCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const ADDRESS = { key: asBytes('k'), group: asBytes('g') };

async function openStream(count: number, pendingCount: number) {
  await seedGroup(server, count, pendingCount);
  return openSeededStream(server);
}

async function openSeededStream(endpoint) {
  const { session } = await openTestSession(endpoint);
  const source = createKeySource(session, ADDRESS.key);
  return {
    source,
    write: recordChanges(session).write,
    listPositions: async () =>
      (await fetchGroups(source)).map((group) => group.lastDeliveredId),
  };
}

/** Wraps `task` so that `c1` reads all new entries just before its write is sent. */
function deliverBeforeSend(task) {
  return (writer, ...args) => {
    const send = writer.send.bind(writer);
    jest.spyOn(writer, 'send').mockImplementation(async (...sendArgs) => {
      await server.run('XREADGROUP', 'GROUP', 'g', 'c1', 'STREAMS', 'k', '>');
      return send(...sendArgs);
    });
    return task(writer, ...args);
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

  test('is refused if an entry is delivered while the request is in flight', async () => {
    const { write } = await openStream(4, 3);
    const [task, ...args] = createWrite(3);

    const { status } = await write(deliverBeforeSend(task), ...args);

    expect(status).toBe('notApplied');
    expect(await listPending(server)).toHaveLength(4);
  });
});

test.each([
  ['streams.groupMissing', [deleteGroup, { key: 'k', group: 'gone' }, 0]],
  ['streams.consumerMissing', [deleteConsumer, ADDRESS, 'gone', 0]],
])('a deletion without its target fails with %s', async (code, args) => {
  const { write } = await openStream(3, 3);

  const { error } = await write(...args);

  expect(error).toMatchObject({ code });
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

  test('forward is refused if they pass the target while the request is in flight', async () => {
    const { source, write, listPositions } = await openStream(10, 4);
    const move = await planGroupMove(source, 'g', '7');

    await write(deliverBeforeSend(moveGroup), ADDRESS, move);

    expect(await listPositions()).toEqual(['10-0']);
  });

  test('backward sets the earlier position', async () => {
    const { source, write, listPositions } = await openStream(10, 4);

    await write(moveGroup, ADDRESS, await planGroupMove(source, 'g', '2'));

    expect(await listPositions()).toEqual(['2-0']);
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

  test('of large entries takes several steps', async () => {
    const { source } = await openStream(0, 0);
    const script = `for i = 1, 30 do redis.call('XADD', KEYS[1], '*', 'f', ('x'):rep(600000)) end`;
    await server.run('EVAL', script, 1, 'k');

    const { steps } = await planTrim(source, { maxLength: 0 });

    expect(steps.map(({ entryCount }) => entryCount)).toEqual([20, 10]);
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

describe('in a cluster', () => {
  const cluster = setUpCluster();

  async function openClusterStream() {
    const { client } = cluster.getOwner('k');
    await seedGroup(client, 10, 4);
    return { client, ...(await openSeededStream(cluster)) };
  }

  test('a stream is trimmed', async () => {
    const { client, source, write } = await openClusterStream();

    await write(trimStream, 'k', await planTrim(source, { maxLength: 3 }));

    expect(await client.run('XLEN', 'k')).toBe(3);
  });

  test('a group is created', async () => {
    const { write, listPositions } = await openClusterStream();

    await write(createGroup, { key: 'k', group: 'h' }, 'end');

    expect(await listPositions()).toEqual(['4-0', '10-0']);
  });

  test('a group is moved', async () => {
    const { source, write, listPositions } = await openClusterStream();

    await write(moveGroup, ADDRESS, await planGroupMove(source, 'g', 'end'));

    expect(await listPositions()).toEqual(['10-0']);
  });

  test('a group is deleted', async () => {
    const { write, listPositions } = await openClusterStream();

    await write(deleteGroup, ADDRESS, 4);

    expect(await listPositions()).toEqual([]);
  });

  test('a consumer is deleted', async () => {
    const { client, write } = await openClusterStream();

    await write(deleteConsumer, ADDRESS, 'c1', 4);

    expect(await listPending(client)).toEqual([]);
  });
});
