import type { ByteString } from '../bytes/byteString';
import { runReadScript } from '../keys/runReadScript';
import type { KeySource } from '../keys/ValueReader';
import { runCommand } from '../resp/CommandRunner';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  expectNumber,
} from '../resp/reply';
import { splitIntoChunks } from '../splitIntoChunks';
import { splitPairs } from '../values/rows/plainRead';
import { MAX_READ_BYTE_COUNT, PART_BYTE_LIMIT } from '../values/rows/Row';
import { GARBAGE_BYTE_LIMIT } from '../values/rows/rowScript';
import { getQueueKey, getStateKey, type QueueId } from './layout';

/** How many of the newest failed jobs are grouped without being asked. */
const PAGE_JOB_COUNT = 2000;
/** What the IDs and reasons of one grouping may take in memory. */
const GROUPING_BYTE_LIMIT = 96 * 1024 * 1024;
const JOB_OVERHEAD_BYTE_COUNT = 56;
const REASON_OVERHEAD_BYTE_COUNT = 200;
const REASON_TEXT_BYTE_COUNT = 300;
/** As many jobs as the script reads in about a millisecond, if each has its own reason of 1 KB. */
const SCRIPT_LIMITS = { count: 125, byteCount: 64 * 1024 };

/**
 * Returns each distinct reason of the jobs `KEYS` once, and for each job the
 * index of its reason. It stops early at a byte limit. A reason that is too
 * large to read stands alone.
 */
const REASONS_SCRIPT = `
local reasons, indexes, indexByText, readBytes = {}, {}, {}, 0
for i, key in ipairs(KEYS) do
  if readBytes >= ${PART_BYTE_LIMIT} then break end
  local size = redis.call('HSTRLEN', key, 'failedReason')
  local isLarge = size > ${MAX_READ_BYTE_COUNT}
  local text = isLarge and key or redis.call('HGET', key, 'failedReason') or ''
  readBytes = readBytes + #text
  if not indexByText[text] then
    indexByText[text] = #reasons
    reasons[#reasons + 1] = {redis.sha1hex(text), isLarge and '' or text:sub(1, ${REASON_TEXT_BYTE_COUNT}), size}
  end
  indexes[i] = indexByText[text]
end
if readBytes > ${GARBAGE_BYTE_LIMIT} then collectgarbage() end
return {reasons, indexes}`;

export interface FailedJob {
  id: ByteString;
  /** Its score among the failed jobs, which a later failure changes. */
  failedAt: number;
}

export interface FailureReason {
  /** Of the whole reason. */
  digest: string;
  /** Its start, if `byteCount` is greater. */
  text: ByteString;
  byteCount: number;
}

export interface FailureGroup extends FailureReason {
  /** Newest first. */
  jobs: FailedJob[];
}

export interface FailureGrouping {
  /** Largest first. */
  groups: FailureGroup[];
  jobCount: number;
  /** False if older failed jobs were not read. */
  isComplete: boolean;
}

async function fetchChunkReasons(
  source: KeySource,
  keys: ByteString[],
): Promise<FailureReason[]> {
  const [reasonsReply, indexesReply] = expectArray(
    await runReadScript(source, REASONS_SCRIPT, [], keys),
  );
  const reasons = expectArray(reasonsReply)
    .map(expectArray)
    .map(([digest, text, byteCount]) => ({
      digest: expectBytes(digest),
      text: expectBytes(text),
      byteCount: expectNumber(byteCount),
    }));
  const handled = expectArray(indexesReply).flatMap(
    (index) => reasons[expectNumber(index)] ?? [],
  );
  if (handled.length === keys.length) return handled;
  const remainingKeys = keys.slice(handled.length);
  return [...handled, ...(await fetchChunkReasons(source, remainingKeys))];
}

/** Returns one reason for each of `ids`. */
export async function fetchReasons(
  source: KeySource,
  queue: QueueId,
  ids: readonly ByteString[],
): Promise<FailureReason[]> {
  const keys = ids.map((id) => getQueueKey(queue, id));
  const chunks = splitIntoChunks(keys, SCRIPT_LIMITS, (key) => key.length);
  const reasons = await Promise.all(
    chunks.map((chunk) => fetchChunkReasons(source, chunk)),
  );
  return reasons.flat();
}

/** A rank would shift as jobs fail, so a page starts at a score, after the jobs that share it. */
interface FailedCursor {
  maxScore: number | '+inf';
  offset: number;
}

async function fetchFailedPage(
  { executor, key }: KeySource,
  queue: QueueId,
  { maxScore, offset }: FailedCursor,
) {
  const reply = await runCommand(executor.forKey(key), [
    ...['ZREVRANGEBYSCORE', getStateKey(queue, 'failed'), maxScore, '-inf'],
    ...['WITHSCORES', 'LIMIT', offset, PAGE_JOB_COUNT + 1],
  ]);
  const pairs = splitPairs(expectBytesArray(reply));
  const jobs = pairs
    .slice(0, PAGE_JOB_COUNT)
    .map(([id, score]): FailedJob => ({ id, failedAt: Number(score) }));
  const lastScore = jobs.at(-1)?.failedAt;
  if (pairs.length <= PAGE_JOB_COUNT || lastScore === undefined)
    return { jobs };

  const tieCount = jobs.filter((job) => job.failedAt === lastScore).length;
  const nextCursor: FailedCursor = {
    maxScore: lastScore,
    offset: tieCount + (lastScore === maxScore ? offset : 0),
  };
  return { jobs, nextCursor };
}

interface GroupingOptions {
  pageLimit?: number;
  /** Ends the grouping after the page that is in flight. */
  signal?: AbortSignal;
  onProgress?: (jobCount: number) => void;
}

/** Groups failed jobs by their exact reason, from the newest on, one page at a time. */
export async function groupFailures(
  source: KeySource,
  queue: QueueId,
  { pageLimit = Infinity, signal, onProgress }: GroupingOptions = {},
): Promise<FailureGrouping> {
  const groupByDigest = new Map<string, FailureGroup>();
  let cursor: FailedCursor | undefined = { maxScore: '+inf', offset: 0 };
  let jobCount = 0;
  let byteCount = 0;

  const addJob = (job: FailedJob, reason: FailureReason) => {
    const group = groupByDigest.get(reason.digest);
    byteCount += job.id.length + JOB_OVERHEAD_BYTE_COUNT;
    if (group) {
      group.jobs.push(job);
    } else {
      groupByDigest.set(reason.digest, { ...reason, jobs: [job] });
      byteCount += reason.text.length + REASON_OVERHEAD_BYTE_COUNT;
    }
  };

  for (let pageCount = 0; cursor && pageCount < pageLimit; pageCount++) {
    const { jobs, nextCursor } = await fetchFailedPage(source, queue, cursor);
    const ids = jobs.map(({ id }) => id);
    const reasons = await fetchReasons(source, queue, ids);
    jobs.forEach((job, index) => {
      const reason = reasons[index];
      if (reason) addJob(job, reason);
    });
    cursor = nextCursor;
    jobCount += jobs.length;
    onProgress?.(jobCount);
    if (signal?.aborted || byteCount >= GROUPING_BYTE_LIMIT) break;
  }
  const groups = [...groupByDigest.values()];
  groups.sort((first, second) => second.jobs.length - first.jobs.length);
  return { groups, jobCount, isComplete: cursor === undefined };
}
