import type { ByteString } from '../bytes/byteString';
import type { CheckAndSet } from '../keys/checkAndSet';
import type { ValueReader } from '../keys/ValueReader';
import { expectBytes, expectNumber } from '../resp/reply';
import { createDocumentEdit, type DocumentType } from './documentEdit';
import {
  createCompleteValue,
  createPartialValue,
  type DocumentValue,
} from './DocumentValue';
import { PREVIEW_BYTE_COUNT } from './stringLimits';

export const STRING_READER: ValueReader<DocumentValue> = {
  // The range is inclusive. Its extra byte tells whether more follows, even if
  // the value changes between the two commands.
  listCommands: (key) => [
    ['GETRANGE', key, 0, PREVIEW_BYTE_COUNT],
    ['STRLEN', key],
  ],
  parseReplies([rangeReply, lengthReply]) {
    const bytes = expectBytes(rangeReply);
    if (bytes.length <= PREVIEW_BYTE_COUNT) return createCompleteValue(bytes);
    const totalByteCount = Math.max(bytes.length, expectNumber(lengthReply));
    return createPartialValue(bytes, totalByteCount);
  },
};

const STRING_DOCUMENT: DocumentType = {
  type: 'string',
  listReads: (key) => STRING_READER.listCommands(key),
  parseReads: (replies) => STRING_READER.parseReplies(replies),
  listWrites: (key, bytes) => [['SET', key, bytes, 'XX', 'KEEPTTL']],
};

/** Replaces `expected` with `bytes` and keeps the TTL. Fails with `DocumentConflictError`. */
export function createStringEdit(
  key: ByteString,
  expected: DocumentValue,
  bytes: ByteString,
): CheckAndSet {
  return createDocumentEdit(STRING_DOCUMENT, key, expected, bytes);
}
