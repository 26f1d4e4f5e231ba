import type { ByteString } from '../bytes/byteString';
import type { Command } from '../resp/encodeCommands';
import type { CheckAndSet } from './checkAndSet';
import { JSON_TYPE, MISSING_TYPE } from './keyType';
import { createTtlCommand, type TtlSeconds } from './ttl';

/** A collection needs at least one element. Scores come from `parseScore`. */
export type InitialValue =
  | { type: 'string' | typeof JSON_TYPE; bytes: ByteString }
  | { type: 'list' | 'set'; elements: ByteString[] }
  | { type: 'hash' | 'stream'; fields: [name: ByteString, value: ByteString][] }
  | { type: 'zset'; members: [score: string, member: ByteString][] };

export interface NewKey {
  key: ByteString;
  value: InitialValue;
  ttlSeconds: TtlSeconds;
}

/** Writes the value and its TTL in one transaction. Fails with `connection.keyExists`. */
export function planKeyCreation({
  key,
  value,
  ttlSeconds,
}: NewKey): CheckAndSet {
  const writes = [createValueCommand(key, value)];
  if (ttlSeconds !== null) writes.push(createTtlCommand(key, ttlSeconds));
  return {
    key,
    expectedType: MISSING_TYPE,
    reads: [],
    planWrites: () => writes,
  };
}

function createValueCommand(key: ByteString, value: InitialValue): Command {
  switch (value.type) {
    case 'string':
      return ['SET', key, value.bytes];
    case JSON_TYPE:
      return ['JSON.SET', key, '$', value.bytes];
    case 'list':
      return ['RPUSH', key, ...value.elements];
    case 'set':
      return ['SADD', key, ...value.elements];
    case 'hash':
      return ['HSET', key, ...value.fields.flat()];
    case 'stream':
      return ['XADD', key, '*', ...value.fields.flat()];
    case 'zset':
      return ['ZADD', key, ...value.members.flat()];
  }
}
