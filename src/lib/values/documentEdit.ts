import type { ByteString } from '../bytes/byteString';
import { isChangeApplied } from '../changes/Change';
import { createEditRevert } from '../changes/Revert';
import type { CheckAndSet } from '../keys/checkAndSet';
import type { CommandRunner } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import type { RespReply, RespValue } from '../resp/reply';
import {
  checkUnchanged,
  createCompleteValue,
  type DocumentValue,
  getChangedDocument,
  isPartialValue,
} from './DocumentValue';

/** How a string or a JSON key is compared and replaced. */
export interface DocumentType {
  type: string;
  /** For a type whose reads are unbounded. Rejects if the value is far longer than `expectedByteCount`. */
  checkSize?: (
    runner: CommandRunner,
    key: ByteString,
    expectedByteCount: number,
  ) => Promise<void>;
  listReads: (key: ByteString) => Command[];
  parseReads: (replies: RespReply[]) => DocumentValue;
  /** The writes keep the TTL. */
  listWrites: (
    key: ByteString,
    bytes: ByteString,
    replies: RespReply[],
  ) => Command[];
  /** For a server that stores the value in a spelling of its own. */
  parseStoredBytes?: (writeReplies: RespValue[]) => ByteString;
}

/** Replaces `expected` with `bytes`. Fails with `DocumentConflictError`. */
export function createDocumentEdit(
  documentType: DocumentType,
  key: ByteString,
  expected: DocumentValue,
  bytes: ByteString,
): CheckAndSet {
  const { type, checkSize, listReads, parseReads, listWrites } = documentType;
  const reads = listReads(key);
  const createInverse = (current: DocumentValue) =>
    createDocumentEdit(documentType, key, current, expected.bytes);

  return {
    key,
    expectedType: type,
    checkSize:
      checkSize &&
      ((runner) => checkSize(runner, key, expected.totalByteCount)),
    reads,
    planWrites(replies) {
      checkUnchanged(expected, parseReads(replies));
      return listWrites(key, bytes, replies);
    },
    describeChange(writeReplies) {
      const after =
        (writeReplies && documentType.parseStoredBytes?.(writeReplies)) ??
        bytes;
      const revert = createEditRevert(
        createInverse(createCompleteValue(after)),
        (error) => {
          const current = getChangedDocument(error);
          return (
            current && { current: current.bytes, edit: createInverse(current) }
          );
        },
      );
      return {
        before: expected.bytes,
        after,
        // Only the start of the overwritten value was read.
        revert: isPartialValue(expected) ? undefined : revert,
        async verify(executor) {
          const runner = executor.forKey(key);
          await checkSize?.(
            runner,
            key,
            Math.max(expected.totalByteCount, after.length),
          );
          const { bytes: current } = parseReads(await runner.runBatch(reads));
          return isChangeApplied(current, { before: expected.bytes, after });
        },
      };
    },
  };
}
