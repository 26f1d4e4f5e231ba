import * as v from 'valibot';
import { type ByteString, decodeUtf8, EMPTY_BYTES } from '../bytes/byteString';
import { AppError } from '../errors';
import type { KeySource } from '../keys/ValueReader';
import { runCommand } from '../resp/CommandRunner';
import {
  expectNumber,
  expectOptionalBytes,
  expectValue,
  type RespReply,
} from '../resp/reply';
import { createSummaryCommand, type JobSummary, parseSummary } from './jobPage';
import {
  createMetaCommand,
  DELAYED_SCORE_FACTOR,
  getQueueKey,
  getStateKey,
  JOB_STATES,
  type JobState,
  parseMeta,
  type QueueId,
  type QueueMeta,
  STATE_KEYS,
} from './layout';

/** A larger field loads on request. */
const INLINE_BYTE_LIMIT = 64 * 1024;
/** How far the list of active jobs is searched. */
const MAX_ACTIVE_COUNT = 10_000;

const CONTENT_FIELDS = [
  'failedReason',
  'stacktrace',
  'data',
  'returnvalue',
  'opts',
] as const;
const SORTED_STATES = JOB_STATES.filter((state) => !STATE_KEYS[state].isList);

export type ContentField = (typeof CONTENT_FIELDS)[number];

export interface JobContent {
  field: ContentField;
  byteCount: number;
  /** Undefined if it is too large to read without asking. */
  bytes?: ByteString;
}

export interface JobDetails extends JobSummary {
  state: JobState;
  /** Defined while it is failed. */
  failedAt?: number;
  /** Defined while it is delayed. */
  dueAt?: number;
  maxAttemptCount?: number;
  hasParent: boolean;
  meta?: QueueMeta;
  /** The fields that are not empty. */
  contents: JobContent[];
}

function parseJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  bytes: ByteString | undefined,
): Output | undefined {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    bytes && decodeUtf8(bytes),
  );
  return result.success ? result.output : undefined;
}

/** The stack traces of a job's attempts, latest first. Undefined if `bytes` has another form. */
export function parseStackTraces(bytes: ByteString): string[] | undefined {
  return parseJson(v.array(v.string()), bytes)?.reverse();
}

/** Reads one field of a job, whatever its size. */
export async function fetchJobField(
  { executor, key }: KeySource,
  jobKey: ByteString,
  field: ContentField,
): Promise<ByteString> {
  const reply = await runCommand(executor.forKey(key), ['HGET', jobKey, field]);
  return expectOptionalBytes(reply) ?? EMPTY_BYTES;
}

async function fetchContents(
  source: KeySource,
  jobKey: ByteString,
): Promise<JobContent[]> {
  const sizes = await source.executor
    .forKey(source.key)
    .runBatch(CONTENT_FIELDS.map((field) => ['HSTRLEN', jobKey, field]));
  const contents = CONTENT_FIELDS.map((field, index) => ({
    field,
    byteCount: expectNumber(sizes[index]),
  })).filter(({ byteCount }) => byteCount > 0);
  return Promise.all(
    contents.map(async (content) =>
      content.byteCount > INLINE_BYTE_LIMIT
        ? content
        : {
            ...content,
            bytes: await fetchJobField(source, jobKey, content.field),
          },
    ),
  );
}

/** The list of waiting jobs is too long to search, so a job that is nowhere else is taken to be in it. */
function parseState(activeIndex: RespReply | undefined, scores: RespReply[]) {
  const index = scores.findIndex((score) => expectValue(score) !== null);
  const listState = typeof activeIndex === 'number' ? 'active' : 'waiting';
  const state: JobState = SORTED_STATES[index] ?? listState;
  const score = Number(scores[index]);
  return {
    state,
    failedAt: state === 'failed' ? score : undefined,
    dueAt:
      state === 'delayed'
        ? Math.floor(score / DELAYED_SCORE_FACTOR)
        : undefined,
  };
}

export async function fetchJobDetails(
  source: KeySource,
  queue: QueueId,
  id: ByteString,
): Promise<JobDetails> {
  const jobKey = getQueueKey(queue, id);
  const [replies, contents] = await Promise.all([
    source.executor
      .forKey(source.key)
      .runBatch([
        createSummaryCommand(queue, id),
        createMetaCommand(queue),
        ['HEXISTS', jobKey, 'parentKey'],
        ['LPOS', getStateKey(queue, 'active'), id, 'MAXLEN', MAX_ACTIVE_COUNT],
        ...SORTED_STATES.map((state) => [
          'ZSCORE',
          getStateKey(queue, state),
          id,
        ]),
      ]),
    fetchContents(source, jobKey),
  ]);
  const [summaryReply, metaReply, hasParent, activeIndex, ...scores] = replies;
  const summary = parseSummary(id, summaryReply);
  if (summary.name === undefined && contents.length === 0) {
    throw new AppError('queues.jobMissing', 'The hash of the job is gone');
  }
  const options = parseJson(
    v.object({ attempts: v.number() }),
    contents.find(({ field }) => field === 'opts')?.bytes,
  );
  return {
    ...summary,
    ...parseState(activeIndex, scores),
    maxAttemptCount: options?.attempts,
    hasParent: hasParent === 1,
    meta: parseMeta(metaReply),
    contents,
  };
}
