import { t } from 'i18next';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { JSON_FORMAT } from '../../../lib/decoders/formats';
import { listJsonPathLabels } from '../../../lib/json/jsonPath';
import {
  type DocumentValue,
  getChangedDocument,
  isPartialValue,
} from '../../../lib/values/DocumentValue';
import {
  createJsonPathEdit,
  getChangedTarget,
  type JsonTarget,
} from '../../../lib/values/jsonPathEdit';
import { createJsonEdit } from '../../../lib/values/jsonValue';
import { createStringEdit } from '../../../lib/values/stringValue';
import { markCode } from '../../ui';
import type { ValueDisplay } from '../../value/useValueDisplay';
import type { CheckedSave } from '../../write/useCheckedSave';
import type { WriteRequest } from '../../write/useWrite';

function createRequest(keyName: ByteString): WriteRequest {
  return {
    title: t('value:editor.confirmTitle'),
    message: t('value:editor.confirmMessage', {
      key: markCode(formatName(keyName)),
    }),
    confirmLabel: t('save'),
    changeTitle: t('value:editor.changeTitle'),
  };
}

/** Replaces the whole value of a string or JSON key. */
export function createDocumentSave(
  keyName: ByteString,
  { isJsonKey, format }: Pick<ValueDisplay, 'isJsonKey' | 'format'>,
  base: DocumentValue,
  bytes: ByteString,
): CheckedSave<DocumentValue> {
  const createEdit = isJsonKey ? createJsonEdit : createStringEdit;
  return {
    request: createRequest(keyName),
    expectedValue: base,
    createEdit: (expectedValue) => createEdit(keyName, expectedValue, bytes),
    getRemoteValue: getChangedDocument,
    isSaved: (remoteValue) =>
      remoteValue.bytes === bytes && !isPartialValue(remoteValue),
    localBytes: bytes,
    getRemoteBytes: (remoteValue) => remoteValue.bytes,
    diffOptions: { format },
  };
}

/** Writes `json` at one path of a JSON key, or removes the property there. */
export function createJsonPathSave(
  keyName: ByteString,
  target: JsonTarget,
  json: ByteString | undefined,
): CheckedSave<JsonTarget> {
  const removalOptions = json === undefined && {
    title: t('value:property.confirmRemove'),
    confirmLabel: t('value:property.removeLabel'),
    changeTitle: t('value:property.remove'),
    isDestructive: true,
    alwaysConfirm: true,
  };
  return {
    request: { ...createRequest(keyName), ...removalOptions },
    expectedValue: target,
    createEdit: (expected) => createJsonPathEdit(keyName, expected, json),
    getRemoteValue: getChangedTarget,
    isSaved: (remoteTarget) => remoteTarget.json === json,
    localBytes: json,
    getRemoteBytes: (remoteTarget) => remoteTarget.json,
    diffOptions: { format: JSON_FORMAT, path: listJsonPathLabels(target.path) },
  };
}
