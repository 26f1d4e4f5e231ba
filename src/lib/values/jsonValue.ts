import type { ByteString } from '../bytes/byteString';
import { readJson } from '../decoders/serialization/json';
import { findJsonError } from '../json/validateJson';
import type { CheckAndSet } from '../keys/checkAndSet';
import { JSON_TYPE } from '../keys/keyType';
import type { ValueReader } from '../keys/ValueReader';
import type { Command } from '../resp/encodeCommands';
import { expectBytes, expectNumber } from '../resp/reply';
import { runTask } from '../task';
import { createDocumentEdit, type DocumentType } from './documentEdit';
import {
  createCompleteValue,
  createPartialValue,
  type DocumentValue,
} from './DocumentValue';
import { PREVIEW_BYTE_COUNT } from './stringLimits';

const MAX_COUNTED_BYTE_COUNT = 32 * 1024;

/** The JSON modules have no ranged read, so a large document arrives whole. */
export const JSON_READER: ValueReader<DocumentValue> = {
  listCommands: (key) => [['JSON.GET', key]],
  parseReplies([reply]) {
    const bytes = expectBytes(reply);
    return bytes.length <= PREVIEW_BYTE_COUNT
      ? createCompleteValue(bytes)
      : { ...createPartialValue(bytes, bytes.length), fullBytes: bytes };
  },
};

/** Returns undefined for a scalar, and for a document too long to parse without yielding. */
export function countRootChildren({
  bytes,
}: DocumentValue): { childCount: number; isObject: boolean } | undefined {
  if (bytes.length > MAX_COUNTED_BYTE_COUNT || findJsonError(bytes)) {
    return undefined;
  }
  const { kind, children } = runTask(readJson(bytes));
  return children && { childCount: children.length, isObject: kind === 'map' };
}

const JSON_DOCUMENT: DocumentType = {
  type: JSON_TYPE,
  listReads: (key) => [
    ['PTTL', key],
    ['JSON.GET', key],
  ],
  parseReads: ([, reply]) => createCompleteValue(expectBytes(reply)),
  listWrites(key, json, [ttlReply]) {
    const ttlMs = expectNumber(ttlReply);
    const writes: Command[] = [['JSON.SET', key, '$', json, 'XX']];
    // valkey-json clears the TTL on a write at the root.
    if (ttlMs >= 0) writes.push(['PEXPIRE', key, Math.max(ttlMs, 1)]);
    return [...writes, ['JSON.GET', key]];
  },
  parseStoredBytes: (replies) => expectBytes(replies.at(-1)),
};

/** Replaces `expected` with the valid `json` and keeps the TTL. Fails with `DocumentConflictError`. */
export function createJsonEdit(
  key: ByteString,
  expected: DocumentValue,
  json: ByteString,
): CheckAndSet {
  return createDocumentEdit(JSON_DOCUMENT, key, expected, json);
}
