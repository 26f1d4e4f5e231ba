import { analyzeKeyspace } from '../../../src/lib/analysis/analyzeKeyspace';
import { KeyMetadataReader } from '../../../src/lib/scan/KeyMetadataReader';
import { MATCH_ALL } from '../../../src/lib/scan/pattern';
import { openTestSession } from '../../support/openTestSession';
import {
  findKeyOn,
  setUpDisposableCluster,
  startMigration,
} from '../../support/setUpCluster';
import { collectScan } from './collectScan';

const cluster = setUpDisposableCluster();
const NAMES = Array.from({ length: 900 }, (_, index) => `k:${index}`).sort();
const seedKeys = () => cluster.runAll(NAMES.map((name) => ['SET', name, 'x']));

test('lists every key of every primary once', async () => {
  await seedKeys();
  const { session } = await openTestSession(cluster);

  const { names, result } = await collectScan(session);

  expect(names.sort()).toEqual(NAMES);
  expect(result.totalKeyCount).toBe(NAMES.length);
  expect(result.isInexact).toBeUndefined();
});

test('names an unreachable primary and lists the keys of the others', async () => {
  await seedKeys();
  const { session } = await openTestSession(cluster);
  const stoppedNode = cluster.primaries[2];
  await stoppedNode.kill();

  const { names, result } = await collectScan(session);

  expect(result.unreachableNodes).toEqual([
    `${stoppedNode.host}:${stoppedNode.port}`,
  ]);
  expect(names.sort()).toEqual(
    NAMES.filter((name) => cluster.getOwner(name) !== stoppedNode),
  );
});

test('follows a key that moves after SCAN listed it', async () => {
  const key = findKeyOn(cluster, 0);
  await cluster.runAll([['SET', key, 'value']]);
  const migration = await startMigration(cluster, key);
  const { session } = await openTestSession(cluster);
  const sourceNode = session.jobs.forNode(session.jobs.locateKey(key));
  await migration.moveKey();

  const keys = await new KeyMetadataReader(session.jobs).read(
    [key],
    sourceNode,
  );

  expect(keys).toMatchObject([{ key, type: 'string' }]);
});

test('is inexact while a slot migrates', async () => {
  await startMigration(cluster, findKeyOn(cluster, 0));
  const { session } = await openTestSession(cluster);

  expect((await collectScan(session)).result.isInexact).toBe(true);
});

test('is inexact if a whole migration falls within it', async () => {
  const key = findKeyOn(cluster, 0);
  await cluster.runAll([['SET', key, 'value']]);
  const { session } = await openTestSession(cluster);
  const migrateOnce = jest.fn().mockImplementationOnce(async () => {
    const migration = await startMigration(cluster, key);
    await migration.moveKey();
    await migration.finish();
  });

  const { result } = await collectScan(session, { onBatch: migrateOnce });

  expect(result.isInexact).toBe(true);
});

test('a sample takes from each primary in proportion', async () => {
  const keyCounts = { a: 6000, b: 3000, c: 1000 };
  for (const [tag, count] of Object.entries(keyCounts)) {
    await cluster
      .getOwner(tag)
      .client.seedKeys(count, (index) => ['SET', `{${tag}}:${index}`, 'x']);
  }
  const { session } = await openTestSession(cluster);

  const { patterns } = await analyzeKeyspace(session.jobs, {
    pattern: MATCH_ALL,
    separators: [],
    keyLimit: 1000,
  });

  expect(patterns.largest).toMatchObject([
    { glob: '{a}:*', keyCount: 600 },
    { glob: '{b}:*', keyCount: 300 },
    { glob: '{c}:*', keyCount: 100 },
  ]);
});
