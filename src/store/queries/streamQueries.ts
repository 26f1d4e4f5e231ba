import type { ByteString } from '../../lib/bytes/byteString';
import { createKeySource } from '../../lib/keys/ValueReader';
import type { EntryId } from '../../lib/streams/entryId';
import { fetchEntry, fetchNewEntries } from '../../lib/streams/entryReads';
import {
  fetchGroupSnapshot,
  type GroupRequest,
} from '../../lib/streams/groupSnapshot';
import { defineQuery } from './defineQuery';

export const consumerGroupQuery = defineQuery('consumerGroup', {
  fetch: ({ session }, params: GroupRequest & { key: ByteString }, signal) =>
    fetchGroupSnapshot(
      createKeySource(session, params.key, session.createReader(signal)),
      params,
    ),
  dependsOn: ({ key }) => [key],
});

export const streamEntryQuery = defineQuery('streamEntry', {
  fetch: ({ session }, { key, id }: { key: ByteString; id: EntryId }, signal) =>
    fetchEntry(createKeySource(session, key, session.createReader(signal)), id),
  // An entry never changes, and its sheet closes when it is deleted.
  dependsOn: () => [],
});

export const newEntriesQuery = defineQuery('newEntries', {
  fetch: (
    { session },
    { key, afterId }: { key: ByteString; afterId?: EntryId },
    signal,
  ) =>
    fetchNewEntries(
      createKeySource(session, key, session.createReader(signal)),
      afterId,
    ),
  dependsOn: ({ key }) => [key],
});
