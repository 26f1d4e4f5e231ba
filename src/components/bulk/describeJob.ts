import { t } from 'i18next';
import {
  getProcessedCount,
  getUnsentCount,
  type OutcomeCounts,
} from '../../lib/bulk/JobReport';
import type { TtlOptions } from '../../lib/bulk/TtlWriter';
import type { Session } from '../../lib/connection/Session';
import { formatCount, formatDuration } from '../../lib/format';
import type { BulkJob } from '../../store/bulkSlice';
import { markBold, markCode } from '../ui';

export type OutcomeName = keyof OutcomeCounts | 'unsent';

const OUTCOME_NAMES: readonly OutcomeName[] = [
  'succeeded',
  'missing',
  'failed',
  'unchanged',
  'discarded',
  'unknown',
  'unsent',
];

export interface OutcomeDescription {
  name: OutcomeName;
  count: number;
  label: string;
}

export function getTtlOperation({ ttlSeconds }: TtlOptions) {
  return ttlSeconds === null ? 'persist' : 'expire';
}

function getOperation(job: BulkJob) {
  return job.kind === 'ttl' ? getTtlOperation(job) : job.kind;
}

/** `Deleting keys`, `Delete finished` */
export function getJobTitle(job: BulkJob): string {
  const operation = getOperation(job);
  const { status } = job.report;
  return status === 'running'
    ? t(`bulk:job.running.${operation}`)
    : t(`bulk:job.ended.${status}`, { name: t(`bulk:job.name.${operation}`) });
}

/** True if the job ran in another connection or database than `session`. */
export function isForeignJob(
  { target }: BulkJob,
  session?: Pick<Session, 'connectionId' | 'dbIndex'>,
): boolean {
  return (
    target.connectionId !== session?.connectionId ||
    target.dbIndex !== session.dbIndex
  );
}

export function describeProgress({ report }: BulkJob) {
  const done = getProcessedCount(report.counts);
  const total = report.totalCount;
  return {
    fraction: done / total,
    detail: t('bulk:job.progress', { done, total }),
  };
}

function getOutcomeLabel(job: BulkJob, name: OutcomeName): string {
  const operation = getOperation(job);
  if (name === 'succeeded') return t(`bulk:job.outcome.succeeded.${operation}`);
  if (name === 'unsent' && job.kind === 'batch') {
    return t('bulk:job.outcome.notRun');
  }
  if (name !== 'unchanged') return t(`bulk:job.outcome.${name}`);
  const ttlOperation = operation === 'persist' ? 'persist' : 'expire';
  return t(`bulk:job.outcome.unchanged.${ttlOperation}`);
}

/** The successes and failures, and any other outcome that occurred. */
export function listOutcomes(job: BulkJob): OutcomeDescription[] {
  const { report } = job;
  const counts = {
    ...report.counts,
    unsent: report.status === 'running' ? 0 : getUnsentCount(report),
  };
  return OUTCOME_NAMES.filter(
    (name) => counts[name] > 0 || name === 'succeeded' || name === 'failed',
  ).map((name) => ({
    name,
    count: counts[name],
    label: getOutcomeLabel(job, name),
  }));
}

/** `1,197 deleted, 3 failed` */
export function formatOutcomes(outcomes: OutcomeDescription[]): string {
  return outcomes
    .filter(({ name, count }) => count > 0 || name === 'succeeded')
    .map(({ count, label }) => `${formatCount(count)} ${label}`)
    .join(', ');
}

/** The texts of the confirmation. Without `patternText`, they refer to a selection. */
export function describeTtlChange(
  options: TtlOptions,
  count: number,
  patternText?: string,
) {
  const operation = getTtlOperation(options);
  const subject =
    patternText === undefined
      ? t('bulk:ttl.selectionSubject')
      : t('bulk:ttl.subject', { pattern: markCode(patternText.trim()) });
  return {
    title: t(`bulk:ttl.${operation}.title`, { count }),
    message: t(`bulk:ttl.${operation}.message`, {
      subject,
      duration: markBold(formatDuration(options.ttlSeconds ?? 0)),
      context: options.isOnlyWithoutTtl ? 'onlyWithoutTtl' : undefined,
    }),
    confirmLabel: t(`bulk:ttl.${operation}.confirm`),
  };
}
