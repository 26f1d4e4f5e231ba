import { t } from 'i18next';
import { formatPercent, formatSize } from '../format';
import { getLimitBehavior } from '../server/memoryLimit';
import { sumMemoryUsage } from '../server/memoryUsage';
import { getMemoryFraction } from '../server/metrics';
import { getField, getNumberField } from '../server/parseInfo';
import { sumRates } from '../server/rates';
import type { Finding, FindingLink, NodeFacts } from './Finding';
import { formatRate } from './formatRate';
import { createLink } from './links';

const NEAR_LIMIT_FRACTION = 0.9;
/** A server that refuses writes hovers just below its limit, as buffers come and go. */
const FULL_FRACTION = 0.99;
const CRITICAL_EVICTIONS_PER_SECOND = 10;
/** Buffers that hold this share of the memory are a likelier cause than the data. */
const BUFFER_CAUSE_FRACTION = 0.25;
const MIN_FRAGMENTATION_RATIO = 1.5;
/** The ratio of a small server is high whatever it holds. */
const MIN_FRAGMENTATION_BYTES = 64 * 1024 ** 2;

function createCauseLink({ info, sample }: NodeFacts): FindingLink {
  const { clients = 0, replication = 0 } = sumMemoryUsage([info]) ?? {};
  const causeBytes =
    (sample.metrics.usedMemoryBytes ?? Infinity) * BUFFER_CAUSE_FRACTION;
  if (Math.max(clients, replication) < causeBytes)
    return createLink('analysis');
  return createLink(clients > replication ? 'clients' : 'replicas');
}

/** One finding for the whole course: near the limit, evicting, or refusing writes. */
export function findMemoryPressure(facts: NodeFacts): Finding | undefined {
  const { info, sample, interval } = facts;
  // By default a replica ignores `maxmemory`, and leaves evictions to its primary.
  const isReplica = sample.replication?.primary !== undefined;
  const fraction = getMemoryFraction(sample.metrics);
  const evictionRate = sumRates([interval], 'evictedKeys') ?? 0;
  const isNearLimit = !isReplica && (fraction ?? 0) >= NEAR_LIMIT_FRACTION;
  if (!isNearLimit && evictionRate === 0) return undefined;

  const behavior = getLimitBehavior(info);
  const params = {
    percent: formatPercent(fraction ?? 0),
    limit: formatSize(sample.metrics.maxMemoryBytes ?? 0),
    policy: getField(info, 'maxmemory_policy'),
  };
  const usage =
    fraction === undefined ? [] : [t('findings:memory.usage', params)];
  const shared = {
    kind: 'memory',
    evidence: [...usage, t(`findings:memory.${behavior}`, params)].join(' '),
    link: createCauseLink(facts),
  };
  if (evictionRate > 0) {
    const isCritical = evictionRate >= CRITICAL_EVICTIONS_PER_SECOND;
    return {
      ...shared,
      stage: 'evicting',
      severity: isCritical ? 'critical' : 'warning',
      title: t('findings:memory.evicting', {
        count: evictionRate,
        rate: formatRate(evictionRate),
      }),
    };
  }
  const canEvict = behavior !== 'refuses' && behavior !== 'lacksTtl';
  const isFull = !canEvict && (fraction ?? 0) >= FULL_FRACTION;
  const stage = isFull ? 'full' : 'nearLimit';
  return {
    ...shared,
    stage,
    severity: isFull ? 'critical' : 'warning',
    title: t(`findings:memory.${stage}`),
  };
}

export function findFragmentation({
  info,
  sample,
}: NodeFacts): Finding | undefined {
  const ratio = getNumberField(info, 'mem_fragmentation_ratio') ?? 0;
  const wastedBytes = getNumberField(info, 'mem_fragmentation_bytes') ?? 0;
  if (ratio < MIN_FRAGMENTATION_RATIO) return undefined;
  if (wastedBytes < MIN_FRAGMENTATION_BYTES) return undefined;
  return {
    kind: 'fragmentation',
    severity: 'warning',
    title: t('findings:fragmentation.title', { size: formatSize(wastedBytes) }),
    evidence: t('findings:fragmentation.evidence', {
      ratio: ratio.toFixed(1),
      used: formatSize(sample.metrics.usedMemoryBytes ?? 0),
    }),
    link: createLink('defragmentation'),
  };
}
