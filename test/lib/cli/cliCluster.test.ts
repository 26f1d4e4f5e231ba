import { fetchNodeChoices } from '../../../src/lib/cluster/fetchNodeChoices';
import { describeOutcome, openTestCli } from '../../support/openTestCli';
import {
  findKeyOn,
  setUpCluster,
  setUpDisposableCluster,
  startMigration,
} from '../../support/setUpCluster';

describe('in a stable cluster', () => {
  const cluster = setUpCluster({ hasReplicas: true });

  test('sends each command straight to the node of its key', async () => {
    const { recorder, runBatch } = await openTestCli(cluster);

    const outcomes = await runBatch(
      [2, 0, 1].map((index) => `SET ${findKeyOn(cluster, index)} v`),
    );

    expect(outcomes.map(({ endpoint }) => endpoint?.port)).toEqual(
      [2, 0, 1].map((index) => cluster.primaries[index].port),
    );
    expect(recorder.commandNames).toEqual(['SET', 'SET', 'SET']);
  });

  test('runs a command without a key on the chosen node only', async () => {
    await cluster.runAll(
      [0, 1, 2].map((index) => ['SET', findKeyOn(cluster, index), 'v']),
    );
    const { runBatch } = await openTestCli(cluster);

    await runBatch(['FLUSHDB'], { keylessEndpoint: cluster.primaries[1] });

    const sizes = cluster.primaries.map(({ client }) => client.run('DBSIZE'));
    expect(await Promise.all(sizes)).toEqual([1, 0, 1]);
  });

  test('runs a transaction on the node of its first key', async () => {
    const key = findKeyOn(cluster, 2);
    const { runBatch } = await openTestCli(cluster);

    const outcomes = await runBatch(
      ['MULTI', `INCR ${key}`, `INCR ${key}`, 'EXEC'],
      {
        keylessEndpoint: cluster.primaries[0],
      },
    );

    expect(describeOutcome(outcomes[3])).toBe('1) (integer) 1\n2) (integer) 2');
  });

  test('runs nothing of a transaction whose keys are on two nodes', async () => {
    const [first, second] = [findKeyOn(cluster, 1), findKeyOn(cluster, 2)];
    const { runLines } = await openTestCli(cluster);

    const texts = await runLines(
      'MULTI',
      `INCR ${first}`,
      `INCR ${second}`,
      'EXEC',
    );

    expect(texts[3]).toContain('EXECABORT');
    expect(await runLines(`GET ${first}`, `GET ${second}`)).toEqual([
      '(nil)',
      '(nil)',
    ]);
  });

  test('offers the primaries and then the replicas as nodes', async () => {
    const { session } = await openTestCli(cluster);

    const roles = (await fetchNodeChoices(session.main)).map(
      ({ role }) => role,
    );

    expect(roles.join(' ')).toBe(
      'primary primary primary replica replica replica',
    );
  });
});

describe('in a changing cluster', () => {
  const cluster = setUpDisposableCluster();

  test('follows ASK while a slot migrates, and MOVED afterwards', async () => {
    const key = findKeyOn(cluster, 0);
    await cluster.runAll([['SET', key, 1]]);
    const { runBatch } = await openTestCli(cluster);
    const migration = await startMigration(cluster, key);
    await migration.moveKey();

    const during = await runBatch([`INCR ${key}`]);
    await migration.finish();
    const after = await runBatch([`INCR ${key}`]);

    const endpoint = { port: migration.target.port };
    expect([...during, ...after]).toMatchObject([
      { reply: 2, endpoint },
      { reply: 3, endpoint },
    ]);
  });

  test('names the node that cannot be reached', async () => {
    const { runBatch } = await openTestCli(cluster);
    const { port, kill } = cluster.primaries[2];
    await kill();

    const outcomes = await runBatch([`SET ${findKeyOn(cluster, 2)} v`]);

    expect(outcomes).toMatchObject([
      { kind: 'failure', mayHaveRun: false, endpoint: { port } },
    ]);
  });
});
