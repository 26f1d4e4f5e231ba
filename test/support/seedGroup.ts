import type { AdminClient } from '../../dev/server/AdminClient';

/** Adds the entries `1-0` to `<count>-0` to `k`, and the group `g`, whose consumer `c1` got the first `pendingCount` an hour ago. */
export function seedGroup(
  server: AdminClient,
  count: number,
  pendingCount = count,
) {
  const script = `
    redis.call('XGROUP', 'CREATE', KEYS[1], 'g', ARGV[2], 'MKSTREAM')
    for i = 1, tonumber(ARGV[1]) do
      redis.call('XADD', KEYS[1], i .. '-0', 'order', 'order-' .. i)
    end
    for i = 1, tonumber(ARGV[2]) do
      redis.call('XCLAIM', KEYS[1], 'g', 'c1', 0, i .. '-0', 'IDLE', 3600000, 'RETRYCOUNT', 1, 'FORCE', 'JUSTID')
    end`;
  return server.run('EVAL', script, 1, 'k', count, pendingCount);
}

/** The pending entries of `g`, as `<id> <consumer> <delivery count>`. */
export async function listPending(server: AdminClient): Promise<string[]> {
  const rows = await server.run('XPENDING', 'k', 'g', '-', '+', 10_000);
  return (rows as string[][]).map((row) => `${row[0]} ${row[1]} ${row[3]}`);
}
