import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { type ErrorInfo, toErrorInfo } from '../errors';
import { MISSING_TYPE, parseKeyType } from '../keys/keyType';
import { toExpiryTime, TTL_OF_MISSING_KEY } from '../keys/ttl';
import { type RespReply, ServerError } from '../resp/reply';

/** What a row shows beside the name. */
export interface KeySummary {
  /** The TYPE reply; `MISSING_TYPE` if the key is gone; undefined if `error` is set. */
  type?: string;
  /** A device timestamp in ms; null for no expiry; undefined if PTTL failed. */
  expiresAt?: number | null;
  /** From MEMORY USAGE, which samples a collection's elements, so it is only a hint. Undefined if it is denied. */
  byteCount?: number;
  error?: ErrorInfo;
  fetchedAt: number;
}

export type KeySummaries = Map<ByteString, KeySummary>;

export function createFailedSummary(error: unknown): KeySummary {
  return { error: toErrorInfo(error), fetchedAt: Date.now() };
}

function parseSummary([
  typeReply,
  ttlReply,
  sizeReply,
]: RespReply[]): KeySummary {
  const expiresAt =
    typeof ttlReply === 'number' ? toExpiryTime(ttlReply) : undefined;
  const byteCount = typeof sizeReply === 'number' ? sizeReply : undefined;
  const fetchedAt = Date.now();
  if (ttlReply === TTL_OF_MISSING_KEY) return { type: MISSING_TYPE, fetchedAt };
  return typeReply instanceof ServerError
    ? { error: typeReply.info, expiresAt, fetchedAt }
    : { type: parseKeyType(typeReply), expiresAt, byteCount, fetchedAt };
}

/** Takes one round trip. A key that an ACL denies has its own `error`. */
export async function fetchKeySummaries(
  executor: CommandExecutor,
  names: readonly ByteString[],
): Promise<KeySummaries> {
  const replies = await executor.runForKeys(
    names.map((key) => ({
      key,
      commands: [
        ['TYPE', key],
        ['PTTL', key],
        ['MEMORY', 'USAGE', key],
      ],
    })),
  );
  return new Map(
    names.map((name, index) => [name, parseSummary(replies[index] ?? [])]),
  );
}

/** False only if `summary` shows that the key is gone or is not of `expectedType`. */
export function isListable(
  { type }: KeySummary,
  expectedType?: string,
): boolean {
  if (type === undefined) return true;
  return type !== MISSING_TYPE && type === (expectedType ?? type);
}
