import { fetchKeySnapshot } from '../../../src/lib/keys/keySnapshot';
import { createKeySource } from '../../../src/lib/keys/ValueReader';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { STREAM } from '../../../src/lib/values/stream';
import { STREAM_READER } from '../../../src/lib/values/streamGroups';
import { listIds, openCollection } from '../../support/openCollection';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

function seedEntries(count: number) {
  return server.seedKeys(count, (index) => [
    ...['XADD', 'k', `${index + 1}-0`],
    ...['n', index + 1],
  ]);
}

async function openStream(entryCount: number) {
  await seedEntries(entryCount);
  return openCollection(server, STREAM);
}

async function fetchStream(credentials = {}) {
  const { session } = await openTestSession(server, credentials);
  const key = asBytes('k');
  return fetchKeySnapshot(
    createKeySource(session, key),
    'stream',
    STREAM_READER,
  );
}

test('pages list every entry once, newest first', async () => {
  const listing = await (await openStream(150)).loadMore();

  expect(listIds(listing)).toEqual(
    Array.from({ length: 150 }, (_, index) => `${150 - index}-0`),
  );
});

test('a new entry keeps its fields in order', async () => {
  const stream = await openStream(1);
  const pairs = [
    { field: 'b', value: '\xff' },
    { field: 'a', value: '' },
  ];

  await stream.insert({ pairs });

  expect((await stream.query('')).elements[0].pairs).toEqual(pairs);
});

test('removing the last entry keeps the key and offers no undo', async () => {
  const removal = await (await openStream(1)).remove('1-0');

  expect(removal).toMatchObject({ isKeyDeleted: false, revert: undefined });
  expect(await server.run('XLEN', 'k')).toBe(0);
});

test('an entry that another client deleted is reported', async () => {
  const stream = await openStream(2);
  await server.run('XDEL', 'k', '1-0');

  await expect(stream.remove('1-0')).rejects.toMatchObject({
    code: 'collections.elementMissing',
  });
});

test('a consumer group has its pending count, and its lag where the server reports one', async () => {
  await seedEntries(5);
  await server.run('XGROUP', 'CREATE', 'k', 'billing', 0);
  await server.run(
    ...['XREADGROUP', 'GROUP', 'billing', 'c1', 'COUNT', 2],
    ...['STREAMS', 'k', '>'],
  );
  const [info] = (await server.run('XINFO', 'GROUPS', 'k')) as unknown[][];
  const lag = info.find((_, index) => info[index - 1] === 'lag');

  expect((await fetchStream()).value?.groups).toEqual([
    {
      name: 'billing',
      consumerCount: 1,
      pendingCount: 2,
      lastDeliveredId: '2-0',
      lag,
    },
  ]);
});

test('entries load when XINFO is denied', async () => {
  await seedEntries(1);

  const { value } = await fetchStream(
    await server.createUser('~* +@all -xinfo'),
  );

  expect(value).toMatchObject({
    page: { totalCount: 1 },
    groupsError: { code: 'connection.denied' },
  });
});
