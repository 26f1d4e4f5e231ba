import { t } from 'i18next';
import { MAX_JSON_DEPTH } from '../../lib/json/JsonParser';
import type { JsonError } from '../../lib/json/validateJson';

export function describeJsonError({ line, column, reason }: JsonError): string {
  return t('value:json.error', {
    line,
    column,
    reason: t(`value:json.reasons.${reason}`, { limit: MAX_JSON_DEPTH }),
  });
}
