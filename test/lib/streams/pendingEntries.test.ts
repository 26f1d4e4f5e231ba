import { asBytes } from '../../../src/lib/bytes/byteString';
import { createKeySource } from '../../../src/lib/keys/ValueReader';
import { fetchEntry } from '../../../src/lib/streams/entryReads';
import { fetchGroupSnapshot } from '../../../src/lib/streams/groupSnapshot';
import {
  changePendingEntries,
  includesEntry,
} from '../../../src/lib/streams/pendingWrites';
import { dropReply } from '../../support/dropReply';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { listPending, seedGroup } from '../../support/seedGroup';
import { setUpCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const ADDRESS = { key: asBytes('k'), group: asBytes('g') };
const ACKNOWLEDGE = { kind: 'acknowledge' };
const CLAIM = { kind: 'claim', consumer: 'c2' };

async function openGroup(endpoint = server, overrides = {}) {
  const { session, recorder } = await openTestSession(endpoint, overrides);
  const source = createKeySource(session, ADDRESS.key);
  const { write } = recordChanges(session);
  return {
    source,
    recorder,
    read: (request = {}) =>
      fetchGroupSnapshot(source, { ...ADDRESS, ...request }),
    apply: async (...args) =>
      (await write(changePendingEntries, ADDRESS, ...args)).change,
  };
}

const listIds = ({ entries }) => entries.map(({ id }) => id);

describe('a group', () => {
  test('lists its consumers and its pending entries, oldest first', async () => {
    await seedGroup(server, 5, 3);
    await server.run('XCLAIM', 'k', 'g', 'c2', 0, '2-0');
    const { read } = await openGroup();

    const snapshot = await read();

    expect(snapshot).toMatchObject({
      group: { pendingCount: 3 },
      consumers: [
        { name: 'c1', pendingCount: 2 },
        { name: 'c2', pendingCount: 1 },
      ],
      entries: [
        { id: '1-0', consumer: 'c1', deliveryCount: 1 },
        { id: '2-0', consumer: 'c2', deliveryCount: 2 },
        { id: '3-0', consumer: 'c1', deliveryCount: 1 },
      ],
      range: { firstId: '1-0', lastId: '3-0', count: 3 },
    });
    expect(snapshot.oldestAgeMs).toBeGreaterThanOrEqual(3_600_000);
  });

  test('is read one page at a time', async () => {
    await seedGroup(server, 150);
    const { read } = await openGroup();

    const first = await read();
    const second = await read({ afterId: '100-0' });

    expect([first.entries.length, first.hasMoreEntries]).toEqual([100, true]);
    expect([second.entries.length, second.hasMoreEntries]).toEqual([50, false]);
  });

  test('filters its entries by consumer', async () => {
    await seedGroup(server, 3);
    await server.run('XCLAIM', 'k', 'g', 'c2', 0, '2-0');
    const { read } = await openGroup();

    const snapshot = await read({ consumer: 'c2' });

    expect(listIds(snapshot)).toEqual(['2-0']);
    expect(snapshot.range).toMatchObject({ firstId: '2-0', count: 1 });
  });

  test('marks an entry that was deleted from the stream', async () => {
    await seedGroup(server, 2);
    await server.run('XDEL', 'k', '2-0');
    const { read, source } = await openGroup();

    const { entries } = await read();

    expect(entries.map(({ isDeleted }) => isDeleted)).toEqual([false, true]);
    expect(await fetchEntry(source, asBytes('2-0'))).toBeNull();
  });

  test('is read by a user who may only read', async () => {
    await seedGroup(server, 2);
    const user = await server.createUser('~* +@read +@connection');
    const { read } = await openGroup(server, user);

    expect(listIds(await read())).toEqual(['1-0', '2-0']);
  });

  test('leaves 6,000 consumers unread until they are asked for', async () => {
    await seedGroup(server, 1, 0);
    await server.seedKeys(6000, (index) => [
      ...['XGROUP', 'CREATECONSUMER', 'k', 'g', `c${index}`],
    ]);
    const { read } = await openGroup();

    expect((await read()).consumers).toBeUndefined();
    expect((await read({ isLargeReadAllowed: true })).consumers).toHaveLength(
      6000,
    );
  });
});

describe.each([
  ['the selected entries', (snapshot) => snapshot.entries],
  ['all entries', (snapshot) => snapshot.range],
])('a write to %s', (_name, select) => {
  test('acknowledges them, except one that was delivered again', async () => {
    await seedGroup(server, 3);
    const { read, apply } = await openGroup();
    const selection = select(await read());
    await server.run('XCLAIM', 'k', 'g', 'c1', 0, '2-0', 'JUSTID');

    const change = await apply(selection, ACKNOWLEDGE);

    expect(await listPending(server)).toEqual(['2-0 c1 1']);
    expect(change).toMatchObject({
      subject: 'g',
      status: 'applied',
      counts: { applied: 2, skipped: 1, notRun: 0 },
    });
  });

  test('claims them, except one that was delivered again', async () => {
    await seedGroup(server, 2);
    const { read, apply } = await openGroup();
    const selection = select(await read());
    await server.run('XCLAIM', 'k', 'g', 'c3', 0, '2-0');

    await apply(selection, CLAIM);

    expect(await listPending(server)).toEqual(['1-0 c2 1', '2-0 c3 2']);
  });

  test('counts an entry that its consumer acknowledged as skipped', async () => {
    await seedGroup(server, 2);
    const { read, apply } = await openGroup();
    const selection = select(await read());
    await server.run('XACK', 'k', 'g', '1-0');

    const { counts } = await apply(selection, ACKNOWLEDGE);

    expect(counts).toMatchObject({ applied: 1, skipped: 1 });
  });

  test('claims large entries in several bounded batches', async () => {
    await server.seedKeys(6, () => ['XADD', 'k', '*', 'f', 'x'.repeat(3e5)]);
    await server.run('XGROUP', 'CREATE', 'k', 'g', 0);
    await server.run('XREADGROUP', 'GROUP', 'g', 'c1', 'STREAMS', 'k', '>');
    const ids = (await listPending(server)).map((row) => row.split(' ')[0]);
    await server.run(
      'XCLAIM',
      'k',
      'g',
      'c1',
      0,
      ...ids,
      'IDLE',
      1e6,
      'JUSTID',
    );
    const { read, apply, recorder } = await openGroup();
    const selection = select(await read());
    recorder.reset();

    const { counts } = await apply(selection, CLAIM);

    expect(counts).toMatchObject({ applied: 6, skipped: 0 });
    expect(recorder.commandNames).toEqual(['EVAL', 'EVAL', 'EVAL']);
  });
});

test('a claim keeps the idle time', async () => {
  await seedGroup(server, 1);
  const { read, apply } = await openGroup();

  await apply((await read()).entries, CLAIM);

  const [entry] = (await read()).entries;
  expect(entry.consumer).toBe('c2');
  expect(entry.idleMs).toBeGreaterThanOrEqual(3_600_000);
});

test('a claim leaves a deleted entry pending', async () => {
  await seedGroup(server, 1);
  await server.run('XDEL', 'k', '1-0');
  const { read, apply } = await openGroup();

  const change = await apply((await read()).entries, CLAIM);

  expect(change.status).toBe('unchanged');
  expect(await listPending(server)).toEqual(['1-0 c1 1']);
});

describe('Select all', () => {
  test('covers every page, and nothing beyond the confirmed range', async () => {
    await seedGroup(server, 1001, 1000);
    const { read, apply } = await openGroup();
    const { range } = await read();
    await server.run(
      'XCLAIM',
      'k',
      'g',
      'c1',
      0,
      '1001-0',
      'IDLE',
      1e6,
      'FORCE',
    );

    const { counts } = await apply(range, ACKNOWLEDGE);

    expect(counts.applied).toBe(1000);
    expect(listIds(await read())).toEqual(['1001-0']);
  });

  test('marks no entry beyond its range', () => {
    const range = { firstId: '2-0', lastId: '10-0' };

    const markedIds = ['1-0', '2-0', '10-0', '10-1'].filter((id) =>
      includesEntry(range, id),
    );

    expect(markedIds).toEqual(['2-0', '10-0']);
  });

  test('covers only the consumer that is shown', async () => {
    await seedGroup(server, 3);
    await server.run('XCLAIM', 'k', 'g', 'c2', 0, '2-0', 'IDLE', 1e6, 'JUSTID');
    const { read, apply } = await openGroup();

    await apply((await read({ consumer: 'c1' })).range, ACKNOWLEDGE);

    expect(await listPending(server)).toEqual(['2-0 c2 1']);
  });

  test('stops after its current batch, with true counts', async () => {
    await seedGroup(server, 1200);
    const { read, apply } = await openGroup();
    const controller = new AbortController();

    const change = await apply((await read()).range, ACKNOWLEDGE, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(await listPending(server)).toHaveLength(700);
    expect(change).toMatchObject({
      status: 'partial',
      counts: { applied: 500, notRun: 700 },
    });
  });

  test('counts the batch that lost its reply as unknown', async () => {
    await seedGroup(server, 600);
    const { read, apply, recorder } = await openGroup();
    const { range } = await read();

    const change = await dropReply(
      recorder,
      'EVAL',
      () => apply(range, ACKNOWLEDGE),
      async () => (await listPending(server)).length === 100,
    );

    expect(change).toMatchObject({
      status: 'unknown',
      counts: { applied: 0, unknown: 500, notRun: 100 },
    });
  });
});

describe('in a cluster', () => {
  const cluster = setUpCluster();

  test('a group is read and acknowledged on its own node', async () => {
    const { client } = cluster.getOwner('k');
    await seedGroup(client, 3);
    const { read, apply } = await openGroup(cluster);

    const { counts } = await apply((await read()).range, ACKNOWLEDGE);

    expect(counts.applied).toBe(3);
    expect(await listPending(client)).toEqual([]);
  });

  test('entries are claimed on the node of their stream', async () => {
    const { client } = cluster.getOwner('k');
    await seedGroup(client, 2);
    const { read, apply } = await openGroup(cluster);

    await apply((await read()).entries, CLAIM);

    expect(await listPending(client)).toEqual(['1-0 c2 1', '2-0 c2 1']);
  });
});
