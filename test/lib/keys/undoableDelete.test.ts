import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  checkUndoAvailability,
  deleteKeys,
  MAX_UNDO_BYTE_COUNT,
  MAX_UNDO_KEY_COUNT,
  restoreKeys,
} from '../../../src/lib/keys/undoableDelete';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { startBusyLink } from '../../support/startBusyLink';

const server = setUpServer();
const toKeys = (...names: string[]) => names.map(asBytes);
const createNames = (count: number) =>
  Array.from({ length: count }, (_, index) => asBytes(`k${index}`));

async function deleteWithUndo(names: string[], credentials = {}) {
  const { session, recorder } = await openTestSession(server, credentials);
  const result = await applyWrite(session, deleteKeys, toKeys(...names), {
    shouldDump: true,
  });
  const undo = () => applyWrite(session, restoreKeys, result.dumps);
  return { ...result, recorder, undo };
}

async function checkAvailability(names: string[], credentials = {}) {
  const { session, recorder } = await openTestSession(server, credentials);
  const availability = await checkUndoAvailability(
    session.main,
    toKeys(...names),
  );
  return { availability, recorder };
}

describe('checkUndoAvailability', () => {
  test('allows a small key and changes nothing', async () => {
    await server.run('SET', 'k', 'v');

    expect((await checkAvailability(['k'])).availability).toBe('available');
    expect(await server.run('DBSIZE')).toBe(1);
  });

  test.each(['', '-multi', '-exec', '-discard'])(
    'never executes RESTORE for a user with +@all %s',
    async (rule) => {
      await server.run('SET', 'k', 'v');
      const credentials = await server.createUser(`~* +@all ${rule}`.trim());
      await server.run('CONFIG', 'RESETSTAT');

      await checkAvailability(['k'], credentials);

      expect(await server.run('INFO', 'commandstats')).not.toContain(
        'cmdstat_restore',
      );
    },
  );

  test('finds a large key without dumping it', async () => {
    await server.run('SETRANGE', 'k', MAX_UNDO_BYTE_COUNT, 'x');

    await server.run('CONFIG', 'RESETSTAT');

    const { availability } = await checkAvailability(['k']);

    expect(availability).toBe('tooLarge');
    expect(await server.run('INFO', 'commandstats')).not.toContain(
      'cmdstat_dump',
    );
  });

  test('finds one large field that sampling misses', async () => {
    await server.seedKeys(5000, (index) => ['HSET', 'k', index, 'v']);
    await server.run('HSET', 'k', 'large', 'x'.repeat(MAX_UNDO_BYTE_COUNT));

    expect((await checkAvailability(['k'])).availability).toBe('tooLarge');
  });

  test('adds up the sizes of a selection', async () => {
    await server.run('SETRANGE', 'a', MAX_UNDO_BYTE_COUNT / 2, 'x');
    await server.run('SETRANGE', 'b', MAX_UNDO_BYTE_COUNT / 2, 'x');

    expect((await checkAvailability(['a', 'b'])).availability).toBe('tooLarge');
  });

  test('refuses too many keys', async () => {
    const names = createNames(MAX_UNDO_KEY_COUNT + 1);

    expect((await checkAvailability(names)).availability).toBe('tooMany');
  });

  test.each([
    ['~* +@all -dump', 'denied'],
    ['~* +@all -@dangerous', 'denied'],
    ['~* +@all -memory', 'sizeUnknown'],
    ['~* +@all -multi', 'denied'],
    ['~* +@all -exec', 'denied'],
    ['~* +@all -discard', 'denied'],
    ['~app:* +@all', 'available'],
    ['~app:1 +@all', 'available'],
  ])('for a user with %s is %s', async (rules, expectedAvailability) => {
    await server.run('SET', 'app:1', 'v');
    const credentials = await server.createUser(rules);

    const { availability } = await checkAvailability(['app:1'], credentials);

    expect(availability).toBe(expectedAvailability);
  });
});

test('binary names address their exact bytes', async () => {
  await server.run('MSET', '\x00\x02', 'v', '\xac\xedid', 'v', 'other', 'v');

  await deleteWithUndo(['\x00\x02', '\xac\xedid']);

  expect(await server.run('KEYS', '*')).toEqual(['other']);
});

test('undo restores values and remaining TTLs', async () => {
  await server.run('SET', 'a', '\xff', 'EX', 600);
  await server.run('RPUSH', 'b', 'x', 'y');

  await (await deleteWithUndo(['a', 'b'])).undo();

  expect(await server.run('GET', 'a')).toBe('\xff');
  expect(await server.run('TTL', 'a')).toBeGreaterThan(500);
  expect(await server.run('LRANGE', 'b', 0, -1)).toEqual(['x', 'y']);
  expect(await server.run('TTL', 'b')).toBe(-1);
});

test('undo holds a write that arrives just before UNLINK', async () => {
  await server.run('RPUSH', 'k', 'a');
  const link = await startBusyLink(
    server,
    () => server.run('RPUSH', 'k', 'late'),
    'UNLINK',
  );
  const { session } = await openTestSession(link);
  const { dumps } = await applyWrite(session, deleteKeys, toKeys('k'), {
    shouldDump: true,
  });

  await applyWrite(session, restoreKeys, dumps);

  expect(await server.run('LRANGE', 'k', 0, -1)).toEqual(['a', 'late']);
});

test('a key whose DUMP is refused is not deleted', async () => {
  await server.run('SET', 'k', 'v');
  const credentials = await server.createUser('~* +@all -dump');

  const { error } = await deleteWithUndo(['k'], credentials);

  expect(error).toMatchObject({ code: 'connection.denied' });
  expect(await server.run('EXISTS', 'k')).toBe(1);
});

test('undo skips a newer key and restores the rest', async () => {
  await server.run('MSET', 'a', 'old', 'b', 'old');
  const deletion = await deleteWithUndo(['a', 'b']);
  await server.run('SET', 'a', 'newer');

  expect(await deletion.undo()).toMatchObject({
    restoredKeys: ['b'],
    skippedCount: 1,
  });
  expect(await server.run('MGET', 'a', 'b')).toEqual(['newer', 'old']);
});

test('a selection of 1,200 keys is deleted in 3 round trips', async () => {
  await server.seedKeys(1200, (index) => ['SET', `k${index}`, 'v']);

  const { recorder, dumps } = await deleteWithUndo(createNames(1200));

  expect(await server.run('DBSIZE')).toBe(0);
  expect(dumps).toHaveLength(1200);
  expect(recorder.roundTripCount).toBe(3);
});

test('a forbidden key does not stop the others', async () => {
  await server.run('MSET', 'app:1', 'v', 'secret', 'v');
  const credentials = await server.createUser('~app:* +@all');

  expect(await deleteWithUndo(['secret', 'app:1'], credentials)).toMatchObject({
    removedKeys: ['app:1'],
    error: { code: 'connection.denied' },
  });
});

test('a drop before the reply is reported as an unknown outcome', async () => {
  const { session, recorder } = await openTestSession(server);
  recorder.holdReplies();

  const deletion = applyWrite(session, deleteKeys, toKeys('k'), {
    shouldDump: true,
  });
  await waitUntil(() => recorder.commandNames.includes('UNLINK'));
  recorder.dropSockets();

  expect((await deletion).error).toMatchObject({
    code: 'connection.outcomeUnknown',
  });
});
