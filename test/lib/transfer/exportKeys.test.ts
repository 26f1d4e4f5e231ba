import { asBytes } from '../../../src/lib/bytes/byteString';
import { exportKeys } from '../../../src/lib/transfer/exportKeys';
import { setUpServer } from '../../support/setUpServer';
import {
  ALL_TYPES,
  createFile,
  exportAll,
  importFile,
  listFailures,
  openSession,
  previewFile,
  readDatabase,
  seedAndExport,
  seedLargeList,
} from './transferActions';

const source = setUpServer();
const target = setUpServer();

describe('export', () => {
  test.each([
    ['names', { keys: ['a', 'b'].map(asBytes) }, 0.5],
    ['a pattern', { pattern: asBytes('*') }, 0.75],
  ])(
    'advances the progress of %s with each read',
    async (_name, selection, expectedFraction) => {
      const value = 'x'.repeat(300_000);
      await source.run('MSET', 'a', value, 'b', value);
      const onProgress = jest.fn();

      await exportKeys(
        await openSession(source),
        selection,
        await createFile(),
        {
          ask: async () => true,
          onProgress,
        },
      );

      expect(onProgress).toHaveBeenCalledWith({
        keyCount: 1,
        fraction: expectedFraction,
      });
      expect(onProgress).toHaveBeenLastCalledWith({ keyCount: 2, fraction: 1 });
    },
  );

  test('writes text as text, and other bytes as base64', async () => {
    const file = await seedAndExport(source, [
      ['HSET', 'user', 'n\xc3\xa9', '\xff'],
    ]);
    const [, line] = (await file.read(0, file.byteCount)).split('\n');
    expect(line).toBe(
      '{"key":"user","type":"hash","value":[["n\xc3\xa9",{"base64":"/w=="}]]}',
    );
  });

  test.each(['~* +@all', '~* +@all -watch'])(
    'names a key that changes between its parts, with the ACL %s',
    async (aclRules) => {
      await seedLargeList(source);
      const session = await openSession(source, aclRules);
      const writes = [];

      const { file, report } = await exportAll(session, {
        onProgress: () =>
          writes.push(source.run('LSET', 'large', 0, writes.length)),
      });

      await Promise.all(writes);
      expect(listFailures(report)).toEqual([['large', 'transfer.keyChanged']]);
      const preview = await previewFile(await openSession(target), file);
      expect(listFailures(preview)).toEqual([
        ['large', 'transfer.incompleteKey'],
      ]);
    },
  );

  test('names a key that the user may not read', async () => {
    await source.runAll(ALL_TYPES);
    const { report } = await exportAll(
      await openSession(source, '~* +@all -smembers'),
    );
    expect(report.keyCount).toBe(5);
    expect(listFailures(report)).toEqual([['k:set', 'connection.denied']]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'reads an element over 1 MB only if the answer is yes: %s',
    async (answer, keyCount) => {
      await source.run('RPUSH', 'blobs', 'small', 'x'.repeat(3_000_000));
      const ask = jest.fn(async () => answer);
      const { report } = await exportAll(await openSession(source), { ask });
      expect(ask.mock.calls).toMatchObject([
        [{ kind: 'largeRead', key: 'blobs' }],
      ]);
      expect(report).toMatchObject({ keyCount, failureCount: 1 - keyCount });
    },
  );

  test('works without scripts and MEMORY USAGE', async () => {
    await source.runAll(ALL_TYPES);
    const session = await openSession(source, '~* +@all -@scripting -memory');
    await importFile(
      await openSession(target),
      (await exportAll(session)).file,
    );
    expect(await readDatabase(target)).toEqual(await readDatabase(source));
  });
});
