import { t } from 'i18next';
import { formatName } from '../bytes/nameText';
import type { Change } from './Change';

const COUNT_NAMES = [
  'applied',
  'skipped',
  'failed',
  'unknown',
  'notRun',
] as const;

/** `1,197 applied, 3 failed`. Empty for a write of one key or command. */
export function describeCounts({ counts = {} }: Change): string {
  const parts = COUNT_NAMES.map((name) => ({ name, count: counts[name] ?? 0 }));
  if (parts.reduce((sum, { count }) => sum + count, 0) <= 1) return '';
  return parts
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => t(`changes:counts.${name}`, { count }))
    .join(', ');
}

/** `cart:7`, `cart:7 and 2 more`, or the subject. Holds no value. */
export function describeTarget({ subject, keys, hasMoreKeys }: Change): string {
  const [firstKey] = keys;
  if (firstKey === undefined || (subject && keys.length > 1)) {
    return subject ?? '';
  }
  const name = formatName(firstKey);
  if (hasMoreKeys) return t('changes:target.many', { name });
  const count = keys.length - 1;
  return count === 0 ? name : t('changes:target.several', { name, count });
}

export function describeStatus({ status, isReverted }: Change): string {
  return t(`changes:status.${isReverted ? 'reverted' : status}`);
}
