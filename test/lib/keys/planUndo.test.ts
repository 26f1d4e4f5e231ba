import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  MAX_UNDO_BYTE_COUNT,
  MAX_UNDO_KEY_COUNT,
  planUndo,
} from '../../../src/lib/keys/planUndo';
import { exhaustMemory, limitMemory } from '../../support/limitMemory';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const MB = 1024 * 1024;
const readCommandStats = () => server.run('INFO', 'commandstats');

async function planFor(names, credentials = {}, acceptedByteCount = undefined) {
  const { session } = await openTestSession(server, credentials);
  return planUndo(session, names.map(asBytes), acceptedByteCount);
}

describe('planUndo', () => {
  test('allows a small key and changes nothing', async () => {
    await server.run('SET', 'k', 'v');

    expect(await planFor(['k'])).toMatchObject({
      status: 'available',
      needsConsent: false,
    });
    expect(await server.run('DBSIZE')).toBe(1);
  });

  test.each(['', '-multi', '-exec', '-discard'])(
    'never executes RESTORE for a user with +@all %s',
    async (rule) => {
      await server.run('SET', 'k', 'v');
      const credentials = await server.createUser(`~* +@all ${rule}`.trim());
      await server.run('CONFIG', 'RESETSTAT');

      await planFor(['k'], credentials);

      expect(await readCommandStats()).not.toContain('cmdstat_restore');
    },
  );

  test('finds a large key without dumping it', async () => {
    await server.run('SETRANGE', 'k', MAX_UNDO_BYTE_COUNT, 'x');
    await server.run('CONFIG', 'RESETSTAT');

    expect((await planFor(['k'])).status).toBe('tooLarge');
    expect(await readCommandStats()).not.toContain('cmdstat_dump');
  });

  test('finds one large field that sampling misses', async () => {
    await server.seedKeys(5000, (index) => ['HSET', 'k', index, 'v']);
    await server.run('HSET', 'k', 'large', 'x'.repeat(MAX_UNDO_BYTE_COUNT));

    expect((await planFor(['k'])).status).toBe('tooLarge');
  });

  test('adds up the sizes of a selection', async () => {
    await server.run('SETRANGE', 'a', MAX_UNDO_BYTE_COUNT / 2, 'x');
    await server.run('SETRANGE', 'b', MAX_UNDO_BYTE_COUNT / 2, 'x');

    expect((await planFor(['a', 'b'])).status).toBe('tooLarge');
  });

  test('refuses too many keys', async () => {
    const names = Array.from({ length: MAX_UNDO_KEY_COUNT + 1 }, String);

    expect((await planFor(names)).status).toBe('tooMany');
  });

  test.each([
    [undefined, true],
    [2 * MB, false],
  ])(
    'a copy of 2 MB with %s bytes accepted needs consent: %s',
    async (acceptedByteCount, needsConsent) => {
      await server.run('SETRANGE', 'k', 2 * MB, 'x');

      expect(await planFor(['k'], {}, acceptedByteCount)).toMatchObject({
        needsConsent,
      });
    },
  );

  test.each([
    ['~* +@all -dump', 'denied'],
    ['~* +@all -@dangerous', 'denied'],
    ['~* +@all -memory', 'sizeUnknown'],
    ['~* +@all -multi', 'denied'],
    ['~* +@all -exec', 'denied'],
    ['~* +@all -discard', 'denied'],
    ['~app:* +@all', 'available'],
    ['~app:1 +@all', 'available'],
  ])('for a user with %s is %s', async (rules, expectedStatus) => {
    await server.run('SET', 'app:1', 'v');
    const credentials = await server.createUser(rules);

    expect((await planFor(['app:1'], credentials)).status).toBe(expectedStatus);
  });

  test('takes no copy that would evict keys', async () => {
    await server.run('SETRANGE', 'k', 3 * MB, 'x');
    await limitMemory(server, 'allkeys-lru', 2 * MB);

    expect((await planFor(['k'])).status).toBe('noHeadroom');
  });

  test('promises no immediate Undo over maxmemory', async () => {
    await server.run('SET', 'k', 'v');
    await exhaustMemory(server);

    expect((await planFor(['k'])).status).toMatch(/^(serverFull|outOfMemory)$/);
  });

  test('ends during a write pause, and leaves the main socket free', async () => {
    await server.run('SET', 'k', 'v');
    const { session } = await openTestSession(server);
    const key = asBytes('k');
    await server.run('CLIENT', 'PAUSE', 45_000, 'WRITE');

    const plan = await planUndo(session, [key]);
    const replies = await session.main.forKey(key).runBatch([['GET', key]]);

    await server.run('CLIENT', 'UNPAUSE');
    expect(plan.status).toBe('unconfirmed');
    expect(replies).toEqual(['v']);
  });
});
