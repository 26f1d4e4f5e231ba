import { formatInfoValue } from '../../../src/lib/server/infoFields';
import { sumMetrics } from '../../../src/lib/server/metrics';
import { parseInfo } from '../../../src/lib/server/parseInfo';
import { sumMemoryUsage } from '../../../src/lib/server/memoryUsage';

test('totals have no memory limit if one node has none', () => {
  const infos = ['# Memory\nmaxmemory:100', '# Memory\nmaxmemory:0'].map(
    parseInfo,
  );

  expect(sumMetrics(infos).maxMemoryBytes).toBe(0);
});

test('a figure that the server does not report is unknown, not zero', () => {
  expect(sumMetrics([parseInfo('# Stats\n')]).opsPerSecond).toBeUndefined();
});

test('a negative figure, which Dragonfly uses for unknown, is unknown', () => {
  const info = parseInfo('# Stats\ninstantaneous_ops_per_sec:-1');

  expect(sumMetrics([info]).opsPerSecond).toBeUndefined();
});

test('a field is found in any section', () => {
  expect(sumMetrics([parseInfo('used_memory:7')]).usedMemoryBytes).toBe(7);
});

test('the parts of the memory add up to used_memory', () => {
  const info = parseInfo(
    'used_memory:100\nused_memory_startup:5\nmem_clients_normal:10\nmem_clients_slaves:8\nmem_replication_backlog:12',
  );

  expect(sumMemoryUsage([info])).toEqual({
    data: 65,
    replication: 20,
    clients: 10,
    other: 5,
  });
});

test('the parts of the memory are unknown without the figures of the buffers', () => {
  expect(sumMemoryUsage([parseInfo('used_memory:100')])).toBeUndefined();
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
