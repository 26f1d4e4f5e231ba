import { analyzeKeyspace } from '../../../src/lib/analysis/analyzeKeyspace';
import { getUnsentCount } from '../../../src/lib/bulk/JobReport';
import { runCommandBatch } from '../../../src/lib/bulk/runCommandBatch';
import { runKeyJob } from '../../../src/lib/bulk/runKeyJob';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { EMPTY_CATALOG } from '../../../src/lib/cli/commandCatalog';
import { MATCH_ALL } from '../../../src/lib/scan/pattern';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import {
  setUpCluster,
  setUpDisposableCluster,
  startMigration,
} from '../../support/setUpCluster';
import { countPattern, createTtlAction, DELETE, listNames } from './support';

type Cluster = ReturnType<typeof setUpCluster>;

const NAMES = listNames('tmp:', 1200);

const seedNames = (cluster: Cluster, names: readonly string[]) =>
  cluster.runAll(names.map((name) => ['SET', name, 'x']));

async function listKeys(cluster: Cluster) {
  const replies = cluster.primaries.map(({ client }) =>
    client.run('KEYS', '*'),
  );
  return (await Promise.all(replies)).flat();
}

describe('on a healthy cluster', () => {
  const cluster = setUpCluster();

  test('deletes exactly the matches of all primaries', async () => {
    await seedNames(cluster, [...NAMES, 'keep']);
    const { session } = await openTestSession(cluster);

    const { keys } = await countPattern(session, 'tmp:*');
    const { counts } = await applyWrite(session, runKeyJob, DELETE, keys);

    expect(counts).toMatchObject({ succeeded: 1200, missing: 0, failed: 0 });
    expect(await listKeys(cluster)).toEqual(['keep']);
  });

  test('a batch names the node that answered a command without a key', async () => {
    const { session } = await openTestSession(cluster);
    const lines = [{ lineNumber: 1, line: 'DBSIZE', args: ['DBSIZE'] }];

    const { results } = await runCommandBatch(session, lines, {
      catalog: EMPTY_CATALOG,
      knownSecrets: [],
    });

    const { host, port } = session.main.listPrimaries()[0].endpoint;
    expect(results[0].node).toBe(`${host}:${port}`);
  });

  test('sends a batch to every primary at once', async () => {
    await seedNames(cluster, NAMES);
    const { session, recorder } = await openTestSession(cluster);
    const { keys } = await countPattern(session, 'tmp:*');
    recorder.reset();

    await applyWrite(session, runKeyJob, DELETE, keys);

    expect(recorder.roundTripCount).toBe(1);
  });

  test('keys of one slot share an UNLINK', async () => {
    const keys = ['{a}1', '{a}2', '{b}1'].map(asBytes);
    await seedNames(cluster, keys);
    const { session, recorder } = await openTestSession(cluster);

    await applyWrite(session, runKeyJob, DELETE, keys);

    expect(
      recorder.commands.filter(([name]) => name === 'UNLINK').sort(),
    ).toEqual([
      ['UNLINK', '{a}1', '{a}2'],
      ['UNLINK', '{b}1'],
    ]);
  });

  test('sets TTLs on all primaries', async () => {
    await seedNames(cluster, NAMES);
    const { session } = await openTestSession(cluster);

    await applyWrite(session, runKeyJob, createTtlAction(7200), NAMES);

    const ttls = await Promise.all(
      NAMES.map((name) => cluster.getOwner(name).client.run('TTL', name)),
    );
    expect(Math.min(...ttls)).toBeGreaterThan(7000);
  });

  test('analysis totals equal the sums over all primaries', async () => {
    await seedNames(cluster, NAMES);
    const sizes = await Promise.all(
      NAMES.map((name) =>
        cluster.getOwner(name).client.run('MEMORY', 'USAGE', name),
      ),
    );
    const { session } = await openTestSession(cluster);

    const report = await analyzeKeyspace(session.jobs, {
      pattern: MATCH_ALL,
      separators: [],
    });

    expect(report.total).toEqual({
      keyCount: 1200,
      byteCount: sizes.reduce((a, b) => a + b),
    });
  });
});

describe('on a changing cluster', () => {
  const cluster = setUpDisposableCluster();

  async function openWithoutThirdPrimary() {
    await seedNames(cluster, NAMES);
    const { session } = await openTestSession(cluster);
    const node = cluster.primaries[2];
    await node.kill();
    return {
      session,
      address: `${node.host}:${node.port}`,
      reachableCount: NAMES.filter((name) => cluster.getOwner(name) !== node)
        .length,
    };
  }

  test('a count names an unreachable primary', async () => {
    const { session, address, reachableCount } =
      await openWithoutThirdPrimary();

    const count = await countPattern(session, 'tmp:*');

    expect(count.unreachableNodes).toEqual([address]);
    expect(count.keys).toHaveLength(reachableCount);
  });

  test('a deletion names an unreachable primary and finishes on the others', async () => {
    const { session, address, reachableCount } =
      await openWithoutThirdPrimary();

    const report = await applyWrite(session, runKeyJob, DELETE, NAMES);

    expect(report.status).toBe('failed');
    expect(report.unreachableNodes).toEqual([address]);
    expect(report.counts.succeeded).toBe(reachableCount);
    expect(getUnsentCount(report)).toBe(NAMES.length - reachableCount);
  });

  test('an analysis names an unreachable primary', async () => {
    const { session, address, reachableCount } =
      await openWithoutThirdPrimary();

    const report = await analyzeKeyspace(session.jobs, {
      pattern: MATCH_ALL,
      separators: [],
    });

    expect(report.coverage.unreachableNodes).toEqual([address]);
    expect(report.total.keyCount).toBe(reachableCount);
  });

  test('deletes the keys of a slot that is half migrated', async () => {
    const keys = ['{a}1', '{a}2'].map(asBytes);
    await seedNames(cluster, keys);
    const { session } = await openTestSession(cluster);
    const migration = await startMigration(cluster, '{a}1');
    await migration.moveKey();

    const { counts } = await applyWrite(session, runKeyJob, DELETE, keys);

    expect(counts).toMatchObject({ succeeded: 2, missing: 0, failed: 0 });
    expect(await listKeys(cluster)).toEqual([]);
  });
});
