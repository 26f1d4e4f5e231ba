import { runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { expectNumber } from '../resp/reply';
import type { Collection } from './Collection';
import {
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

export const SET: Collection<Member> = {
  type: 'set',
  isRemovedByValue: true,
  listContents: ({ id }) => [id],
  describeElement: (member) => ({ value: getMemberBytes(member) }),
  createElement: ({ value }) => ({ id: value }),
  fetchPage: createPageFetcher('set', toMember),
  async fetchById({ executor, key }, id) {
    const reply = await runCommand(executor.forKey(key), [
      'SISMEMBER',
      key,
      id,
    ]);
    return expectNumber(reply) === 1 ? { id } : undefined;
  },
  fetchWhole: async (source, member) => ({
    id: await fetchWholeMember(source, member),
  }),

  planChange: ({ key }, { before, after }) => ({
    reads: [before, after].flatMap((member) =>
      member ? [['SISMEMBER', key, member.id]] : [],
    ),
    planWrites(replies) {
      if (before && expectNumber(replies[0]) === 0) {
        throw createElementMissingError();
      }
      if (after && expectNumber(replies.at(-1)) === 1) {
        throw createElementExistsError('member');
      }
      const writes: Command[] = after ? [['SADD', key, after.id]] : [];
      // Last, because removing the only member would delete the key and its TTL.
      if (before) writes.push(['SREM', key, before.id]);
      return writes;
    },
  }),
};
