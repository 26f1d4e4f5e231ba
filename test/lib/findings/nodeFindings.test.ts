import { rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { AdminClient } from '../../../dev/server/AdminClient';
import {
  canHoldLoading,
  listRefusalConfig,
  startRefusal,
} from '../../../dev/server/refusals';
import { findServerBinary } from '../../../dev/server/startServer';
import { needsAttention } from '../../../src/lib/findings/Finding';
import { listNodeHistory } from '../../../src/lib/server/metricHistory';
import { findInterval } from '../../../src/lib/server/rates';
import {
  listFindingsWith,
  startTestNode,
  watchServer,
} from '../../support/watchServer';

const FILL_SCRIPT = `
  for i = 1, ARGV[2] do redis.call('SET', ARGV[1] .. i, string.rep('x', 1000)) end`;
const SLOW_SCRIPT = 'for i = 1, 15000000 do end';

const fillKeys = ({ client }, prefix, count) =>
  client.run('EVAL', FILL_SCRIPT, 0, prefix, count);

async function setMemoryUse(node, usedFraction) {
  const [, used] = /used_memory:(\d+)/.exec(await node.readText('INFO'));
  const limit = Math.round(Number(used) / usedFraction);
  await node.client.run('CONFIG', 'SET', 'maxmemory', limit);
}

const runFailing = ({ client }, count, ...command) =>
  Promise.allSettled(
    Array.from({ length: count }, () => client.run(...command)),
  );

const hasRates = ({ samples, reading }) =>
  findInterval(listNodeHistory(samples, reading.nodes[0].address));

test('a healthy server has no finding that needs attention', async () => {
  const node = await startTestNode('maxmemory 100mb');
  const { monitor, pollUntil } = await watchServer(node);

  await pollUntil(hasRates, () => fillKeys(node, 'k', 100));

  expect(monitor.status.findings.filter(needsAttention)).toEqual([]);
});

test('evictions and errors before the first reading are no finding', async () => {
  const node = await startTestNode('maxmemory-policy allkeys-lru');
  await fillKeys(node, 'k', 2000);
  await setMemoryUse(node, 1.2);
  await node.client.run('CONFIG', 'SET', 'maxmemory', 0);
  await runFailing(node, 100, 'NOSUCHCOMMAND');
  const { monitor, pollUntil } = await watchServer(node);

  await pollUntil(hasRates);

  expect(await node.readText('INFO')).toMatch(/evicted_keys:[1-9]/);
  expect(monitor.status.findings.filter(needsAttention)).toEqual([]);
});

describe('memory', () => {
  test.each([
    ['noeviction', 'The policy is noeviction, so writes fail'],
    ['allkeys-lru', 'The policy is allkeys-lru, so any key can be evicted'],
    ['volatile-lru', 'but no key has a TTL, so writes fail'],
  ])('near the limit under %s says what will happen', async (policy, text) => {
    const node = await startTestNode(`maxmemory-policy ${policy}`);
    await fillKeys(node, 'k', 10_000);
    await setMemoryUse(node, 0.94);
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^Memory is almost full$/);

    expect(finding.evidence).toContain(text);
    expect(finding.link.target).toBe('Analysis');
  });

  test('evictions are a rate', async () => {
    const node = await startTestNode('maxmemory-policy allkeys-lru');
    await fillKeys(node, 'k', 5000);
    await setMemoryUse(node, 0.95);
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(
      /^Evicting [\d,]+ keys a second$/,
      () => fillKeys(node, `k${Date.now()}:`, 200),
    );

    expect(finding.severity).toBe('critical');
  });

  test('writes that the limit refuses are a rate', async () => {
    const node = await startTestNode();
    const { monitor, waitForFinding } = await watchServer(node);
    await setMemoryUse(node, 1.5);

    const finding = await waitForFinding(/^Refusing .* writes a second$/, () =>
      runFailing(node, 5, 'SET', 'k', 'v'),
    );

    expect(finding.evidence).toContain('OOM');
    expect(monitor.status.findings[0].title).toBe('Out of memory');
  });

  test('fragmentation is reported with its size', async () => {
    const node = await startTestNode();
    await fillKeys(node, 'k', 120_000);
    await node.client.run(
      'EVAL',
      "for i = 1, 120000 do if i % 4 > 0 then redis.call('DEL', 'k' .. i) end end",
      0,
    );
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/ MB lost to fragmentation$/);

    expect(finding.link.target).toMatchObject({ tab: 'config' });
  });
});

