import { fetchIdleTimes } from '../../lib/analysis/keyInspection';
import type { ByteString } from '../../lib/bytes/byteString';
import { defineQuery } from './defineQuery';

export const idleTimesQuery = defineQuery('idleTimes', {
  fetch: ({ session }, keys: ByteString[]) =>
    fetchIdleTimes(session.main, keys),
  dependsOn: (keys) => keys,
});
