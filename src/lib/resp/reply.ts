import type { ByteString } from '../bytes/byteString';
import { AppError, type ErrorCode, type ErrorInfo, isDenial } from '../errors';

/** A RESP simple string, such as `+OK`. */
export class StatusReply {
  constructor(readonly bytes: ByteString) {}
}

/** The errors that describe the state of the server rather than the command. */
const STATE_CODE_BY_PREFIX = new Map<string, ErrorCode>([
  ['LOADING', 'connection.loading'],
  ['BUSY', 'connection.busy'],
  ['OOM', 'connection.outOfMemory'],
  ['READONLY', 'connection.readOnlyReplica'],
  ['MISCONF', 'connection.persistenceFailed'],
  ['MASTERDOWN', 'connection.primaryDown'],
  ['CLUSTERDOWN', 'cluster.down'],
]);
const ERROR_CODE_BY_PREFIX = new Map<string, ErrorCode>([
  ...STATE_CODE_BY_PREFIX,
  ['NOPERM', 'connection.denied'],
  ['NOAUTH', 'connection.passwordRequired'],
  ['WRONGPASS', 'connection.wrongPassword'],
  ['UNKILLABLE', 'connection.unkillable'],
  ['TRYAGAIN', 'cluster.migrating'],
]);
const ERROR_CODE_BY_PATTERN: [RegExp, ErrorCode][] = [
  [/^ERR (unknown|unsupported) (sub)?command/i, 'connection.unsupported'],
  [/^ERR Command is not available/i, 'connection.unsupported'],
  [/^ERR max number of clients/, 'connection.tooManyClients'],
];

/** A RESP error reply. `message` is the server's text, verbatim. */
export class ServerError extends AppError {
  /** The first word of the message, such as `WRONGTYPE`. */
  readonly prefix: string;

  constructor(message: string, info?: ErrorInfo) {
    const prefix = message.split(' ', 1)[0] ?? '';
    const code =
      info?.code ??
      ERROR_CODE_BY_PREFIX.get(prefix) ??
      ERROR_CODE_BY_PATTERN.find(([pattern]) => pattern.test(message))?.[1] ??
      'connection.server';
    super(code, message, info ?? { detail: message });
    this.prefix = prefix;
  }
}

/** Integers outside the safe range of `number` are `bigint`. Both nil forms are `null`. */
export type RespValue =
  ByteString | StatusReply | number | bigint | null | RespReply[];

export type RespReply = RespValue | ServerError;

/** Like `isDenial`, for a reply. */
export function isUnavailable(reply: unknown): reply is ServerError {
  return reply instanceof ServerError && isDenial(reply.info);
}

/** True for an error such as LOADING or OOM, which describes the state of the server. */
export function isStateError(reply: unknown): reply is ServerError {
  return reply instanceof ServerError && STATE_CODE_BY_PREFIX.has(reply.prefix);
}

/** A `catch` handler that turns an error reply back into a result. */
export function returnServerError(error: unknown): ServerError {
  if (error instanceof ServerError) return error;
  throw error;
}

function createTypeError(expectedType: string): AppError {
  return new AppError(
    'connection.unexpectedReply',
    `Expected a reply of type ${expectedType}`,
  );
}

/** Returns `reply`, or throws it if it is an error. So do the other `expect` functions. */
export function expectValue(reply: RespReply | undefined): RespValue {
  if (reply instanceof ServerError) throw reply;
  if (reply === undefined) throw createTypeError('value');
  return reply;
}

/** Accepts a bulk string or a simple string. */
export function expectBytes(reply: RespReply | undefined): ByteString {
  if (typeof reply === 'string') return reply;
  const value = expectValue(reply);
  if (value instanceof StatusReply) return value.bytes;
  throw createTypeError('string');
}

export function expectOptionalBytes(
  reply: RespReply | undefined,
): ByteString | null {
  return reply === null ? null : expectBytes(reply);
}

/** For counts, sizes and durations: a value above 2^53 is rounded. */
export function expectNumber(reply: RespReply | undefined): number {
  if (typeof reply === 'number') return reply;
  const value = expectValue(reply);
  if (typeof value === 'bigint') return Number(value);
  throw createTypeError('integer');
}

export function expectArray(reply: RespReply | undefined): RespReply[] {
  const value = expectValue(reply);
  if (Array.isArray(value)) return value;
  throw createTypeError('array');
}

export function expectBytesArray(reply: RespReply | undefined): ByteString[] {
  return expectArray(reply).map(expectBytes);
}

/** Reads the flat `[name, value, ...]` array that RESP2 uses for a map. */
export function expectMap(
  reply: RespReply | undefined,
): Map<string, RespReply> {
  const elements = expectArray(reply);
  const map = new Map<string, RespReply>();
  for (let index = 0; index < elements.length; index += 2) {
    map.set(expectBytes(elements[index]), elements[index + 1] ?? null);
  }
  return map;
}

export interface ScanReply {
  /** Kept as text, since a cursor can exceed 2^53. `'0'` ends the scan. */
  cursor: ByteString;
  elements: ByteString[];
}

/** Reads the reply of SCAN, HSCAN, SSCAN or ZSCAN. */
export function expectScanReply(reply: RespReply | undefined): ScanReply {
  const [cursor, elements] = expectArray(reply);
  return { cursor: expectBytes(cursor), elements: expectBytesArray(elements) };
}
