import { randomBytes } from 'node:crypto';
import { startLinkProxy } from '../../../dev/server/startLinkProxy';
import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  findUncheckedFallback,
  runCheckAndSet,
} from '../../../src/lib/keys/checkAndSet';
import { deleteKeys } from '../../../src/lib/keys/deleteKeys';
import { measureKeys } from '../../../src/lib/keys/keyDump';
import { planUndo } from '../../../src/lib/keys/planUndo';
import {
  createElementEdit,
  toEditTarget,
} from '../../../src/lib/values/elementEdits';
import { HASH } from '../../../src/lib/values/hash';
import { COUNT_COMMAND_NAMES } from '../../../src/lib/values/rows/Row';
import { SET } from '../../../src/lib/values/set';
import { SORTED_SET } from '../../../src/lib/values/sortedSet';
import { STREAM } from '../../../src/lib/values/stream';
import { dropReply } from '../../support/dropReply';
import { exhaustMemory, limitMemory } from '../../support/limitMemory';
import { openCollection } from '../../support/openCollection';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { setUpServer } from '../../support/setUpServer';
import { startBusyLink } from '../../support/startBusyLink';
import { setUpCleanup } from '../../support/transport/setUpCleanup';

const server = setUpServer();
const stopAfterTest = setUpCleanup();
const MB = 1024 * 1024;
const createNoise = (byteCount) => randomBytes(byteCount).toString('latin1');
const isKeyMissing = async () => (await server.run('EXISTS', 'k')) === 0;

async function openDeletion(names, { link = server, ...credentials } = {}) {
  const { session, recorder } = await openTestSession(link, credentials);
  const changes = recordChanges(session);
  const keys = names.map(asBytes);
  const copySizes =
    (await measureKeys(session.main, keys, 0)) ??
    keys.map((key) => ({ key, byteCount: 100 }));
  recorder.reset();
  const runDeletion = (confirmOlderCopy = async () => false) =>
    changes.write(deleteKeys, keys, { copySizes, confirmOlderCopy });
  return { ...changes, session, recorder, runDeletion };
}

async function deleteWithUndo(names, options = {}) {
  const deletion = await openDeletion(names, options);
  const { result, change } = await deletion.runDeletion();
  return { ...deletion, ...result, change };
}

