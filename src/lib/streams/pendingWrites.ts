import type { ByteString } from '../bytes/byteString';
import { formatName } from '../bytes/nameText';
import { runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { expectArray, expectNumber, expectOptionalBytes } from '../resp/reply';
import { PART_BYTE_LIMIT } from '../values/rows/Row';
import { type Batch, type BatchOptions, runBatches } from '../write/runBatches';
import type { Writer } from '../write/Writer';
import { compareIds, type EntryId } from './entryId';
import { ENTRY_CHECK_FUNCTIONS } from './entryScripts';
import type { PendingEntry, PendingRange } from './groupSnapshot';
import type { GroupAddress } from './groupState';

export type PendingSelection = readonly PendingEntry[] | PendingRange;

export type PendingAction =
  { kind: 'acknowledge' } | { kind: 'claim'; consumer: ByteString };

/** As many entries as a script changes in 2 to 3 ms. */
const BATCH_SIZES = { acknowledge: 500, claim: 200 };

/** Takes the start, the end, the count, `shownAt` and an optional consumer. */
const SELECT_RANGE = `
local rows = redis.call('XPENDING', key, group, ARGV[3], ARGV[4], ARGV[5], unpack(ARGV, 7))
for _, row in ipairs(rows) do row.shownAt = tonumber(ARGV[6]) end`;

/** Takes the ID, the consumer, the delivery count and `shownAt` of each entry. */
const SELECT_ENTRIES = `
local rows = {}
for i = 3, #ARGV, 4 do
  local row = redis.call('XPENDING', key, group, ARGV[i], ARGV[i], 1)[1] or {ARGV[i]}
  if row[2] == ARGV[i + 1] and row[4] == tonumber(ARGV[i + 2]) then row.shownAt = tonumber(ARGV[i + 3]) end
  rows[#rows + 1] = row
end`;

const APPLY_FUNCTIONS = {
  acknowledge: `
local function apply(row)
  return redis.call('XACK', key, group, row[1])
end`,
  // JUSTID keeps the delivery count, and IDLE the idle time. From Redis 7 on, claiming a deleted entry would drop it.
  claim: `
local function apply(row)
  if row[2] == target or not hasEntry(row[1]) then return 0 end
  return #redis.call('XCLAIM', key, group, target, 0, row[1], 'IDLE', row[3], 'JUSTID')
end`,
};

/**
 * Changes an entry only if its last delivery precedes `shownAt`. TIME follows
 * XPENDING, so that a clock that advances meanwhile makes a delivery look later.
 */
function createScript(selectRows: string, kind: PendingAction['kind']): string {
  return `
local key, group, target = KEYS[1], ARGV[1], ARGV[2]${ENTRY_CHECK_FUNCTIONS}${APPLY_FUNCTIONS[kind]}${selectRows}
local time = redis.call('TIME')
local now = time[1] * 1000 + math.floor(time[2] / 1000)
local appliedCount, handledCount, lastId = 0, 0, false
for _, row in ipairs(rows) do
  if readBytes >= ${PART_BYTE_LIMIT} then break end
  if row.shownAt and now - row[3] < row.shownAt then appliedCount = appliedCount + apply(row) end
  handledCount, lastId = handledCount + 1, row[1]
end
freeGarbage()
return {appliedCount, handledCount - appliedCount, lastId, #rows - handledCount}`;
}

export function isRange(
  selection: PendingSelection,
): selection is PendingRange {
  return 'firstId' in selection;
}

export function countSelection(selection: PendingSelection): number {
  return isRange(selection) ? selection.count : selection.length;
}

export function includesEntry(
  selection: PendingSelection,
  id: EntryId,
): boolean {
  return isRange(selection)
    ? compareIds(selection.firstId, id) <= 0 &&
        compareIds(id, selection.lastId) <= 0
    : selection.some((entry) => entry.id === id);
}

type RunScript = (
  selectRows: string,
  args: Command,
) => Promise<{
  applied: number;
  skipped: number;
  lastId: ByteString | null;
  /** The selected rows that the byte limit left for the next batch. */
  deferredCount: number;
}>;

function* listEntrySends(
  runScript: RunScript,
  entries: readonly PendingEntry[],
  size: number,
): Generator<Batch['send']> {
  let offset = 0;
  while (offset < entries.length) {
    yield async () => {
      const args = entries
        .slice(offset, offset + size)
        .flatMap(({ id, consumer, deliveryCount, shownAt }) => [
          id,
          consumer,
          deliveryCount,
          shownAt,
        ]);
      const result = await runScript(SELECT_ENTRIES, args);
      offset += result.applied + result.skipped;
      return result;
    };
  }
}

function* listRangeSends(
  runScript: RunScript,
  { firstId, lastId, consumer, shownAt }: PendingRange,
  size: number,
): Generator<Batch['send']> {
  const filter = consumer === undefined ? [] : [consumer];
  let start: string | undefined = firstId;
  while (start !== undefined) {
    const args: Command = [start, lastId, size, shownAt, ...filter];
    yield async () => {
      const result = await runScript(SELECT_RANGE, args);
      const { applied, skipped, deferredCount } = result;
      const hasMore = deferredCount > 0 || applied + skipped === size;
      start =
        hasMore && result.lastId !== lastId ? `(${result.lastId}` : undefined;
      return result;
    };
  }
}

/**
 * Acknowledges or claims the entries of `selection`. One that was delivered
 * again or acknowledged since it was shown is skipped, and so is a claim of one
 * that is deleted or that the consumer owns.
 */
export function changePendingEntries(
  writer: Writer,
  { key, group }: GroupAddress,
  selection: PendingSelection,
  action: PendingAction,
  options?: BatchOptions,
): Promise<void> {
  const target = action.kind === 'claim' ? action.consumer : undefined;
  const runScript: RunScript = async (selectRows, args) => {
    const script = createScript(selectRows, action.kind);
    const reply = await runCommand(writer.session.main.forKey(key), [
      ...['EVAL', script, 1, key, group, target ?? ''],
      ...args,
    ]);
    const [applied, skipped, lastId, deferredCount] = expectArray(reply);
    return {
      applied: expectNumber(applied),
      skipped: expectNumber(skipped),
      lastId: expectOptionalBytes(lastId),
      deferredCount: expectNumber(deferredCount),
    };
  };

  function* listBatches(): Generator<Batch> {
    const size = BATCH_SIZES[action.kind];
    const sends = isRange(selection)
      ? listRangeSends(runScript, selection, size)
      : listEntrySends(runScript, selection, size);
    for (const send of sends) yield { keys: [key], size, send };
  }

  const names = target === undefined ? [group] : [group, target];
  writer.record({ subject: names.map((name) => formatName(name)).join(' → ') });
  return runBatches(writer, listBatches(), countSelection(selection), options);
}
