import { asBytes } from '../../../src/lib/bytes/byteString';
import { createKeySource } from '../../../src/lib/keys/ValueReader';
import { fetchGroups } from '../../../src/lib/streams/groupState';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { seedGroup } from '../../support/seedGroup';

async function openSeededStream(endpoint) {
  const { session } = await openTestSession(endpoint);
  const source = createKeySource(session, asBytes('k'));
  return {
    source,
    write: recordChanges(session).write,
    listPositions: async () =>
      (await fetchGroups(source)).map((group) => group.lastDeliveredId),
  };
}

export async function openStream(server, count: number, pendingCount: number) {
  await seedGroup(server, count, pendingCount);
  return openSeededStream(server);
}

/** The stream has 10 entries, of which 4 are pending. `client` is of the node that holds it. */
export async function openClusterStream(cluster) {
  const { client } = cluster.getOwner('k');
  await seedGroup(client, 10, 4);
  return { client, ...(await openSeededStream(cluster)) };
}