describe('a deletion', () => {
  test('addresses the exact bytes of binary names', async () => {
    await server.run('MSET', '\x00\x02', 'v', '\xac\xedid', 'v', 'other', 'v');

    await deleteWithUndo(['\x00\x02', '\xac\xedid']);

    expect(await server.run('KEYS', '*')).toEqual(['other']);
  });

  test('of 1,200 keys takes 2 round trips for each 500', async () => {
    const names = Array.from({ length: 1200 }, (_, index) => `k${index}`);
    await server.seedKeys(1200, (index) => ['SET', names[index], 'v']);

    const { recorder } = await deleteWithUndo(names);

    expect(await server.run('DBSIZE')).toBe(0);
    expect(recorder.roundTripCount).toBe(6);
  });

  test('reports a key that has expired as already gone', async () => {
    expect((await deleteWithUndo(['k'])).counts).toMatchObject({
      applied: 0,
      skipped: 1,
    });
  });

  test('keeps a key whose DUMP is refused', async () => {
    await server.run('SET', 'k', 'v');
    const credentials = await server.createUser('~* +@all -dump');

    const { error } = await deleteWithUndo(['k'], credentials);

    expect(error).toMatchObject({ code: 'connection.denied' });
    expect(await server.run('EXISTS', 'k')).toBe(1);
  });

  test('is partly applied if one key is forbidden', async () => {
    await server.run('MSET', 'app:1', 'v', 'secret', 'v');
    const credentials = await server.createUser('~app:* +@all');

    const { change } = await deleteWithUndo(['secret', 'app:1'], credentials);

    expect(change.status).toBe('partial');
    expect(await server.run('KEYS', '*')).toEqual(['secret']);
  });

  test('keeps a key whose copy is cut off in transit', async () => {
    await server.run('SET', 'k', createNoise(200_000));
    const link = stopAfterTest(await startLinkProxy(server));
    const { runDeletion } = await openDeletion(['k'], { link });
    link.cutAfter('reply', 100_000);

    const { result } = await runDeletion();

    expect(result.counts).toMatchObject({ failed: 1, unknown: 0 });
    expect(await server.run('EXISTS', 'k')).toBe(1);
  });

  test('keeps a key whose copy exceeds the output buffer limit', async () => {
    await server.run('SET', 'k', createNoise(900_000));
    const { runDeletion, session } = await openDeletion(['k']);
    const setLimit = (limit) =>
      server.run('CONFIG', 'SET', 'client-output-buffer-limit', limit);
    await setLimit('normal 256kb 0 0');

    await runDeletion();

    await setLimit('normal 0 0 0');
    expect(await server.run('EXISTS', 'k')).toBe(1);
    expect(session.state.status).toBe('connected');
  });

  test('whose reply is lost can be undone once a read has settled it', async () => {
    await server.run('SET', 'k', 'v');
    const deletion = await openDeletion(['k']);
    const { recorder, runDeletion } = deletion;
    const outcome = await dropReply(
      recorder,
      'UNLINK',
      runDeletion,
      isKeyMissing,
    );

    const settledChange = await deletion.waitUntilSettled();
    await deletion.revert();

    expect(outcome.change.status).toBe('unknown');
    expect(settledChange.status).toBe('applied');
    expect(await server.run('GET', 'k')).toBe('v');
  });

  test('whose reply is lost is not called unapplied if the key was created again', async () => {
    await server.run('SET', 'k', 'old');
    const { recorder, runDeletion, session } = await openDeletion(['k']);
    const { change } = await dropReply(recorder, 'UNLINK', runDeletion, () =>
      server.run('SET', 'k', 'newer', 'NX'),
    );
    await session.connect();

    expect(await change.verify(session.main)).toBeUndefined();
  });

  test.each(['-watch', '-multi'])('works for a user with %s', async (rule) => {
    await server.run('SET', 'k', 'v');
    const credentials = await server.createUser(`~* +@all ${rule}`);

    const { change } = await deleteWithUndo(['k'], credentials);

    expect(change).toMatchObject({ status: 'applied', revert: {} });
  });
});

describe('a key that keeps changing', () => {
  async function openBusyDeletion() {
    await server.run('SET', 'k', 0);
    const link = await startBusyLink(server, () => server.run('INCR', 'k'));
    return openDeletion(['k'], { link });
  }

  test('stays unless the user accepts an older copy', async () => {
    const { runDeletion } = await openBusyDeletion();

    const { change } = await runDeletion(async () => false);

    expect(change.status).toBe('notApplied');
    expect(await server.run('EXISTS', 'k')).toBe(1);
  });

  test('is restored with its last value', async () => {
    const { runDeletion, revert } = await openBusyDeletion();
    await runDeletion(async () => true);

    await revert();

    expect(await server.run('GET', 'k')).toBe('4');
  });
});

