import { t } from 'i18next';
import { formatEndpoint } from '../../lib/connection/Connector';
import type { ServerCondition } from '../../lib/connection/serverCondition';
import { formatDuration, formatPercent, formatSize } from '../../lib/format';

const ns = 'connection';

export interface ConditionDescription {
  title: string;
  message: string;
  /** The node, and figures that change from poll to poll. May be empty. */
  caption: string;
}

function getTextContext(condition: ServerCondition): string | undefined {
  if (condition.kind === 'busy') return condition.killCommand;
  return condition.kind === 'persistenceFailed' && condition.isAppendOnlyFile
    ? 'appendOnlyFile'
    : undefined;
}

function describeCause(condition: ServerCondition): string[] {
  if (condition.kind !== 'clusterDown') return [];
  const { failedAddresses, unassignedSlotCount } = condition;
  if (failedAddresses.length > 0) {
    const count = failedAddresses.length;
    const addresses = failedAddresses.join(', ');
    return [t('conditions.clusterDown.failed', { ns, count, addresses })];
  }
  return [
    unassignedSlotCount > 0
      ? t('conditions.clusterDown.unassigned', {
          ns,
          count: unassignedSlotCount,
        })
      : t('conditions.clusterDown.partitioned', { ns }),
  ];
}

function listFigures(condition: ServerCondition): string[] {
  const figures: string[] = [];
  if (condition.kind === 'outOfMemory') {
    const used = formatSize(condition.usedBytes);
    const limit = formatSize(condition.maxBytes);
    figures.push(t('conditions.outOfMemory.usage', { ns, used, limit }));
  }
  if (condition.kind === 'loading' && condition.progress !== undefined) {
    const percent = formatPercent(condition.progress);
    figures.push(t('conditions.loading.progress', { ns, percent }));
  }
  if ('remainingSeconds' in condition && condition.remainingSeconds) {
    const duration = formatDuration(condition.remainingSeconds);
    figures.push(t('conditions.remaining', { ns, duration }));
  }
  return figures;
}

/** Says what is wrong, what still works, and the next step. */
export function describeCondition(
  condition: ServerCondition,
  isCluster: boolean,
): ConditionDescription {
  const options = { ns, context: getTextContext(condition) } as const;
  const nodeLabels =
    isCluster && condition.kind !== 'clusterDown'
      ? [
          t('conditions.onNode', {
            ns,
            address: formatEndpoint(condition.endpoint),
          }),
        ]
      : [];
  return {
    title: t(`conditions.${condition.kind}.title`, options),
    message: [
      ...describeCause(condition),
      t(`conditions.${condition.kind}.message`, options),
    ].join(' '),
    caption: [...nodeLabels, ...listFigures(condition)].join(' · '),
  };
}
