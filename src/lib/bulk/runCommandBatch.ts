import type { MaskContext } from '../cli/cliEntry';
import { CliRunner } from '../cli/CliRunner';
import { getOutcomeNode } from '../cli/commandOutcome';
import type { Session } from '../connection/Session';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import type { ErrorInfo } from '../errors';
import type { Writer } from '../write/Writer';
import { BatchResults, type LineResult } from './BatchResults';
import type { JobOptions, JobReport, JobStatus } from './JobReport';
import type { BatchLine } from './parseBatch';

/** More than a result shows. It bounds the raw replies of one pipeline. */
const MAX_REPLY_BYTE_COUNT = 16 * 1024;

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

/** Explains a batch that ended after `lastResult` although no command lacked a reply. */
function getStopCause(lastResult: LineResult | undefined): ErrorInfo {
  if (lastResult?.status !== 'failed') return { code: 'connection.lost' };
  const { lineNumber } = lastResult.line;
  return { code: 'bulk.preconditionRefused', params: { lineNumber } };
}

/** Runs `lines` on sockets of their own, so that a SELECT ends with the batch. */
export async function runCommandBatch(
  session: Session,
  lines: readonly BatchLine[],
  context: MaskContext,
  { writer, signal, onProgress }: CommandBatchOptions = {},
): Promise<BatchReport> {
  const batch = new BatchResults(lines, context, session.dbIndex);
  let error: ErrorInfo | undefined;
  let hasOpenTransaction = false;

  const createReport = (status: JobStatus): BatchReport => ({
    status,
    totalCount: lines.length,
    counts: { ...batch.counts },
    // Immer does not traverse a frozen array.
    results: Object.freeze(batch.results.slice()),
    hasOpenTransaction,
  });
  const throttle = createThrottle(
    () => onProgress?.(createReport('running')),
    PROGRESS_INTERVAL_MS,
  );

  const runner = new CliRunner(session);
  runner.stateLost.subscribe((lostState) => {
    hasOpenTransaction ||= lostState === 'transaction';
  });
  await session.runJob(signal, ({ waitUntilReady }) =>
    runner.runBatch(
      lines.map(({ args }) => args),
      {
        catalog: context.catalog,
        writer,
        signal,
        waitUntilReady,
        maxReplyByteCount: MAX_REPLY_BYTE_COUNT,
        onOutcome: (outcome) => {
          batch.addOutcome(outcome, getOutcomeNode(outcome, session));
          if (outcome.kind === 'failure') error ??= outcome.error;
          throttle.schedule();
        },
      },
    ),
  );
  runner.close();
  throttle.cancel();

  const isComplete = batch.results.length === lines.length;
  if (!isComplete && !signal?.aborted) {
    error ??= getStopCause(batch.results.at(-1));
  }
  batch.markRemainingNotRun();
  writer?.record(batch.log.describeChange());
  if (error) return { ...createReport('failed'), error };
  return createReport(isComplete ? 'finished' : 'cancelled');
}
