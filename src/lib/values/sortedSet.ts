import type { ByteString } from '../bytes/byteString';
import type { Command } from '../resp/encodeCommands';
import {
  expectBytesArray,
  expectNumber,
  expectOptionalBytes,
  type RespReply,
} from '../resp/reply';
import type { Collection, CollectionElement, EditPlan } from './Collection';
import {
  createScanCommand,
  getIndexRange,
  getNextIndexCursor,
  parseScanPage,
  toFieldPairs,
} from './collectionCommands';
import {
  createElementChangedError,
  createElementExistsError,
  createElementMissingError,
} from './elementErrors';
import { toScoreNumber } from './sortedSetScore';

export interface ScoredMember extends CollectionElement {
  /** As the server spells it. */
  score: string;
}

function checkUnchanged(
  expectedElement: ScoredMember,
  scoreReply: RespReply | undefined,
): void {
  const score = expectOptionalBytes(scoreReply);
  if (score === null) throw createElementMissingError();
  if (toScoreNumber(score) === toScoreNumber(expectedElement.score)) return;
  const current: ScoredMember = { id: expectedElement.id, score };
  throw createElementChangedError(current);
}

function checkAbsent(scoreReply: RespReply | undefined): void {
  if (expectOptionalBytes(scoreReply) !== null) {
    throw createElementExistsError('member');
  }
}

function planNewMember(key: ByteString, { id, score }: ScoredMember): EditPlan {
  return {
    reads: [['ZSCORE', key, id]],
    planWrites: ([scoreReply]) => {
      checkAbsent(scoreReply);
      return [['ZADD', key, score, id]];
    },
  };
}

/** The server's order: by score, then by the member's bytes. */
function compareMembers(first: ScoredMember, second: ScoredMember): number {
  const firstScore = toScoreNumber(first.score);
  const secondScore = toScoreNumber(second.score);
  if (firstScore !== secondScore) return firstScore < secondScore ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

export const SORTED_SET: Collection<ScoredMember> = {
  type: 'zset',
  isFilteredByServer: true,
  listContents: ({ id }) => [id],
  compareElements: compareMembers,

  listPageCommands: (key, request) => {
    const { start, stop } = getIndexRange(request);
    const rangeName = request.isReversed ? 'ZREVRANGE' : 'ZRANGE';
    return [
      ['ZCARD', key],
      request.filter === ''
        ? [rangeName, key, start, stop, 'WITHSCORES']
        : createScanCommand('ZSCAN', key, request),
    ];
  },

  parsePage: ([countReply, pageReply], request) => {
    const totalCount = expectNumber(countReply);
    const { values, nextCursor } =
      request.filter === ''
        ? {
            values: expectBytesArray(pageReply),
            nextCursor: getNextIndexCursor(request, totalCount),
          }
        : parseScanPage(pageReply);
    const elements = toFieldPairs(values).map(({ field, value }) => ({
      id: field,
      score: value,
    }));
    return { elements, nextCursor, totalCount };
  },

  planInsert: (key, { value, score }) =>
    planNewMember(key, { id: value, score }),

  planUpdate: (key, expectedElement, { value: member, score }) => ({
    reads: [
      ['ZSCORE', key, expectedElement.id],
      ['ZSCORE', key, member],
    ],
    planWrites: ([seenReply, newReply]) => {
      checkUnchanged(expectedElement, seenReply);
      const add: Command = ['ZADD', key, score, member];
      if (member === expectedElement.id) return [add];
      checkAbsent(newReply);
      // Removing the only member first would delete the key and its TTL.
      return [add, ['ZREM', key, expectedElement.id]];
    },
  }),

  planRemove: (key, expectedElement) => ({
    reads: [['ZSCORE', key, expectedElement.id]],
    planWrites: ([scoreReply]) => {
      checkUnchanged(expectedElement, scoreReply);
      return [['ZREM', key, expectedElement.id]];
    },
  }),

  planRestore: planNewMember,
};
