import { t } from 'i18next';
import type { Denial } from '../access/aclLog';
import { asBytes } from '../bytes/byteString';
import { toDisplayText } from '../bytes/escapedText';
import { formatDuration, formatLatency, formatPercent } from '../format';
import { groupBy } from '../groupBy';
import { getCallerName } from '../server/Call';
import { MAX_SLOW_CALL_COUNT } from '../server/NodeProbe';
import { findInterval, getIncrease, listSessionSamples } from '../server/rates';
import type { RawSlowLogEntry } from '../server/slowLog';
import type { Finding, NodeFacts } from './Finding';
import { formatRate } from './formatRate';
import { createLink } from './links';

const LOG_WINDOW_MS = 60_000;
/** The slow log's default threshold. A server with a lower one also logs fast calls. */
const SLOW_CALL_MS = 10;
const MIN_SLOW_CALL_COUNT = 3;
const VERY_SLOW_CALL_MS = 100;
const CRITICAL_CALL_MS = 1000;
const MAX_COMMAND_NAME_LENGTH = 32;
/** One mistyped password is no incident. */
const MIN_FAILED_SIGN_IN_COUNT = 3;
const MIN_ERROR_COUNT = 5;
const MIN_ERROR_FRACTION = 0.01;
/** An older or restricted server refuses a few commands of each socket that the app opens. */
const MIN_ERRORS_PER_SECOND = 1;
/** Clients expect these, and act on them. */
const ROUTINE_ERRORS = ['MOVED', 'ASK', 'REDIRECT', 'NOSCRIPT', 'BUSYGROUP'];
const REFUSED_WRITE_ERRORS = ['OOM', 'READONLY', 'MISCONF', 'NOREPLICAS'];

export function formatCommandName({ args }: RawSlowLogEntry): string {
  const name = asBytes(args[0]?.slice(0, MAX_COMMAND_NAME_LENGTH) ?? '');
  return toDisplayText(name).toUpperCase();
}

function sumDurations(calls: readonly RawSlowLogEntry[]): number {
  return calls.reduce((sum, { durationMs }) => sum + durationMs, 0);
}

/** Reports the command that took the most time. */
export function findSlowCommand({
  slowCalls,
  sample,
}: NodeFacts): Finding | undefined {
  const loggedCalls = slowCalls.filter(
    ({ atMs }) => sample.clockMs - atMs <= LOG_WINDOW_MS,
  );
  const callsByCommand = groupBy(
    loggedCalls.filter(({ durationMs }) => durationMs >= SLOW_CALL_MS),
    formatCommandName,
  );
  const getMaxMs = (calls: readonly RawSlowLogEntry[]) =>
    Math.max(...calls.map(({ durationMs }) => durationMs));
  const [calls] = [...callsByCommand.values()]
    .filter(
      (group) =>
        group.length >= MIN_SLOW_CALL_COUNT ||
        getMaxMs(group) >= VERY_SLOW_CALL_MS,
    )
    .sort((first, second) => sumDurations(second) - sumDurations(first));
  if (calls === undefined) return undefined;

  const callers = new Set(calls.map(getCallerName));
  const [client] = callers.size === 1 ? callers : [];
  const isTruncated = loggedCalls.length === MAX_SLOW_CALL_COUNT;
  const params = {
    count: calls.length,
    threshold: formatLatency(SLOW_CALL_MS),
    duration: formatLatency(getMaxMs(calls)),
  };
  const summary = isTruncated
    ? t('findings:slowCommand.manyCalls', params)
    : t('findings:slowCommand.calls', params);
  const source = client ? [t('findings:slowCommand.client', { client })] : [];
  return {
    kind: 'slowCommand',
    severity: getMaxMs(calls) >= CRITICAL_CALL_MS ? 'critical' : 'warning',
    title: t('findings:slowCommand.title', {
      command: formatCommandName(calls[0]),
    }),
    evidence: [summary, ...source].join(' '),
    link: createLink('slowCalls'),
  };
}

/** Names a denied command, but not a key or a channel, since a finding goes into the incident report. */
function describeDenial({ reason, username, object }: Denial): string {
  if (reason === 'command') {
    const command = object.replace('|', ' ').toUpperCase();
    return t('findings:denials.command', { username, command });
  }
  const isKnown = reason === 'auth' || reason === 'key' || reason === 'channel';
  return t(`findings:denials.${isKnown ? reason : 'other'}`, { username });
}

export function findDenials({
  denials,
  sample,
}: NodeFacts): Finding | undefined {
  const [denial] = denials
    .filter(({ atMs }) => sample.clockMs - atMs <= LOG_WINDOW_MS)
    .filter(
      ({ reason, count }) =>
        reason !== 'auth' || count >= MIN_FAILED_SIGN_IN_COUNT,
    )
    .sort((first, second) => second.count - first.count);
  if (denial === undefined) return undefined;
  return {
    kind: 'denials',
    severity: 'warning',
    title: describeDenial(denial),
    evidence: t('findings:denials.evidence', {
      count: denial.count,
      duration: formatDuration(
        Math.max(0, sample.clockMs - denial.atMs) / 1000,
      ),
    }),
    link: createLink('denials'),
  };
}

export function findErrors({ history }: NodeFacts): Finding | undefined {
  // An interval across sessions would include the errors of the app's own connect.
  const interval = findInterval(listSessionSamples(history));
  if (interval === undefined) return undefined;
  const errors = [...interval.last.errorCounts]
    .filter(([name]) => !ROUTINE_ERRORS.includes(name))
    .map(([name, count]) => ({
      name,
      count: Math.max(0, count - (interval.first.errorCounts.get(name) ?? 0)),
    }))
    .sort((first, second) => second.count - first.count);
  const errorCount = errors.reduce((sum, { count }) => sum + count, 0);
  const commandCount = getIncrease(interval, 'commands') ?? 0;
  const refusal = errors.find(
    ({ name, count }) =>
      REFUSED_WRITE_ERRORS.includes(name) && count >= MIN_ERROR_COUNT,
  );
  const isFrequent =
    errorCount >=
    Math.max(
      MIN_ERROR_COUNT,
      commandCount * MIN_ERROR_FRACTION,
      interval.seconds * MIN_ERRORS_PER_SECOND,
    );
  const error = refusal ?? (isFrequent ? errors[0] : undefined);
  if (error === undefined) return undefined;

  const rate = (refusal?.count ?? errorCount) / interval.seconds;
  const name = refusal ? 'refusedWrites' : 'errorReplies';
  return {
    kind: 'errors',
    stage: name,
    severity: refusal ? 'critical' : 'warning',
    title: t(`findings:${name}.title`, { count: rate, rate: formatRate(rate) }),
    evidence: t(`findings:${name}.evidence`, {
      name: error.name,
      percent: formatPercent(error.count / errorCount),
    }),
    link: createLink('commands'),
  };
}
