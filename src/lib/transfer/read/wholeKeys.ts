import type { ByteString } from '../../bytes/byteString';
import { TTL_OF_MISSING_KEY } from '../../keys/ttl';
import type { Command } from '../../resp/encodeCommands';
import {
  expectBytesArray,
  expectNumber,
  expectValue,
  type RespReply,
} from '../../resp/reply';
import type { KnownKeyType } from '../../values/keyTypes';
import { splitPairs } from '../../values/rows/plainRead';
import type { SizedKey } from '../../valueSearch/planReads';
import { WHOLE_READS } from '../../valueSearch/wholeReads';
import { type KeyPart, toExpiresAt } from '../KeyPart';
import { parseStreamInfo } from './streamInfo';

function createValueRead(key: ByteString, type: KnownKeyType): Command {
  if (type === 'zset') return ['ZRANGE', key, 0, -1, 'WITHSCORES'];
  if (type === 'stream') return ['XINFO', 'STREAM', key, 'FULL', 'COUNT', 0];
  return WHOLE_READS[type].createCommand(key);
}

function parseValue(type: KnownKeyType, reply: RespReply) {
  if (type === 'stream') return parseStreamInfo(reply);
  const rows =
    type === 'zset'
      ? splitPairs(expectBytesArray(reply)).map((pair) => pair.reverse())
      : WHOLE_READS[type].parseElements(reply);
  return { rows };
}

/** One command reads the whole value, so it cannot change meanwhile. */
export function listWholeReads({ key, type }: SizedKey): Command[] {
  const reads = [createValueRead(key, type), ['PTTL', key]];
  return type === 'string' ? [...reads, ['STRLEN', key]] : reads;
}

/** Takes the replies to `listWholeReads`. Returns undefined if the key is gone, and throws an error reply. */
export function parseWholeKey(
  { key, type }: SizedKey,
  [valueReply, ttlReply, lengthReply]: readonly RespReply[],
): KeyPart | undefined {
  if (ttlReply === TTL_OF_MISSING_KEY) return undefined;
  // GETRANGE answers alike for an empty string and for a key that was created just after it.
  if (valueReply === '' && expectNumber(lengthReply) > 0) return undefined;
  const value = parseValue(type, expectValue(valueReply));
  return {
    key,
    type,
    ...value,
    expiresAt: toExpiresAt(expectNumber(ttlReply)),
  };
}
