import { waitUntil } from '../../../dev/waitUntil';
import { encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { fetchCommandCatalog } from '../../../src/lib/cli/commandCatalog';
import type { Endpoint } from '../../../src/lib/connection/Connector';
import { MAX_CALL_COUNT } from '../../../src/lib/record/CallCollector';
import {
  filterCalls,
  rankCalls,
  searchCalls,
} from '../../../src/lib/record/rankCalls';
import { recordCalls } from '../../../src/lib/record/recordCalls';
import { AdminClient } from '../../../dev/server/AdminClient';
import type { ConnectionSeed } from '../../../dev/AppSeed';
import { limitMemory } from '../../support/limitMemory';
import { openTestSession } from '../../support/openTestSession';
import { setUpCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';
import { startStallingRelay } from './startStallingRelay';

const MB = 1024 ** 2;
const server = setUpServer();

const listClients = async (client: AdminClient = server) =>
  String(await client.run('CLIENT', 'LIST'));
const isMonitored = async (client?: AdminClient) =>
  /flags=\w*O/.test(await listClients(client));
const readInfoNumber = async (name: string) =>
  Number(
    new RegExp(`${name}:(\\d+)`).exec(String(await server.run('INFO')))?.[1],
  );

// The rate of an earlier test's traffic would count against the next recording.
beforeEach(() => server.run('CONFIG', 'RESETSTAT'));

interface Setup {
  endpoint?: Endpoint;
  connection?: Partial<ConnectionSeed>;
  durationMs?: number;
  keyName?: string;
}

async function startRecording({
  endpoint = server,
  connection,
  durationMs = 30_000,
  keyName,
}: Setup = {}) {
  const { session, recorder } = await openTestSession(endpoint, connection);
  const controller = new AbortController();
  let callCount = 0;
  const recording = recordCalls(session, {
    endpoint: { host: endpoint.host, port: endpoint.port },
    durationMs,
    key: keyName ? { dbIndex: 0, name: encodeUtf8(keyName) } : undefined,
    catalog: await fetchCommandCatalog(session),
    signal: controller.signal,
    onProgress: (progress) => (callCount = progress.callCount),
  });
  const stopAfter = async (expectedCount: number) => {
    await waitUntil(() => callCount >= expectedCount);
    controller.abort();
    return recording;
  };
  return { session, recorder, recording, stopAfter };
}

/** Records `commands`, which the client `worker` sends. */
async function recordCommands(
  commands: (string | number)[][],
  setup?: Setup,
  expectedCount = commands.length,
) {
  await server.run('CLIENT', 'SETNAME', 'worker');
  const { stopAfter } = await startRecording(setup);
  await waitUntil(() => isMonitored());
  await server.runAll(commands);
  return (await stopAfter(expectedCount)).calls;
}

describe('a recording', () => {
  const COMMANDS = [
    ['GET', 'hot'],
    ['GET', 'hot'],
    ['MSET', 'hot', 'a', 'cold', 'b'],
  ];

  test.each([
    [
      'keys',
      [
        ['hot', 3, 1],
        ['cold', 1, 1],
      ],
    ],
    [
      'commands',
      [
        ['GET', 2, 0],
        ['MSET', 1, 1],
      ],
    ],
    ['clients', [['worker', 3, 1]]],
  ] as const)(
    'ranks %s by calls, with their writes',
    async (dimension, expectedRanks) => {
      const calls = await recordCommands(COMMANDS);

      const ranks = rankCalls(calls, dimension);

      expect(
        ranks.map((rank) => [rank.value, rank.callCount, rank.writeCount]),
      ).toEqual(expectedRanks);
    },
  );

  test('is narrowed by a rank and by text', async () => {
    const calls = await recordCommands(COMMANDS);
    const [hotKey] = rankCalls(calls, 'keys');

    expect(
      searchCalls(filterCalls(calls, hotKey), ' mset WORKER'),
    ).toMatchObject([{ commandLine: 'MSET hot a cold b' }]);
  });

  test('keeps the bytes of a key', async () => {
    const key = 'a "b" \\ \xff\n';

    expect(await recordCommands([['GET', key]])).toMatchObject([
      { keys: [key] },
    ]);
  });

  test('masks the connection’s own secret', async () => {
    const connection = await server.createUser('~* +@all');

    const calls = await recordCommands([['SET', 'url', connection.password]], {
      connection,
    });

    expect(calls).toMatchObject([{ commandLine: 'SET url ••••••' }]);
  });

  test('for one key names the client whose script writes it', async () => {
    const commands = [
      ['SET', 'other', 'flag'],
      ['GET', 'other'],
      ['EVAL', "return redis.call('SET', 'flag', 1)", 0],
    ];

    const calls = await recordCommands(commands, { keyName: 'flag' }, 2);

    expect(calls).toMatchObject([
      { commandLine: 'SET flag 1', clientName: 'worker', isWrite: true },
    ]);
  });

  test('leaves out the calls of the app', async () => {
    const { session, stopAfter } = await startRecording();
    await waitUntil(() => isMonitored());

    await session.main.forNode(server).runBatch([['GET', 'own']]);

    expect((await stopAfter(1)).calls).toEqual([]);
  });

  test('ends by itself on a read-only connection, and closes its sockets', async () => {
    const { recording, recorder } = await startRecording({
      durationMs: 200,
      connection: { isReadOnly: true },
    });

    expect(await recording).toMatchObject({
      outcome: 'finished',
      durationMs: 200,
    });
    await waitUntil(() => recorder.openSocketCount === 1);
  });

  test('that is stopped leaves no monitor on the server', async () => {
    const { stopAfter } = await startRecording();
    await waitUntil(() => isMonitored());

    expect(await stopAfter(0)).toMatchObject({ outcome: 'stopped' });
    await waitUntil(async () => !(await listClients()).includes('-record'));
  });

  test('ends at the limit of calls', async () => {
    const { recording } = await startRecording();
    await waitUntil(() => isMonitored());

    for (let count = 0; count <= MAX_CALL_COUNT; count += 1000) {
      await server.seedKeys(1000, () => ['GET', 'a']);
    }

    const { outcome, calls } = await recording;
    expect([outcome, calls.length]).toEqual(['full', MAX_CALL_COUNT]);
  });

  test('that ends at the limit states the time in which the server ran its calls', async () => {
    const { recording } = await startRecording();
    await waitUntil(() => isMonitored());

    await server.seedKeys(MAX_CALL_COUNT, () => ['GET', 'a']);

    const { durationMs, calls } = await recording;
    expect(durationMs).toBe(calls.at(-1).atMs - calls[0].atMs);
  });
});

describe('a recording does not start', () => {
  test('on a server that is near its limit', async () => {
    await limitMemory(server, 'allkeys-lru', MB);

    const { recording, recorder } = await startRecording();

    await expect(recording).rejects.toMatchObject({
      code: 'record.noHeadroom',
    });
    expect(recorder.commandNames).not.toContain('MONITOR');
    await waitUntil(() => recorder.openSocketCount === 1);
  });

  test('if the traffic would fill the free memory', async () => {
    await limitMemory(server, 'allkeys-lru', 32 * MB);
    await waitUntil(async () => {
      await server.run('SET', 'page', 'x'.repeat(256 * 1024));
      return (await readInfoNumber('instantaneous_input_kbps')) > 2048;
    });

    const { recording } = await startRecording();

    await expect(recording).rejects.toMatchObject({
      code: 'record.noHeadroom',
    });
  });

  test.each([
    ['MONITOR', '~* +@all -monitor'],
    ['INFO', '~* +@all -info'],
    ['CLIENT KILL', '~* +@all -client +client|info +client|list'],
  ])('and names %s if an ACL denies it', async (command, rules) => {
    const connection = await server.createUser(rules);

    const { recording } = await startRecording({ connection });

    await expect(recording).rejects.toMatchObject({
      info: { code: 'record.denied', params: { command } },
    });
  });
});

describe('on a link that stalls', () => {
  const FREE_BYTE_COUNT = 48 * MB;
  const VALUE = 'x'.repeat(128 * 1024);
  let relay: Awaited<ReturnType<typeof startStallingRelay>>;
  beforeEach(async () => {
    relay = await startStallingRelay(server);
  });
  afterEach(() => relay.stop());

  test.each([
    ['monitor', 'overflow'],
    ['replies', 'stalled'],
  ] as const)(
    'in its %s, the recording is killed and evicts nothing',
    async (scope, outcome) => {
      await server.seedKeys(1000, (index) => ['SET', `key:${index}`, 'value']);
      await limitMemory(server, 'allkeys-lru', FREE_BYTE_COUNT);
      const { recording } = await startRecording({ endpoint: relay });
      await waitUntil(() => isMonitored());

      relay.stall(scope);
      await waitUntil(async () => {
        await server.run('SET', 'page', VALUE);
        return !(await isMonitored());
      });
      relay.resume();

      expect(await recording).toMatchObject({ outcome });
      expect(await readInfoNumber('evicted_keys')).toBe(0);
    },
  );

  test('in both directions, the server ends the recording by itself', async () => {
    const { recording } = await startRecording({
      endpoint: relay,
      durationMs: 2000,
    });
    await waitUntil(
      async () =>
        (await isMonitored()) && /flags=b.*cmd=wait/.test(await listClients()),
    );

    relay.stall('link');

    await waitUntil(async () => !(await isMonitored()));
    expect(await listClients()).toContain('-main');
    relay.resume();
    await recording;
  });
});

describe('in a cluster', () => {
  const cluster = setUpCluster();

  test('a recording holds the calls of its node', async () => {
    const owner = cluster.getOwner('hot');
    const { session } = await openTestSession(cluster);
    const controller = new AbortController();
    const recording = recordCalls(session, {
      endpoint: session.main.locateKey(encodeUtf8('hot')),
      durationMs: 30_000,
      catalog: await fetchCommandCatalog(session),
      signal: controller.signal,
      key: { dbIndex: 0, name: encodeUtf8('hot') },
      onProgress: ({ callCount }) => callCount > 0 && controller.abort(),
    });
    await waitUntil(() => isMonitored(owner.client));

    await owner.client.run('SET', 'hot', 1);

    expect((await recording).calls).toMatchObject([
      { commandLine: 'SET hot 1' },
    ]);
  });
});
