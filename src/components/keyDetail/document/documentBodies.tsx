import { t } from 'i18next';
import { formatSize } from '../../../lib/format';
import {
  type DocumentValue,
  isPartialValue,
} from '../../../lib/values/DocumentValue';
import { countRootChildren } from '../../../lib/values/jsonValue';
import type { KeyBody } from '../KeyBody';
import { DocumentView } from './DocumentView';

function describeByteLength({ totalByteCount }: DocumentValue): string {
  return t('value:length', { size: formatSize(totalByteCount) });
}

function describeJsonLength(value: DocumentValue): string | undefined {
  if (isPartialValue(value)) return undefined;
  const root = countRootChildren(value);
  if (!root) return describeByteLength(value);
  return t(root.isObject ? 'value:tree.fields' : 'value:tree.items', {
    count: root.childCount,
  });
}

export const STRING_BODY: KeyBody<DocumentValue> = {
  Component: (props) => <DocumentView {...props} isJsonKey={false} />,
  describeLength: describeByteLength,
};

export const JSON_BODY: KeyBody<DocumentValue> = {
  Component: (props) => <DocumentView {...props} isJsonKey />,
  describeLength: describeJsonLength,
};
