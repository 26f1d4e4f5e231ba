import {
  type JobOptions,
  type JobReport,
  ZERO_COUNTS,
} from '../lib/bulk/JobReport';
import type { BatchLine } from '../lib/bulk/parseBatch';
import { type BatchReport, runCommandBatch } from '../lib/bulk/runCommandBatch';
import type { KeyJobReport } from '../lib/bulk/runCountedJob';
import { type KeyAction, runKeyJob } from '../lib/bulk/runKeyJob';
import type { ByteString } from '../lib/bytes/byteString';
import type { MaskContext } from '../lib/cli/cliEntry';
import { AppError } from '../lib/errors';
import { deleteBackedUpKeys } from '../lib/transfer/deleteBackedUpKeys';
import type { Writer } from '../lib/write/Writer';
import type { AppThunk } from './AppThunk';
import { discardCount, startCount } from './bulkCountThunks';
import {
  type BulkJob,
  jobCancelRequested,
  jobChanged,
  jobStarted,
  type JobTarget,
  selectIsJobRunning,
} from './bulkSlice';
import { takeBackup } from './transferThunks';
import type { Workspace } from './Workspace';

export interface KeyJobRequest {
  action: KeyAction;
  /** Distinct names. */
  keys: readonly ByteString[];
  /** The pattern whose count gave `keys`. Absent for a selection. */
  patternText?: string;
  uncountedNodes?: string[];
  /** Deletes only the keys that still equal their saved backup. */
  hasBackup?: boolean;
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
  workspace: Workspace,
  { initialReport, createJob, run }: JobDefinition<Report>,
): AppThunk<Promise<BulkJob>> {
  return async (dispatch, getState, { workspaces }) => {
    if (selectIsJobRunning(getState())) {
      throw new AppError('bulk.jobRunning', 'Another job is running');
    }
    const { session, bulkJob } = workspace;
    const target = {
      connectionId: session.connectionId,
      connectionName: session.connection.name,
      dbIndex: session.dbIndex,
    };

    dispatch(jobStarted(createJob(target, initialReport)));
    const report = await run({
      signal: bulkJob.start(),
      onProgress: (current) => dispatch(jobChanged(createJob(target, current))),
    });
    const wasSwitched = report.error && workspaces.active !== workspace;
    const job = createJob(
      target,
      wasSwitched ? { ...report, error: { code: 'bulk.switched' } } : report,
    );
    dispatch(jobChanged(job));
    return job;
  };
}

/** A deletion by pattern ends with a new count. */
export function startKeyJob(
  writer: Writer,
  { action, keys, patternText, uncountedNodes = [], hasBackup }: KeyJobRequest,
): AppThunk<Promise<BulkJob>> {
  return async (dispatch, getState, { workspaces }) => {
    const workspace = workspaces.get(writer.session.id);
    writer.record({ subject: patternText?.trim() });
    const isPatternDeletion =
      action.kind === 'delete' && patternText !== undefined;
    const backup = hasBackup ? dispatch(takeBackup(workspace)) : undefined;
    const job = await dispatch(
      trackJob<KeyJobReport>(workspace, {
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
          return backup
            ? deleteBackedUpKeys(writer, backup, keys.length, options)
            : runKeyJob(writer, action, keys, options);
        },
      }),
    ).finally(() => void backup?.file.remove());
    const shouldRecount =
      isPatternDeletion &&
      job.report.status !== 'failed' &&
      patternText === getState().bulk.patternText;
    if (shouldRecount) void dispatch(startCount(workspace));
    return job;
  };
}

/** Runs lines that have passed the CLI's rules. `writer` is required if one writes. */
export function startCommandJob(
  workspace: Workspace,
  lines: readonly BatchLine[],
  context: MaskContext,
  writer?: Writer,
): AppThunk<Promise<BulkJob>> {
  return trackJob<BatchReport>(workspace, {
    initialReport: {
      ...createInitialReport(lines.length),
      results: [],
      hasOpenTransaction: false,
    },
    createJob: (target, report) => ({ kind: 'batch', target, report }),
    run: (options) =>
      runCommandBatch(workspace.session, lines, context, {
        ...options,
        writer,
      }),
  });
}

/** The job stops after the batch that is in flight. */
export function cancelJob(): AppThunk {
  return (dispatch, _getState, { workspaces }) => {
    workspaces.active?.bulkJob.abort();
    dispatch(jobCancelRequested());
  };
}
