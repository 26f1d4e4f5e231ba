import type { ByteString } from '../bytes/byteString';
import type { KeyRequest } from '../connection/CommandExecutor';
import type { Session } from '../connection/Session';
import { type ErrorInfo, toErrorInfo } from '../errors';
import { MISSING_TYPE, parseKeyType } from '../keys/keyType';
import { toExpiryTime, TTL_OF_MISSING_KEY } from '../keys/ttl';
import { type RespReply, ServerError } from '../resp/reply';
import { LOOKUPS_PER_KEY } from '../scan/OwnLookups';

/** Each command repeats the name, so a longer one is not sent unless the user opens its key. */
const MAX_NAME_BYTE_COUNT = 64 * 1024;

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
  { main, ownLookups, memoryUsage }: Session,
  names: readonly ByteString[],
): Promise<KeySummaries> {
  const summaries: KeySummaries = new Map();
  const requests: KeyRequest[] = [];
  for (const key of names) {
    if (key.length > MAX_NAME_BYTE_COUNT) {
      summaries.set(key, createFailedSummary({ code: 'browser.nameTooLong' }));
      continue;
    }
    requests.push({ key, commands: memoryUsage.listMetadataCommands(key) });
  }
  const replies = await main.runForKeys(requests);
  requests.forEach(({ key }, index) => {
    const keyReplies = replies[index] ?? [];
    memoryUsage.recordReplies(keyReplies);
    const summary = parseSummary(keyReplies);
    summaries.set(key, summary);
    if (summary.error) return;
    const outcome = summary.type === MISSING_TYPE ? 'missCount' : 'hitCount';
    ownLookups.add(main.locateKey(key), { [outcome]: LOOKUPS_PER_KEY });
  });
  return summaries;
}

/** False only if `summary` shows that the key is gone or is not of `expectedType`. */
export function isListable(
  { type }: KeySummary,
  expectedType?: string,
): boolean {
  if (type === undefined) return true;
  return type !== MISSING_TYPE && type === (expectedType ?? type);
}
