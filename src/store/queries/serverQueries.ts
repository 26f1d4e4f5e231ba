import { listKnownSecrets } from '../../lib/cli/maskSecrets';
import type { Endpoint } from '../../lib/connection/Connector';
import { getFirstPrimary } from '../../lib/connection/getFirstPrimary';
import { fetchActiveChannels } from '../../lib/pubsub/channelCommands';
import { type ClientEntry, fetchClients } from '../../lib/server/clients';
import {
  type ConfigParameter,
  fetchConfiguration,
} from '../../lib/server/configuration';
import { fetchKeyspace } from '../../lib/server/keyspace';
import { fetchSlowLog, type SlowLog } from '../../lib/server/slowLog';
import type { Workspace } from '../Workspace';
import { defineQuery } from './defineQuery';

/** The content of one of Server's list tabs, and the node that it was read from. */
export type Listing = { endpoint: Endpoint } & (
  | { tab: 'slowLog'; slowLog: SlowLog }
  | { tab: 'clients'; clients: ClientEntry[] }
  | { tab: 'config'; parameters: ConfigParameter[] }
);

interface ListingParams {
  tab: Listing['tab'];
  /** Defaults to the first primary. */
  endpoint?: Endpoint;
}

async function fetchListing(
  { session }: Workspace,
  { tab, endpoint = getFirstPrimary(session.main).endpoint }: ListingParams,
): Promise<Listing> {
  const node = session.main.forNode(endpoint);
  switch (tab) {
    case 'slowLog': {
      const secrets = listKnownSecrets(await session.readSecrets());
      return { tab, endpoint, slowLog: await fetchSlowLog(node, secrets) };
    }
    case 'clients':
      return { tab, endpoint, clients: await fetchClients(node) };
    case 'config':
      return { tab, endpoint, parameters: await fetchConfiguration(node) };
  }
}

export const listingQuery = defineQuery('listing', {
  fetch: fetchListing,
  dependsOn: 'server',
});

export const serverStatusQuery = defineQuery('serverStatus', {
  fetch: ({ statusMonitor }, _params: null) => statusMonitor.poll(),
  dependsOn: 'server',
});

export const keyspaceQuery = defineQuery('keyspace', {
  fetch: ({ session }, _params: null) => fetchKeyspace(session.main),
  dependsOn: 'server',
});

export const activeChannelsQuery = defineQuery('activeChannels', {
  fetch: ({ session }, params: { isSharded: boolean }) =>
    fetchActiveChannels(session.main, params),
  dependsOn: 'server',
});
