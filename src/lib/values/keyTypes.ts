import type { ByteString } from '../bytes/byteString';
import { JSON_TYPE } from '../keys/keyType';
import type { ValueReader } from '../keys/ValueReader';
import type { Command } from '../resp/encodeCommands';
import { createFirstPageReader } from './elementListing';
import { HASH } from './hash';
import { JSON_READER } from './jsonValue';
import { LIST } from './list/list';
import { SET } from './set';
import { SORTED_SET } from './sortedSet';
import { STREAM_READER } from './streamGroups';
import { STRING_READER } from './stringValue';

/** One element of a new key, or the whole of a string or JSON key. */
export interface InitialElement {
  field: ByteString;
  value: ByteString;
  /** A result of `parseScore`. */
  score: string;
}

export interface KeyType {
  /** The short name: the text of the type's badge, and its color token. */
  name: string;
  reader: ValueReader<unknown>;
  /** What New Key asks for, in the order of `createCommand`'s arguments. */
  inputs: readonly (keyof InitialElement)[];
  /** The input that no two elements can share. */
  uniqueInput?: 'field' | 'value';
  /** The start of the command that creates the key. The elements' inputs follow. */
  createCommand: (key: ByteString) => Command;
}

/** The types that the app can show and edit, by the name that TYPE returns. */
export const KEY_TYPES = {
  string: {
    name: 'string',
    reader: STRING_READER,
    inputs: ['value'],
    createCommand: (key) => ['SET', key],
  },
  hash: {
    name: 'hash',
    reader: createFirstPageReader(HASH),
    inputs: ['field', 'value'],
    uniqueInput: 'field',
    createCommand: (key) => ['HSET', key],
  },
  list: {
    name: 'list',
    reader: createFirstPageReader(LIST),
    inputs: ['value'],
    createCommand: (key) => ['RPUSH', key],
  },
  set: {
    name: 'set',
    reader: createFirstPageReader(SET),
    inputs: ['value'],
    uniqueInput: 'value',
    createCommand: (key) => ['SADD', key],
  },
  zset: {
    name: 'zset',
    reader: createFirstPageReader(SORTED_SET),
    inputs: ['score', 'value'],
    uniqueInput: 'value',
    createCommand: (key) => ['ZADD', key],
  },
  [JSON_TYPE]: {
    name: 'json',
    reader: JSON_READER,
    inputs: ['value'],
    createCommand: (key) => ['JSON.SET', key, '$'],
  },
  stream: {
    name: 'stream',
    reader: STREAM_READER,
    inputs: ['field', 'value'],
    createCommand: (key) => ['XADD', key, '*'],
  },
} as const satisfies Record<string, KeyType>;

export type KnownKeyType = keyof typeof KEY_TYPES;

/** What the reader of `Type` returns. */
export type KeyValue<Type extends KnownKeyType> =
  (typeof KEY_TYPES)[Type]['reader'] extends ValueReader<infer Value>
    ? Value
    : never;

export const KEY_TYPE_NAMES = Object.keys(KEY_TYPES) as KnownKeyType[];

export function isKnownKeyType(type?: string): type is KnownKeyType {
  return KEY_TYPE_NAMES.some((knownType) => knownType === type);
}

export function getKeyType(type: KnownKeyType): KeyType {
  return KEY_TYPES[type];
}

/** `type` is a TYPE reply. Returns undefined for the types of other modules. */
export function findKeyType(type: string | undefined) {
  return isKnownKeyType(type) ? KEY_TYPES[type] : undefined;
}

/** True if the elements' values are unique, so that users know them as members. */
export function hasMembers(type: KnownKeyType): boolean {
  return getKeyType(type).uniqueInput === 'value';
}
