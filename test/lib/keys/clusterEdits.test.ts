import { asBytes } from '../../../src/lib/bytes/byteString';
import { runCheckAndSet } from '../../../src/lib/keys/checkAndSet';
import { duplicateKey, renameKey } from '../../../src/lib/keys/transferKey';
import {
  checkUndoAvailability,
  deleteKeys,
  restoreKeys,
} from '../../../src/lib/keys/undoableDelete';
import type { Command } from '../../../src/lib/resp/encodeCommands';
import { HASH } from '../../../src/lib/values/hash';
import { applyWrite } from '../../support/applyWrite';
import { openCollection } from '../../support/openCollection';
import { openTestSession } from '../../support/openTestSession';
import {
  findKeyOn,
  setUpCluster,
  setUpDisposableCluster,
  startMigration,
} from '../../support/setUpCluster';

describe('across slots', () => {
  const cluster = setUpCluster();
  const run = (...command: Command) =>
    cluster.getOwner(String(command[1])).client.run(...command);

  async function arrangeTransfer() {
    const source = asBytes(findKeyOn(cluster, 1));
    const target = asBytes(findKeyOn(cluster, 2));
    await run('SET', source, 'value', 'EX', 600);
    const { session } = await openTestSession(cluster);
    const transfer = { source, target, shouldOverwrite: false };
    const copyForRename = async (shouldOverwrite = false) => {
      const result = await applyWrite(session, renameKey, {
        ...transfer,
        shouldOverwrite,
      });
      const removeSource = () =>
        applyWrite(session, runCheckAndSet, result.sourceRemoval);
      return { status: result.status, removeSource };
    };
    return { ...transfer, transfer, session, copyForRename };
  }

  test('a rename keeps the value and the TTL', async () => {
    const { source, target, copyForRename } = await arrangeTransfer();

    await (await copyForRename()).removeSource();

    expect(await run('EXISTS', source)).toBe(0);
    expect(await run('GET', target)).toBe('value');
    expect(await run('TTL', target)).toBeGreaterThan(500);
  });

  test('a rename changes nothing if the target exists', async () => {
    const { source, target, copyForRename } = await arrangeTransfer();
    await run('SET', target, 'other');

    expect((await copyForRename()).status).toBe('targetExists');
    expect(await run('GET', source)).toBe('value');
    expect(await run('GET', target)).toBe('other');
  });

  test('a rename overwrites the target on request', async () => {
    const { target, copyForRename } = await arrangeTransfer();
    await run('SET', target, 'other');

    await copyForRename(true);

    expect(await run('GET', target)).toBe('value');
  });

  test.each(
    [['APPEND', '!'], ['EXPIRE', 900], ['EXPIRE', 300], ['PERSIST']].map(
      ([name, ...args]) => ({ name, args }),
    ),
  )(
    'a rename keeps a source that got $name $args after the copy',
    async ({ name, args }) => {
      const { source, copyForRename } = await arrangeTransfer();
      const { removeSource } = await copyForRename();
      await run(name, source, ...args);

      await expect(removeSource()).rejects.toMatchObject({
        code: 'keyDetail.sourceChanged',
      });
      expect(await run('EXISTS', source)).toBe(1);
    },
  );

  test('a duplicate keeps the source key', async () => {
    const { source, target, session, transfer } = await arrangeTransfer();

    expect(await applyWrite(session, duplicateKey, transfer)).toEqual({
      status: 'written',
    });
    expect(await run('GET', source)).toBe('value');
    expect(await run('GET', target)).toBe('value');
  });

  test('undo restores each key on its own node', async () => {
    const keys = [0, 1, 2].map((index) => asBytes(findKeyOn(cluster, index)));
    await cluster.runAll(keys.map((key) => ['SET', key, key]));
    const { session } = await openTestSession(cluster);
    const availability = await checkUndoAvailability(session.main, keys);
    const { dumps } = await applyWrite(session, deleteKeys, keys, {
      shouldDump: true,
    });

    const { restoredKeys } = await applyWrite(session, restoreKeys, dumps);

    expect(availability).toBe('available');
    expect(restoredKeys).toEqual(keys);
    expect(await Promise.all(keys.map((key) => run('GET', key)))).toEqual(keys);
  });
});

describe('during a slot migration', () => {
  const cluster = setUpDisposableCluster();

  async function openMigratedHash() {
    const key = findKeyOn(cluster, 0);
    await cluster.runAll([['HSET', key, 'f', 'old']]);
    const hash = await openCollection(cluster, HASH, key);
    const migration = await startMigration(cluster, key);
    await migration.moveKey();
    const readField = async () => {
      await migration.finish();
      return migration.target.client.run('HGET', key, 'f');
    };
    return { hash, readField };
  }

  test('an edit reaches the importing node', async () => {
    const { hash, readField } = await openMigratedHash();

    await hash.update('f', { field: 'f', value: 'new' });

    expect(await readField()).toBe('new');
  });

  test('a key deletion can be undone', async () => {
    const { hash, readField } = await openMigratedHash();
    const { session, source } = hash;
    const { key } = source;
    const { dumps } = await applyWrite(session, deleteKeys, [key], {
      shouldDump: true,
    });

    const { restoredKeys } = await applyWrite(session, restoreKeys, dumps);

    expect(restoredKeys).toEqual([key]);
    expect(await readField()).toBe('old');
  });

  test('a removal can be undone', async () => {
    const { hash, readField } = await openMigratedHash();

    await (await hash.remove('f')).runUndo();

    expect(await readField()).toBe('old');
  });
});
