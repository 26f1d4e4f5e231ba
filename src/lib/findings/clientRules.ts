import { t } from 'i18next';
import { formatSize } from '../format';
import { getNumberField } from '../server/parseInfo';
import { sumRates } from '../server/rates';
import type { Finding, NodeFacts } from './Finding';
import { formatRate } from './formatRate';
import { createLink } from './links';

const NEAR_LIMIT_FRACTION = 0.9;
const LARGE_BUFFER_BYTES = 16 * 1024 ** 2;
/** On a small server, a buffer is already large at this share of `maxmemory`. */
const LARGE_BUFFER_FRACTION = 0.1;
const MIN_LARGE_BUFFER_BYTES = 2 * 1024 ** 2;

export function findClientPressure({
  sample,
  interval,
}: NodeFacts): Finding | undefined {
  const { clientCount, maxClientCount } = sample.metrics;
  const rejectionRate = sumRates([interval], 'rejectedConnections') ?? 0;
  const isKnown = clientCount !== undefined && !!maxClientCount;
  const isNearLimit =
    isKnown && clientCount >= maxClientCount * NEAR_LIMIT_FRACTION;
  if (!isNearLimit && rejectionRate === 0) return undefined;
  const shared = {
    kind: 'clients',
    evidence: isKnown
      ? t('findings:clients.usage', { clientCount, maxClientCount })
      : t('findings:clients.limit'),
    link: createLink('clients'),
  };
  return rejectionRate > 0
    ? {
        ...shared,
        stage: 'rejecting',
        severity: 'critical',
        title: t('findings:clients.rejecting', {
          count: rejectionRate,
          rate: formatRate(rejectionRate),
        }),
      }
    : {
        ...shared,
        stage: 'nearLimit',
        severity: 'warning',
        title: t('findings:clients.nearLimit'),
      };
}

export function findLargeBuffer({
  info,
  sample,
}: NodeFacts): Finding | undefined {
  const output = getNumberField(info, 'client_recent_max_output_buffer') ?? 0;
  const input = getNumberField(info, 'client_recent_max_input_buffer') ?? 0;
  // Those peaks include replicas and the last few seconds, so they count only while clients still hold that much.
  const byteCount = Math.min(
    Math.max(output, input),
    getNumberField(info, 'mem_clients_normal') ?? Infinity,
  );
  const limitShare =
    (sample.metrics.maxMemoryBytes || Infinity) * LARGE_BUFFER_FRACTION;
  const threshold = Math.min(
    LARGE_BUFFER_BYTES,
    Math.max(MIN_LARGE_BUFFER_BYTES, limitShare),
  );
  if (byteCount < threshold) return undefined;
  return {
    kind: 'largeBuffer',
    severity: 'warning',
    title: t('findings:largeBuffer.title', { size: formatSize(byteCount) }),
    evidence: t(`findings:largeBuffer.${output >= input ? 'output' : 'input'}`),
    link: createLink('clients'),
  };
}
