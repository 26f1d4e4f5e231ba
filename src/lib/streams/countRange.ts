import type { ByteString } from '../bytes/byteString';
import { runReadScript } from '../keys/runReadScript';
import type { KeySource } from '../keys/ValueReader';
import { expectArray, expectNumber, expectOptionalBytes } from '../resp/reply';
import { PART_BYTE_LIMIT } from '../values/rows/Row';
import { compareIds, type EntryId } from './entryId';
import { ENTRY_CHECK_FUNCTIONS } from './entryScripts';

/** As many small entries as a script reads in 2 to 3 ms. */
const PART_ENTRY_COUNT = 1000;

/** A step reads several entries only while the earlier ones were small. */
const ENTRY_COUNT_SCRIPT = `${ENTRY_CHECK_FUNCTIONS}
local count, lastId, limit = 0, false, tonumber(ARGV[3])
local isAtEnd = false
while not isAtEnd and count < limit and readBytes < ${PART_BYTE_LIMIT} do
  local step = math.min(limit - count, readBytes < count * 1024 and 10 or 1)
  local entries = redis.call('XRANGE', KEYS[1], lastId and '(' .. lastId or ARGV[1], ARGV[2], 'COUNT', step)
  for _, entry in ipairs(entries) do
    measureEntry(entry)
    count, lastId = count + 1, entry[1]
  end
  isAtEnd = #entries < step
end
freeGarbage()
return {count, lastId, isAtEnd}`;

const PENDING_COUNT_SCRIPT = `
local rows = redis.call('XPENDING', KEYS[1], ARGV[4], ARGV[1], ARGV[2], ARGV[3])
return {#rows, #rows > 0 and rows[#rows][1], #rows < tonumber(ARGV[3])}`;

const LAST_ID_SCRIPT = `
local entry = redis.call('XREVRANGE', KEYS[1], '+', '-', 'COUNT', 1)[1]
return entry and entry[1] or false`;

interface RangeRequest {
  /** Exclusive. Undefined for the start of the stream. */
  afterId?: EntryId;
  /** Inclusive. Undefined for the end of the stream. */
  lastId?: EntryId;
  /** Counts this group's pending entries instead of the stream's. */
  group?: ByteString;
  limit?: number;
  /** Ends the count after the part that is in flight. */
  signal?: AbortSignal;
  onPart?: (count: number, lastId: EntryId) => void;
}

/** Counts the entries of a range on the server, one bounded part at a time. */
export async function countRange(
  source: KeySource,
  { afterId, lastId, group, limit = Infinity, signal, onPart }: RangeRequest,
): Promise<number> {
  const script =
    group === undefined ? ENTRY_COUNT_SCRIPT : PENDING_COUNT_SCRIPT;
  let totalCount = 0;
  let cursor = afterId;
  while (totalCount < limit && !signal?.aborted) {
    if (cursor && lastId && compareIds(cursor, lastId) >= 0) break;
    const [count, partLastId, isAtEnd] = expectArray(
      await runReadScript(source, script, [
        cursor === undefined ? '-' : `(${cursor}`,
        lastId ?? '+',
        Math.min(PART_ENTRY_COUNT, limit - totalCount),
        group ?? '',
      ]),
    );
    cursor = expectOptionalBytes(partLastId) ?? undefined;
    totalCount += expectNumber(count);
    if (cursor) onPart?.(expectNumber(count), cursor);
    if (isAtEnd) break;
  }
  return totalCount;
}

/** Undefined if the stream is empty. */
export async function fetchLastId(
  source: KeySource,
): Promise<EntryId | undefined> {
  const reply = await runReadScript(source, LAST_ID_SCRIPT, []);
  return expectOptionalBytes(reply) ?? undefined;
}
