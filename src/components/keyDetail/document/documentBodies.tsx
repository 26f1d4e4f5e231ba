import { t } from 'i18next';
import {
  type DocumentValue,
  isPartialValue,
} from '../../../lib/values/DocumentValue';
import { countRootChildren } from '../../../lib/values/jsonValue';
import type { KeyBody } from '../KeyBody';
import { DocumentView } from './DocumentView';

function describeJsonLength(value: DocumentValue): string | undefined {
  if (isPartialValue(value)) return undefined;
  const root = countRootChildren(value);
  if (!root) return undefined;
  return t(root.isObject ? 'value:tree.fields' : 'value:tree.items', {
    count: root.childCount,
  });
}

export const STRING_BODY: KeyBody<DocumentValue> = {
  Component: (props) => <DocumentView {...props} isJsonKey={false} />,
};

export const JSON_BODY: KeyBody<DocumentValue> = {
  Component: (props) => <DocumentView {...props} isJsonKey />,
  describeLength: describeJsonLength,
};
