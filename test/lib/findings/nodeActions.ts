import { listNodeHistory } from '../../../src/lib/server/metricHistory';
import { findInterval } from '../../../src/lib/server/rates';

const FILL_SCRIPT = `
  for i = 1, ARGV[2] do redis.call('SET', ARGV[1] .. i, string.rep('x', 1000)) end`;

export const fillKeys = ({ client }, prefix, count) =>
  client.run('EVAL', FILL_SCRIPT, 0, prefix, count);

export async function setMemoryUse(node, usedFraction) {
  const [, used] = /used_memory:(\d+)/.exec(await node.readText('INFO'));
  const limit = Math.round(Number(used) / usedFraction);
  await node.client.run('CONFIG', 'SET', 'maxmemory', limit);
}

export const runFailingCommands = ({ client }, count, ...command) =>
  Promise.allSettled(
    Array.from({ length: count }, () => client.run(...command)),
  );

export const hasRates = ({ samples, reading }) =>
  findInterval(listNodeHistory(samples, reading.nodes[0].address));
