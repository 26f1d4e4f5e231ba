import { CliRunner } from '../cli/CliRunner';
import type { CommandCatalog } from '../cli/commandCatalog';
import { getCommandName } from '../cli/commandNames';
import type { CommandOutcome } from '../cli/commandOutcome';
import { type BoundedText, formatReply } from '../cli/formatReply';
import { createReplyMask } from '../cli/maskSecrets';
import { isQueuedReply } from '../cli/SocketState';
import type { Session } from '../connection/Session';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import type { ErrorInfo } from '../errors';
import { type RespReply, ServerError } from '../resp/reply';
import type { Writer } from '../write/Writer';
import {
  type JobOptions,
  type JobReport,
  type JobStatus,
  ZERO_COUNTS,
} from './JobReport';
import { type BatchLine, endsTransaction } from './parseBatch';

/** The characters of reply text that a batch keeps, shared equally among its lines. */
const MAX_TOTAL_REPLY_LENGTH = 20_000_000;
export const MAX_REPLY_LENGTH = 12_000;

export interface LineResult {
  line: BatchLine;
  outcome: 'succeeded' | 'failed' | 'unknown' | 'unsent';
  /** With secrets masked. Absent if the outcome is `unknown` or `unsent`. */
  reply?: BoundedText;
}

export interface BatchReport extends JobReport {
  /** In line order. Once the job has ended, there is one for every line. */
  results: readonly LineResult[];
  /** True if the job stopped between a MULTI and the reply to its EXEC. */
  hasOpenTransaction: boolean;
}

interface CommandBatchOptions extends JobOptions<BatchReport> {
  /** Required if a line writes. */
  writer?: Writer;
}

/** The reply to EXEC holds the errors of its queued commands. */
function hasError(reply: RespReply): boolean {
  const replies = Array.isArray(reply) ? reply : [reply];
  return replies.some((element) => element instanceof ServerError);
}

/** True for an EXEC that ran none of its commands: one was refused, or a watched key changed. */
function isAbortedExec({ args }: BatchLine, outcome: CommandOutcome): boolean {
  return (
    getCommandName(args) === 'EXEC' &&
    outcome.kind === 'reply' &&
    !Array.isArray(outcome.reply)
  );
}

function createResult(
  line: BatchLine,
  outcome: CommandOutcome,
  maxLength: number,
): LineResult {
  if (outcome.kind === 'failure') {
    return { line, outcome: outcome.wasSent ? 'unknown' : 'unsent' };
  }
  const { reply } = outcome;
  const filter = createReplyMask(line.args, { reply });
  return {
    line,
    outcome:
      hasError(reply) || isAbortedExec(line, outcome) ? 'failed' : 'succeeded',
    reply: formatReply(reply, line.args, { maxLength, filter }),
  };
}

/** Runs `lines` on sockets of their own, so that a SELECT ends with the batch. */
export async function runCommandBatch(
  session: Session,
  lines: readonly BatchLine[],
  catalog: CommandCatalog,
  { writer, signal, onProgress }: CommandBatchOptions = {},
): Promise<BatchReport> {
  const maxReplyLength = Math.min(
    MAX_REPLY_LENGTH,
    Math.floor(MAX_TOTAL_REPLY_LENGTH / lines.length),
  );
  const results: LineResult[] = [];
  const counts = { ...ZERO_COUNTS };
  let error: ErrorInfo | undefined;
  let hasOpenTransaction = false;
  /** The indexes in `results` of the commands that await an EXEC. */
  let queuedIndexes: number[] = [];

  const createReport = (status: JobStatus): BatchReport => ({
    status,
    totalCount: lines.length,
    counts: { ...counts },
    // Immer does not traverse a frozen array.
    results: Object.freeze(results.slice()),
    hasOpenTransaction,
  });
  const throttle = createThrottle(
    () => onProgress?.(createReport('running')),
    PROGRESS_INTERVAL_MS,
  );
  const failQueuedCommands = () => {
    for (const index of queuedIndexes) {
      const result = results[index];
      if (result) results[index] = { ...result, outcome: 'failed' };
    }
    counts.succeeded -= queuedIndexes.length;
    counts.failed += queuedIndexes.length;
  };
  const addOutcome = (outcome: CommandOutcome) => {
    const line = lines[results.length];
    if (line === undefined) throw new RangeError('More outcomes than lines');
    const result = createResult(line, outcome, maxReplyLength);
    if (isAbortedExec(line, outcome)) failQueuedCommands();
    if (endsTransaction(line.args)) queuedIndexes = [];
    if (outcome.kind === 'reply' && isQueuedReply(outcome.reply))
      queuedIndexes.push(results.length);
    results.push(result);
    if (result.outcome !== 'unsent') counts[result.outcome]++;
    if (outcome.kind === 'failure') error ??= outcome.error;
  };

  const runner = new CliRunner(session);
  runner.stateLost.subscribe((lostState) => {
    hasOpenTransaction ||= lostState === 'transaction';
  });
  await runner.runBatch(
    lines.map(({ args }) => args),
    {
      catalog,
      writer,
      signal,
      onProgress: (outcomes) => {
        outcomes.forEach(addOutcome);
        throttle.schedule();
      },
    },
  );
  runner.close();
  throttle.cancel();

  const lastResult = results[results.length - 1];
  const unsentLines = lines.slice(results.length);
  for (const line of unsentLines) results.push({ line, outcome: 'unsent' });

  if (error) return { ...createReport('failed'), error };
  if (unsentLines.length === 0) return createReport('finished');
  if (signal?.aborted) return createReport('cancelled');
  const lineNumber = lastResult?.line.lineNumber ?? 0;
  return {
    ...createReport('failed'),
    error:
      lastResult?.outcome === 'failed'
        ? { code: 'bulk.preconditionRefused', params: { lineNumber } }
        : { code: 'connection.lost' },
  };
}
