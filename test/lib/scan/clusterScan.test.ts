import { waitUntil } from '../../../dev/waitUntil';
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
  const { session, recorder } = await openTestSession(cluster);
  recorder.holdReplies('SCAN');
  const scan = collectScan(session, {
    getKeyCommands: (name) => [['GET', name]],
  });
  await waitUntil(async () =>
    (await migration.source.readText('INFO', 'commandstats')).includes(
      'cmdstat_scan',
    ),
  );

  await migration.moveKey();
  recorder.releaseReplies();

  expect((await scan).keys).toEqual([{ key, replies: ['value'] }]);
});
