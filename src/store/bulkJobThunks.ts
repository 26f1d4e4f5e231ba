import {
  type JobOptions,
  type JobReport,
  ZERO_COUNTS,
} from '../lib/bulk/JobReport';
import type { BatchLine } from '../lib/bulk/parseBatch';
import { type BatchReport, runCommandBatch } from '../lib/bulk/runCommandBatch';
import {
  type KeyAction,
  type KeyJobReport,
  runKeyJob,
} from '../lib/bulk/runKeyJob';
import type { ByteString } from '../lib/bytes/byteString';
import type { CommandCatalog } from '../lib/cli/commandCatalog';
import type { Session } from '../lib/connection/Session';
import { AppError } from '../lib/errors';
import type { AppThunk } from './AppThunk';
import { discardCount, startCount } from './bulkCountThunks';
import {
  type BulkJob,
  jobChanged,
  jobStarted,
  type JobTarget,
  selectIsJobRunning,
} from './bulkSlice';
import { selectConnection } from './selectors';

export interface KeyJobRequest {
  action: KeyAction;
  /** Distinct names. */
  keys: readonly ByteString[];
  /** The pattern whose count gave `keys`. Absent for a selection. */
  patternText?: string;
  uncountedNodes?: string[];
}

interface JobDefinition<Report extends JobReport> {
  initialReport: Report;
  createJob: (target: JobTarget, report: Report) => BulkJob;
  run: (options: JobOptions<Report>) => Promise<Report>;
}

function createInitialReport(totalCount: number): JobReport {
  return { status: 'running', totalCount, counts: ZERO_COUNTS };
}

/** Mirrors a job in the store. Rejects with `bulk.jobRunning`, since one job runs at a time. */
function trackJob<Report extends JobReport>(
  session: Session,
  { initialReport, createJob, run }: JobDefinition<Report>,
): AppThunk<Promise<BulkJob>> {
  return async (dispatch, getState, context) => {
    if (selectIsJobRunning(getState())) {
      throw new AppError('bulk.jobRunning', 'Another job is running');
    }
    const connection = selectConnection(getState(), session.connectionId);
    const target = {
      sessionId: session.id,
      connectionName: connection?.name ?? '',
      dbIndex: session.dbIndex,
    };

    dispatch(jobStarted(createJob(target, initialReport)));
    const report = await run({
      isCancelled: () => getState().bulk.isCancellingJob,
      onProgress: (current) => dispatch(jobChanged(createJob(target, current))),
    });
    const wasSwitched = report.error && context.session !== session;
    const job = createJob(
      target,
      wasSwitched ? { ...report, error: { code: 'bulk.switched' } } : report,
    );
    dispatch(jobChanged(job));
    return job;
  };
}

/** Runs a job that has passed the write policy. A deletion by pattern ends with a new count. */
export function startKeyJob(
  session: Session,
  { action, keys, patternText, uncountedNodes = [] }: KeyJobRequest,
): AppThunk<Promise<BulkJob>> {
  return async (dispatch, getState) => {
    const isPatternDeletion =
      action.kind === 'delete' && patternText !== undefined;
    const job = await dispatch(
      trackJob<KeyJobReport>(session, {
        initialReport: {
          ...createInitialReport(keys.length),
          failures: [],
          unreachableNodes: [],
        },
        createJob: (target, report) => ({
          ...action,
          target,
          patternText,
          uncountedNodes,
          report,
        }),
        run: (options) => {
          if (isPatternDeletion) dispatch(discardCount());
          return runKeyJob(session, action, keys, options);
        },
      }),
    );
    const shouldRecount =
      isPatternDeletion &&
      job.report.status !== 'failed' &&
      patternText === getState().bulk.patternText;
    if (shouldRecount) void dispatch(startCount(session));
    return job;
  };
}

/** Runs lines that have passed the CLI's rules and the write policy. */
export function startCommandJob(
  session: Session,
  lines: readonly BatchLine[],
  catalog: CommandCatalog,
): AppThunk<Promise<BulkJob>> {
  return trackJob<BatchReport>(session, {
    initialReport: {
      ...createInitialReport(lines.length),
      results: [],
      hasOpenTransaction: false,
    },
    createJob: (target, report) => ({ kind: 'batch', target, report }),
    run: (options) => runCommandBatch(session, lines, catalog, options),
  });
}