describe('Undo', () => {
  test('restores values and remaining TTLs', async () => {
    await server.run('SET', 'a', '\xff', 'EX', 600);
    await server.run('RPUSH', 'b', 'x', 'y');

    await (await deleteWithUndo(['a', 'b'])).revert();

    expect(await server.run('GET', 'a')).toBe('\xff');
    expect(await server.run('TTL', 'a')).toBeGreaterThan(500);
    expect(await server.run('LRANGE', 'b', 0, -1)).toEqual(['x', 'y']);
    expect(await server.run('TTL', 'b')).toBe(-1);
  });

  test.each([
    [false, 'newer'],
    [true, 'old'],
  ])(
    'asks about a newer key, and after the answer %s it is %s',
    async (answer, expectedValue) => {
      await server.run('MSET', 'a', 'old', 'b', 'old');
      const { revert, questions } = await deleteWithUndo(['a', 'b']);
      await server.run('SET', 'a', 'newer');

      await revert(answer);

      expect(questions).toMatchObject([{ conflict: { existingKeys: ['a'] } }]);
      expect(await server.run('MGET', 'a', 'b')).toEqual([
        expectedValue,
        'old',
      ]);
    },
  );

  test('shows both versions of a string that was created again', async () => {
    await server.run('SET', 'k', 'old');
    const { revert, questions, change } = await deleteWithUndo(['k']);
    await server.run('SET', 'k', 'newer');

    await revert();

    expect([change.before, questions[0].conflict.current]).toEqual([
      'old',
      'newer',
    ]);
  });

  test('keeps the copy for a retry when the server is out of memory', async () => {
    await server.run('SET', 'k', 'v');
    const { revert } = await deleteWithUndo(['k']);
    await exhaustMemory(server);
    const refusal = await revert();
    await server.run('CONFIG', 'SET', 'maxmemory', 0);

    await revert();

    expect(refusal.error).toMatchObject({ code: 'connection.outOfMemory' });
    expect(await server.run('GET', 'k')).toBe('v');
  });

  test('asks before it evicts keys', async () => {
    await server.run('SETRANGE', 'k', 3 * MB, 'x');
    const { revert, questions, recorder } = await deleteWithUndo(['k']);
    await server.run('FLUSHALL', 'SYNC');
    await limitMemory(server, 'allkeys-lru', MB);

    await revert(false);

    expect(questions).toMatchObject([{ shortage: { status: 'evicts' } }]);
    expect(recorder.commandNames).not.toContain('RESTORE');
  });

  test('whose reply is lost is not called applied if a newer key had the name', async () => {
    await server.run('RPUSH', 'k', 'old');
    const { revert, recorder, session } = await deleteWithUndo(['k']);
    await server.run('RPUSH', 'k', 'newer');
    const { change } = await dropReply(recorder, 'RESTORE', revert, async () =>
      recorder.commandNames.includes('RESTORE'),
    );
    await session.connect();

    expect(await change.verify?.(session.main)).toBeUndefined();
  });

  test('whose reply is lost is unknown until a read settles it', async () => {
    await server.run('SET', 'k', 'v');
    const { revert, recorder, log, waitUntilSettled } = await deleteWithUndo([
      'k',
    ]);

    const { change } = await dropReply(recorder, 'RESTORE', revert, () =>
      server.run('EXISTS', 'k'),
    );
    await waitUntilSettled();

    expect(change.status).toBe('unknown');
    expect(log.list()).toMatchObject([
      { status: 'applied' },
      { isReverted: true },
    ]);
  });
});

describe('over maxmemory', () => {
  test('a key is deleted as its plan says', async () => {
    await server.run('SET', 'k', 'v');
    const { session, write } = await openDeletion(['k']);
    await exhaustMemory(server);
    const keys = [asBytes('k')];

    const { sizes } = await planUndo(session, keys);
    await write(deleteKeys, keys, { copySizes: sizes });

    expect(await isKeyMissing()).toBe(true);
  });

  test.each([
    { collection: HASH, seed: ['HSET', 'k', 'a', 'v'] },
    { collection: SET, seed: ['SADD', 'k', 'a'] },
    { collection: SORTED_SET, seed: ['ZADD', 'k', 1, 'a'] },
    { collection: STREAM, seed: ['XADD', 'k', '1-1', 'f', 'v'] },
  ])(
    'an element of a $collection.type is removed, without a transaction if need be',
    async ({ collection, seed }) => {
      await server.run(...seed);
      const { session, source, page } = await openCollection(
        server,
        collection,
      );
      const { write } = recordChanges(session);
      const edit = createElementEdit(collection, toEditTarget(source), {
        before: page.elements[0],
      });
      await exhaustMemory(server);

      const { error } = await write(runCheckAndSet, edit);
      await write(
        runCheckAndSet,
        edit,
        findUncheckedFallback(error)?.isolation,
      );

      expect(await server.run(COUNT_COMMAND_NAMES[collection.type], 'k')).toBe(
        0,
      );
    },
  );
});
