import { hasErrorCode } from '../errors';
import type { CommandRunner } from '../resp/CommandRunner';
import { getField, parseInfoReplies } from '../server/parseInfo';

/** The ways in which a server can rank its keys without MONITOR. */
export type RankingMethod = 'hotKeys' | 'frequencies';

/** A method that an ACL denies is listed, so that its attempt names the command. */
export async function fetchRankingMethods(
  node: CommandRunner,
): Promise<RankingMethod[]> {
  const [hotKeys, info] = await node.runBatch([
    ['HOTKEYS', 'GET'],
    ['INFO', 'memory'],
  ]);
  const policy = getField(parseInfoReplies(info), 'maxmemory_policy') ?? '';
  const methods: RankingMethod[] = [];
  if (!hasErrorCode(hotKeys, 'connection.unsupported')) methods.push('hotKeys');
  if (policy.endsWith('-lfu')) methods.push('frequencies');
  return methods;
}
