import type { ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import type { KeySource } from '../keys/ValueReader';
import { runCommand } from '../resp/CommandRunner';
import { expectNumber } from '../resp/reply';
import { getEntryTime } from '../values/stream';
import type { ConsumerGroup } from '../values/streamGroups';
import { type Batch, runBatches } from '../write/runBatches';
import type { Writer } from '../write/Writer';
import { countRange } from './countRange';
import {
  compareIds,
  type EntryId,
  getNextId,
  getPreviousId,
  type StreamPosition,
} from './entryId';
import { fetchGroups } from './groupState';

/** A counted part is bounded in entries and in bytes, so one XTRIM frees this many in about a millisecond. */
const STEP_PART_COUNT = 20;

export type TrimRule = { maxLength: number } | { olderThan: StreamPosition };

interface TrimStep {
  lastId: EntryId;
  entryCount: number;
}

export interface GroupLoss {
  name: ByteString;
  unreadCount: number;
  pendingCount: number;
}

/** The oldest entries of a stream, fixed by their IDs. */
export interface TrimPlan {
  entryCount: number;
  steps: TrimStep[];
  /** Only the groups that lose something. */
  losses: GroupLoss[];
}

interface TrimCountOptions {
  /** Ends the count. The plan then covers the entries counted so far. */
  signal?: AbortSignal;
  onProgress?: (entryCount: number) => void;
}

export function parseMaxLength(text: string): number {
  if (/^(\d{1,15}|\d{1,3}([, ]\d{3}){1,4})$/.test(text.trim())) {
    return Number(text.replace(/\D/g, ''));
  }
  throw new AppError('streams.invalidLength', 'text is not a whole number');
}

/** Counts in parts that end at each group's position, so that a part is either read or unread by a group. */
async function countParts(
  source: KeySource,
  groups: ConsumerGroup[],
  { endId, limit }: { endId?: EntryId; limit: number },
  { signal, onProgress }: TrimCountOptions,
): Promise<TrimStep[]> {
  const parts: TrimStep[] = [];
  let entryCount = 0;
  const positions = [...new Set(groups.map((group) => group.lastDeliveredId))]
    .filter((id) => endId === undefined || compareIds(id, endId) < 0)
    .sort(compareIds);
  for (const lastId of [...positions, endId]) {
    await countRange(source, {
      afterId: parts.at(-1)?.lastId,
      lastId,
      limit: limit - entryCount,
      signal,
      onPart(count, partLastId) {
        parts.push({ lastId: partLastId, entryCount: count });
        entryCount += count;
        onProgress?.(entryCount);
      },
    });
  }
  return parts;
}

function sumEntries(parts: TrimStep[]): number {
  return parts.reduce((sum, part) => sum + part.entryCount, 0);
}

function mergeParts(parts: TrimStep[]): TrimStep[] {
  const steps: TrimStep[] = [];
  parts.forEach(({ lastId, entryCount }, index) => {
    const step = steps.at(-1);
    if (step && index % STEP_PART_COUNT > 0) {
      step.lastId = lastId;
      step.entryCount += entryCount;
    } else {
      steps.push({ lastId, entryCount });
    }
  });
  return steps;
}

/** Counts the entries that `rule` removes, and what each group loses with them. */
export async function planTrim(
  source: KeySource,
  rule: TrimRule,
  options: TrimCountOptions = {},
): Promise<TrimPlan> {
  const { executor, key } = source;
  const [groups, length] = await Promise.all([
    fetchGroups(source),
    runCommand(executor.forKey(key), ['XLEN', key]).then(expectNumber),
  ]);
  const bounds =
    'maxLength' in rule
      ? { limit: length - rule.maxLength }
      : { limit: length, endId: getPreviousId(rule.olderThan.id) };
  const parts = await countParts(source, groups, bounds, options);
  const lastId = parts.at(-1)?.lastId;
  if (lastId === undefined) return { entryCount: 0, steps: [], losses: [] };

  const isByTime = 'olderThan' in rule && rule.olderThan.timeMs !== undefined;
  if (isByTime && getEntryTime(lastId) === undefined) {
    throw new AppError('streams.noTimestamps', `ID ${lastId} is no timestamp`);
  }
  const losses = await Promise.all(
    groups.map(async ({ name, lastDeliveredId, pendingCount }) => ({
      name,
      unreadCount: sumEntries(
        parts.filter((part) => compareIds(part.lastId, lastDeliveredId) > 0),
      ),
      pendingCount:
        pendingCount && (await countRange(source, { group: name, lastId })),
    })),
  );
  return {
    entryCount: sumEntries(parts),
    steps: mergeParts(parts),
    losses: losses.filter((loss) => loss.unreadCount + loss.pendingCount > 0),
  };
}

/** Removes the entries of `plan`, and none that was added since. */
export function trimStream(
  writer: Writer,
  key: ByteString,
  plan: TrimPlan,
): Promise<void> {
  const runner = writer.session.main.forKey(key);
  const batches = plan.steps.map(({ lastId, entryCount }): Batch => ({
    keys: [key],
    size: entryCount,
    send: async () => ({
      applied: expectNumber(
        await runCommand(runner, ['XTRIM', key, 'MINID', getNextId(lastId)]),
      ),
    }),
  }));
  return runBatches(writer, batches, plan.entryCount);
}
