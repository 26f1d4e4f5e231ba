import { rm } from 'node:fs/promises';
import { needsAttention } from '../../../src/lib/findings/Finding';
import {
  listFindingsWith,
  startTestNode,
  watchServer,
} from '../../support/watchServer';
import { runFailingCommands } from './nodeActions';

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

    await runFailingCommands(node, 1, 'BGREWRITEAOF');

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
