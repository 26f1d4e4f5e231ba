import { type ByteString, EMPTY_BYTES } from '../bytes/byteString';
import { createScriptCommand } from '../connection/ScriptAccess';
import type { TtlSeconds } from '../keys/ttl';
import { runCommand } from '../resp/CommandRunner';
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
  EditTarget,
} from './Collection';
import { toEditTarget } from './elementEdits';
import {
  createElementChangedError,
  createElementExistsError,
  createElementMissingError,
} from './elementErrors';
import {
  type FieldTtl,
  listFieldTtlReads,
  listFieldTtlWrites,
  parseFieldTtl,
} from './hashFieldTtl';
import { createPageFetcher } from './rowPages';
import { getByteCount, isSameContent, MAX_READ_BYTE_COUNT } from './rows/Row';

export interface HashField extends CollectionElement {
  value: ByteString;
  /** The TTL that a write gives the field. Undefined keeps the current one. */
  ttlSeconds?: TtlSeconds;
}

/** Returns the value, or only its size if it is large. */
const FIELD_SCRIPT = `
local size = redis.call('HSTRLEN', KEYS[1], ARGV[1])
if size > ${MAX_READ_BYTE_COUNT} then return size end
return redis.call('HGET', KEYS[1], ARGV[1])`;

/** Pass the reply to `parseField`. Without scripts, it relies on the size that `field` had. */
function createFieldRead(
  { key, scriptCommandName }: EditTarget,
  field: HashField,
): Command {
  if (scriptCommandName) {
    return createScriptCommand(scriptCommandName, FIELD_SCRIPT, key, [
      field.id,
    ]);
  }
  const isLarge = getByteCount(field) > MAX_READ_BYTE_COUNT;
  return [isLarge ? 'HSTRLEN' : 'HGET', key, field.id];
}

/** Returns undefined if the field does not exist. */
function parseField(
  id: ByteString,
  reply: RespReply | undefined,
): HashField | undefined {
  if (reply === 0) return undefined;
  if (typeof reply === 'number') {
    return { id, value: EMPTY_BYTES, excerpt: { byteCount: reply } };
  }
  const value = expectOptionalBytes(reply);
  return value === null ? undefined : { id, value };
}

function listFieldWrites(
  key: ByteString,
  { id, value, ttlSeconds }: HashField,
  currentTtl: FieldTtl,
): Command[] {
  const ttl = ttlSeconds === undefined ? currentTtl : { seconds: ttlSeconds };
  return [['HSET', key, id, value], ...listFieldTtlWrites(key, id, ttl)];
}

function planInsert(target: EditTarget, field: HashField): EditPlan<HashField> {
  return {
    // Without a script, the size of a field that has this name is unknown.
    reads: [
      target.scriptCommandName
        ? createFieldRead(target, field)
        : ['HEXISTS', target.key, field.id],
    ],
    planWrites([reply]) {
      const current = parseField(field.id, reply);
      if (current) throw createElementExistsError('field', current);
      return listFieldWrites(target.key, field, { seconds: null });
    },
  };
}

function planReplacement(
  target: EditTarget,
  before: HashField,
  after: HashField | undefined,
): EditPlan<HashField> {
  const { key } = target;
  let ttl: FieldTtl = { seconds: null };
  return {
    reads: [
      createFieldRead(target, before),
      ['HEXISTS', key, (after ?? before).id],
      ...listFieldTtlReads(key, before.id),
    ],
    planWrites([valueReply, existsReply, ...ttlReplies]) {
      const current = parseField(before.id, valueReply);
      if (!current) throw createElementMissingError();
      if (!isSameContent(before, current)) {
        throw createElementChangedError(current);
      }
      const isKept = after?.id === before.id;
      if (after && !isKept && expectNumber(existsReply) === 1) {
        throw createElementExistsError('field');
      }
      ttl = parseFieldTtl(ttlReplies);
      return [
        ...(after ? listFieldWrites(key, after, ttl) : []),
        // Last, because removing the only field would delete the key and its TTL.
        ...(isKept ? [] : [['HDEL', key, before.id]]),
      ];
    },
    getChange() {
      const isTtlKept = after !== undefined && after.ttlSeconds === undefined;
      const ttlSeconds = isTtlKept ? undefined : ttl.seconds;
      return { before: { ...before, ttlSeconds }, after };
    },
  };
}

export const HASH: Collection<HashField> = {
  type: 'hash',
  listContents: ({ id, value }) => [id, value],
  describeElement: ({ id, value }) => ({ name: id, value }),
  createElement: ({ field, value, ttlSeconds }) => ({
    id: field,
    value,
    ttlSeconds,
  }),

  fetchPage: createPageFetcher('hash', ({ values, excerpt }) => {
    const [id = EMPTY_BYTES, value = EMPTY_BYTES] = values;
    return { id, value, excerpt };
  }),

  async fetchById({ executor, key }, id) {
    const runner = executor.forKey(key);
    const [existsReply, sizeReply] = await runner.runBatch([
      ['HEXISTS', key, id],
      ['HSTRLEN', key, id],
    ]);
    if (expectNumber(existsReply) === 0) return undefined;
    const isLarge = expectNumber(sizeReply) > MAX_READ_BYTE_COUNT;
    return parseField(
      id,
      isLarge ? sizeReply : await runCommand(runner, ['HGET', key, id]),
    );
  },

  async fetchWhole(source, field) {
    const { executor, key } = source;
    const command =
      getByteCount(field) > MAX_READ_BYTE_COUNT
        ? ['HGET', key, field.id]
        : createFieldRead(toEditTarget(source), field);
    const reply = await runCommand(executor.forKey(key), command);
    const current = parseField(field.id, reply);
    if (!current) throw createElementMissingError();
    if (current.excerpt) throw createElementChangedError(current);
    return current;
  },

  planChange: (target, { before, after }) =>
    before ? planReplacement(target, before, after) : planInsert(target, after),
};
