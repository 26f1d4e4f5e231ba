import { t } from 'i18next';
import { formatCount, formatSize } from '../format';

/** `0.3`, `7.5`, `1,204`. A rate above zero is never rounded to zero. */
export function formatRate(perSecond: number): string {
  if (perSecond >= 10 || perSecond === 0) {
    return formatCount(Math.round(perSecond));
  }
  return String(Math.max(0.1, Math.round(perSecond * 10) / 10));
}

export function formatByteRate(bytesPerSecond: number): string {
  return t('findings:byteRate', { size: formatSize(bytesPerSecond) });
}
