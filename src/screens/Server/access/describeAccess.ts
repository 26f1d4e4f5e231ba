import { t } from 'i18next';
import type { Denial } from '../../../lib/access/aclLog';
import type { AclUser } from '../../../lib/access/aclUsers';
import { describeRules } from '../../../lib/access/describeRules';

export function describeDenial({ reason, object }: Denial): string {
  if (reason === 'command') return object.replace('|', ' ').toUpperCase();
  const isKnown = reason === 'auth' || reason === 'key' || reason === 'channel';
  return t(`access:denials.${isKnown ? reason : 'other'}`, { reason, object });
}

/** One paragraph for the user's own rules, and one for each selector. */
export function listPermissions({ ruleSets }: AclUser): string[] {
  return ruleSets
    .map(describeRules)
    .map((rules, index) =>
      index === 0 ? rules : t('access:users.selector', { rules }),
    );
}
