import { asBytes } from '../../../src/lib/bytes/byteString';
import { getSlot } from '../../../src/lib/cluster/getSlot';
import { deleteBackedUpKeys } from '../../../src/lib/transfer/deleteBackedUpKeys';
import { createStagingName } from '../../../src/lib/transfer/write/createStagingName';
import { applyWrite } from '../../support/applyWrite';
import { setUpCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';
import {
  ALL_TYPES,
  exportAll,
  importFile,
  openSession,
  readDatabase,
  seedAndExport,
  seedLargeList,
} from './transferActions';

const source = setUpServer();
const target = setUpServer();

describe('a cluster', () => {
  const cluster = setUpCluster();

  test.each(['a', 'a{b}c', 'a{b', 'a}b', ''])(
    'the staging name of %j is in its slot',
    (key) => {
      expect(getSlot(createStagingName(asBytes(key), true))).toBe(
        getSlot(asBytes(key)),
      );
    },
  );

  test('receives and gives back keys of every type and size', async () => {
    await seedLargeList(source);
    const session = await openSession(cluster);

    await importFile(session, await seedAndExport(source, ALL_TYPES));
    await importFile(
      await openSession(target),
      (await exportAll(session)).file,
    );

    expect(await readDatabase(target)).toEqual(await readDatabase(source));
  });

  test('has its keys replaced on every node', async () => {
    const session = await openSession(cluster);
    await importFile(session, await seedAndExport(source, ALL_TYPES));
    const keys = await source.run('KEYS', '*');
    const file = await seedAndExport(
      source,
      keys.map((key) => ['SET', key, 'new']),
    );

    const { counts } = await importFile(session, file, { shouldReplace: true });

    expect(counts.succeeded).toBe(6);
  });

  test('deletes backed-up keys on every node', async () => {
    await seedLargeList(source);
    const session = await openSession(cluster);
    await importFile(session, await seedAndExport(source, ALL_TYPES));

    const report = await applyWrite(
      session,
      deleteBackedUpKeys,
      await exportAll(session),
      7,
      {},
    );

    expect(report.counts.succeeded).toBe(7);
  });
});
