import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Unplug from 'lucide-react-native/icons/unplug';
import {
  SEVERITY_STYLES,
  type StatusStyle,
} from '../../components/severityStyles';
import { describeError } from '../../lib/describeError';
import type { ErrorCode, ErrorInfo } from '../../lib/errors';
import type { HealthCheck } from '../../lib/findings/checkHealth';
import { type Finding, needsAttention } from '../../lib/findings/Finding';
import {
  formatCount,
  formatDuration,
  formatPercent,
  formatSize,
} from '../../lib/format';
import { getMemoryFraction, type Metrics } from '../../lib/server/metrics';
import type { health } from '../../translations/resources/en';

/** The errors whose full text is too long for a row. */
const REASON_BY_CODE: Partial<Record<ErrorCode, keyof typeof health.reasons>> =
  {
    'connection.denied': 'denied',
    'connection.unsupported': 'unsupported',
    'connection.secretMissing': 'secretMissing',
    'connection.connectTimeout': 'silent',
    'connection.replyTimeout': 'silent',
    'connection.wrongPassword': 'wrongPassword',
    'connection.passwordRequired': 'passwordRequired',
    'connection.busy': 'busy',
    'connection.tooManyClients': 'tooManyClients',
    'transport.cancelled': 'interrupted',
    'transport.unreachable': 'unreachable',
    'transport.localNetworkUnreachable': 'unreachable',
    'transport.sshForwardingFailed': 'unreachable',
    'transport.unknownHostKey': 'unknownHostKey',
    'transport.changedHostKey': 'changedHostKey',
    'transport.sshAuthenticationFailed': 'sshRejected',
    'transport.certificateRejected': 'certificateRejected',
  };

export interface HealthDescription extends StatusStyle {
  text: string;
  figures: string[];
}

function describeReason(error: ErrorInfo): string {
  const reason = REASON_BY_CODE[error.code];
  return reason ? t(`health:reasons.${reason}`) : describeError(error).message;
}

function listFigures(metrics: Metrics): string[] {
  const { usedMemoryBytes, opsPerSecond } = metrics;
  const fraction = getMemoryFraction(metrics);
  return [
    fraction === undefined
      ? usedMemoryBytes !== undefined && formatSize(usedMemoryBytes)
      : t('health:row.memory', { percent: formatPercent(fraction) }),
    opsPerSecond !== undefined &&
      t('health:row.operations', { rate: formatCount(opsPerSecond) }),
  ].filter((figure) => figure !== false);
}

function describeHealthy(
  findings: readonly Finding[],
  { uptimeSeconds = 0 }: Metrics,
  nodeCount: number,
): string {
  if (nodeCount > 1)
    return t('health:row.healthyCluster', { count: nodeCount });
  return findings.some(({ kind }) => kind === 'restart')
    ? t('health:row.healthyStarted', {
        duration: formatDuration(uptimeSeconds),
      })
    : t('health:row.healthy');
}

/** Null stands for a server that has not answered yet. */
export function describeHealth(check: HealthCheck | null): HealthDescription {
  const neutral = { color: 'secondaryText' as const, figures: [] };
  if (check === null) {
    return { ...neutral, icon: CircleDashed, text: t('health:checking') };
  }
  if ('error' in check) {
    const reason = describeReason(check.error);
    return check.state === 'failed'
      ? { icon: Unplug, color: 'dangerText', text: reason, figures: [] }
      : {
          ...neutral,
          icon: CircleQuestionMark,
          text: t('health:row.unknown', { reason }),
        };
  }

  const { findings, metrics, nodeCount } = check;
  const figures = listFigures(metrics);
  const problem = findings.find(needsAttention);
  if (problem === undefined) {
    const text = describeHealthy(findings, metrics, nodeCount);
    return { icon: CircleCheck, color: 'successText', text, figures };
  }
  return { ...SEVERITY_STYLES[problem.severity], text: problem.title, figures };
}
