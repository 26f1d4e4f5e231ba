import { asBytes } from '../../../src/lib/bytes/byteString';
import { fetchGroups } from '../../../src/lib/streams/groupState';
import {
  createGroup,
  deleteConsumer,
  deleteGroup,
  moveGroup,
  planGroupMove,
} from '../../../src/lib/streams/groupWrites';
import { listPending } from '../../support/seedGroup';
import { setUpCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';
import { openClusterStream, openStream } from './openStream';

const server = setUpServer();
const ADDRESS = { key: asBytes('k'), group: asBytes('g') };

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
  const { write, listPositions } = await openStream(server, 5, 0);

  await write(createGroup, { key: 'k', group: 'h' }, 'end');

  expect(await listPositions()).toEqual(['0-0', '5-0']);
});

describe.each([
  ['group', (count) => [deleteGroup, ADDRESS, count]],
  ['consumer', (count) => [deleteConsumer, ADDRESS, 'c1', count]],
])('deleting a %s', (_name, createWrite) => {
  test('drops the pending entries that were confirmed', async () => {
    const { write, source } = await openStream(server, 3, 3);

    await write(...createWrite(3));

    const groups = await fetchGroups(source);
    expect(groups.filter((group) => group.consumerCount > 0)).toEqual([]);
  });

  test('is refused once more entries are pending', async () => {
    const { write } = await openStream(server, 3, 3);

    const { error } = await write(...createWrite(2));

    expect(error).toMatchObject({ code: 'streams.morePending' });
    expect(await listPending(server)).toHaveLength(3);
  });

  test('is refused if an entry is delivered while the request is in flight', async () => {
    const { write } = await openStream(server, 4, 3);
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
  const { write } = await openStream(server, 3, 3);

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
    const { source } = await openStream(server, 10, 4);

    expect(await planGroupMove(source, 'g', position)).toMatchObject(move);
  });

  test('to the end skips no entry that was added after the count', async () => {
    const { source, write, listPositions } = await openStream(server, 10, 4);
    const move = await planGroupMove(source, 'g', 'end');
    await server.run('XADD', 'k', '11-0', 'f', 'v');

    const { change } = await write(moveGroup, ADDRESS, move);

    expect(await listPositions()).toEqual(['10-0']);
    expect(change).toMatchObject({ before: '4-0', after: '10-0' });
  });

  test('forward is refused once its consumers have passed the target', async () => {
    const { source, write } = await openStream(server, 10, 4);
    const move = await planGroupMove(source, 'g', '7');
    await server.run('XREADGROUP', 'GROUP', 'g', 'c1', 'STREAMS', 'k', '>');

    const { error } = await write(moveGroup, ADDRESS, move);

    expect(error).toMatchObject({ code: 'streams.positionPassed' });
  });

  test('forward is refused if they pass the target while the request is in flight', async () => {
    const { source, write, listPositions } = await openStream(server, 10, 4);
    const move = await planGroupMove(source, 'g', '7');

    await write(deliverBeforeSend(moveGroup), ADDRESS, move);

    expect(await listPositions()).toEqual(['10-0']);
  });

  test('backward sets the earlier position', async () => {
    const { source, write, listPositions } = await openStream(server, 10, 4);

    await write(moveGroup, ADDRESS, await planGroupMove(source, 'g', '2'));

    expect(await listPositions()).toEqual(['2-0']);
  });
});

describe('in a cluster', () => {
  const cluster = setUpCluster();

  test('a group is created', async () => {
    const { write, listPositions } = await openClusterStream(cluster);

    await write(createGroup, { key: 'k', group: 'h' }, 'end');

    expect(await listPositions()).toEqual(['4-0', '10-0']);
  });

  test('a group is moved', async () => {
    const { source, write, listPositions } = await openClusterStream(cluster);

    await write(moveGroup, ADDRESS, await planGroupMove(source, 'g', 'end'));

    expect(await listPositions()).toEqual(['10-0']);
  });

  test('a group is deleted', async () => {
    const { write, listPositions } = await openClusterStream(cluster);

    await write(deleteGroup, ADDRESS, 4);

    expect(await listPositions()).toEqual([]);
  });

  test('a consumer is deleted', async () => {
    const { client, write } = await openClusterStream(cluster);

    await write(deleteConsumer, ADDRESS, 'c1', 4);

    expect(await listPending(client)).toEqual([]);
  });
});
