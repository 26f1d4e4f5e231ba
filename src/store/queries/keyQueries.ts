import type { ByteString } from '../../lib/bytes/byteString';
import { fetchKeySnapshot } from '../../lib/keys/keySnapshot';
import { fetchFieldExpiries } from '../../lib/values/hashFieldTtl';
import { findKeyType } from '../../lib/values/keyTypes';
import { defineQuery } from './defineQuery';

interface KeySnapshotParams {
  key: ByteString;
  /** The type whose value is read with the metadata. Undefined reads no value. */
  type?: string;
}

export const keySnapshotQuery = defineQuery('keySnapshot', {
  fetch: ({ session }, { key, type }: KeySnapshotParams) =>
    fetchKeySnapshot<unknown>(
      session.main,
      key,
      type,
      findKeyType(type)?.reader,
    ),
  dependsOn: ({ key }) => [key],
});

export const fieldExpiriesQuery = defineQuery('fieldExpiries', {
  fetch: (
    { session },
    { key, fields }: { key: ByteString; fields: ByteString[] },
  ) => fetchFieldExpiries(session.main.forKey(key), key, fields),
  // The screen reloads this with the fields, which follow the key's changes.
  dependsOn: () => [],
});
