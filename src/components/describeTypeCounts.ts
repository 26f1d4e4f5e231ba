import { t } from 'i18next';
import { isKnownKeyType } from '../lib/values/keyTypes';

/** `480 strings, 2 hashes`. Each `type` is a TYPE reply. */
export function describeTypeCounts(
  types: readonly { type: string; keyCount: number }[],
): string {
  return types
    .map(({ type, keyCount: count }) =>
      isKnownKeyType(type)
        ? t(`analysis:typeCounts.${type}`, { count })
        : t('analysis:typeCounts.other', { count, type }),
    )
    .join(', ');
}
