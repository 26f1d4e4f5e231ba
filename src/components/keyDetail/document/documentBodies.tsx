import { t } from 'i18next';
import { formatCount, formatSize } from '../../../lib/format';
import {
  type DocumentValue,
  isPartialValue,
} from '../../../lib/values/DocumentValue';
import { countRootChildren } from '../../../lib/values/jsonValue';
import type { KeyBody, KeyStat } from '../KeyBody';
import { DocumentView } from './DocumentView';

function getLengthStat({ totalByteCount }: DocumentValue): KeyStat {
  return { value: formatSize(totalByteCount), label: t('value:stats.length') };
}

function getJsonStat(value: DocumentValue): KeyStat | undefined {
  if (isPartialValue(value)) return undefined;
  const root = countRootChildren(value);
  if (!root) return getLengthStat(value);
  return {
    value: formatCount(root.childCount),
    label: t(root.isObject ? 'value:stats.properties' : 'value:stats.items'),
  };
}

export const STRING_BODY: KeyBody<DocumentValue> = {
  Component: (props) => <DocumentView {...props} isJsonKey={false} />,
  getStat: getLengthStat,
};

export const JSON_BODY: KeyBody<DocumentValue> = {
  Component: (props) => <DocumentView {...props} isJsonKey />,
  getStat: getJsonStat,
};
