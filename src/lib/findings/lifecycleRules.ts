import { t } from 'i18next';
import { formatDuration } from '../format';
import type { ServerEvent } from '../server/events';
import { getField, getNumberField } from '../server/parseInfo';
import type { Finding, NodeFacts } from './Finding';
import { createLink } from './links';

/** How long a restart, a failover or the loss of a replica stays a finding. */
const RECENT_EVENT_MS = 600_000;

export function listRecentEvents(
  events: readonly ServerEvent[],
  address: string,
  nowMs: number,
): ServerEvent[] {
  return events.filter(
    (event) =>
      event.address === address && nowMs - event.atMs <= RECENT_EVENT_MS,
  );
}

export function findLoading({ info }: NodeFacts): Finding | undefined {
  if (getField(info, 'loading') !== '1') return undefined;
  return {
    kind: 'loading',
    severity: 'critical',
    title: t('findings:loading.title'),
    evidence: t('findings:loading.evidence'),
  };
}

/** Only Valkey reports a pause. */
export function findWritePause({ info }: NodeFacts): Finding | undefined {
  if (getField(info, 'paused_actions') !== 'write') return undefined;
  const remainingMs = getNumberField(info, 'paused_timeout_milliseconds') ?? 0;
  return {
    kind: 'writePause',
    severity: 'critical',
    title: t('findings:writePause.title'),
    evidence: t('findings:writePause.evidence', {
      duration: formatDuration(remainingMs / 1000),
    }),
    link: createLink('clients'),
  };
}

/** INFO does not tell a restart from a first start, so only one that the app saw needs attention. */
export function findRestart({
  sample,
  events,
}: NodeFacts): Finding | undefined {
  const { uptimeSeconds = Infinity } = sample.metrics;
  if (uptimeSeconds * 1000 > RECENT_EVENT_MS) return undefined;
  const hasRestartEvent = events.some(({ kind }) => kind === 'restart');
  const duration = formatDuration(uptimeSeconds);
  return {
    kind: 'restart',
    severity: hasRestartEvent ? 'warning' : 'notice',
    title: t(`findings:restart.${hasRestartEvent ? 'title' : 'started'}`, {
      duration,
    }),
    evidence: t('findings:restart.evidence'),
    isEvent: true,
  };
}

/** INFO does not date a failover, so this reports those between two of the app's readings. */
export function findFailover({
  sample,
  events,
}: NodeFacts): Finding | undefined {
  const event = events.find(({ kind }) => kind === 'failover');
  if (event === undefined) return undefined;
  return {
    kind: 'failover',
    severity: 'warning',
    title: t('findings:failover.title', {
      duration: formatDuration((sample.atMs - event.atMs) / 1000),
    }),
    evidence: t('findings:failover.evidence', { event: event.text }),
    link: createLink('replicas'),
    isEvent: true,
  };
}
