import { fetchDenials } from '../../lib/access/aclLog';
import { fetchAclUsers } from '../../lib/access/aclUsers';
import { listKnownSecrets } from '../../lib/cli/maskSecrets';
import { fetchLargeCalls } from '../../lib/latency/largeCalls';
import { fetchLatencyEvents } from '../../lib/latency/latencyEvents';
import { fetchRankingMethods } from '../../lib/record/rankingMethods';
import { fetchConfiguration } from '../../lib/server/configuration';
import { fetchSlowLog } from '../../lib/server/slowLog';
import { defineNodeQuery } from './defineNodeQuery';

export const commandStatsQuery = defineNodeQuery(
  'commandStats',
  (node, { commandMonitor }) => commandMonitor.read(node),
);

export const slowLogQuery = defineNodeQuery(
  'slowLog',
  async (node, { session }) =>
    fetchSlowLog(node, listKnownSecrets(await session.readSecrets())),
);

export const largeCallsQuery = defineNodeQuery(
  'largeCalls',
  async (node, { session }) =>
    fetchLargeCalls(node, listKnownSecrets(await session.readSecrets())),
);

export const latencyEventsQuery = defineNodeQuery(
  'latencyEvents',
  fetchLatencyEvents,
);

export const rankingMethodsQuery = defineNodeQuery(
  'rankingMethods',
  fetchRankingMethods,
);

export const clientsQuery = defineNodeQuery(
  'clients',
  (node, { clientMonitor }) => clientMonitor.read(node),
);

export const aclUsersQuery = defineNodeQuery('aclUsers', fetchAclUsers);

export const denialsQuery = defineNodeQuery('denials', fetchDenials);

export const configQuery = defineNodeQuery('config', fetchConfiguration);
