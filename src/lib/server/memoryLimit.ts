import type { CommandRunner } from '../resp/CommandRunner';
import { sumKeyspaces } from './keyspace';
import {
  getField,
  getNumberField,
  type InfoSections,
  parseInfoReplies,
} from './parseInfo';

/** The memory that counts toward `maxmemory`, which replicas' buffers do not. Undefined without `used_memory`. */
export function getCountedBytes(info: InfoSections): number | undefined {
  const usedBytes = getNumberField(info, 'used_memory');
  const exemptBytes = getNumberField(info, 'mem_not_counted_for_evict') ?? 0;
  return usedBytes === undefined ? undefined : usedBytes - exemptBytes;
}

/** What the server does at `maxmemory`. `lacksTtl` evicts only keys with a TTL, and has none. */
export function getLimitBehavior(info: InfoSections) {
  const policy = getField(info, 'maxmemory_policy');
  if (policy === undefined) return 'unknown';
  if (policy === 'noeviction') return 'refuses';
  if (!policy.startsWith('volatile')) return 'evictsAny';
  const hasNoTtl = sumKeyspaces([info])?.every(
    ({ expiringKeyCount }) => expiringKeyCount === 0,
  );
  return hasNoTtl ? 'lacksTtl' : 'evictsExpiring';
}

/** Has what `getCountedBytes` and `getLimitBehavior` read, and is empty if INFO is refused. */
export async function fetchMemoryInfo(
  node: CommandRunner,
): Promise<InfoSections> {
  const replies = await node.runBatch([
    ['INFO', 'memory'],
    ['INFO', 'keyspace'],
  ]);
  return parseInfoReplies(...replies);
}

export interface LimitExcess {
  countedBytes: number;
  behavior: ReturnType<typeof getLimitBehavior>;
}

/** Returns undefined if `node` would stay within a `maxmemory` of `maxBytes`, or does not say. */
export async function findLimitExcess(
  node: CommandRunner,
  maxBytes: number,
): Promise<LimitExcess | undefined> {
  if (maxBytes === 0) return undefined;
  const info = await fetchMemoryInfo(node);
  const countedBytes = getCountedBytes(info) ?? 0;
  return countedBytes > maxBytes
    ? { countedBytes, behavior: getLimitBehavior(info) }
    : undefined;
}
