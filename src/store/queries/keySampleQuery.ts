import type { ByteString } from '../../lib/bytes/byteString';
import { createKeySource } from '../../lib/keys/ValueReader';
import { fetchKeySample } from '../../lib/watch/KeySample';
import { defineQuery } from './defineQuery';

export const keySampleQuery = defineQuery('keySample', {
  fetch: ({ session }, params: { key: ByteString; type?: string }, signal) =>
    fetchKeySample(
      createKeySource(session, params.key, session.createReader(signal)),
      params.type,
    ),
  dependsOn: ({ key }) => [key],
});
