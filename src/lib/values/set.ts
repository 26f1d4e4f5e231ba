import type { ByteString } from '../bytes/byteString';
import { expectNumber, type RespReply } from '../resp/reply';
import type { Collection, CollectionElement, EditPlan } from './Collection';
import { createScanCommand, parseScanPage } from './collectionCommands';
import {
  createElementExistsError,
  createElementMissingError,
} from './elementErrors';

function checkPresent(reply: RespReply | undefined): void {
  if (expectNumber(reply) === 0) throw createElementMissingError();
}

function checkAbsent(reply: RespReply | undefined): void {
  if (expectNumber(reply) === 1) throw createElementExistsError('member');
}

function planNewMember(key: ByteString, member: ByteString): EditPlan {
  return {
    reads: [['SISMEMBER', key, member]],
    planWrites: ([reply]) => {
      checkAbsent(reply);
      return [['SADD', key, member]];
    },
  };
}

export const SET: Collection<CollectionElement> = {
  type: 'set',
  isFilteredByServer: true,
  listContents: ({ id }) => [id],

  listPageCommands: (key, request) => [
    ['SCARD', key],
    createScanCommand('SSCAN', key, request),
  ],

  parsePage: ([countReply, scanReply]) => {
    const { values, nextCursor } = parseScanPage(scanReply);
    return {
      elements: values.map((id) => ({ id })),
      nextCursor,
      totalCount: expectNumber(countReply),
    };
  },

  planInsert: (key, { value }) => planNewMember(key, value),

  planUpdate: (key, expectedElement, { value }) => ({
    reads: [
      ['SISMEMBER', key, expectedElement.id],
      ['SISMEMBER', key, value],
    ],
    planWrites: ([seenReply, newReply]) => {
      checkPresent(seenReply);
      checkAbsent(newReply);
      // Removing the only member first would delete the key and its TTL.
      return [
        ['SADD', key, value],
        ['SREM', key, expectedElement.id],
      ];
    },
  }),

  planRemove: (key, expectedElement) => ({
    reads: [['SISMEMBER', key, expectedElement.id]],
    planWrites: ([reply]) => {
      checkPresent(reply);
      return [['SREM', key, expectedElement.id]];
    },
  }),

  planRestore: (key, { id }) => planNewMember(key, id),
};
