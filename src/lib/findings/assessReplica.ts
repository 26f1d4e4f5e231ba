import { t } from 'i18next';
import { formatDuration, formatPercent } from '../format';
import { POLL_INTERVAL_MS } from '../server/metricHistory';
import type { NodeSample } from '../server/NodeSample';
import {
  getApplyRate,
  getWriteRate,
  measureLag,
  type ReplicaLag,
} from '../server/replicaLag';
import type { PrimaryLink, ReplicaLink } from '../server/replication';
import { formatByteRate } from './formatRate';

const MIN_LAG_SECONDS = 5;
/** For a lag whose duration is known only as a minimum. */
const MIN_LAG_BYTES = 1024 ** 2;
/** A replica acknowledges every second. */
const MAX_REPLICA_SILENCE_SECONDS = 5;
/** An idle primary pings every 10 seconds by default. */
const MAX_PRIMARY_SILENCE_SECONDS = 25;
/** Two rates that differ by less than this share count as equal. */
const RATE_TOLERANCE = 0.2;

export interface ReplicaAssessment {
  state: 'inSync' | 'connected' | 'behind' | 'silent' | 'syncing' | 'down';
  lag?: ReplicaLag;
  /** A sentence on why the state is not a healthy one. */
  cause?: string;
}

function isLagging({ byteCount, seconds = 0, precision }: ReplicaLag): boolean {
  return (
    seconds >= MIN_LAG_SECONDS ||
    (precision === 'minimum' && byteCount >= MIN_LAG_BYTES)
  );
}

function describeThroughput(history: readonly NodeSample[], address: string) {
  const writeRate = getWriteRate(history);
  const applyRate = getApplyRate(history, address);
  if (writeRate === undefined || applyRate === undefined) return undefined;
  const rates = {
    writeRate: formatByteRate(writeRate),
    applyRate: formatByteRate(applyRate),
  };
  if (applyRate === 0) return t('findings:replica.stalled', rates);
  if (applyRate < writeRate * (1 - RATE_TOLERANCE)) {
    return t('findings:replica.fallingBehind', rates);
  }
  const isCatchingUp = applyRate > writeRate * (1 + RATE_TOLERANCE);
  return t(
    `findings:replica.${isCatchingUp ? 'catchingUp' : 'delayed'}`,
    rates,
  );
}

/** Assesses a replica from the `history` of its primary. */
export function assessReplica(
  history: readonly NodeSample[],
  replica: ReplicaLink,
): ReplicaAssessment {
  if (replica.isSyncing) {
    return { state: 'syncing', cause: t('findings:replica.fullSync') };
  }
  const lag = measureLag(history, replica);
  const { silenceSeconds = 0 } = replica;
  const isSilent = silenceSeconds >= MAX_REPLICA_SILENCE_SECONDS;
  const cause = isSilent
    ? t('findings:replica.silence', {
        duration: formatDuration(silenceSeconds),
      })
    : describeThroughput(history, replica.address);
  if (lag && isLagging(lag)) return { state: 'behind', lag, cause };
  if (isSilent) return { state: 'silent', lag, cause };
  return { state: lag?.seconds === 0 ? 'inSync' : 'connected', lag };
}

/** Assesses a replica from its own INFO, which does not give its primary's offset. */
export function assessPrimaryLink({
  address,
  state,
  silenceSeconds,
  syncFraction,
}: PrimaryLink): ReplicaAssessment {
  if (state === 'syncing') {
    const cause =
      syncFraction === undefined
        ? t('findings:replica.fullSync')
        : t('findings:replica.syncProgress', {
            percent: formatPercent(syncFraction),
          });
    return { state, cause };
  }
  const params = { address, duration: formatDuration(silenceSeconds ?? 0) };
  if (state === 'down') {
    const name = silenceSeconds === undefined ? 'neverLinked' : 'linkLost';
    return { state, cause: t(`findings:replica.${name}`, params) };
  }
  return (silenceSeconds ?? 0) >= MAX_PRIMARY_SILENCE_SECONDS
    ? { state: 'silent', cause: t('findings:replica.primarySilence', params) }
    : { state: 'connected' };
}

/** `26s`, `under 2s`, `about 26s` or `at least 2s`. Undefined until the duration is known. */
export function formatLagDuration({
  byteCount,
  seconds,
  precision,
}: ReplicaLag) {
  if (seconds === undefined) return undefined;
  if (seconds === 0 && byteCount > 0) {
    const duration = formatDuration(POLL_INTERVAL_MS / 1000);
    return t('findings:replica.maximum', { duration });
  }
  const duration = formatDuration(seconds);
  return precision
    ? t(`findings:replica.${precision}`, { duration })
    : duration;
}
