import { deleteBackedUpKeys } from '../../../src/lib/transfer/deleteBackedUpKeys';
import { waitUntil } from '../../../dev/waitUntil';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import {
  ALL_TYPES,
  exportAll,
  listFailures,
  seedLargeList,
} from './transferActions';

const source = setUpServer();

describe.each(['~* +@all', '~* +@all -@scripting'])(
  'deleting after a backup, with the ACL %s',
  (aclRules) => {
    async function backUp() {
      await seedLargeList(source);
      await source.runAll(ALL_TYPES);
      const opened = await openTestSession(
        source,
        await source.createUser(aclRules),
      );
      const backup = await exportAll(opened.session);
      const deleteKeys = () =>
        applyWrite(opened.session, deleteBackedUpKeys, backup, 7, {});
      return { ...opened, deleteKeys };
    }

    test('deletes the unchanged keys and names the others', async () => {
      const { deleteKeys } = await backUp();
      await source.runAll([
        ['HSET', 'k:hash', 'a', 9],
        ['LSET', 'large', 1500, 'changed'],
        ['DEL', 'k:set'],
      ]);

      const report = await deleteKeys();

      expect(report.counts).toMatchObject({
        succeeded: 4,
        missing: 1,
        failed: 2,
      });
      expect(listFailures(report).sort()).toEqual([
        ['k:hash', 'transfer.changedSinceBackup'],
        ['large', 'transfer.changedSinceBackup'],
      ]);
      expect((await source.run('KEYS', '*')).sort()).toEqual([
        'k:hash',
        'large',
      ]);
    });

    test.each([
      ['an entry is acknowledged', ['XACK', 'k:stream', 'workers', '1-1']],
      [
        'an entry is claimed',
        ['XCLAIM', 'k:stream', 'workers', 'w2', 0, '1-1'],
      ],
      ['its last ID advances', ['XSETID', 'k:stream', '9-9']],
    ])('keeps a stream after %s', async (_change, command) => {
      const { deleteKeys } = await backUp();
      await source.run(...command);

      const report = await deleteKeys();

      expect(listFailures(report)).toEqual([
        ['k:stream', 'transfer.changedSinceBackup'],
      ]);
      expect(await source.run('KEYS', '*')).toEqual(['k:stream']);
    });

    test('keeps a key that changes just after its comparison', async () => {
      const { deleteKeys, recorder } = await backUp();
      await source.run('CONFIG', 'RESETSTAT');
      recorder.holdReplies('SMEMBERS');
      const report = deleteKeys();
      await waitUntil(
        async () =>
          /smembers/.test(await source.run('INFO', 'commandstats')) &&
          recorder.commandNames.includes('XINFO'),
      );
      await source.run('ZADD', 'k:zset', 2, 'late');
      recorder.releaseReplies();

      expect(listFailures(await report)).toEqual([
        ['k:zset', 'transfer.changedSinceBackup'],
      ]);
      expect(await source.run('KEYS', '*')).toEqual(['k:zset']);
    });
  },
);
