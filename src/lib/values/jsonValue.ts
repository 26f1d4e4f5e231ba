import { type ByteString, EMPTY_BYTES } from '../bytes/byteString';
import { readJson } from '../decoders/serialization/json';
import { AppError } from '../errors';
import { formatSize } from '../format';
import { findJsonError } from '../json/validateJson';
import type { CheckAndSet } from '../keys/checkAndSet';
import { JSON_TYPE } from '../keys/keyType';
import type { AdaptiveReader } from '../keys/ValueReader';
import type { Command } from '../resp/encodeCommands';
import { expectBytes, expectNumber } from '../resp/reply';
import { runTask } from '../task';
import { createDocumentEdit, type DocumentType } from './documentEdit';
import {
  createCompleteValue,
  createPartialValue,
  type DocumentValue,
} from './DocumentValue';
import { fetchFullDocument } from './fetchFullDocument';

const MAX_COUNTED_BYTE_COUNT = 32 * 1024;

/** A module serializes about 1 MB in 10 ms, and a document's text can be longer than its memory usage. */
const MAX_UNASKED_MEMORY_BYTES = 512 * 1024;

/** An upper bound of a module's memory per byte of JSON text, which is highest for tiny objects. */
const MAX_MEMORY_PER_TEXT_BYTE = 32;

/** Reads a document only if it is known to be small, since the modules have no ranged read. */
export const JSON_READER: AdaptiveReader<DocumentValue> = {
  async fetchValue({ executor, key, sizeHint = Infinity, memoryBytes }) {
    const byteCount =
      sizeHint <= MAX_UNASKED_MEMORY_BYTES
        ? sizeHint
        : ((await memoryBytes) ?? Infinity);
    return byteCount <= MAX_UNASKED_MEMORY_BYTES
      ? createCompleteValue(await fetchFullDocument(executor, key, true))
      : createPartialValue(EMPTY_BYTES, byteCount);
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
  async checkSize(runner, key, expectedByteCount) {
    const [memoryBytes] = await runner.runBatch([['MEMORY', 'USAGE', key]]);
    const maxMemoryBytes = Math.max(
      MAX_UNASKED_MEMORY_BYTES,
      MAX_MEMORY_PER_TEXT_BYTE * expectedByteCount,
    );
    if (typeof memoryBytes !== 'number' || memoryBytes <= maxMemoryBytes)
      return;
    throw new AppError(
      'value.documentGrew',
      `MEMORY USAGE is ${memoryBytes}, over the limit of ${maxMemoryBytes}`,
      { params: { size: formatSize(memoryBytes) } },
    );
  },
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
