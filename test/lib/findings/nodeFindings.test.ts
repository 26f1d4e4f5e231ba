import {
  canHoldLoading,
  listRefusalConfig,
  startRefusal,
} from '../../../dev/server/refusals';
import { findServerBinary } from '../../../dev/server/startServer';
import { needsAttention } from '../../../src/lib/findings/Finding';
import { startTestNode, watchServer } from '../../support/watchServer';
import {
  fillKeys,
  hasRates,
  runFailingCommands,
  setMemoryUse,
} from './nodeActions';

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
  await runFailingCommands(node, 100, 'NOSUCHCOMMAND');
  const { monitor, pollUntil } = await watchServer(node);

  await pollUntil(hasRates);

  expect(await node.readText('INFO')).toMatch(/evicted_keys:[1-9]/);
  expect(monitor.status.findings.filter(needsAttention)).toEqual([]);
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