describe('persistence', () => {
  test('a failed snapshot is critical', async () => {
    const node = await startTestNode();
    const { waitForFinding } = await watchServer(node);
    await rm(node.directory, { recursive: true });

    await node.client.run('BGSAVE');

    expect(await waitForFinding(/^The last save failed$/)).toMatchObject({
      severity: 'critical',
    });
  });

  test('a failed rewrite of the append-only file is reported', async () => {
    const node = await startTestNode('appendonly yes');
    const { waitForFinding } = await watchServer(node);
    await rm(node.directory, { recursive: true });

    await runFailing(node, 1, 'BGREWRITEAOF');

    expect(await waitForFinding(/append-only rewrite failed$/)).toBeDefined();
  });

  test('a failed write to the append-only file is critical', async () => {
    const { monitor } = await watchServer(
      await startTestNode('appendonly yes'),
    );

    const findings = listFindingsWith(monitor.status, {
      aof_last_write_status: 'err',
    });

    expect(findings[0]).toMatchObject({
      severity: 'critical',
      title: 'The append-only file can’t be written',
    });
  });

  test.each(['aof_last_write_status', 'aof_last_bgrewrite_status'])(
    'an error in %s is no finding once the append-only file is off',
    async (fieldName) => {
      const { monitor } = await watchServer(await startTestNode());

      const findings = listFindingsWith(monitor.status, { [fieldName]: 'err' });

      expect(findings.filter(needsAttention)).toEqual([]);
    },
  );

  test('snapshots that have stopped are stale after two days', async () => {
    const node = await startTestNode();
    await node.client.runAll([['SAVE'], ['MSET', 'a', 1, 'b', 2]]);
    const { monitor } = await watchServer(node);

    const findings = listFindingsWith(monitor.status, {
      server_time_usec: String((Date.now() + 48 * 3_600_000) * 1000),
      uptime_in_seconds: String(72 * 3600),
    });

    expect(findings).toMatchObject([
      {
        title: 'Not saved for 2d',
        evidence: expect.stringContaining('lose 2 changes'),
      },
    ]);
  });

  test('a server that has never saved is not stale', async () => {
    const node = await startTestNode();
    await node.client.run('SET', 'a', 1);
    const { monitor } = await watchServer(node);
    const { info } = monitor.status.reading.nodes[0];
    const startSeconds = Number(
      info.get('persistence').get('rdb_last_save_time'),
    );

    const findings = listFindingsWith(monitor.status, {
      server_time_usec: String((startSeconds + 48 * 3600) * 1e6),
      uptime_in_seconds: String(48 * 3600),
    });

    expect(findings).toEqual([]);
  });

  test('a snapshot that runs for an hour is stuck', async () => {
    const { monitor } = await watchServer(await startTestNode());

    const findings = listFindingsWith(monitor.status, {
      rdb_current_bgsave_time_sec: '3600',
    });

    expect(findings[0].title).toBe('A save isn’t finishing');
  });
});

describe('clients', () => {
  test('clients near maxclients are reported', async () => {
    const node = await startTestNode('maxclients 2');
    await node.client.run('PING');
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^Almost out of connections$/);

    expect(finding.evidence).toMatch(/^2 of 2 allowed clients/);
  });

  test('rejected connections are a rate', async () => {
    const node = await startTestNode('maxclients 1');
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^Rejecting .* a second$/, () =>
      runFailing(node, 1, 'PING'),
    );

    expect(finding.severity).toBe('critical');
  });

  test('a client that does not read its replies is reported', async () => {
    const node = await startTestNode();
    await node.client.run(
      'RPUSH',
      'list',
      ...Array(1000).fill('x'.repeat(1000)),
    );
    const { waitForFinding } = await watchServer(node);
    const socket = connect(node.port, node.host).on('error', () => {});

    socket.write('LRANGE list 0 -1\r\n'.repeat(40));

    const finding = await waitForFinding(/^A client holds .* MB of buffers$/);
    socket.destroy();
    expect(finding.link.target).toEqual({ tab: 'clients' });
  });
});

