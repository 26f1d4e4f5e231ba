import dayjs from 'dayjs';
import { t } from 'i18next';
import type { Growth } from '../../lib/analysis/compareSnapshots';
import { formatRelativeTime, formatSize } from '../../lib/format';
import type { PatternUsage } from '../../lib/patterns/PatternTable';
import type { ColorName } from '../../theme';
import { formatShare } from './describeAnalysis';

export function describeTtls({ expiringCount, persistentCount }: PatternUsage) {
  const count = expiringCount + persistentCount;
  if (count === 0) return undefined;
  if (persistentCount === 0) return t('analysis:patterns.allExpire', { count });
  if (expiringCount === 0) return t('analysis:patterns.noneExpire', { count });
  const share = formatShare(persistentCount / count);
  return t('analysis:patterns.someExpire', { share });
}

/** `+1.4 GB`, `≈ −64 MB`, `+12 keys` */
export function formatGrowth({ measure, difference, isEstimate }: Growth) {
  if (difference === 0) {
    return t(isEstimate ? 'analysis:growth.similar' : 'analysis:growth.none');
  }
  const count = Math.abs(difference);
  const amount =
    measure === 'byteCount'
      ? formatSize(count)
      : t('analysis:keyCount', { count });
  return `${isEstimate ? '≈ ' : ''}${difference > 0 ? '+' : '−'}${amount}`;
}

export function describeGrowth(growth: Growth): string {
  const change = formatGrowth(growth);
  return growth.isNew ? t('analysis:growth.new', { change }) : change;
}

export function getGrowthColor({ difference }: Growth): ColorName {
  return difference > 0 ? 'dangerText' : 'secondaryText';
}

/** `Since 09:41`, `Since yesterday`, `Since 3 Jan` */
export function describeBaseline(startedAt: number, nowMs: number): string {
  const startTime = dayjs(startedAt);
  const time =
    dayjs(nowMs).diff(startTime, 'hour') < 24
      ? startTime.format('HH:mm')
      : formatRelativeTime(startedAt, nowMs);
  return t('analysis:growth.since', {
    time: time.charAt(0).toLowerCase() + time.slice(1),
  });
}
