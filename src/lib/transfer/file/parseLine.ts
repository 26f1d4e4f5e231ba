import * as v from 'valibot';
import {
  asBytes,
  type ByteString,
  decodeUtf8,
  encodeUtf8,
} from '../../bytes/byteString';
import { isUtf8 } from '../../bytes/escapedText';
import { findParseError } from '../../describeError';
import { AppError, type ErrorCode, type ErrorParams } from '../../errors';
import { JSON_TYPE } from '../../keys/keyType';
import { parseScore } from '../../values/sortedSetScore';
import type { KeyPart } from '../KeyPart';
import { FORMAT_NAME, FORMAT_VERSION } from './formatLine';

export interface Line {
  bytes: ByteString;
  /** Of its first byte in the file. */
  offset: number;
  lineNumber: number;
}

export function createLineError(
  code: ErrorCode,
  { lineNumber }: Pick<Line, 'lineNumber'>,
  params?: ErrorParams,
): AppError {
  return new AppError(code, `Line ${lineNumber} is invalid: ${code}`, {
    params: { ...params, lineNumber },
  });
}

/** UTF-8 has no encoding for half of a surrogate pair. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;
const STREAM_ID = /^\d{1,20}-\d{1,20}$/;
const LATEST_TIME_MS = 8.64e15;

/** Returns undefined if `input` is neither text nor `{"base64": …}`. */
function decodeBytes(input: unknown): ByteString | undefined {
  if (typeof input === 'string') {
    return LONE_SURROGATE.test(input) ? undefined : encodeUtf8(input);
  }
  if (!v.is(BASE64, input)) return undefined;
  try {
    return asBytes(atob(input.base64));
  } catch {
    return undefined;
  }
}

const BASE64 = v.strictObject({ base64: v.string() });
const BYTES = v.pipe(
  v.unknown(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const bytes = decodeBytes(dataset.value);
    if (bytes !== undefined) return bytes;
    addIssue();
    return NEVER;
  }),
);
const COUNT = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const TIME = v.pipe(COUNT, v.maxValue(LATEST_TIME_MS));
const ID = v.pipe(v.string(), v.regex(STREAM_ID));

const isParsed = (parse: (text: string) => unknown) => (text: ByteString) =>
  findParseError(() => parse(text)) === undefined;

const SCORE = v.pipe(BYTES, v.check(isParsed(parseScore)));
const DOCUMENT = v.pipe(BYTES, v.check(isParsed(JSON.parse)));
const ENTRY = v.pipe(
  v.array(BYTES),
  v.check(
    ([id = '', ...fields]) =>
      STREAM_ID.test(id) && fields.length > 0 && fields.length % 2 === 0,
  ),
);
const GROUP = v.strictObject({
  name: BYTES,
  lastId: ID,
  entriesRead: v.optional(COUNT),
  consumers: v.array(BYTES),
});
const STREAM_STATE = v.strictObject({
  lastId: ID,
  entriesAdded: v.optional(COUNT),
  maxDeletedId: v.optional(ID),
  groups: v.array(GROUP),
});
const PENDING_ENTRY = v.strictObject({
  group: BYTES,
  id: ID,
  consumer: BYTES,
  deliveredAt: TIME,
  deliveryCount: COUNT,
});

const COMMON_ENTRIES = {
  key: BYTES,
  expiresAt: v.optional(TIME),
  more: v.optional(v.boolean()),
  incomplete: v.optional(v.boolean()),
};

const KEY_RECORD = v.variant('type', [
  v.strictObject({
    type: v.literal('string'),
    value: BYTES,
    ...COMMON_ENTRIES,
  }),
  v.strictObject({
    type: v.literal('hash'),
    value: v.array(v.strictTuple([BYTES, BYTES])),
    fieldsExpireAt: v.optional(v.array(v.strictTuple([BYTES, TIME]))),
    ...COMMON_ENTRIES,
  }),
  v.strictObject({
    type: v.picklist(['list', 'set']),
    value: v.array(BYTES),
    ...COMMON_ENTRIES,
  }),
  v.strictObject({
    type: v.literal('zset'),
    value: v.array(v.strictTuple([SCORE, BYTES])),
    ...COMMON_ENTRIES,
  }),
  v.strictObject({
    type: v.literal('stream'),
    value: v.array(ENTRY),
    stream: v.optional(STREAM_STATE),
    pending: v.optional(v.array(PENDING_ENTRY)),
    ...COMMON_ENTRIES,
  }),
  v.strictObject({
    type: v.literal('json'),
    value: DOCUMENT,
    ...COMMON_ENTRIES,
    more: v.optional(v.literal(false)),
  }),
]);
const HEADER = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.unknown(),
});
const END = v.strictObject({ end: v.literal(true) });

function toContent(
  record: v.InferOutput<typeof KEY_RECORD>,
): Omit<KeyPart, 'key'> {
  switch (record.type) {
    case 'string':
      return { type: 'string', rows: [[record.value]] };
    case 'json':
      return { type: JSON_TYPE, rows: [[record.value]] };
    case 'list':
    case 'set':
      return { type: record.type, rows: record.value.map((value) => [value]) };
    case 'zset':
      return { type: 'zset', rows: record.value };
    case 'hash': {
      const { value: rows, fieldsExpireAt: fieldExpiries } = record;
      return { type: 'hash', rows, fieldExpiries };
    }
    case 'stream': {
      const { value: rows, stream, pending } = record;
      return { type: 'stream', rows, stream, pending };
    }
  }
}

function parseJson(line: Line): unknown {
  if (!isUtf8(line.bytes)) throw createLineError('transfer.notUtf8', line);
  try {
    return JSON.parse(decodeUtf8(line.bytes));
  } catch {
    throw createLineError('transfer.notJson', line);
  }
}

export function checkHeaderLine(line: Line): void {
  const header = parseJson(line);
  if (!v.is(HEADER, header)) throw createLineError('transfer.noHeader', line);
  const { version } = header;
  if (version === FORMAT_VERSION) return;
  if (typeof version !== 'number') {
    throw createLineError('transfer.invalidProperty', line, {
      path: 'version',
    });
  }
  throw createLineError('transfer.unknownVersion', line, { version });
}

/** Returns undefined for the line that ends the file. */
export function parseKeyLine(line: Line): KeyPart | undefined {
  const json = parseJson(line);
  const result = v.safeParse(KEY_RECORD, json, { abortEarly: true });
  if (!result.success) {
    if (v.is(END, json)) return undefined;
    const path = v.getDotPath(result.issues[0]) ?? 'type';
    throw createLineError('transfer.invalidProperty', line, { path });
  }
  const { key, expiresAt, more, incomplete } = result.output;
  const content = toContent(result.output);
  return {
    key,
    ...content,
    expiresAt,
    hasMore: more,
    isIncomplete: incomplete,
  };
}
