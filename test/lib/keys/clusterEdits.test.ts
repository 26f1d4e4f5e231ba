import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { deleteKeys } from '../../../src/lib/keys/deleteKeys';
import { planUndo } from '../../../src/lib/keys/planUndo';
import { duplicateKey, renameKey } from '../../../src/lib/keys/transferKey';
import type { Command } from '../../../src/lib/resp/encodeCommands';
import { HASH } from '../../../src/lib/values/hash';
import { applyWrite } from '../../support/applyWrite';
import { dropReply } from '../../support/dropReply';
import { limitMemory } from '../../support/limitMemory';
import { openCollection } from '../../support/openCollection';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import {
  findKeyOn,
  setUpCluster,
  setUpDisposableCluster,
  startMigration,
} from '../../support/setUpCluster';

describe('across slots', () => {
  const cluster = setUpCluster();
  const runOnOwner = (...command: Command) =>
    cluster.getOwner(String(command[1])).client.run(...command);

  async function arrangeTransfer() {
    const source = asBytes(findKeyOn(cluster, 1));
    const target = asBytes(findKeyOn(cluster, 2));
    await runOnOwner('SET', source, 'value', 'EX', 600);
    const { session, recorder } = await openTestSession(cluster);
    const transfer = { source, target, shouldOverwrite: false };
    const changes = recordChanges(session);
    const runRename = (options = {}) =>
      changes.write(renameKey, { ...transfer, ...options });
    return { ...transfer, ...changes, transfer, session, recorder, runRename };
  }

  test('a rename keeps the value and the TTL', async () => {
    const { source, target, runRename } = await arrangeTransfer();

    await runRename();

    expect(await runOnOwner('EXISTS', source)).toBe(0);
    expect(await runOnOwner('GET', target)).toBe('value');
    expect(await runOnOwner('TTL', target)).toBeGreaterThan(500);
  });

  test('a rename can be reverted', async () => {
    const { source, target, runRename, revert } = await arrangeTransfer();
    await runRename();

    await revert();

    expect(await runOnOwner('GET', source)).toBe('value');
    expect(await runOnOwner('EXISTS', target)).toBe(0);
  });

  test('a rename changes nothing if the target exists', async () => {
    const { source, target, runRename } = await arrangeTransfer();
    await runOnOwner('SET', target, 'other');

    expect((await runRename()).result.status).toBe('targetExists');
    expect(await runOnOwner('GET', source)).toBe('value');
    expect(await runOnOwner('GET', target)).toBe('other');
  });

  test('a rename overwrites the target on request', async () => {
    const { target, runRename } = await arrangeTransfer();
    await runOnOwner('SET', target, 'other');

    await runRename({ shouldOverwrite: true });

    expect(await runOnOwner('GET', target)).toBe('value');
  });

  test.each(
    [['APPEND', '!'], ['EXPIRE', 900], ['EXPIRE', 300], ['PERSIST']].map(
      ([name, ...args]) => ({ name, args }),
    ),
  )(
    'a rename keeps a source that got $name $args after the copy',
    async ({ name, args }) => {
      const { source, target, runRename, recorder } = await arrangeTransfer();
      recorder.holdReplies('RESTORE');
      const outcome = runRename();
      await waitUntil(async () => (await runOnOwner('EXISTS', target)) === 1);
      await runOnOwner(name, source, ...args);

      recorder.releaseReplies();

      expect(await outcome).toMatchObject({
        result: { error: { code: 'keyDetail.sourceChanged' } },
        change: { status: 'partial' },
      });
      expect(await runOnOwner('EXISTS', source)).toBe(1);
    },
  );

  test('a rename whose last reply is lost is unknown until a read settles it', async () => {
    const { source, runRename, recorder, waitUntilSettled } =
      await arrangeTransfer();

    const { change } = await dropReply(
      recorder,
      'UNLINK',
      runRename,
      async () => (await runOnOwner('EXISTS', source)) === 0,
    );

    expect(change.status).toBe('unknown');
    expect((await waitUntilSettled()).status).toBe('applied');
  });

  test('a key of 2 MB is read only after the user has accepted its size', async () => {
    const { source, runRename, recorder } = await arrangeTransfer();
    await runOnOwner('SETRANGE', source, 2 * 1024 * 1024, 'x');

    const { result } = await runRename();
    const unaskedCommandNames = recorder.commandNames;
    const { change } = await runRename({ acceptedCost: result.cost });

    expect(unaskedCommandNames).not.toContain('DUMP');
    expect(change.status).toBe('applied');
  });

  test('a copy that would evict keys on the target node is not started', async () => {
    const { source, target, runRename } = await arrangeTransfer();
    await runOnOwner('SETRANGE', source, 400_000, 'x');
    await limitMemory(cluster.getOwner(target).client, 'allkeys-lru', 500_000);

    expect((await runRename()).result).toMatchObject({
      cost: { shortage: { status: 'evicts' } },
    });
  });

  test('a duplicate keeps the source key', async () => {
    const { source, target, session, transfer } = await arrangeTransfer();

    expect(await applyWrite(session, duplicateKey, transfer)).toEqual({
      status: 'written',
    });
    expect(await runOnOwner('GET', source)).toBe('value');
    expect(await runOnOwner('GET', target)).toBe('value');
  });

  test('undo restores each key on its own node', async () => {
    const keys = [0, 1, 2].map((index) => asBytes(findKeyOn(cluster, index)));
    await cluster.runAll(keys.map((key) => ['SET', key, key]));
    const { session } = await openTestSession(cluster);
    const { write, revert } = recordChanges(session);
    const { sizes } = await planUndo(session, keys);
    await write(deleteKeys, keys, { copySizes: sizes });

    const { change } = await revert();

    expect(change.counts.applied).toBe(3);
    expect(
      await Promise.all(keys.map((key) => runOnOwner('GET', key))),
    ).toEqual(keys);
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
    const { write, revert } = recordChanges(session);
    const { sizes } = await planUndo(session, [key]);
    await write(deleteKeys, [key], { copySizes: sizes });

    const { change } = await revert();

    expect(change.counts.applied).toBe(1);
    expect(await readField()).toBe('old');
  });

  test('a removal can be undone', async () => {
    const { hash, readField } = await openMigratedHash();

    await (await hash.remove('f')).runUndo();

    expect(await readField()).toBe('old');
  });
});
