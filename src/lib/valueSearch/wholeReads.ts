import type { ByteString } from '../bytes/byteString';
import { JSON_TYPE } from '../keys/keyType';
import type { Command } from '../resp/encodeCommands';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  type RespReply,
} from '../resp/reply';
import type { KnownKeyType } from '../values/keyTypes';
import { parseStreamEntry, splitPairs } from '../values/rows/plainRead';

/** The largest string or JSON document that is searched. */
export const MAX_DOCUMENT_BYTE_COUNT = 1024 * 1024;

/** The texts of one element. A hash's field and a stream entry's ID come first, and name it. */
export type ElementTexts = ByteString[];

/** How to read all of a key whose size is known to be small. */
interface WholeRead {
  createCommand: (key: ByteString) => Command;
  parseElements: (reply: RespReply) => ElementTexts[];
}

const parseDocument = (reply: RespReply) =>
  reply === null ? [] : [[expectBytes(reply)]];

const parseMembers = (reply: RespReply) =>
  expectBytesArray(reply).map((member) => [member]);

export const WHOLE_READS: Record<KnownKeyType, WholeRead> = {
  string: {
    createCommand: (key) => ['GETRANGE', key, 0, MAX_DOCUMENT_BYTE_COUNT],
    parseElements: parseDocument,
  },
  [JSON_TYPE]: {
    createCommand: (key) => ['JSON.GET', key],
    parseElements: parseDocument,
  },
  hash: {
    createCommand: (key) => ['HGETALL', key],
    parseElements: (reply) => splitPairs(expectBytesArray(reply)),
  },
  list: {
    createCommand: (key) => ['LRANGE', key, 0, -1],
    parseElements: parseMembers,
  },
  set: {
    createCommand: (key) => ['SMEMBERS', key],
    parseElements: parseMembers,
  },
  zset: {
    createCommand: (key) => ['ZRANGE', key, 0, -1],
    parseElements: parseMembers,
  },
  stream: {
    createCommand: (key) => ['XRANGE', key, '-', '+'],
    parseElements: (reply) => expectArray(reply).map(parseStreamEntry),
  },
};
