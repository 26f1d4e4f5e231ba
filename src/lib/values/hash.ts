import type { ByteString } from '../bytes/byteString';
import type { Command } from '../resp/encodeCommands';
import {
  expectNumber,
  expectOptionalBytes,
  type RespReply,
} from '../resp/reply';
import type {
  Collection,
  CollectionElement,
  EditPlan,
  ElementDraft,
} from './Collection';
import {
  createScanCommand,
  parseScanPage,
  toFieldPairs,
} from './collectionCommands';
import {
  createElementChangedError,
  createElementExistsError,
  createElementMissingError,
} from './elementErrors';
import {
  canHoldFieldTtls,
  createFieldTtlCommand,
  parseFieldTime,
} from './hashFieldTtl';

export interface HashField extends CollectionElement {
  value: ByteString;
}

function checkUnchanged(
  expectedElement: HashField,
  reply: RespReply | undefined,
): void {
  const value = expectOptionalBytes(reply);
  if (value === null) throw createElementMissingError();
  if (value === expectedElement.value) return;
  const current: HashField = { id: expectedElement.id, value };
  throw createElementChangedError(current);
}

function checkAbsent(existsReply: RespReply | undefined): void {
  if (expectNumber(existsReply) === 1) throw createElementExistsError('field');
}

function planNewField(
  key: ByteString,
  field: ByteString,
  writes: Command[],
): EditPlan {
  return {
    reads: [['HEXISTS', key, field]],
    planWrites: ([existsReply]) => {
      checkAbsent(existsReply);
      return writes;
    },
  };
}

function listDraftWrites(
  key: ByteString,
  { field, value, ttlSeconds }: ElementDraft,
): Command[] {
  const writes: Command[] = [['HSET', key, field, value]];
  if (ttlSeconds) {
    writes.push(createFieldTtlCommand('HEXPIRE', key, field, ttlSeconds));
  }
  return writes;
}

export const HASH: Collection<HashField> = {
  type: 'hash',
  isFilteredByServer: true,
  listContents: ({ id, value }) => [id, value],

  listPageCommands: (key, request) => [
    ['HLEN', key],
    ['OBJECT', 'ENCODING', key],
    createScanCommand('HSCAN', key, request),
  ],

  parsePage: ([countReply, encodingReply, scanReply]) => {
    const { values, nextCursor } = parseScanPage(scanReply);
    return {
      elements: toFieldPairs(values).map(({ field, value }) => ({
        id: field,
        value,
      })),
      nextCursor,
      totalCount: expectNumber(countReply),
      mayHaveExpiries: canHoldFieldTtls(encodingReply),
    };
  },

  planInsert: (key, draft) =>
    planNewField(key, draft.field, listDraftWrites(key, draft)),

  planUpdate: (key, expectedElement, draft) => ({
    reads: [
      ['HGET', key, expectedElement.id],
      ['HEXISTS', key, draft.field],
      createFieldTtlCommand('HPEXPIRETIME', key, expectedElement.id),
    ],
    planWrites: ([valueReply, existsReply, expiryReply]) => {
      checkUnchanged(expectedElement, valueReply);
      const isRenamed = draft.field !== expectedElement.id;
      if (isRenamed) checkAbsent(existsReply);

      const writes = listDraftWrites(key, draft);
      // HSET clears the field's TTL.
      const expiryTime =
        draft.ttlSeconds === undefined ? parseFieldTime(expiryReply) : null;
      if (expiryTime !== null) {
        writes.push(
          createFieldTtlCommand('HPEXPIREAT', key, draft.field, expiryTime),
        );
      }
      // Last, because removing the only field would delete the key and its TTL.
      if (isRenamed) writes.push(['HDEL', key, expectedElement.id]);
      return writes;
    },
  }),

  planRemove: (key, expectedElement) => {
    const readTtl = createFieldTtlCommand('HPTTL', key, expectedElement.id);
    const remove = ['HDEL', key, expectedElement.id];
    return {
      reads: [['HGET', key, expectedElement.id], readTtl],
      planWrites: ([valueReply, ttlReply]) => {
        checkUnchanged(expectedElement, valueReply);
        return parseFieldTime(ttlReply) === null ? [remove] : [readTtl, remove];
      },
    };
  },

  planRestore: (key, { id, value }, [firstReply]) => {
    const writes: Command[] = [['HSET', key, id, value]];
    const ttlMs = Array.isArray(firstReply) ? parseFieldTime(firstReply) : null;
    if (ttlMs !== null) {
      writes.push(createFieldTtlCommand('HPEXPIRE', key, id, ttlMs));
    }
    return planNewField(key, id, writes);
  },
};
