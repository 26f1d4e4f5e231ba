import type { ByteString } from '../../lib/bytes/byteString';
import { fetchKeySnapshot } from '../../lib/keys/keySnapshot';
import { createKeySource } from '../../lib/keys/ValueReader';
import { fetchFieldExpiries } from '../../lib/values/hashFieldTtl';
import { findKeyType } from '../../lib/values/keyTypes';
import { defineQuery } from './defineQuery';

interface KeySnapshotParams {
  key: ByteString;
  /** The type whose value is read with the metadata. Undefined reads no value. */
  type?: string;
}

export const keySnapshotQuery = defineQuery('keySnapshot', {
  fetch: ({ session, keyBrowser }, { key, type }: KeySnapshotParams, signal) =>
    fetchKeySnapshot<unknown>(
      createKeySource(session, key, session.createReader(signal)),
      type,
      findKeyType(type)?.reader,
      keyBrowser.summaries.takeSizeHint(key),
    ),
  // Without its value, the key can still be deleted or renamed.
  fetchFallback: async ({ session }, { key }, signal, valueError) => ({
    ...(await fetchKeySnapshot(
      createKeySource(session, key, session.createReader(signal)),
    )),
    valueError,
  }),
  dependsOn: ({ key }) => [key],
});

export const fieldExpiriesQuery = defineQuery('fieldExpiries', {
  fetch: (
    { session },
    { key, fields }: { key: ByteString; fields: ByteString[] },
    signal,
  ) =>
    fetchFieldExpiries(session.createReader(signal).forKey(key), key, fields),
  // The screen reloads this with the fields, which follow the key's changes.
  dependsOn: () => [],
});