describe('commands', () => {
  test('a slow command is named with its calls and its client', async () => {
    const node = await startTestNode('slowlog-log-slower-than 10000');
    await node.client.run('CLIENT', 'SETNAME', 'reports-cron');
    await node.client.seedKeys(4, () => ['EVAL', SLOW_SCRIPT, 0]);
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^EVAL is slow$/);

    expect(finding.evidence).toMatch(
      /^4 calls over 10 ms in the last minute, .* Sent by reports-cron\.$/,
    );
  });

  test('slow calls stop being a finding after a minute', async () => {
    const node = await startTestNode('slowlog-log-slower-than 10000');
    await node.client.seedKeys(3, () => ['EVAL', SLOW_SCRIPT, 0]);
    const { monitor } = await watchServer(node);

    const findings = listFindingsWith(monitor.status, {
      server_time_usec: String((Date.now() + 62_000) * 1000),
    });

    expect(findings.filter(needsAttention)).toEqual([]);
  });

  test('errors are a rate, with the most frequent one named', async () => {
    const node = await startTestNode();
    await node.client.run('SET', 'k', 'v');
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/ errors a second$/, () =>
      runFailing(node, 5, 'LLEN', 'k'),
    );

    expect(finding.evidence).toBe('100% of them start with WRONGTYPE.');
  });

  test('a denied command is named with its user', async () => {
    const node = await startTestNode();
    const { username, password } = await node.client.createUser(
      '+get',
      'worker',
    );
    const client = new AdminClient(node);
    await client.run('AUTH', username, password);
    await runFailing({ client }, 2, 'FLUSHALL');
    client.close();
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^worker is denied FLUSHALL$/);

    expect(finding.evidence).toMatch(/^The server refused it 2 times/);
    expect(finding.link.target).toEqual({ tab: 'access' });
  });

  test('the denials of the app’s own probes are neither repeated nor a finding', async () => {
    const node = await startTestNode();
    const user = await node.client.createUser('~* +@all -@admin');
    const { monitor, recorder, pollUntil } = await watchServer(node, user);
    recorder.reset();

    await pollUntil(hasRates);

    expect(new Set(recorder.commandNames)).toEqual(new Set(['INFO']));
    expect(monitor.status.findings.filter(needsAttention)).toEqual([]);
  });
});

describe('lifecycle', () => {
  (findServerBinary().includes('valkey') ? test : test.skip)(
    'a write pause is reported',
    async () => {
      const node = await startTestNode();
      const { waitForFinding } = await watchServer(node);

      await node.client.run('CLIENT', 'PAUSE', 100_000, 'WRITE');

      const finding = await waitForFinding(/^Writes are paused$/);
      expect(finding.evidence).toMatch(/for up to 1m \d+s more/);
    },
  );

  test('a recent start is only a notice', async () => {
    const { monitor } = await watchServer(await startTestNode());

    expect(monitor.status.findings).toMatchObject([
      {
        severity: 'notice',
        title: expect.stringMatching(/^Server started \d+s ago$/),
      },
    ]);
  });

  test('a restart between two readings is a warning and an event', async () => {
    const node = await startTestNode();
    const { monitor, waitForFinding } = await watchServer(node);

    await node.restart();

    expect((await waitForFinding(/^Restarted /)).severity).toBe('warning');
    expect(monitor.status.events).toContainEqual(
      expect.objectContaining({ text: 'Restarted' }),
    );
  });

  (canHoldLoading() ? test : test.skip)(
    'a server that loads its data is reported',
    async () => {
      const node = await startTestNode(...listRefusalConfig());
      const { waitForFinding } = await watchServer(node);
      const server = Object.assign(node.client, {
        host: node.host,
        port: node.port,
      });

      const recover = await startRefusal(server, 'LOADING');

      const finding = await waitForFinding(/^Loading its data$/);
      await recover();
      expect(finding.severity).toBe('critical');
    },
  );
});

test('the start and the end of a finding are events', async () => {
  const node = await startTestNode();
  await fillKeys(node, 'k', 5000);
  const { monitor, pollUntil, waitForFinding } = await watchServer(node);
  await pollUntil(
    ({ reading, watchedSinceMs }) => reading.atMs - watchedSinceMs > 1500,
  );

  await setMemoryUse(node, 0.94);
  await waitForFinding(/^Memory is almost full$/);
  await node.client.run('CONFIG', 'SET', 'maxmemory', 0);
  await pollUntil(({ events }) => events.length > 1);

  expect(monitor.status.events.map(({ text }) => text)).toEqual([
    'Ended: Memory is almost full',
    'Memory is almost full',
  ]);
});
