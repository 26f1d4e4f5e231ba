import { formatInfoValue } from '../../../src/lib/server/infoFields';
import { sumMetrics } from '../../../src/lib/server/metrics';
import { parseInfo } from '../../../src/lib/server/parseInfo';
import { listWarnings } from '../../../src/lib/server/warnings';

test('the hit rate of several nodes is weighted by their lookups', () => {
  const infos = [
    '# Stats\nkeyspace_hits:90\nkeyspace_misses:0',
    '# Stats\nkeyspace_hits:0\nkeyspace_misses:10',
  ].map(parseInfo);

  expect(sumMetrics(infos).hitRate).toBe(0.9);
});

test('there is no hit rate before the first lookup', () => {
  const info = parseInfo('# Stats\nkeyspace_hits:0\nkeyspace_misses:0');

  expect(sumMetrics([info]).hitRate).toBeUndefined();
});

test('totals have no memory limit if one node has none', () => {
  const infos = ['# Memory\nmaxmemory:100', '# Memory\nmaxmemory:0'].map(
    parseInfo,
  );

  expect(sumMetrics(infos).maxMemoryBytes).toBeUndefined();
});

test('a figure that the server does not report is unknown, not zero', () => {
  expect(sumMetrics([parseInfo('# Stats\n')]).opsPerSecond).toBeUndefined();
});

test.each([
  ['# Stats\nevicted_keys:7', [{ kind: 'evictions', keyCount: 7 }]],
  ['# Persistence\nrdb_last_bgsave_status:err', [{ kind: 'snapshotFailed' }]],
  ['# Persistence\naof_last_write_status:err', [{ kind: 'appendFailed' }]],
  [
    '# Memory\nused_memory:95\nmaxmemory:100',
    [{ kind: 'memoryNearLimit', fraction: 0.95 }],
  ],
  [
    '# Replication\nmaster_host:db\nmaster_port:1\nmaster_link_status:down',
    [{ kind: 'replicaLinkDown', primaryAddress: 'db:1' }],
  ],
  ['# Memory\nused_memory:95\nmaxmemory:0', []],
  ['# Persistence\nrdb_last_bgsave_status:ok', []],
])('INFO %j gives the warnings %j', (text, expectedWarnings) => {
  expect(listWarnings(parseInfo(text))).toEqual(expectedWarnings);
});

test.each([
  ['used_memory_rss', '1048576', '1 MB'],
  ['total_net_input_bytes', '2048', '2 KB'],
  ['client_recent_max_input_buffer', '1572864', '1.5 MB'],
  ['total_commands_processed', '1234567', '1,234,567'],
  ['uptime_in_seconds', '90000', '1d 1h'],
  ['rdb_last_bgsave_time_sec', '-1', '-1'],
  ['used_memory_peak_perc', '98.50%', '98.50%'],
  ['used_memory_peak_time', '1799568000', '1799568000'],
  ['tcp_port', '16379', '16379'],
])('the INFO field %s:%s reads %s', (name, value, expectedText) => {
  expect(formatInfoValue(name, value)).toBe(expectedText);
});
