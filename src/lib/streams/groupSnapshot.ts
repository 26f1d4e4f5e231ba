import type { ByteString } from '../bytes/byteString';
import { runReadScript } from '../keys/runReadScript';
import type { KeySource } from '../keys/ValueReader';
import { runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  expectNumber,
  expectOptionalBytes,
  type RespReply,
} from '../resp/reply';
import { PAGE_SIZE } from '../values/Collection';
import { MAX_READ_BYTE_COUNT, PART_BYTE_LIMIT } from '../values/rows/Row';
import { getEntryTime } from '../values/stream';
import type { ConsumerGroup } from '../values/streamGroups';
import type { EntryId } from './entryId';
import { ENTRY_CHECK_FUNCTIONS } from './entryScripts';
import { type Consumer, fetchConsumers, fetchGroup } from './groupState';

/** About what XINFO CONSUMERS and the summary of XPENDING take for one consumer. */
export const CONSUMER_BYTE_COUNT = 200;

/** An entry or a consumer that has waited longer is marked as stuck. */
export const STUCK_THRESHOLD_MS = 5 * 60_000;

export interface PendingEntry {
  id: EntryId;
  consumer: ByteString;
  /** The time since its last delivery. */
  idleMs: number;
  deliveryCount: number;
  /** The server's time just before it was read, in ms. */
  shownAt: number;
  /** True if it is known to be gone from the stream. */
  isDeleted: boolean;
}

/** All entries that were pending at `shownAt`. */
export interface PendingRange {
  firstId: EntryId;
  lastId: EntryId;
  consumer?: ByteString;
  count: number;
  shownAt: number;
}

export interface GroupRequest {
  group: ByteString;
  /** Lists only this consumer's pending entries. */
  consumer?: ByteString;
  /** The last entry of the previous page. */
  afterId?: EntryId;
  /** Reads the consumers however many there are. */
  isLargeReadAllowed?: boolean;
}

export interface GroupSnapshot {
  group: ConsumerGroup;
  /** Since the oldest pending entry was added, or else since it was delivered. */
  oldestAgeMs?: number;
  /** Undefined if there are too many to read without asking. */
  consumers?: Consumer[];
  entries: PendingEntry[];
  hasMoreEntries: boolean;
  /** Undefined if nothing is pending, or the consumers were not read. */
  range?: PendingRange;
}

/** No command tests an ID without reading its entry, so the check ends at a byte limit, and skips a stream of very large entries. */
const DELETED_IDS_SCRIPT = `${ENTRY_CHECK_FUNCTIONS}
local deleted, usage = {}, redis.pcall('MEMORY', 'USAGE', KEYS[1])
local length = redis.call('XLEN', KEYS[1])
if type(usage) == 'number' and length > 0 and usage / length > ${MAX_READ_BYTE_COUNT} then return deleted end
for _, row in ipairs(redis.call('XPENDING', KEYS[1], unpack(ARGV))) do
  if readBytes >= ${PART_BYTE_LIMIT} then break end
  if not hasEntry(row[1]) then deleted[#deleted + 1] = row[1] end
end
freeGarbage()
return deleted`;

/** The device's time stands in if TIME is denied. Writes then fail on the same denial. */
function parseServerTime(reply: RespReply | undefined): number {
  if (!Array.isArray(reply)) return Date.now();
  return Number(reply[0]) * 1000 + Math.floor(Number(reply[1]) / 1000);
}

async function fetchPendingPage(
  source: KeySource,
  { group, consumer, afterId }: GroupRequest,
) {
  const { executor, key } = source;
  const filter = consumer === undefined ? [] : [consumer];
  const start = afterId === undefined ? '-' : `(${afterId}`;
  const pageArgs: Command = [group, start, '+', PAGE_SIZE + 1, ...filter];
  const [[time, page, oldest, first], deletedIds] = await Promise.all([
    executor
      .forKey(key)
      .runBatch([
        ['TIME'],
        ['XPENDING', key, ...pageArgs],
        ['XPENDING', key, group, '-', '+', 1],
        ['XPENDING', key, group, '-', '+', 1, ...filter],
      ]),
    // Without scripts, an entry is found to be deleted when it is opened.
    runReadScript(source, DELETED_IDS_SCRIPT, pageArgs).then(
      expectBytesArray,
      (): EntryId[] => [],
    ),
  ]);
  const shownAt = parseServerTime(time);
  const parseEntries = (reply: RespReply | undefined): PendingEntry[] =>
    expectArray(reply)
      .map(expectArray)
      .map(([id, owner, idleMs, deliveryCount]) => ({
        id: expectBytes(id),
        consumer: expectBytes(owner),
        idleMs: expectNumber(idleMs),
        deliveryCount: expectNumber(deliveryCount),
        shownAt,
        isDeleted: deletedIds.includes(expectBytes(id)),
      }));
  return {
    entries: parseEntries(page),
    oldestEntry: parseEntries(oldest)[0],
    firstEntry: parseEntries(first)[0],
  };
}

/** Both replies grow with the number of consumers. */
async function fetchSummary(source: KeySource, group: ByteString) {
  const { executor, key } = source;
  const [reply, consumers] = await Promise.all([
    runCommand(executor.forKey(key), ['XPENDING', key, group]),
    fetchConsumers(source, group),
  ]);
  const [count, , lastId] = expectArray(reply);
  return {
    consumers,
    pendingCount: expectNumber(count),
    lastId: expectOptionalBytes(lastId),
  };
}

function getAgeMs({ id, idleMs, shownAt }: PendingEntry): number {
  return Math.max(idleMs, shownAt - (getEntryTime(id) ?? shownAt));
}

/** Reads a group with one page of its pending entries, oldest first. */
export async function fetchGroupSnapshot(
  source: KeySource,
  request: GroupRequest,
): Promise<GroupSnapshot> {
  const { consumer, isLargeReadAllowed } = request;
  const group = await fetchGroup(source, request.group);
  const isLarge =
    group.consumerCount * CONSUMER_BYTE_COUNT > MAX_READ_BYTE_COUNT;
  const [{ entries, oldestEntry, firstEntry }, summary] = await Promise.all([
    fetchPendingPage(source, request),
    isLarge && !isLargeReadAllowed
      ? undefined
      : fetchSummary(source, group.name),
  ]);
  const pendingCount = summary?.pendingCount ?? group.pendingCount;
  const count =
    consumer === undefined
      ? pendingCount
      : summary?.consumers.find(({ name }) => name === consumer)?.pendingCount;

  const lastId = summary?.lastId;
  const range =
    firstEntry && lastId && count
      ? {
          firstId: firstEntry.id,
          lastId,
          consumer,
          count,
          shownAt: firstEntry.shownAt,
        }
      : undefined;
  return {
    group: { ...group, pendingCount },
    oldestAgeMs: oldestEntry && getAgeMs(oldestEntry),
    consumers: summary?.consumers,
    entries: entries.slice(0, PAGE_SIZE),
    hasMoreEntries: entries.length > PAGE_SIZE,
    range,
  };
}
