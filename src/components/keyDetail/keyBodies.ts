import { JSON_TYPE } from '../../lib/keys/keyType';
import type { KeyValue, KnownKeyType } from '../../lib/values/keyTypes';
import {
  createCollectionBody,
  STREAM_BODY,
} from './collection/collectionBodies';
import {
  HASH_VIEW,
  LIST_VIEW,
  SET_VIEW,
  SORTED_SET_VIEW,
} from './collection/collectionViews';
import { JSON_BODY, STRING_BODY } from './document/documentBodies';
import type { KeyBody } from './KeyBody';

/** The type checker requires a body for each of `KEY_TYPES`, which takes what its reader returns. */
export const KEY_BODIES: { [Type in KnownKeyType]: KeyBody<KeyValue<Type>> } = {
  string: STRING_BODY,
  hash: createCollectionBody(HASH_VIEW),
  list: createCollectionBody(LIST_VIEW),
  set: createCollectionBody(SET_VIEW),
  zset: createCollectionBody(SORTED_SET_VIEW),
  [JSON_TYPE]: JSON_BODY,
  stream: STREAM_BODY,
};
