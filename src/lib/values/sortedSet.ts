import { asBytes } from '../bytes/byteString';
import { runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { expectOptionalBytes, type RespReply } from '../resp/reply';
import type { Collection } from './Collection';
import {
  createElementChangedError,
  createElementExistsError,
  createElementMissingError,
} from './elementErrors';
import {
  createPageFetcher,
  fetchWholeMember,
  getMemberBytes,
  type Member,
  toMember,
} from './rowPages';
import { toScoreNumber } from './sortedSetScore';

export interface ScoredMember extends Member {
  /** As the server spells it. */
  score: string;
}

function parseMember(
  { id }: Member,
  scoreReply: RespReply | undefined,
): ScoredMember | undefined {
  const score = expectOptionalBytes(scoreReply);
  return score === null ? undefined : { id, score };
}

function checkUnchanged(
  expected: ScoredMember,
  scoreReply: RespReply | undefined,
): void {
  const current = parseMember(expected, scoreReply);
  if (!current) throw createElementMissingError();
  if (toScoreNumber(current.score) !== toScoreNumber(expected.score)) {
    throw createElementChangedError(current);
  }
}

export const SORTED_SET: Collection<ScoredMember> = {
  type: 'zset',
  isRemovedByValue: true,
  listContents: ({ id }) => [id],
  describeElement: (member) => ({
    name: getMemberBytes(member),
    value: asBytes(member.score),
  }),
  createElement: ({ value, score }) => ({ id: value, score }),
  fetchPage: createPageFetcher('zset', (row, request) => ({
    ...toMember(row, request),
    score: row.values[0] ?? '',
  })),
  async fetchById({ executor, key }, id) {
    const reply = await runCommand(executor.forKey(key), ['ZSCORE', key, id]);
    return parseMember({ id }, reply);
  },
  fetchWhole: async (source, member) => ({
    id: await fetchWholeMember(source, member),
    score: member.score,
  }),

  planChange: ({ key }, { before, after }) => ({
    reads: [before, after].flatMap((member) =>
      member ? [['ZSCORE', key, member.id]] : [],
    ),
    planWrites(replies) {
      if (before) checkUnchanged(before, replies[0]);
      const isKept = before?.id === after?.id;
      const existing = after && !isKept && parseMember(after, replies.at(-1));
      if (existing) {
        throw createElementExistsError('member', before ? undefined : existing);
      }
      const writes: Command[] = [];
      if (after) writes.push(['ZADD', key, after.score, after.id]);
      // Last, because removing the only member would delete the key and its TTL.
      if (before && !isKept) writes.push(['ZREM', key, before.id]);
      return writes;
    },
  }),
};
